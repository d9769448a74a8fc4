"""Two server processes on one database and one media directory."""

import asyncio
import json
import re
from collections import Counter
from datetime import timedelta
from functools import partial
from ipaddress import IPv6Address
from itertools import cycle, islice
from uuid import uuid4

import pytest
from sqlalchemy import func, select, text

from dirhami.accounts.models import UserRow
from tests.changes.test_websocket import open_socket, receive_close_code, receive_next_change_seq
from tests.guarantees.server_process import run_server
from tests.guarantees.workload import PARALLEL_INVOICE_COUNT
from tests.guarantees.write_load import build_number_series, list_all_records
from tests.support.factories import NOW, build_issue, create_email, create_id
from tests.support.owner import read_error, read_json, sign_in
from tests.support.polling import wait_until
from tests.vat_returns.returns import Q4, build_filing, get_return, issue_sale

CONCURRENT_REQUEST_COUNT = 10
COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture(scope="module")
async def servers(app):
    async with run_server(app) as first, run_server(app) as second:
        for server in (first, second):
            read_json(await server.client.get("/health"))
        yield first, second


@pytest.fixture
def phones(servers, owner):
    """The same owner, connected to each process."""
    return [server.connect_owner(owner) for server in servers]


@pytest.fixture
def clients(servers):
    """One client address, new to the rate limits, connected to each process."""
    headers = {"X-Forwarded-For": str(IPv6Address(uuid4().int))}
    return [server.create_client(headers) for server in servers]


async def send_alternately(senders, request_count, send_request):
    semaphore = asyncio.Semaphore(CONCURRENT_REQUEST_COUNT)

    async def send_bounded(sender):
        async with semaphore:
            return await send_request(sender)

    return await asyncio.gather(*map(send_bounded, islice(cycle(senders), request_count)))


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


async def wait_for_lock_waiters(context, expected_count):
    async def is_reached():
        async with context.database.read() as session:
            return await session.scalar(COUNT_LOCK_WAITERS) >= expected_count

    await wait_until(is_reached)


@pytest.fixture
def run_race(context, owner):
    """Returns a function that starts requests so that all are in a transaction before any writes.

    It returns their status and error codes, sorted, because either can get the account's lock.
    """

    async def run(*send_requests):
        tasks = []

        async def start_requests(_write):
            for send_request in send_requests:
                tasks.append(asyncio.create_task(send_request()))
                await wait_for_lock_waiters(context, len(tasks))

        await owner.run(start_requests)
        return sorted(map(read_error, await asyncio.gather(*tasks)))

    return run


@pytest.mark.stress
async def test_invoice_numbers_have_no_gap_or_duplicate(owner, phones):
    await owner.set_plan("pro")

    await send_alternately(phones, PARALLEL_INVOICE_COUNT, lambda phone: phone.issue_invoice())

    numbers = [invoice["number"] for invoice in (await list_all_records(owner))["invoices"]]
    assert sorted(numbers) == build_number_series("INV", PARALLEL_INVOICE_COUNT)


async def test_free_limit_holds(phones):
    responses = await send_alternately(phones, 16, lambda phone: phone.post_issue())

    assert count_status_codes(responses) == {200: 10, 403: 6}


async def test_request_resent_to_other_process_is_applied_once(owner, phones, run_race):
    path, body, key = f"/invoices/{create_id()}/issue", build_issue(), create_id()

    outcomes = await run_race(
        *(partial(phone.post, path, body, idempotency_key=key) for phone in phones)
    )

    assert outcomes == [(200, None), (200, None)]
    assert (await owner.issue_invoice())["number"] == "INV-00002"


async def test_payment_against_payment_cannot_overpay(owner, phones, run_race):
    invoice = await owner.issue_invoice()

    outcomes = await run_race(
        *(partial(phone.post_payment, invoice, amountFils=15000) for phone in phones)
    )

    assert outcomes == [(200, None), (422, "AMOUNT_EXCEEDS_BALANCE")]
    assert (await owner.get_record("invoices", invoice["id"]))["balanceFils"] == 6000


@pytest.mark.parametrize("order", [("void", "payment"), ("payment", "void")], ids=" first, ".join)
async def test_void_against_payment_applies_only_one(owner, phones, run_race, order):
    invoice = await owner.issue_invoice()
    requests = {
        "void": partial(phones[0].post, f"/invoices/{invoice['id']}/void"),
        "payment": partial(phones[1].post_payment, invoice),
    }

    outcomes = await run_race(*(requests[name] for name in order))

    assert (outcomes, (await owner.get_record("invoices", invoice["id"]))["status"]) in [
        ([(200, None), (409, "INVOICE_VOID")], "void"),
        ([(200, None), (409, "INVOICE_HAS_PAYMENTS")], "partially_paid"),
    ]


