"""Writers of a table's rows. Neither lets a spreadsheet program evaluate text as a formula."""

import csv
import re
from typing import TextIO

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter

from dirhami.exports.columns import CellValue, ColumnKind, Table

# Excel's limit, including the header row.
MAX_SHEET_ROW_COUNT = 1_048_576
# The second half of the class holds the full-width forms, which East Asian locales also evaluate.
FORMULA_PATTERN = re.compile(r"\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")
TEXT_FORMAT = "@"
NUMBER_FORMATS = {
    ColumnKind.DATE: "yyyy-mm-dd",
    ColumnKind.NUMBER: "General",
    ColumnKind.MONEY: "#,##0.00",
}
COLUMN_WIDTHS = {ColumnKind.TEXT: 36, ColumnKind.DATE: 13, ColumnKind.NUMBER: 11}
DEFAULT_COLUMN_WIDTH = 19
HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="12306B")


def escape_formula(value: CellValue) -> CellValue:
    return f"'{value}" if isinstance(value, str) and FORMULA_PATTERN.match(value) else value


class CsvWriter:
    def __init__(self, file: TextIO, table: Table) -> None:
        # Without a byte order mark, Excel decodes the file with the system's legacy code page.
        file.write("\ufeff")
        self._writer = csv.writer(file, quoting=csv.QUOTE_NONNUMERIC)
        self._writer.writerow(column.title for column in table.columns)

    def append_row(self, values: list[CellValue]) -> None:
        self._writer.writerow(map(escape_formula, values))


class SheetWriter:
    """Continues on a numbered sheet when one is full. workbook must be write-only."""

    def __init__(self, workbook: Workbook, table: Table) -> None:
        self._workbook = workbook
        self._table = table
        self._sheet_count = 0
        self._start_sheet()

    def append_row(self, values: list[CellValue]) -> None:
        if self._row_count == MAX_SHEET_ROW_COUNT:
            self._start_sheet()
        self._sheet.append([self._fill_cell(index, value) for index, value in enumerate(values)])
        self._row_count += 1

    def _fill_cell(self, column_index: int, value: CellValue) -> object:
        cell = self._styled_cells[column_index]
        if value is None or not cell.has_style:
            return value
        cell.value = value
        if isinstance(value, str):
            # openpyxl infers a formula from "=1+1" and an error from "#N/A".
            cell.data_type = "s"
        return cell

    def _start_sheet(self) -> None:
        self._sheet_count += 1
        suffix = f" {self._sheet_count}" if self._sheet_count > 1 else ""
        self._sheet = self._workbook.create_sheet(self._table.title + suffix)
        self._sheet.freeze_panes = "A2"
        header_cells = []
        # append writes a row at once, so one styled cell per column serves every row.
        self._styled_cells = []
        for column_number, column in enumerate(self._table.columns, start=1):
            dimension = self._sheet.column_dimensions[get_column_letter(column_number)]
            dimension.width = COLUMN_WIDTHS.get(column.kind, DEFAULT_COLUMN_WIDTH)
            header_cell = WriteOnlyCell(self._sheet, column.title)
            header_cell.font, header_cell.fill = HEADER_FONT, HEADER_FILL
            header_cells.append(header_cell)
            styled_cell = WriteOnlyCell(self._sheet)
            styled_cell.number_format = NUMBER_FORMATS.get(column.kind, TEXT_FORMAT)
            self._styled_cells.append(styled_cell)
        self._sheet.append(header_cells)
        self._row_count = 1
