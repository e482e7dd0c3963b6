from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.approvals import inbox
from seamport.approvals.schemas import ApprovalDecision, ApprovalQuery, ApprovalRead
from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.identity.dependencies import CurrentActor
from seamport.workflows import approvals
from seamport.workflows.approval_details import ApprovalDetail, build_approval_detail

router = APIRouter(tags=["approvals"])


@router.get("/approvals")
def list_approvals(
    session: SessionDep, actor: CurrentActor, query: Annotated[ApprovalQuery, Query()]
) -> Page[ApprovalRead]:
    return inbox.list_approvals(session, actor, query)


@router.get("/approvals/{id}")
def get_approval(session: SessionDep, actor: CurrentActor, id: UUID) -> ApprovalDetail:
    return build_approval_detail(session, actor, inbox.get_visible_approval(session, actor, id))


@router.post("/approvals/{id}/decide")
def decide_approval(session: SessionDep, actor: CurrentActor, id: UUID, body: ApprovalDecision) -> ApprovalDetail:
    return build_approval_detail(session, actor, approvals.decide_approval(session, actor, id, body))


@router.post("/approvals/{id}/withdraw")
def withdraw_approval(session: SessionDep, actor: CurrentActor, id: UUID) -> ApprovalDetail:
    return build_approval_detail(session, actor, approvals.withdraw_request(session, actor, id))
