"""Reads of approvals. A user sees those they requested, decided or may decide."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_, true
from sqlmodel import Session, col

from seamport.approvals.models import Approval, ApprovalStatus
from seamport.approvals.schemas import ApprovalAction, ApprovalQuery, ApprovalRead, ApprovalScope, ApprovalSummary
from seamport.approvals.service import can_withdraw_approval, list_approver_candidates, select_approver_ids
from seamport.core.actor import Actor, Role
from seamport.core.errors import NotFoundError
from seamport.core.models import RecordType
from seamport.core.pagination import Page, paginate
from seamport.core.records import get_records, select_records
from seamport.core.search import match_search
from seamport.identity.models import User


def list_approvals(session: Session, actor: Actor, query: ApprovalQuery) -> Page[ApprovalRead]:
    statement = select_records(actor, Approval).where(
        _match_visible_approvals(session, actor),
        match_search(query.search, col(Approval.document_no), col(Approval.party_name)),
    )
    if query.status:
        statement = statement.where(Approval.status == query.status)
    if query.scope is ApprovalScope.REQUESTED:
        statement = statement.where(Approval.created_by_id == actor.user_id)
    if query.scope is ApprovalScope.RECEIVED:
        statement = statement.where(Approval.created_by_id != actor.user_id)
    sort_columns = (col(Approval.created_at), col(Approval.id))
    approvals, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    return Page(items=build_approval_reads(session, actor, approvals), next_cursor=next_cursor)


def get_visible_approval(session: Session, actor: Actor, approval_id: UUID) -> Approval:
    statement = select_records(actor, Approval).where(
        Approval.id == approval_id, _match_visible_approvals(session, actor)
    )
    approval = session.exec(statement).first()
    if approval is None:
        raise NotFoundError("not_found", f"Approval {approval_id} was not found")
    return approval


def build_approval_reads(session: Session, actor: Actor, approvals: Sequence[Approval]) -> list[ApprovalRead]:
    user_ids = [user_id for approval in approvals for user_id in (approval.created_by_id, approval.approver_id)]
    users = get_records(session, actor, User, user_ids)
    has_pending = any(approval.status is ApprovalStatus.PENDING for approval in approvals)
    candidates = list_approver_candidates(session, actor) if has_pending else []

    def build_read(approval: Approval) -> ApprovalRead:
        can_read_amounts = actor.can_read_prices or approval.entity_type is RecordType.PURCHASE_ORDER
        return ApprovalRead.from_row(
            approval,
            requested_by=approval.created_by_id,
            requester_name=users[approval.created_by_id].name,
            approver_name=users[approval.approver_id].name if approval.approver_id else None,
            amount=approval.amount if can_read_amounts else None,
            base_amount=approval.base_amount if can_read_amounts else None,
            allowed_actions=_list_allowed_actions(actor, approval, candidates),
        )

    return [build_read(approval) for approval in approvals]


def get_approval_summaries(session: Session, actor: Actor, entity_ids: Iterable[UUID]) -> dict[UUID, ApprovalSummary]:
    """Return the latest approval of each document in `entity_ids` that has one, keyed by the document's id."""
    statement = (
        select_records(actor, Approval)
        .where(col(Approval.entity_id).in_(list(entity_ids)))
        .distinct(col(Approval.entity_id))
        .order_by(
            col(Approval.entity_id), col(Approval.status) != ApprovalStatus.PENDING, col(Approval.created_at).desc()
        )
    )
    reads = build_approval_reads(session, actor, session.exec(statement).all())
    return {read.entity_id: ApprovalSummary.from_row(read) for read in reads}


def _list_allowed_actions(actor: Actor, approval: Approval, candidates: list[User]) -> list[ApprovalAction]:
    if can_withdraw_approval(actor, approval):
        return [ApprovalAction.WITHDRAW]
    is_approver = actor.user_id in select_approver_ids(candidates, approval.created_by_id)
    return [ApprovalAction.DECIDE] if is_approver and approval.status is ApprovalStatus.PENDING else []


def _match_visible_approvals(session: Session, actor: Actor) -> ColumnElement[bool]:
    if actor.role is Role.ADMIN:
        return true()
    # A company always has an administrator, so anyone else decides only what an administrator requested.
    candidates = list_approver_candidates(session, actor)
    requester_ids = [user.id for user in candidates if actor.user_id in select_approver_ids(candidates, user.id)]
    return or_(
        col(Approval.created_by_id).in_([actor.user_id, *requester_ids]), col(Approval.approver_id) == actor.user_id
    )
