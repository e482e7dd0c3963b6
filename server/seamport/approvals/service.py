from uuid import UUID

from sqlmodel import Session, col

from seamport.approvals.models import Approval, ApprovalStatus
from seamport.core.actor import Actor, Role
from seamport.core.records import select_records
from seamport.identity.models import User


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
