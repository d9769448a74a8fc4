"""Base classes and shared constraints of the table models."""

from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    BigInteger,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Text,
    text,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        int: BigInteger,
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }

    def assign_fields(self, body: BaseModel, *, exclude: tuple[str, ...] = ()) -> None:
        """Copy each field of body, except those in exclude, to the column of the same name."""
        for name, value in body:
            if name not in exclude:
                setattr(self, name, value)


class OwnedRow(Base):
    """A row whose primary key starts with its owner, and which is deleted with that user."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-3
    )


class RecordRow(OwnedRow):
    """A row that is synchronised to the user's devices."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    change_seq: Mapped[int] = mapped_column(sort_order=-1)


def index_change_seq() -> Index:
    return Index(None, "user_id", "change_seq")


def reference_record(column_name: str, table_name: str) -> tuple[ForeignKeyConstraint, Index]:
    """Return a foreign key to a record of the same user, and the index on its columns.

    The key is checked at commit, so the order of statements within a write does not matter.
    """
    return (
        ForeignKeyConstraint(
            ["user_id", column_name],
            [f"{table_name}.user_id", f"{table_name}.id"],
            deferrable=True,
            initially="DEFERRED",
        ),
        Index(None, "user_id", column_name, postgresql_where=text(f"{column_name} IS NOT NULL")),
    )
