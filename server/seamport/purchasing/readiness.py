"""Material readiness: how far issues, stock and purchase orders cover each open sales order."""

from collections import defaultdict
from collections.abc import Collection
from decimal import Decimal
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, select
from sqlmodel import Session, col, func

from seamport.base_data.models import Material, MaterialKind
from seamport.core.actor import Actor
from seamport.core.rows import ANY_ORDER_ID, COMPANY_ID, fetch_order_rows
from seamport.inventory.models import StockBalance
from seamport.inventory.requirements import is_open_order, select_on_order, select_requirements
from seamport.purchasing.formulas import Coverage, Supply, calculate_coverage
from seamport.purchasing.models import PurchaseOrder, PurchaseOrderLine, PurchaseOrderLink, PurchaseOrderStatus
from seamport.sales_orders.models import OrderBomLine, SalesOrder

REQUESTED_MATERIAL_IDS = (
    select(col(OrderBomLine.material_id)).where(col(OrderBomLine.order_id) == ANY_ORDER_ID).correlate(None)
)


class MaterialReadiness(NamedTuple):
    """One order's readiness for one material. Buying uses `with_wastage`; milestones and risks `without_wastage`."""

    order_id: UUID
    material_id: UUID
    name: str
    kind: MaterialKind
    unit: str
    # The material's supply, which all open orders share.
    on_hand: Decimal
    placed_qty: Decimal
    unplaced_qty: Decimal
    issued_qty: Decimal
    required_qty: Decimal
    required_qty_without_wastage: Decimal
    # The unissued requirement of the orders that draw on the supply before this one.
    prior_demand: Decimal
    prior_demand_without_wastage: Decimal

    @property
    def supply(self) -> Supply:
        return Supply(self.on_hand, self.placed_qty, self.unplaced_qty)

    @property
    def with_wastage(self) -> Coverage:
        return calculate_coverage(self.required_qty, self.issued_qty, self.supply, self.prior_demand)

    @property
    def without_wastage(self) -> Coverage:
        return calculate_coverage(
            self.required_qty_without_wastage, self.issued_qty, self.supply, self.prior_demand_without_wastage
        )


def calculate_readiness(
    session: Session, actor: Actor, order_ids: Collection[UUID]
) -> dict[UUID, list[MaterialReadiness]]:
    """Return the readiness of each of `order_ids`, in BOM order. An order that is not open or has no BOM has no entry.

    All open orders compete for a material: those with a linked purchase order for it first, then by ship date.
    """
    rows = fetch_order_rows(session, actor, _select_readiness(), order_ids)
    readiness: dict[UUID, list[MaterialReadiness]] = defaultdict(list)
    for material in map(MaterialReadiness._make, rows):
        readiness[material.order_id].append(material)
    return dict(readiness)


# Building this statement takes longer than running it for one order, so it is built once.
@cache
def _select_readiness() -> Select[Any]:
    """Select the fields of `MaterialReadiness` for ANY_ORDER_ID."""
    demand = _select_ranked_demand()
    on_order = (
        select_on_order(COMPANY_ID).where(col(PurchaseOrderLine.material_id).in_(REQUESTED_MATERIAL_IDS)).subquery()
    )
    return (
        select(
            demand.c.order_id,
            demand.c.material_id,
            col(Material.name),
            col(Material.kind),
            col(Material.unit),
            func.coalesce(StockBalance.on_hand, 0),
            func.coalesce(on_order.c.placed_qty, 0),
            func.coalesce(on_order.c.unplaced_qty, 0),
            demand.c.issued_qty,
            demand.c.required_qty,
            demand.c.required_qty_without_wastage,
            demand.c.prior_demand,
            demand.c.prior_demand_without_wastage,
        )
        .join_from(demand, Material, demand.c.material_id == Material.id)
        .outerjoin(StockBalance, col(StockBalance.material_id) == Material.id)
        .outerjoin(on_order, on_order.c.material_id == Material.id)
        .where(demand.c.order_id == ANY_ORDER_ID)
        .order_by(demand.c.position)
    )


def _select_ranked_demand() -> Subquery:
    """Select every open requirement for the materials of ANY_ORDER_ID, with the demand that draws before it."""
    requirements = (
        select_requirements(is_open_order(COMPANY_ID), col(OrderBomLine.material_id).in_(REQUESTED_MATERIAL_IDS))
        .add_columns(col(SalesOrder.ship_date), func.min(OrderBomLine.position).label("position"))
        .subquery()
    )
    linked = _select_linked_materials()
    is_linked = (linked.c.order_id == requirements.c.order_id) & (linked.c.material_id == requirements.c.material_id)

    def sum_prior_demand(required_qty: ColumnElement[Decimal]) -> ColumnElement[Decimal]:
        remaining_qty = func.greatest(required_qty - requirements.c.issued_qty, 0)
        cumulative_qty = func.sum(remaining_qty).over(
            partition_by=requirements.c.material_id,
            order_by=(linked.c.order_id.is_(None), requirements.c.ship_date, requirements.c.order_no),
            rows=(None, 0),
        )
        return cumulative_qty - remaining_qty

    return (
        select(
            requirements,
            sum_prior_demand(requirements.c.required_qty).label("prior_demand"),
            sum_prior_demand(requirements.c.required_qty_without_wastage).label("prior_demand_without_wastage"),
        )
        .outerjoin_from(requirements, linked, is_linked)
        .subquery()
    )


def _select_linked_materials() -> Subquery:
    """Select each open order and material for which a linked, uncancelled purchase order has a line."""
    return (
        select(col(PurchaseOrderLink.order_id), col(PurchaseOrderLine.material_id))
        .distinct()
        .join_from(SalesOrder, PurchaseOrderLink)
        .join(PurchaseOrder)
        .join(PurchaseOrderLine)
        .where(is_open_order(COMPANY_ID), col(PurchaseOrder.status) != PurchaseOrderStatus.CANCELLED)
        .subquery()
    )
