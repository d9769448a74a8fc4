from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.auth.models import RateLimitRow, SignInCodeRow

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
