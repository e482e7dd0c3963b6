from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from seamport.core.pagination import ListQuery, Page
from seamport.core.schemas import (
    BusinessDate,
    CreateSchema,
    LongText,
    NamedReference,
    RequiredLongText,
    RequiredText,
    Schema,
    UpdateSchema,
)
from seamport.follow_up.models import MilestoneCode, MilestoneStatus
from seamport.sales_orders.schemas import OrderReference


class MilestoneAction(StrEnum):
    COMPLETE = "complete"
    RESCHEDULE = "reschedule"
    SKIP = "skip"
    REOPEN = "reopen"
    EDIT = "edit"


class MilestoneCreate(CreateSchema):
    order_id: UUID
    name: RequiredText
    planned_date: BusinessDate
    owner_id: UUID | None = Field(default=None, description="Defaults to the order's owner.")
    is_critical: bool = False
    note: LongText = ""


class MilestoneUpdate(UpdateSchema):
    owner_id: UUID | None = None
    note: LongText | None = None


class MilestoneCompletion(Schema):
    completed_date: BusinessDate | None = Field(default=None, description="Defaults to today.")
    note: LongText | None = None


class MilestoneReschedule(Schema):
    planned_date: BusinessDate
    reason: RequiredLongText


class MilestoneRead(Schema):
    id: UUID
    version: int
    order_id: UUID
    code: MilestoneCode
    name: str
    status: MilestoneStatus
    has_manual_status: bool
    is_critical: bool
    owner: NamedReference
    baseline_date: date
    planned_date: date
    completed_date: date | None
    due_in_days: int | None = Field(description="Negative when overdue. Null unless the milestone is open.")
    reschedule_reason: str
    note: str
    allowed_actions: list[MilestoneAction]


class WorklistPeriod(StrEnum):
    OVERDUE = "overdue"
    TODAY = "today"
    WEEK = "week"


class WorklistQuery(ListQuery):
    period: list[WorklistPeriod] = Field(
        default=list(WorklistPeriod), description="`week` is the six days after today."
    )
    owner_id: UUID | None = None


class WorklistItem(MilestoneRead):
    order: OrderReference


class WorklistCounts(Schema):
    overdue: int
    today: int
    week: int


class Worklist(Page[WorklistItem]):
    counts: WorklistCounts = Field(description="Counts every period, whichever ones `period` selects.")
