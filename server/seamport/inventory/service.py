"""The warehouse's stock forms: receive, issue, return, adjust and reverse."""

from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import Session, col

from seamport.core.actor import Actor
from seamport.core.dates import resolve_posting_date
from seamport.core.decimals import round_amount
from seamport.core.errors import ConflictError, RuleError
from seamport.core.records import find_replayed_record, get_record, select_records
from seamport.inventory.balances import StockItem, lock_stock_item, lock_stock_items, validate_in_stock
from seamport.inventory.models import MovementType, StockMovement
from seamport.inventory.movements import get_returnable_issues, post_movement, post_reversal
from seamport.inventory.schemas import (
    MovementRequest,
    MovementReverseRequest,
    OrderIssueRequest,
    StockAdjustRequest,
    StockIssueRequest,
    StockReceiveRequest,
    StockReturnRequest,
)
from seamport.inventory.valuation import calculate_counted_value, calculate_proportional_value
from seamport.sales_orders.models import SalesOrder
from seamport.sales_orders.stages import validate_not_ended


def _post_request(
    session: Session,
    actor: Actor,
    item: StockItem,
    movement_type: MovementType,
    request: MovementRequest,
    *,
    qty: Decimal,
    value: Decimal,
    order_id: UUID | None = None,
) -> StockMovement:
    return post_movement(
        session,
        actor,
        item,
        movement_type,
        qty=qty,
        value=value,
        date=resolve_posting_date(actor, request.date),
        id=request.id,
        order_id=order_id,
        reason=request.reason,
    )


def receive_stock(session: Session, actor: Actor, request: StockReceiveRequest) -> StockMovement:
    """Receive stock that belongs to no purchase order, such as an opening balance."""
    if movement := find_replayed_record(session, actor, StockMovement, request.id):
        return movement
    item = lock_stock_item(session, actor, request.material_id)
    value = round_amount(request.qty * request.unit_cost, actor.base_currency)
    return _post_request(session, actor, item, MovementType.RECEIVE, request, qty=request.qty, value=value)


def issue_stock(session: Session, actor: Actor, request: StockIssueRequest) -> StockMovement:
    if movement := find_replayed_record(session, actor, StockMovement, request.id):
        return movement
    if request.order_id:
        validate_not_ended(get_record(session, actor, SalesOrder, request.order_id, lock=True))
    item = lock_stock_item(session, actor, request.material_id)
    validate_in_stock(item, request.qty, field="qty")
    value = calculate_proportional_value(item.stock, request.qty, actor.base_currency)
    return _post_request(
        session, actor, item, MovementType.ISSUE, request, qty=-request.qty, value=-value, order_id=request.order_id
    )


def issue_order_materials(session: Session, actor: Actor, request: OrderIssueRequest) -> list[StockMovement]:
    """Issue several materials to one order. If one line fails, the transaction posts none."""
    if find_replayed_record(session, actor, StockMovement, request.id):
        statement = select_records(actor, StockMovement).where(StockMovement.batch_id == request.id)
        return list(session.exec(statement.order_by(col(StockMovement.sequence))))
    validate_not_ended(get_record(session, actor, SalesOrder, request.order_id, lock=True))
    items = lock_stock_items(session, actor, (line.material_id for line in request.lines))
    movements = []
    for index, line in enumerate(request.lines):
        item = items[line.material_id]
        validate_in_stock(item, line.qty, field=f"lines.{index}.qty")
        movement = post_movement(
            session,
            actor,
            item,
            MovementType.ISSUE,
            qty=-line.qty,
            value=-calculate_proportional_value(item.stock, line.qty, actor.base_currency),
            date=resolve_posting_date(actor, request.date),
            id=request.id if index == 0 else uuid4(),
            order_id=request.order_id,
            batch_id=request.id,
        )
        movements.append(movement)
    return movements


def return_stock(session: Session, actor: Actor, request: StockReturnRequest) -> StockMovement:
    """Take material back from an order, even an ended one, at the order's average issue cost."""
    if movement := find_replayed_record(session, actor, StockMovement, request.id):
        return movement
    order = get_record(session, actor, SalesOrder, request.order_id)
    item = lock_stock_item(session, actor, request.material_id)
    issued = get_returnable_issues(session, item, order.id, request.qty, field="qty")
    value = calculate_proportional_value(issued, request.qty, actor.base_currency)
    return _post_request(
        session, actor, item, MovementType.RETURN, request, qty=request.qty, value=value, order_id=order.id
    )


def adjust_stock(session: Session, actor: Actor, request: StockAdjustRequest) -> StockMovement:
    """Set the stock to the counted quantity. A count that matches is kept as a movement of zero."""
    if movement := find_replayed_record(session, actor, StockMovement, request.id):
        return movement
    item = lock_stock_item(session, actor, request.material_id)
    stock = item.stock
    if stock.qty != request.expected_on_hand:
        raise ConflictError(
            "stock_changed",
            f"onHand is {stock.qty}, but expectedOnHand is {request.expected_on_hand}",
            {"onHand": stock.qty, "unit": item.material.unit},
        )
    counted_value = calculate_counted_value(stock, item.balance.avg_cost, request.counted_qty, actor.base_currency)
    qty, value = request.counted_qty - stock.qty, counted_value - stock.value
    return _post_request(session, actor, item, MovementType.ADJUST, request, qty=qty, value=value)


def reverse_movement(
    session: Session, actor: Actor, movement_id: UUID, request: MovementReverseRequest
) -> StockMovement:
    if reversal := find_replayed_record(session, actor, StockMovement, request.id):
        return reversal
    original = get_record(session, actor, StockMovement, movement_id)
    if original.reversal_of_id:
        raise RuleError("reversal_not_reversible", f"Movement {original.id} is itself a reversal")
    if original.receipt_id:
        raise RuleError(
            "movement_belongs_to_receipt", f"Reverse purchase receipt {original.receipt_id} instead of its movement"
        )
    item = lock_stock_item(session, actor, original.material_id)
    if session.exec(select_records(actor, StockMovement).where(StockMovement.reversal_of_id == original.id)).first():
        raise ConflictError("already_voided", f"Movement {original.id} is already reversed")
    return post_reversal(session, actor, item, original, request.reason, request.id)
