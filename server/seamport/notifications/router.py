from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel import col

from seamport.core.database import SessionDep
from seamport.core.pagination import ListQuery, Page
from seamport.identity.dependencies import CurrentActor
from seamport.notifications import inbox, messages
from seamport.notifications.models import ALERT_KINDS, MESSAGE_KINDS, Notification
from seamport.notifications.schemas import (
    ConversationRead,
    MessageCreate,
    MessageRead,
    NotificationPage,
    NotificationQuery,
    NotificationRead,
)

router = APIRouter(tags=["notifications"])


@router.get("/alerts")
def list_alerts(
    session: SessionDep, actor: CurrentActor, query: Annotated[NotificationQuery, Query()]
) -> NotificationPage:
    return inbox.list_notifications(session, actor, ALERT_KINDS, query)


@router.post("/alerts/read-all", status_code=204)
def mark_all_alerts_read(session: SessionDep, actor: CurrentActor) -> None:
    inbox.mark_notifications_read(session, actor, col(Notification.kind).in_(ALERT_KINDS))


@router.get("/messages")
def list_messages(
    session: SessionDep, actor: CurrentActor, query: Annotated[NotificationQuery, Query()]
) -> NotificationPage:
    """List the messages, approval notices and task notices that the user received."""
    return inbox.list_notifications(session, actor, MESSAGE_KINDS, query)


@router.post("/messages/read-all", status_code=204)
def mark_all_messages_read(session: SessionDep, actor: CurrentActor) -> None:
    inbox.mark_notifications_read(session, actor, col(Notification.kind).in_(MESSAGE_KINDS))


@router.post("/notifications/{id}/read")
def mark_notification_read(session: SessionDep, actor: CurrentActor, id: UUID) -> NotificationRead:
    """Mark one item of `GET /alerts` or `GET /messages` as read."""
    return inbox.mark_notification_read(session, actor, id)


@router.post("/messages", status_code=201)
def send_message(session: SessionDep, actor: CurrentActor, body: MessageCreate) -> MessageRead:
    return messages.build_message_read(messages.send_message(session, actor, body))


@router.get("/messages/{id}")
def get_message(session: SessionDep, actor: CurrentActor, id: UUID) -> MessageRead:
    return messages.build_message_read(messages.get_message(session, actor, id))


@router.get("/conversations")
def list_conversations(
    session: SessionDep, actor: CurrentActor, query: Annotated[ListQuery, Query()]
) -> Page[ConversationRead]:
    return messages.list_conversations(session, actor, query)


@router.get("/conversations/{id}/messages")
def list_conversation_messages(
    session: SessionDep, actor: CurrentActor, id: UUID, query: Annotated[ListQuery, Query()]
) -> Page[MessageRead]:
    """List the messages exchanged with the user `id`, newest first."""
    return messages.list_conversation_messages(session, actor, id, query)


@router.post("/conversations/{id}/read", status_code=204)
def mark_conversation_read(session: SessionDep, actor: CurrentActor, id: UUID) -> None:
    messages.mark_conversation_read(session, actor, id)
