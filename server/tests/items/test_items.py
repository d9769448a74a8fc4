from tests.support.factories import build_line
from tests.support.owner import read_json


async def test_item_keeps_its_price_mode(owner):
    body = {"name": "Manicure", "unitPriceFils": 9000, "pricesIncludeVat": True}

    item = await owner.save_record("items", body)

    assert (item["unitPriceFils"], item["pricesIncludeVat"]) == (9000, True)


async def test_delete_leaves_issued_invoice_unchanged(owner):
    item = await owner.save_record("items", {"name": "Consulting", "unitPriceFils": 10000})
    invoice = await owner.issue_invoice(lines=[build_line(itemId=item["id"])])

    read_json(await owner.delete(f"/items/{item['id']}"))

    assert await owner.get_record("invoices", invoice["id"]) == invoice
