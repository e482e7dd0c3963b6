"""Collects what a transaction writes, and announces it to every server worker when the transaction commits."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.orm import ORMExecuteState, UOWTransaction
from sqlalchemy.sql.dml import UpdateBase
from sqlmodel import Session, SQLModel

from seamport.core.models import CompanyRow
from seamport.core.schemas import Schema

LIVE_CHANNEL = "seamport_live"
# Keeps a NOTIFY payload under PostgreSQL's limit of 8,000 bytes.
MAX_IDS_PER_CHANGE = 100
# Bookkeeping, and tables whose rows are private: their services publish to the users concerned.
UNTRACKED_TABLES = frozenset(
    {"cash_totals", "document_counters", "rate_limit_counters", "messages", "notifications", "push_devices"}
)
NOTIFY_PAYLOADS = text("SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload")


class ChangeEvent(Schema):
    """Rows of the table `resource` changed. `ids` is empty when they are unknown or too many."""

    type: Literal["change"] = "change"
    resource: str
    ids: list[UUID]


class ChangeEnvelope(Schema):
    """A NOTIFY payload for every user of a company, or for `user_id` alone."""

    company_id: UUID
    user_id: UUID | None
    event: ChangeEvent


class TrackedSession(Session):
    """A session that records the tables and rows that it writes."""


def _get_pending_changes(session: Session) -> dict[tuple[UUID, UUID | None, str], set[UUID]]:
    changes: dict[tuple[UUID, UUID | None, str], set[UUID]] = session.info.setdefault("changes", defaultdict(set))
    return changes


def publish_change(
    session: Session, company_id: UUID, resource: str, ids: Iterable[UUID] = (), *, user_id: UUID | None = None
) -> None:
    """Announce a change at commit, to the company or only to `user_id`. `TrackedSession` calls this for each write."""
    _get_pending_changes(session)[company_id, user_id, resource].update(ids)


def set_session_company(session: Session, company_id: UUID) -> None:
    """Name the company whose rows the bulk INSERT, UPDATE and DELETE statements of `session` write."""
    session.info["company_id"] = company_id


@event.listens_for(TrackedSession, "after_flush")
def _track_flushed_rows(session: TrackedSession, _: UOWTransaction) -> None:
    modified_rows = [row for row in session.dirty if session.is_modified(row)]
    rows: list[SQLModel] = [*session.new, *modified_rows, *session.deleted]
    for row in rows:
        resource = str(row.__tablename__)
        if isinstance(row, CompanyRow) and resource not in UNTRACKED_TABLES:
            publish_change(session, row.company_id, resource, [row.id])
        elif resource == "companies":
            publish_change(session, vars(row)["id"], resource)


@event.listens_for(TrackedSession, "do_orm_execute")
def _track_bulk_statement(state: ORMExecuteState) -> None:
    session: Any = state.session
    if isinstance(state.statement, UpdateBase) and "company_id" in session.info:
        resource = str(state.statement.table.description)
        if resource not in UNTRACKED_TABLES:
            publish_change(session, session.info["company_id"], resource)


def notify_workers(session: Session, envelopes: Sequence[Schema]) -> None:
    """Queue one NOTIFY per envelope. PostgreSQL delivers them only if the transaction commits."""
    if envelopes:
        payloads = [envelope.model_dump_json() for envelope in envelopes]
        session.connection().execute(NOTIFY_PAYLOADS, {"channel": LIVE_CHANNEL, "payloads": payloads})


def commit_with_changes(session: Session) -> None:
    session.flush()
    envelopes = [
        ChangeEnvelope(
            company_id=company_id,
            user_id=user_id,
            event=ChangeEvent(resource=resource, ids=sorted(ids) if len(ids) <= MAX_IDS_PER_CHANGE else []),
        )
        for (company_id, user_id, resource), ids in _get_pending_changes(session).items()
    ]
    notify_workers(session, envelopes)
    session.commit()
