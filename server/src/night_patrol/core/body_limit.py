"""Limits request bodies. Starlette's own limit replies in plain text, without the limit's value."""

from fastapi import Request
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from night_patrol.core.errors import ApiError

MAX_JSON_BODY_BYTES = 1024 * 1024
SCOPE_KEY = "night_patrol.max_body_bytes"


def set_body_limit(request: Request, max_body_bytes: int) -> None:
    """Replace the JSON limit for a route that reads its own body. Call it before reading."""
    request.scope[SCOPE_KEY] = max_body_bytes


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        def enforce_body_limit(size_bytes: int) -> None:
            max_body_bytes = scope.get(SCOPE_KEY, MAX_JSON_BODY_BYTES)
            if size_bytes > max_body_bytes:
                raise ApiError(413, "body_too_large", f"body exceeds {max_body_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if received_bytes == 0:
                enforce_body_limit(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            enforce_body_limit(received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
