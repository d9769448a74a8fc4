"""The scheduled removal of deleted accounts and expired sign-in rows."""

import structlog
from sqlalchemy import func, select

from dirhami.accounts.deletion import RESTORE_PERIOD, purge_account_if_due
from dirhami.accounts.models import UserRow
from dirhami.auth.cleanup import delete_expired_rows
from dirhami.context import AppContext
from dirhami.logs import describe_error

PURGE_LOCK_ID = int.from_bytes(b"purge")

logger = structlog.get_logger()


async def run_purge_job(context: AppContext) -> None:
    """Each account has its own transaction, so one failure does not hold back the others."""
    now = context.get_now()
    async with context.database.begin() as session:
        await delete_expired_rows(session, now)
        due_user_ids = await session.scalars(
            select(UserRow.id).where(UserRow.deletion_requested_at <= now - RESTORE_PERIOD)
        )
    for user_id in due_user_ids:
        try:
            async with context.database.begin() as session:
                if not await session.scalar(select(func.pg_try_advisory_xact_lock(PURGE_LOCK_ID))):
                    # Another server process is purging the same list.
                    return
                is_purged = await purge_account_if_due(session, context, user_id)
            if is_purged:
                logger.info("account_purged")
        except Exception as error:  # The account stays due, so the next run retries it.
            logger.error("purge_failed", **describe_error(error))
