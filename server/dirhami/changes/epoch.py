"""The database epoch, whose rotation tells devices that a restore invalidated their cursors."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.changes.models import DatabaseEpochRow
from dirhami.changes.notifications import notify_change


async def get_database_epoch(session: AsyncSession) -> DatabaseEpochRow:
    return (await session.scalars(select(DatabaseEpochRow))).one()


async def rotate_epoch(session: AsyncSession, now: datetime) -> UUID:
    epoch = uuid4()
    await session.execute(update(DatabaseEpochRow).values(epoch=epoch, rotated_at=now))
    await session.execute(select(notify_change(UserRow.id)))
    return epoch
