from datetime import date

import pytest

from tests.exports.downloads import download_zip, read_csv, read_sheet, read_workbook
from tests.support.factories import build_line
from tests.support.owner import read_error, read_json, sign_in

PATH = "/exports/accountant"
FORMULA_NAMES = ["=1+1", "+1+1", "-1+1", "@SUM(A1)"]


@pytest.fixture(scope="module")
async def pro_owner(app):
    """Read-only, because each export starts a process and the tests share their downloads."""
    other_owner = await sign_in(app)
    await other_owner.save_business()
    await other_owner.issue_invoice()
    await other_owner.save_supplier(name="Another owner's supplier")

    owner = await sign_in(app)
    await owner.save_business()
    await owner.set_plan("pro")
    customer = await owner.save_customer(
        name='النور, "دبي"', trn="123456789700003", phone="+971 4 000 0000"
    )
    for name in [*FORMULA_NAMES, "#N/A", "Bell\x07ring\uffff"]:
        await owner.save_customer(name=name)

    await owner.issue_invoice(issueDate="2027-01-31")
    lines = [build_line(), build_line(description="Two\nlines", quantity="1", unitPriceFils=600)]
    invoice = await owner.issue_invoice(
        issueDate="2027-02-01", customerId=customer["id"], lines=lines
    )
    await owner.record_payment(invoice, date="2027-02-28")
    await owner.post_reversal(await owner.record_payment(invoice, amountFils=5000))
    await owner.issue_credit_note(
        invoice, lines=[{"invoiceLineId": lines[1]["id"], "quantity": "1"}]
    )
    await owner.post(f"/invoices/{(await owner.issue_invoice())['id']}/void")
    await owner.save_draft()

    supplier = await owner.save_supplier(name="../Reed: Pen", trn="100000000000003")
    await owner.save_expense(date="2027-01-05", receiptImagePath=await owner.upload_image())
    await owner.save_expense(date="2027-02-05")
    await owner.save_expense(
        date="2027-02-06", supplierId=supplier["id"], receiptImagePath=await owner.upload_image()
    )
    return owner


@pytest.fixture(scope="module")
async def export(pro_owner):
    return await download_zip(pro_owner, PATH)


@pytest.fixture(scope="module")
async def february_export(pro_owner):
    return await download_zip(pro_owner, PATH, startDate="2027-02-01", endDate="2027-02-28")


def read_column(export, name, title):
    return [row[title] for row in read_csv(export, name)]


@pytest.mark.parametrize("plan", [("free", "active"), ("standard", "active"), ("pro", "cancelled")])
async def test_export_needs_pro(owner, plan):
    await owner.set_plan(*plan)

    assert read_error(await owner.get(PATH)) == (403, "LIMIT")


async def test_reversed_period_is_refused(pro_owner):
    response = await pro_owner.get(PATH, startDate="2027-02-02", endDate="2027-02-01")

    assert read_error(response) == (422, "VALIDATION")


def test_zip_has_tables_workbook_and_photos(export):
    assert export.namelist() == [
        "invoices.csv",
        "invoice-lines.csv",
        "receipts.csv",
        "credit-notes.csv",
        "credit-note-lines.csv",
        "expenses.csv",
        "customers.csv",
        "items.csv",
        "suppliers.csv",
        "records.xlsx",
        "receipt-photos/EXP-00001_2027-01-05_supplies.jpg",
        "receipt-photos/EXP-00003_2027-02-06_Reed-Pen.jpg",
    ]


def test_workbook_has_the_rows_of_each_csv_file(export):
    sheet_row_counts = [sheet.max_row - 1 for sheet in read_workbook(export)]
    csv_row_counts = [len(read_csv(export, name)) for name in export.namelist()[:9]]

    assert sheet_row_counts == csv_row_counts == [4, 5, 2, 1, 1, 3, 7, 0, 1]


def test_csv_starts_with_byte_order_mark(export):
    assert export.read("customers.csv").startswith(b"\xef\xbb\xbf")


def test_csv_keeps_arabic_with_comma_and_quotes_in_one_cell(export):
    assert read_column(export, "customers.csv", "Name")[0] == 'النور, "دبي"'


def test_csv_marks_formulas_as_text(export):
    names = read_column(export, "customers.csv", "Name")

    assert names[1:5] == ["'=1+1", "'+1+1", "'-1+1", "'@SUM(A1)"]


def test_csv_keeps_negative_amount_as_number(export):
    assert b'"Cancelled",-6.00,-0.30,-6.30,' in export.read("credit-notes.csv")


def test_workbook_stores_formulas_and_error_codes_as_text(export):
    cells = [row["Name"] for row in read_sheet(export, "Customers")[1:6]]

    assert [cell.value for cell in cells] == [*FORMULA_NAMES, "#N/A"]
    assert {cell.data_type for cell in cells} == {"s"}


def test_workbook_replaces_control_characters(export):
    assert read_sheet(export, "Customers")[6]["Name"].value == "Bell ring "


def test_workbook_stores_trn_and_phone_as_text(export):
    customer = read_sheet(export, "Customers")[0]

    assert (customer["TRN"].value, customer["TRN"].number_format) == ("123456789700003", "@")
    assert (customer["Phone"].value, customer["Phone"].number_format) == ("+971 4 000 0000", "@")


def test_workbook_stores_amounts_and_dates_as_values(export):
    credit_note = read_sheet(export, "Credit notes")[0]

    assert (credit_note["Net"].value, credit_note["Date"].value.date()) == (-6, date(2027, 3, 15))


def test_void_and_draft_invoices_stay_out_of_the_totals(export):
    rows = read_csv(export, "invoices.csv")

    assert [(row["Status"], row["Total"], row["Draft or void total"]) for row in rows] == [
        ("Overdue", "210.00", ""),
        ("Overdue", "216.30", ""),
        ("Void", "0.00", "210.00"),
        ("Draft", "0.00", "210.00"),
    ]


def test_reversed_receipt_stays_out_of_the_total(export):
    rows = read_csv(export, "receipts.csv")

    assert [(row["Amount"], row["Reversed amount"]) for row in rows] == [
        ("100.00", ""),
        ("0.00", "50.00"),
    ]


def test_period_includes_first_and_last_day(february_export):
    assert read_column(february_export, "invoices.csv", "Invoice") == ["INV-00002"]
    assert read_column(february_export, "receipts.csv", "Receipt") == ["RCT-00001"]


def test_expense_row_names_its_photo(february_export):
    photo_paths = read_column(february_export, "expenses.csv", "Photo")

    assert photo_paths == ["", "receipt-photos/EXP-00002_2027-02-06_Reed-Pen.jpg"]
    assert february_export.read(photo_paths[1]).startswith(b"\xff\xd8")


async def test_summary_counts_the_period(pro_owner):
    response = await pro_owner.get(f"{PATH}/summary", startDate="2027-02-01", endDate="2027-02-28")

    summary = read_json(response)
    names = ["invoiceCount", "receiptCount", "creditNoteCount", "expenseCount", "imageCount"]
    assert [summary[name] for name in names] == [1, 1, 0, 2, 1]
