"""The interface to push delivery. A transaction queues its pushes, and they are sent after it commits."""

import logging
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlmodel import Session

from seamport.core.models import RecordType
from seamport.core.schemas import Schema

logger = logging.getLogger(__name__)


class PushTarget(Schema):
    """What a tap on the push opens."""

    notification_id: UUID
    kind: str
    ref_type: RecordType
    ref_id: UUID
    sender_id: UUID | None


@dataclass(frozen=True)
class Push:
    user_id: UUID
    title: str
    body: str
    target: PushTarget


class PushGateway(Protocol):
    async def register(self, user_id: UUID, token: str) -> None:
        """Deliver the pushes of `user_id` to the device `token`, and no longer those of its previous user."""

    async def send(self, user_id: UUID, title: str, body: str, target: PushTarget) -> None:
        """Deliver one push to the devices of `user_id`."""


def get_queued_pushes(session: Session) -> list[Push]:
    pushes: list[Push] = session.info.setdefault("pushes", [])
    return pushes


def queue_push(session: Session, push: Push) -> None:
    get_queued_pushes(session).append(push)


async def send_pushes(gateway: PushGateway, pushes: Iterable[Push]) -> None:
    """Send `pushes`. A failure is logged and not retried, because the notification is stored."""
    for push in pushes:
        try:
            await gateway.send(push.user_id, push.title, push.body, push.target)
        except Exception:
            logger.exception("Push delivery to user %s failed", push.user_id)
