from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.core.schemas import ReasonRequest
from seamport.identity.dependencies import SalesOrFinanceActor
from seamport.sales_orders.models import SalesOrder
from seamport.trade_docs import drafts, printouts, reads, service
from seamport.trade_docs.models import TradeDoc
from seamport.trade_docs.schemas import (
    InvoiceCreate,
    InvoiceDraft,
    InvoiceDraftQuery,
    TradeDocCreate,
    TradeDocQuery,
    TradeDocRead,
    TradeDocSummary,
    TradeDocUpdate,
)

router = APIRouter(tags=["trade_docs"])


@router.get("/trade-docs")
def list_trade_docs(
    session: SessionDep, actor: SalesOrFinanceActor, query: Annotated[TradeDocQuery, Query()]
) -> Page[TradeDocSummary]:
    return reads.list_trade_docs(session, actor, query)


@router.post("/trade-docs", status_code=201)
def create_trade_doc(session: SessionDep, actor: SalesOrFinanceActor, body: TradeDocCreate) -> TradeDocRead:
    if isinstance(body, InvoiceCreate):
        document = service.create_invoice(session, actor, body)
    else:
        document = service.create_packing_list(session, actor, body)
    return reads.build_trade_doc_read(session, actor, document)


@router.get("/trade-docs/{id}")
def get_trade_doc(session: SessionDep, actor: SalesOrFinanceActor, id: UUID) -> TradeDocRead:
    return reads.build_trade_doc_read(session, actor, get_record(session, actor, TradeDoc, id))


@router.patch("/trade-docs/{id}")
def update_trade_doc(session: SessionDep, actor: SalesOrFinanceActor, id: UUID, body: TradeDocUpdate) -> TradeDocRead:
    return reads.build_trade_doc_read(session, actor, service.update_trade_doc(session, actor, id, body))


@router.post("/trade-docs/{id}/void")
def void_trade_doc(session: SessionDep, actor: SalesOrFinanceActor, id: UUID, body: ReasonRequest) -> TradeDocRead:
    return reads.build_trade_doc_read(session, actor, service.void_trade_doc(session, actor, id, body.reason))


@router.get("/trade-docs/{id}/html", response_class=HTMLResponse)
def get_trade_doc_html(session: SessionDep, actor: SalesOrFinanceActor, id: UUID, final: bool = False) -> str:
    """Return the printable page. A voided or mismatched document is stamped as such, or refused with `final`."""
    document = get_record(session, actor, TradeDoc, id)
    if final:
        reads.validate_sendable(session, actor, document)
    return printouts.render_trade_doc(session, actor, document)


@router.get("/orders/{id}/invoice-draft")
def get_invoice_draft(
    session: SessionDep, actor: SalesOrFinanceActor, id: UUID, query: Annotated[InvoiceDraftQuery, Query()]
) -> InvoiceDraft:
    return drafts.build_invoice_draft(session, actor, get_record(session, actor, SalesOrder, id), query.shipment_id)


@router.get("/orders/{id}/proforma/html", response_class=HTMLResponse)
def get_proforma_html(session: SessionDep, actor: SalesOrFinanceActor, id: UUID) -> str:
    return printouts.render_proforma(session, actor, get_record(session, actor, SalesOrder, id))
