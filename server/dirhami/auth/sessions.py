"""Session tokens. A token is a JWT that names a session row, so deleting the row revokes it."""

from dataclasses import dataclass
from datetime import timedelta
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

SELECT_SESSION_STATE = (
    select(SessionRow.expires_at, UserRow.deletion_requested_at)
    .join_from(SessionRow, UserRow)
    .where(SessionRow.user_id == bindparam("user_id"), SessionRow.id == bindparam("id"))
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


async def authenticate_token(
    context: AppContext, token: str, *, allow_pending_deletion: bool = False
) -> ActiveSession:
    secret = context.settings.session_secret.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [JWT_ALGORITHM], options={"require": ["sub", "sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "token is invalid") from error
    user_id, session_id = UUID(claims["sub"]), UUID(claims["sid"])
    async with context.database.read() as session:
        parameters = {"user_id": user_id, "id": session_id}
        state = (await session.execute(SELECT_SESSION_STATE, parameters)).one_or_none()
    if state is None or state.expires_at <= context.get_now():
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "session is revoked or expired")
    if state.deletion_requested_at is not None and not allow_pending_deletion:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "account is pending deletion")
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
