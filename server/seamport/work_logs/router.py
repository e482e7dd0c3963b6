from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.identity.dependencies import CurrentActor
from seamport.work_logs import service
from seamport.work_logs.models import WorkLog
from seamport.work_logs.schemas import (
    WorkLogComparison,
    WorkLogComparisonQuery,
    WorkLogCreate,
    WorkLogQuery,
    WorkLogRead,
    WorkLogUpdate,
)

router = APIRouter(tags=["work_logs"])


@router.get("/work-logs")
def list_work_logs(
    session: SessionDep, actor: CurrentActor, query: Annotated[WorkLogQuery, Query()]
) -> Page[WorkLogRead]:
    return service.list_work_logs(session, actor, query)


@router.post("/work-logs", status_code=201)
def create_work_log(session: SessionDep, actor: CurrentActor, body: WorkLogCreate) -> WorkLogRead:
    return service.build_work_log_read(session, actor, service.create_work_log(session, actor, body))


@router.get("/work-logs/comparison")
def compare_work_logs(
    session: SessionDep, actor: CurrentActor, query: Annotated[WorkLogComparisonQuery, Query()]
) -> WorkLogComparison:
    return service.compare_work_logs(session, actor, query)


@router.get("/work-logs/{id}")
def get_work_log(session: SessionDep, actor: CurrentActor, id: UUID) -> WorkLogRead:
    return service.build_work_log_read(session, actor, get_record(session, actor, WorkLog, id))


@router.patch("/work-logs/{id}")
def update_work_log(session: SessionDep, actor: CurrentActor, id: UUID, body: WorkLogUpdate) -> WorkLogRead:
    return service.build_work_log_read(session, actor, service.update_work_log(session, actor, id, body))
