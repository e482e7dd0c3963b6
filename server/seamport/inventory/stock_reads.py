"""The stock list, one material's detail, and the materials of one order."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlmodel import Session, col, func

from seamport.base_data.models import Material
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.pagination import Page, paginate_rows
from seamport.core.records import get_record, get_records
from seamport.core.rows import COMPANY_ID, SQL_ZERO, fetch_rows
from seamport.core.search import match_search
from seamport.inventory.balances import load_stock_items
from seamport.inventory.models import StockBalance, StockMovement
from seamport.inventory.requirements import SELECT_ON_ORDER, list_open_requirements, list_order_requirements
from seamport.inventory.schemas import (
    OrderStockLine,
    OrderStockRead,
    StockDemandRead,
    StockDetailRead,
    StockItemRead,
    StockQuery,
    StockSummary,
)
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.references import get_order_references

# Conditions on materials outer-joined to their balances.
ON_HAND = func.coalesce(StockBalance.on_hand, SQL_ZERO)
IS_LOW_STOCK = ~col(Material.archived) & (Material.safety_stock > ON_HAND)
# An archived material stays in the stock list until none of it is left.
IS_LISTED = ~col(Material.archived) | (ON_HAND > SQL_ZERO)

ON_ORDER = SELECT_ON_ORDER.subquery()
SELECT_STOCK_ITEMS: Select[Any] = (
    select(
        col(Material.id),
        col(Material.id).label("material_id"),
        col(Material.code),
        col(Material.name),
        col(Material.kind),
        col(Material.unit),
        col(Material.archived),
        col(Material.safety_stock),
        col(Material.purchase_price),
        ON_HAND.label("on_hand"),
        func.coalesce(StockBalance.avg_cost, SQL_ZERO).label("avg_cost"),
        func.coalesce(StockBalance.stock_value, SQL_ZERO).label("stock_value"),
        func.coalesce(ON_ORDER.c.placed_qty + ON_ORDER.c.unplaced_qty, SQL_ZERO).label("on_order"),
        func.coalesce(ON_ORDER.c.unplaced_qty, SQL_ZERO).label("unplaced_qty"),
        IS_LOW_STOCK.label("is_low_stock"),
    )
    .outerjoin(StockBalance)
    .outerjoin(ON_ORDER, ON_ORDER.c.material_id == Material.id)
    .where(col(Material.company_id) == COMPANY_ID)
)


def list_stock(session: Session, actor: Actor, query: StockQuery) -> Page[StockItemRead]:
    statement = _select_stock_items(query)
    sort_columns = (col(Material.code), col(Material.id))
    rows, next_cursor = paginate_rows(session, statement, {"company_id": actor.company_id}, query, sort_columns)
    return Page(items=[StockItemRead.from_row(row) for row in rows], next_cursor=next_cursor)


def count_stock_items(session: Session, actor: Actor, query: StockQuery) -> int:
    statement = select(func.count()).select_from(_select_stock_items(query).subquery())
    [(item_count,)] = fetch_rows(session, statement, company_id=actor.company_id)
    return int(item_count)


def get_stock_summary(session: Session, actor: Actor) -> StockSummary:
    statement = (
        select(func.count(), func.count().filter(IS_LOW_STOCK), func.coalesce(func.sum(StockBalance.stock_value), 0))
        .select_from(Material)
        .outerjoin(StockBalance)
        .where(col(Material.company_id) == actor.company_id, IS_LISTED)
    )
    material_count, low_stock_count, stock_value = fetch_rows(session, statement)[0]
    return StockSummary(material_count=material_count, low_stock_count=low_stock_count, stock_value=stock_value)


def get_stock_detail(session: Session, actor: Actor, material_id: UUID) -> StockDetailRead:
    material = get_record(session, actor, Material, material_id)
    [stock] = fetch_rows(
        session, SELECT_STOCK_ITEMS.where(col(Material.id) == material.id), company_id=actor.company_id
    )
    requirements = list_open_requirements(session, actor, [material_id])
    orders = get_order_references(session, actor, (requirement.order_id for requirement in requirements))
    demands = [StockDemandRead(order=orders[row.order_id], **row._asdict()) for row in requirements]
    return StockDetailRead.from_row(stock, demands=demands)


def get_order_stock(session: Session, actor: Actor, order_id: UUID) -> OrderStockRead:
    order = get_record(session, actor, SalesOrder, order_id)
    requirements = {row.material_id: row for row in list_order_requirements(session, actor, order.id)}
    issued = _sum_issued_quantities(session, order.id)
    material_ids = list(requirements | issued)
    items = load_stock_items(session, actor, get_records(session, actor, Material, material_ids).values())

    def build_line(material_id: UUID) -> OrderStockLine:
        requirement = requirements.get(material_id)
        return OrderStockLine(
            material=items[material_id].material,
            on_hand=items[material_id].balance.on_hand,
            required_qty=requirement.required_qty if requirement else ZERO,
            issued_qty=issued.get(material_id, ZERO),
            remaining_qty=requirement.remaining_qty if requirement else ZERO,
        )

    reference = get_order_references(session, actor, [order.id])[order.id]
    return OrderStockRead(order=reference, lines=[build_line(material_id) for material_id in material_ids])


def _select_stock_items(query: StockQuery) -> Select[Any]:
    statement = SELECT_STOCK_ITEMS.where(
        IS_LOW_STOCK if query.low_stock else IS_LISTED,
        match_search(query.search, col(Material.code), col(Material.name)),
    )
    return statement.where(col(Material.kind) == query.kind) if query.kind else statement


def _sum_issued_quantities(session: Session, order_id: UUID) -> dict[UUID, Decimal]:
    statement = (
        select(col(StockMovement.material_id), -func.sum(col(StockMovement.qty)))
        .where(col(StockMovement.order_id) == order_id)
        .group_by(col(StockMovement.material_id))
        .order_by(func.min(StockMovement.sequence))
    )
    return dict(session.execute(statement).tuples().all())
