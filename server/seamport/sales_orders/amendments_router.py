from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import ListQuery, Page
from seamport.core.records import get_record
from seamport.identity.dependencies import CurrentActor, SalesActor
from seamport.sales_orders import amendment_reads
from seamport.sales_orders.amendment_schemas import AmendmentCreate, AmendmentRead
from seamport.sales_orders.models import Amendment
from seamport.workflows.orders import amend_order

router = APIRouter(tags=["amendments"])


@router.get("/orders/{id}/amendments")
def list_amendments(
    session: SessionDep, actor: CurrentActor, id: UUID, query: Annotated[ListQuery, Query()]
) -> Page[AmendmentRead]:
    return amendment_reads.list_amendments(session, actor, id, query)


@router.post("/orders/{id}/amendments", status_code=201)
def create_amendment(session: SessionDep, actor: SalesActor, id: UUID, body: AmendmentCreate) -> AmendmentRead:
    return amendment_reads.build_amendment_read(session, actor, amend_order(session, actor, id, body))


@router.get("/amendments/{id}")
def get_amendment(session: SessionDep, actor: CurrentActor, id: UUID) -> AmendmentRead:
    return amendment_reads.build_amendment_read(session, actor, get_record(session, actor, Amendment, id))
