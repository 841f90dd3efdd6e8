"""ASGI middleware that applies to every route."""

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 1024 * 1024


class BodyLimitMiddleware:
    """Stop reading a body as soon as its declared or received length exceeds MAX_BODY_BYTES.

    Starlette's RequestBodyLimitMiddleware answers in plain text, not in the API's error format.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_length(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_length(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def check_body_length(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI's body parser turns any other exception type into a 400.
        raise HTTPException(413, f"The request body exceeds {MAX_BODY_BYTES} bytes.")


class NoStoreMiddleware:
    """Keep responses out of HTTP caches: they hold tokens, and every idle poll has one URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).append("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_header)
