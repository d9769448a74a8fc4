from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.auth.models import RateLimitRow, SignInCodeRow
from dirhami.auth.rate_limits import calculate_email_key_hashes
from dirhami.context import AppContext

# An expired code is kept this long, so that typing it gives "expired" rather than "invalid".
RETENTION = timedelta(days=1)


async def delete_expired_rows(session: AsyncSession, now: datetime) -> None:
    """Delete old codes and rate limit windows, without waiting for a concurrent sign-in."""
    for model, key in (
        (SignInCodeRow, SignInCodeRow.email_hash),
        (RateLimitRow, RateLimitRow.key_hash),
    ):
        expired_keys = (
            select(key).where(model.expires_at < now - RETENTION).with_for_update(skip_locked=True)
        )
        await session.execute(delete(model).where(key.in_(expired_keys)))


async def delete_email_rows(session: AsyncSession, context: AppContext, email: str) -> None:
    """Delete the rows keyed by a hash of email. Those that a sign-in is using expire instead."""
    for model, key, key_hashes in (
        (SignInCodeRow, SignInCodeRow.email_hash, [context.calculate_email_hash(email)]),
        (RateLimitRow, RateLimitRow.key_hash, calculate_email_key_hashes(context, email)),
    ):
        unlocked_keys = select(key).where(key.in_(key_hashes)).with_for_update(skip_locked=True)
        await session.execute(delete(model).where(key.in_(unlocked_keys)))
