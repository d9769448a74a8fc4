"""Phones that write continuously, and resend a request until it is acknowledged."""

import asyncio
from collections import Counter
from contextlib import asynccontextmanager

from httpx import TransportError

from tests.support import factories
from tests.support.factories import create_id
from tests.support.owner import read_json, sign_in
from tests.support.polling import wait_until

ACCOUNT_COUNT = 3
PHONE_COUNT_PER_ACCOUNT = 2
MAX_ATTEMPT_COUNT = 500
RETRY_DELAY_SECONDS = 0.02
NUMBER_FIELDS = {
    "invoices": ("number", "INV"),
    "payments": ("receiptNumber", "RCT"),
    "creditNotes": ("number", "CN"),
}


async def list_all_records(owner):
    """Return the account's invoices, payments and credit notes, from every page of /changes."""
    records = {list_name: [] for list_name in NUMBER_FIELDS}
    page = {"cursor": 0, "hasMore": True}
    while page["hasMore"]:
        page = await owner.list_changes(cursor=page["cursor"])
        for list_name in records:
            records[list_name] += page[list_name]
    return records


def build_number_series(prefix, count):
    return [f"{prefix}-{sequence:05d}" for sequence in range(1, count + 1)]


class AccountLoad:
    """acknowledged_numbers holds the number of each record id, as the server first reported it."""

    def __init__(self, owner, outcome_counts):
        self.owner = owner
        self.acknowledged_numbers = {list_name: {} for list_name in NUMBER_FIELDS}
        self.image_paths = []
        self._outcome_counts = outcome_counts

    async def send_until_acknowledged(self, send_request):
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                response = await send_request()
            except TransportError:
                self._outcome_counts["connection lost"] += 1
            else:
                self._outcome_counts[response.status_code] += 1
                if not response.is_server_error:
                    return read_json(response)
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise AssertionError(f"no acknowledgement after attempt_count={MAX_ATTEMPT_COUNT}")

    async def post_record(self, list_name, path, body):
        key = create_id()
        changes = await self.send_until_acknowledged(
            lambda: self.owner.post(path, body, idempotency_key=key)
        )
        [record] = changes[list_name]
        self.acknowledged_numbers[list_name][record["id"]] = record[NUMBER_FIELDS[list_name][0]]

    async def write_sale(self):
        """Issue AED 210, pay AED 100, credit AED 10.50, and upload an image."""
        invoice_id, media_id, issue = create_id(), create_id(), factories.build_issue()
        credit_lines = [{"invoiceLineId": issue["lines"][0]["id"], "amountFils": 1000}]
        credit_note = factories.build_credit_note(invoiceId=invoice_id, lines=credit_lines)
        await self.post_record("invoices", f"/invoices/{invoice_id}/issue", issue)
        await self.post_record(
            "payments", "/payments", factories.build_payment(invoiceId=invoice_id)
        )
        await self.post_record("creditNotes", "/credit-notes", credit_note)
        media = await self.send_until_acknowledged(
            lambda: self.owner.post_media(factories.build_image(), id=media_id)
        )
        self.image_paths.append(media["path"])

    async def check_stored_records(self):
        """Assert that exactly the acknowledged records are stored, in gap-free series."""
        records = await list_all_records(self.owner)
        for list_name, (number_field, prefix) in NUMBER_FIELDS.items():
            numbers = {record["id"]: record[number_field] for record in records[list_name]}
            assert numbers == self.acknowledged_numbers[list_name]
            assert sorted(numbers.values()) == build_number_series(prefix, len(numbers))
        assert {invoice["balanceFils"] for invoice in records["invoices"]} == {9950}
        usage = (await self.owner.get_entitlement())["usage"]
        assert usage["invoices"] == len(records["invoices"])
        for path in self.image_paths:
            assert (await self.owner.get(path)).status_code == 200


class WriteLoad:
    """outcome_counts counts the attempts by status code, or as "connection lost"."""

    def __init__(self, owners):
        self.outcome_counts = Counter()
        self.accounts = [AccountLoad(owner, self.outcome_counts) for owner in owners]
        self.is_running = True

    async def run_phone(self, account):
        while self.is_running:
            await account.write_sale()

    async def wait_for_writes(self, write_count):
        expected_count = self.outcome_counts[200] + write_count

        async def is_reached():
            return self.outcome_counts[200] >= expected_count

        await wait_until(is_reached)

    async def check_stored_records(self):
        for account in self.accounts:
            await account.check_stored_records()


async def create_pro_owner(app):
    owner = await sign_in(app)
    await owner.save_business()
    await owner.set_plan("pro")
    return owner


@asynccontextmanager
async def run_write_load(owners):
    """Leaving the block waits until each phone has finished its current sale."""
    load = WriteLoad(owners)
    async with asyncio.TaskGroup() as tasks:
        for account in load.accounts * PHONE_COUNT_PER_ACCOUNT:
            tasks.create_task(load.run_phone(account))
        yield load
        load.is_running = False
    print(f"outcome_counts={dict(load.outcome_counts)}")
