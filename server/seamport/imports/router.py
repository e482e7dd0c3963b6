from fastapi import APIRouter, UploadFile

from seamport.core.database import SessionDep
from seamport.core.spreadsheets import WorkbookResponse
from seamport.identity.dependencies import AdminActor, SalesActor
from seamport.imports import base_data_import
from seamport.imports.order_import import preview_order_import
from seamport.imports.reader import read_sheets
from seamport.imports.schemas import ImportKind, ImportPreview, ImportResult, OrderImportPreview
from seamport.imports.templates import build_template

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("/orders/preview")
def preview_order_file(session: SessionDep, actor: SalesActor, file: UploadFile) -> OrderImportPreview:
    return preview_order_import(session, actor, read_sheets(file.file.read()))


@router.post("/{kind}/preview")
def preview_base_data_file(session: SessionDep, actor: AdminActor, kind: ImportKind, file: UploadFile) -> ImportPreview:
    return base_data_import.preview_import(session, actor, kind, read_sheets(file.file.read()))


@router.post("/{kind}")
def import_base_data_file(session: SessionDep, actor: AdminActor, kind: ImportKind, file: UploadFile) -> ImportResult:
    """Create every new row of the file, or none. A row that matches an existing record is skipped."""
    return base_data_import.import_base_data(session, actor, kind, read_sheets(file.file.read()))


@router.get("/{kind}/template", response_class=WorkbookResponse)
def get_import_template(actor: AdminActor, kind: ImportKind) -> WorkbookResponse:
    return WorkbookResponse(build_template(kind, actor.language))
