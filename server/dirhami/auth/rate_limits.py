"""Fixed-window limits on requests, kept in the database so that processes share them."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.auth.models import RateLimitRow
from dirhami.context import AppContext
from dirhami.errors import ErrorCode, RateLimitError

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
HOURLY_EMAIL_SCOPE = "codes per email"
DAILY_EMAIL_SCOPE = "daily codes per email"
IPV6_SUBNET_PREFIX_LENGTH = 64


def get_client_key(client_address: str) -> str:
    """Return the subnet of an IPv6 client, which can use any address in it, or else the address."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    subnet = IPv6Network((int(address), IPV6_SUBNET_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or subnet)


async def count_request(
    session: AsyncSession, context: AppContext, scope: str, key: str, limit: int, window: timedelta
) -> None:
    now = context.get_now()
    is_expired = RateLimitRow.expires_at <= now
    request_counts = await session.scalars(
        insert(RateLimitRow)
        .values(
            key_hash=context.calculate_hash(scope, key.encode()),
            request_count=1,
            expires_at=now + window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitRow.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitRow.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitRow.expires_at),
            },
        )
        .returning(RateLimitRow.request_count)
    )
    if request_counts.one() > limit:
        raise RateLimitError(ErrorCode.RATE_LIMITED, f"{scope} exceed limit={limit} in {window}")


async def count_code_request(
    session: AsyncSession, context: AppContext, email: str, client_address: str
) -> None:
    client_limit = context.settings.hourly_code_limit_per_client
    hourly_limit = context.settings.hourly_code_limit_per_email
    daily_limit = context.settings.daily_code_limit_per_email
    client_key = get_client_key(client_address)
    await count_request(session, context, "codes per client", client_key, client_limit, HOUR)
    await count_request(session, context, HOURLY_EMAIL_SCOPE, email.lower(), hourly_limit, HOUR)
    await count_request(session, context, DAILY_EMAIL_SCOPE, email.lower(), daily_limit, DAY)


def calculate_email_key_hashes(context: AppContext, email: str) -> list[bytes]:
    scopes = (HOURLY_EMAIL_SCOPE, DAILY_EMAIL_SCOPE)
    return [context.calculate_hash(scope, email.lower().encode()) for scope in scopes]


async def uncount_code_request(session: AsyncSession, context: AppContext, email: str) -> None:
    """Keep retries during a mail outage from locking email out. The client's count stays."""
    key_hashes = calculate_email_key_hashes(context, email)
    await session.execute(
        update(RateLimitRow)
        .where(RateLimitRow.key_hash.in_(key_hashes), RateLimitRow.request_count > 0)
        .values(request_count=RateLimitRow.request_count - 1)
    )


async def count_verification(
    session: AsyncSession, context: AppContext, client_address: str
) -> None:
    limit = context.settings.hourly_verification_limit_per_client
    client_key = get_client_key(client_address)
    await count_request(session, context, "verifications per client", client_key, limit, HOUR)
