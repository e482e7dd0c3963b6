from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.core.schemas import ReasonRequest
from seamport.identity.dependencies import CurrentActor, ProductionActor
from seamport.production import progress_reads, record_reads, service
from seamport.production.models import ProductionRecord
from seamport.production.schemas import (
    DailyOutputList,
    OrderProductionRead,
    OutputFilter,
    ProductionRecordCreate,
    ProductionRecordQuery,
    ProductionRecordRead,
    ProgressList,
    ProgressQuery,
)
from seamport.workflows.milestones import sync_milestones

router = APIRouter(tags=["production"])


@router.get("/production-records")
def list_production_records(
    session: SessionDep, actor: CurrentActor, query: Annotated[ProductionRecordQuery, Query()]
) -> Page[ProductionRecordRead]:
    return record_reads.list_production_records(session, actor, query)


@router.post("/production-records", status_code=201)
def create_production_record(
    session: SessionDep, actor: ProductionActor, body: ProductionRecordCreate
) -> ProductionRecordRead:
    record = service.create_production_record(session, actor, body)
    sync_milestones(session, actor, [record.order_id])
    return record_reads.build_record_read(session, actor, record)


@router.get("/production-records/{id}")
def get_production_record(session: SessionDep, actor: CurrentActor, id: UUID) -> ProductionRecordRead:
    return record_reads.build_record_read(session, actor, get_record(session, actor, ProductionRecord, id))


@router.post("/production-records/{id}/void")
def void_production_record(
    session: SessionDep, actor: ProductionActor, id: UUID, body: ReasonRequest
) -> ProductionRecordRead:
    record = service.void_production_record(session, actor, id, body.reason)
    sync_milestones(session, actor, [record.order_id])
    return record_reads.build_record_read(session, actor, record)


@router.get("/production-progress")
def list_production_progress(
    session: SessionDep, actor: CurrentActor, query: Annotated[ProgressQuery, Query()]
) -> ProgressList:
    return ProgressList(items=progress_reads.list_progress(session, actor, query))


@router.get("/production-daily-output")
def list_daily_output(
    session: SessionDep, actor: CurrentActor, query: Annotated[OutputFilter, Query()]
) -> DailyOutputList:
    return DailyOutputList(items=progress_reads.list_daily_output(session, actor, query))


@router.get("/orders/{id}/production")
def get_order_production(session: SessionDep, actor: CurrentActor, id: UUID) -> OrderProductionRead:
    return progress_reads.get_order_production(session, actor, id)
