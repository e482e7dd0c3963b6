"""Material demand of sales orders, and the supply that purchase orders will bring. Reads only."""

from collections.abc import Collection
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, select
from sqlmodel import Session, col, func

from seamport.base_data.models import Material, MaterialKind
from seamport.core.actor import Actor
from seamport.core.decimals import QUANTITY_PLACES, ZERO
from seamport.core.rows import fetch_rows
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

    @property
    def remaining_qty(self) -> Decimal:
        """The quantity still to issue. Never negative, so one order's excess cannot hide another's shortage."""
        return max(self.required_qty - self.issued_qty, ZERO)


class OnOrder(NamedTuple):
    """The unreceived quantity of one material."""

    # On purchase orders that the supplier has.
    placed_qty: Decimal = ZERO
    # On drafts and purchase orders that await approval.
    unplaced_qty: Decimal = ZERO

    @property
    def total_qty(self) -> Decimal:
        return self.placed_qty + self.unplaced_qty


def is_open_order(company_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return (col(SalesOrder.company_id) == company_id) & col(SalesOrder.stage).in_(OPEN_STAGES)


def select_requirements(*conditions: ColumnElement[bool]) -> Select[Any]:
    """Select the fields of `Requirement` for the `SalesOrder` and `OrderBomLine` rows that match `conditions`."""
    usage = col(OrderBomLine.piece_count) * col(OrderBomLine.usage_per_piece)
    usage_with_wastage = usage * (1 + col(OrderBomLine.wastage_pct) * Decimal("0.01"))
    issued_qty = (
        select(func.coalesce(-func.sum(StockMovement.qty), 0))
        .where(col(StockMovement.order_id) == SalesOrder.id, col(StockMovement.material_id) == OrderBomLine.material_id)
        .scalar_subquery()
    )
    return (
        select(
            col(SalesOrder.id).label("order_id"),
            col(SalesOrder.order_no),
            col(OrderBomLine.material_id),
            func.trim_scale(func.round(func.sum(usage_with_wastage), QUANTITY_PLACES)).label("required_qty"),
            func.trim_scale(func.sum(usage)).label("required_qty_without_wastage"),
            issued_qty.label("issued_qty"),
        )
        .join_from(SalesOrder, OrderBomLine)
        .where(*conditions)
        .group_by(col(SalesOrder.id), col(OrderBomLine.material_id))
    )


def list_open_requirements(
    session: Session, actor: Actor, material_ids: Collection[UUID] | None = None
) -> list[Requirement]:
    """Return the requirements of open orders for `material_ids` (default: all), earliest ship date first."""
    statement = select_requirements(is_open_order(actor.company_id)).order_by(
        col(SalesOrder.ship_date), col(SalesOrder.order_no)
    )
    if material_ids is not None:
        statement = statement.where(col(OrderBomLine.material_id).in_(material_ids))
    return [Requirement(*row) for row in fetch_rows(session, statement)]


def list_order_requirements(session: Session, actor: Actor, order_id: UUID) -> list[Requirement]:
    """Return the requirements of one order in BOM order, whatever its stage."""
    statement = select_requirements(col(SalesOrder.company_id) == actor.company_id, col(SalesOrder.id) == order_id)
    return [Requirement(*row) for row in fetch_rows(session, statement.order_by(func.min(OrderBomLine.position)))]


def select_on_order(company_id: UUID | BindParameter[UUID]) -> Select[Any]:
    """Select `material_id` and the fields of `OnOrder` for each material on an open purchase order."""
    unreceived_qty = func.greatest(col(PurchaseOrderLine.qty) - col(PurchaseOrderLine.received_qty), 0)
    is_placed = col(PurchaseOrder.status).in_(PLACED_STATUSES)
    return (
        select(
            col(PurchaseOrderLine.material_id),
            func.coalesce(func.sum(unreceived_qty).filter(is_placed), 0).label("placed_qty"),
            func.coalesce(func.sum(unreceived_qty).filter(~is_placed), 0).label("unplaced_qty"),
        )
        .join_from(PurchaseOrder, PurchaseOrderLine)
        .where(col(PurchaseOrder.company_id) == company_id, col(PurchaseOrder.status).in_(ON_ORDER_STATUSES))
        .group_by(col(PurchaseOrderLine.material_id))
    )


def get_on_order(session: Session, actor: Actor, material_ids: Collection[UUID] | None = None) -> dict[UUID, OnOrder]:
    """Return the on-order quantities of `material_ids` (default: all). A material on no open PO has no entry."""
    statement = select_on_order(actor.company_id)
    if material_ids is not None:
        statement = statement.where(col(PurchaseOrderLine.material_id).in_(material_ids))
    return {row.material_id: OnOrder(row.placed_qty, row.unplaced_qty) for row in fetch_rows(session, statement)}


def find_open_orders_needing_fabric(session: Session, actor: Actor, material_ids: Collection[UUID]) -> list[UUID]:
    """Return the ids of the open orders whose BOM has a fabric among `material_ids`.

    Orders share stock and purchase orders, so a change to either can complete or reopen a milestone of each of them.
    """
    statement = (
        select(col(SalesOrder.id))
        .distinct()
        .join(OrderBomLine)
        .join(Material)
        .where(
            is_open_order(actor.company_id),
            col(Material.id).in_(material_ids),
            col(Material.kind) == MaterialKind.FABRIC,
        )
    )
    return list(session.scalars(statement))
