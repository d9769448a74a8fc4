"""Deletion of an account: the request, its reversal, and the purge."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.auth.cleanup import delete_email_rows
from dirhami.auth.sessions import ActiveSession, revoke_user_sessions
from dirhami.context import AppContext
from dirhami.errors import ErrorCode, UnauthenticatedError

# One day less than the promised 30, which leaves the hourly purge a day of retries.
RESTORE_PERIOD = timedelta(days=29)


def get_restore_deadline(user: UserRow) -> datetime | None:
    if user.deletion_requested_at is None:
        return None
    return user.deletion_requested_at + RESTORE_PERIOD


def is_purge_due(user: UserRow, now: datetime) -> bool:
    restore_deadline = get_restore_deadline(user)
    return restore_deadline is not None and restore_deadline <= now


async def request_deletion(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await session.execute(
        update(UserRow)
        .where(UserRow.id == user_id)
        .values(deletion_requested_at=func.coalesce(UserRow.deletion_requested_at, now))
    )
    await revoke_user_sessions(session, user_id)


async def restore_account(
    session: AsyncSession, active_session: ActiveSession, now: datetime
) -> UserRow:
    """Refused once the purge is due, because an interrupted purge may have deleted the files."""
    user = await session.get(UserRow, active_session.user_id, with_for_update=True)
    if user is None or is_purge_due(user, now):
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "the restore period has ended")
    if user.deletion_requested_at is not None:
        user.deletion_requested_at = None
        # Sign-ins that declined to restore must not gain access now.
        await revoke_user_sessions(session, user.id, kept_session_id=active_session.id)
    return user


async def purge_account_if_due(session: AsyncSession, context: AppContext, user_id: UUID) -> bool:
    """Return whether the account was purged. Every owned row cascades from the user's row."""
    user = await session.get(UserRow, user_id, with_for_update=True, populate_existing=True)
    if user is None or not is_purge_due(user, context.get_now()):
        return False
    # Files go first: after a crash the user's row remains, so the next run finishes the purge.
    await context.services.media_store.delete_all(user.id)
    await delete_email_rows(session, context, user.email)
    await session.delete(user)
    await session.flush()
    return True
