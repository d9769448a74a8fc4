"""Conversion of every error to an ErrorBody response."""

from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from dirhami.errors import ApiError, ErrorBody, ErrorCode

MAX_FIELD_ERROR_COUNT = 100
HTTP_ERROR_CODES: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def create_error_response(status_code: int, body: ErrorBody) -> Response:
    return Response(body.model_dump_json(), status_code, media_type="application/json")


async def handle_api_error(_: Request, error: ApiError) -> Response:
    return create_error_response(error.status_code, error.body)


async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
    fields = {}
    for detail in error.errors()[:MAX_FIELD_ERROR_COUNT]:
        source, *path = detail["loc"]
        # The path of a JSON syntax error is a character offset, not a field.
        is_field_error = path and detail["type"] != "json_invalid"
        fields[".".join(map(str, path)) if is_field_error else source] = detail["msg"]
    body = ErrorBody(code=ErrorCode.VALIDATION, message="request is invalid", fields=fields)
    return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)


async def handle_http_error(_: Request, error: HTTPException) -> Response:
    """Handle the framework's own errors: routing, body size, and a body that cannot be parsed."""
    if error.status_code in HTTP_ERROR_CODES:
        body = ErrorBody(code=HTTP_ERROR_CODES[error.status_code], message=error.detail)
        return create_error_response(error.status_code, body)
    body = ErrorBody(code=ErrorCode.VALIDATION, message=error.detail)
    return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
