"""Posts and reverses stock movements. Every change to a balance goes through `post_movement`."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import Session, col, func, select

from seamport.activity.service import record_activity
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO
from seamport.core.errors import RuleError
from seamport.core.models import RecordType
from seamport.core.records import insert_record, select_records
from seamport.inventory.balances import StockItem, lock_stock_items, update_low_stock_alert, validate_in_stock
from seamport.inventory.models import MovementType, StockMovement
from seamport.inventory.valuation import ValuedQuantity, calculate_reversal_value, calculate_unit_cost


@dataclass(frozen=True)
class ReceivedMaterial:
    """One line of a purchase receipt. `value` is in the base currency and already rounded."""

    material_id: UUID
    qty: Decimal
    value: Decimal


def post_movement(
    session: Session,
    actor: Actor,
    item: StockItem,
    movement_type: MovementType,
    *,
    qty: Decimal,
    value: Decimal,
    date: dt.date,
    **columns: object,
) -> StockMovement:
    """Add the signed `qty` and `value` to the locked `item`, and append a movement with the remaining `columns`."""
    balance = item.balance
    balance.on_hand += qty
    balance.stock_value += value
    balance.avg_cost = calculate_unit_cost(balance.on_hand, balance.stock_value, default=balance.avg_cost)
    # An inbound movement never raises the alert: a new material is below its safety stock until it is fully stocked.
    update_low_stock_alert(session, actor, item, can_raise=qty < 0)
    movement = insert_record(
        session,
        actor,
        StockMovement,
        material_id=item.material.id,
        type=movement_type,
        date=date,
        qty=qty,
        unit_cost=calculate_unit_cost(qty, value, default=balance.avg_cost),
        value=value,
        on_hand_after=balance.on_hand,
        **columns,
    )
    if movement.order_id:
        _record_order_activity(session, actor, item, movement, movement.order_id)
    return movement


def _record_order_activity(
    session: Session, actor: Actor, item: StockItem, movement: StockMovement, order_id: UUID
) -> None:
    is_issue = movement.type is MovementType.ISSUE
    params = {"materialName": item.material.name, "qty": abs(movement.qty), "unit": item.material.unit}
    if movement.reversal_of_id:
        code = "material_issue_reversed" if is_issue else "material_return_reversed"
        params["reason"] = movement.reason
    else:
        code = "material_issued" if is_issue else "material_returned"
    record_activity(session, actor, order_id, code, params, ref_type=RecordType.MATERIAL, ref_id=item.material.id)


def get_returnable_issues(
    session: Session, item: StockItem, order_id: UUID, qty: Decimal, *, field: str | None = None
) -> ValuedQuantity:
    """Return the net issues of the locked `item` to `order_id`. Raise 422 if they are less than `qty`."""
    statement = select(
        func.coalesce(-func.sum(StockMovement.qty), ZERO), func.coalesce(-func.sum(StockMovement.value), ZERO)
    ).where(StockMovement.order_id == order_id, StockMovement.material_id == item.material.id)
    issued = ValuedQuantity(*session.exec(statement).one())
    if qty > issued.qty:
        raise RuleError(
            "return_exceeds_issued",
            f"qty {qty} exceeds the {issued.qty} issued to the order",
            {"issuedQty": issued.qty, "unit": item.material.unit},
            field=field,
        )
    return issued


def post_reversal(
    session: Session, actor: Actor, item: StockItem, original: StockMovement, reason: str, reversal_id: UUID
) -> StockMovement:
    """Post the opposite of `original` on its date, so that both cancel out in the same reporting period."""
    qty = abs(original.qty)
    if original.qty > 0:
        validate_in_stock(item, qty)
        value = -calculate_reversal_value(item.stock, qty, original.value)
    elif original.order_id:
        issued = get_returnable_issues(session, item, original.order_id, qty)
        value = calculate_reversal_value(issued, qty, -original.value)
    else:
        value = -original.value
    return post_movement(
        session,
        actor,
        item,
        original.type,
        qty=-original.qty,
        value=value,
        date=original.date,
        id=reversal_id,
        order_id=original.order_id,
        receipt_id=original.receipt_id,
        reversal_of_id=original.id,
        reason=reason,
    )


def post_receipt_movements(
    session: Session, actor: Actor, receipt_id: UUID, date: dt.date, lines: Sequence[ReceivedMaterial]
) -> list[StockMovement]:
    """Post one inbound movement per line of the purchase receipt `receipt_id`."""
    items = lock_stock_items(session, actor, (line.material_id for line in lines))
    return [
        post_movement(
            session,
            actor,
            items[line.material_id],
            MovementType.RECEIVE,
            qty=line.qty,
            value=line.value,
            date=date,
            receipt_id=receipt_id,
        )
        for line in lines
    ]


def reverse_receipt_movements(session: Session, actor: Actor, receipt_id: UUID, reason: str) -> list[StockMovement]:
    """Reverse every movement of the locked purchase receipt. Raise 422 if a quantity is no longer in stock."""
    statement = select_records(actor, StockMovement).where(
        StockMovement.receipt_id == receipt_id, col(StockMovement.reversal_of_id).is_(None)
    )
    originals = session.exec(statement.order_by(col(StockMovement.sequence))).all()
    items = lock_stock_items(session, actor, (original.material_id for original in originals))
    return [
        post_reversal(session, actor, items[original.material_id], original, reason, uuid4()) for original in originals
    ]
