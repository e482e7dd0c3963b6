"""One sales order's materials: its requirements, their readiness and its linked purchase orders."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlmodel import Session, col

from seamport.base_data.models import Material
from seamport.core.actor import Actor, Role
from seamport.core.decimals import ZERO
from seamport.core.records import get_record
from seamport.core.rows import ANY_MATERIAL_ID, fetch_rows
from seamport.inventory.requirements import list_order_requirements
from seamport.purchasing.formulas import round_up_to_unit
from seamport.purchasing.readiness import Coverage, MaterialReadiness, calculate_readiness
from seamport.purchasing.reads import list_linked_purchase_orders
from seamport.purchasing.schemas import OrderMaterialRead, OrderMaterialsAction, OrderMaterialsRead, ReadinessStatus
from seamport.purchasing.suggestions import SELECT_PURCHASE_TERMS
from seamport.sales_orders.models import ENDED_STAGES, OPEN_STAGES, SalesOrder

SELECT_MATERIALS = SELECT_PURCHASE_TERMS.where(col(Material.id) == ANY_MATERIAL_ID)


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
        return build_material_reads(session, actor, calculate_readiness(session, actor, [order.id]))
    requirements = list_order_requirements(session, actor, order.id)
    materials = _get_materials(session, actor, [requirement.material_id for requirement in requirements])
    return [
        _build_read(
            materials[row.material_id], row.issued_qty, Coverage(row.required_qty, ZERO, ZERO, ZERO, ZERO), None
        )
        for row in requirements
    ]


def build_material_reads(
    session: Session, actor: Actor, readiness: Sequence[MaterialReadiness]
) -> list[OrderMaterialRead]:
    """Build the responses for one open order's `readiness`."""
    materials = _get_materials(session, actor, [row.material_id for row in readiness])
    return [
        _build_read(materials[row.material_id], row.issued_qty, row.with_wastage, _get_status(row.without_wastage))
        for row in readiness
    ]


def _get_materials(session: Session, actor: Actor, material_ids: list[UUID]) -> dict[UUID, Row[Any]]:
    rows = fetch_rows(session, SELECT_MATERIALS, company_id=actor.company_id, material_ids=material_ids)
    return {row.material_id: row for row in rows}


def _build_read(
    material: Row[Any], issued_qty: Decimal, coverage: Coverage, status: ReadinessStatus | None
) -> OrderMaterialRead:
    purchase_qty = round_up_to_unit(coverage.shortage_qty)
    return OrderMaterialRead.from_row(
        material, issued_qty=issued_qty, status=status, purchase_qty=purchase_qty, **coverage._asdict()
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
    is_warehouse = actor.has_role(Role.WAREHOUSE)
    conditions = {
        OrderMaterialsAction.PURCHASE_SHORTAGE: is_buyer and any(material.shortage_qty for material in materials),
        OrderMaterialsAction.CREATE_PURCHASE_ORDER: is_buyer and order.stage not in ENDED_STAGES,
        OrderMaterialsAction.ISSUE: is_warehouse and any(material.stock_qty for material in materials),
        OrderMaterialsAction.RETURN: is_warehouse and any(material.issued_qty for material in materials),
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
