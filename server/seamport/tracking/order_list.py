"""The order list, with each order's progress, next step and risks."""

from collections.abc import Mapping, Sequence
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, bindparam, select
from sqlmodel import Session, col, func

from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.pagination import paginate_rows
from seamport.core.rows import ANY_ORDER_ID, COMPANY_ID, fetch_rows, match_members
from seamport.follow_up.schedule import DUE_DATE
from seamport.production.progress import FINISHED_QTY, calculate_progress_pct
from seamport.sales_orders.models import OPEN_STAGES, OrderStage, SalesOrder
from seamport.sales_orders.search import match_order_search
from seamport.samples.models import Sample
from seamport.tracking.outlook import Outlook, OutlookOrder, calculate_outlooks
from seamport.tracking.schemas import OrderList, OrderListQuery, OrderTotals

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
LIST_ITEM_FIELDS = SELECT_LIST_ITEMS.selected_columns.keys()
SELECT_TOTALS = select(
    func.count().label("order_count"), func.coalesce(func.sum(SalesOrder.total_qty), 0).label("total_qty")
)
# By the field of `OrderListQuery` that supplies the parameter.
FILTER_CONDITIONS = {
    "customer_id": col(SalesOrder.customer_id) == bindparam("customer_id"),
    "owner_id": col(SalesOrder.owner_id) == bindparam("owner_id"),
    "sample_id": col(SalesOrder.sample_id) == bindparam("sample_id"),
    "ship_date_from": col(SalesOrder.ship_date) >= bindparam("ship_date_from"),
    "ship_date_to": col(SalesOrder.ship_date) <= bindparam("ship_date_to"),
}


class OrderStatements(NamedTuple):
    """The statements that read one selection of orders."""

    items: Select[Any]
    totals: Select[Any]
    open_orders: Select[Any]

    def where(self, *conditions: ColumnElement[bool]) -> "OrderStatements":
        return OrderStatements(*(statement.where(*conditions) for statement in self))


COMPANY_ORDERS = OrderStatements(
    SELECT_LIST_ITEMS, SELECT_TOTALS, SELECT_OUTLOOK_ORDERS.where(match_members(col(SalesOrder.stage), OPEN_STAGES))
).where(col(SalesOrder.company_id) == COMPANY_ID)
ORDERS_BY_ID = COMPANY_ORDERS.where(col(SalesOrder.id) == ANY_ORDER_ID)


def list_orders(session: Session, actor: Actor, query: OrderListQuery) -> OrderList:
    filters = query.model_dump(include=set(FILTER_CONDITIONS), exclude_none=True)
    parameters = {"company_id": actor.company_id, **filters}
    statements = _build_statements(frozenset(query.stage), *filters)
    if query.search:
        statements = statements.where(match_order_search(session, actor, query.search))
    if query.at_risk:
        outlooks = _calculate_list_outlooks(session, actor, fetch_rows(session, statements.open_orders, **parameters))
        at_risk_ids = [order_id for order_id, outlook in outlooks.items() if outlook.risks]
        statements, parameters = ORDERS_BY_ID, {"company_id": actor.company_id, "order_ids": at_risk_ids}
    orders, next_cursor = paginate_rows(
        session, statements.items, parameters, query, SORT_COLUMNS, descending=query.descending
    )
    if not query.at_risk:
        outlooks = _calculate_list_outlooks(session, actor, orders)
    totals = None
    if query.include_totals and not query.cursor:
        totals = OrderTotals.from_row(fetch_rows(session, statements.totals, **parameters)[0])
    page = {"items": _build_item_fields(actor, orders, outlooks), "next_cursor": next_cursor, "totals": totals}
    return OrderList.model_validate(page, by_alias=False, by_name=True)


@lru_cache
def _build_statements(stages: frozenset[OrderStage], *filter_names: str) -> OrderStatements:
    """Cached, because building the statements takes longer than running them."""
    statements = COMPANY_ORDERS.where(*(FILTER_CONDITIONS[name] for name in filter_names))
    return statements.where(match_members(col(SalesOrder.stage), stages)) if stages else statements


def _calculate_list_outlooks(session: Session, actor: Actor, rows: Sequence[Row[Any]]) -> dict[UUID, Outlook]:
    """`rows` start with the columns of SELECT_OUTLOOK_ORDERS."""
    orders = [OutlookOrder._make(row[: len(OutlookOrder._fields)]) for row in rows]
    return calculate_outlooks(session, actor, orders)


def _build_item_fields(
    actor: Actor, orders: Sequence[Row[Any]], outlooks: Mapping[UUID, Outlook]
) -> list[dict[str, Any]]:
    """Return the fields of each `OrderListItem`. Validating them as one page is faster than one item at a time."""
    today, can_read_prices = actor.today, actor.can_read_prices
    items = [dict(zip(LIST_ITEM_FIELDS, order, strict=True)) for order in orders]
    for item in items:
        outlook, next_step = outlooks[item["id"]], None
        if milestone := outlook.next_milestone:
            next_step = {**milestone._asdict(), "due_in_days": (milestone.planned_date - today).days}
        item.update(
            total_amount=item["total_amount"] if can_read_prices else None,
            progress_pct=calculate_progress_pct(item["finished_qty"], item["total_qty"]),
            forecast_ship_date=outlook.forecast_ship_date,
            next_step=next_step,
            risks=outlook.risks,
        )
    return items
