"""Material demand of sales orders, and the supply that purchase orders will bring. Reads only."""

from collections.abc import Collection
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, SQLColumnExpression, select
from sqlmodel import Session, col, func

from seamport.base_data.models import Material, MaterialKind
from seamport.core.actor import Actor
from seamport.core.decimals import QUANTITY_PLACES
from seamport.core.rows import ANY_MATERIAL_ID, COMPANY_ID, ORDER_ID, SQL_ZERO, fetch_rows, match_ids, match_members
from seamport.inventory.models import StockMovement
from seamport.purchasing.models import ON_ORDER_STATUSES, PLACED_STATUSES, PurchaseOrder, PurchaseOrderLine
from seamport.sales_orders.models import OPEN_STAGES, OrderBomLine, SalesOrder


class Requirement(NamedTuple):
    """What one sales order needs of one material, summed over its BOM lines."""

    order_id: UUID
    order_no: str
    material_id: UUID
    required_qty: Decimal
    required_qty_without_wastage: Decimal
    # Issues less returns. It may exceed required_qty.
    issued_qty: Decimal
    remaining_qty: Decimal


IS_OPEN_ORDER = (col(SalesOrder.company_id) == COMPANY_ID) & match_members(col(SalesOrder.stage), OPEN_STAGES)

USAGE = col(OrderBomLine.piece_count) * col(OrderBomLine.usage_per_piece)
USAGE_WITH_WASTAGE = USAGE * (1 + col(OrderBomLine.wastage_pct) * Decimal("0.01"))
# Aggregates over the BOM lines of one order and material.
REQUIRED_QTY = func.trim_scale(func.round(func.sum(USAGE_WITH_WASTAGE), QUANTITY_PLACES)).label("required_qty")
REQUIRED_QTY_WITHOUT_WASTAGE = func.trim_scale(func.sum(USAGE)).label("required_qty_without_wastage")


def select_issued_qty(
    order_id: SQLColumnExpression[UUID], material_id: SQLColumnExpression[UUID]
) -> ScalarSelect[Decimal]:
    """Select the issues less returns of one order and material."""
    return (
        select(func.coalesce(-func.sum(StockMovement.qty), SQL_ZERO))
        .where(col(StockMovement.order_id) == order_id, col(StockMovement.material_id) == material_id)
        .scalar_subquery()
    )


def build_remaining_column(
    required_qty: ColumnElement[Decimal], issued_qty: ColumnElement[Decimal]
) -> ColumnElement[Decimal]:
    """Return the quantity still to issue. Never negative, so one order's excess cannot hide another's shortage."""
    return func.greatest(required_qty - issued_qty, SQL_ZERO)


ISSUED_QTY = select_issued_qty(col(SalesOrder.id), col(OrderBomLine.material_id)).label("issued_qty")
# The caller filters by `SalesOrder` and `OrderBomLine`.
SELECT_REQUIREMENTS: Select[Any] = (
    select(
        col(SalesOrder.id).label("order_id"),
        col(SalesOrder.order_no),
        col(OrderBomLine.material_id),
        REQUIRED_QTY,
        REQUIRED_QTY_WITHOUT_WASTAGE,
        ISSUED_QTY,
    )
    .join_from(SalesOrder, OrderBomLine)
    .group_by(col(SalesOrder.id), col(OrderBomLine.material_id))
)
# The fields of `Requirement`.
SELECT_REQUIREMENT_FIELDS = SELECT_REQUIREMENTS.add_columns(build_remaining_column(REQUIRED_QTY, ISSUED_QTY))
SELECT_ORDER_REQUIREMENTS = SELECT_REQUIREMENT_FIELDS.where(
    col(SalesOrder.company_id) == COMPANY_ID, col(SalesOrder.id) == ORDER_ID
).order_by(func.min(OrderBomLine.position))

UNRECEIVED_QTY = func.greatest(col(PurchaseOrderLine.qty) - col(PurchaseOrderLine.received_qty), SQL_ZERO)
IS_PLACED = match_members(col(PurchaseOrder.status), PLACED_STATUSES)
# The unreceived quantity of each material that is on an open purchase order: `placed_qty` on those that the supplier
# has, and `unplaced_qty` on drafts and those that await approval.
SELECT_ON_ORDER: Select[Any] = (
    select(
        col(PurchaseOrderLine.material_id),
        func.coalesce(func.sum(UNRECEIVED_QTY).filter(IS_PLACED), SQL_ZERO).label("placed_qty"),
        func.coalesce(func.sum(UNRECEIVED_QTY).filter(~IS_PLACED), SQL_ZERO).label("unplaced_qty"),
    )
    .join_from(PurchaseOrder, PurchaseOrderLine)
    .where(col(PurchaseOrder.company_id) == COMPANY_ID, match_members(col(PurchaseOrder.status), ON_ORDER_STATUSES))
    .group_by(col(PurchaseOrderLine.material_id))
)

SELECT_ORDERS_NEEDING_FABRIC = (
    select(col(SalesOrder.id))
    .distinct()
    .join(OrderBomLine)
    .join(Material)
    .where(IS_OPEN_ORDER, col(Material.id) == ANY_MATERIAL_ID, col(Material.kind) == MaterialKind.FABRIC)
)


def list_open_requirements(session: Session, actor: Actor, material_ids: Collection[UUID]) -> list[Requirement]:
    """Return the requirements of open orders for `material_ids`, earliest ship date first."""
    statement = SELECT_REQUIREMENT_FIELDS.where(
        IS_OPEN_ORDER, match_ids(col(OrderBomLine.material_id), material_ids)
    ).order_by(col(SalesOrder.ship_date), col(SalesOrder.order_no))
    return [Requirement._make(row) for row in fetch_rows(session, statement, company_id=actor.company_id)]


def list_order_requirements(session: Session, actor: Actor, order_id: UUID) -> list[Requirement]:
    """Return the requirements of one order in BOM order, whatever its stage."""
    rows = fetch_rows(session, SELECT_ORDER_REQUIREMENTS, company_id=actor.company_id, order_id=order_id)
    return [Requirement._make(row) for row in rows]


def find_open_orders_needing_fabric(session: Session, actor: Actor, material_ids: Collection[UUID]) -> list[UUID]:
    """Return the ids of the open orders whose BOM has a fabric among `material_ids`.

    Orders share stock and purchase orders, so a change to either can complete or reopen a milestone of each of them.
    """
    parameters = {"company_id": actor.company_id, "material_ids": list(material_ids)}
    return [row.id for row in fetch_rows(session, SELECT_ORDERS_NEEDING_FABRIC, **parameters)]
