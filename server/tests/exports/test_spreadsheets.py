from io import BytesIO

from openpyxl import Workbook, load_workbook
from sqlalchemy import select

from dirhami.exports import spreadsheets
from dirhami.exports.columns import Column, ColumnKind, Table


def test_full_sheet_continues_on_a_numbered_sheet(monkeypatch):
    monkeypatch.setattr(spreadsheets, "MAX_SHEET_ROW_COUNT", 3)
    workbook, output = Workbook(write_only=True), BytesIO()
    table = Table("Items", select(1), [Column("Name", ColumnKind.TEXT, str)])
    writer = spreadsheets.SheetWriter(workbook, table)

    for name in "abc":
        writer.append_row([name])
    workbook.save(output)

    assert {sheet.title: list(sheet.values) for sheet in load_workbook(output)} == {
        "Items": [("Name",), ("a",), ("b",)],
        "Items 2": [("Name",), ("c",)],
    }
