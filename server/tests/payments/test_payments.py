import asyncio

import pytest

from tests.support.database import record_statements
from tests.support.factories import TOMORROW, YESTERDAY
from tests.support.owner import read_error, read_json


@pytest.fixture
async def invoice(owner):
    return await owner.issue_invoice()


async def test_partial_payment_creates_receipt(owner, invoice):
    changes = read_json(await owner.post_payment(invoice, amountFils=10000))

    [payment], [updated] = changes["payments"], changes["invoices"]
    assert (updated["status"], updated["balanceFils"]) == ("partially_paid", 11000)
    assert (payment["receiptNumber"], payment["balanceAfterFils"]) == ("RCT-00001", 11000)


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"amountFils": 21001}, "AMOUNT_EXCEEDS_BALANCE"),
        ({"amountFils": 0}, "VALIDATION"),
        ({"date": TOMORROW}, "DATE_IN_FUTURE"),
    ],
)
async def test_payment_is_refused(owner, invoice, overrides, expected_code):
    assert read_error(await owner.post_payment(invoice, **overrides)) == (422, expected_code)


async def test_void_invoice_accepts_no_payment(owner, invoice):
    await owner.post(f"/invoices/{invoice['id']}/void")

    assert read_error(await owner.post_payment(invoice)) == (409, "INVOICE_VOID")


async def test_invoice_of_another_user_is_not_found(other_owner, invoice):
    assert read_error(await other_owner.post_payment(invoice)) == (404, "NOT_FOUND")


async def test_payment_id_is_used_once(owner, invoice):
    payment = await owner.record_payment(invoice)

    assert read_error(await owner.post_payment(invoice, id=payment["id"])) == (409, "ID_EXISTS")


async def test_concurrent_payments_cannot_overpay(owner, invoice):
    responses = await asyncio.gather(*(owner.post_payment(invoice) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 422, 422]


async def test_reversal_reopens_invoice_and_keeps_receipt_number(owner, invoice):
    await owner.record_payment(invoice, amountFils=10000)
    payment = await owner.record_payment(invoice, amountFils=11000)

    [reopened] = read_json(await owner.post_reversal(payment))["invoices"]

    assert (reopened["status"], reopened["balanceFils"]) == ("partially_paid", 11000)
    assert (await owner.record_payment(invoice))["receiptNumber"] == "RCT-00003"


async def test_payment_is_reversed_once(owner, invoice):
    payment = await owner.record_payment(invoice)
    await owner.post_reversal(payment)

    assert read_error(await owner.post_reversal(payment)) == (409, "PAYMENT_ALREADY_REVERSED")


async def test_reversal_cannot_precede_payment(owner, invoice):
    payment = await owner.record_payment(invoice)

    assert read_error(await owner.post_reversal(payment, date=YESTERDAY)) == (422, "DATE_TOO_EARLY")


async def test_payment_takes_at_most_twelve_statements(owner, invoice, context):
    with record_statements(context) as statements:
        await owner.record_payment(invoice)

    assert 0 < len(statements) <= 12
