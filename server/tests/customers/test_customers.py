from tests.support.owner import read_error, read_json


async def test_save_replaces_existing_customer(owner):
    customer = await owner.save_customer()

    await owner.save_customer(customer["id"], name="مؤسسة النور", archived=True)

    [stored] = (await owner.list_changes())["customers"]
    assert (stored["name"], stored["archived"]) == ("مؤسسة النور", True)


async def test_delete_is_refused_with_issued_invoice(owner):
    customer = await owner.save_customer()
    await owner.issue_invoice(customerId=customer["id"])

    response = await owner.delete(f"/customers/{customer['id']}")

    assert read_error(response) == (409, "CUSTOMER_HAS_INVOICES")


async def test_delete_clears_reference_of_drafts(owner):
    customer = await owner.save_customer()
    await owner.save_draft(customerId=customer["id"])

    changes = read_json(await owner.delete(f"/customers/{customer['id']}"))

    assert [draft["customerId"] for draft in changes["invoices"]] == [None]
    assert [deletion["id"] for deletion in changes["deletions"]] == [customer["id"]]


async def test_delete_from_second_device_succeeds(owner):
    customer = await owner.save_customer()
    await owner.delete(f"/customers/{customer['id']}")

    assert (await owner.delete(f"/customers/{customer['id']}")).status_code == 200


async def test_customer_of_another_user_cannot_be_deleted(owner, other_owner):
    customer = await other_owner.save_customer()

    assert read_error(await owner.delete(f"/customers/{customer['id']}")) == (404, "NOT_FOUND")


async def test_same_id_under_another_user_is_a_separate_record(owner, other_owner):
    customer = await other_owner.save_customer()

    await owner.save_customer(customer["id"], name="Changed")

    assert await other_owner.get_record("customers", customer["id"]) == customer
