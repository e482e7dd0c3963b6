import datetime as dt
from uuid import UUID

from seamport.core.pagination import ListQuery
from seamport.core.schemas import BusinessDate, CreateSchema, NamedReference, RequiredLongText, Schema, UpdateSchema


class WorkLogQuery(ListQuery):
    user_id: UUID | None = None
    date: BusinessDate | None = None


class WorkLogCreate(CreateSchema):
    date: BusinessDate
    text: RequiredLongText


class WorkLogUpdate(UpdateSchema):
    text: RequiredLongText


class WorkLogRead(Schema):
    id: UUID
    user_id: UUID
    user_name: str
    date: dt.date
    text: str
    version: int


class WorkLogComparisonQuery(Schema):
    left_user_id: UUID
    left_date: BusinessDate
    right_user_id: UUID
    right_date: BusinessDate


class WorkLogSide(Schema):
    user: NamedReference
    date: dt.date
    # None if the user wrote no entry for that date.
    text: str | None
    completed_task_count: int


class WorkLogComparison(Schema):
    left: WorkLogSide
    right: WorkLogSide
