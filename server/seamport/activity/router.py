from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.activity import history
from seamport.activity.schemas import ActivityEntryRead, ActivityQuery, CommentCreate
from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.identity.dependencies import CurrentActor

router = APIRouter(tags=["activity"])


@router.get("/orders/{id}/activity")
def list_order_activity(
    session: SessionDep, actor: CurrentActor, id: UUID, query: Annotated[ActivityQuery, Query()]
) -> Page[ActivityEntryRead]:
    return history.list_activity(session, actor, id, query)


@router.post("/orders/{id}/comments", status_code=201)
def create_order_comment(session: SessionDep, actor: CurrentActor, id: UUID, body: CommentCreate) -> ActivityEntryRead:
    return history.build_activity_reads(session, actor, [history.create_comment(session, actor, id, body)])[0]
