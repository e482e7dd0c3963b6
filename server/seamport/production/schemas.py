import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from seamport.core.decimals import DecimalString
from seamport.core.pagination import ListQuery
from seamport.core.schemas import BusinessDate, CreateSchema, PositivePieces, RequiredText, Schema
from seamport.production.processes import normalize_process
from seamport.sales_orders.schemas import OrderReference

Process = Annotated[RequiredText, AfterValidator(normalize_process)]


class ProductionRecordCreate(CreateSchema):
    order_id: UUID
    workshop_id: UUID
    worker_id: UUID | None = Field(default=None, description="Output without a worker earns no wages.")
    process: Process
    qty: PositivePieces
    date: BusinessDate
    allow_excess: bool = Field(
        default=True, description="If false, refuse a record that takes the process above the order's maxQty."
    )


class ProductionRecordAction(StrEnum):
    VOID = "void"


class ProductionRecordRead(Schema):
    id: UUID
    order_id: UUID
    order_no: str
    workshop_id: UUID
    workshop_name: str
    worker_id: UUID | None
    worker_name: str | None
    process: str
    qty: int
    date: dt.date
    piece_rate: DecimalString | None = Field(description="Null except for admin and finance.")
    created_at: dt.datetime
    created_by_name: str
    voided_at: dt.datetime | None
    void_reason: str | None
    is_in_approved_payroll: bool
    allowed_actions: list[ProductionRecordAction]


class OutputFilter(Schema):
    order_id: UUID | None = None
    workshop_id: UUID | None = None
    worker_id: UUID | None = None
    start_date: BusinessDate | None = None
    end_date: BusinessDate | None = None


class ProductionRecordQuery(ListQuery, OutputFilter):
    pass


class ProgressGrouping(StrEnum):
    ORDER = "order"
    WORKSHOP = "workshop"
    WORKER = "worker"


class ProgressQuery(OutputFilter):
    group_by: ProgressGrouping = ProgressGrouping.ORDER


class ProcessProgress(Schema):
    process: str
    qty: int
    progress_pct: DecimalString


class ProgressItem(Schema):
    id: UUID
    name: str = Field(description="The order number, workshop name or worker name.")
    order: OrderReference | None = Field(default=None, description="Set when grouped by order.")
    workshop_name: str | None = Field(default=None, description="Set when grouped by worker.")
    order_qty: int = Field(description="The ordered pieces; for a workshop or worker, of every order worked on.")
    output_qty: int = Field(description="The sum over all processes.")
    finished_qty: int
    progress_pct: DecimalString
    processes: list[ProcessProgress]


class ProgressList(Schema):
    items: list[ProgressItem]


class DailyOutput(Schema):
    date: dt.date
    output_qty: int
    finished_qty: int


class DailyOutputList(Schema):
    items: list[DailyOutput] = Field(description="The days with output, oldest first.")


class OrderProductionRead(Schema):
    order: OrderReference
    max_qty: int = Field(description="The ordered pieces plus tolerance, rounded down.")
    finished_qty: int
    progress_pct: DecimalString
    processes: list[ProcessProgress]
    last_output_date: dt.date | None
    can_record: bool = Field(description="Whether the signed-in user can record output on the order.")
    ended_date: dt.date | None = Field(description="The latest date that a closed or cancelled order accepts.")
