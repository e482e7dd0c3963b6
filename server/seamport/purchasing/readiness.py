"""Material readiness: how far issues, stock and purchase orders cover each open sales order."""

from collections import defaultdict
from collections.abc import Collection
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, select
from sqlmodel import Session, col, func

from seamport.base_data.models import Material, MaterialKind
from seamport.core.actor import Actor
from seamport.inventory.models import StockBalance
from seamport.inventory.requirements import is_open_order, select_on_order, select_requirements
from seamport.purchasing.formulas import Coverage, Supply, calculate_coverage
from seamport.purchasing.models import PurchaseOrder, PurchaseOrderLine, PurchaseOrderLink, PurchaseOrderStatus
from seamport.sales_orders.models import OrderBomLine, SalesOrder


class MaterialReadiness(NamedTuple):
    """One order's readiness for one material. Buying uses `with_wastage`; milestones and risks `without_wastage`."""

    material_id: UUID
    name: str
    kind: MaterialKind
    unit: str
    with_wastage: Coverage
    without_wastage: Coverage


def calculate_readiness(
    session: Session, actor: Actor, order_ids: Collection[UUID]
) -> dict[UUID, list[MaterialReadiness]]:
    """Return the readiness of each of `order_ids`, in BOM order. An order that is not open or has no BOM has no entry.

    All open orders compete for a material: those with a linked purchase order for it first, then by ship date.
    """
    if not order_ids:
        return {}
    readiness: dict[UUID, list[MaterialReadiness]] = defaultdict(list)
    for row in session.execute(_select_readiness_inputs(actor, order_ids)):
        order_id, material_id, name, kind, unit, on_hand, placed_qty, unplaced_qty, issued_qty, *demands = row
        required_qty, prior_demand, required_without_wastage, prior_demand_without_wastage = demands
        supply = Supply(on_hand, placed_qty, unplaced_qty)
        with_wastage = calculate_coverage(required_qty, issued_qty, supply, prior_demand)
        without_wastage = calculate_coverage(required_without_wastage, issued_qty, supply, prior_demand_without_wastage)
        readiness[order_id].append(MaterialReadiness(material_id, name, kind, unit, with_wastage, without_wastage))
    return dict(readiness)


def _select_readiness_inputs(actor: Actor, order_ids: Collection[UUID]) -> Select[Any]:
    demand = _select_ranked_demand(actor, order_ids)
    on_order = select_on_order(actor).subquery()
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
            demand.c.prior_demand,
            demand.c.required_qty_without_wastage,
            demand.c.prior_demand_without_wastage,
        )
        .join_from(demand, Material, demand.c.material_id == Material.id)
        .outerjoin(StockBalance, col(StockBalance.material_id) == Material.id)
        .outerjoin(on_order, on_order.c.material_id == Material.id)
        .where(demand.c.order_id.in_(order_ids))
        .order_by(demand.c.position)
    )


def _select_ranked_demand(actor: Actor, order_ids: Collection[UUID]) -> Subquery:
    """Select every open requirement for the materials of `order_ids`, with the demand that draws before it."""
    material_ids = select(col(OrderBomLine.material_id)).where(col(OrderBomLine.order_id).in_(order_ids))
    has_linked_purchase = (
        select(PurchaseOrderLink)
        .join(PurchaseOrder)
        .join(PurchaseOrderLine)
        .where(
            col(PurchaseOrderLink.order_id) == SalesOrder.id,
            col(PurchaseOrderLine.material_id) == OrderBomLine.material_id,
            col(PurchaseOrder.status) != PurchaseOrderStatus.CANCELLED,
        )
        .exists()
    )
    requirements = (
        select_requirements(is_open_order(actor), col(OrderBomLine.material_id).in_(material_ids.correlate(None)))
        .add_columns(
            col(SalesOrder.ship_date),
            func.min(OrderBomLine.position).label("position"),
            has_linked_purchase.label("has_linked_purchase"),
        )
        .subquery()
    )

    def sum_prior_demand(required_qty: ColumnElement[Decimal]) -> ColumnElement[Decimal]:
        prior_demand = func.sum(func.greatest(required_qty - requirements.c.issued_qty, 0)).over(
            partition_by=requirements.c.material_id,
            order_by=(requirements.c.has_linked_purchase.desc(), requirements.c.ship_date, requirements.c.order_no),
            rows=(None, -1),
        )
        return func.coalesce(prior_demand, 0)

    return select(
        requirements,
        sum_prior_demand(requirements.c.required_qty).label("prior_demand"),
        sum_prior_demand(requirements.c.required_qty_without_wastage).label("prior_demand_without_wastage"),
    ).subquery()
