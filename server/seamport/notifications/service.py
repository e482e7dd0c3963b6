from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from seamport.core.models import RecordType
from seamport.core.schemas import encode_params
from seamport.notifications.models import Notification, NotificationKind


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
    """Store one notification per user. A user who already has one with `deduplication_key` is skipped."""
    rows = [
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
        ).model_dump()
        for user_id in set(user_ids)
    ]
    if rows:
        session.exec(insert(Notification).values(rows).on_conflict_do_nothing())
