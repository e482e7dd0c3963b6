"""The SQL that shares each material's supply among open sales orders.

They draw on it in turn: those with a linked purchase order for the material first, then by ship date.
"""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from sqlalchemy import CTE, ColumnElement, Label, Select, Subquery, all_, case, exists, select
from sqlalchemy.dialects.postgresql import array
from sqlmodel import col, func

from seamport.base_data.models import Material
from seamport.core.rows import ANY_ORDER_ID, SQL_ZERO, match_members
from seamport.inventory.models import StockBalance, StockMovement
from seamport.inventory.requirements import (
    IS_OPEN_ORDER,
    REQUIRED_QTY,
    REQUIRED_QTY_WITHOUT_WASTAGE,
    SELECT_ON_ORDER,
    build_remaining_column,
    select_issued_qty,
)
from seamport.purchasing.models import PurchaseOrder, PurchaseOrderLine, PurchaseOrderLink, PurchaseOrderStatus
from seamport.sales_orders.models import OrderBomLine, SalesOrder

REQUESTED_MATERIAL_IDS = (
    select(col(OrderBomLine.material_id)).where(col(OrderBomLine.order_id) == ANY_ORDER_ID).correlate(None)
)
ON_ORDER = SELECT_ON_ORDER.subquery()


def _select_competing_requirements(quantities: Sequence[Label[Decimal]]) -> CTE:
    """Select `quantities` for each open order and material, among the materials of ANY_ORDER_ID."""
    return (
        select(
            col(SalesOrder.id).label("order_id"),
            col(SalesOrder.order_no),
            col(SalesOrder.ship_date),
            col(OrderBomLine.material_id),
            func.min(OrderBomLine.position).label("position"),
            *quantities,
        )
        .join_from(SalesOrder, OrderBomLine)
        .where(IS_OPEN_ORDER, col(OrderBomLine.material_id).in_(REQUESTED_MATERIAL_IDS))
        .group_by(col(SalesOrder.id), col(OrderBomLine.material_id))
        .cte()
    )


def _select_competing_orders(requirements: CTE) -> CTE:
    """Select what all `requirements` of an order share. Materialised, so that each subquery runs once per order."""
    order_id = select(requirements.c.order_id).distinct().subquery().c.order_id
    linked_material_ids = (
        select(col(PurchaseOrderLine.material_id))
        .join_from(PurchaseOrderLink, PurchaseOrder)
        .join(PurchaseOrderLine)
        .where(
            col(PurchaseOrderLink.order_id) == order_id,
            ~match_members(col(PurchaseOrder.status), [PurchaseOrderStatus.CANCELLED]),
        )
    )
    return (
        select(
            order_id,
            (order_id == ANY_ORDER_ID).label("is_requested"),
            exists().where(col(StockMovement.order_id) == order_id).label("has_movements"),
            func.array(linked_material_ids.scalar_subquery()).label("linked_material_ids"),
        )
        .cte()
        .prefix_with("MATERIALIZED")
    )


def _select_ranked_demand(*quantities: Label[Decimal]) -> Subquery:
    """Select every competing requirement, with two more columns for each of `quantities`.

    `remaining_<name>` is its unissued part, and `prior_<name>` that of the orders that draw before it.
    """
    requirements = _select_competing_requirements(quantities)
    orders = _select_competing_orders(requirements)
    issued_qty = select_issued_qty(requirements.c.order_id, requirements.c.material_id)
    demand = (
        select(
            requirements,
            orders.c.is_requested,
            (requirements.c.material_id != all_(orders.c.linked_material_ids)).label("is_unlinked"),
            case((orders.c.has_movements, issued_qty), else_=SQL_ZERO).label("issued_qty"),
        )
        .join(orders, orders.c.order_id == requirements.c.order_id)
        # OFFSET keeps the planner from inlining issued_qty, which would run once for each use.
        .offset(SQL_ZERO)
        .subquery()
    )
    statement = select(demand)
    for quantity in quantities:
        remaining_qty = build_remaining_column(demand.c[quantity.name], demand.c.issued_qty)
        cumulative_qty = func.sum(remaining_qty).over(
            partition_by=demand.c.material_id,
            order_by=(demand.c.is_unlinked, demand.c.ship_date, demand.c.order_no),
            rows=(None, 0),
        )
        statement = statement.add_columns(
            remaining_qty.label(f"remaining_{quantity.name}"),
            (cumulative_qty - remaining_qty).label(f"prior_{quantity.name}"),
        )
    return statement.subquery()


def _build_coverage_columns(demand: Subquery, quantity: Label[Decimal]) -> list[ColumnElement[Decimal]]:
    """Return the fields of `Coverage` for `quantity`, after the prior demand has drawn on the supply."""
    remaining_qty, prior_qty = demand.c[f"remaining_{quantity.name}"], demand.c[f"prior_{quantity.name}"]

    def draw_from(available_qty: ColumnElement[Decimal]) -> ColumnElement[Decimal]:
        return func.least(func.greatest(available_qty - prior_qty, SQL_ZERO), remaining_qty)

    on_hand = func.coalesce(StockBalance.on_hand, SQL_ZERO)
    placed_qty = func.coalesce(ON_ORDER.c.placed_qty, SQL_ZERO)
    unplaced_qty = func.coalesce(ON_ORDER.c.unplaced_qty, SQL_ZERO)
    through_stock = draw_from(on_hand)
    through_placed = draw_from(on_hand + placed_qty)
    through_unplaced = draw_from(on_hand + placed_qty + unplaced_qty)
    return [
        demand.c[quantity.name],
        through_stock,
        through_placed - through_stock,
        through_unplaced - through_placed,
        remaining_qty - through_unplaced,
    ]


def _select_requested_materials(demand: Subquery) -> Select[Any]:
    return (
        select(demand.c.order_id, demand.c.material_id, col(Material.name), col(Material.kind), col(Material.unit))
        .join_from(demand, Material, demand.c.material_id == Material.id)
        .outerjoin(StockBalance, col(StockBalance.material_id) == demand.c.material_id)
        .outerjoin(ON_ORDER, ON_ORDER.c.material_id == demand.c.material_id)
        .where(demand.c.is_requested)
        .order_by(demand.c.position)
    )


def _select_shortages() -> Select[Any]:
    demand = _select_ranked_demand(REQUIRED_QTY_WITHOUT_WASTAGE)
    *_, shortage_qty = _build_coverage_columns(demand, REQUIRED_QTY_WITHOUT_WASTAGE)
    return _select_requested_materials(demand).add_columns(shortage_qty).where(shortage_qty > SQL_ZERO)


def _select_readiness() -> Select[Any]:
    demand = _select_ranked_demand(REQUIRED_QTY, REQUIRED_QTY_WITHOUT_WASTAGE)
    return _select_requested_materials(demand).add_columns(
        demand.c.issued_qty,
        demand.c.prior_required_qty,
        array(_build_coverage_columns(demand, REQUIRED_QTY)),
        array(_build_coverage_columns(demand, REQUIRED_QTY_WITHOUT_WASTAGE)),
    )


SELECT_SHORTAGES = _select_shortages()
SELECT_READINESS = _select_readiness()
