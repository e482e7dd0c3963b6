from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from seamport.core.models import VersionedRecord


class SalesTarget(VersionedRecord, table=True):
    """A month's target, in the base currency, for a customer, a merchandiser or, with neither, the company."""

    __tablename__ = "sales_targets"
    __table_args__ = (
        CheckConstraint("customer_id IS NULL OR owner_id IS NULL", "single_scope"),
        Index(
            "uq_sales_targets_scope",
            "company_id",
            "period",
            text("coalesce(customer_id, owner_id, company_id)"),
            unique=True,
        ),
    )

    period: str
    amount: Decimal
    qty: int | None = None
    customer_id: UUID | None = Field(default=None, foreign_key="parties.id")
    owner_id: UUID | None = Field(default=None, foreign_key="users.id")
