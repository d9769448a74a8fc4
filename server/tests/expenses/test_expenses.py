from uuid import UUID

import pytest

from dirhami.expenses.models import ExpenseRow
from tests.support.database import link_to_vat_return
from tests.support.factories import YESTERDAY, build_expense, create_id
from tests.support.owner import read_error


@pytest.fixture
async def filed_expense(owner):
    expense = await owner.save_expense()
    await owner.run(link_to_vat_return, ExpenseRow, UUID(expense["id"]))
    return expense


@pytest.mark.parametrize(
    ("category", "expected_treatment"), [("rent", "recoverable"), ("entertainment", "blocked")]
)
async def test_treatment_defaults_by_category(owner, category, expected_treatment):
    assert (await owner.save_expense(category=category))["vatTreatment"] == expected_treatment


async def test_reverse_charge_is_five_percent_of_net(owner):
    expense = await owner.save_expense(netFils=2070, vatFils=0, vatTreatment="reverse_charge")

    assert expense["vatFils"] == 104


async def test_vat_is_blocked_without_registration(owner):
    await owner.save_business(vatRegistered=False)

    expense = await owner.save_expense(vatTreatment="recoverable")

    assert (expense["vatTreatment"], expense["vatFils"]) == ("blocked", 400)


async def test_edit_after_deregistration_keeps_treatment(owner):
    expense = await owner.save_expense(vatTreatment="recoverable")
    await owner.save_business(vatRegistered=False)

    edited = await owner.save_expense(expense["id"], vatTreatment="recoverable", note="Ink")

    assert edited["vatTreatment"] == "recoverable"


async def test_removing_supplier_clears_its_name(owner):
    expense = await owner.save_expense(supplierId=(await owner.save_supplier())["id"])

    assert (await owner.save_expense(expense["id"], supplierId=None))["supplierName"] is None


async def test_supplier_of_another_user_is_not_found(owner, other_owner):
    body = build_expense(supplierId=(await other_owner.save_supplier())["id"])

    response = await owner.put(f"/expenses/{create_id()}", body)

    assert read_error(response) == (404, "SUPPLIER_NOT_FOUND")


@pytest.mark.parametrize(
    "change", [{"netFils": 1}, {"vatFils": 1}, {"date": YESTERDAY}, {"vatTreatment": "blocked"}]
)
async def test_filed_expense_keeps_its_figures(owner, filed_expense, change):
    response = await owner.put(f"/expenses/{filed_expense['id']}", build_expense(**change))

    assert read_error(response) == (409, "IN_FILED_VAT_RETURN")


async def test_filed_expense_accepts_a_note(owner, filed_expense):
    assert (await owner.save_expense(filed_expense["id"], note="Ink"))["note"] == "Ink"


async def test_filed_expense_cannot_be_deleted(owner, filed_expense):
    response = await owner.delete(f"/expenses/{filed_expense['id']}")

    assert read_error(response) == (409, "IN_FILED_VAT_RETURN")
