"""Requests, withdrawals and decisions. The package that owns a document applies the outcome to it."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import Session, col

from seamport.approvals.models import Approval, ApprovalStatus
from seamport.approvals.schemas import ApprovalDecision
from seamport.core.actor import Actor, Role
from seamport.core.clock import get_now
from seamport.core.errors import ConflictError, ForbiddenError, RuleError
from seamport.core.models import RecordType
from seamport.core.records import get_record, insert_record, select_records
from seamport.identity.models import User
from seamport.notifications.models import NotificationKind
from seamport.notifications.service import notify_users


def is_approval_required(actor: Actor, base_amount: Decimal) -> bool:
    return base_amount > actor.approval_threshold


def list_approver_candidates(session: Session, actor: Actor) -> list[User]:
    statement = select_records(actor, User).where(col(User.active), col(User.role).in_([Role.ADMIN, Role.FINANCE]))
    return list(session.exec(statement))


def select_approver_ids(candidates: list[User], requester_id: UUID) -> set[UUID]:
    """Return the administrators other than the requester or, if there is none, the other finance users."""
    others = [user for user in candidates if user.id != requester_id]
    return {user.id for user in others if user.role is Role.ADMIN} or {user.id for user in others}


def count_decidable_approvals(session: Session, actor: Actor) -> int:
    candidates = list_approver_candidates(session, actor)
    pending = session.exec(select_records(actor, Approval).where(Approval.status == ApprovalStatus.PENDING))
    return sum(actor.user_id in select_approver_ids(candidates, approval.created_by_id) for approval in pending)


def find_latest_approval(session: Session, actor: Actor, entity_id: UUID) -> Approval | None:
    """Return the pending approval of `entity_id` or, if there is none, its most recent one."""
    statement = select_records(actor, Approval).where(Approval.entity_id == entity_id)
    ordering = (col(Approval.status) != ApprovalStatus.PENDING, col(Approval.created_at).desc())
    # The session may hold the approval as it was before the caller locked the document.
    return session.exec(statement.order_by(*ordering).limit(1).execution_options(populate_existing=True)).first()


def can_withdraw_approval(actor: Actor, approval: Approval | None) -> bool:
    return (
        approval is not None and approval.status is ApprovalStatus.PENDING and approval.created_by_id == actor.user_id
    )


def request_approval(
    session: Session,
    actor: Actor,
    *,
    entity_type: RecordType,
    entity_id: UUID,
    document_no: str,
    party_name: str,
    currency: str,
    amount: Decimal,
    base_amount: Decimal,
) -> Approval:
    """Create a pending approval for a locked document and notify its approvers. Raise 422 if there is none."""
    approver_ids = select_approver_ids(list_approver_candidates(session, actor), actor.user_id)
    if not approver_ids:
        raise RuleError(
            "no_approver",
            "The total is above the approval threshold, and no other administrator or finance user can approve it",
            {"threshold": actor.approval_threshold, "currency": actor.base_currency},
        )
    approval = insert_record(
        session,
        actor,
        Approval,
        entity_type=entity_type,
        entity_id=entity_id,
        document_no=document_no,
        party_name=party_name,
        currency=currency,
        amount=amount,
        base_amount=base_amount,
    )
    _notify_about_approval(session, actor, approval, approver_ids, "approval_requested")
    return approval


def withdraw_approval(session: Session, actor: Actor, entity_id: UUID) -> None:
    """Withdraw the pending approval of the locked document `entity_id`. Only its requester may."""
    approval = find_latest_approval(session, actor, entity_id)
    if approval is None or approval.status is not ApprovalStatus.PENDING:
        raise ConflictError("approval_not_pending", f"Document {entity_id} has no pending approval")
    if approval.created_by_id != actor.user_id:
        raise ForbiddenError("not_requester", "Only the requester can withdraw an approval")
    discard_pending_approval(session, actor, entity_id)


def discard_pending_approval(session: Session, actor: Actor, entity_id: UUID) -> None:
    """Mark the pending approval of the locked document `entity_id`, if any, as withdrawn, whoever requested it."""
    approval = find_latest_approval(session, actor, entity_id)
    if approval is not None and approval.status is ApprovalStatus.PENDING:
        approval.status = ApprovalStatus.WITHDRAWN
        approval.decided_at = get_now()


def validate_pending(approval: Approval) -> None:
    if approval.status is not ApprovalStatus.PENDING:
        raise ConflictError("approval_not_pending", f"The approval is already {approval.status}")


def record_decision(session: Session, actor: Actor, approval_id: UUID, request: ApprovalDecision) -> None:
    """Store the decision and notify the requester. Lock the approval's document before calling this."""
    approval = get_record(session, actor, Approval, approval_id, lock=True)
    if approval.created_by_id == actor.user_id:
        raise ForbiddenError("own_approval", "A user cannot decide their own request")
    if actor.user_id not in select_approver_ids(list_approver_candidates(session, actor), approval.created_by_id):
        raise ForbiddenError("not_approver", f"The user is not an approver of {approval.document_no}")
    validate_pending(approval)
    is_approved = request.decision == "approved"
    if not is_approved and not request.comment:
        raise RuleError("comment_required", "comment is required when decision is rejected", field="comment")

    approval.status = ApprovalStatus.APPROVED if is_approved else ApprovalStatus.REJECTED
    approval.approver_id = actor.user_id
    approval.decided_at = get_now()
    approval.comment = request.comment or None
    code = "approval_approved" if is_approved else "approval_rejected"
    _notify_about_approval(session, actor, approval, {approval.created_by_id}, code)


def _notify_about_approval(session: Session, actor: Actor, approval: Approval, user_ids: set[UUID], code: str) -> None:
    params = {"documentNo": approval.document_no, "userName": actor.name}
    if approval.comment:
        params["comment"] = approval.comment
    notify_users(
        session,
        actor.company_id,
        user_ids,
        kind=NotificationKind.APPROVAL,
        code=code,
        params=params,
        ref_type=RecordType.APPROVAL,
        ref_id=approval.id,
    )
