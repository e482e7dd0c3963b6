"""What a user may do with a milestone."""

from uuid import UUID

from seamport.core.actor import Actor, Role
from seamport.follow_up.models import STAGE_CODES, Milestone, MilestoneStatus
from seamport.follow_up.schemas import MilestoneAction
from seamport.sales_orders.models import OPEN_STAGES, OrderStage

# The stages in which an order's milestones can change.
FOLLOW_UP_STAGES = OPEN_STAGES | {OrderStage.SHIPPED}
ACTIONS_BY_STATUS = {
    MilestoneStatus.OPEN: (MilestoneAction.COMPLETE, MilestoneAction.RESCHEDULE, MilestoneAction.SKIP),
    MilestoneStatus.COMPLETED: (MilestoneAction.REOPEN,),
    MilestoneStatus.SKIPPED: (MilestoneAction.COMPLETE, MilestoneAction.REOPEN),
}
OWNER_ACTIONS = frozenset({MilestoneAction.COMPLETE, MilestoneAction.RESCHEDULE})
STATUS_ACTIONS = frozenset({MilestoneAction.COMPLETE, MilestoneAction.SKIP, MilestoneAction.REOPEN})


def list_possible_actions(milestone: Milestone, stage: OrderStage, *, is_obsolete: bool) -> list[MilestoneAction]:
    """Return the actions that the state of `milestone` and its order's `stage` permit, whoever the user is."""
    if stage not in FOLLOW_UP_STAGES:
        return []
    actions = [*ACTIONS_BY_STATUS[milestone.status], MilestoneAction.EDIT]
    if milestone.code in STAGE_CODES:
        return [action for action in actions if action not in STATUS_ACTIONS]
    return [action for action in actions if not (is_obsolete and action is MilestoneAction.REOPEN)]


def is_authorized(actor: Actor, action: MilestoneAction, owner_id: UUID) -> bool:
    return actor.has_role(Role.SALES) or (action in OWNER_ACTIONS and actor.user_id == owner_id)
