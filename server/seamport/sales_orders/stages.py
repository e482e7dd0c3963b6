"""The stages of an order and the only function that changes them."""

from datetime import date

from sqlmodel import Session

from seamport.activity.service import record_activity
from seamport.core.actor import Actor
from seamport.core.errors import ConflictError
from seamport.core.transitions import validate_transition
from seamport.sales_orders.models import ENDED_STAGES, OrderStage, SalesOrder

STAGE_TRANSITIONS: dict[OrderStage, set[OrderStage]] = {
    OrderStage.DRAFT: {OrderStage.PENDING_APPROVAL, OrderStage.CONFIRMED, OrderStage.CANCELLED},
    OrderStage.PENDING_APPROVAL: {OrderStage.DRAFT, OrderStage.CONFIRMED},
    OrderStage.CONFIRMED: {OrderStage.IN_PRODUCTION, OrderStage.SHIPPED, OrderStage.CANCELLED},
    OrderStage.IN_PRODUCTION: {OrderStage.SHIPPED, OrderStage.CANCELLED},
    # A shipped order can be cancelled only after every shipment is voided.
    OrderStage.SHIPPED: {OrderStage.CLOSED, OrderStage.CANCELLED},
    OrderStage.CLOSED: set(),
    OrderStage.CANCELLED: set(),
}
STAGE_DATE_COLUMNS = {
    OrderStage.CONFIRMED: "confirmed_date",
    OrderStage.IN_PRODUCTION: "production_date",
    OrderStage.SHIPPED: "shipped_date",
    OrderStage.CLOSED: "ended_date",
    OrderStage.CANCELLED: "ended_date",
}


def move_to_stage(
    session: Session,
    actor: Actor,
    order: SalesOrder,
    stage: OrderStage,
    *,
    stage_date: date | None = None,
    reason: str | None = None,
) -> None:
    """Move the locked `order` to `stage` as of `stage_date` (default today), and record the activity."""
    validate_transition(STAGE_TRANSITIONS, order.stage, stage)
    params = {"from": order.stage, "to": stage, "reason": reason or ""}
    record_activity(session, actor, order.id, "stage_changed", params)
    order.stage = stage
    if stage in STAGE_DATE_COLUMNS:
        order.sqlmodel_update({STAGE_DATE_COLUMNS[stage]: stage_date or actor.today})


def validate_not_ended(order: SalesOrder) -> None:
    if order.stage in ENDED_STAGES:
        raise ConflictError(
            "order_read_only",
            f"{order.order_no} is {order.stage} and read-only",
            {"orderNo": order.order_no, "stage": order.stage},
        )


def validate_not_pending(order: SalesOrder) -> None:
    if order.stage is OrderStage.PENDING_APPROVAL:
        raise ConflictError(
            "document_pending", f"{order.order_no} is locked until it is decided", {"documentNo": order.order_no}
        )
