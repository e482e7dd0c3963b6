"""The `/live` WebSocket. It holds a database session only while it checks the token."""

import time
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from seamport.core.actor import Actor
from seamport.core.changes import ChangeEvent
from seamport.core.database import Database, DatabaseDep, PushGatewayDep
from seamport.core.dependencies import SettingsDep
from seamport.core.errors import UnauthorizedError
from seamport.core.settings import Settings
from seamport.identity.authentication import authenticate_token
from seamport.notifications.live_events import HeartbeatEvent, LiveCredentials, LiveEvent, ResyncEvent
from seamport.notifications.live_hub import LiveHub, Subscription

router = APIRouter()

CREDENTIALS_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
# Detects token expiry, which no change announces.
TOKEN_CHECK_INTERVAL_SECONDS = 300
UNAUTHORIZED_CLOSE_CODE = 4401


class TokenChecker:
    def __init__(self, database: Database, settings: Settings, token: str) -> None:
        self._database = database
        self._settings = settings
        self._token = token
        self._checked_at = time.monotonic()

    @property
    def is_due(self) -> bool:
        return time.monotonic() - self._checked_at >= TOKEN_CHECK_INTERVAL_SECONDS

    async def authenticate_user(self) -> Actor:
        """Return the token's user. Raise `UnauthorizedError` once the token is expired or revoked."""
        self._checked_at = time.monotonic()
        async with self._database.open_transaction() as session:
            return await run_in_threadpool(authenticate_token, session, self._settings, self._token)


def may_revoke_token(event: LiveEvent, subscription: Subscription) -> bool:
    if isinstance(event, ChangeEvent):
        return event.resource == "users" and (not event.ids or subscription.user_id in event.ids)
    return isinstance(event, ResyncEvent)


async def receive_credentials(websocket: WebSocket) -> LiveCredentials:
    with anyio.fail_after(CREDENTIALS_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return LiveCredentials.model_validate_json(message.get("text") or "")


async def wait_for_event(subscription: Subscription) -> LiveEvent:
    with anyio.move_on_after(HEARTBEAT_INTERVAL_SECONDS):
        return await subscription.events.get()
    return HeartbeatEvent()


async def cancel_on_disconnect(websocket: WebSocket, cancel_scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    cancel_scope.cancel()


async def forward_events(websocket: WebSocket, subscription: Subscription, token_checker: TokenChecker) -> None:
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(cancel_on_disconnect, websocket, task_group.cancel_scope)
        while True:
            event = await wait_for_event(subscription)
            if token_checker.is_due or may_revoke_token(event, subscription):
                await token_checker.authenticate_user()
            await websocket.send_text(event.model_dump_json(by_alias=True))


@router.websocket("/live")
async def stream_live_events(
    websocket: WebSocket, database: DatabaseDep, settings: SettingsDep, push_gateway: PushGatewayDep
) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    await websocket.accept()
    try:
        credentials = await receive_credentials(websocket)
        token_checker = TokenChecker(database, settings, credentials.token)
        actor = await token_checker.authenticate_user()
        if credentials.push_token:
            await push_gateway.register(actor.user_id, credentials.push_token)
        subscription = Subscription(actor.company_id, actor.user_id, credentials.push_token)
        with hub.subscribe(subscription):
            await forward_events(websocket, subscription, token_checker)
    except* UnauthorizedError:
        await close_socket(websocket, UNAUTHORIZED_CLOSE_CODE)
    except* (TimeoutError, ValidationError):
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* OperationalError:
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass


async def close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)
