from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from seamport.approvals.models import ApprovalStatus
from seamport.core.decimals import DecimalString
from seamport.core.models import RecordType
from seamport.core.pagination import ListQuery
from seamport.core.schemas import LongText, Schema


class ApprovalAction(StrEnum):
    DECIDE = "decide"
    WITHDRAW = "withdraw"


class ApprovalScope(StrEnum):
    REQUESTED = "requested"
    RECEIVED = "received"


class ApprovalQuery(ListQuery):
    status: ApprovalStatus | None = None
    scope: ApprovalScope | None = None


class ApprovalDecision(Schema):
    decision: Literal["approved", "rejected"]
    comment: LongText | None = None


class ApprovalSummary(Schema):
    """The state of a document's latest approval, for every reader of the document."""

    id: UUID
    status: ApprovalStatus
    requested_by: UUID
    requester_name: str
    approver_id: UUID | None
    approver_name: str | None
    comment: str | None
    created_at: datetime
    decided_at: datetime | None
    allowed_actions: list[ApprovalAction]


class ApprovalRead(ApprovalSummary):
    entity_type: Literal[RecordType.ORDER, RecordType.AMENDMENT, RecordType.PURCHASE_ORDER]
    entity_id: UUID
    document_no: str
    party_name: str
    currency: str
    amount: DecimalString | None
    base_amount: DecimalString | None
