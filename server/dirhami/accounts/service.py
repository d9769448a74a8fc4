from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.context import AppContext
from dirhami.errors import ErrorCode, NotFoundError


async def find_user(session: AsyncSession, context: AppContext, email: str) -> UserRow | None:
    email_hash = context.calculate_email_hash(email)
    return await session.scalar(select(UserRow).where(UserRow.email_hash == email_hash))


async def get_user_by_email(context: AppContext, email: str) -> UserRow:
    async with context.database.read() as session:
        user = await find_user(session, context, email.strip())
    if user is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"no account has email={email}")
    return user


async def get_or_create_user(session: AsyncSession, context: AppContext, email: str) -> UserRow:
    email_hash = context.calculate_email_hash(email)
    await session.execute(
        insert(UserRow)
        .values(
            id=uuid4(), email=email.lower(), email_hash=email_hash, created_at=context.get_now()
        )
        .on_conflict_do_nothing(index_elements=[UserRow.email_hash])
    )
    return (await session.scalars(select(UserRow).where(UserRow.email_hash == email_hash))).one()
