from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from seamport.core.models import VersionedRecord


class Task(VersionedRecord, table=True):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "assignee_id", "done", "due_date"),
        Index(None, "created_by_id", "done", "due_date"),
        Index(None, "company_id", "done", "due_date"),
    )

    title: str
    notes: str = ""
    assignee_id: UUID = Field(foreign_key="users.id")
    due_date: date
    done: bool = False
    done_at: datetime | None = None
    order_id: UUID | None = Field(default=None, foreign_key="sales_orders.id", index=True)
