"""One-time sign-in codes, of which only a keyed hash is stored."""

from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.auth.models import SignInCodeRow
from dirhami.context import AppContext
from dirhami.errors import ErrorCode, SignInCodeError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def calculate_code_hash(context: AppContext, email: str, code: str) -> bytes:
    return context.calculate_hash("code", context.calculate_email_hash(email) + code.encode())


async def store_code(session: AsyncSession, context: AppContext, email: str, code: str) -> None:
    """Replace any earlier code of email."""
    values = {
        "code_hash": calculate_code_hash(context, email, code),
        "attempt_count": 0,
        "expires_at": context.get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCodeRow)
        .values(email_hash=context.calculate_email_hash(email), **values)
        .on_conflict_do_update(index_elements=[SignInCodeRow.email_hash], set_=values)
    )


async def count_attempt(session: AsyncSession, context: AppContext, email: str) -> None:
    """Use up one attempt. The increment is atomic, so parallel guesses share the limit."""
    row = await session.scalar(
        update(SignInCodeRow)
        .where(SignInCodeRow.email_hash == context.calculate_email_hash(email))
        .values(attempt_count=SignInCodeRow.attempt_count + 1)
        .returning(SignInCodeRow)
    )
    if row is None:
        raise SignInCodeError(ErrorCode.INVALID_CODE, "code is invalid")
    if row.expires_at <= context.get_now() or row.attempt_count > MAX_ATTEMPT_COUNT:
        raise SignInCodeError(ErrorCode.EXPIRED_CODE, "code has expired or has no attempts left")


async def consume_code(session: AsyncSession, context: AppContext, email: str, code: str) -> None:
    deleted_email_hash = await session.scalar(
        delete(SignInCodeRow)
        .where(
            SignInCodeRow.email_hash == context.calculate_email_hash(email),
            SignInCodeRow.code_hash == calculate_code_hash(context, email, code),
        )
        .returning(SignInCodeRow.email_hash)
    )
    if deleted_email_hash is None:
        raise SignInCodeError(ErrorCode.INVALID_CODE, "code is invalid")
