"""The stage changes that users request: submit, withdraw, approve or reject, and advance."""

from datetime import date
from uuid import UUID

from sqlmodel import Session, col, func, select

from seamport.activity.service import record_activity
from seamport.approvals.models import Approval, ApprovalStatus
from seamport.approvals.service import is_approval_required, request_approval, withdraw_approval
from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.errors import ConflictError, RuleError
from seamport.core.models import RecordType
from seamport.core.records import get_record
from seamport.core.transitions import validate_transition
from seamport.sales_orders.amendments import discard_pending_amendment
from seamport.sales_orders.models import ENDED_STAGES, OrderStage, SalesOrder
from seamport.sales_orders.schemas import OrderAdvance
from seamport.sales_orders.stages import STAGE_TRANSITIONS, move_to_stage, validate_not_pending
from seamport.shipments.models import Shipment


def submit_draft(session: Session, actor: Actor, order_id: UUID) -> SalesOrder:
    """Confirm the draft or, if its total is above the threshold, request its approval."""
    order = get_record(session, actor, SalesOrder, order_id, lock=True)
    validate_not_pending(order)
    move_to_stage(session, actor, order, _get_submission_stage(actor, order))
    if order.stage is OrderStage.PENDING_APPROVAL:
        request_approval(
            session,
            actor,
            entity_type=RecordType.ORDER,
            entity_id=order.id,
            document_no=order.order_no,
            party_name=session.get_one(Party, order.customer_id).name,
            currency=order.currency,
            amount=order.total_amount,
            base_amount=order.base_amount,
        )
    return order


def withdraw_order(session: Session, actor: Actor, order_id: UUID) -> SalesOrder:
    order = get_record(session, actor, SalesOrder, order_id, lock=True)
    withdraw_approval(session, actor, order.id)
    record_activity(session, actor, order.id, "order_withdrawn")
    move_to_stage(session, actor, order, OrderStage.DRAFT)
    return order


def apply_order_decision(session: Session, actor: Actor, order: SalesOrder, approval: Approval) -> None:
    """Confirm the locked `order`, or return it to draft, according to the decided `approval`."""
    is_approved = approval.status is ApprovalStatus.APPROVED
    code = "order_approved" if is_approved else "order_rejected"
    record_activity(session, actor, order.id, code, {"comment": approval.comment or ""})
    move_to_stage(session, actor, order, OrderStage.CONFIRMED if is_approved else OrderStage.DRAFT)


def advance_stage(session: Session, actor: Actor, order_id: UUID, request: OrderAdvance) -> SalesOrder:
    order = get_record(session, actor, SalesOrder, order_id, lock=True)
    validate_not_pending(order)
    validate_transition(STAGE_TRANSITIONS, order.stage, request.to_stage)
    last_shipment_date = _get_last_shipment_date(session, order)
    match request.to_stage:
        case OrderStage.PENDING_APPROVAL | OrderStage.CONFIRMED:
            if request.to_stage is not _get_submission_stage(actor, order):
                raise ConflictError(
                    "submission_required", f"Submit {order.order_no}; its total decides whether it needs approval"
                )
            return submit_draft(session, actor, order.id)
        case OrderStage.SHIPPED | OrderStage.CLOSED:
            if not last_shipment_date:
                raise RuleError("shipment_required", f"toStage {request.to_stage} requires at least one shipment")
        case OrderStage.CANCELLED:
            if last_shipment_date:
                raise RuleError("order_has_shipment", f"{order.order_no} has a shipment and cannot be cancelled")
            if not request.reason:
                raise RuleError("reason_required", "reason is required when toStage is cancelled", field="reason")
    stage_date = last_shipment_date if request.to_stage is OrderStage.SHIPPED else None
    move_to_stage(session, actor, order, request.to_stage, stage_date=stage_date, reason=request.reason)
    if order.stage in ENDED_STAGES:
        discard_pending_amendment(session, actor, order)
    return order


def _get_last_shipment_date(session: Session, order: SalesOrder) -> date | None:
    statement = select(func.max(Shipment.date)).where(Shipment.order_id == order.id, col(Shipment.voided_at).is_(None))
    return session.exec(statement).one()


def _get_submission_stage(actor: Actor, order: SalesOrder) -> OrderStage:
    return OrderStage.PENDING_APPROVAL if is_approval_required(actor, order.base_amount) else OrderStage.CONFIRMED
