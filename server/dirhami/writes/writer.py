"""The one code path of every write to a user's records."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Concatenate, ParamSpec
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.auth.sessions import SESSION_EXPIRY, check_session
from dirhami.changes.epoch import check_database_epoch
from dirhami.changes.models import DatabaseEpochRow
from dirhami.changes.notifications import notify_change
from dirhami.changes.record_tables import build_change_set
from dirhami.changes.schemas import ChangeSet
from dirhami.context import AppContext
from dirhami.errors import ErrorCode, UnauthenticatedError
from dirhami.writes.idempotency import IdempotentRequest, find_replayed_rows, store_request
from dirhami.writes.write import Write

Parameters = ParamSpec("Parameters")

# PostgreSQL ends a write that is idle this long, so that a server whose host lost power or its
# network does not hold the user's lock until TCP gives up.
IDLE_TRANSACTION_TIMEOUT = "30s"

DATABASE_EPOCH = select(DatabaseEpochRow.epoch).label("epoch")

# One statement locks the user, takes the next change sequence and queues the notification.
# A rollback undoes all three. Reading the session and the epoch here saves two round trips.
# from_statement loads the user without the ORM's bookkeeping for a bulk update.
LOCK_USER = select(UserRow, SESSION_EXPIRY, DATABASE_EPOCH).from_statement(
    update(UserRow)
    .where(UserRow.id == bindparam("user_id"))
    .values(change_seq=UserRow.change_seq + 1)
    .returning(
        UserRow,
        SESSION_EXPIRY,
        DATABASE_EPOCH,
        notify_change(UserRow.id),
        func.set_config("idle_in_transaction_session_timeout", bindparam("idle_timeout"), True),
    )
)


@dataclass(frozen=True)
class Writer:
    """The optional fields come from an HTTP request, and are None for the server's own writes."""

    context: AppContext
    user_id: UUID
    session_id: UUID | None = None
    request: IdempotentRequest | None = None
    expected_epoch: UUID | None = None

    async def run(
        self,
        apply: Callable[Concatenate[Write, Parameters], Awaitable[object]],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> ChangeSet:
        """Run apply(write, ...) in a transaction, commit, and return the changed records.

        The user's lock serialises all writes of an account, which protects numbering, balances
        and limits. If apply raises, nothing is stored and no number is consumed.
        """
        async with self.context.database.begin() as session:
            user = await self._lock_user(session)
            write = Write(session, await session.connection(), user, self.context.get_now())
            if self.request is not None:
                replayed_rows = await find_replayed_rows(write, self.request)
                if replayed_rows is not None:
                    changes = build_change_set(replayed_rows, write.today)
                    await session.rollback()
                    return changes
            await apply(write, *args, **kwargs)
            if self.request is not None:
                await store_request(write, self.request)
        return build_change_set(write.changed_rows, write.today)

    async def _lock_user(self, session: AsyncSession) -> UserRow:
        """Also refuse a revoked session_id and an outdated expected_epoch."""
        parameters = {
            "user_id": self.user_id,
            "session_id": self.session_id,
            "idle_timeout": IDLE_TRANSACTION_TIMEOUT,
        }
        row = (await session.execute(LOCK_USER, parameters)).first()
        if row is None:
            message = f"user_id={self.user_id} does not exist"
            raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, message)
        user: UserRow = row.UserRow
        if self.session_id is not None:
            is_pending_deletion = user.deletion_requested_at is not None
            now = self.context.get_now()
            check_session(row.session_expires_at, now, is_pending_deletion=is_pending_deletion)
        if self.expected_epoch is not None:
            check_database_epoch(row.epoch, self.expected_epoch)
        return user
