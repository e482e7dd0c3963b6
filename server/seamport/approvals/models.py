from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from seamport.core.models import Record, RecordType, build_enum_type


class ApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class Approval(Record, table=True):
    """A request to approve an order, an amendment or a purchase order. `created_by_id` is the requester."""

    __tablename__ = "approvals"
    __table_args__ = (Index(None, "company_id", "status", "created_at"),)

    entity_type: RecordType = Field(sa_type=build_enum_type(RecordType))
    entity_id: UUID = Field(index=True)
    # The document as it was submitted.
    document_no: str
    party_name: str
    currency: str
    amount: Decimal
    base_amount: Decimal
    status: ApprovalStatus = Field(default=ApprovalStatus.PENDING, sa_type=build_enum_type(ApprovalStatus))
    approver_id: UUID | None = Field(default=None, foreign_key="users.id")
    decided_at: datetime | None = None
    comment: str | None = None
