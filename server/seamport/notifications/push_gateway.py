"""The production push gateway. It delivers over the `/live` WebSocket, so it does not wake a closed app."""

from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from seamport.core.changes import notify_workers
from seamport.core.clock import get_now
from seamport.core.database import Database
from seamport.core.push import PushTarget
from seamport.core.settings import DatabaseSettings
from seamport.notifications.live_events import PushEnvelope, PushEvent
from seamport.notifications.models import PushDevice

POOL_SIZE = 2
MAX_DEVICES_PER_USER = 10
# Keeps the NOTIFY payload under 8,000 bytes. The centres show the full text.
MAX_BODY_LENGTH = 200


class WebSocketPushGateway:
    def __init__(self, settings: DatabaseSettings) -> None:
        # A separate pool, so that a burst of pushes does not delay requests.
        self._database = Database(DatabaseSettings(database_url=settings.database_url, database_pool_size=POOL_SIZE))

    async def register(self, user_id: UUID, token: str) -> None:
        async with self._database.open_transaction() as session:
            await run_in_threadpool(_save_device, session, user_id, token)

    async def send(self, user_id: UUID, title: str, body: str, target: PushTarget) -> None:
        if len(body) > MAX_BODY_LENGTH:
            body = body[: MAX_BODY_LENGTH - 1] + "…"
        async with self._database.open_transaction() as session:
            await run_in_threadpool(_notify_devices, session, user_id, PushEvent(title=title, body=body, target=target))


def _save_device(session: Session, user_id: UUID, token: str) -> None:
    values = {"user_id": user_id, "registered_at": get_now()}
    statement = insert(PushDevice).values(token=token, **values)
    session.exec(statement.on_conflict_do_update(index_elements=["token"], set_=values))


def _notify_devices(session: Session, user_id: UUID, event: PushEvent) -> None:
    statement = select(PushDevice.token).where(PushDevice.user_id == user_id)
    tokens = session.exec(statement.order_by(col(PushDevice.registered_at).desc()).limit(MAX_DEVICES_PER_USER))
    notify_workers(session, [PushEnvelope(user_id=user_id, push_token=token, event=event) for token in tokens])
