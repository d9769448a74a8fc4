"""The accountant's export: CSV files, the same tables as a workbook, and receipt photos."""

from openpyxl import Workbook
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.exports.cursor import stream_rows
from dirhami.exports.queries import select_expenses
from dirhami.exports.request import ExportRequest
from dirhami.exports.spreadsheets import CsvWriter, SheetWriter
from dirhami.exports.tables import build_tables, get_photo_path
from dirhami.exports.zip_writer import ZipWriter


async def write_accountant_export(
    session: AsyncSession, request: ExportRequest, zip_writer: ZipWriter
) -> None:
    workbook = Workbook(write_only=True)
    # One pass feeds both formats, so the download keeps moving while the workbook is built.
    for table in build_tables(request):
        with zip_writer.open_text(table.file_name) as file:
            csv_writer, sheet_writer = CsvWriter(file, table), SheetWriter(workbook, table)
            async for record in stream_rows(session, table.query):
                for row in table.expand_row(record):
                    values = [column.build_cell_value(row) for column in table.columns]
                    csv_writer.append_row(values)
                    sheet_writer.append_row(values)
    with zip_writer.open_binary("records.xlsx") as workbook_file:
        workbook.save(workbook_file)

    async for expense in stream_rows(session, select_expenses(request)):
        if photo_path := get_photo_path(expense):
            await zip_writer.add_image(photo_path, expense.media_id)
