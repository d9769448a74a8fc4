import pytest

from tests.support.owner import read_error
from tests.vat_returns.returns import (
    Q1,
    Q3,
    Q4,
    file_return,
    get_nonzero_boxes,
    get_return,
    issue_sale,
    list_differences,
    list_documents,
)


async def file_q3(owner):
    invoice = await issue_sale(owner, "2026-08-10")
    await file_return(owner, Q3)
    return invoice


async def test_sale_and_its_credit_note_keep_emirate_at_issue(owner):
    invoice = await issue_sale(owner, "2026-10-10", 30000)
    await owner.save_business(emirate="fujairah")
    await issue_sale(owner, "2026-10-11", 50000)
    lines = [{"invoiceLineId": invoice["lines"][0]["id"], "amountFils": 10000}]
    await owner.issue_credit_note(invoice, date="2026-10-12", lines=lines)

    boxes = get_nonzero_boxes(await get_return(owner, Q4))

    assert (boxes["1b"], boxes["1g"]) == ((20000, 1000), (50000, 2500))


async def test_invoice_issued_before_registration_and_its_credit_note_are_in_no_return(owner):
    await owner.save_business(vatRegistered=False)
    invoice = await owner.issue_invoice(expectedTotalFils=20000)
    await owner.save_business()
    lines = [{"invoiceLineId": invoice["lines"][0]["id"], "amountFils": 5000}]
    await owner.issue_credit_note(invoice, lines=lines)

    assert get_nonzero_boxes(await get_return(owner, Q1)) == {}


async def test_invoice_issued_before_its_supply_counts_on_issue_date(owner):
    await issue_sale(owner, "2026-12-31", supplyDate="2027-01-20")

    assert (await get_return(owner, Q4))["netPayableFils"] == 1000


async def test_credit_note_for_filed_invoice_reduces_its_own_period(owner):
    invoice = await file_q3(owner)

    await owner.issue_credit_note(invoice, date="2026-10-02")

    assert get_nonzero_boxes(await get_return(owner, Q3))["1b"] == (20000, 1000)
    assert get_nonzero_boxes(await get_return(owner, Q4))["1b"] == (-20000, -1000)


@pytest.mark.parametrize("issue_date", ["2026-09-30", "2025-02-01"])
async def test_late_entry_goes_into_next_unfiled_return_only(owner, issue_date):
    await file_q3(owner)

    await issue_sale(owner, issue_date, 60000)

    reports = [await get_return(owner, period) for period in (Q3, Q4, Q1)]
    assert [report["netPayableFils"] for report in reports] == [1000, 3000, 0]
    assert [report["lateEntries"]["documentCount"] for report in reports] == [0, 1, 0]


async def test_late_entries_stay_listed_separately_after_filing(owner):
    await file_q3(owner)
    late_expense = await owner.save_expense(date="2026-09-01")
    await issue_sale(owner, "2026-10-01")

    await file_return(owner, Q4)

    documents = await list_documents(owner, Q4, box="14", lateOnly=True)
    assert [(row["id"], row["amountFils"]) for row in documents] == [(late_expense["id"], -400)]


@pytest.mark.parametrize(("net_fils", "expected"), [(20_000_000, False), (20_000_020, True)])
async def test_late_vat_above_10000_dirhams_needs_disclosure(owner, net_fils, expected):
    await file_q3(owner)
    await issue_sale(owner, "2026-09-01", net_fils)
    await owner.save_expense(date="2026-09-01")

    assert (await get_return(owner, Q4))["lateEntries"]["needsDisclosure"] is expected


async def test_expense_follows_its_edited_date(owner):
    expense = await owner.save_expense(date="2026-12-31")

    await owner.save_expense(expense["id"], date="2027-01-01")

    assert (await get_return(owner, Q4))["netPayableFils"] == 0
    assert (await get_return(owner, Q1))["netPayableFils"] == -400


async def test_expense_moved_into_filed_period_becomes_late_entry(owner):
    await file_q3(owner)
    expense = await owner.save_expense(date="2027-01-01")

    await owner.save_expense(expense["id"], date="2026-09-01")

    assert (await get_return(owner, Q4))["lateEntries"]["inputVatFils"] == 400
    assert (await get_return(owner, Q1))["netPayableFils"] == 0


async def test_blocked_expense_of_filed_period_can_be_claimed_in_next_return(owner):
    expense = await owner.save_expense(date="2026-09-01", vatTreatment="blocked")
    await file_q3(owner)

    await owner.save_expense(expense["id"], date="2026-09-01", vatTreatment="recoverable")

    assert get_nonzero_boxes(await get_return(owner, Q4))["9"] == (8000, 400)


async def test_late_entry_is_a_difference_in_both_periods(owner):
    await file_q3(owner)

    await owner.save_expense(date="2026-09-01")

    [filed_difference] = await list_differences(owner, Q3)
    [next_difference] = await list_differences(owner, Q4)
    assert (filed_difference["reason"], filed_difference["amountFils"]) == ("in_later_return", 400)
    assert (next_difference["reason"], next_difference["amountFils"]) == ("late_entry", -400)


async def test_range_that_overlaps_filed_period_is_refused(owner):
    await file_q3(owner)

    response = await owner.get("/reports/vat-return", startDate="2026-09-01", endDate="2026-11-30")

    assert read_error(response) == (409, "VAT_PERIOD_MISMATCH")


async def test_return_excludes_other_users_documents(owner, other_owner):
    await issue_sale(other_owner, "2026-10-10")

    assert get_nonzero_boxes(await get_return(owner, Q4)) == {}
    assert await list_documents(owner, Q4, box="14") == []
    assert await list_differences(owner, Q4) == []
