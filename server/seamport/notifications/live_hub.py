"""Forwards PostgreSQL notifications to the WebSockets of this worker."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from pydantic import TypeAdapter, ValidationError

from seamport.core.changes import LIVE_CHANNEL, ChangeEnvelope
from seamport.core.database import CONNECT_TIMEOUT_SECONDS
from seamport.core.settings import DatabaseSettings
from seamport.notifications.live_events import LiveEvent, PushEnvelope, ResyncEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# TCP keepalives detect a database host that vanished without closing the idle LISTEN connection.
KEEPALIVE_SECONDS = 15
MAX_QUEUED_EVENTS = 500
ENVELOPE_ADAPTER: TypeAdapter[ChangeEnvelope | PushEnvelope] = TypeAdapter(ChangeEnvelope | PushEnvelope)


@dataclass(eq=False)
class Subscription:
    company_id: UUID
    user_id: UUID
    push_token: str | None
    events: asyncio.Queue[LiveEvent] = field(default_factory=asyncio.Queue)

    def is_recipient(self, envelope: ChangeEnvelope | PushEnvelope) -> bool:
        if isinstance(envelope, PushEnvelope):
            return (envelope.user_id, envelope.push_token) == (self.user_id, self.push_token)
        return envelope.company_id == self.company_id and envelope.user_id in (None, self.user_id)

    def enqueue_event(self, event: LiveEvent) -> None:
        """Queue `event`. The backlog of a client that does not keep up is replaced by one resync."""
        if self.events.qsize() >= MAX_QUEUED_EVENTS:
            while not self.events.empty():
                self.events.get_nowait()
            self.events.put_nowait(ResyncEvent())
        self.events.put_nowait(event)


class LiveHub:
    def __init__(self, settings: DatabaseSettings) -> None:
        self._database_url = settings.database_url
        self._subscriptions: set[Subscription] = set()
        self._is_listening = False

    @contextmanager
    def subscribe(self, subscription: Subscription) -> Iterator[None]:
        """Deliver events to `subscription` during the block. A resync marks the point from which none is missed."""
        self._subscriptions.add(subscription)
        if self._is_listening:
            subscription.enqueue_event(ResyncEvent())
        try:
            yield
        finally:
            self._subscriptions.remove(subscription)

    async def listen(self) -> None:
        """Forward notifications until cancelled, and reconnect whenever the connection is lost."""
        while True:
            try:
                await self._forward_notifications()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", error)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        )
        async with connection:
            await connection.execute(f"LISTEN {LIVE_CHANNEL}")
            self._is_listening = True
            for subscription in self._subscriptions:
                subscription.enqueue_event(ResyncEvent())
            async for notification in connection.notifies():
                self._dispatch_payload(notification.payload)

    def _dispatch_payload(self, payload: str) -> None:
        try:
            envelope = ENVELOPE_ADAPTER.validate_json(payload)
        except ValidationError:
            # During a rolling deployment, a newer worker may send a payload that this one does not know.
            logger.warning("Ignored a payload of an unknown format on channel %s", LIVE_CHANNEL)
            return
        for subscription in self._subscriptions:
            if subscription.is_recipient(envelope):
                subscription.enqueue_event(envelope.event)
