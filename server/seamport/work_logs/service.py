"""Work logs. Everyone in the company reads them, and each user writes only their own."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlmodel import Session, col, func

from seamport.core.actor import Actor
from seamport.core.errors import ConflictError, ForbiddenError, RuleError
from seamport.core.pagination import Page, paginate
from seamport.core.records import (
    acquire_advisory_lock,
    count_rows,
    find_replayed_record,
    get_record,
    get_records,
    insert_record,
    select_records,
    update_record,
)
from seamport.core.schemas import NamedReference
from seamport.core.search import match_search
from seamport.identity.models import User
from seamport.tasks.models import Task
from seamport.work_logs.models import WorkLog
from seamport.work_logs.schemas import (
    WorkLogComparison,
    WorkLogComparisonQuery,
    WorkLogCreate,
    WorkLogQuery,
    WorkLogRead,
    WorkLogSide,
    WorkLogUpdate,
)


def build_work_log_reads(session: Session, actor: Actor, logs: Sequence[WorkLog]) -> list[WorkLogRead]:
    users = get_records(session, actor, User, (log.created_by_id for log in logs))
    return [
        WorkLogRead.from_row(log, user_id=log.created_by_id, user_name=users[log.created_by_id].name) for log in logs
    ]


def build_work_log_read(session: Session, actor: Actor, log: WorkLog) -> WorkLogRead:
    return build_work_log_reads(session, actor, [log])[0]


def list_work_logs(session: Session, actor: Actor, query: WorkLogQuery) -> Page[WorkLogRead]:
    statement = select_records(actor, WorkLog).where(match_search(query.search, col(WorkLog.text)))
    if query.user_id:
        statement = statement.where(WorkLog.created_by_id == query.user_id)
    if query.date:
        statement = statement.where(WorkLog.date == query.date)
    logs, next_cursor = paginate(session, statement, query, (col(WorkLog.date), col(WorkLog.id)), descending=True)
    return Page(items=build_work_log_reads(session, actor, logs), next_cursor=next_cursor)


def _find_work_log(session: Session, actor: Actor, user_id: UUID, log_date: date) -> WorkLog | None:
    statement = select_records(actor, WorkLog).where(WorkLog.created_by_id == user_id, WorkLog.date == log_date)
    return session.exec(statement).first()


def create_work_log(session: Session, actor: Actor, request: WorkLogCreate) -> WorkLog:
    if log := find_replayed_record(session, actor, WorkLog, request.id):
        return log
    if request.date > actor.today:
        raise RuleError("work_log_in_future", f"date {request.date} is after today", field="date")
    acquire_advisory_lock(session, f"work_log:{actor.user_id}:{request.date}")
    if _find_work_log(session, actor, actor.user_id, request.date):
        raise ConflictError("work_log_exists", f"The user already has a work log for {request.date}", field="date")
    return insert_record(session, actor, WorkLog, **request.model_dump())


def update_work_log(session: Session, actor: Actor, log_id: UUID, request: WorkLogUpdate) -> WorkLog:
    log = get_record(session, actor, WorkLog, log_id, lock=True)
    if log.created_by_id != actor.user_id:
        raise ForbiddenError("not_work_log_author", "Only its author can change a work log")
    return update_record(log, request)


def compare_work_logs(session: Session, actor: Actor, query: WorkLogComparisonQuery) -> WorkLogComparison:
    return WorkLogComparison(
        left=_build_side(session, actor, query.left_user_id, query.left_date),
        right=_build_side(session, actor, query.right_user_id, query.right_date),
    )


def _build_side(session: Session, actor: Actor, user_id: UUID, log_date: date) -> WorkLogSide:
    user = get_record(session, actor, User, user_id)
    log = _find_work_log(session, actor, user_id, log_date)
    completed_tasks = select_records(actor, Task).where(
        Task.assignee_id == user_id, func.date(func.timezone(actor.time_zone, Task.done_at)) == log_date
    )
    return WorkLogSide(
        user=NamedReference.model_validate(user),
        date=log_date,
        text=log.text if log else None,
        completed_task_count=count_rows(session, completed_tasks),
    )
