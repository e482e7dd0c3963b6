"""The stock list, one material's detail, and the materials of one order."""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col, func, select

from seamport.base_data.models import Material
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.pagination import Page, match_search, paginate
from seamport.core.records import get_record, get_records, select_records
from seamport.inventory.balances import load_stock_items
from seamport.inventory.models import StockBalance, StockMovement
from seamport.inventory.requirements import OnOrder, get_on_order, list_open_requirements, list_order_requirements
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
ON_HAND = func.coalesce(StockBalance.on_hand, 0)
IS_LOW_STOCK = ~col(Material.archived) & (Material.safety_stock > ON_HAND)
# An archived material stays in the stock list until none of it is left.
IS_LISTED = ~col(Material.archived) | (ON_HAND > 0)


def build_stock_reads(session: Session, actor: Actor, materials: Iterable[Material]) -> list[StockItemRead]:
    items = load_stock_items(session, actor, materials)
    on_order = get_on_order(session, actor, items.keys())
    return [
        StockItemRead.from_row(
            item.material,
            material_id=material_id,
            on_hand=item.balance.on_hand,
            avg_cost=item.balance.avg_cost,
            stock_value=item.balance.stock_value,
            on_order=on_order.get(material_id, OnOrder()).total_qty,
            unplaced_qty=on_order.get(material_id, OnOrder()).unplaced_qty,
            is_low_stock=item.is_low_stock,
        )
        for material_id, item in items.items()
    ]


def list_stock(session: Session, actor: Actor, query: StockQuery) -> Page[StockItemRead]:
    statement = (
        select_records(actor, Material)
        .outerjoin(StockBalance)
        .where(
            IS_LOW_STOCK if query.low_stock else IS_LISTED,
            match_search(query.search, col(Material.code), col(Material.name)),
        )
    )
    if query.kind:
        statement = statement.where(Material.kind == query.kind)
    materials, next_cursor = paginate(session, statement, query, (col(Material.code), col(Material.id)))
    return Page(items=build_stock_reads(session, actor, materials), next_cursor=next_cursor)


def get_stock_summary(session: Session, actor: Actor) -> StockSummary:
    statement = (
        select(func.count(), func.count().filter(IS_LOW_STOCK), func.coalesce(func.sum(StockBalance.stock_value), 0))
        .select_from(Material)
        .outerjoin(StockBalance)
        .where(Material.company_id == actor.company_id, IS_LISTED)
    )
    material_count, low_stock_count, stock_value = session.exec(statement).one()
    return StockSummary(material_count=material_count, low_stock_count=low_stock_count, stock_value=stock_value)


def get_stock_detail(session: Session, actor: Actor, material_id: UUID) -> StockDetailRead:
    [stock] = build_stock_reads(session, actor, [get_record(session, actor, Material, material_id)])
    requirements = list_open_requirements(session, actor, [material_id])
    orders = get_order_references(session, actor, (requirement.order_id for requirement in requirements))
    demands = [
        StockDemandRead(
            order=orders[requirement.order_id],
            required_qty=requirement.required_qty,
            issued_qty=requirement.issued_qty,
            remaining_qty=requirement.remaining_qty,
        )
        for requirement in requirements
    ]
    return StockDetailRead.from_row(stock, demands=demands)


def get_order_stock(session: Session, actor: Actor, order_id: UUID) -> OrderStockRead:
    order = get_record(session, actor, SalesOrder, order_id)
    required = {row.material_id: row.required_qty for row in list_order_requirements(session, actor, order.id)}
    issued = _sum_issued_quantities(session, order.id)
    material_ids = list(required | issued)
    items = load_stock_items(session, actor, get_records(session, actor, Material, material_ids).values())

    def build_line(material_id: UUID) -> OrderStockLine:
        required_qty, issued_qty = required.get(material_id, ZERO), issued.get(material_id, ZERO)
        return OrderStockLine(
            material=items[material_id].material,
            on_hand=items[material_id].balance.on_hand,
            required_qty=required_qty,
            issued_qty=issued_qty,
            remaining_qty=max(required_qty - issued_qty, ZERO),
        )

    reference = get_order_references(session, actor, [order.id])[order.id]
    return OrderStockRead(order=reference, lines=[build_line(material_id) for material_id in material_ids])


def _sum_issued_quantities(session: Session, order_id: UUID) -> dict[UUID, Decimal]:
    statement = (
        select(col(StockMovement.material_id), -func.sum(col(StockMovement.qty)))
        .where(StockMovement.order_id == order_id)
        .group_by(col(StockMovement.material_id))
        .order_by(func.min(StockMovement.sequence))
    )
    return dict(session.exec(statement).all())
