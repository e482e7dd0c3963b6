"""Company-scoped reads, row locks, idempotent creates and versioned updates."""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, Insert, String, Uuid, bindparam, cast, column
from sqlmodel import Session, SQLModel, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from seamport.core.actor import Actor
from seamport.core.clock import get_now
from seamport.core.errors import ConflictError, NotFoundError
from seamport.core.models import CompanyRow, Record, VersionedRecord, VoidableRecord
from seamport.core.rows import COMPANY_ID, fetch_rows
from seamport.core.schemas import UpdateSchema

RowT = TypeVar("RowT", bound=CompanyRow)
RecordT = TypeVar("RecordT", bound=Record)
VersionedT = TypeVar("VersionedT", bound=VersionedRecord)

SELECT_ADVISORY_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))


def select_records(actor: Actor, model: type[RowT]) -> SelectOfScalar[RowT]:
    return select(model).where(model.company_id == actor.company_id)


def count_rows(session: Session, statement: SelectOfScalar[Any]) -> int:
    return session.exec(select(func.count()).select_from(statement.subquery())).one()


@cache
def _select_by_ids(model: type[CompanyRow], *, lock: bool) -> SelectOfScalar[Any]:
    statement = select(model).where(model.company_id == COMPANY_ID, col(model.id).in_(bindparam("ids")))
    if not lock:
        return statement
    # FOR NO KEY UPDATE does not conflict with the key-share locks that foreign key checks take.
    return statement.order_by(col(model.id)).with_for_update(key_share=True).execution_options(populate_existing=True)


def get_records(
    session: Session, actor: Actor, model: type[RowT], record_ids: Iterable[UUID | None], *, lock: bool = False
) -> dict[UUID, RowT]:
    """Load rows by id in one query, ignoring None. Raise 404 if one is missing or belongs to another company.

    With `lock`, rows are locked in id order to prevent deadlocks, and are re-read after the lock is acquired.
    """
    expected_ids = {record_id for record_id in record_ids if record_id is not None}
    if not expected_ids:
        return {}
    parameters = {"company_id": actor.company_id, "ids": list(expected_ids)}
    records = {record.id: record for record in session.exec(_select_by_ids(model, lock=lock), params=parameters)}
    if missing_ids := expected_ids - records.keys():
        raise NotFoundError("not_found", f"{model.__name__} {min(missing_ids)} was not found")
    return records


def get_record(session: Session, actor: Actor, model: type[RowT], record_id: UUID, *, lock: bool = False) -> RowT:
    return get_records(session, actor, model, [record_id], lock=lock)[record_id]


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Block until no other transaction holds `key`. The lock is released when the transaction ends."""
    fetch_rows(session, SELECT_ADVISORY_LOCK, key=key)


def find_replayed_record(session: Session, actor: Actor, model: type[RecordT], record_id: UUID) -> RecordT | None:
    """Return the record that `actor` already created as `record_id`, or None if the id is unused.

    Every create calls this first. Concurrent requests with the same id are serialised, so only one sees None.
    """
    acquire_advisory_lock(session, f"create:{record_id}")
    record = session.get(model, record_id)
    if record is not None and record.created_by_id != actor.user_id:
        raise ConflictError("id_in_use", f"id {record_id} is already in use")
    return record


def insert_record(session: Session, actor: Actor, model: type[RecordT], **values: object) -> RecordT:
    """Insert a row of `model` with `values`, owned by the company of `actor`."""
    fields: dict[str, Any] = {**values, "company_id": actor.company_id, "created_by_id": actor.user_id}
    record = model(**fields)
    session.add(record)
    session.flush()
    return record


def validate_version(current_version: int, expected_version: int) -> None:
    if current_version != expected_version:
        raise ConflictError(
            "stale_version", f"version is {current_version}, got {expected_version}", {"version": current_version}
        )


def update_record(record: VersionedT, request: UpdateSchema, *, exclude: frozenset[str] = frozenset()) -> VersionedT:
    """Check the version of the locked `record`, assign the fields of `request` not in `exclude`, and increment it."""
    validate_version(record.version, request.version)
    return record.sqlmodel_update({**request.get_changes(exclude=exclude), "version": record.version + 1})


def mark_voided(actor: Actor, record: VoidableRecord, reason: str) -> None:
    """Void the locked `record`. Raise 409 if it is already voided."""
    if record.voided_at is not None:
        raise ConflictError("already_voided", f"{type(record).__name__} {record.id} is already voided")
    record.voided_at = get_now()
    record.voided_by_id = actor.user_id
    record.void_reason = reason


def insert_rows(session: Session, actor: Actor, model: type[CompanyRow], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which all have the same keys, for the company of `actor`.

    They are sent as one JSON parameter, because binding each value takes longer than storing it.
    """
    if not rows:
        return
    parameters = {"rows": to_json(rows).decode(), "actor_company_id": actor.company_id, "actor_user_id": actor.user_id}
    session.exec(_build_json_insert(model, tuple(rows[0])), params=parameters)


@cache
def _build_json_insert(model: type[CompanyRow], column_names: tuple[str, ...]) -> Insert:
    table = SQLModel.metadata.tables[str(model.__tablename__)]
    source = (
        func.json_to_recordset(cast(bindparam("rows", type_=String()), JSON))
        .table_valued(*(column(name, table.columns[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    values: dict[str, Any] = {"id": func.gen_random_uuid(), **dict(source.columns.items())}
    values["company_id"] = bindparam("actor_company_id", type_=Uuid())
    if issubclass(model, Record):
        values["created_by_id"] = bindparam("actor_user_id", type_=Uuid())
    return table.insert().from_select(list(values), select(*values.values()))
