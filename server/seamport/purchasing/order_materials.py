"""One sales order's materials: its requirements, their readiness and its linked purchase orders."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session

from seamport.base_data.models import Material
from seamport.core.actor import Actor, Role
from seamport.core.decimals import ZERO
from seamport.core.records import get_record, get_records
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
    requirements = list_order_requirements(session, actor, order.id)
    materials = get_records(session, actor, Material, (requirement.material_id for requirement in requirements))
    return [
        _build_material_read(
            materials[requirement.material_id],
            Coverage(requirement.required_qty, requirement.issued_qty, ZERO, ZERO, ZERO, ZERO),
            status=None,
        )
        for requirement in requirements
    ]


def build_material_reads(
    session: Session, actor: Actor, readiness: Sequence[MaterialReadiness]
) -> list[OrderMaterialRead]:
    """Build the responses for one open order's `readiness`. `issuedQty` includes any excess over the requirement."""
    materials = get_records(session, actor, Material, (demand.material_id for demand in readiness))
    return [
        _build_material_read(
            materials[demand.material_id],
            demand.with_wastage._replace(issued_qty=demand.issued_qty),
            _get_status(demand.without_wastage),
        )
        for demand in readiness
    ]


def _build_material_read(material: Material, coverage: Coverage, status: ReadinessStatus | None) -> OrderMaterialRead:
    return OrderMaterialRead.from_row(
        material,
        material_id=material.id,
        status=status,
        purchase_qty=round_up_to_unit(coverage.shortage_qty),
        **coverage._asdict(),
    )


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
    conditions = {
        OrderMaterialsAction.PURCHASE_SHORTAGE: is_buyer and any(material.shortage_qty for material in materials),
        OrderMaterialsAction.CREATE_PURCHASE_ORDER: is_buyer and order.stage not in ENDED_STAGES,
        OrderMaterialsAction.ISSUE: actor.has_role(Role.WAREHOUSE)
        and any(material.stock_qty for material in materials),
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
