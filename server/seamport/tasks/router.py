from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.identity.dependencies import CurrentActor
from seamport.tasks import reads, service
from seamport.tasks.schemas import TaskCreate, TaskQuery, TaskRead, TaskUpdate

router = APIRouter(tags=["tasks"])


@router.get("/tasks")
def list_tasks(session: SessionDep, actor: CurrentActor, query: Annotated[TaskQuery, Query()]) -> Page[TaskRead]:
    return reads.list_tasks(session, actor, query)


@router.post("/tasks", status_code=201)
def create_task(session: SessionDep, actor: CurrentActor, body: TaskCreate) -> TaskRead:
    return reads.build_task_read(session, actor, service.create_task(session, actor, body))


@router.get("/tasks/{id}")
def get_task(session: SessionDep, actor: CurrentActor, id: UUID) -> TaskRead:
    return reads.build_task_read(session, actor, reads.get_task(session, actor, id))


@router.patch("/tasks/{id}")
def update_task(session: SessionDep, actor: CurrentActor, id: UUID, body: TaskUpdate) -> TaskRead:
    return reads.build_task_read(session, actor, service.update_task(session, actor, id, body))


@router.post("/tasks/{id}/complete")
def complete_task(session: SessionDep, actor: CurrentActor, id: UUID) -> TaskRead:
    return reads.build_task_read(session, actor, service.set_task_done(session, actor, id, done=True))


@router.post("/tasks/{id}/reopen")
def reopen_task(session: SessionDep, actor: CurrentActor, id: UUID) -> TaskRead:
    return reads.build_task_read(session, actor, service.set_task_done(session, actor, id, done=False))
