import datetime as dt
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field

from seamport.core.decimals import ZERO
from seamport.core.models import Record, build_enum_type


class PayrollStatus(StrEnum):
    DRAFT = "draft"
    APPROVED = "approved"
    PAID = "paid"


class PayrollRun(Record, table=True):
    __tablename__ = "payroll_runs"
    __table_args__ = (Index(None, "company_id", "period"),)

    run_no: str
    period: str
    status: PayrollStatus = Field(default=PayrollStatus.DRAFT, sa_type=build_enum_type(PayrollStatus))
    worker_count: int = 0
    total_pieces: int = 0
    total_amount: Decimal = ZERO
    approved_date: dt.date | None = None
    paid_date: dt.date | None = None
