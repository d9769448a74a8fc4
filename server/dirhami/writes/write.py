"""The state of one write transaction, which services use to read and change a user's records."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime
from functools import cache
from typing import Any, TypeVar, cast
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.changes.models import DeletionRow
from dirhami.changes.record_tables import DELETABLE_RECORD_TYPES
from dirhami.database.base import RecordRow
from dirhami.domain.dates import get_dubai_date
from dirhami.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError

RowT = TypeVar("RowT", bound=RecordRow)


@cache
def select_records(models: tuple[type[RecordRow], ...]) -> Select[*tuple[Any, ...]]:
    """One row: the user's id, then a record or None per model. Ids are bound by table name."""
    statement = (
        select(UserRow.id, *models).select_from(UserRow).where(UserRow.id == bindparam("user_id"))
    )
    for model in models:
        is_record = and_(model.user_id == UserRow.id, model.id == bindparam(model.__tablename__))
        statement = statement.outerjoin(model, is_record)
    return statement


class Write:
    """user is locked, and user.change_seq is this write's sequence number.

    Changes reach the database when the write ends, so a query does not see them. connection is
    that of session, for the statements that load no model and so can skip the ORM.
    """

    def __init__(
        self, session: AsyncSession, connection: AsyncConnection, user: UserRow, now: datetime
    ) -> None:
        self.session = session
        self.connection = connection
        self.user = user
        self.now = now
        self.today = get_dubai_date(now)
        self.changed_rows: set[RecordRow] = set()
        self._loaded_rows: dict[tuple[type[RecordRow], UUID | None], RecordRow | None] = {}

    async def preload(self, ids_by_model: Mapping[type[RecordRow], UUID | None]) -> None:
        """Read several records in one statement, so that find needs none for them."""
        ids = {model.__tablename__: record_id for model, record_id in ids_by_model.items()}
        statement = select_records(tuple(ids_by_model))
        _, *rows = (await self.session.execute(statement, {"user_id": self.user.id, **ids})).one()
        self._loaded_rows.update(zip(ids_by_model.items(), rows, strict=True))

    async def find(self, model: type[RowT], record_id: UUID) -> RowT | None:
        if (model, record_id) not in self._loaded_rows:
            await self.preload({model: record_id})
        return cast("RowT | None", self._loaded_rows[model, record_id])

    async def find_all(self, model: type[RowT], *conditions: ColumnElement[bool]) -> Sequence[RowT]:
        query = select(model).where(model.user_id == self.user.id, *conditions)
        return (await self.session.scalars(query)).all()

    async def get(
        self, model: type[RowT], record_id: UUID, error_code: ErrorCode = ErrorCode.NOT_FOUND
    ) -> RowT:
        row = await self.find(model, record_id)
        if row is None:
            raise NotFoundError(error_code, f"id={record_id} is not in {model.__tablename__}")
        return row

    async def check_id_unused(self, model: type[RecordRow], record_id: UUID) -> None:
        if await self.find(model, record_id) is not None:
            raise ConflictError(
                ErrorCode.ID_EXISTS, f"id={record_id} is already in {model.__tablename__}"
            )

    def check_date(self, field: str, value: date, *, min_date: date = date.min) -> None:
        """Refuse a document date that is after today or before min_date."""
        if value > self.today:
            message = f"date={value} is after today={self.today}"
            raise InvalidInputError(ErrorCode.DATE_IN_FUTURE, message, field=field)
        if value < min_date:
            message = f"date={value} is before min_date={min_date}"
            raise InvalidInputError(ErrorCode.DATE_TOO_EARLY, message, field=field)

    def save(self, row: RecordRow) -> None:
        """Store a new or changed row, and include it in the response and in /changes."""
        row.user_id = self.user.id
        row.change_seq = self.user.change_seq
        self.session.add(row)
        self.changed_rows.add(row)

    async def delete(self, model: type[RecordRow], record_id: UUID) -> None:
        """Replace a record by its tombstone. It succeeds if another device deleted it first."""
        record_type = DELETABLE_RECORD_TYPES[model]
        tombstone = await self.session.get(DeletionRow, (self.user.id, record_id, record_type))
        is_deleted = tombstone is not None and await self.find(model, record_id) is None
        if not is_deleted:
            await self.session.delete(await self.get(model, record_id))
        self.save(tombstone or DeletionRow(id=record_id, record_type=record_type))
