"""Sign-in under abuse and outage. tests/auth has single use, expiry and parallel guesses."""

import asyncio
import socket
from datetime import timedelta

import pytest

from dirhami.mail import Mail
from tests.auth.test_sign_in import request_codes, verify_code
from tests.support.factories import create_email, create_id
from tests.support.owner import create_client, read_error, request_code
from tests.test_mail import create_sender

DEFAULT_LIMITS = {
    "hourly_code_limit_per_email": 6,
    "daily_code_limit_per_email": 10,
    "hourly_code_limit_per_client": 60,
}


class SequentialCodeGenerator:
    def __init__(self):
        self._code_count = 0

    def generate_code(self, email):
        self._code_count += 1
        return f"{self._code_count:06d}"


@pytest.fixture
def create_limited_client(create_custom_app):
    """Returns a function that creates a client, new to the limits, of an app with the defaults."""

    def create(**service_overrides):
        app = create_custom_app(settings_overrides=DEFAULT_LIMITS, **service_overrides)
        return create_client(app, client=(create_id(), 0))

    return create


@pytest.fixture
def silent_smtp_server():
    """A listening socket that never sends the SMTP greeting."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener


@pytest.fixture
def outage_client(create_limited_client, silent_smtp_server):
    port = silent_smtp_server.getsockname()[1]
    return create_limited_client(mail_sender=create_sender(port, timeout_seconds=0.05))


async def test_an_hour_allows_thirty_guesses_from_any_number_of_clients(create_custom_app):
    app, email = create_custom_app(settings_overrides=DEFAULT_LIMITS), create_email()
    error_codes = []

    for _ in range(8):
        client = create_client(app, client=(create_id(), 0))
        await request_codes(client, [email])
        guesses = await asyncio.gather(*(verify_code(client, email, "wrong") for _ in range(7)))
        error_codes += [guess.json()["code"] for guess in guesses]

    assert error_codes.count("INVALID_CODE") == 30


async def test_a_day_allows_ten_codes(create_limited_client, clock):
    client, email = create_limited_client(), create_email()
    await request_codes(client, [email] * 6)

    clock.now += timedelta(hours=23)

    assert await request_codes(client, [email] * 5) == [204, 204, 204, 204, 429]


async def test_used_code_is_invalid(app, client):
    email = create_email()
    code = await request_code(app, email)
    await verify_code(client, email, code)

    assert read_error(await verify_code(client, email, code)) == (400, "INVALID_CODE")


async def test_code_works_until_its_last_second(app, client, clock):
    email = create_email()
    code = await request_code(app, email)

    clock.now += timedelta(minutes=9, seconds=59)

    assert (await verify_code(client, email, code)).status_code == 200


async def test_new_code_replaces_earlier_one(create_limited_client):
    client, email = create_limited_client(code_generator=SequentialCodeGenerator()), create_email()

    await request_codes(client, [email] * 2)

    assert (await verify_code(client, email, "000001")).status_code == 400
    assert (await verify_code(client, email, "000002")).status_code == 200


async def test_refused_resend_keeps_latest_code(create_limited_client):
    client, email = create_limited_client(code_generator=SequentialCodeGenerator()), create_email()

    status_codes = await request_codes(client, [email] * 7)

    assert status_codes == [204] * 6 + [429]
    assert (await verify_code(client, email, "000006")).status_code == 200


async def test_spellings_of_an_address_share_its_limit(create_limited_client):
    email = create_email()
    spellings = [email, email.upper(), f" {email} ", email.replace("example", "ｅxample")]

    assert await request_codes(create_limited_client(), spellings * 2) == [204] * 6 + [429] * 2


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status_code"),
    [
        ("2001:db8:1::1", "2001:db8:1::2", 429),
        ("2001:db8:2::1", "2001:db8:2:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
async def test_client_limit_covers_an_ipv6_subnet(
    create_custom_app, first_address, second_address, expected_status_code
):
    app = create_custom_app(settings_overrides={"hourly_code_limit_per_client": 1})
    await request_codes(create_client(app, client=(first_address, 0)), [create_email()])

    second_client = create_client(app, client=(second_address, 0))

    assert await request_codes(second_client, [create_email()]) == [expected_status_code]


async def test_responses_do_not_reveal_whether_account_exists(client, owner):
    async def read_responses(email):
        responses = [
            await verify_code(client, email, "wrong"),
            await client.post("/auth/code", json={"email": email}),
            await verify_code(client, email, "wrong"),
        ]
        return [(each.status_code, each.headers, each.content) for each in responses]

    assert await read_responses(owner.email) == await read_responses(create_email())


async def test_resend_during_smtp_outage_keeps_delivered_code(app, client, outage_client):
    email = create_email()
    code = await request_code(app, email)

    assert await request_codes(outage_client, [email]) == [503]
    assert (await verify_code(client, email, code)).status_code == 200


async def test_retries_during_smtp_outage_leave_limit_unused(create_limited_client, outage_client):
    email = create_email()

    assert await request_codes(outage_client, [email] * 7) == [503] * 7
    assert await request_codes(create_limited_client(), [email] * 7) == [204] * 6 + [429]


async def test_smtp_outage_gives_no_code_to_guess(client, outage_client):
    email = create_email()
    await request_codes(outage_client, [email])

    guesses = [await verify_code(client, email, "wrong") for _ in range(6)]

    # A stored code would report EXPIRED_CODE after five attempts.
    assert {guess.json()["code"] for guess in guesses} == {"INVALID_CODE"}


async def test_stalled_smtp_server_does_not_block_images(silent_smtp_server, owner):
    """40 messages exceed the 32 threads that the event loop's default executor has at most."""
    sender = create_sender(silent_smtp_server.getsockname()[1], timeout_seconds=600)
    path = await owner.upload_image()
    mail = Mail(to=owner.email, subject="", text="")
    deliveries = asyncio.gather(*(sender.send(mail) for _ in range(40)), return_exceptions=True)

    try:
        response = await asyncio.wait_for(owner.get(path), timeout=20)
    finally:
        silent_smtp_server.close()
        await deliveries

    assert response.status_code == 200
