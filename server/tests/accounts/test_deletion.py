from datetime import timedelta

from dirhami.api import create_api
from tests.changes.test_websocket import open_socket, receive_close_code
from tests.support.factories import NOW, create_id
from tests.support.live_server import serve_on_loopback
from tests.support.owner import create_client, read_error, read_json, request_code, sign_in

UNAUTHENTICATED = (401, "UNAUTHENTICATED")


async def test_deletion_revokes_every_session(app, owner, other_owner):
    second_phone = await sign_in(app, owner.email)

    assert (await owner.delete("/account")).status_code == 204

    assert read_error(await owner.post("/account/restore")) == UNAUTHENTICATED
    assert read_error(await second_phone.post("/account/restore")) == UNAUTHENTICATED
    assert (await other_owner.get("/account")).status_code == 200


async def test_deletion_is_reported_to_another_phone(app, owner):
    second_phone = await sign_in(app, owner.email)

    await owner.delete("/account")

    assert read_error(await second_phone.get("/changes")) == (401, "ACCOUNT_DELETED")


async def test_deletion_closes_socket_of_another_phone(app, owner):
    second_phone = await sign_in(app, owner.email)
    async with (
        serve_on_loopback(app) as address,
        open_socket(address, {"token": second_phone.token}) as socket,
    ):
        await socket.recv()
        await owner.delete("/account")

        assert await receive_close_code(socket) == 4401


async def test_sign_in_reports_restore_deadline(app, owner):
    await owner.delete("/account")
    body = {"email": owner.email, "code": await request_code(app, owner.email)}

    result = read_json(await create_client(app).post("/auth/verify", json=body))

    assert result["restoreDeadline"] == "2027-04-13T08:00:00Z"


async def test_sign_in_before_restore_can_use_no_other_route(app, owner):
    await owner.delete("/account")
    returning_owner = await sign_in(app, owner.email)

    allowed_paths = set()
    for path, operations in create_api().openapi()["paths"].items():
        for method in operations:
            if "security" in operations[method] and path not in (
                "/account/restore",
                "/auth/sign-out",
            ):
                response = await returning_owner.send(method, path.replace("{id}", create_id()))
                if response.status_code != 401:
                    allowed_paths.add(path)

    assert allowed_paths == set()


async def test_sign_in_before_restore_cannot_open_socket(app, owner):
    await owner.delete("/account")
    returning_owner = await sign_in(app, owner.email)

    async with (
        serve_on_loopback(app) as address,
        open_socket(address, {"token": returning_owner.token}) as socket,
    ):
        assert await receive_close_code(socket) == 4401


async def test_restore_returns_the_records(app, owner):
    invoice = await owner.issue_invoice()
    await owner.delete("/account")
    returning_owner = await sign_in(app, owner.email)

    account = read_json(await returning_owner.post("/account/restore"))

    assert account["deletionRequestedAt"] is None
    assert (await returning_owner.list_changes())["invoices"] == [invoice]


async def test_restore_revokes_sign_in_that_declined(app, owner):
    await owner.delete("/account")
    declining_phone = await sign_in(app, owner.email)
    restoring_phone = await sign_in(app, owner.email)

    await restoring_phone.post("/account/restore")

    assert read_error(await declining_phone.get("/changes")) == UNAUTHENTICATED


async def test_restore_of_active_account_keeps_other_sessions(app, owner):
    second_phone = await sign_in(app, owner.email)

    await owner.post("/account/restore")

    assert (await second_phone.get("/account")).status_code == 200


async def test_restore_is_refused_at_deadline(app, owner, clock):
    await owner.delete("/account")
    returning_owner = await sign_in(app, owner.email)
    clock.now = NOW + timedelta(days=29)

    assert read_error(await returning_owner.post("/account/restore")) == UNAUTHENTICATED


async def test_sign_in_after_deadline_starts_an_empty_account(app, owner, clock):
    await owner.delete("/account")
    clock.now = NOW + timedelta(days=29)

    new_owner = await sign_in(app, owner.email)

    assert new_owner.id != owner.id
    assert (await new_owner.list_changes())["business"] is None
