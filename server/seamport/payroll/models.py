import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from seamport.core.decimals import ZERO
from seamport.core.models import CompanyRow, Record, build_enum_type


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


class PayrollItem(CompanyRow, table=True):
    """An output record that a run holds. Once the run is no longer a draft, the record cannot be voided."""

    __tablename__ = "payroll_items"
    __table_args__ = (Index(None, "run_id", "worker_id"),)

    run_id: UUID = Field(foreign_key="payroll_runs.id")
    # Unique, so that no output record is paid twice.
    production_record_id: UUID = Field(foreign_key="production_records.id", unique=True)
    worker_id: UUID = Field(foreign_key="workers.id")
    pieces: int
    amount: Decimal
