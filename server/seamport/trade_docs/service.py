"""Creates, edits and voids invoices and packing lists. The order's row lock serialises all writes to its documents."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict
from typing import Any
from uuid import UUID

from sqlmodel import Session, col

from seamport.activity.service import record_activity
from seamport.core.actor import Actor
from seamport.core.document_numbers import allocate_document_number
from seamport.core.errors import ConflictError, RuleError
from seamport.core.models import RecordType
from seamport.core.records import (
    find_replayed_record,
    get_record,
    insert_record,
    mark_voided,
    select_records,
    update_record,
)
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.stages import validate_not_ended
from seamport.trade_docs.drafts import build_invoice_draft
from seamport.trade_docs.models import TradeDoc, TradeDocType
from seamport.trade_docs.quantities import calculate_invoice_total, calculate_packing_totals, find_mismatched_cells
from seamport.trade_docs.schemas import (
    CartonRange,
    InvoiceCreate,
    InvoiceHeader,
    InvoiceLine,
    PackingListCreate,
    TradeDocUpdate,
)

HEADER_FIELDS = set(InvoiceHeader.model_fields)


def get_invoice(session: Session, actor: Actor, document: TradeDoc) -> TradeDoc:
    """Return the invoice of a packing list, or `document` itself if it is an invoice."""
    return get_record(session, actor, TradeDoc, document.invoice_id) if document.invoice_id else document


def list_packing_lists(session: Session, actor: Actor, invoice: TradeDoc) -> Sequence[TradeDoc]:
    """Return the packing lists of `invoice` that are not voided, oldest first."""
    statement = select_records(actor, TradeDoc).where(
        TradeDoc.invoice_id == invoice.id, col(TradeDoc.voided_at).is_(None)
    )
    return session.exec(statement.order_by(col(TradeDoc.created_at))).all()


def validate_not_voided(document: TradeDoc) -> None:
    if document.voided_at:
        raise ConflictError("already_voided", f"{document.doc_no} is voided")


def record_document_activity(
    session: Session, actor: Actor, document: TradeDoc, code: str, params: Mapping[str, object] | None = None
) -> None:
    params = {"docNo": document.doc_no, **(params or {})}
    record_activity(session, actor, document.order_id, code, params, ref_type=RecordType.TRADE_DOC, ref_id=document.id)


def create_invoice(session: Session, actor: Actor, request: InvoiceCreate) -> TradeDoc:
    if invoice := find_replayed_record(session, actor, TradeDoc, request.id):
        return invoice
    order = _lock_writable_order(session, actor, request.order_id)
    draft = build_invoice_draft(session, actor, order, request.shipment_id)
    values = {
        **draft.model_dump(include={"date", *HEADER_FIELDS}),
        **request.model_dump(exclude={"lines"}, exclude_none=True),
        **_build_invoice_columns(order, request.lines),
    }
    invoice = insert_record(session, actor, TradeDoc, doc_no=allocate_document_number(session, actor, "INV"), **values)
    record_document_activity(session, actor, invoice, "invoice_created")
    return invoice


def create_packing_list(session: Session, actor: Actor, request: PackingListCreate) -> TradeDoc:
    if packing_list := find_replayed_record(session, actor, TradeDoc, request.id):
        return packing_list
    order = _lock_writable_order(session, actor, request.order_id)
    invoice = get_record(session, actor, TradeDoc, request.invoice_id)
    if invoice.type is not TradeDocType.INVOICE or invoice.order_id != order.id:
        raise RuleError("order_mismatch", f"invoiceId is not an invoice of {order.order_no}", field="invoiceId")
    validate_not_voided(invoice)
    packing_list = insert_record(
        session,
        actor,
        TradeDoc,
        **request.model_dump(exclude={"date", "lines"}),
        **_build_packing_list_columns(request.lines),
        date=request.date or invoice.date,
        doc_no=allocate_document_number(session, actor, "PL"),
    )
    _sync_mismatch_flags(session, actor, invoice)
    record_document_activity(session, actor, packing_list, "packing_list_created")
    return packing_list


def update_trade_doc(session: Session, actor: Actor, document_id: UUID, request: TradeDocUpdate) -> TradeDoc:
    order, document = _lock_writable_document(session, actor, document_id)
    is_invoice = document.type is TradeDocType.INVOICE
    invoice_lines = [line for line in request.lines or [] if isinstance(line, InvoiceLine)]
    carton_ranges = [line for line in request.lines or [] if isinstance(line, CartonRange)]
    has_invoice_fields = bool(invoice_lines or HEADER_FIELDS & request.model_fields_set)
    if (is_invoice and carton_ranges) or (not is_invoice and has_invoice_fields):
        raise RuleError("wrong_document_type", f"The request has fields that type {document.type} lacks")

    update_record(document, request, exclude=frozenset({"lines"}))
    if invoice_lines:
        document.sqlmodel_update(_build_invoice_columns(order, invoice_lines))
    if carton_ranges:
        document.sqlmodel_update(_build_packing_list_columns(carton_ranges))
    _sync_mismatch_flags(session, actor, get_invoice(session, actor, document))
    record_document_activity(session, actor, document, "invoice_updated" if is_invoice else "packing_list_updated")
    return document


def void_trade_doc(session: Session, actor: Actor, document_id: UUID, reason: str) -> TradeDoc:
    """Void a document. Voiding an invoice also voids its packing lists."""
    _, document = _lock_writable_document(session, actor, document_id)
    for voided in [*list_packing_lists(session, actor, document), document]:
        mark_voided(actor, voided, reason)
        voided.has_mismatch = False
        code = "invoice_voided" if voided.type is TradeDocType.INVOICE else "packing_list_voided"
        record_document_activity(session, actor, voided, code, {"reason": reason})
    _sync_mismatch_flags(session, actor, get_invoice(session, actor, document))
    return document


def _lock_writable_order(session: Session, actor: Actor, order_id: UUID) -> SalesOrder:
    order = get_record(session, actor, SalesOrder, order_id, lock=True)
    validate_not_ended(order)
    return order


def _lock_writable_document(session: Session, actor: Actor, document_id: UUID) -> tuple[SalesOrder, TradeDoc]:
    order = _lock_writable_order(session, actor, get_record(session, actor, TradeDoc, document_id).order_id)
    document = get_record(session, actor, TradeDoc, document_id, lock=True)
    validate_not_voided(document)
    return order, document


def _build_invoice_columns(order: SalesOrder, lines: Sequence[InvoiceLine]) -> dict[str, Any]:
    seen_cells = set()
    for index, line in enumerate(lines):
        cell, params, field = (line.colour, line.size), {"colour": line.colour, "size": line.size}, f"lines.{index}"
        if line.colour not in order.colours or line.size not in order.sizes:
            raise RuleError("cell_not_ordered", f"{cell} is not on {order.order_no}", params, field=field)
        if cell in seen_cells:
            raise RuleError("duplicate_line", f"{cell} is listed more than once", params, field=field)
        seen_cells.add(cell)
    return {
        "lines": [line.model_dump(mode="json") for line in lines],
        "total_qty": sum(line.qty for line in lines),
        "total_amount": calculate_invoice_total(lines, order.currency),
    }


def _build_packing_list_columns(ranges: Sequence[CartonRange]) -> dict[str, Any]:
    for index, carton_range in enumerate(ranges):
        if carton_range.gross_kg < carton_range.net_kg:
            raise RuleError(
                "gross_below_net",
                f"grossKg {carton_range.gross_kg} is below netKg {carton_range.net_kg}",
                field=f"lines.{index}.grossKg",
            )
    lines = [carton_range.model_dump(mode="json") for carton_range in ranges]
    return {"lines": lines, **asdict(calculate_packing_totals(ranges))}


def _sync_mismatch_flags(session: Session, actor: Actor, invoice: TradeDoc) -> None:
    packing_lists = list_packing_lists(session, actor, invoice)
    for packing_list in packing_lists:
        packing_list.has_mismatch = bool(find_mismatched_cells(invoice, packing_list))
    invoice.has_mismatch = any(packing_list.has_mismatch for packing_list in packing_lists)
