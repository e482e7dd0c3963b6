"""Workshops and their workers."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col

from seamport.base_data.models import Worker, Workshop
from seamport.base_data.schemas import (
    BaseDataQuery,
    WorkerCreate,
    WorkerQuery,
    WorkerRead,
    WorkerUpdate,
    WorkshopCreate,
    WorkshopRead,
    WorkshopUpdate,
)
from seamport.core.actor import Actor, Role
from seamport.core.pagination import Page, paginate
from seamport.core.records import (
    find_replayed_record,
    get_record,
    get_records,
    insert_record,
    select_records,
    update_record,
)
from seamport.core.search import match_search


def list_workshops(session: Session, actor: Actor, query: BaseDataQuery) -> Page[WorkshopRead]:
    statement = select_records(actor, Workshop).where(
        Workshop.archived == query.archived, match_search(query.search, col(Workshop.name))
    )
    workshops, next_cursor = paginate(session, statement, query, (col(Workshop.name), col(Workshop.id)))
    return Page(items=[WorkshopRead.model_validate(workshop) for workshop in workshops], next_cursor=next_cursor)


def create_workshop(session: Session, actor: Actor, request: WorkshopCreate) -> Workshop:
    if workshop := find_replayed_record(session, actor, Workshop, request.id):
        return workshop
    return insert_record(session, actor, Workshop, **request.model_dump())


def update_workshop(session: Session, actor: Actor, workshop_id: UUID, request: WorkshopUpdate) -> Workshop:
    return update_record(get_record(session, actor, Workshop, workshop_id, lock=True), request)


def build_worker_reads(session: Session, actor: Actor, workers: Sequence[Worker]) -> list[WorkerRead]:
    workshops = get_records(session, actor, Workshop, (worker.workshop_id for worker in workers))
    return [
        WorkerRead.from_row(
            worker,
            workshop_name=workshops[worker.workshop_id].name,
            piece_rate=worker.piece_rate if actor.has_role(Role.FINANCE) else None,
        )
        for worker in workers
    ]


def build_worker_read(session: Session, actor: Actor, worker: Worker) -> WorkerRead:
    return build_worker_reads(session, actor, [worker])[0]


def list_workers(session: Session, actor: Actor, query: WorkerQuery) -> Page[WorkerRead]:
    statement = select_records(actor, Worker).where(
        Worker.archived == query.archived, match_search(query.search, col(Worker.name))
    )
    if query.workshop_id:
        statement = statement.where(Worker.workshop_id == query.workshop_id)
    workers, next_cursor = paginate(session, statement, query, (col(Worker.name), col(Worker.id)))
    return Page(items=build_worker_reads(session, actor, workers), next_cursor=next_cursor)


def create_worker(session: Session, actor: Actor, request: WorkerCreate) -> Worker:
    if worker := find_replayed_record(session, actor, Worker, request.id):
        return worker
    get_record(session, actor, Workshop, request.workshop_id)
    return insert_record(session, actor, Worker, **request.model_dump())


def update_worker(session: Session, actor: Actor, worker_id: UUID, request: WorkerUpdate) -> Worker:
    worker = get_record(session, actor, Worker, worker_id, lock=True)
    if request.workshop_id:
        get_record(session, actor, Workshop, request.workshop_id)
    return update_record(worker, request)
