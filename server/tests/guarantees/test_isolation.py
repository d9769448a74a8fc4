"""Every operation of the OpenAPI file, without a session and with another user's ids."""

from io import BytesIO
from zipfile import ZipFile

import jwt
import pytest
from fastapi.routing import APIRoute

from dirhami.api import ROUTERS, create_api
from tests.changes.test_websocket import open_socket, receive_close_code, receive_next_change_seq
from tests.guarantees.operations import OPENAPI, OPERATIONS, get_value, replace_value
from tests.guarantees.sample_account import create_sample_account
from tests.guarantees.sample_requests import REFUSAL_STATUS_CODES, build_sample_requests
from tests.support.factories import build_customer, build_image, create_id
from tests.support.live_server import serve_on_loopback
from tests.support.owner import read_error, read_json, sign_in

PRIVATE_OPERATIONS = [operation for operation in OPERATIONS.values() if operation.needs_token]
ID_FIELDS = {
    f"{operation.id} {'.'.join(map(str, location))}": (operation, location)
    for operation in OPERATIONS.values()
    for location, schema in operation.list_fields()
    if schema.get("format") == "uuid" or schema.get("pattern", "").startswith("^/media/")
}
# Another user's id gets 404 unless it is listed here. Ids are unique only within an account, so
# one that the client chooses names a new record of the caller. Item ids and image paths are stored
# unchecked, and resolved within the caller's account.
ID_STATUS_CODES = {
    "business.save body.logoPath": 200,
    "customer.save path.id": 200,
    "item.save path.id": 200,
    "supplier.save path.id": 200,
    "invoice.saveDraft path.id": 200,
    "invoice.saveDraft body.lines.0.id": 200,
    "invoice.saveDraft body.lines.0.itemId": 200,
    "invoice.issue path.id": 200,
    "invoice.issue body.lines.0.id": 200,
    "invoice.issue body.lines.0.itemId": 200,
    "invoice.issue body.payment.id": 200,
    "payment.record body.id": 200,
    "creditNote.issue body.id": 200,
    "creditNote.issue body.lines.0.invoiceLineId": 422,
    "expense.save path.id": 200,
    "expense.save body.receiptImagePath": 200,
    "vatReturn.file body.id": 200,
    "media.upload form.id": 200,
}
# The sample requests have new ids in these fields, so the other user's stored record supplies one.
STORED_RECORD_ROLES = {
    "invoice.issue body.payment.id": "payment",
    "payment.record body.id": "payment",
    "creditNote.issue body.id": "credit_note",
    "vatReturn.file body.id": "vat_return",
}


@pytest.fixture(scope="module")
async def other_account(app):
    return await create_sample_account(app)


@pytest.fixture
async def server_address(app):
    async with serve_on_loopback(app) as address:
        yield address


async def read_account_state(account):
    paths = ["/account", "/plans/entitlement", "/changes", account.image_path]
    return [(await account.owner.get(path)).raise_for_status().content for path in paths]


def read_content(response):
    """Return the body, or the entries of a ZIP except the workbook, which has a timestamp."""
    if response.raise_for_status().headers.get("Content-Type") != "application/zip":
        return response.content
    zip_file = ZipFile(BytesIO(response.content))
    return {name: zip_file.read(name) for name in zip_file.namelist() if name != "records.xlsx"}


def get_stored_id(account, field_name):
    operation, location = ID_FIELDS[field_name]
    if field_name in STORED_RECORD_ROLES:
        return account.get_id(STORED_RECORD_ROLES[field_name])
    if location == ("form", "id"):
        return account.image_path.removeprefix("/media/")
    if location == ("body", "lines", 0, "id"):
        return account.records["invoice"]["lines"][0]["id"]
    return get_value(build_sample_requests(account)[operation.id], location)


async def list_accepting_operations(client, account, headers):
    requests = build_sample_requests(account)
    return [
        operation.id
        for operation in PRIVATE_OPERATIONS
        if (await operation.send(client, requests[operation.id], headers)).status_code != 401
    ]


def test_openapi_file_describes_every_route_but_the_websocket():
    undescribed_paths = [
        route.path
        for router in ROUTERS
        for route in router.routes
        if not (isinstance(route, APIRoute) and route.include_in_schema)
    ]

    assert create_api().openapi()["paths"] == OPENAPI["paths"], "run npm run generate:api"
    assert undescribed_paths == ["/ws"]


