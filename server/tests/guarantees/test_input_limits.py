"""Input at and past each limit. tests/web/test_bad_input.py has the malformed invoice fields."""

import json
import struct
import sys
import zlib

import pytest

from tests.guarantees.operations import OPERATIONS, replace_value
from tests.guarantees.sample_account import create_sample_account
from tests.guarantees.sample_requests import build_sample_requests
from tests.guarantees.server_process import run_server
from tests.support.factories import build_image, build_line, create_id
from tests.support.owner import read_error, read_json

MEGABYTE = 1024 * 1024
MAX_AMOUNT_FILS = 100_000_000_000
# The limit of a text field, by its name. Any other is a name, with a limit of 200.
TEXT_LIMITS = {
    "address": 1000,
    "description": 1000,
    "reason": 1000,
    "note": 2000,
    "notes": 2000,
    "defaultNotes": 2000,
    "email": 254,
    "invoicePrefix": 20,
}
MAX_REFUSAL_MEMORY_MEGABYTES = 300
CHUNK_BYTES = 64 * 1024

needs_linux = pytest.mark.skipif(sys.platform != "linux", reason="reads peak memory from /proc")


@pytest.fixture(scope="module")
async def account(app):
    return await create_sample_account(app)


@pytest.fixture(scope="module")
async def server(app):
    async with run_server(app) as server:
        yield server


def list_excessive_values():
    """Yield each limited body field of the API, with the smallest value past its limit."""
    for operation in OPERATIONS.values():
        for location, schema in operation.list_fields():
            is_text = schema["type"] == "string" and not schema.keys() & {"enum", "format"}
            if location[0] == "body" and is_text:
                yield operation, location, "1" * (TEXT_LIMITS.get(location[-1], 200) + 1)
            # The boxes of a VAT return are sums, which have no limit.
            elif location[-1].endswith("Fils") and "expectedBoxes" not in location:
                yield operation, location, MAX_AMOUNT_FILS + 1


def build_png_header(width, height):
    """Return a PNG of a few bytes that declares width and height."""
    content = build_image("PNG", "RGBA")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


async def stream_chunks(first_chunk, byte_count):
    yield first_chunk
    for _ in range(byte_count // CHUNK_BYTES):
        yield b" " * CHUNK_BYTES


async def test_every_text_and_amount_past_its_limit_is_named_and_stores_nothing(account):
    requests = build_sample_requests(account)
    expected_changes = await account.owner.list_changes()

    for operation, location, value in list_excessive_values():
        request = replace_value(requests[operation.id], location, value)
        response = await operation.send(account.owner.client, request)

        field_path = ".".join(map(str, location[1:]))
        assert read_error(response) == (422, "VALIDATION"), (operation.id, field_path)
        assert list(response.json()["fields"]) == [field_path]
    assert await account.owner.list_changes() == expected_changes


async def test_invoice_at_every_limit_is_issued(owner):
    description = "😀" * 1000
    lines = [
        build_line(description=description, quantity="1000000", unitPriceFils=100_000),
        *(
            build_line(description=description, quantity="0.001", unitPriceFils=0)
            for _ in range(299)
        ),
    ]

    invoice = await owner.issue_invoice(lines=lines, notes="😀" * 2000, pricesIncludeVat=True)

    assert (invoice["totalFils"], len(invoice["lines"])) == (MAX_AMOUNT_FILS, 300)


async def test_credit_note_past_line_limit_is_refused(account):
    lines = [{"invoiceLineId": create_id(), "amountFils": 1} for _ in range(301)]

    response = await account.owner.post_credit_note(account.records["invoice"], lines=lines)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["lines"])


@pytest.mark.parametrize("instant", ["0001-01-01T00:00:00+04:00", "9999-12-31T23:59:59-04:00"])
async def test_page_cursor_outside_calendar_is_refused(account, instant):
    cursor = json.dumps(["2027-01-01", instant, create_id()])

    response = await account.owner.get("/reports/ageing/documents", cursor=cursor)

    assert read_error(response) == (422, "VALIDATION")


@needs_linux
@pytest.mark.parametrize(
    ("build_content", "expected_status_code"),
    [
        pytest.param(lambda: b" " * (100 * MEGABYTE), 413, id="100 MB"),
        pytest.param(lambda: stream_chunks(b"{", 400 * MEGABYTE), 413, id="400 MB chunked"),
        pytest.param(lambda: b"[" * MEGABYTE + b"]" * MEGABYTE, 422, id="deep arrays"),
        pytest.param(lambda: b'{"lines":' * 200_000, 422, id="deep objects"),
        pytest.param(lambda: b'{"lines":[' + b"{}," * 699_000 + b"{}]}", 422, id="many lines"),
        pytest.param(lambda: b"9" * (2 * MEGABYTE), 422, id="long integer"),
    ],
)
async def test_excessive_body_is_refused_under_memory_cap(
    server, account, build_content, expected_status_code
):
    client = server.connect_owner(account.owner).client
    headers = {"Idempotency-Key": create_id(), "Content-Type": "application/json"}

    response = await client.put(
        f"/invoices/{create_id()}", content=build_content(), headers=headers
    )

    assert response.status_code == expected_status_code
    assert server.read_peak_memory_megabytes() < MAX_REFUSAL_MEMORY_MEGABYTES


@needs_linux
async def test_chunked_upload_is_refused_under_memory_cap(server, account):
    part_header = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

    response = await server.connect_owner(account.owner).client.post(
        "/media",
        content=stream_chunks(part_header, 400 * MEGABYTE),
        headers={"Content-Type": "multipart/form-data; boundary=x"},
    )

    assert read_error(response) == (413, "PAYLOAD_TOO_LARGE")
    assert server.read_peak_memory_megabytes() < MAX_REFUSAL_MEMORY_MEGABYTES


@needs_linux
@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: build_image("PNG", "1", (10_000, 5001)), id="just above 50 MP"),
        pytest.param(lambda: build_png_header(10_000, 10_000), id="100 MP"),
        pytest.param(lambda: build_png_header(2**31 - 1, 2**31 - 1), id="largest PNG"),
        pytest.param(lambda: build_png_header(1, 50_000_000), id="one column"),
        pytest.param(lambda: build_png_header(50_000_000, 1), id="one row"),
    ],
)
async def test_excessive_image_is_refused_under_memory_cap(server, account, build_content):
    response = await server.connect_owner(account.owner).post_media(build_content())

    assert read_error(response) == (413, "PAYLOAD_TOO_LARGE")
    assert server.read_peak_memory_megabytes() < MAX_REFUSAL_MEMORY_MEGABYTES


async def test_image_at_byte_limit_is_stored(owner):
    content = build_image().ljust(10 * MEGABYTE, b"\0")

    assert (await owner.get(read_json(await owner.post_media(content))["path"])).is_success
