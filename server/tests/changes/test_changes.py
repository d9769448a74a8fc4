from tests.support.factories import build_line, build_payment


async def test_cursor_returns_only_later_changes(owner):
    cursor = (await owner.list_changes())["cursor"]
    customer = await owner.save_customer()

    page = await owner.list_changes(cursor=cursor)

    assert (page["business"], page["customers"]) == (None, [customer])
    assert (page["cursor"], page["hasMore"]) == (2, False)


async def test_page_ends_on_a_whole_write(owner):
    await owner.issue_invoice(payment=build_payment())
    await owner.save_customer()

    page = await owner.list_changes(limit=1)

    assert (len(page["invoices"]), len(page["payments"]), len(page["customers"])) == (1, 1, 0)
    assert (page["cursor"], page["latestChangeSeq"], page["hasMore"]) == (2, 3, True)


async def test_pages_return_each_record_once(owner):
    customers = [await owner.save_customer() for _ in range(7)]

    pages = [await owner.list_changes(limit=3)]
    while pages[-1]["hasMore"]:
        pages.append(await owner.list_changes(cursor=pages[-1]["cursor"], limit=3))

    assert [customer for page in pages for customer in page["customers"]] == customers


async def test_page_is_bounded_by_size_of_lines(owner):
    lines = [build_line(description="ع" * 1000) for _ in range(300)]
    for _ in range(5):
        await owner.save_draft(lines=lines)

    page = await owner.list_changes()

    assert (len(page["invoices"]), page["hasMore"]) == (4, True)


async def test_deletion_leaves_tombstone(owner):
    draft = await owner.save_draft()
    await owner.delete(f"/invoices/{draft['id']}")

    page = await owner.list_changes()

    assert page["deletions"] == [{"recordType": "invoices", "id": draft["id"], "changeSeq": 3}]


async def test_record_saved_after_deletion_supersedes_tombstone(owner):
    customer = await owner.save_customer()
    await owner.delete(f"/customers/{customer['id']}")
    await owner.save_customer(customer["id"])

    page = await owner.list_changes()

    assert (len(page["customers"]), page["deletions"]) == (1, [])


async def test_records_of_another_user_are_absent(owner, other_owner):
    await other_owner.issue_invoice()
    await owner.save_customer()

    assert (await owner.list_changes())["invoices"] == []


async def test_large_page_is_compressed(owner):
    await owner.save_draft(lines=[build_line() for _ in range(30)])

    assert (await owner.get("/changes")).headers["Content-Encoding"] == "gzip"
