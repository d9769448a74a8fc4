"""Request size limits. Starlette's own middleware responds in plain text, not with ErrorBody."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dirhami.domain.input_limits import MAX_IMAGE_BYTES, MAX_JSON_BODY_BYTES

MULTIPART_OVERHEAD_BYTES = 16 * 1024


def get_max_body_bytes(path: str) -> int:
    return MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES if path == "/media" else MAX_JSON_BODY_BYTES


def check_body_size(byte_count: int, max_body_bytes: int) -> None:
    # FastAPI turns any other exception raised while it reads a body into a 400.
    if byte_count > max_body_bytes:
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"body exceeds max_body_bytes={max_body_bytes}"
        )


class BodyLimitMiddleware:
    """Rejects a declared length before reading, and a chunked body once it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        max_body_bytes = get_max_body_bytes(scope["path"])
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(declared_byte_count, max_body_bytes)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count, max_body_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
