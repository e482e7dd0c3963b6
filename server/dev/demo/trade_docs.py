"""Invoices and packing lists of recent shipments, and letters of credit."""

from decimal import Decimal
from functools import partial

from dev.demo.context import Demo
from dev.demo.order_plans import ORDER_PLANS, OrderPlan
from dev.demo.orders import get_order, get_order_owner
from dev.demo.timeline import Event
from seamport.letters_of_credit.schemas import LetterOfCreditCreate
from seamport.letters_of_credit.service import create_letter_of_credit
from seamport.sales_orders.lines import list_lines
from seamport.trade_docs.models import TradeDocType
from seamport.trade_docs.schemas import CartonItem, CartonRange, InvoiceCreate, InvoiceLine, PackingListCreate
from seamport.trade_docs.service import create_invoice, create_packing_list
from seamport.workflows.milestones import sync_milestones

EARLIEST_DOCUMENTED_SHIP_DAY = -140
DOCUMENT_DAYS_BEFORE_SHIPMENT = 4
PARTIAL_SHIPMENT_DOCUMENT_DAY = -5
LC_DAYS_BEFORE_SHIPMENT = 78
PIECES_PER_CARTON = 40
PIECE_KG = Decimal("0.24")
EMPTY_CARTON_KG = Decimal("1.2")
VESSEL = "Eastern Crane V.112W"
ISSUING_BANKS = {"Müller & Söhne": "Elbe Handelsbank, Hamburg", "Kestrel Outdoor": "Cascade Trade Bank, Portland"}


def plan_trade_docs_events(demo: Demo) -> list[Event]:
    events = []
    for plan in ORDER_PLANS:
        prepare_documents = partial(_prepare_documents, demo, plan)
        if plan.pays_by_lc:
            events.append(Event(plan.ship_day - LC_DAYS_BEFORE_SHIPMENT, partial(_receive_credit, demo, plan)))
        if plan.shipped_pct == 100 and plan.ship_day >= EARLIEST_DOCUMENTED_SHIP_DAY:
            events.append(Event(plan.ship_day - DOCUMENT_DAYS_BEFORE_SHIPMENT, partial(prepare_documents, 100)))
        elif 0 < plan.shipped_pct < 100:
            events.append(Event(PARTIAL_SHIPMENT_DOCUMENT_DAY, partial(prepare_documents, plan.shipped_pct)))
            events.append(Event(0, partial(prepare_documents, 100 - plan.shipped_pct, omits_one_carton=True)))
    return events


def _prepare_documents(demo: Demo, plan: OrderPlan, share_pct: int, *, omits_one_carton: bool = False) -> None:
    """Invoice and pack `share_pct` of the order. With `omits_one_carton`, the two documents do not match."""
    owner, order_id = get_order_owner(demo, plan), demo.order_ids[plan.customer_po_no]
    lines = [InvoiceLine.from_row(line, qty=line.qty * share_pct // 100) for line in list_lines(demo.session, order_id)]
    invoice_request = InvoiceCreate(type=TradeDocType.INVOICE, order_id=order_id, vessel=VESSEL, lines=lines)
    invoice = create_invoice(demo.session, owner, invoice_request)
    ranges = _pack_lines(lines)
    if omits_one_carton:
        ranges[1].carton_count -= 1
    packing_request = PackingListCreate(
        type=TradeDocType.PACKING_LIST,
        order_id=order_id,
        invoice_id=invoice.id,
        lines=ranges,
    )
    create_packing_list(demo.session, owner, packing_request)


def _pack_lines(lines: list[InvoiceLine]) -> list[CartonRange]:
    """Return full cartons per colour and size, then assorted cartons of the remainders."""
    ranges = [
        _build_range(line.qty // PIECES_PER_CARTON, [CartonItem.from_row(line, qty=PIECES_PER_CARTON)])
        for line in lines
    ]
    cartons: list[list[CartonItem]] = []
    for line in lines:
        if remainder := line.qty % PIECES_PER_CARTON:
            if not cartons or sum(item.qty for item in cartons[-1]) + remainder > PIECES_PER_CARTON:
                cartons.append([])
            cartons[-1].append(CartonItem.from_row(line, qty=remainder))
    return ranges + [_build_range(1, contents) for contents in cartons]


def _build_range(carton_count: int, contents: list[CartonItem]) -> CartonRange:
    net_kg = sum(item.qty for item in contents) * PIECE_KG
    return CartonRange(
        carton_count=carton_count,
        net_kg=net_kg,
        gross_kg=net_kg + EMPTY_CARTON_KG,
        length_cm=60,
        width_cm=40,
        height_cm=30,
        contents=contents,
    )


def _receive_credit(demo: Demo, plan: OrderPlan) -> None:
    order = get_order(demo, plan)
    request = LetterOfCreditCreate(
        lc_no=f"LC{demo.finance.today:%y%m}{plan.customer_po_no[-4:]}",
        order_id=order.id,
        amount=order.total_amount,
        currency=order.currency,
        tolerance_pct=5,
        issuing_bank=ISSUING_BANKS[plan.style.customer],
        latest_ship_date=demo.get_date(plan.ship_day + 7),
        expiry=demo.get_date(plan.ship_day + 28),
    )
    create_letter_of_credit(demo.session, demo.finance, request)
    sync_milestones(demo.session, demo.finance, [order.id])
