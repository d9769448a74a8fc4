import asyncio
from datetime import timedelta

from tests.support.factories import create_email, create_id
from tests.support.owner import create_client, read_error, read_json, request_code, sign_in


async def verify_code(client, email, code):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def request_codes(client, emails):
    responses = [await client.post("/auth/code", json={"email": email}) for email in emails]
    return [response.status_code for response in responses]


async def test_first_sign_in_creates_free_account(app):
    email = create_email()

    account = read_json(await (await sign_in(app, email)).get("/account"))

    assert (account["email"], account["planId"], account["planStatus"]) == (email, "free", "active")


async def test_email_ignores_case_and_surrounding_spaces(app, owner):
    second_device = await sign_in(app, f" {owner.email.upper()} ")

    assert second_device.id == owner.id


async def test_code_accepts_arabic_indic_digits(app, client):
    email = create_email()
    code = (await request_code(app, email)).translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert (await verify_code(client, email, code)).status_code == 200


async def test_code_of_another_email_is_invalid(app, client):
    code = await request_code(app, create_email())

    assert read_error(await verify_code(client, create_email(), code)) == (400, "INVALID_CODE")


async def test_code_works_once_under_parallel_use(app, client):
    email = create_email()
    code = await request_code(app, email)

    responses = await asyncio.gather(*(verify_code(client, email, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_code_expires_after_ten_minutes(app, client, clock):
    email = create_email()
    code = await request_code(app, email)

    clock.now += timedelta(minutes=10)

    assert read_error(await verify_code(client, email, code)) == (400, "EXPIRED_CODE")


async def test_parallel_guesses_share_five_attempts(app, client):
    email = create_email()
    code = await request_code(app, email)

    guesses = await asyncio.gather(*(verify_code(client, email, "wrong") for _ in range(8)))

    assert [guess.json()["code"] for guess in guesses].count("INVALID_CODE") == 5
    assert read_error(await verify_code(client, email, code)) == (400, "EXPIRED_CODE")


async def test_email_is_in_requested_language(client, services):
    email = create_email()

    await client.post("/auth/code", json={"email": email, "language": "ar"})

    assert services.mail_sender.list_mails(email)[0].subject == "رمز تسجيل الدخول إلى درهمي"


async def test_code_limit_per_email_resets_after_an_hour(create_custom_app, clock):
    client = create_client(create_custom_app(settings_overrides={"hourly_code_limit_per_email": 2}))
    email = create_email()

    status_codes = await request_codes(client, [email] * 3)
    clock.now += timedelta(hours=1)
    status_codes += await request_codes(client, [email])

    assert status_codes == [204, 204, 429, 204]


async def test_code_limit_per_client_spans_emails(create_custom_app):
    app = create_custom_app(settings_overrides={"hourly_code_limit_per_client": 2})
    client = create_client(app, client=(create_id(), 0))

    assert await request_codes(client, [create_email() for _ in range(3)]) == [204, 204, 429]


async def test_verification_limit_counts_failed_attempts(create_custom_app):
    app = create_custom_app(settings_overrides={"hourly_verification_limit_per_client": 1})
    client = create_client(app, client=(create_id(), 0))
    await verify_code(client, create_email(), "000000")

    assert read_error(await verify_code(client, create_email(), "000000")) == (429, "RATE_LIMITED")


async def test_mail_outage_is_reported(create_custom_app):
    class FailingMailSender:
        async def send(self, mail):
            raise ConnectionRefusedError

    client = create_client(create_custom_app(mail_sender=FailingMailSender()))

    response = await client.post("/auth/code", json={"email": create_email()})

    assert read_error(response) == (503, "MAIL_UNAVAILABLE")
