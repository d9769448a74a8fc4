import pytest

from tests.support.factories import YESTERDAY, build_line, create_id
from tests.support.owner import read_error, read_json


@pytest.fixture
async def invoice(owner):
    return await owner.issue_invoice()


def select_first_line(invoice, **credit):
    return [{"invoiceLineId": invoice["lines"][0]["id"], **credit}]


async def test_whole_credit_cancels_invoice(owner, invoice):
    changes = read_json(await owner.post_credit_note(invoice))

    [credit_note], [credited] = changes["creditNotes"], changes["invoices"]
    assert (credit_note["number"], credit_note["vatFils"]) == ("CN-00001", 1000)
    assert (credit_note["valueBeforeFils"], credit_note["valueAfterFils"]) == (21000, 0)
    assert (credited["status"], credited["balanceFils"]) == ("credited", 0)


async def test_credit_by_quantity_shares_discount(owner):
    line = build_line(quantity="3", unitPriceFils=4500, discountFils=3500)
    invoice = await owner.issue_invoice(lines=[line])

    credit = await owner.issue_credit_note(invoice, lines=select_first_line(invoice, quantity="1"))

    assert (credit["subtotalFils"], credit["vatFils"]) == (3333, 167)


async def test_credit_by_amount_uses_price_mode_of_invoice(owner):
    invoice = await owner.issue_invoice(pricesIncludeVat=True)

    credit = await owner.issue_credit_note(
        invoice, lines=select_first_line(invoice, amountFils=4000)
    )

    assert (credit["subtotalFils"], credit["vatFils"]) == (3810, 190)


async def test_last_credit_takes_exactly_what_remains(owner):
    invoice = await owner.issue_invoice(lines=[build_line(quantity="3", unitPriceFils=1010)])
    lines = select_first_line(invoice, quantity="1")

    credits = [await owner.issue_credit_note(invoice, lines=lines) for _ in range(3)]

    assert [credit["vatFils"] for credit in credits] == [51, 51, 50]


async def test_credit_above_balance_is_refunded(owner, invoice):
    await owner.record_payment(invoice, amountFils=10000)

    changes = read_json(await owner.post_credit_note(invoice, refundMethod="card"))

    [credit_note], [credited] = changes["creditNotes"], changes["invoices"]
    assert (credit_note["refundFils"], credit_note["refundMethod"]) == (10000, "card")
    assert (credited["refundedFils"], credited["balanceFils"]) == (10000, 0)


async def test_refund_is_owed_when_its_payment_is_reversed(owner, invoice):
    payment = await owner.record_payment(invoice, amountFils=10000)
    await owner.issue_credit_note(invoice, refundMethod="cash")

    [reopened] = read_json(await owner.post_reversal(payment))["invoices"]

    assert reopened["balanceFils"] == 10000


async def test_refund_requires_method(owner, invoice):
    await owner.record_payment(invoice)

    assert read_error(await owner.post_credit_note(invoice)) == (422, "REFUND_METHOD_REQUIRED")


async def test_fully_credited_invoice_accepts_no_credit(owner, invoice):
    await owner.issue_credit_note(invoice)

    assert read_error(await owner.post_credit_note(invoice)) == (409, "INVOICE_FULLY_CREDITED")


async def test_quantity_above_remainder_is_refused(owner, invoice):
    response = await owner.post_credit_note(invoice, lines=select_first_line(invoice, quantity="3"))

    assert read_error(response) == (422, "CREDIT_EXCEEDS_LINE")


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"date": YESTERDAY}, (422, "DATE_TOO_EARLY")),
        ({"expectedTotalFils": 1}, (409, "TOTAL_MISMATCH")),
        ({"lines": [{"invoiceLineId": create_id(), "amountFils": 1}]}, (422, "VALIDATION")),
        ({"lines": [{"invoiceLineId": create_id()}]}, (422, "VALIDATION")),
    ],
)
async def test_refused_credit_consumes_no_number(owner, invoice, overrides, expected_error):
    assert read_error(await owner.post_credit_note(invoice, **overrides)) == expected_error
    assert (await owner.issue_credit_note(invoice))["number"] == "CN-00001"
