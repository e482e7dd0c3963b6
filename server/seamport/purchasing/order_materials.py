"""One sales order's materials: its requirements, their readiness and its linked purchase orders."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.base_data.models import Material, Party
from seamport.core.actor import Actor, Role
from seamport.core.decimals import ZERO
from seamport.core.records import get_record
from seamport.inventory.requirements import list_order_requirements
from seamport.purchasing.formulas import Coverage, round_up_to_unit
from seamport.purchasing.readiness import MaterialReadiness, calculate_readiness
from seamport.purchasing.reads import list_linked_purchase_orders
from seamport.purchasing.schemas import OrderMaterialRead, OrderMaterialsAction, OrderMaterialsRead, ReadinessStatus
from seamport.sales_orders.models import ENDED_STAGES, OPEN_STAGES, SalesOrder


def get_order_materials(session: Session, actor: Actor, order_id: UUID) -> OrderMaterialsRead:
    order = get_record(session, actor, SalesOrder, order_id)
    materials = list_material_reads(session, actor, order)
    return OrderMaterialsRead(
        materials=materials,
        purchase_orders=list_linked_purchase_orders(session, actor, order.id),
        allowed_actions=_list_allowed_actions(actor, order, materials),
    )


def list_material_reads(session: Session, actor: Actor, order: SalesOrder) -> list[OrderMaterialRead]:
    if order.stage in OPEN_STAGES:
        return build_material_reads(session, actor, calculate_readiness(session, actor, [order.id]).get(order.id, []))
    sources = {
        requirement.material_id: (
            Coverage(requirement.required_qty, requirement.issued_qty, ZERO, ZERO, ZERO, ZERO),
            None,
        )
        for requirement in list_order_requirements(session, actor, order.id)
    }
    return _build_reads(session, actor, sources)


def build_material_reads(
    session: Session, actor: Actor, readiness: Sequence[MaterialReadiness]
) -> list[OrderMaterialRead]:
    """Build the responses for one open order's `readiness`. `issuedQty` includes any excess over the requirement."""
    sources = {
        demand.material_id: (
            demand.with_wastage._replace(issued_qty=demand.issued_qty),
            _get_status(demand.without_wastage),
        )
        for demand in readiness
    }
    return _build_reads(session, actor, sources)


def _build_reads(
    session: Session, actor: Actor, sources: Mapping[UUID, tuple[Coverage, ReadinessStatus | None]]
) -> list[OrderMaterialRead]:
    statement = (
        select(Material, col(Party.id))
        .outerjoin(Party, (col(Party.id) == Material.supplier_id) & ~col(Party.archived))
        .where(Material.company_id == actor.company_id, col(Material.id).in_(sources))
    )
    materials = {material.id: (material, supplier_id) for material, supplier_id in session.exec(statement)}
    reads = []
    for material_id, (coverage, status) in sources.items():
        material, supplier_id = materials[material_id]
        reads.append(
            OrderMaterialRead.from_row(
                material,
                material_id=material_id,
                supplier_id=supplier_id,
                status=status,
                purchase_qty=round_up_to_unit(coverage.shortage_qty),
                **coverage._asdict(),
            )
        )
    return reads


def _get_status(coverage: Coverage) -> ReadinessStatus:
    if coverage.is_in_house:
        return ReadinessStatus.READY
    if coverage.is_ordered:
        return ReadinessStatus.ON_ORDER
    return ReadinessStatus.SHORT if coverage.shortage_qty else ReadinessStatus.NOT_PLACED


def _list_allowed_actions(
    actor: Actor, order: SalesOrder, materials: Sequence[OrderMaterialRead]
) -> list[OrderMaterialsAction]:
    is_buyer = actor.has_role(Role.BUYER)
    is_warehouse = actor.has_role(Role.WAREHOUSE)
    conditions = {
        OrderMaterialsAction.PURCHASE_SHORTAGE: is_buyer and any(material.shortage_qty for material in materials),
        OrderMaterialsAction.CREATE_PURCHASE_ORDER: is_buyer and order.stage not in ENDED_STAGES,
        OrderMaterialsAction.ISSUE: is_warehouse and any(material.stock_qty for material in materials),
        OrderMaterialsAction.RETURN: is_warehouse and any(material.issued_qty for material in materials),
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
