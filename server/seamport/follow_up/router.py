from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.records import get_record
from seamport.follow_up import service
from seamport.follow_up.models import Milestone
from seamport.follow_up.reads import build_milestone_read, get_worklist
from seamport.follow_up.schemas import (
    MilestoneCompletion,
    MilestoneCreate,
    MilestoneRead,
    MilestoneReschedule,
    MilestoneUpdate,
    Worklist,
    WorklistQuery,
)
from seamport.follow_up.template import FollowUpTemplate, get_template, replace_template
from seamport.identity.dependencies import AdminActor, CurrentActor, SalesActor
from seamport.workflows.milestones import sync_milestones

router = APIRouter(tags=["follow_up"])


@router.get("/follow-up-template")
def get_follow_up_template(session: SessionDep, actor: CurrentActor) -> FollowUpTemplate:
    return get_template(session, actor)


@router.put("/follow-up-template")
def replace_follow_up_template(session: SessionDep, actor: AdminActor, body: FollowUpTemplate) -> FollowUpTemplate:
    return replace_template(session, actor, body)


@router.get("/milestones")
def list_milestones(session: SessionDep, actor: CurrentActor, query: Annotated[WorklistQuery, Query()]) -> Worklist:
    """The worklist: open milestones of all orders that are overdue or due within a week."""
    return get_worklist(session, actor, query)


@router.post("/milestones", status_code=201)
def create_milestone(session: SessionDep, actor: SalesActor, body: MilestoneCreate) -> MilestoneRead:
    return build_milestone_read(session, actor, service.create_milestone(session, actor, body))


@router.get("/milestones/{id}")
def get_milestone(session: SessionDep, actor: CurrentActor, id: UUID) -> MilestoneRead:
    return build_milestone_read(session, actor, get_record(session, actor, Milestone, id))


@router.patch("/milestones/{id}")
def update_milestone(session: SessionDep, actor: SalesActor, id: UUID, body: MilestoneUpdate) -> MilestoneRead:
    return build_milestone_read(session, actor, service.update_milestone(session, actor, id, body))


@router.post("/milestones/{id}/complete")
def complete_milestone(session: SessionDep, actor: CurrentActor, id: UUID, body: MilestoneCompletion) -> MilestoneRead:
    """Needs the sales role, or ownership of the milestone."""
    return build_milestone_read(session, actor, service.complete_milestone(session, actor, id, body))


@router.post("/milestones/{id}/reschedule")
def reschedule_milestone(
    session: SessionDep, actor: CurrentActor, id: UUID, body: MilestoneReschedule
) -> MilestoneRead:
    """Needs the sales role, or ownership of the milestone."""
    return build_milestone_read(session, actor, service.reschedule_milestone(session, actor, id, body))


@router.post("/milestones/{id}/skip")
def skip_milestone(session: SessionDep, actor: SalesActor, id: UUID) -> MilestoneRead:
    return build_milestone_read(session, actor, service.skip_milestone(session, actor, id))


@router.post("/milestones/{id}/reopen")
def reopen_milestone(session: SessionDep, actor: SalesActor, id: UUID) -> MilestoneRead:
    milestone = service.reopen_milestone(session, actor, id)
    sync_milestones(session, actor, [milestone.order_id])
    return build_milestone_read(session, actor, milestone)
