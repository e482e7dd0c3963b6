"""Creates orders."""

from collections.abc import Sequence
from datetime import date

from sqlmodel import Session

from seamport.activity.service import record_activity
from seamport.base_data.models import PartyType
from seamport.base_data.parties import get_party
from seamport.core.actor import Actor
from seamport.core.document_numbers import allocate_document_number
from seamport.core.errors import RuleError
from seamport.core.exchange_rates import resolve_exchange_rate
from seamport.core.models import BomLineRow
from seamport.core.records import find_replayed_record, get_record
from seamport.identity.service import get_active_user
from seamport.sales_orders.bom import insert_order_bom, list_order_bom
from seamport.sales_orders.lines import insert_lines, summarize_lines
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.schemas import OrderCreate
from seamport.samples.bom import get_sample_bom
from seamport.samples.models import Sample


def create_order(session: Session, actor: Actor, request: OrderCreate) -> SalesOrder:
    if order := find_replayed_record(session, actor, SalesOrder, request.id):
        return order
    get_party(session, actor, request.customer_id, PartyType.CUSTOMER, field="customerId")
    sample = get_record(session, actor, Sample, request.sample_id) if request.sample_id else None
    if request.owner_id:
        get_active_user(session, actor, request.owner_id, field="ownerId")
    bom = _list_initial_bom(session, actor, request)

    order = SalesOrder(
        **request.model_dump(exclude={"owner_id", "exchange_rate", "order_date", "colours", "sizes", "lines"}),
        company_id=actor.company_id,
        created_by_id=actor.user_id,
        owner_id=request.owner_id or actor.user_id,
        exchange_rate=resolve_exchange_rate(session, actor, request.currency, request.exchange_rate),
        order_date=request.order_date or actor.today,
        colours=request.colours or (sample.colours if sample else []),
        sizes=request.sizes or (sample.sizes if sample else []),
    )
    validate_ship_date(order.order_date, order.ship_date)
    summarize_lines(actor, order, request.lines)
    order.order_no = allocate_document_number(session, actor, "SO")
    session.add(order)
    session.flush()
    insert_lines(session, actor, order, request.lines)
    insert_order_bom(session, order, bom, request.lines)
    record_activity(
        session,
        actor,
        order.id,
        "order_created",
        {"qty": order.total_qty},
        price_params={"amount": order.total_amount, "currency": order.currency},
    )
    return order


def set_balance_ship_date(order: SalesOrder, balance_ship_date: date | None) -> None:
    """Set the date on which the rest of the locked, partly shipped `order` ships."""
    order.balance_ship_date = balance_ship_date


def set_shipped_date(order: SalesOrder, shipped_date: date) -> None:
    """Correct the date on which the locked, shipped `order` shipped."""
    order.shipped_date = shipped_date


def validate_ship_date(order_date: date, ship_date: date) -> None:
    if ship_date < order_date:
        raise RuleError(
            "ship_date_before_order_date",
            f"shipDate {ship_date} is before orderDate {order_date}",
            {"orderDate": order_date},
            field="shipDate",
        )


def _list_initial_bom(session: Session, actor: Actor, request: OrderCreate) -> Sequence[BomLineRow]:
    """Return the sample's BOM or, for a repeat of the same style, the BOM that the earlier order was made with."""
    if request.repeat_of_id:
        earlier_order = get_record(session, actor, SalesOrder, request.repeat_of_id)
        if earlier_order.sample_id == request.sample_id:
            return list_order_bom(session, earlier_order.id)
    return get_sample_bom(session, request.sample_id) if request.sample_id else []
