import json

import pytest

from tests.support.factories import YESTERDAY, build_invoice, build_line, create_id
from tests.support.owner import read_error

MEGABYTE = 1024 * 1024


async def post_raw_issue(owner, content):
    headers = {"Idempotency-Key": create_id(), "Content-Type": "application/json"}
    path = f"/invoices/{create_id()}/issue"
    return await owner.client.post(path, content=content, headers=headers)


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"notes": "a\0b"}, "notes"),
        ({"notes": "\ud800"}, "notes"),
        ({"notes": "a" * 2001}, "notes"),
        ({"format": "\ud800"}, "format"),
        ({"customerId": "\ud800"}, "customerId"),
        ({"supplyDate": "0001-01-01"}, "supplyDate"),
        ({"supplyDate": "2027-02-30"}, "supplyDate"),
        ({"supplyDate": 1804896000}, "supplyDate"),
        ({"dueDate": YESTERDAY}, "dueDate"),
        ({"templateId": 7}, "templateId"),
        ({"lines": [build_line()] * 2}, "lines"),
        ({"lines": [build_line() for _ in range(301)]}, "lines"),
        ({"lines": [build_line(quantity="1000000", unitPriceFils=10**11)]}, "lines"),
        ({"lines": [build_line(quantity="0")]}, "lines.0.quantity"),
        ({"lines": [build_line(quantity="1000000.001")]}, "lines.0.quantity"),
        ({"lines": [build_line(quantity="1.2345")]}, "lines.0.quantity"),
        ({"lines": [build_line(quantity="1e999999")]}, "lines.0.quantity"),
        ({"lines": [build_line(unitPriceFils=10**40)]}, "lines.0.unitPriceFils"),
        ({"lines": [build_line(unitPriceFils=float("nan"))]}, "lines.0.unitPriceFils"),
        ({"lines": [build_line(unitPriceFils=-1)]}, "lines.0.unitPriceFils"),
        ({"lines": [build_line(discountFils=20001)]}, "lines.0.discountFils"),
    ],
)
async def test_bad_field_is_named_and_consumes_no_number(owner, overrides, expected_field):
    body = build_invoice(expectedTotalFils=21000, **overrides)

    response = await post_raw_issue(owner, json.dumps(body))

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])
    assert (await owner.issue_invoice())["number"] == "INV-00001"


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 10_000, b'{"\\ud800": 1}'],
    ids=["empty", "truncated", "binary", "deep", "long integer", "surrogate key"],
)
async def test_malformed_body_is_refused(owner, content):
    assert read_error(await post_raw_issue(owner, content)) == (422, "VALIDATION")


async def test_body_above_limit_is_refused(owner):
    response = await post_raw_issue(owner, b" " * (2 * MEGABYTE + 1))

    assert read_error(response) == (413, "PAYLOAD_TOO_LARGE")


async def test_chunked_body_is_refused_once_it_passes_limit(owner):
    chunks = iter([b" " * MEGABYTE] * 10)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    response = await post_raw_issue(owner, stream_chunks())

    assert read_error(response) == (413, "PAYLOAD_TOO_LARGE")
    assert len(list(chunks)) == 7


async def test_unknown_route_has_error_body(client):
    assert read_error(await client.get("/unknown")) == (404, "NOT_FOUND")
