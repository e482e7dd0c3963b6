"""The order list, with each order's progress, next step and risks."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, Select, bindparam, select
from sqlmodel import Session, col, func
from sqlmodel.sql.expression import SelectOfScalar

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.pagination import paginate
from seamport.core.records import select_records
from seamport.core.rows import ANY_ORDER_ID, fetch_order_rows, fetch_rows, match_ids
from seamport.follow_up.schedule import get_due_date
from seamport.production.progress import calculate_progress_pct, get_finished_quantities
from seamport.sales_orders.models import OPEN_STAGES, SalesOrder
from seamport.samples.models import Sample
from seamport.tracking.outlook import Outlook, calculate_outlooks
from seamport.tracking.schemas import NextStep, OrderList, OrderListItem, OrderListQuery, OrderTotals
from seamport.tracking.search import match_order

SORT_COLUMNS = (col(SalesOrder.ship_date), col(SalesOrder.order_no))
# The customer and style fields of each order, without loading their rows.
SELECT_LABELS: Select[Any] = (
    select(
        col(SalesOrder.id),
        col(Party.name).label("customer_name"),
        col(Sample.style_no),
        col(Sample.name).label("style_name"),
        col(Sample.cover_photo_id),
    )
    .join(Party, col(Party.id) == SalesOrder.customer_id)
    .outerjoin(Sample, col(Sample.id) == SalesOrder.sample_id)
    .where(col(SalesOrder.id) == ANY_ORDER_ID)
)


def list_orders(session: Session, actor: Actor, query: OrderListQuery) -> OrderList:
    statement = _select_matching_orders(actor, query)
    if query.at_risk:
        open_ids = statement.where(col(SalesOrder.stage).in_(OPEN_STAGES)).with_only_columns(col(SalesOrder.id))
        outlooks = calculate_outlooks(session, actor, session.scalars(open_ids).all())
        at_risk_ids = [order_id for order_id, outlook in outlooks.items() if outlook.risks]
        statement = select_records(actor, SalesOrder).where(match_ids(col(SalesOrder.id), at_risk_ids))
    orders, next_cursor = paginate(session, statement, query, SORT_COLUMNS, descending=query.descending)
    if not query.at_risk:
        outlooks = calculate_outlooks(session, actor, [order.id for order in orders])
    return OrderList(
        items=_build_items(session, actor, orders, outlooks),
        next_cursor=next_cursor,
        totals=_calculate_totals(session, statement) if query.include_totals and not query.cursor else None,
    )


def _select_matching_orders(actor: Actor, query: OrderListQuery) -> SelectOfScalar[SalesOrder]:
    statement = select_records(actor, SalesOrder).where(match_order(actor, query.search))
    if query.stage:
        # Inlined, because a generic plan walks the ship date index through all closed orders to reach the open ones.
        stages: BindParameter[Any] = bindparam("stages", query.stage, expanding=True, literal_execute=True)
        statement = statement.where(col(SalesOrder.stage).in_(stages))
    if query.customer_id:
        statement = statement.where(SalesOrder.customer_id == query.customer_id)
    if query.owner_id:
        statement = statement.where(SalesOrder.owner_id == query.owner_id)
    if query.sample_id:
        statement = statement.where(SalesOrder.sample_id == query.sample_id)
    if query.ship_date_from:
        statement = statement.where(SalesOrder.ship_date >= query.ship_date_from)
    if query.ship_date_to:
        statement = statement.where(SalesOrder.ship_date <= query.ship_date_to)
    return statement


def _calculate_totals(session: Session, statement: SelectOfScalar[SalesOrder]) -> OrderTotals:
    totals = statement.with_only_columns(func.count(), func.coalesce(func.sum(SalesOrder.total_qty), 0))
    order_count, total_qty = fetch_rows(session, totals)[0]
    return OrderTotals(order_count=order_count, total_qty=total_qty)


def _build_items(
    session: Session, actor: Actor, orders: Sequence[SalesOrder], outlooks: Mapping[UUID, Outlook]
) -> list[OrderListItem]:
    order_ids = [order.id for order in orders]
    labels = {row.id: row._asdict() for row in fetch_order_rows(session, actor, SELECT_LABELS, order_ids)}
    finished_quantities = get_finished_quantities(session, actor, order_ids)
    today = actor.today
    items = []
    for order in orders:
        outlook, next_step = outlooks[order.id], None
        if milestone := outlook.next_milestone:
            next_step = NextStep(**milestone._asdict(), due_in_days=(milestone.planned_date - today).days)
        items.append(
            OrderListItem.from_row(
                order,
                **labels[order.id],
                total_amount=order.total_amount if actor.can_read_prices else None,
                due_date=get_due_date(order),
                progress_pct=calculate_progress_pct(finished_quantities[order.id], order.total_qty),
                forecast_ship_date=outlook.forecast_ship_date,
                next_step=next_step,
                risks=outlook.risks,
            )
        )
    return items
