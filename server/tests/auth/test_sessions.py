from datetime import timedelta

import pytest

from tests.support.owner import read_error, sign_in


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not.a.token"}])
async def test_request_without_valid_token_is_unauthenticated(client, headers):
    assert read_error(await client.get("/account", headers=headers)) == (401, "UNAUTHENTICATED")


async def test_sign_out_revokes_only_its_session(app, owner):
    second_device = await sign_in(app, owner.email)

    await owner.post("/auth/sign-out")

    assert (await owner.get("/account")).status_code == 401
    assert (await second_device.get("/account")).status_code == 200


async def test_session_expires_after_a_year(owner, clock):
    clock.now += timedelta(days=365)

    assert (await owner.get("/account")).status_code == 401
