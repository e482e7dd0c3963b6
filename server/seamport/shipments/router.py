from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.core.schemas import ReasonRequest
from seamport.identity.dependencies import CurrentActor, SalesActor
from seamport.shipments import reads, service
from seamport.shipments.models import Shipment
from seamport.shipments.reads import build_shipment_read
from seamport.shipments.schemas import ShipmentCreate, ShipmentQuery, ShipmentRead, ShipmentSummary, ShipmentUpdate
from seamport.workflows.milestones import sync_milestones

router = APIRouter(tags=["shipments"])


@router.get("/shipments")
def list_shipments(
    session: SessionDep, actor: CurrentActor, query: Annotated[ShipmentQuery, Query()]
) -> Page[ShipmentSummary]:
    return reads.list_shipments(session, actor, query)


@router.post("/shipments", status_code=201)
def create_shipment(session: SessionDep, actor: SalesActor, body: ShipmentCreate) -> ShipmentRead:
    shipment = service.create_shipment(session, actor, body)
    sync_milestones(session, actor, [shipment.order_id])
    return build_shipment_read(session, actor, shipment)


@router.get("/shipments/{id}")
def get_shipment(session: SessionDep, actor: CurrentActor, id: UUID) -> ShipmentRead:
    return build_shipment_read(session, actor, get_record(session, actor, Shipment, id))


@router.patch("/shipments/{id}")
def update_shipment(session: SessionDep, actor: SalesActor, id: UUID, body: ShipmentUpdate) -> ShipmentRead:
    return build_shipment_read(session, actor, service.update_shipment(session, actor, id, body))


@router.post("/shipments/{id}/void")
def void_shipment(session: SessionDep, actor: SalesActor, id: UUID, body: ReasonRequest) -> ShipmentRead:
    shipment = service.void_shipment(session, actor, id, body.reason)
    sync_milestones(session, actor, [shipment.order_id])
    return build_shipment_read(session, actor, shipment)
