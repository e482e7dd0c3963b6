"""The signed-in user's alert centre and message centre."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlmodel import Session, col, func, update
from sqlmodel.sql.expression import SelectOfScalar

from seamport.core.actor import Actor
from seamport.core.changes import publish_change
from seamport.core.errors import NotFoundError
from seamport.core.pagination import paginate
from seamport.core.records import count_rows, select_records
from seamport.core.search import match_search
from seamport.notifications.models import Notification, NotificationKind
from seamport.notifications.schemas import NotificationPage, NotificationQuery, NotificationRead
from seamport.notifications.texts import render_notification


def select_own_notifications(actor: Actor) -> SelectOfScalar[Notification]:
    return select_records(actor, Notification).where(Notification.user_id == actor.user_id)


def build_notification_read(actor: Actor, notification: Notification) -> NotificationRead:
    rendered = render_notification(notification.code, notification.params, actor.language)
    return NotificationRead.from_row(notification, title=rendered.title, text=rendered.text)


def list_notifications(
    session: Session, actor: Actor, kinds: Collection[NotificationKind], query: NotificationQuery
) -> NotificationPage:
    centre = select_own_notifications(actor).where(col(Notification.kind).in_(kinds))
    param_values = cast(func.jsonb_path_query_array(Notification.params, cast("$.*", JSONPATH)), Text)
    statement = centre.where(match_search(query.search, param_values))
    if query.kind:
        statement = statement.where(Notification.kind == query.kind)
    if query.read is not None:
        statement = statement.where(Notification.read == query.read)
    sort_columns = (col(Notification.at), col(Notification.id))
    notifications, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    return NotificationPage(
        items=[build_notification_read(actor, notification) for notification in notifications],
        next_cursor=next_cursor,
        unread_count=count_rows(session, centre.where(~col(Notification.read))),
    )


def mark_notification_read(session: Session, actor: Actor, notification_id: UUID) -> NotificationRead:
    notification = session.exec(select_own_notifications(actor).where(Notification.id == notification_id)).first()
    if notification is None:
        raise NotFoundError("not_found", f"Notification {notification_id} was not found")
    notification.read = True
    publish_change(session, actor.company_id, "notifications", [notification.id], user_id=actor.user_id)
    return build_notification_read(actor, notification)


def mark_notifications_read(session: Session, actor: Actor, condition: ColumnElement[bool]) -> None:
    """Mark the unread notifications of `actor` that match `condition` as read."""
    is_unread = (col(Notification.user_id) == actor.user_id) & ~col(Notification.read)
    if session.exec(update(Notification).where(is_unread, condition).values(read=True)).rowcount:
        publish_change(session, actor.company_id, "notifications", user_id=actor.user_id)
