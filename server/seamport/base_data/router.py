from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.base_data import colours, materials, parties, sizes, workforce
from seamport.base_data.models import Colour, Material, Party, PartyType, Size, Worker, Workshop
from seamport.base_data.schemas import (
    BaseDataQuery,
    ColourCreate,
    ColourRead,
    ColourUpdate,
    MaterialCreate,
    MaterialQuery,
    MaterialRead,
    MaterialUpdate,
    PartyCreate,
    PartyQuery,
    PartyRead,
    PartyUpdate,
    SizeCreate,
    SizeRead,
    SizeUpdate,
    WorkerCreate,
    WorkerQuery,
    WorkerRead,
    WorkerUpdate,
    WorkshopCreate,
    WorkshopRead,
    WorkshopUpdate,
)
from seamport.core.actor import Role
from seamport.core.database import SessionDep
from seamport.core.pagination import Page
from seamport.core.records import get_record
from seamport.identity.dependencies import AdminActor, CurrentActor, SalesActor
from seamport.inventory.balances import check_safety_stock

router = APIRouter(tags=["base_data"])


@router.get("/parties")
def list_parties(session: SessionDep, actor: CurrentActor, query: Annotated[PartyQuery, Query()]) -> Page[PartyRead]:
    return parties.list_parties(session, actor, query)


@router.post("/parties", status_code=201)
def create_party(session: SessionDep, actor: SalesActor, body: PartyCreate) -> PartyRead:
    if body.type is PartyType.SUPPLIER:
        actor.require_role(Role.ADMIN)
    return PartyRead.model_validate(parties.create_party(session, actor, body))


@router.get("/parties/{id}")
def get_party(session: SessionDep, actor: CurrentActor, id: UUID) -> PartyRead:
    return PartyRead.model_validate(get_record(session, actor, Party, id))


@router.patch("/parties/{id}")
def update_party(session: SessionDep, actor: AdminActor, id: UUID, body: PartyUpdate) -> PartyRead:
    return PartyRead.model_validate(parties.update_party(session, actor, id, body))


@router.get("/materials")
def list_materials(
    session: SessionDep, actor: CurrentActor, query: Annotated[MaterialQuery, Query()]
) -> Page[MaterialRead]:
    return materials.list_materials(session, actor, query)


@router.post("/materials", status_code=201)
def create_material(session: SessionDep, actor: AdminActor, body: MaterialCreate) -> MaterialRead:
    return materials.build_material_read(session, actor, materials.create_material(session, actor, body))


@router.get("/materials/{id}")
def get_material(session: SessionDep, actor: CurrentActor, id: UUID) -> MaterialRead:
    return materials.build_material_read(session, actor, get_record(session, actor, Material, id))


@router.patch("/materials/{id}")
def update_material(session: SessionDep, actor: AdminActor, id: UUID, body: MaterialUpdate) -> MaterialRead:
    material = materials.update_material(session, actor, id, body)
    if body.safety_stock is not None:
        check_safety_stock(session, actor, material.id)
    return materials.build_material_read(session, actor, material)


@router.get("/sizes")
def list_sizes(session: SessionDep, actor: CurrentActor, query: Annotated[BaseDataQuery, Query()]) -> Page[SizeRead]:
    return sizes.list_sizes(session, actor, query)


@router.post("/sizes", status_code=201)
def create_size(session: SessionDep, actor: AdminActor, body: SizeCreate) -> SizeRead:
    return SizeRead.model_validate(sizes.create_size(session, actor, body))


@router.get("/sizes/{id}")
def get_size(session: SessionDep, actor: CurrentActor, id: UUID) -> SizeRead:
    return SizeRead.model_validate(get_record(session, actor, Size, id))


@router.patch("/sizes/{id}")
def update_size(session: SessionDep, actor: AdminActor, id: UUID, body: SizeUpdate) -> SizeRead:
    return SizeRead.model_validate(sizes.update_size(session, actor, id, body))


@router.get("/colours")
def list_colours(
    session: SessionDep, actor: CurrentActor, query: Annotated[BaseDataQuery, Query()]
) -> Page[ColourRead]:
    return colours.list_colours(session, actor, query)


@router.post("/colours", status_code=201)
def create_colour(session: SessionDep, actor: AdminActor, body: ColourCreate) -> ColourRead:
    return ColourRead.model_validate(colours.create_colour(session, actor, body))


@router.get("/colours/{id}")
def get_colour(session: SessionDep, actor: CurrentActor, id: UUID) -> ColourRead:
    return ColourRead.model_validate(get_record(session, actor, Colour, id))


@router.patch("/colours/{id}")
def update_colour(session: SessionDep, actor: AdminActor, id: UUID, body: ColourUpdate) -> ColourRead:
    return ColourRead.model_validate(colours.update_colour(session, actor, id, body))


@router.get("/workshops")
def list_workshops(
    session: SessionDep, actor: CurrentActor, query: Annotated[BaseDataQuery, Query()]
) -> Page[WorkshopRead]:
    return workforce.list_workshops(session, actor, query)


@router.post("/workshops", status_code=201)
def create_workshop(session: SessionDep, actor: AdminActor, body: WorkshopCreate) -> WorkshopRead:
    return WorkshopRead.model_validate(workforce.create_workshop(session, actor, body))


@router.get("/workshops/{id}")
def get_workshop(session: SessionDep, actor: CurrentActor, id: UUID) -> WorkshopRead:
    return WorkshopRead.model_validate(get_record(session, actor, Workshop, id))


@router.patch("/workshops/{id}")
def update_workshop(session: SessionDep, actor: AdminActor, id: UUID, body: WorkshopUpdate) -> WorkshopRead:
    return WorkshopRead.model_validate(workforce.update_workshop(session, actor, id, body))


@router.get("/workers")
def list_workers(session: SessionDep, actor: CurrentActor, query: Annotated[WorkerQuery, Query()]) -> Page[WorkerRead]:
    return workforce.list_workers(session, actor, query)


@router.post("/workers", status_code=201)
def create_worker(session: SessionDep, actor: AdminActor, body: WorkerCreate) -> WorkerRead:
    return workforce.build_worker_read(session, actor, workforce.create_worker(session, actor, body))


@router.get("/workers/{id}")
def get_worker(session: SessionDep, actor: CurrentActor, id: UUID) -> WorkerRead:
    return workforce.build_worker_read(session, actor, get_record(session, actor, Worker, id))


@router.patch("/workers/{id}")
def update_worker(session: SessionDep, actor: AdminActor, id: UUID, body: WorkerUpdate) -> WorkerRead:
    return workforce.build_worker_read(session, actor, workforce.update_worker(session, actor, id, body))
