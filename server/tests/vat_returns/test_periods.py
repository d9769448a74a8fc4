from datetime import UTC, date, datetime

import pytest

from dirhami.domain.periods import Period
from dirhami.vat_returns.periods import get_unfiled_status
from tests.support.owner import sign_in
from tests.vat_returns.returns import Q3, Q4, file_return, issue_sale, list_periods


async def list_fields(owner, *names):
    return [tuple(period[name] for name in names) for period in await list_periods(owner)]


@pytest.mark.parametrize(
    ("today", "expected_status"),
    [
        (date(2026, 12, 31), "open"),
        (date(2027, 1, 1), "due"),
        (date(2027, 1, 28), "due"),
        (date(2027, 1, 29), "late"),
    ],
)
def test_status_changes_after_end_date_and_due_date(today, expected_status):
    period = Period(date(2026, 10, 1), date(2026, 12, 31))

    assert get_unfiled_status(period, today) == expected_status


async def test_periods_run_from_first_document_and_include_nil_periods(owner):
    await issue_sale(owner, "2026-08-10")
    await owner.save_expense(date="2027-02-01")

    assert await list_fields(owner, "startDate", "dueDate", "status", "netPayableFils") == [
        ("2026-07-01", "2026-10-28", "late", 1000),
        ("2026-10-01", "2027-01-28", "late", 0),
        ("2027-01-01", "2027-04-28", "open", -400),
    ]


async def test_business_without_documents_owes_nil_returns(owner, clock):
    clock.now = datetime(2027, 4, 2, tzinfo=UTC)

    assert await list_fields(owner, "startDate", "status") == [
        ("2027-01-01", "due"),
        ("2027-04-01", "open"),
    ]


async def test_periods_start_when_registration_is_turned_on(owner, clock):
    await owner.save_business(vatRegistered=False)
    clock.now = datetime(2027, 11, 2, tzinfo=UTC)

    await owner.save_business()

    assert await list_fields(owner, "startDate") == [("2027-10-01",)]


async def test_business_that_is_not_registered_has_no_periods(owner):
    await owner.save_business(vatRegistered=False)

    assert await list_periods(owner) == []


async def test_account_without_business_has_no_periods(app):
    assert await list_periods(await sign_in(app)) == []


async def test_deregistered_business_keeps_periods_up_to_its_last_document(owner):
    await issue_sale(owner, "2026-08-10")

    await owner.save_business(vatRegistered=False)

    assert await list_fields(owner, "startDate") == [("2026-07-01",)]


async def test_future_expense_is_in_no_listed_period(owner):
    await owner.save_expense(date="2027-04-01")

    assert await list_fields(owner, "startDate", "netPayableFils") == [("2027-01-01", 0)]


async def test_changed_cycle_continues_from_latest_filing(owner):
    await issue_sale(owner, "2026-08-10")
    await file_return(owner, Q3)

    await owner.save_business(vatCycle="quarterly_february")

    assert await list_fields(owner, "startDate", "endDate") == [
        ("2026-07-01", "2026-09-30"),
        ("2026-10-01", "2026-10-31"),
        ("2026-11-01", "2027-01-31"),
        ("2027-02-01", "2027-04-30"),
    ]


async def test_document_before_first_filing_adds_no_period(owner):
    await issue_sale(owner, "2026-10-10")
    await file_return(owner, Q4)

    await issue_sale(owner, "2025-05-05", 60000)

    assert await list_fields(owner, "status", "netPayableFils") == [("filed", 1000), ("open", 3000)]
