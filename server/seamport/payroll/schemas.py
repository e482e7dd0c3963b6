import datetime as dt
from enum import StrEnum
from uuid import UUID

from seamport.core.decimals import DecimalString
from seamport.core.pagination import ListQuery
from seamport.core.schemas import BusinessDate, CreateSchema, Period, Schema
from seamport.payroll.models import PayrollStatus


class PayrollAction(StrEnum):
    RECOMPUTE = "recompute"
    APPROVE = "approve"
    DELETE = "delete"
    PAY = "pay"


class PayrollRunCreate(CreateSchema):
    period: Period


class PayrollPayRequest(Schema):
    date: BusinessDate | None = None


class PayrollRunQuery(ListQuery):
    status: PayrollStatus | None = None


class PayrollRunRow(Schema):
    id: UUID
    run_no: str
    period: str
    status: PayrollStatus
    worker_count: int
    total_pieces: int
    total_amount: DecimalString
    approved_date: dt.date | None
    paid_date: dt.date | None


class PayrollLine(Schema):
    worker_id: UUID
    worker_name: str
    workshop_name: str
    record_count: int
    pieces: int
    amount: DecimalString


class PayrollRunRead(PayrollRunRow):
    lines: list[PayrollLine]
    payment_id: UUID | None
    allowed_actions: list[PayrollAction]


class PayrollRecordQuery(ListQuery):
    worker_id: UUID | None = None


class PayrollRecordRow(Schema):
    """An output record that a run holds."""

    id: UUID
    date: dt.date
    worker_id: UUID
    order_id: UUID
    order_no: str
    process: str
    qty: int
    piece_rate: DecimalString
    amount: DecimalString
    voided_at: dt.datetime | None
