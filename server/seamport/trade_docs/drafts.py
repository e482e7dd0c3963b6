"""Prefills a new invoice from its order, a shipment and the order's earlier invoices."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.errors import ConflictError, RuleError
from seamport.core.records import get_record, select_records
from seamport.letters_of_credit.models import LetterOfCredit
from seamport.sales_orders.lines import Cell, list_lines
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.schemas import OrderLineInput
from seamport.samples.models import Sample
from seamport.shipments.models import Shipment, ShipmentLine
from seamport.trade_docs.models import TradeDoc, TradeDocType
from seamport.trade_docs.quantities import count_invoiced_pieces, parse_invoice_lines
from seamport.trade_docs.schemas import InvoiceDraft, InvoiceDraftLine, InvoiceHeader
from seamport.trade_docs.terms import describe_trade_terms

DEFAULT_ORIGIN = "China"


def build_invoice_draft(session: Session, actor: Actor, order: SalesOrder, shipment_id: UUID | None) -> InvoiceDraft:
    """Take the pieces and prices of `shipment_id`, or without it the order's pieces that are not yet invoiced."""
    invoices = _list_invoices(session, actor, order.id)
    order_lines = list_lines(session, order.id)
    customer = get_record(session, actor, Party, order.customer_id)
    header = _build_header(session, actor, order, customer, invoices[-1] if invoices else None)
    values = {
        **order.model_dump(include={"order_no", "currency", "colours", "sizes"}),
        "customer_name": customer.name,
    }

    if shipment_id is None:
        invoiced = count_invoiced_pieces(line for invoice in invoices for line in parse_invoice_lines(invoice))
        pieces = Counter({(line.colour, line.size): line.qty for line in order_lines}) - invoiced
        return InvoiceDraft.from_row(header, **values, date=actor.today, lines=_build_lines(order_lines, pieces))

    shipment = get_record(session, actor, Shipment, shipment_id)
    if shipment.order_id != order.id:
        raise RuleError("order_mismatch", f"shipmentId is not a shipment of {order.order_no}", field="shipmentId")
    if shipment.voided_at:
        raise ConflictError("already_voided", f"{shipment.shipment_no} is voided", field="shipmentId")
    shipped_lines = session.exec(select_records(actor, ShipmentLine).where(ShipmentLine.shipment_id == shipment.id))
    lines = {(line.colour, line.size): line for line in _build_lines(order_lines, Counter())}
    lines |= {(line.colour, line.size): InvoiceDraftLine.model_validate(line) for line in shipped_lines}
    return InvoiceDraft.from_row(
        header, **values, vessel=shipment.vessel, date=shipment.date, lines=list(lines.values())
    )


def _list_invoices(session: Session, actor: Actor, order_id: UUID) -> Sequence[TradeDoc]:
    statement = select_records(actor, TradeDoc).where(
        TradeDoc.order_id == order_id, TradeDoc.type == TradeDocType.INVOICE, col(TradeDoc.voided_at).is_(None)
    )
    return session.exec(statement.order_by(col(TradeDoc.created_at))).all()


def _build_lines(order_lines: Sequence[OrderLineInput], pieces: Counter[Cell]) -> list[InvoiceDraftLine]:
    return [InvoiceDraftLine.from_row(line, qty=pieces[line.colour, line.size]) for line in order_lines]


def _build_header(
    session: Session, actor: Actor, order: SalesOrder, customer: Party, last_invoice: TradeDoc | None
) -> InvoiceHeader:
    credit_statement = select_records(actor, LetterOfCredit).where(LetterOfCredit.order_id == order.id)
    credit = session.exec(credit_statement.order_by(col(LetterOfCredit.created_at).desc()).limit(1)).first()
    if last_invoice:
        return InvoiceHeader.from_row(last_invoice, vessel="", lc_no=credit.lc_no if credit else last_invoice.lc_no)

    sample = get_record(session, actor, Sample, order.sample_id) if order.sample_id else None
    return InvoiceHeader(
        consignee=_join_lines(customer.name, customer.address or customer.country),
        lc_no=credit.lc_no if credit else "",
        trade_terms=describe_trade_terms(order),
        port_of_loading=order.port_of_loading,
        port_of_discharge=order.port_of_discharge,
        vessel="",
        shipping_marks=_join_lines(
            customer.name,
            f"PO {order.customer_po_no}" if order.customer_po_no else "",
            f"Style {sample.style_no}" if sample else "",
            order.port_of_discharge,
            "C/No. 1-up",
        ).upper(),
        description=sample.name if sample else "",
        composition=sample.composition if sample else "",
        hs_code=sample.hs_code if sample else "",
        origin=DEFAULT_ORIGIN,
    )


def _join_lines(*lines: str) -> str:
    return "\n".join(line for line in lines if line)
