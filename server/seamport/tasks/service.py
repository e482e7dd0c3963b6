from uuid import UUID

from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.core.clock import get_now
from seamport.core.errors import ForbiddenError
from seamport.core.models import RecordType
from seamport.core.records import (
    find_replayed_record,
    get_records,
    insert_record,
    update_record,
)
from seamport.identity.service import get_active_user
from seamport.notifications.models import NotificationKind
from seamport.notifications.service import notify_users
from seamport.sales_orders.models import SalesOrder
from seamport.tasks.models import Task
from seamport.tasks.reads import can_edit_task, get_task
from seamport.tasks.schemas import TaskCreate, TaskUpdate


def create_task(session: Session, actor: Actor, request: TaskCreate) -> Task:
    if task := find_replayed_record(session, actor, Task, request.id):
        return task
    get_active_user(session, actor, request.assignee_id, field="assigneeId")
    get_records(session, actor, SalesOrder, [request.order_id])
    task = insert_record(session, actor, Task, **request.model_dump())
    _notify_colleague(session, actor, task, task.assignee_id, "task_assigned")
    return task


def update_task(session: Session, actor: Actor, task_id: UUID, request: TaskUpdate) -> Task:
    task = get_task(session, actor, task_id, lock=True)
    if request.get_changes().keys() - {"done"} and not can_edit_task(actor, task):
        raise ForbiddenError("not_task_creator", "Only the creator or an administrator can change fields but done")
    new_assignee_id = request.assignee_id if request.assignee_id != task.assignee_id else None
    if new_assignee_id:
        get_active_user(session, actor, new_assignee_id, field="assigneeId")
    get_records(session, actor, SalesOrder, [request.order_id])
    update_record(task, request, exclude=frozenset({"done"}))
    if new_assignee_id:
        _notify_colleague(session, actor, task, new_assignee_id, "task_assigned")
    if request.done is not None and request.done != task.done:
        _assign_done(session, actor, task, done=request.done)
    return task


def set_task_done(session: Session, actor: Actor, task_id: UUID, *, done: bool) -> Task:
    """Complete or reopen a task. Repeating the request has no second effect."""
    task = get_task(session, actor, task_id, lock=True)
    if task.done != done:
        task.version += 1
        _assign_done(session, actor, task, done=done)
    return task


def _assign_done(session: Session, actor: Actor, task: Task, *, done: bool) -> None:
    task.done = done
    task.done_at = get_now() if done else None
    if done:
        _notify_colleague(session, actor, task, task.created_by_id, "task_completed")


def _notify_colleague(session: Session, actor: Actor, task: Task, user_id: UUID, code: str) -> None:
    notify_users(
        session,
        actor.company_id,
        {user_id} - {actor.user_id},
        kind=NotificationKind.TASK,
        code=code,
        params={"userName": actor.name, "title": task.title, "date": task.due_date},
        ref_type=RecordType.TASK,
        ref_id=task.id,
    )
