"""The description of a table, shared by its CSV file and its worksheet."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import Enum, auto
from typing import Any

from dirhami.exports.queries import Query

CellValue = str | Decimal | date | None

# XML 1.0 cannot represent these characters.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


class ColumnKind(Enum):
    TEXT = auto()
    # An identifier, such as a document number, TRN or phone number. It is text, not a number.
    CODE = auto()
    # A StrEnum member, written in words.
    CHOICE = auto()
    BOOLEAN = auto()
    DATE = auto()
    NUMBER = auto()
    # Integer fils, written in dirhams.
    MONEY = auto()


@dataclass(frozen=True)
class Column:
    title: str
    kind: ColumnKind
    get_value: Callable[[Any], Any]

    def build_cell_value(self, row: object) -> CellValue:
        value = self.get_value(row)
        if value is None:
            return None
        match self.kind:
            case ColumnKind.TEXT | ColumnKind.CODE:
                return CONTROL_CHARACTER_PATTERN.sub(" ", value)
            case ColumnKind.CHOICE:
                return str(value).replace("_", " ").capitalize().replace("Vat", "VAT")
            case ColumnKind.BOOLEAN:
                return "Yes" if value else "No"
            case ColumnKind.MONEY:
                return Decimal(value).scaleb(-2)
            case ColumnKind.DATE | ColumnKind.NUMBER:
                cell_value: date | Decimal = value
                return cell_value


@dataclass(frozen=True)
class Table:
    """expand_row turns one row of query into the rows that the columns read."""

    title: str
    query: Query
    columns: list[Column]
    expand_row: Callable[[Any], Iterable[object]] = lambda row: [row]

    @property
    def file_name(self) -> str:
        return self.title.lower().replace(" ", "-") + ".csv"
