from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from seamport.core.clock import get_now
from seamport.core.models import CompanyRow, Record, RecordType, build_enum_type


class NotificationKind(StrEnum):
    LOW_STOCK = "low_stock"
    SHIP_DATE = "ship_date"
    MILESTONE_OVERDUE = "milestone_overdue"
    LC_EXPIRY = "lc_expiry"
    CUSTOMS_EXPIRY = "customs_expiry"
    APPROVAL = "approval"
    TASK = "task"
    MESSAGE = "message"


# The message centre lists these kinds; the alert centre lists all others.
MESSAGE_KINDS = frozenset({NotificationKind.APPROVAL, NotificationKind.TASK, NotificationKind.MESSAGE})
ALERT_KINDS = frozenset(NotificationKind) - MESSAGE_KINDS


class Notification(CompanyRow, table=True):
    """Stored as `code` and `params`, and rendered in the reader's language."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "at", "id"),
        Index(None, "user_id", "read", "kind"),
        UniqueConstraint("user_id", "deduplication_key"),
    )

    user_id: UUID = Field(foreign_key="users.id")
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    code: str
    params: dict[str, Any] = Field(sa_type=JSONB)
    ref_type: RecordType = Field(sa_type=build_enum_type(RecordType))
    ref_id: UUID
    # The colleague who wrote it, for the kind `message`.
    sender_id: UUID | None = Field(default=None, foreign_key="users.id")
    deduplication_key: str | None = None
    read: bool = False
    at: datetime = Field(default_factory=get_now)


class Message(Record, table=True):
    """A message between two colleagues. `created_by_id` is the sender."""

    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "created_by_id", "recipient_id", "created_at"),
        Index(None, "recipient_id", "created_by_id", "created_at"),
    )

    recipient_id: UUID = Field(foreign_key="users.id")
    text: str


class PushDevice(SQLModel, table=True):
    """An installation of the app that displays notifications. It belongs to the user who registered it last."""

    __tablename__ = "push_devices"

    token: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    registered_at: datetime
