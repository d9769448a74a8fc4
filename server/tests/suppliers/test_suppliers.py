from tests.support.owner import read_json


async def test_rename_updates_expenses(owner):
    supplier = await owner.save_supplier()
    expense = await owner.save_expense(supplierId=supplier["id"])

    await owner.save_supplier(supplier["id"], name="Reed Pen Stationery")

    stored = await owner.get_record("expenses", expense["id"])
    assert stored["supplierName"] == "Reed Pen Stationery"


async def test_expense_keeps_name_of_deleted_supplier_through_an_edit(owner):
    supplier = await owner.save_supplier(name="Reed Pen")
    expense = await owner.save_expense(supplierId=supplier["id"])
    read_json(await owner.delete(f"/suppliers/{supplier['id']}"))

    edited = await owner.save_expense(expense["id"], note="Ink")

    assert (edited["supplierId"], edited["supplierName"]) == (None, "Reed Pen")
