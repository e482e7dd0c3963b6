"""The states of a purchase order, and the actions that move it between them."""

from uuid import UUID

from sqlmodel import Session

from seamport.approvals.service import is_approval_required, request_approval, withdraw_approval
from seamport.base_data.models import Party
from seamport.core.actor import Actor
from seamport.core.errors import ConflictError
from seamport.core.models import RecordType
from seamport.core.records import get_record
from seamport.core.transitions import validate_transition
from seamport.ledger.postings import apply_purchase_order_deposits
from seamport.purchasing.documents import record_purchase_activity
from seamport.purchasing.models import PurchaseOrder
from seamport.purchasing.models import PurchaseOrderStatus as Status

# Reversing a receipt is the only way back from PARTLY_RECEIVED and RECEIVED.
TRANSITIONS = {
    Status.DRAFT: {Status.PENDING_APPROVAL, Status.ORDERED, Status.CANCELLED},
    Status.PENDING_APPROVAL: {Status.DRAFT, Status.ORDERED},
    Status.ORDERED: {Status.PARTLY_RECEIVED, Status.RECEIVED, Status.CANCELLED},
    Status.PARTLY_RECEIVED: {Status.ORDERED, Status.PARTLY_RECEIVED, Status.RECEIVED},
    Status.RECEIVED: {Status.ORDERED, Status.PARTLY_RECEIVED, Status.RECEIVED},
    Status.CANCELLED: set(),
}


def change_status(purchase_order: PurchaseOrder, status: Status) -> None:
    """Move the locked `purchase_order` to `status`. The version changes, so an edit form opened earlier is stale."""
    validate_transition(TRANSITIONS, purchase_order.status, status)
    purchase_order.status = status
    purchase_order.version += 1


def lock_purchase_order(session: Session, actor: Actor, purchase_order_id: UUID, *statuses: Status) -> PurchaseOrder:
    """Lock and return the purchase order. Raise 409 unless it has one of `statuses`."""
    purchase_order = get_record(session, actor, PurchaseOrder, purchase_order_id, lock=True)
    if purchase_order.status not in statuses:
        raise ConflictError(
            "invalid_transition",
            f"{purchase_order.po_no} is {purchase_order.status}, expected {' or '.join(statuses)}",
            {"from": purchase_order.status},
        )
    return purchase_order


def submit_purchase_order(session: Session, actor: Actor, purchase_order_id: UUID) -> PurchaseOrder:
    """Place a draft with its supplier or, above the approval threshold, request approval."""
    purchase_order = lock_purchase_order(session, actor, purchase_order_id, Status.DRAFT)
    if not is_approval_required(actor, purchase_order.base_amount):
        _place_purchase_order(session, actor, purchase_order)
        return purchase_order
    request_approval(
        session,
        actor,
        entity_type=RecordType.PURCHASE_ORDER,
        entity_id=purchase_order.id,
        document_no=purchase_order.po_no,
        party_name=get_record(session, actor, Party, purchase_order.supplier_id).name,
        currency=purchase_order.currency,
        amount=purchase_order.total_amount,
        base_amount=purchase_order.base_amount,
    )
    change_status(purchase_order, Status.PENDING_APPROVAL)
    record_purchase_activity(session, actor, purchase_order, "purchase_order_submitted")
    return purchase_order


def withdraw_purchase_order(session: Session, actor: Actor, purchase_order_id: UUID) -> PurchaseOrder:
    purchase_order = lock_purchase_order(session, actor, purchase_order_id, Status.PENDING_APPROVAL)
    withdraw_approval(session, actor, purchase_order.id)
    change_status(purchase_order, Status.DRAFT)
    record_purchase_activity(session, actor, purchase_order, "purchase_order_withdrawn")
    return purchase_order


def apply_purchase_order_decision(
    session: Session, actor: Actor, purchase_order_id: UUID, is_approved: bool
) -> PurchaseOrder:
    """Place an approved purchase order, or return a rejected one to draft."""
    purchase_order = lock_purchase_order(session, actor, purchase_order_id, Status.PENDING_APPROVAL)
    if is_approved:
        _place_purchase_order(session, actor, purchase_order)
    else:
        change_status(purchase_order, Status.DRAFT)
        record_purchase_activity(session, actor, purchase_order, "purchase_order_rejected")
    return purchase_order


def cancel_purchase_order(session: Session, actor: Actor, purchase_order_id: UUID, reason: str) -> PurchaseOrder:
    purchase_order = lock_purchase_order(session, actor, purchase_order_id, Status.DRAFT, Status.ORDERED)
    change_status(purchase_order, Status.CANCELLED)
    purchase_order.end_reason = reason
    record_purchase_activity(session, actor, purchase_order, "purchase_order_cancelled", {"reason": reason})
    return purchase_order


def close_purchase_order(session: Session, actor: Actor, purchase_order_id: UUID, reason: str) -> PurchaseOrder:
    """End a partly received purchase order short, so that its unreceived quantity is no longer on order."""
    purchase_order = lock_purchase_order(session, actor, purchase_order_id, Status.PARTLY_RECEIVED)
    change_status(purchase_order, Status.RECEIVED)
    purchase_order.is_closed_short = True
    purchase_order.end_reason = reason
    apply_purchase_order_deposits(session, actor, purchase_order)
    record_purchase_activity(session, actor, purchase_order, "purchase_order_closed_short", {"reason": reason})
    return purchase_order


def _place_purchase_order(session: Session, actor: Actor, purchase_order: PurchaseOrder) -> None:
    change_status(purchase_order, Status.ORDERED)
    purchase_order.ordered_date = actor.today
    record_purchase_activity(session, actor, purchase_order, "purchase_order_placed")
