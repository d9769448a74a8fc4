"""One log event per request, and the response to an unexpected exception."""

import time
from http import HTTPStatus

import structlog
from fastapi import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dirhami.database.connection import is_database_unavailable
from dirhami.errors import ErrorBody, ErrorCode
from dirhami.logs import describe_error
from dirhami.web.error_handlers import create_error_response

logger = structlog.get_logger()


def create_failure_response(error: Exception) -> Response:
    if is_database_unavailable(error):
        body = ErrorBody(code=ErrorCode.UNAVAILABLE, message="database is unavailable")
        return create_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body)
    body = ErrorBody(code=ErrorCode.INTERNAL, message="unexpected server error")
    return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


class RequestLogMiddleware:
    """Exceptions end here, because uvicorn would log their messages, which may quote user input."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        except Exception as error:
            logger.error("request_failed", **describe_error(error))
            # After a partial response, uvicorn closes the connection instead.
            if status_code is None:
                await create_failure_response(error)(scope, receive, send_and_record_status)
        logger.info(
            "request",
            operation_id=getattr(scope.get("route"), "operation_id", None),
            status_code=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
