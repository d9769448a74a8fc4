import csv
from io import BytesIO, StringIO
from zipfile import ZipFile

from openpyxl import load_workbook


async def download_zip(owner, path, **params):
    response = await owner.get(path, **params)
    assert response.status_code == 200, response.text
    return ZipFile(BytesIO(response.content))


def read_csv(zip_file, name):
    return list(csv.DictReader(StringIO(zip_file.read(name).decode("utf-8-sig"), newline="")))


def read_workbook(zip_file):
    return load_workbook(BytesIO(zip_file.read("records.xlsx")))


def read_sheet(zip_file, title):
    """Return each row as a dictionary of cells by column title."""
    header, *rows = read_workbook(zip_file)[title].rows
    return [{key.value: cell for key, cell in zip(header, row, strict=True)} for row in rows]
