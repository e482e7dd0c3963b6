"""The order list, with each order's progress, next step and risks."""

from collections.abc import Iterator, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, select
from sqlmodel import Session, col, func

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.pagination import paginate_rows
from seamport.core.rows import fetch_rows, match_ids, match_members
from seamport.follow_up.schedule import DUE_DATE
from seamport.production.progress import FINISHED_QTY, calculate_progress_pct
from seamport.purchasing.readiness import list_shortages
from seamport.sales_orders.models import OPEN_STAGES, SalesOrder
from seamport.sales_orders.search import match_order_search
from seamport.samples.models import Sample
from seamport.tracking.outlook import Outlook, OutlookOrder, calculate_outlooks
from seamport.tracking.schemas import NextStep, OrderList, OrderListItem, OrderListQuery, OrderTotals

SORT_COLUMNS = (col(SalesOrder.ship_date), col(SalesOrder.order_no))
# The columns of `OutlookOrder`.
SELECT_OUTLOOK_ORDERS: Select[Any] = select(
    col(SalesOrder.id),
    col(SalesOrder.stage),
    DUE_DATE.label("due_date"),
    col(SalesOrder.shipped_date),
    col(SalesOrder.colours),
)
SELECT_LIST_ITEMS = (
    SELECT_OUTLOOK_ORDERS.add_columns(
        col(SalesOrder.order_no),
        col(SalesOrder.ship_date),
        col(SalesOrder.version),
        col(SalesOrder.customer_id),
        col(SalesOrder.sample_id),
        col(SalesOrder.owner_id),
        col(SalesOrder.customer_po_no),
        col(SalesOrder.currency),
        col(SalesOrder.total_qty),
        col(SalesOrder.total_amount),
        FINISHED_QTY,
        col(Party.name).label("customer_name"),
        col(Sample.style_no),
        col(Sample.name).label("style_name"),
        col(Sample.cover_photo_id),
    )
    .join(Party, col(Party.id) == SalesOrder.customer_id)
    .outerjoin(Sample, col(Sample.id) == SalesOrder.sample_id)
)
SELECT_TOTALS = select(
    func.count().label("order_count"), func.coalesce(func.sum(SalesOrder.total_qty), 0).label("total_qty")
)


def list_orders(session: Session, actor: Actor, query: OrderListQuery) -> OrderList:
    conditions = list(_build_conditions(session, actor, query))
    if query.at_risk:
        open_orders = SELECT_OUTLOOK_ORDERS.where(*conditions, match_members(col(SalesOrder.stage), OPEN_STAGES))
        outlooks = _calculate_list_outlooks(session, actor, fetch_rows(session, open_orders))
        at_risk_ids = [order_id for order_id, outlook in outlooks.items() if outlook.risks]
        conditions = [match_ids(col(SalesOrder.id), at_risk_ids)]
    statement = SELECT_LIST_ITEMS.where(*conditions)
    orders, next_cursor = paginate_rows(session, actor, statement, query, SORT_COLUMNS, descending=query.descending)
    if not query.at_risk:
        outlooks = _calculate_list_outlooks(session, actor, orders)
    totals = None
    if query.include_totals and not query.cursor:
        totals = OrderTotals.from_row(fetch_rows(session, SELECT_TOTALS.where(*conditions))[0])
    return OrderList(items=_build_items(actor, orders, outlooks), next_cursor=next_cursor, totals=totals)


def _build_conditions(session: Session, actor: Actor, query: OrderListQuery) -> Iterator[ColumnElement[bool]]:
    yield col(SalesOrder.company_id) == actor.company_id
    yield match_order_search(session, actor, query.search)
    if query.stage:
        yield match_members(col(SalesOrder.stage), query.stage)
    if query.customer_id:
        yield col(SalesOrder.customer_id) == query.customer_id
    if query.owner_id:
        yield col(SalesOrder.owner_id) == query.owner_id
    if query.sample_id:
        yield col(SalesOrder.sample_id) == query.sample_id
    if query.ship_date_from:
        yield col(SalesOrder.ship_date) >= query.ship_date_from
    if query.ship_date_to:
        yield col(SalesOrder.ship_date) <= query.ship_date_to


def _calculate_list_outlooks(session: Session, actor: Actor, rows: Sequence[Row[Any]]) -> dict[UUID, Outlook]:
    """`rows` start with the columns of SELECT_OUTLOOK_ORDERS."""
    orders = [OutlookOrder._make(row[: len(OutlookOrder._fields)]) for row in rows]
    shortages = list_shortages(session, actor, [order.id for order in orders if order.stage in OPEN_STAGES])
    return calculate_outlooks(session, actor, orders, shortages)


def _build_items(actor: Actor, orders: Sequence[Row[Any]], outlooks: Mapping[UUID, Outlook]) -> list[OrderListItem]:
    today, can_read_prices = actor.today, actor.can_read_prices
    items = []
    for order in orders:
        outlook, next_step = outlooks[order.id], None
        if milestone := outlook.next_milestone:
            next_step = NextStep(**milestone._asdict(), due_in_days=(milestone.planned_date - today).days)
        items.append(
            OrderListItem.from_row(
                order,
                total_amount=order.total_amount if can_read_prices else None,
                progress_pct=calculate_progress_pct(order.finished_qty, order.total_qty),
                forecast_ship_date=outlook.forecast_ship_date,
                next_step=next_step,
                risks=outlook.risks,
            )
        )
    return items
