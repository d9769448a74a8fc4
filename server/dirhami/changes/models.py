from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dirhami.changes.schemas import RecordType
from dirhami.database.base import Base, RecordRow, index_change_seq


class DeletionRow(RecordRow):
    """The tombstone of the record with this id and record_type."""

    __tablename__ = "deletions"
    __table_args__ = (index_change_seq(),)

    record_type: Mapped[RecordType] = mapped_column(primary_key=True)


class DatabaseEpochRow(Base):
    """The only row. epoch is random, because a restore would roll a counter back."""

    __tablename__ = "database_epoch"

    epoch: Mapped[UUID] = mapped_column(primary_key=True)
    rotated_at: Mapped[datetime | None]
