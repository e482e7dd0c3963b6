from datetime import datetime
from uuid import UUID

from seamport.core.models import RecordType
from seamport.core.pagination import ListQuery, Page
from seamport.core.schemas import CreateSchema, NamedReference, RequiredLongText, Schema
from seamport.notifications.models import NotificationKind


class NotificationQuery(ListQuery):
    kind: NotificationKind | None = None
    read: bool | None = None


class NotificationRead(Schema):
    id: UUID
    user_id: UUID
    kind: NotificationKind
    title: str
    text: str
    ref_type: RecordType
    ref_id: UUID
    sender_id: UUID | None
    read: bool
    at: datetime


class NotificationPage(Page[NotificationRead]):
    # Counts the whole centre, whatever the filters.
    unread_count: int


class MessageCreate(CreateSchema):
    recipient_id: UUID
    text: RequiredLongText


class MessageRead(Schema):
    id: UUID
    sender_id: UUID
    recipient_id: UUID
    text: str
    at: datetime


class ConversationRead(Schema):
    colleague: NamedReference
    last_message: MessageRead
    unread_count: int
