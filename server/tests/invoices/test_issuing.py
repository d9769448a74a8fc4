import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.database import record_statements
from tests.support.factories import TOMORROW, build_line, build_payment
from tests.support.owner import read_error, read_json

CUSTOMER_TRN = "123456789700003"


def get_totals(invoice):
    return invoice["subtotalFils"], invoice["vatFils"], invoice["totalFils"]


async def test_first_invoice_is_numbered_and_owed(owner):
    invoice = await owner.issue_invoice()

    assert get_totals(invoice) == (20000, 1000, 21000)
    assert (invoice["number"], invoice["status"]) == ("INV-00001", "sent")
    assert invoice["balanceFils"] == 21000


@pytest.mark.parametrize(
    ("line_count", "quantity", "unit_price_fils", "discount_fils", "is_inclusive", "expected"),
    [
        (1, "1", 2070, 0, False, (2070, 104, 2174)),
        (3, "1", 1010, 0, False, (3030, 153, 3183)),
        (1, "3", 1010, 0, False, (3030, 152, 3182)),
        (1, "1", 25000, 0, True, (23810, 1190, 25000)),
        (1, "3", 4500, 3500, False, (10000, 500, 10500)),
        (1, "2.5", 123450, 0, False, (308625, 15431, 324056)),
        (60, "1", 1010, 0, False, (60600, 3060, 63660)),
    ],
)
async def test_totals(
    owner, line_count, quantity, unit_price_fils, discount_fils, is_inclusive, expected
):
    lines = [
        build_line(quantity=quantity, unitPriceFils=unit_price_fils, discountFils=discount_fils)
        for _ in range(line_count)
    ]

    invoice = await owner.issue_invoice(lines=lines, pricesIncludeVat=is_inclusive)

    assert get_totals(invoice) == expected


async def test_unregistered_business_charges_no_vat(owner):
    await owner.save_business(vatRegistered=False, trn=None)

    invoice = await owner.issue_invoice(expectedTotalFils=20000)

    assert (invoice["vatRegistered"], invoice["vatFils"]) == (False, 0)


async def test_concurrent_issues_take_consecutive_numbers(owner):
    await owner.set_plan("pro")
    drafts = [await owner.save_draft() for _ in range(20)]

    invoices = await asyncio.gather(*(owner.issue_invoice(draft["id"]) for draft in drafts))

    expected_numbers = [f"INV-{sequence:05d}" for sequence in range(1, 21)]
    assert sorted(invoice["number"] for invoice in invoices) == expected_numbers


async def test_deleted_draft_and_failed_issue_leave_no_gap(owner):
    first = await owner.issue_invoice()
    await owner.delete(f"/invoices/{(await owner.save_draft())['id']}")
    failure = await owner.post_issue(payment=build_payment(amountFils=21001))

    second = await owner.issue_invoice()

    assert failure.status_code == 422
    assert (first["number"], second["number"]) == ("INV-00001", "INV-00002")


async def test_invoice_is_issued_once(owner):
    invoice = await owner.issue_invoice()

    assert read_error(await owner.post_issue(invoice["id"])) == (409, "INVOICE_ALREADY_ISSUED")


async def test_paid_now_issues_invoice_and_receipt(owner):
    changes = read_json(await owner.post_issue(payment=build_payment(amountFils=21000)))

    assert changes["invoices"][0]["status"] == "paid"
    assert changes["payments"][0]["receiptNumber"] == "RCT-00001"


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"expectedTotalFils": 20000}, (409, "TOTAL_MISMATCH")),
        ({"lines": []}, (422, "TOTAL_NOT_POSITIVE")),
        ({"lines": [build_line(description=" ")]}, (422, "VALIDATION")),
        ({"issueDate": TOMORROW}, (422, "DATE_IN_FUTURE")),
        ({"format": "full"}, (422, "CUSTOMER_REQUIRED")),
    ],
)
async def test_issue_is_refused(owner, overrides, expected_error):
    assert read_error(await owner.post_issue(**overrides)) == expected_error


async def test_full_format_requires_customer_address(owner):
    customer = await owner.save_customer(address=None)

    response = await owner.post_issue(format="full", customerId=customer["id"])

    assert read_error(response) == (422, "CUSTOMER_ADDRESS_REQUIRED")


@pytest.mark.parametrize(
    ("trn", "total_fils", "expected"),
    [
        (CUSTOMER_TRN, 1_000_000, (422, "FULL_FORMAT_REQUIRED")),
        (CUSTOMER_TRN, 999_999, (200, None)),
        (None, 1_200_000, (200, None)),
    ],
)
async def test_simplified_format_rule(owner, trn, total_fils, expected):
    customer = await owner.save_customer(trn=trn)
    lines = [build_line(quantity="1", unitPriceFils=total_fils)]

    response = await owner.post_issue(customerId=customer["id"], lines=lines, pricesIncludeVat=True)

    assert read_error(response) == expected


async def test_today_is_the_date_in_dubai(owner, clock):
    clock.now = datetime(2027, 3, 31, 20, 30, tzinfo=UTC)

    assert (await owner.issue_invoice(issueDate="2027-04-01"))["issueDate"] == "2027-04-01"


async def test_invoice_becomes_overdue_without_a_write(owner, clock):
    invoice = await owner.issue_invoice()

    clock.now += timedelta(days=1)

    assert (await owner.get_record("invoices", invoice["id"]))["status"] == "overdue"


async def test_later_edits_leave_issued_invoice_unchanged(owner):
    await owner.save_business(logoPath=await owner.upload_image())
    customer = await owner.save_customer()
    invoice = await owner.issue_invoice(format="full", customerId=customer["id"])

    await owner.save_customer(customer["id"], name="Renamed")
    await owner.save_business(tradeName="Renamed", logoPath=None, vatRegistered=False)

    assert await owner.get_record("invoices", invoice["id"]) == invoice
    assert invoice["customerSnapshot"]["name"] == "Palm Court Clinic"
    assert (await owner.get(invoice["sellerSnapshot"]["logoPath"])).status_code == 200


async def test_issue_with_payment_takes_at_most_twelve_statements(owner, context):
    customer = await owner.save_customer()
    lines = [build_line() for _ in range(300)]

    with record_statements(context) as statements:
        await owner.issue_invoice(customerId=customer["id"], lines=lines, payment=build_payment())

    assert 0 < len(statements) <= 12
