"""The printable pages of the commercial invoice, the packing list and the proforma invoice."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any

from sqlmodel import Session

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.decimals import round_amount
from seamport.core.records import get_record
from seamport.core.size_summary import SizeSummary
from seamport.core.templates import render_template
from seamport.identity.models import Company
from seamport.sales_orders.lines import list_lines
from seamport.sales_orders.models import OrderStage, SalesOrder
from seamport.samples.models import Sample
from seamport.trade_docs.models import TradeDoc, TradeDocType
from seamport.trade_docs.quantities import (
    PackingTotals,
    calculate_range_totals,
    count_packed_pieces,
    extend_axis,
    parse_carton_ranges,
    parse_invoice_lines,
)
from seamport.trade_docs.schemas import CartonRange
from seamport.trade_docs.service import get_invoice, list_packing_lists
from seamport.trade_docs.terms import describe_payment_terms, describe_trade_terms

# A draft order has no stamp, because the customer receives the proforma invoice before confirming.
PROFORMA_STAMPS = {OrderStage.PENDING_APPROVAL: "Subject to our final confirmation", OrderStage.CANCELLED: "Cancelled"}


@dataclass(frozen=True)
class CartonRow:
    first_carton_no: int
    carton_range: CartonRange
    totals: PackingTotals


def render_proforma(session: Session, actor: Actor, order: SalesOrder) -> str:
    return render_template(
        "proforma_invoice.html",
        **_build_order_context(session, actor, order),
        reference=order.order_no,
        stamp=PROFORMA_STAMPS.get(order.stage),
        lines=[line for line in list_lines(session, order.id) if line.qty],
        trade_terms=describe_trade_terms(order),
        deposit_amount=round_amount(order.total_amount * order.deposit_pct / 100, order.currency),
    )


def render_trade_doc(session: Session, actor: Actor, document: TradeDoc) -> str:
    order = get_record(session, actor, SalesOrder, document.order_id)
    context = _build_order_context(session, actor, order) | {
        "document": document,
        "invoice": get_invoice(session, actor, document),
        "reference": document.doc_no,
        "stamp": _get_stamp(document),
    }
    if document.type is TradeDocType.INVOICE:
        packing_lists = list_packing_lists(session, actor, document)
        return render_template(
            "commercial_invoice.html",
            **context,
            lines=parse_invoice_lines(document),
            packing_list=packing_lists[-1] if packing_lists else None,
        )

    ranges = parse_carton_ranges(document)
    pieces = SizeSummary(count_packed_pieces(ranges))
    return render_template(
        "packing_list.html",
        **context,
        rows=list(_number_cartons(ranges)),
        pieces=pieces,
        colours=[colour for colour in extend_axis(order.colours, pieces.by_colour) if pieces.by_colour[colour]],
        sizes=[size for size in extend_axis(order.sizes, pieces.by_size) if pieces.by_size[size]],
    )


def _build_order_context(session: Session, actor: Actor, order: SalesOrder) -> dict[str, Any]:
    customer = get_record(session, actor, Party, order.customer_id)
    sample = get_record(session, actor, Sample, order.sample_id) if order.sample_id else None
    return {
        "company": session.get_one(Company, actor.company_id),
        "order": order,
        "customer": customer,
        "sample": sample,
        "style_no": sample.style_no if sample else "",
        "payment_terms": describe_payment_terms(order, customer),
    }


def _get_stamp(document: TradeDoc) -> str | None:
    if document.voided_at:
        return "Void"
    return "Draft: invoice and packing list differ" if document.has_mismatch else None


def _number_cartons(ranges: Sequence[CartonRange]) -> Iterator[CartonRow]:
    first_carton_no = 1
    for carton_range in ranges:
        yield CartonRow(first_carton_no, carton_range, calculate_range_totals(carton_range))
        first_carton_no += carton_range.carton_count
