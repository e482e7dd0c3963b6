"""A user sees the tasks that they created or are assigned; an administrator sees all."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlmodel import Session, col

from seamport.core.actor import Actor, Role
from seamport.core.errors import NotFoundError
from seamport.core.pagination import Page, paginate
from seamport.core.records import (
    get_record,
    get_records,
    select_records,
)
from seamport.core.search import match_search
from seamport.identity.models import User
from seamport.sales_orders.models import SalesOrder
from seamport.tasks.models import Task
from seamport.tasks.schemas import TaskAction, TaskQuery, TaskRead, TaskScope


def can_edit_task(actor: Actor, task: Task) -> bool:
    return actor.role is Role.ADMIN or task.created_by_id == actor.user_id


def list_allowed_actions(actor: Actor, task: Task) -> list[TaskAction]:
    status_action = TaskAction.REOPEN if task.done else TaskAction.COMPLETE
    return [status_action, TaskAction.EDIT] if can_edit_task(actor, task) else [status_action]


def build_task_reads(session: Session, actor: Actor, tasks: Sequence[Task]) -> list[TaskRead]:
    user_ids = [user_id for task in tasks for user_id in (task.assignee_id, task.created_by_id)]
    users = get_records(session, actor, User, user_ids)
    orders = get_records(session, actor, SalesOrder, (task.order_id for task in tasks))
    return [
        TaskRead.from_row(
            task,
            assignee_name=users[task.assignee_id].name,
            creator_id=task.created_by_id,
            creator_name=users[task.created_by_id].name,
            order_no=orders[task.order_id].order_no if task.order_id else None,
            allowed_actions=list_allowed_actions(actor, task),
        )
        for task in tasks
    ]


def build_task_read(session: Session, actor: Actor, task: Task) -> TaskRead:
    return build_task_reads(session, actor, [task])[0]


def _match_scope(actor: Actor, scope: TaskScope | None) -> ColumnElement[bool]:
    is_assignee = col(Task.assignee_id) == actor.user_id
    is_creator = col(Task.created_by_id) == actor.user_id
    if scope is TaskScope.MINE:
        return is_assignee
    if scope is TaskScope.ASSIGNED_BY_ME:
        return is_creator & ~is_assignee
    if scope is None and actor.role is Role.ADMIN:
        return true()
    return is_assignee | is_creator


def list_tasks(session: Session, actor: Actor, query: TaskQuery) -> Page[TaskRead]:
    """List tasks by due date: earliest first, or latest first when only done tasks are requested."""
    statement = select_records(actor, Task).where(
        _match_scope(actor, query.scope), match_search(query.search, col(Task.title), col(Task.notes))
    )
    if query.done is not None:
        statement = statement.where(Task.done == query.done)
    if query.order_id:
        statement = statement.where(Task.order_id == query.order_id)
    sort_columns = (col(Task.due_date), col(Task.created_at), col(Task.id))
    tasks, next_cursor = paginate(session, statement, query, sort_columns, descending=query.done is True)
    return Page(items=build_task_reads(session, actor, tasks), next_cursor=next_cursor)


def get_task(session: Session, actor: Actor, task_id: UUID, *, lock: bool = False) -> Task:
    task = get_record(session, actor, Task, task_id, lock=lock)
    if not (can_edit_task(actor, task) or task.assignee_id == actor.user_id):
        raise NotFoundError("not_found", f"Task {task_id} was not found")
    return task
