"""A server process that is killed, stalls, or loses its database connections."""

import asyncio
import json
import os
from random import Random

import pytest

from dev.server.databases import connect_to_server, get_database_name, quote_database_name
from dirhami.media.store import DirectoryMediaStore
from dirhami.writes import writer
from tests.changes.test_websocket import open_socket, receive_next_change_seq
from tests.guarantees.server_process import run_server
from tests.guarantees.workload import CONNECTION_DROP_COUNT, SEED, SERVER_KILL_COUNT
from tests.guarantees.write_load import ACCOUNT_COUNT, create_pro_owner, run_write_load
from tests.support.polling import wait_until

TERMINATE_CONNECTIONS = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1"


@pytest.fixture
async def server(isolated_app):
    async with run_server(isolated_app) as server:
        yield server


@pytest.fixture
async def owners(isolated_app, server):
    owners = [await create_pro_owner(isolated_app) for _ in range(ACCOUNT_COUNT)]
    return [server.connect_owner(owner) for owner in owners]


@pytest.fixture
def isolated_url(isolated_app):
    return isolated_app.state.context.settings.database_url


async def drop_connections(database_url):
    async with connect_to_server(database_url) as connection:
        await connection.execute(TERMINATE_CONNECTIONS, get_database_name(database_url))


async def allow_connections(database_url, is_allowed):
    async with connect_to_server(database_url) as connection:
        name = quote_database_name(database_url)
        await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS {is_allowed}")


async def wait_until_healthy(server):
    async def is_healthy():
        return (await server.client.get("/health")).is_success

    await wait_until(is_healthy)


@pytest.mark.stress
async def test_acknowledged_writes_survive_killed_server(server, owners):
    random = Random(SEED)

    async with run_write_load(owners) as load:
        for _ in range(SERVER_KILL_COUNT):
            await load.wait_for_writes(random.randint(10, 60))
            await server.kill()
            await server.start()

    assert load.outcome_counts.keys() == {200, "connection lost"}
    await load.check_stored_records()


@pytest.mark.stress
async def test_acknowledged_writes_survive_dropped_connections(server, owners, isolated_url):
    random = Random(SEED)

    async with run_write_load(owners) as load:
        for _ in range(CONNECTION_DROP_COUNT):
            await load.wait_for_writes(random.randint(1, 20))
            await drop_connections(isolated_url)
        # The pool finds a dropped connection only when a request uses it.
        await load.wait_for_writes(20)

    assert load.outcome_counts.keys() == {200, 503}, server.read_log()
    await load.check_stored_records()


async def test_open_socket_gets_updates_after_database_outage(server, owners, isolated_url):
    owner = owners[0]
    await wait_until_healthy(server)
    async with open_socket(server.address, {"token": owner.token}) as socket:
        change_seq = json.loads(await socket.recv())["changeSeq"]

        await allow_connections(isolated_url, False)
        await drop_connections(isolated_url)
        outage_responses = [await owner.get("/account") for _ in range(3)]
        await allow_connections(isolated_url, True)
        await wait_until_healthy(server)
        await owner.save_customer()

        assert [response.status_code for response in outage_responses] == [503, 503, 503]
        assert await receive_next_change_seq(socket, after=change_seq) == change_seq + 1


async def test_stalled_write_releases_the_account(owner, monkeypatch):
    """To PostgreSQL, a write that never continues looks like a host that lost power."""
    has_lock = asyncio.Event()

    async def stall(_write):
        has_lock.set()
        await asyncio.Event().wait()

    with monkeypatch.context() as patch:
        patch.setattr(writer, "IDLE_TRANSACTION_TIMEOUT", "1s")
        stalled_write = asyncio.create_task(owner.run(stall))
        await has_lock.wait()
    try:
        invoice = await asyncio.wait_for(owner.issue_invoice(), timeout=60)
    finally:
        stalled_write.cancel()
        await asyncio.gather(stalled_write, return_exceptions=True)

    assert invoice["number"] == "INV-00001"


async def test_image_and_its_directory_entries_are_flushed_to_disk(owner, tmp_path, monkeypatch):
    flushed_inodes = set()
    monkeypatch.setattr(os, "fsync", lambda file: flushed_inodes.add(os.fstat(file).st_ino))

    await DirectoryMediaStore(tmp_path).write(owner.id, owner.id, b"content")

    assert flushed_inodes == {path.stat().st_ino for path in [tmp_path, *tmp_path.rglob("*")]}
