"""FastAPI dependencies. All are async, because FastAPI runs a synchronous one in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dirhami.auth.sessions import ActiveSession, authenticate_token, decode_token
from dirhami.context import AppContext
from dirhami.errors import ErrorCode, UnauthenticatedError
from dirhami.writes.idempotency import IdempotentRequest
from dirhami.writes.writer import Writer

bearer_scheme = HTTPBearer(auto_error=False)


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_client_address(request: Request) -> str:
    """Return the peer's IP address, which is unknown on a Unix socket."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def get_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "bearer token is missing")
    return credentials.credentials


async def get_restricted_session(context: Context, credentials: Credentials) -> ActiveSession:
    """Also accepts an account that is pending deletion, which may only restore or sign out."""
    return await authenticate_token(context, get_token(credentials), allow_pending_deletion=True)


RestrictedSession = Annotated[ActiveSession, Depends(get_restricted_session)]


async def get_user_id(request: Request, credentials: Credentials) -> UUID:
    # Nearly every read passes here, and a call costs less than a nested dependency.
    context = await get_context(request)
    return (await authenticate_token(context, get_token(credentials))).user_id


UserId = Annotated[UUID, Depends(get_user_id)]


async def get_token_ids(
    request: Request, credentials: Credentials
) -> AsyncIterator[tuple[UUID, UUID]]:
    """Yield the user id and session id. Writer.run checks the session when it takes the lock."""
    context, token = await get_context(request), get_token(credentials)
    try:
        yield decode_token(token, context.settings.session_secret.get_secret_value())
    except RequestValidationError:
        # An invalid request never reaches Writer.run, and 401 takes precedence over 422.
        await authenticate_token(context, token)
        raise


async def get_request_writer(
    request: Request,
    token_ids: Annotated[tuple[UUID, UUID], Depends(get_token_ids)],
    idempotency_key: Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,200}$")],
    database_epoch: Annotated[UUID | None, Header(alias="Database-Epoch")] = None,
) -> Writer:
    context = await get_context(request)
    user_id, session_id = token_ids
    request_line = f"{request.method} {request.url.path}\n".encode()
    request_hash = context.calculate_hash("request", request_line + await request.body())
    idempotent_request = IdempotentRequest(idempotency_key, request_hash)
    return Writer(context, user_id, session_id, idempotent_request, database_epoch)


RequestWriter = Annotated[Writer, Depends(get_request_writer)]
