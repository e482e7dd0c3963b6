from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.core.actor import Actor, Role
from seamport.core.pagination import Page, paginate
from seamport.core.records import get_record, get_records, select_records
from seamport.core.search import match_search
from seamport.identity.models import User
from seamport.ledger.models import LedgerEntry
from seamport.sales_orders.formulas import sort_axis_values
from seamport.sales_orders.models import ENDED_STAGES, SalesOrder
from seamport.sales_orders.references import get_order_references
from seamport.shipments.models import Shipment, ShipmentLine
from seamport.shipments.schemas import (
    ShipmentAction,
    ShipmentLineRead,
    ShipmentQuery,
    ShipmentRead,
    ShipmentSummary,
    ShipmentWarning,
)


def build_shipment_summary(actor: Actor, shipment: Shipment, order: SalesOrder) -> ShipmentSummary:
    amount = shipment.amount if actor.can_read_prices else None
    return ShipmentSummary.from_row(shipment, currency=order.currency, amount=amount)


def list_shipments(session: Session, actor: Actor, query: ShipmentQuery) -> Page[ShipmentSummary]:
    statement = select_records(actor, Shipment).where(
        match_search(query.search, col(Shipment.shipment_no), col(Shipment.vessel), col(Shipment.bill_of_lading_no))
    )
    if query.order_id:
        statement = statement.where(Shipment.order_id == query.order_id)
    sort_columns = (col(Shipment.date), col(Shipment.shipment_no))
    shipments, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    orders = get_records(session, actor, SalesOrder, (shipment.order_id for shipment in shipments))
    items = [build_shipment_summary(actor, shipment, orders[shipment.order_id]) for shipment in shipments]
    return Page(items=items, next_cursor=next_cursor)


def build_shipment_read(session: Session, actor: Actor, shipment: Shipment) -> ShipmentRead:
    order = get_record(session, actor, SalesOrder, shipment.order_id)
    users = get_records(session, actor, User, (shipment.created_by_id, shipment.voided_by_id))
    lines = _list_lines(session, shipment.id)
    withheld_values = {} if actor.can_read_prices else {"unit_price": None, "amount": None}
    is_editable = actor.has_role(Role.SALES) and shipment.voided_at is None and order.stage not in ENDED_STAGES
    return ShipmentRead.from_row(
        shipment,
        **dict(build_shipment_summary(actor, shipment, order)),
        order=get_order_references(session, actor, [order.id])[order.id],
        colours=sort_axis_values((line.colour for line in lines), order.colours),
        sizes=sort_axis_values((line.size for line in lines), order.sizes),
        lines=[ShipmentLineRead.from_row(line, **withheld_values) for line in lines],
        warnings=[ShipmentWarning.from_row(line) for line in lines if line.excess_qty],
        receivable_id=_find_receivable_id(session, shipment.id) if actor.has_role(Role.FINANCE) else None,
        created_by_name=users[shipment.created_by_id].name,
        voided_by_name=users[shipment.voided_by_id].name if shipment.voided_by_id else None,
        allowed_actions=list(ShipmentAction) if is_editable else [],
    )


def _list_lines(session: Session, shipment_id: UUID) -> Sequence[ShipmentLine]:
    statement = select(ShipmentLine).where(ShipmentLine.shipment_id == shipment_id)
    return session.exec(statement.order_by(col(ShipmentLine.position))).all()


def _find_receivable_id(session: Session, shipment_id: UUID) -> UUID | None:
    return session.exec(select(LedgerEntry.id).where(LedgerEntry.shipment_id == shipment_id)).first()
