"""Rejects an oversized request body before it is read into memory."""

from http import HTTPStatus

from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from quadrat.photos.schemas import MAX_PHOTO_BYTES

MAX_BODY_BYTES = 8 * 1024 * 1024
MAX_SIGN_IN_BODY_BYTES = 16 * 1024
MULTIPART_OVERHEAD_BYTES = 4 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        max_bytes = get_body_limit(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def get_body_limit(path: str) -> int:
    if path.endswith("/photos"):
        return MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_SIGN_IN_BODY_BYTES if "/auth/" in path else MAX_BODY_BYTES


def check_body_size(byte_count: int, max_bytes: int) -> None:
    # FastAPI converts any other exception that is raised while it reads a body to a 400.
    if byte_count > max_bytes:
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"body exceeds {max_bytes} bytes")
