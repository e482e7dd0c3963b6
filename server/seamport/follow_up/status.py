"""Status changes of milestones, and the changes that follow from an order's stage and records."""

from collections.abc import Sequence
from datetime import date

from sqlmodel import Session

from seamport.activity.service import record_activity
from seamport.core.actor import Actor
from seamport.follow_up.models import STAGE_CODES, Milestone, MilestoneStatus
from seamport.follow_up.schedule import get_initial_status, get_shipping_milestone
from seamport.sales_orders.models import ENDED_STAGES, OrderStage, SalesOrder


def record_milestone_activity(
    session: Session, actor: Actor, milestone: Milestone, code: str, **params: object
) -> None:
    record_activity(
        session, actor, milestone.order_id, code, {"stepCode": milestone.code, "stepName": milestone.name, **params}
    )


def apply_condition(
    session: Session, actor: Actor, order: SalesOrder, milestone: Milestone, satisfied_date: date | None
) -> None:
    """Complete `milestone` on `satisfied_date`, or reset it if that is None. A status set by a user is kept."""
    if milestone.has_manual_status or milestone.completed_date == satisfied_date:
        return
    previous_status = milestone.status
    milestone.status = MilestoneStatus.COMPLETED if satisfied_date else get_initial_status(order, milestone.code)
    milestone.completed_date = satisfied_date
    # The order's history already has an entry for each stage change.
    if milestone.status not in (previous_status, MilestoneStatus.SKIPPED) and milestone.code not in STAGE_CODES:
        activity_code = "milestone_auto_completed" if satisfied_date else "milestone_auto_reopened"
        record_milestone_activity(session, actor, milestone, activity_code)


def is_obsolete(position: int, shipping_position: int, stage: OrderStage) -> bool:
    """Return whether an order in `stage` is past the milestone at `position`, which can then no longer be open."""
    return stage in ENDED_STAGES or (stage is OrderStage.SHIPPED and position < shipping_position)


def skip_obsolete_milestones(milestones: Sequence[Milestone], stage: OrderStage) -> None:
    shipping_position = get_shipping_milestone(milestones).position
    for milestone in milestones:
        if milestone.status is MilestoneStatus.OPEN and is_obsolete(milestone.position, shipping_position, stage):
            milestone.status = MilestoneStatus.SKIPPED
