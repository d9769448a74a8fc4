import asyncio

import pytest

from tests.support.factories import build_expense
from tests.support.owner import read_error, read_json
from tests.vat_returns.returns import (
    Q1,
    Q3,
    Q4,
    build_filing,
    file_return,
    get_nonzero_boxes,
    get_return,
    issue_sale,
    post_filing,
)


@pytest.fixture
async def invoice(owner):
    return await issue_sale(owner, "2026-08-10")


async def test_filing_stores_figures(owner, invoice):
    filing = await file_return(owner, Q3)

    report = await get_return(owner, Q3)
    assert (report["status"], report["vatReturnId"]) == ("filed", filing["id"])
    assert get_nonzero_boxes(filing)["1b"] == (20000, 1000)


async def test_nil_return_can_be_filed(owner, invoice):
    await file_return(owner, Q3)

    assert get_nonzero_boxes(await file_return(owner, Q4)) == {}


async def test_filing_out_of_order_is_refused(owner, invoice):
    assert read_error(await post_filing(owner, Q4)) == (409, "EARLIER_VAT_RETURN_UNFILED")


async def test_filing_open_period_is_refused(owner):
    assert read_error(await post_filing(owner, Q1)) == (409, "VAT_PERIOD_NOT_ENDED")


async def test_filing_period_of_another_cycle_is_refused(owner, invoice):
    await owner.save_business(vatCycle="monthly")

    assert read_error(await post_filing(owner, Q3)) == (409, "VAT_PERIOD_MISMATCH")


async def test_filing_changed_figures_is_refused(owner, invoice):
    body = build_filing(await get_return(owner, Q3))
    # A reverse charge leaves the payable total as it was.
    await owner.save_expense(date="2026-08-11", vatTreatment="reverse_charge")

    assert read_error(await owner.post("/vat-returns", body)) == (409, "VAT_RETURN_CHANGED")


async def test_concurrent_filings_store_one_return(owner, invoice):
    report = await get_return(owner, Q3)

    responses = await asyncio.gather(
        *(owner.post("/vat-returns", build_filing(report)) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_resent_filing_returns_same_return(owner, invoice):
    body = build_filing(await get_return(owner, Q3))
    first = read_json(await owner.post("/vat-returns", body, idempotency_key="filing"))

    assert read_json(await owner.post("/vat-returns", body, idempotency_key="filing")) == first


async def test_filed_invoice_cannot_be_voided(owner, invoice):
    await file_return(owner, Q3)

    response = await owner.post(f"/invoices/{invoice['id']}/void")

    assert read_error(response) == (409, "IN_FILED_VAT_RETURN")


async def test_filed_expense_keeps_its_date(owner):
    expense = await owner.save_expense(date="2026-08-10")
    await file_return(owner, Q3)

    response = await owner.put(f"/expenses/{expense['id']}", build_expense(date="2026-10-10"))

    assert read_error(response) == (409, "IN_FILED_VAT_RETURN")


async def test_linked_documents_arrive_in_bounded_pages(owner, invoice):
    await owner.issue_credit_note(invoice, date="2026-08-11")
    for _ in range(3):
        await owner.save_expense(date="2026-08-12")
    page = await owner.list_changes()

    response = read_json(await post_filing(owner, Q3))

    pages = []
    while page["hasMore"] or not pages:
        page = await owner.list_changes(cursor=page["cursor"], limit=2)
        pages.append(page["invoices"] + page["creditNotes"] + page["expenses"])
    assert response["invoices"] + response["creditNotes"] + response["expenses"] == []
    assert [len(documents) for documents in pages] == [2, 2, 1]
    linked_ids = {document["vatReturnId"] for documents in pages for document in documents}
    assert linked_ids == {response["vatReturns"][0]["id"]}


async def test_undo_sends_unlinked_documents_and_deletion(owner, invoice):
    filing = await file_return(owner, Q3)
    cursor = (await owner.list_changes())["cursor"]

    read_json(await owner.delete(f"/vat-returns/{filing['id']}"))

    changes = await owner.list_changes(cursor=cursor)
    assert [record["vatReturnId"] for record in changes["invoices"]] == [None]
    assert [deletion["id"] for deletion in changes["deletions"]] == [filing["id"]]


async def test_undo_returns_late_entry_to_its_own_period(owner, invoice):
    filing = await file_return(owner, Q3)
    await issue_sale(owner, "2026-09-01")

    read_json(await owner.delete(f"/vat-returns/{filing['id']}"))

    assert (await get_return(owner, Q3))["netPayableFils"] == 2000
    assert (await get_return(owner, Q4))["netPayableFils"] == 0


async def test_undo_of_earlier_filing_is_refused(owner, invoice):
    filing = await file_return(owner, Q3)
    await file_return(owner, Q4)

    response = await owner.delete(f"/vat-returns/{filing['id']}")

    assert read_error(response) == (409, "VAT_RETURN_NOT_LATEST")


async def test_undo_of_other_users_filing_is_not_found(owner, other_owner, invoice):
    filing = await file_return(owner, Q3)

    response = await other_owner.delete(f"/vat-returns/{filing['id']}")

    assert read_error(response) == (404, "NOT_FOUND")
