"""The JSON frames of the `/live` WebSocket. `ChangeEvent` is in `core.changes`."""

from typing import Literal
from uuid import UUID

from seamport.core.changes import ChangeEvent
from seamport.core.push import PushTarget
from seamport.core.schemas import RequiredText, Schema


class LiveCredentials(Schema):
    """The client's first frame. The token is not in the URL, because proxies log URLs."""

    token: str
    push_token: RequiredText | None = None


class ResyncEvent(Schema):
    """Earlier changes may have been missed, so the client reloads. This is also the first frame of every socket."""

    type: Literal["resync"] = "resync"


class HeartbeatEvent(Schema):
    type: Literal["heartbeat"] = "heartbeat"


class PushEvent(Schema):
    type: Literal["push"] = "push"
    title: str
    body: str
    target: PushTarget


class PushEnvelope(Schema):
    """A NOTIFY payload for the socket that `user_id` opened with `push_token`."""

    user_id: UUID
    push_token: str
    event: PushEvent


LiveEvent = ChangeEvent | PushEvent | ResyncEvent | HeartbeatEvent
