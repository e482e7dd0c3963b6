import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from seamport.core.models import VoidableRecord

CUTTING_PROCESS = "cutting"
SEWING_PROCESS = "sewing"
FINAL_PROCESS = "packing"
# In the order that a garment passes through them. Any other process name is accepted too.
STANDARD_PROCESSES = (CUTTING_PROCESS, SEWING_PROCESS, "washing", "pressing", FINAL_PROCESS)


class ProductionRecord(VoidableRecord, table=True):
    __tablename__ = "production_records"
    __table_args__ = (
        # Progress and labour cost are summed from this index alone.
        Index(None, "order_id", "process", postgresql_include=["company_id", "qty", "piece_rate", "date", "voided_at"]),
        Index(None, "company_id", "date", "created_at", "id"),
        Index(None, "workshop_id", "date"),
        Index(None, "worker_id", "date"),
        Index(
            "ix_production_records_held",
            "payroll_run_id",
            "date",
            "id",
            postgresql_where=text("payroll_run_id IS NOT NULL"),
        ),
        # What the next payroll run collects.
        Index(
            "ix_production_records_unheld",
            "company_id",
            "date",
            postgresql_where=text("payroll_run_id IS NULL AND worker_id IS NOT NULL AND voided_at IS NULL"),
        ),
    )

    order_id: UUID = Field(foreign_key="sales_orders.id")
    workshop_id: UUID = Field(foreign_key="workshops.id")
    worker_id: UUID | None = Field(default=None, foreign_key="workers.id")
    process: str
    qty: int
    date: dt.date
    # The worker's rate at entry; zero for an outside factory and for output without a worker.
    piece_rate: Decimal
    # The run that holds the record. Once that run is no longer a draft, the record cannot be voided.
    payroll_run_id: UUID | None = Field(default=None, foreign_key="payroll_runs.id")
