import asyncio
import os
import tempfile
from contextlib import ExitStack, asynccontextmanager
from io import BytesIO
from uuid import uuid4
from zipfile import is_zipfile

import pytest
from httpx import AsyncClient, RemoteProtocolError
from sqlalchemy import text

from dirhami.exports.process import delete_abandoned_directories
from tests.exports.downloads import download_zip
from tests.support.live_server import serve_on_loopback
from tests.support.owner import read_error
from tests.support.polling import wait_until

TIMEOUT_SECONDS = 60
COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def temporary_directory(tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    return tmp_path


@asynccontextmanager
async def open_download(app, owner, path):
    headers = {"Authorization": f"Bearer {owner.token}"}
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        serve_on_loopback(app) as address,
        AsyncClient(headers=headers, timeout=None, trust_env=False) as client,
        client.stream("GET", f"http://{address}{path}") as response,
    ):
        yield response


@asynccontextmanager
async def open_paused_export(app, owner):
    """Yield the response once the export waits on a locked table, with sheets half written."""
    await owner.set_plan("pro")
    database = app.state.context.database
    async with database.begin() as locking_session:
        await locking_session.execute(text("LOCK TABLE items"))
        async with open_download(app, owner, "/exports/accountant") as response:
            async with database.read() as session:
                await wait_until(lambda: session.scalar(COUNT_BLOCKED_QUERIES))
            yield response


async def test_finished_export_leaves_no_temporary_file(owner, temporary_directory):
    await owner.set_plan("pro")

    await download_zip(owner, "/exports/accountant")

    assert list(temporary_directory.iterdir()) == []


async def test_disconnect_ends_export_and_deletes_its_files(app, owner, temporary_directory):
    async with open_paused_export(app, owner):
        assert list(temporary_directory.glob("*/openpyxl.*")) != []

    assert list(temporary_directory.iterdir()) == []


async def test_running_export_holds_no_pool_connection(app, context, owner):
    async with open_paused_export(app, owner):
        # The one connection is the test's own lock.
        assert context.database.engine.pool.checkedout() == 1


async def test_failed_export_is_never_a_complete_zip(app, owner, services):
    media_id = (await owner.upload_image()).removeprefix("/media/")
    await services.media_store.write(owner.id, media_id, b"not a ciphertext")
    content = BytesIO()

    async with open_download(app, owner, "/exports/archive") as response:
        with pytest.raises(RemoteProtocolError):
            async for chunk in response.aiter_bytes():
                content.write(chunk)

    assert not is_zipfile(content)


async def test_third_export_of_a_user_is_refused(context, owner):
    limiter = context.export_limiter
    with limiter.reserve_slot(owner.id), limiter.reserve_slot(owner.id):
        assert read_error(await owner.get("/exports/archive")) == (429, "RATE_LIMITED")


async def test_fifth_export_of_a_server_is_refused(context, owner):
    with ExitStack() as stack:
        for _ in range(4):
            stack.enter_context(context.export_limiter.reserve_slot(uuid4()))

        assert read_error(await owner.get("/exports/archive")) == (429, "RATE_LIMITED")


def test_only_old_export_directories_are_deleted(temporary_directory):
    for name in ("dirhami-export-old", "dirhami-export-running", "unrelated-old"):
        (temporary_directory / name).mkdir()
    for directory in temporary_directory.glob("*-old"):
        os.utime(directory, (0, 0))

    delete_abandoned_directories()

    remaining_names = sorted(path.name for path in temporary_directory.iterdir())
    assert remaining_names == ["dirhami-export-running", "unrelated-old"]
