"""Session tokens. A token is a JWT that names a session row, so deleting the row revokes it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.auth.models import SessionRow
from dirhami.changes.notifications import notify_change
from dirhami.context import AppContext
from dirhami.errors import ErrorCode, UnauthenticatedError

SESSION_LIFETIME = timedelta(days=365)
JWT_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 4096

# Null for a revoked session.
SESSION_EXPIRY = (
    select(SessionRow.expires_at)
    .where(SessionRow.user_id == bindparam("user_id"), SessionRow.id == bindparam("session_id"))
    .label("session_expires_at")
)
SELECT_SESSION_STATE = select(SESSION_EXPIRY, UserRow.deletion_requested_at).where(
    UserRow.id == bindparam("user_id")
)


@dataclass(frozen=True)
class ActiveSession:
    user_id: UUID
    id: UUID


def create_session(session: AsyncSession, context: AppContext, user_id: UUID) -> str:
    """Return the token of a new session."""
    now = context.get_now()
    row = SessionRow(user_id=user_id, id=uuid4(), created_at=now, expires_at=now + SESSION_LIFETIME)
    session.add(row)
    claims = {"sub": str(user_id), "sid": str(row.id)}
    return jwt.encode(claims, context.settings.session_secret.get_secret_value(), JWT_ALGORITHM)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_token(token: str, secret: str) -> tuple[UUID, UUID]:
    """Return the user id and session id. Expiry and revocation are in the row, not the token."""
    try:
        claims = jwt.decode(token, secret, [JWT_ALGORITHM], options={"require": ["sub", "sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "token is invalid") from error
    return UUID(claims["sub"]), UUID(claims["sid"])


def check_session(expires_at: datetime | None, now: datetime, *, is_pending_deletion: bool) -> None:
    if is_pending_deletion:
        raise UnauthenticatedError(ErrorCode.ACCOUNT_DELETED, "account is pending deletion")
    if expires_at is None or expires_at <= now:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "session is revoked or expired")


async def authenticate_token(
    context: AppContext, token: str, *, allow_pending_deletion: bool = False
) -> ActiveSession:
    user_id, session_id = decode_token(token, context.settings.session_secret.get_secret_value())
    async with context.database.connect() as connection:
        parameters = {"user_id": user_id, "session_id": session_id}
        state = (await connection.execute(SELECT_SESSION_STATE, parameters)).one_or_none()
    # A phone clears its data on ACCOUNT_DELETED. A missing user never gives that code, because a
    # restored backup can lack an account whose only copy is on the phone.
    if state is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, f"user_id={user_id} does not exist")
    is_pending_deletion = state.deletion_requested_at is not None and not allow_pending_deletion
    check_session(
        state.session_expires_at, context.get_now(), is_pending_deletion=is_pending_deletion
    )
    return ActiveSession(user_id=user_id, id=session_id)


async def revoke_session(session: AsyncSession, active_session: ActiveSession) -> None:
    await session.execute(
        delete(SessionRow)
        .where(SessionRow.user_id == active_session.user_id, SessionRow.id == active_session.id)
        .returning(notify_change(SessionRow.user_id))
    )


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(SessionRow)
        .where(SessionRow.user_id == user_id, SessionRow.id.is_distinct_from(kept_session_id))
        .returning(notify_change(SessionRow.user_id))
    )