@pytest.mark.parametrize("order", [("void", "filing"), ("filing", "void")], ids=" first, ".join)
async def test_filing_against_void_applies_only_one(owner, phones, run_race, order):
    invoice = await issue_sale(owner, "2026-11-02")
    await issue_sale(owner, "2026-11-03", net_fils=10000)
    filing = build_filing(await get_return(owner, Q4))
    requests = {
        "filing": partial(phones[0].post, "/vat-returns", filing),
        "void": partial(phones[1].post, f"/invoices/{invoice['id']}/void"),
    }

    outcomes = await run_race(*(requests[name] for name in order))

    report = await get_return(owner, Q4)
    invoice_status = (await owner.get_record("invoices", invoice["id"]))["status"]
    assert (outcomes, report["status"], report["netPayableFils"], invoice_status) in [
        ([(200, None), (409, "IN_FILED_VAT_RETURN")], "filed", 1500, "overdue"),
        ([(200, None), (409, "VAT_RETURN_CHANGED")], "late", 500, "void"),
    ]


async def test_default_code_limit_per_email_is_shared(servers, clients):
    body = {"email": create_email()}

    responses = await send_alternately(
        clients, 12, lambda client: client.post("/auth/code", json=body)
    )

    recipients = [mail["To"] for server in servers for mail in server.mails]
    assert count_status_codes(responses) == {204: 6, 429: 6}
    assert recipients.count(body["email"]) == 6


async def test_default_verification_limit_per_client_is_shared(clients):
    body = {"email": create_email(), "code": "000000"}

    responses = await send_alternately(
        clients, 125, lambda client: client.post("/auth/verify", json=body)
    )

    assert count_status_codes(responses) == {400: 120, 429: 5}


async def test_guesses_share_five_attempts(clients):
    body = {"email": create_email(), "code": "wrong"}
    await clients[0].post("/auth/code", json=body)

    responses = await send_alternately(
        clients, 12, lambda client: client.post("/auth/verify", json=body)
    )

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"INVALID_CODE": 5, "EXPIRED_CODE": 7}


async def test_code_works_once(servers, clients):
    body = {"email": create_email()}
    await clients[0].post("/auth/code", json=body)
    body["code"] = re.search(r"[0-9]{6}", servers[0].mails[-1].get_content())[0]

    responses = await send_alternately(
        clients, 4, lambda client: client.post("/auth/verify", json=body)
    )

    assert count_status_codes(responses) == {200: 1, 400: 3}


async def test_image_is_readable_through_other_process(phones):
    assert (await phones[1].get(await phones[0].upload_image())).status_code == 200


async def test_write_is_announced_by_other_process(servers, owner, phones):
    async with open_socket(servers[0].address, {"token": owner.token}) as socket:
        assert json.loads(await socket.recv()) == {"changeSeq": 1}

        await phones[1].save_customer()

        assert await receive_next_change_seq(socket, after=1) == 2


async def test_sign_out_closes_socket_of_other_process(servers, owner, phones):
    async with open_socket(servers[0].address, {"token": owner.token}) as socket:
        await socket.recv()

        await phones[1].post("/auth/sign-out")

        assert await receive_close_code(socket) == 4401


async def test_each_account_is_purged_once(isolated_app, clock):
    context = isolated_app.state.context
    clock.now = NOW - timedelta(days=30)
    for _ in range(5):
        await (await sign_in(isolated_app)).delete("/account")

    async with context.database.read_snapshot() as session:
        # Both start-up jobs wait for this lock, and so read the same list of accounts.
        await session.execute(text("LOCK TABLE users"))
        async with run_server(isolated_app) as first, run_server(isolated_app) as second:
            await wait_for_lock_waiters(context, 2)
            await session.rollback()

            async def is_purge_logged():
                return (first.read_log() + second.read_log()).count("account_purged") >= 5

            await wait_until(is_purge_logged)
            log_lines = (first.read_log() + second.read_log()).splitlines()
        user_count = await session.scalar(select(func.count()).select_from(UserRow))

    assert [json.loads(line)["event"] for line in log_lines] == ["account_purged"] * 5
    assert user_count == 0
