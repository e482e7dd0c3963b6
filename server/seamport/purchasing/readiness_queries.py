"""The SQL that shares each material's supply among open sales orders.

They draw on it in turn: those with a linked purchase order for the material first, then by ship date.
"""

from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, Subquery, select
from sqlalchemy.dialects.postgresql import array
from sqlmodel import col, func

from seamport.base_data.models import Material
from seamport.core.rows import ANY_ORDER_ID, SQL_ZERO, match_members
from seamport.inventory.models import StockBalance
from seamport.inventory.requirements import IS_OPEN_ORDER, SELECT_ON_ORDER, SELECT_REQUIREMENTS, build_remaining_column
from seamport.purchasing.models import PurchaseOrder, PurchaseOrderLine, PurchaseOrderLink, PurchaseOrderStatus
from seamport.sales_orders.models import OrderBomLine, SalesOrder

REQUESTED_MATERIAL_IDS = (
    select(col(OrderBomLine.material_id)).where(col(OrderBomLine.order_id) == ANY_ORDER_ID).correlate(None)
)


def _select_linked_materials() -> Subquery:
    """Select each open order and material for which a linked, uncancelled purchase order has a line."""
    return (
        select(col(PurchaseOrderLink.order_id), col(PurchaseOrderLine.material_id))
        .distinct()
        .join_from(SalesOrder, PurchaseOrderLink)
        .join(PurchaseOrder)
        .join(PurchaseOrderLine)
        .where(IS_OPEN_ORDER, ~match_members(col(PurchaseOrder.status), [PurchaseOrderStatus.CANCELLED]))
        .subquery()
    )


def _select_ranked_demand() -> Subquery:
    """Select every open requirement for the materials of ANY_ORDER_ID, with the demand that draws before it."""
    requirements = (
        SELECT_REQUIREMENTS.where(IS_OPEN_ORDER, col(OrderBomLine.material_id).in_(REQUESTED_MATERIAL_IDS))
        .add_columns(col(SalesOrder.ship_date), func.min(OrderBomLine.position).label("position"))
        .subquery()
    )
    linked = _select_linked_materials()
    is_linked = (linked.c.order_id == requirements.c.order_id) & (linked.c.material_id == requirements.c.material_id)

    def build_demand_columns(suffix: str) -> tuple[ColumnElement[Decimal], ColumnElement[Decimal]]:
        remaining_qty = build_remaining_column(requirements.c[f"required_qty{suffix}"], requirements.c.issued_qty)
        cumulative_qty = func.sum(remaining_qty).over(
            partition_by=requirements.c.material_id,
            order_by=(linked.c.order_id.is_(None), requirements.c.ship_date, requirements.c.order_no),
            rows=(None, 0),
        )
        prior_demand = cumulative_qty - remaining_qty
        return remaining_qty.label(f"remaining_qty{suffix}"), prior_demand.label(f"prior_demand{suffix}")

    return (
        select(requirements, *build_demand_columns(""), *build_demand_columns("_without_wastage"))
        .outerjoin_from(requirements, linked, is_linked)
        .subquery()
    )


DEMAND = _select_ranked_demand()
ON_ORDER = SELECT_ON_ORDER.where(col(PurchaseOrderLine.material_id).in_(REQUESTED_MATERIAL_IDS)).subquery()


def _build_source_columns(
    remaining_qty: ColumnElement[Decimal], prior_demand: ColumnElement[Decimal]
) -> list[ColumnElement[Decimal]]:
    """Split `remaining_qty` into the sources of `Coverage`, after `prior_demand` has drawn on the supply."""

    def draw_from(available_qty: ColumnElement[Decimal]) -> ColumnElement[Decimal]:
        return func.least(func.greatest(available_qty - prior_demand, SQL_ZERO), remaining_qty)

    on_hand = func.coalesce(StockBalance.on_hand, SQL_ZERO)
    placed_qty = func.coalesce(ON_ORDER.c.placed_qty, SQL_ZERO)
    unplaced_qty = func.coalesce(ON_ORDER.c.unplaced_qty, SQL_ZERO)
    through_stock = draw_from(on_hand)
    through_placed = draw_from(on_hand + placed_qty)
    through_unplaced = draw_from(on_hand + placed_qty + unplaced_qty)
    return [
        through_stock,
        through_placed - through_stock,
        through_unplaced - through_placed,
        remaining_qty - through_unplaced,
    ]


SOURCES = _build_source_columns(DEMAND.c.remaining_qty, DEMAND.c.prior_demand)
SOURCES_WITHOUT_WASTAGE = _build_source_columns(
    DEMAND.c.remaining_qty_without_wastage, DEMAND.c.prior_demand_without_wastage
)
SHORTAGE_QTY = SOURCES_WITHOUT_WASTAGE[-1]

SELECT_MATERIALS: Select[Any] = (
    select(DEMAND.c.order_id, DEMAND.c.material_id, col(Material.name), col(Material.kind), col(Material.unit))
    .join_from(DEMAND, Material, DEMAND.c.material_id == Material.id)
    .outerjoin(StockBalance, col(StockBalance.material_id) == Material.id)
    .outerjoin(ON_ORDER, ON_ORDER.c.material_id == Material.id)
    .where(DEMAND.c.order_id == ANY_ORDER_ID)
    .order_by(DEMAND.c.position)
)
SELECT_SHORTAGES = SELECT_MATERIALS.add_columns(SHORTAGE_QTY).where(SHORTAGE_QTY > SQL_ZERO)
SELECT_READINESS = SELECT_MATERIALS.add_columns(
    DEMAND.c.issued_qty,
    DEMAND.c.prior_demand,
    array([DEMAND.c.required_qty, *SOURCES]),
    array([DEMAND.c.required_qty_without_wastage, *SOURCES_WITHOUT_WASTAGE]),
)
