"""ASGI middleware that rejects oversized request bodies before they are buffered."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from seamport.core.errors import TooLargeError

MAX_JSON_MEGABYTES = 2
MAX_UPLOAD_MEGABYTES = 15
BYTES_PER_MEGABYTE = 1024 * 1024


def validate_body_size(byte_count: int, max_megabytes: int) -> None:
    if byte_count > max_megabytes * BYTES_PER_MEGABYTE:
        raise TooLargeError(
            "body_too_large", f"The request body exceeds {max_megabytes} MB", {"maxMegabytes": max_megabytes}
        )


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        max_megabytes = MAX_UPLOAD_MEGABYTES if is_upload else MAX_JSON_MEGABYTES
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            validate_body_size(int(headers.get("content-length", 0)), max_megabytes)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            validate_body_size(received_byte_count, max_megabytes)
            return message

        await self.app(scope, receive_within_limit, send)
