import asyncio
from datetime import UTC, datetime

import pytest

from dirhami.plans.models import UsageCounterRow
from tests.support import factories
from tests.support.factories import create_id
from tests.support.owner import read_error, read_json

LIMIT_ERROR = (403, "LIMIT")


async def set_usage(owner, **counts):
    async def add_counters(write):
        write.session.add(UsageCounterRow(user_id=owner.id, month="2027-03", **counts))

    await owner.run(add_counters)


async def create_customers(owner, count, **overrides):
    return [await owner.save_customer(**overrides) for _ in range(count)]


async def put_customer(owner):
    return await owner.put(f"/customers/{create_id()}", factories.build_customer())


async def put_expense(owner):
    return await owner.put(f"/expenses/{create_id()}", factories.build_expense())


async def get_usage(owner):
    return (await owner.get_entitlement())["usage"]


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


async def test_eleventh_invoice_on_free_is_refused_and_its_draft_is_kept(owner):
    for _ in range(10):
        await owner.issue_invoice()
    draft = await owner.save_draft()

    response = await owner.post_issue(draft["id"])

    assert read_error(response) == LIMIT_ERROR
    assert await owner.get_record("invoices", draft["id"]) == draft


async def test_one_of_two_concurrent_issues_takes_the_last_invoice(owner):
    await set_usage(owner, invoices_issued=9)

    responses = await asyncio.gather(owner.post_issue(), owner.post_issue())

    assert list_status_codes(responses) == [200, 403]
    assert (await get_usage(owner))["invoices"] == 10


@pytest.mark.parametrize(
    ("plan_id", "plan_status", "issued_count", "expected_status_code"),
    [
        ("standard", "active", 99, 200),
        ("standard", "active", 100, 403),
        ("standard", "past_due", 99, 200),
        ("pro", "active", 100_000, 200),
        ("pro", "cancelled", 9, 200),
        ("pro", "cancelled", 10, 403),
    ],
)
async def test_invoice_limit_follows_plan_and_status(
    owner, plan_id, plan_status, issued_count, expected_status_code
):
    await owner.set_plan(plan_id, plan_status)
    await set_usage(owner, invoices_issued=issued_count)

    assert (await owner.post_issue()).status_code == expected_status_code


async def test_refused_issue_succeeds_with_same_key_after_upgrade(owner):
    await set_usage(owner, invoices_issued=10)
    path, body = f"/invoices/{create_id()}/issue", factories.build_issue()
    assert read_error(await owner.post(path, body, idempotency_key="issue")) == LIMIT_ERROR
    await owner.set_plan("standard")

    response = await owner.post(path, body, idempotency_key="issue")

    assert read_json(response)["invoices"][0]["number"] == "INV-00001"


async def test_replayed_issue_counts_once(owner):
    await set_usage(owner, invoices_issued=9)
    path, body = f"/invoices/{create_id()}/issue", factories.build_issue()

    responses = [await owner.post(path, body, idempotency_key="issue") for _ in range(2)]

    assert list_status_codes(responses) == [200, 200]
    assert (await get_usage(owner))["invoices"] == 10


async def test_issue_with_invalid_payment_does_not_count(owner):
    response = await owner.post_issue(payment=factories.build_payment(amountFils=99_999))

    assert response.status_code == 422
    assert (await get_usage(owner))["invoices"] == 0


async def test_backdated_and_voided_invoice_counts_this_month(owner):
    invoice = await owner.issue_invoice(issueDate="2027-01-05")
    read_json(await owner.post(f"/invoices/{invoice['id']}/void"))

    assert (await get_usage(owner))["invoices"] == 1


@pytest.mark.parametrize(("utc_hour", "expected_status_code"), [(19, 403), (20, 200)])
async def test_month_ends_at_midnight_in_dubai(owner, clock, utc_hour, expected_status_code):
    await set_usage(owner, invoices_issued=10)
    clock.now = datetime(2027, 3, 31, utc_hour, tzinfo=UTC)

    assert (await owner.post_issue()).status_code == expected_status_code


async def test_payments_and_credit_notes_are_not_limited(owner):
    await set_usage(owner, invoices_issued=9, expenses_created=20)
    invoice = await owner.issue_invoice()

    payment = await owner.record_payment(invoice)
    credit_note = await owner.issue_credit_note(invoice, refundMethod="cash")

    assert (payment["receiptNumber"], credit_note["number"]) == ("RCT-00001", "CN-00001")


async def test_one_of_two_concurrent_customers_is_the_twentieth(owner):
    await create_customers(owner, 19)

    responses = await asyncio.gather(put_customer(owner), put_customer(owner))

    assert list_status_codes(responses) == [200, 403]


async def test_archived_customers_count(owner):
    await create_customers(owner, 20, archived=True)

    assert read_error(await put_customer(owner)) == LIMIT_ERROR


async def test_deleted_customer_does_not_count(owner):
    customers = await create_customers(owner, 20)
    await owner.delete(f"/customers/{customers[0]['id']}")

    assert (await put_customer(owner)).status_code == 200


async def test_customers_above_limit_stay_readable_and_editable(owner):
    await owner.set_plan("standard")
    customers = await create_customers(owner, 21, archived=True)
    await owner.set_plan("standard", "cancelled")

    customer = await owner.save_customer(customers[0]["id"], archived=False)

    assert customer["archived"] is False
    assert len((await owner.list_changes())["customers"]) == 21


async def test_one_of_two_concurrent_expenses_is_the_twentieth(owner):
    await set_usage(owner, expenses_created=19)

    responses = await asyncio.gather(put_expense(owner), put_expense(owner))

    assert list_status_codes(responses) == [200, 403]


async def test_expense_is_editable_at_limit(owner):
    await set_usage(owner, expenses_created=19)
    expense = await owner.save_expense()

    assert (await owner.save_expense(expense["id"], netFils=9000))["netFils"] == 9000


async def test_expenses_are_unlimited_on_standard(owner):
    await owner.set_plan("standard")
    await set_usage(owner, expenses_created=5000)

    assert (await put_expense(owner)).status_code == 200


async def test_usage_counts_each_kind_for_its_owner_only(owner, other_owner):
    await owner.issue_invoice()
    await create_customers(owner, 2)
    for _ in range(3):
        await owner.save_expense()
    await other_owner.save_customer()
    await other_owner.issue_invoice()

    usage = await get_usage(owner)

    assert usage == {"month": "2027-03", "invoices": 1, "customers": 2, "expenses": 3}


@pytest.mark.parametrize(
    ("plan_id", "plan_status", "feature", "expected_status_code"),
    [
        ("free", "active", "reportExport", 403),
        ("standard", "active", "reportExport", 204),
        ("standard", "active", "csvExport", 403),
        ("pro", "past_due", "csvExport", 204),
        ("pro", "cancelled", "reportExport", 403),
    ],
)
async def test_feature_follows_plan_and_status(
    owner, plan_id, plan_status, feature, expected_status_code
):
    await owner.set_plan(plan_id, plan_status)

    assert (await owner.get(f"/plans/features/{feature}")).status_code == expected_status_code
