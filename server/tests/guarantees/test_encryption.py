"""What was entered appears in no database dump, media file or log, and survives key rotation."""

import asyncio
import json
import re
from dataclasses import dataclass

import pytest
from pydantic import SecretStr

from dev.server.settings import derive_secret
from dirhami.database import key_rotation
from tests.changes.test_websocket import open_socket
from tests.guarantees.operations import OPERATIONS, replace_value
from tests.guarantees.sample_account import IBAN, PHONE, TRN, create_sample_account
from tests.guarantees.sample_requests import build_sample_requests
from tests.guarantees.server_process import run_server
from tests.guarantees.write_load import create_pro_owner, run_write_load
from tests.support.owner import read_json, sign_in

OLD_KEY = f"1:{derive_secret('encryption')}"
NEW_KEY = f"2:{derive_secret('new')}"
CLIENT_ADDRESS = "198.51.100.7"


@dataclass
class Traffic:
    private_values: list[str]
    code: str
    log: str


async def send_sample_writes(account):
    """Send every write that stores something, so that every text field has been entered."""
    requests = build_sample_requests(account)
    for operation in OPERATIONS.values():
        if operation.method in ("PUT", "POST") and operation.id != "auth.signOut":
            await operation.send(account.owner.client, requests[operation.id])


async def send_reads_and_invalid_requests(account):
    requests = build_sample_requests(account)
    for operation in OPERATIONS.values():
        if operation.method == "GET":
            await operation.send(account.owner.client, requests[operation.id])
        for location, _ in operation.list_fields()[:1]:
            invalid_request = replace_value(requests[operation.id], location, [account.text])
            await operation.send(account.owner.client, invalid_request)


@pytest.fixture(scope="module")
async def traffic(app):
    """Use every route of a real server process, and return what it must keep private."""
    account = await create_sample_account(app)
    email, token = account.owner.email, account.owner.token
    async with run_server(app) as server:
        account.owner = server.connect_owner(account.owner)
        account.owner.client.headers["X-Forwarded-For"] = CLIENT_ADDRESS
        await send_sample_writes(account)
        await send_reads_and_invalid_requests(account)
        code = re.search(r"[0-9]{6}", server.mails[0].get_content())[0]
        body = {"email": email, "code": code}
        new_token = read_json(await account.owner.post("/auth/verify", body))["token"]
        async with open_socket(server.address, {"token": token}) as socket:
            await socket.recv()
        log = server.read_log()
    return Traffic([account.text, email, TRN, PHONE, IBAN, token, new_token], code, log)


@pytest.fixture
def create_app_with_keys(isolated_app, create_custom_app):
    database_url = isolated_app.state.context.settings.database_url

    def create(*keys):
        overrides = {"database_url": database_url, "encryption_keys": SecretStr(",".join(keys))}
        return create_custom_app(settings_overrides=overrides)

    return create


def find_values(values, content):
    """Return the values that occur in content, as text or in the hexadecimal form of bytea."""
    return [value for value in values if value in content or value.encode().hex() in content]


async def test_database_dump_holds_no_private_value(traffic, database_url):
    process = await asyncio.create_subprocess_exec(
        "pg_dump", database_url, stdout=asyncio.subprocess.PIPE
    )
    dump = (await process.communicate())[0].decode()

    assert "INV-00004" in dump
    assert find_values([*traffic.private_values, CLIENT_ADDRESS], dump) == []


def test_media_directory_holds_no_recognisable_image(traffic, settings):
    paths = [path for path in settings.media_directory.rglob("*") if path.is_file()]
    content = b"".join(bytes(path) + path.read_bytes() for path in paths).decode("latin-1")

    assert len(paths) >= 2
    assert find_values([*traffic.private_values, "JFIF\0\x01", "\0\0\0\rIHDR"], content) == []


def test_log_holds_no_private_value(traffic):
    assert find_values([*traffic.private_values, CLIENT_ADDRESS], traffic.log) == []
    assert re.search(rf"(?<![.0-9]){traffic.code}", traffic.log) is None


def test_log_has_an_event_for_the_requests_that_carried_private_values(traffic):
    logged_ids = {json.loads(line).get("operation_id") for line in traffic.log.splitlines()}

    assert logged_ids >= {id for id, operation in OPERATIONS.items() if operation.list_fields()}


async def test_everything_is_readable_without_old_key_after_rotation(
    isolated_app, create_app_with_keys, monkeypatch
):
    monkeypatch.setattr(key_rotation, "BATCH_ROW_COUNT", 1)
    account = await create_sample_account(isolated_app)
    await send_sample_writes(account)
    paths = ["/account", "/changes", account.image_path]
    expected_contents = [(await account.owner.get(path)).content for path in paths]

    await key_rotation.rotate_keys(create_app_with_keys(NEW_KEY, OLD_KEY).state.context)

    owner = await sign_in(create_app_with_keys(NEW_KEY), account.owner.email)
    assert [(await owner.get(path)).content for path in paths] == expected_contents


async def test_rotation_under_write_load_loses_nothing(create_app_with_keys):
    old_app = create_app_with_keys(OLD_KEY, NEW_KEY)
    rotating_app = create_app_with_keys(NEW_KEY, OLD_KEY)

    async with run_write_load([await create_pro_owner(old_app)]) as load:
        await load.wait_for_writes(30)
        [account] = load.accounts
        account.owner = await sign_in(rotating_app, account.owner.email)
        await load.wait_for_writes(10)
        await key_rotation.rotate_keys(rotating_app.state.context)

    account.owner = await sign_in(create_app_with_keys(NEW_KEY), account.owner.email)
    await load.check_stored_records()
    assert await key_rotation.rotate_keys(rotating_app.state.context) == 0
