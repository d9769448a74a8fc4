from random import Random

import pytest

from tests.support.factories import build_random_line


async def send_random_operation(owner, random, invoice, payments):
    line_id = random.choice(invoice["lines"])["id"]
    credit = random.choice([{"quantity": "0.3"}, {"amountFils": random.randint(1, 4000)}])
    match random.choice(["pay", "pay", "credit", "credit", "reverse", "void"]):
        case "credit":
            lines = [{"invoiceLineId": line_id, **credit}]
            return await owner.post_credit_note(invoice, lines=lines, refundMethod="cash")
        case "reverse" if payments:
            return await owner.post_reversal(random.choice(payments))
        case "void":
            return await owner.post(f"/invoices/{invoice['id']}/void")
    return await owner.post_payment(invoice, amountFils=random.randint(1, invoice["totalFils"]))


async def run_random_operations(owner, random):
    """Operate on several invoices, then credit all that remains of each."""
    for _ in range(5):
        lines = [build_random_line(random) for _ in range(random.randint(1, 3))]
        invoice = await owner.issue_invoice(lines=lines, pricesIncludeVat=random.random() < 0.5)
        payments = []
        for _ in range(8):
            response = await send_random_operation(owner, random, invoice, payments)
            assert response.status_code in (200, 409, 422), response.text
            payments += response.json().get("payments", [])
        await owner.post_credit_note(invoice, refundMethod="cash")


def sum_for_invoice(records, invoice, field):
    return sum(record[field] for record in records if record["invoiceId"] == invoice["id"])


def is_gap_free(records, field):
    sequences = sorted(int(record[field].split("-")[1]) for record in records)
    return sequences == list(range(1, len(records) + 1))


@pytest.mark.parametrize("seed", range(3))
async def test_random_operations_keep_books_consistent(owner, seed):
    await owner.set_plan("pro")

    await run_random_operations(owner, Random(seed))

    books = await owner.list_changes()
    assert is_gap_free(books["invoices"], "number")
    assert is_gap_free(books["payments"], "receiptNumber")
    assert is_gap_free(books["creditNotes"], "number")
    valid_payments = [payment for payment in books["payments"] if not payment["reversedOn"]]
    for invoice in books["invoices"]:
        assert invoice["paidFils"] == sum_for_invoice(valid_payments, invoice, "amountFils")
        # After a full credit, the only debt is a refund of a payment that was later reversed.
        assert invoice["balanceFils"] == invoice["refundedFils"] - invoice["paidFils"] >= 0
        if invoice["status"] != "void":
            assert sum_for_invoice(books["creditNotes"], invoice, "vatFils") == invoice["vatFils"]
