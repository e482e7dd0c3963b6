from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from seamport.core.actor import Language
from seamport.core.changes import publish_change
from seamport.core.models import RecordType
from seamport.core.push import Push, PushTarget, queue_push
from seamport.core.schemas import encode_params
from seamport.identity.models import User
from seamport.notifications.models import Notification, NotificationKind
from seamport.notifications.texts import render_notification


def notify_users(
    session: Session,
    company_id: UUID,
    user_ids: Iterable[UUID],
    *,
    kind: NotificationKind,
    code: str,
    params: Mapping[str, object],
    ref_type: RecordType,
    ref_id: UUID,
    sender_id: UUID | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Store and push one notification per active user. A user who already has `deduplication_key` is skipped."""
    notifications = [
        Notification(
            company_id=company_id,
            user_id=user_id,
            kind=kind,
            code=code,
            params=encode_params(params),
            ref_type=ref_type,
            ref_id=ref_id,
            sender_id=sender_id,
            deduplication_key=deduplication_key,
        )
        for user_id in set(user_ids)
    ]
    store_notifications(session, notifications)


def store_notifications(session: Session, notifications: Iterable[Notification]) -> int:
    """Insert and push `notifications`, except duplicates and those of deactivated users. Return the number stored."""
    candidates = list(notifications)
    if not candidates:
        return 0
    languages = _get_active_user_languages(session, {notification.user_id for notification in candidates})
    rows = [notification.model_dump() for notification in candidates if notification.user_id in languages]
    if not rows:
        return 0
    statement = insert(Notification).on_conflict_do_nothing().returning(col(Notification.id))
    stored_ids = set(session.connection().execute(statement, rows).scalars())
    for notification in candidates:
        if notification.id in stored_ids:
            _announce_notification(session, notification, languages[notification.user_id])
    return len(stored_ids)


def _get_active_user_languages(session: Session, user_ids: set[UUID]) -> dict[UUID, Language]:
    statement = select(User).where(col(User.id).in_(user_ids), col(User.active))
    return {user.id: user.language for user in session.exec(statement)}


def _announce_notification(session: Session, notification: Notification, language: Language) -> None:
    publish_change(session, notification.company_id, "notifications", [notification.id], user_id=notification.user_id)
    rendered = render_notification(notification.code, notification.params, language)
    target = PushTarget.from_row(notification, notification_id=notification.id)
    queue_push(session, Push(notification.user_id, rendered.title, rendered.text, target))
