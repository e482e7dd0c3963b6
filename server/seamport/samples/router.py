from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.identity.dependencies import CurrentActor, SalesActor
from seamport.samples import reads, service
from seamport.samples.models import Sample
from seamport.samples.reads import build_sample_read
from seamport.samples.schemas import (
    SampleCreate,
    SampleQuery,
    SampleRead,
    SampleStatusChange,
    SampleSummary,
    SampleUpdate,
)

router = APIRouter(tags=["samples"])


@router.get("/samples")
def list_samples(
    session: SessionDep, actor: CurrentActor, query: Annotated[SampleQuery, Query()]
) -> Page[SampleSummary]:
    return reads.list_samples(session, actor, query)


@router.post("/samples", status_code=201)
def create_sample(session: SessionDep, actor: SalesActor, body: SampleCreate) -> SampleRead:
    return build_sample_read(session, actor, service.create_sample(session, actor, body))


@router.get("/samples/{id}")
def get_sample(session: SessionDep, actor: CurrentActor, id: UUID) -> SampleRead:
    return build_sample_read(session, actor, get_record(session, actor, Sample, id))


@router.patch("/samples/{id}")
def update_sample(session: SessionDep, actor: SalesActor, id: UUID, body: SampleUpdate) -> SampleRead:
    return build_sample_read(session, actor, service.update_sample(session, actor, id, body))


@router.post("/samples/{id}/status")
def change_sample_status(session: SessionDep, actor: SalesActor, id: UUID, body: SampleStatusChange) -> SampleRead:
    return build_sample_read(session, actor, service.change_sample_status(session, actor, id, body.status))
