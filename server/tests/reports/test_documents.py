from datetime import timedelta

from tests.reports.report_requests import QUARTER, get_report, list_all_documents
from tests.support.owner import read_error


async def test_rows_describe_each_type_of_document_latest_first(owner):
    customer = await owner.save_customer()
    supplier = await owner.save_supplier()
    invoice = await owner.issue_invoice(customerId=customer["id"], issueDate="2027-01-20")
    await owner.issue_credit_note(invoice, date="2027-03-02")
    await owner.save_expense(
        supplierId=supplier["id"], supplierInvoiceNumber="RP-7", date="2027-02-11"
    )

    page = await get_report(owner, "documents", figure="profit", **QUARTER)

    fields = ("type", "number", "date", "partyName", "category", "amountFils")
    assert [tuple(row[field] for field in fields) for row in page["documents"]] == [
        ("credit_note", "CN-00001", "2027-03-02", "Palm Court Clinic", None, -20000),
        ("expense", "RP-7", "2027-02-11", "Reed Pen", "supplies", -8000),
        ("invoice", "INV-00001", "2027-01-20", "Palm Court Clinic", None, 20000),
    ]


async def test_document_that_adds_nothing_is_omitted(owner):
    await owner.save_expense(vatTreatment="blocked")

    page = await get_report(owner, "documents", figure="input_vat", **QUARTER)

    assert page == {"totalFils": 0, "documentCount": 0, "documents": [], "nextCursor": None}


async def test_total_and_count_cover_all_pages(owner):
    for _ in range(3):
        await owner.issue_invoice()

    page = await get_report(owner, "documents", figure="sales", limit=2, **QUARTER)

    assert (page["totalFils"], page["documentCount"], len(page["documents"])) == (60000, 3, 2)


async def test_pages_of_one_day_follow_the_order_of_entry(owner, clock):
    for _ in range(3):
        clock.now += timedelta(microseconds=1)
        await owner.issue_invoice()

    rows = await list_all_documents(owner, "documents", figure="sales", limit=1, **QUARTER)

    assert [row["number"] for row in rows] == ["INV-00003", "INV-00002", "INV-00001"]


async def test_malformed_cursor_is_rejected(owner):
    response = await owner.get("/reports/documents", figure="sales", cursor="next", **QUARTER)

    assert read_error(response) == (422, "VALIDATION")
