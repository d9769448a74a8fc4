from datetime import UTC, datetime

import pytest

from tests.support.factories import build_invoice, build_line, create_id
from tests.support.owner import read_error


async def test_draft_has_totals_but_no_number_or_balance(owner):
    draft = await owner.save_draft(totalFils=1)

    assert (draft["status"], draft["number"]) == ("draft", None)
    assert (draft["totalFils"], draft["balanceFils"]) == (21000, 0)


async def test_draft_may_be_incomplete(owner):
    draft = await owner.save_draft(format="full", lines=[build_line(description="")])

    assert draft["lines"][0]["description"] == ""


async def test_draft_date_does_not_shift_with_time_zone(owner, clock):
    clock.now = datetime(2027, 3, 31, 20, 30, tzinfo=UTC)

    assert (await owner.save_draft(issueDate="2027-04-01"))["issueDate"] == "2027-04-01"


@pytest.mark.parametrize(("typed", "expected"), [("2.500", "2.5"), ("1000.0", "1000")])
async def test_quantity_drops_trailing_zeros(owner, typed, expected):
    draft = await owner.save_draft(lines=[build_line(quantity=typed)])

    assert (await owner.get_record("invoices", draft["id"]))["lines"][0]["quantity"] == expected


async def test_markup_is_stored_as_typed(owner):
    draft = await owner.save_draft(lines=[build_line(description='Pipe <20mm> & 1/2" valve')])

    stored = await owner.get_record("invoices", draft["id"])
    assert stored["lines"][0]["description"] == 'Pipe <20mm> & 1/2" valve'


async def test_customer_of_another_user_is_not_found(owner, other_owner):
    body = build_invoice(customerId=(await other_owner.save_customer())["id"])

    response = await owner.put(f"/invoices/{create_id()}", body)

    assert read_error(response) == (404, "CUSTOMER_NOT_FOUND")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_issued_invoice_is_locked(owner, method):
    invoice = await owner.issue_invoice()

    response = await owner.send(method, f"/invoices/{invoice['id']}", build_invoice())

    assert read_error(response) == (409, "INVOICE_ALREADY_ISSUED")
