from enum import StrEnum
from uuid import UUID

from seamport.core.decimals import DecimalString
from seamport.core.error_handlers import ErrorDetail
from seamport.core.schemas import Schema


class ImportKind(StrEnum):
    MATERIALS = "materials"
    CUSTOMERS = "customers"
    SUPPLIERS = "suppliers"
    WORKERS = "workers"


class ImportIssue(ErrorDetail):
    """A problem in one cell. An `import_invalid` error lists these in `params.issues`."""

    sheet: str | None
    row: int
    column: str
    header: str


class ImportResult(Schema):
    created_count: int
    # Rows that match an existing record, which is left unchanged.
    existing_count: int


class ImportPreviewRow(Schema):
    is_new: bool
    cells: list[str]


class ImportPreview(ImportResult):
    headers: list[str]
    # The first rows, as they were understood.
    rows: list[ImportPreviewRow]
    ignored_columns: list[str]


class ImportedLine(Schema):
    colour: str
    size: str
    qty: int
    unit_price: DecimalString | None


class ImportedOrder(Schema):
    style_no: str | None
    customer_po_no: str
    sample_id: UUID | None = None
    style_name: str | None = None
    cover_photo_id: UUID | None = None
    # The sample's customer and that customer's currency.
    customer_id: UUID | None = None
    currency: str | None = None
    lines: list[ImportedLine]


class OrderImportPreview(Schema):
    orders: list[ImportedOrder]
    # Stated totals that disagree with the cells.
    warnings: list[ImportIssue]
    ignored_columns: list[str]
