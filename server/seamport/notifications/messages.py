"""Messages between two colleagues. Each one also reaches the recipient's message centre as a notification."""

from uuid import UUID

from sqlalchemy import ColumnElement, case
from sqlmodel import Session, col, func, select

from seamport.core.actor import Actor
from seamport.core.changes import publish_change
from seamport.core.errors import NotFoundError, RuleError
from seamport.core.models import RecordType
from seamport.core.pagination import ListQuery, Page, paginate
from seamport.core.records import find_replayed_record, get_record, get_records, insert_record, select_records
from seamport.core.schemas import NamedReference
from seamport.core.search import match_search
from seamport.identity.models import User
from seamport.identity.service import get_active_user
from seamport.notifications.inbox import mark_notifications_read
from seamport.notifications.models import Message, Notification, NotificationKind
from seamport.notifications.schemas import ConversationRead, MessageCreate, MessageRead
from seamport.notifications.service import notify_users


def build_message_read(message: Message) -> MessageRead:
    return MessageRead.from_row(message, sender_id=message.created_by_id, at=message.created_at)


def send_message(session: Session, actor: Actor, request: MessageCreate) -> Message:
    if message := find_replayed_record(session, actor, Message, request.id):
        return message
    if request.recipient_id == actor.user_id:
        raise RuleError("message_to_self", "recipientId must name another user", field="recipientId")
    get_active_user(session, actor, request.recipient_id, field="recipientId")
    message = insert_record(session, actor, Message, **request.model_dump())
    for user_id in (actor.user_id, message.recipient_id):
        publish_change(session, actor.company_id, "messages", [message.id], user_id=user_id)
    notify_users(
        session,
        actor.company_id,
        [message.recipient_id],
        kind=NotificationKind.MESSAGE,
        code="message",
        params={"userName": actor.name, "text": message.text},
        ref_type=RecordType.MESSAGE,
        ref_id=message.id,
        sender_id=actor.user_id,
    )
    return message


def get_message(session: Session, actor: Actor, message_id: UUID) -> Message:
    message = get_record(session, actor, Message, message_id)
    if actor.user_id not in (message.created_by_id, message.recipient_id):
        raise NotFoundError("not_found", f"Message {message_id} was not found")
    return message


def _match_direction(sender_id: UUID, recipient_id: UUID) -> ColumnElement[bool]:
    return (col(Message.created_by_id) == sender_id) & (col(Message.recipient_id) == recipient_id)


def list_conversation_messages(
    session: Session, actor: Actor, colleague_id: UUID, query: ListQuery
) -> Page[MessageRead]:
    get_record(session, actor, User, colleague_id)
    statement = select_records(actor, Message).where(
        _match_direction(actor.user_id, colleague_id) | _match_direction(colleague_id, actor.user_id),
        match_search(query.search, col(Message.text)),
    )
    sort_columns = (col(Message.created_at), col(Message.id))
    messages, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    return Page(items=[build_message_read(message) for message in messages], next_cursor=next_cursor)


def list_conversations(session: Session, actor: Actor, query: ListQuery) -> Page[ConversationRead]:
    """Return one row per colleague, the most recent conversation first. `query.search` matches the name."""
    is_sent = col(Message.created_by_id) == actor.user_id
    colleague_id = case((is_sent, col(Message.recipient_id)), else_=col(Message.created_by_id))
    last_message_ids = (
        select(Message.id)
        .join(User, col(User.id) == colleague_id)
        .where(is_sent | (col(Message.recipient_id) == actor.user_id), match_search(query.search, col(User.name)))
        .distinct(col(User.id))
        .order_by(col(User.id), col(Message.created_at).desc())
        .correlate(None)
    )
    statement = select_records(actor, Message).where(col(Message.id).in_(last_message_ids))
    sort_columns = (col(Message.created_at), col(Message.id))
    messages, next_cursor = paginate(session, statement, query, sort_columns, descending=True)

    messages_by_colleague = {
        message.recipient_id if message.created_by_id == actor.user_id else message.created_by_id: message
        for message in messages
    }
    colleagues = get_records(session, actor, User, messages_by_colleague)
    unread_counts = _count_unread_by_sender(session, actor)
    items = [
        ConversationRead(
            colleague=NamedReference.model_validate(colleagues[user_id]),
            last_message=build_message_read(message),
            unread_count=unread_counts.get(user_id, 0),
        )
        for user_id, message in messages_by_colleague.items()
    ]
    return Page(items=items, next_cursor=next_cursor)


def _count_unread_by_sender(session: Session, actor: Actor) -> dict[UUID | None, int]:
    statement = (
        select(col(Notification.sender_id), func.count())
        .where(Notification.user_id == actor.user_id, ~col(Notification.read))
        .group_by(col(Notification.sender_id))
    )
    return dict(session.exec(statement).all())


def mark_conversation_read(session: Session, actor: Actor, colleague_id: UUID) -> None:
    get_record(session, actor, User, colleague_id)
    mark_notifications_read(session, actor, col(Notification.sender_id) == colleague_id)
