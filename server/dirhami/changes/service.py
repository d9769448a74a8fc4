"""Pages of the records that changed after a cursor."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, literal, literal_column, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.changes.epoch import get_database_epoch
from dirhami.changes.record_tables import RECORD_MODELS, build_change_set
from dirhami.changes.schemas import ChangePage
from dirhami.database.base import RecordRow

MAX_PAGE_LINE_BYTES = 2 * 1024 * 1024

# The change_seq of the next rows of all tables, with the size of their lines and the table's name.
# Only lines can make a row large.
NEXT_ROW_SIZES = (
    union_all(
        *(
            select(
                model.change_seq,
                func.octet_length(model.__table__.c.get("lines", literal_column("''"))),
                literal(model.__tablename__),
            )
            .where(model.user_id == bindparam("user_id"), model.change_seq > bindparam("cursor"))
            .order_by(model.change_seq)
            .limit(bindparam("limit"))
            for model in RECORD_MODELS
        )
    )
    .order_by("change_seq")
    .limit(bindparam("limit"))
)
SELECT_PAGE_ROWS = {
    model.__tablename__: select(model)
    .where(model.user_id == bindparam("user_id"), model.change_seq > bindparam("cursor"))
    .where(model.change_seq <= bindparam("end_change_seq"))
    .order_by(model.change_seq)
    for model in RECORD_MODELS
}


async def get_latest_change_seq(session: AsyncSession, user_id: UUID) -> int:
    return (await session.scalars(select(UserRow.change_seq).where(UserRow.id == user_id))).one()


def find_page_end(row_sizes: Iterable[tuple[int, int]], limit: int) -> int | None:
    """Return the change_seq at which the page is full, or None if all rows fit."""
    total_bytes = 0
    for row_count, (change_seq, line_bytes) in enumerate(row_sizes, start=1):
        total_bytes += line_bytes
        if row_count == limit or total_bytes >= MAX_PAGE_LINE_BYTES:
            return change_seq
    return None


async def list_changes(
    session: AsyncSession, user_id: UUID, cursor: int, limit: int, today: date
) -> ChangePage:
    """session must read one snapshot, or a concurrent write could be skipped."""
    latest_change_seq = await get_latest_change_seq(session, user_id)
    end_change_seq = latest_change_seq
    rows: list[RecordRow] = []
    if cursor < latest_change_seq:
        parameters = {"user_id": user_id, "cursor": cursor, "limit": limit}
        next_rows = (await session.execute(NEXT_ROW_SIZES, parameters)).all()
        page_end = find_page_end(((seq, size) for seq, size, _ in next_rows), limit)
        end_change_seq = page_end or latest_change_seq
        changed_table_names = {table_name for _, _, table_name in next_rows}
        for table_name, statement in SELECT_PAGE_ROWS.items():
            # A full page ends on a write whose other rows may be in any table.
            if page_end is not None or table_name in changed_table_names:
                rows += await session.scalars(
                    statement, {**parameters, "end_change_seq": end_change_seq}
                )
    return ChangePage(
        **dict(build_change_set(rows, today)),
        cursor=end_change_seq,
        has_more=end_change_seq < latest_change_seq,
        database_epoch=(await get_database_epoch(session)).epoch,
        latest_change_seq=latest_change_seq,
    )
