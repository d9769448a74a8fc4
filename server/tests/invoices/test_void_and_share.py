from datetime import timedelta
from uuid import UUID

import pytest

from dirhami.invoices.models import InvoiceRow
from tests.support.database import link_to_vat_return
from tests.support.owner import read_error, read_json


async def post_void(owner, invoice):
    return await owner.post(f"/invoices/{invoice['id']}/void")


async def test_void_keeps_number_and_clears_balance(owner):
    [voided] = read_json(await post_void(owner, await owner.issue_invoice()))["invoices"]

    assert (voided["status"], voided["number"], voided["balanceFils"]) == ("void", "INV-00001", 0)


async def test_void_is_refused_with_payment(owner):
    invoice = await owner.issue_invoice()
    await owner.record_payment(invoice)

    assert read_error(await post_void(owner, invoice)) == (409, "INVOICE_HAS_PAYMENTS")


async def test_void_is_allowed_after_reversal(owner):
    invoice = await owner.issue_invoice()
    await owner.post_reversal(await owner.record_payment(invoice))

    assert (await post_void(owner, invoice)).status_code == 200


async def test_void_is_refused_with_credit_note(owner):
    invoice = await owner.issue_invoice()
    await owner.issue_credit_note(invoice)

    assert read_error(await post_void(owner, invoice)) == (409, "INVOICE_HAS_CREDIT_NOTES")


async def test_void_is_refused_in_filed_return(owner):
    invoice = await owner.issue_invoice()
    await owner.run(link_to_vat_return, InvoiceRow, UUID(invoice["id"]))

    assert read_error(await post_void(owner, invoice)) == (409, "IN_FILED_VAT_RETURN")


@pytest.mark.parametrize("action", ["void", "share"])
async def test_action_is_refused_on_draft(owner, action):
    draft = await owner.save_draft()

    response = await owner.post(f"/invoices/{draft['id']}/{action}")

    assert read_error(response) == (409, "INVOICE_NOT_ISSUED")


async def test_only_first_share_is_recorded(owner, clock):
    path = f"/invoices/{(await owner.issue_invoice())['id']}/share"
    await owner.post(path)
    clock.now += timedelta(hours=1)

    [invoice] = read_json(await owner.post(path))["invoices"]

    assert invoice["firstSharedAt"] == "2027-03-15T08:00:00Z"
