"""The changes that users make to milestones."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlmodel import Session

from seamport.core.actor import Actor, Role
from seamport.core.errors import ConflictError, RuleError
from seamport.core.records import find_replayed_record, get_record, insert_record, update_record
from seamport.follow_up.actions import FOLLOW_UP_STAGES, is_authorized
from seamport.follow_up.models import Milestone, MilestoneCode, MilestoneStatus
from seamport.follow_up.reads import build_milestone_read, list_order_milestones
from seamport.follow_up.schedule import get_shipping_milestone, lock_milestones
from seamport.follow_up.schemas import (
    MilestoneAction,
    MilestoneCompletion,
    MilestoneCreate,
    MilestoneReschedule,
    MilestoneUpdate,
)
from seamport.follow_up.status import record_milestone_activity
from seamport.identity.service import get_active_user
from seamport.sales_orders.models import OrderStage, SalesOrder

MAX_MILESTONES_PER_ORDER = 100


def create_milestone(session: Session, actor: Actor, request: MilestoneCreate) -> Milestone:
    if milestone := find_replayed_record(session, actor, Milestone, request.id):
        return milestone
    order = get_record(session, actor, SalesOrder, request.order_id, lock=True)
    if request.owner_id:
        get_active_user(session, actor, request.owner_id, field="ownerId")
    if order.stage not in FOLLOW_UP_STAGES:
        raise ConflictError("order_not_in_follow_up", f"An order in stage {order.stage} accepts no new milestone")
    lock_milestones(session, actor)
    milestones = list_order_milestones(session, actor, order.id)
    if len(milestones) >= MAX_MILESTONES_PER_ORDER:
        raise RuleError(
            "too_many_steps",
            f"An order has at most {MAX_MILESTONES_PER_ORDER} milestones",
            {"limit": MAX_MILESTONES_PER_ORDER},
        )
    position = _find_insert_position(milestones, order.stage, request.planned_date)
    for later_milestone in milestones[position:]:
        later_milestone.position += 1
    milestone = insert_record(
        session,
        actor,
        Milestone,
        **request.model_dump(),
        code=MilestoneCode.CUSTOM,
        position=position,
        baseline_date=request.planned_date,
        has_manual_date=True,
    )
    record_milestone_activity(session, actor, milestone, "milestone_added", date=milestone.planned_date)
    return milestone


def _find_insert_position(milestones: Sequence[Milestone], stage: OrderStage, planned_date: date) -> int:
    """Return the position by date, after the milestones that the order's `stage` has already passed."""
    first_position = get_shipping_milestone(milestones).position + 1 if stage is OrderStage.SHIPPED else 1
    later_positions = (other.position for other in milestones[first_position:] if other.baseline_date >= planned_date)
    return next(later_positions, len(milestones))


def update_milestone(session: Session, actor: Actor, milestone_id: UUID, request: MilestoneUpdate) -> Milestone:
    milestone = _lock_for_action(session, actor, milestone_id, MilestoneAction.EDIT)
    if request.owner_id and request.owner_id != milestone.owner_id:
        owner = get_active_user(session, actor, request.owner_id, field="ownerId")
        record_milestone_activity(session, actor, milestone, "milestone_reassigned", ownerName=owner.name)
    if request.note not in (None, milestone.note):
        record_milestone_activity(session, actor, milestone, "milestone_note_changed")
    return update_record(milestone, request)


def complete_milestone(session: Session, actor: Actor, milestone_id: UUID, request: MilestoneCompletion) -> Milestone:
    milestone = _lock_for_action(session, actor, milestone_id, MilestoneAction.COMPLETE)
    completed_date = request.completed_date or actor.today
    if completed_date > actor.today:
        raise RuleError("date_in_future", f"completedDate must not be after {actor.today}", field="completedDate")
    milestone.status = MilestoneStatus.COMPLETED
    milestone.completed_date = completed_date
    milestone.has_manual_status = True
    if request.note is not None:
        milestone.note = request.note
    _record_change(session, actor, milestone, "milestone_completed", date=completed_date)
    return milestone


def skip_milestone(session: Session, actor: Actor, milestone_id: UUID) -> Milestone:
    milestone = _lock_for_action(session, actor, milestone_id, MilestoneAction.SKIP)
    milestone.status = MilestoneStatus.SKIPPED
    milestone.has_manual_status = True
    _record_change(session, actor, milestone, "milestone_skipped")
    return milestone


def reopen_milestone(session: Session, actor: Actor, milestone_id: UUID) -> Milestone:
    milestone = _lock_for_action(session, actor, milestone_id, MilestoneAction.REOPEN)
    # Reopening an automatic completion overrules the records. Any other reopening returns control to them.
    milestone.has_manual_status = milestone.status is MilestoneStatus.COMPLETED and not milestone.has_manual_status
    milestone.status = MilestoneStatus.OPEN
    milestone.completed_date = None
    _record_change(session, actor, milestone, "milestone_reopened")
    return milestone


def reschedule_milestone(session: Session, actor: Actor, milestone_id: UUID, request: MilestoneReschedule) -> Milestone:
    milestone = _lock_for_action(session, actor, milestone_id, MilestoneAction.RESCHEDULE)
    params = {"oldDate": milestone.planned_date, "newDate": request.planned_date, "reason": request.reason}
    milestone.planned_date = request.planned_date
    milestone.has_manual_date = True
    milestone.reschedule_reason = request.reason
    _record_change(session, actor, milestone, "milestone_rescheduled", **params)
    return milestone


def _lock_for_action(session: Session, actor: Actor, milestone_id: UUID, action: MilestoneAction) -> Milestone:
    """Lock the milestone. Raise 403 if `actor` may not take `action`, and 409 if its state does not permit it."""
    lock_milestones(session, actor)
    milestone = get_record(session, actor, Milestone, milestone_id, lock=True)
    current = build_milestone_read(session, actor, milestone)
    if not is_authorized(actor, action, current.owner.id):
        actor.require_role(Role.SALES)
    if action not in current.allowed_actions:
        raise ConflictError(
            "step_action_unavailable",
            f"Cannot {action} the {milestone.status} milestone {milestone.code}",
        )
    return milestone


def _record_change(session: Session, actor: Actor, milestone: Milestone, activity_code: str, **params: object) -> None:
    milestone.version += 1
    record_milestone_activity(session, actor, milestone, activity_code, **params)
