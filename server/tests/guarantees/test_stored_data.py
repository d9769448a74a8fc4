"""A database and media directory written by release 1.0.0, migrated to head and read whole.

Never regenerate first_release/. A failure here means that existing data needs a migration.
"""

import hashlib
import json
import shutil
from dataclasses import replace
from pathlib import Path

import asyncpg
import pytest
from pydantic import SecretStr

from dev.server import databases
from dev.server.settings import DevEnvironment
from dirhami.app import create_app
from dirhami.database.migrate import migrate_database
from dirhami.media.store import DirectoryMediaStore
from tests.support.factories import build_issue, create_id
from tests.support.owner import create_client, read_json, sign_in

DIRECTORY = Path(__file__).parent / "first_release"
# The test-only secrets under which the data was written, and what the API returned at the time.
RECORDING = json.loads((DIRECTORY / "recording.json").read_text())


@pytest.fixture(scope="module")
async def upgraded_url():
    url = databases.create_temporary_url(DevEnvironment().database_url)
    await databases.create_database_if_absent(url)
    try:
        connection = await asyncpg.connect(url)
        await connection.execute((DIRECTORY / "database.sql").read_text())
        await connection.close()
        await migrate_database(url)
        yield url
    finally:
        await databases.drop_database(url)


@pytest.fixture(scope="module")
async def upgraded_app(upgraded_url, settings, services, tmp_path_factory):
    media_directory = shutil.copytree(DIRECTORY / "media", tmp_path_factory.mktemp("old") / "media")
    secrets = {name: SecretStr(value) for name, value in RECORDING["secrets"].items()}
    app = create_app(
        settings.model_copy(update={"database_url": upgraded_url, **secrets}),
        replace(services, media_store=DirectoryMediaStore(media_directory)),
    )
    yield app
    await app.state.context.database.close()


@pytest.fixture(scope="module")
def phone(upgraded_app):
    """A client with the token that the first release issued."""
    client = create_client(upgraded_app)
    client.headers["Authorization"] = f"Bearer {RECORDING['token']}"
    return client


@pytest.fixture(scope="module")
async def responses(phone):
    """Read once, before any test writes."""
    return {url: read_json(await phone.get(url)) for url in RECORDING["responses"]}


def drop_added_fields(value, recorded_value):
    """Return value without the fields that later releases added."""
    if isinstance(value, dict) and isinstance(recorded_value, dict):
        shared_keys = value.keys() & recorded_value.keys()
        return {key: drop_added_fields(value[key], recorded_value[key]) for key in shared_keys}
    if isinstance(value, list) and isinstance(recorded_value, list):
        return [drop_added_fields(*pair) for pair in zip(value, recorded_value, strict=True)]
    return value


@pytest.mark.parametrize("url", RECORDING["responses"])
def test_records_and_reports_are_unchanged(responses, url):
    recorded_body = RECORDING["responses"][url]

    assert drop_added_fields(responses[url], recorded_body) == recorded_body


@pytest.mark.parametrize("path", RECORDING["imageHashes"])
async def test_image_is_unchanged(phone, path):
    content = (await phone.get(path)).content

    assert hashlib.sha256(content).hexdigest() == RECORDING["imageHashes"][path]


async def test_email_signs_in_to_the_same_account(upgraded_app):
    account = RECORDING["responses"]["/account"]

    assert str((await sign_in(upgraded_app, account["email"])).id) == account["id"]


async def test_payment_resent_after_upgrade_is_not_recorded_again(phone):
    request = RECORDING["payment"]
    headers = {"Idempotency-Key": request["idempotencyKey"], "Content-Type": "application/json"}

    changes = read_json(await phone.post("/payments", content=request["body"], headers=headers))

    assert [payment["receiptNumber"] for payment in changes["payments"]] == ["RCT-00004"]


@pytest.mark.usefixtures("responses")
async def test_numbering_continues(phone):
    path, headers = f"/invoices/{create_id()}/issue", {"Idempotency-Key": create_id()}

    changes = read_json(await phone.post(path, json=build_issue(), headers=headers))

    assert changes["invoices"][0]["number"] == "INV-00006"
