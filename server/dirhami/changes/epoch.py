"""The database epoch, whose rotation tells devices that a restore invalidated their cursors."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.auth.models import SessionRow
from dirhami.businesses.models import BusinessRow
from dirhami.changes.models import DatabaseEpochRow
from dirhami.changes.notifications import notify_change
from dirhami.errors import ConflictError, ErrorCode

SKIPPED_NUMBER_COUNT = 1000


async def get_database_epoch(session: AsyncSession) -> DatabaseEpochRow:
    return (await session.scalars(select(DatabaseEpochRow))).one()


def check_database_epoch(epoch: UUID, expected_epoch: UUID) -> None:
    """Refuse a write from a device that has not seen a restore, as it could take a lost number."""
    if epoch != expected_epoch:
        message = f"database_epoch={epoch} differs from expected_epoch={expected_epoch}"
        raise ConflictError(ErrorCode.DATABASE_RESTORED, message)


async def skip_numbers_of_multi_device_accounts(session: AsyncSession) -> None:
    """A device reports only the lost numbers that it saw, and may issue before another reports."""
    user_ids = select(SessionRow.user_id).group_by(SessionRow.user_id).having(func.count() > 1)
    await session.execute(
        update(BusinessRow)
        .where(BusinessRow.user_id.in_(user_ids))
        .values(
            next_invoice_seq=BusinessRow.next_invoice_seq + SKIPPED_NUMBER_COUNT,
            next_receipt_seq=BusinessRow.next_receipt_seq + SKIPPED_NUMBER_COUNT,
            next_credit_note_seq=BusinessRow.next_credit_note_seq + SKIPPED_NUMBER_COUNT,
        )
    )


async def rotate_epoch(session: AsyncSession, now: datetime) -> UUID:
    epoch = uuid4()
    await session.execute(update(DatabaseEpochRow).values(epoch=epoch, rotated_at=now))
    await skip_numbers_of_multi_device_accounts(session)
    await session.execute(select(notify_change(UserRow.id)))
    return epoch
