"""Users' text stays text in records, emails, headers and file names."""

import re
import shlex
from pathlib import PurePosixPath

import pytest

from dev.server.smtp_sink import run_smtp_server
from tests.exports.downloads import download_zip, read_workbook
from tests.guarantees.sample_account import create_sample_account
from tests.support.factories import build_image
from tests.support.owner import create_client, read_error, read_json, sign_in
from tests.test_mail import create_sender

MARKUP = "=1+1 ../..\\<b a='\">&amp;{0}%s\r\nBcc: other@example.com\u202e]]>"


@pytest.fixture(scope="module")
async def account(app):
    return await create_sample_account(app, MARKUP)


@pytest.fixture
async def smtp_client(create_custom_app):
    """Yield a client of an app that sends through SMTP, and the messages received."""
    async with run_smtp_server() as (port, messages):
        app = create_custom_app(mail_sender=create_sender(port, security="none"))
        yield create_client(app), messages


async def test_text_is_returned_unchanged_as_json(account):
    response = await account.owner.get("/changes")

    assert response.headers["Content-Type"] == "application/json"
    assert response.json()["customers"][0]["name"] == MARKUP


@pytest.mark.parametrize("path", ["/exports/archive", "/exports/accountant"])
async def test_export_file_names_hold_only_words(account, path):
    names = (await download_zip(account.owner, path)).namelist()

    assert ".jpg" in {PurePosixPath(name).suffix for name in names}
    assert [name for name in names if not re.fullmatch(r"([a-z-]+/)?[\w-]+\.[a-z]+", name)] == []


async def test_download_name_holds_no_user_text(account):
    response = await account.owner.get("/exports/archive")

    expected_header = 'attachment; filename="dirhami-archive-2027-03-15.zip"'
    assert response.headers["Content-Disposition"] == expected_header


async def test_workbook_holds_markup_as_text(account):
    workbook = read_workbook(await download_zip(account.owner, "/exports/accountant"))

    cells = [cell for sheet in workbook for row in sheet.rows for cell in row]
    assert {cell.data_type for cell in cells if "<b a=" in str(cell.value)} == {"s"}


async def test_upload_name_and_type_reach_no_header(owner):
    files = {"file": ("../<b>.html", build_image(), "text/html")}
    path = read_json(await owner.client.post("/media", files=files))["path"]

    headers = (await owner.get(path)).headers

    assert (headers["Content-Type"], headers["X-Content-Type-Options"]) == ("image/jpeg", "nosniff")
    assert "html" not in str(headers)


@pytest.mark.parametrize(
    "email",
    [
        "owner@example.com\r\nBcc: other@example.com",
        "owner@example.com, other@example.com",
        "Owner <other@example.com>",
        '"<b>"@example.com',
        "=?utf-8?q?other?=@example.com",
        "=?utf-8?q?a=0D=0ABcc=3A_other?=@example.com",
    ],
)
async def test_address_that_a_header_would_reinterpret_is_refused(smtp_client, email):
    client, messages = smtp_client

    response = await client.post("/auth/code", json={"email": email})

    assert [message["To"] for message in messages] == []
    assert read_error(response) == (422, "VALIDATION")


async def test_address_with_punctuation_gets_plain_text_mail(smtp_client):
    client, messages = smtp_client
    email = "o'neil+{code}&a=b@example.com"

    await client.post("/auth/code", json={"email": email})

    assert [(each["To"], each.get_content_type()) for each in messages] == [(email, "text/plain")]


async def test_address_is_one_argument_of_the_command_sent_to_operator(app, services):
    owner = await sign_in(app, "-$a'`b`|c&@example.com")

    await owner.put("/plans/upgrade-request", {"planId": "pro", "billingPeriod": "annual"})

    command = services.mail_sender.list_mails("operator@example.com")[0].text.splitlines()[-1]
    assert shlex.split(command) == ["dirhami", "set-plan", "--", owner.email, "pro"]
