from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from seamport.core.pagination import ListQuery
from seamport.core.schemas import BusinessDate, CreateSchema, LongText, RequiredText, Schema, UpdateSchema


class TaskAction(StrEnum):
    EDIT = "edit"
    COMPLETE = "complete"
    REOPEN = "reopen"


class TaskScope(StrEnum):
    MINE = "mine"
    ASSIGNED_BY_ME = "assigned_by_me"
    # The union of the two scopes above.
    INVOLVING_ME = "involving_me"


class TaskQuery(ListQuery):
    scope: TaskScope | None = None
    done: bool | None = None
    order_id: UUID | None = None


class TaskCreate(CreateSchema):
    title: RequiredText
    notes: LongText = ""
    assignee_id: UUID
    due_date: BusinessDate
    order_id: UUID | None = None


class TaskUpdate(UpdateSchema):
    clearable_fields = frozenset({"order_id"})

    title: RequiredText | None = None
    notes: LongText | None = None
    assignee_id: UUID | None = None
    due_date: BusinessDate | None = None
    order_id: UUID | None = None
    done: bool | None = None


class TaskRead(Schema):
    id: UUID
    title: str
    notes: str
    assignee_id: UUID
    assignee_name: str
    creator_id: UUID
    creator_name: str
    due_date: date
    done: bool
    done_at: datetime | None
    order_id: UUID | None
    order_no: str | None
    created_at: datetime
    version: int
    allowed_actions: list[TaskAction]
