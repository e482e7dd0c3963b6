"""Movement history, with the documents that each movement belongs to."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import aliased
from sqlmodel import Session, col

from seamport.base_data.models import Material
from seamport.base_data.schemas import MaterialReference
from seamport.core.actor import Actor, Role
from seamport.core.pagination import Page, paginate
from seamport.core.records import select_records
from seamport.core.rows import ANY_ID, fetch_rows
from seamport.core.search import match_reference, match_search
from seamport.identity.models import User
from seamport.inventory.models import StockMovement
from seamport.inventory.schemas import MovementAction, StockMovementQuery, StockMovementRead
from seamport.purchasing.models import PurchaseOrder, PurchaseReceipt
from seamport.sales_orders.models import SalesOrder

REVERSAL = aliased(StockMovement)
# What a movement's response needs from other rows.
SELECT_CONTEXT: Select[Any] = (
    select(
        col(StockMovement.id),
        col(Material.code),
        col(Material.name),
        col(Material.kind),
        col(Material.unit),
        col(User.name).label("user_name"),
        col(SalesOrder.order_no),
        col(PurchaseOrder.id).label("purchase_order_id"),
        col(PurchaseOrder.po_no),
        exists().where(col(REVERSAL.reversal_of_id) == StockMovement.id).label("is_reversed"),
    )
    .join(Material, col(Material.id) == StockMovement.material_id)
    .join(User, col(User.id) == StockMovement.created_by_id)
    .outerjoin(SalesOrder, col(SalesOrder.id) == StockMovement.order_id)
    .outerjoin(PurchaseReceipt, col(PurchaseReceipt.id) == StockMovement.receipt_id)
    .outerjoin(PurchaseOrder, col(PurchaseOrder.id) == PurchaseReceipt.purchase_order_id)
    .where(col(StockMovement.id) == ANY_ID)
)


def build_movement_reads(session: Session, actor: Actor, movements: Sequence[StockMovement]) -> list[StockMovementRead]:
    contexts = {row.id: row for row in fetch_rows(session, SELECT_CONTEXT, ids=[movement.id for movement in movements])}

    def build_read(movement: StockMovement) -> StockMovementRead:
        context = contexts[movement.id]
        is_reversible = not (context.is_reversed or movement.reversal_of_id or movement.receipt_id)
        return StockMovementRead.from_row(
            movement,
            material=MaterialReference.from_row(context, id=movement.material_id),
            ref_id=movement.order_id or context.purchase_order_id,
            order_no=context.order_no,
            purchase_order_id=context.purchase_order_id,
            po_no=context.po_no,
            is_reversed=context.is_reversed,
            at=movement.created_at,
            user_id=movement.created_by_id,
            user_name=context.user_name,
            allowed_actions=[MovementAction.REVERSE] if is_reversible and actor.has_role(Role.WAREHOUSE) else [],
        )

    return [build_read(movement) for movement in movements]


def build_movement_read(session: Session, actor: Actor, movement: StockMovement) -> StockMovementRead:
    return build_movement_reads(session, actor, [movement])[0]


def list_movements(session: Session, actor: Actor, query: StockMovementQuery) -> Page[StockMovementRead]:
    """List movements in reverse posting order."""
    statement = select_records(actor, StockMovement)
    if query.search:
        matches_material = match_search(query.search, col(Material.code), col(Material.name))
        statement = statement.where(
            match_search(query.search, col(StockMovement.reason))
            | match_reference(session, actor, col(StockMovement.material_id), Material, matches_material)
        )
    if query.material_id:
        statement = statement.where(StockMovement.material_id == query.material_id)
    if query.order_id:
        statement = statement.where(StockMovement.order_id == query.order_id)
    if query.type:
        statement = statement.where(StockMovement.type == query.type)
    movements, next_cursor = paginate(session, statement, query, [col(StockMovement.sequence)], descending=True)
    return Page(items=build_movement_reads(session, actor, movements), next_cursor=next_cursor)
