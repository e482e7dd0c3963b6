"""Movement history, with the documents that each movement belongs to."""

from collections.abc import Sequence

from sqlmodel import Session, col, select

from seamport.base_data.models import Material
from seamport.core.actor import Actor, Role
from seamport.core.pagination import Page, match_search, paginate
from seamport.core.records import get_records, select_records
from seamport.identity.models import User
from seamport.inventory.models import StockMovement
from seamport.inventory.schemas import MovementAction, StockMovementQuery, StockMovementRead
from seamport.purchasing.models import PurchaseOrder, PurchaseReceipt
from seamport.sales_orders.models import SalesOrder


def build_movement_reads(session: Session, actor: Actor, movements: Sequence[StockMovement]) -> list[StockMovementRead]:
    materials = get_records(session, actor, Material, (movement.material_id for movement in movements))
    users = get_records(session, actor, User, (movement.created_by_id for movement in movements))
    orders = get_records(session, actor, SalesOrder, (movement.order_id for movement in movements))
    receipts = get_records(session, actor, PurchaseReceipt, (movement.receipt_id for movement in movements))
    purchase_orders = get_records(session, actor, PurchaseOrder, (row.purchase_order_id for row in receipts.values()))
    reversal_of_id = col(StockMovement.reversal_of_id)
    reversed_ids = set(session.exec(select(reversal_of_id).where(reversal_of_id.in_([row.id for row in movements]))))

    def build_read(movement: StockMovement) -> StockMovementRead:
        purchase_order_id = receipts[movement.receipt_id].purchase_order_id if movement.receipt_id else None
        is_reversed = movement.id in reversed_ids
        is_reversible = not (is_reversed or movement.reversal_of_id or movement.receipt_id)
        return StockMovementRead.from_row(
            movement,
            material=materials[movement.material_id],
            ref_id=movement.order_id or purchase_order_id,
            order_no=orders[movement.order_id].order_no if movement.order_id else None,
            purchase_order_id=purchase_order_id,
            po_no=purchase_orders[purchase_order_id].po_no if purchase_order_id else None,
            is_reversed=is_reversed,
            at=movement.created_at,
            user_id=movement.created_by_id,
            user_name=users[movement.created_by_id].name,
            allowed_actions=[MovementAction.REVERSE] if is_reversible and actor.has_role(Role.WAREHOUSE) else [],
        )

    return [build_read(movement) for movement in movements]


def build_movement_read(session: Session, actor: Actor, movement: StockMovement) -> StockMovementRead:
    return build_movement_reads(session, actor, [movement])[0]


def list_movements(session: Session, actor: Actor, query: StockMovementQuery) -> Page[StockMovementRead]:
    """List movements in reverse posting order."""
    statement = select_records(actor, StockMovement)
    if query.search:
        statement = statement.join(Material).where(
            match_search(query.search, col(Material.code), col(Material.name), col(StockMovement.reason))
        )
    if query.material_id:
        statement = statement.where(StockMovement.material_id == query.material_id)
    if query.order_id:
        statement = statement.where(StockMovement.order_id == query.order_id)
    if query.type:
        statement = statement.where(StockMovement.type == query.type)
    movements, next_cursor = paginate(session, statement, query, [col(StockMovement.sequence)], descending=True)
    return Page(items=build_movement_reads(session, actor, movements), next_cursor=next_cursor)