def test_only_health_and_sign_in_are_public():
    public_ids = {operation.id for operation in OPERATIONS.values() if not operation.needs_token}

    assert public_ids == {"health.get", "auth.requestCode", "auth.verifyCode"}


def test_sample_requests_set_every_field_of_every_operation(other_account):
    requests = build_sample_requests(other_account)

    assert requests.keys() == OPERATIONS.keys()
    for operation in OPERATIONS.values():
        for location, _ in operation.list_fields():
            assert location[-1] in get_value(requests[operation.id], location[:-1]), operation.id


async def test_every_operation_refuses_missing_token(client, other_account):
    assert await list_accepting_operations(client, other_account, {}) == []


async def test_every_operation_refuses_revoked_token(app, other_account):
    device = await sign_in(app, other_account.owner.email)
    await device.post("/auth/sign-out")

    assert await list_accepting_operations(device.client, other_account, {}) == []


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
async def test_every_operation_refuses_token_without_server_signature(
    client, other_account, key, algorithm
):
    claims = jwt.decode(other_account.owner.token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert await list_accepting_operations(client, other_account, headers) == []


async def test_reads_are_unaffected_by_another_account(app, account):
    requests = build_sample_requests(account)

    async def read_all_operations():
        return {
            operation.id: read_content(
                await operation.send(account.owner.client, requests[operation.id])
            )
            for operation in OPERATIONS.values()
            if operation.method == "GET"
        }

    expected_contents = await read_all_operations()
    await create_sample_account(app)

    assert await read_all_operations() == expected_contents


@pytest.mark.parametrize(
    "operation_id", [id for id in OPERATIONS if OPERATIONS[id].method != "GET"]
)
async def test_write_leaves_another_account_unchanged(account, other_account, operation_id):
    expected_state = await read_account_state(other_account)
    request = build_sample_requests(account)[operation_id]

    response = await OPERATIONS[operation_id].send(account.owner.client, request)

    assert response.is_success or response.status_code == REFUSAL_STATUS_CODES.get(operation_id)
    assert await read_account_state(other_account) == expected_state


@pytest.mark.parametrize("field_name", ID_FIELDS)
async def test_id_of_another_account_reaches_nothing(account, other_account, field_name):
    operation, location = ID_FIELDS[field_name]
    expected_state = await read_account_state(other_account)
    request = build_sample_requests(account)[operation.id]
    request = replace_value(request, location, get_stored_id(other_account, field_name))

    response = await operation.send(account.owner.client, request)

    assert response.status_code == ID_STATUS_CODES.get(field_name, 404), response.text
    assert other_account.text not in response.text + (await account.owner.get("/changes")).text
    assert await read_account_state(other_account) == expected_state


async def test_upload_with_id_of_another_account_is_a_separate_image(owner, other_account):
    path = other_account.image_path
    expected_content = (await other_account.owner.get(path)).content

    await owner.post_media(build_image("PNG"), id=path.removeprefix("/media/"))

    assert (await owner.get(path)).headers["Content-Type"] == "image/png"
    assert (await other_account.owner.get(path)).content == expected_content


async def test_export_omits_image_of_another_account(owner, other_account):
    await owner.set_plan("pro")
    await owner.save_expense(receiptImagePath=other_account.image_path)

    entry_names = read_content(await owner.get("/exports/accountant")).keys()

    assert [name for name in entry_names if not name.endswith(".csv")] == []
    assert read_error(await owner.get(other_account.image_path)) == (404, "NOT_FOUND")


async def test_idempotency_key_of_another_account_replays_nothing(owner, other_owner):
    path, key = f"/customers/{create_id()}", create_id()
    await other_owner.put(path, build_customer(), idempotency_key=key)
    await other_owner.put(path, build_customer(name="Renamed"))

    changes = read_json(await owner.put(path, build_customer(), idempotency_key=key))

    assert [customer["name"] for customer in changes["customers"]] == ["Palm Court Clinic"]


async def test_socket_refuses_revoked_token(server_address, owner):
    await owner.post("/auth/sign-out")

    async with open_socket(server_address, {"token": owner.token}) as socket:
        assert await receive_close_code(socket) == 4401


async def test_socket_is_silent_about_another_account(server_address, owner, other_owner):
    await other_owner.save_customer()
    async with open_socket(server_address, {"token": owner.token}) as socket:
        await socket.recv()
        await other_owner.save_customer()
        await owner.save_customer()

        # Notifications arrive in commit order, so any about other_owner would come first.
        assert await receive_next_change_seq(socket, after=1) == 2
