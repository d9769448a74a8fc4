from datetime import timedelta

import pytest

from tests.reports.report_requests import get_report
from tests.support.factories import NOW


@pytest.mark.parametrize(
    ("overdue_day_count", "expected_bucket"),
    [
        (-1, "not_due"),
        (0, "not_due"),
        (1, "days_1_to_30"),
        (30, "days_1_to_30"),
        (31, "days_31_to_60"),
        (60, "days_31_to_60"),
        (61, "days_61_to_90"),
        (90, "days_61_to_90"),
        (91, "over_90_days"),
    ],
)
async def test_bucket_follows_days_since_due_date(owner, overdue_day_count, expected_bucket):
    due_date = NOW.date() - timedelta(days=overdue_day_count)
    await owner.issue_invoice(issueDate="2026-10-01", dueDate=due_date.isoformat())

    ageing = await get_report(owner, "ageing")

    assert [total for total in ageing["buckets"] if total["invoiceCount"] > 0] == [
        {"bucket": expected_bucket, "amountFils": 21000, "invoiceCount": 1}
    ]


async def test_ageing_counts_only_what_is_still_owed(owner):
    await owner.save_draft()
    await owner.record_payment(await owner.issue_invoice(), amountFils=21000)
    await owner.record_payment(await owner.issue_invoice(), amountFils=10000)

    assert (await get_report(owner, "ageing"))["outstandingFils"] == 11000
