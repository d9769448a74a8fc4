"""Requests about VAT returns. Today is 15 March 2027, so Q1 is open and Q4 is late."""

from tests.support.factories import build_line, create_id
from tests.support.owner import read_json

Q3 = {"startDate": "2026-07-01", "endDate": "2026-09-30"}
Q4 = {"startDate": "2026-10-01", "endDate": "2026-12-31"}
Q1 = {"startDate": "2027-01-01", "endDate": "2027-03-31"}


def get_dates(period):
    return {"startDate": period["startDate"], "endDate": period["endDate"]}


def get_nonzero_boxes(report):
    """Return {code: (amountFils, vatFils)}."""
    figures = {box["code"]: (box["amountFils"], box["vatFils"]) for box in report["boxes"]}
    return {code: figure for code, figure in figures.items() if figure != (0, 0)}


async def issue_sale(owner, issue_date, net_fils=20000, **overrides):
    lines = [build_line(quantity="1", unitPriceFils=net_fils)]
    return await owner.issue_invoice(issueDate=issue_date, lines=lines, **overrides)


async def list_periods(owner):
    return read_json(await owner.get("/reports/vat-periods"))


async def get_return(owner, period):
    return read_json(await owner.get("/reports/vat-return", **get_dates(period)))


async def list_documents(owner, period, path="/reports/vat-return/documents", **params):
    return read_json(await owner.get(path, **get_dates(period), limit=200, **params))["documents"]


async def get_differences(owner, period):
    return read_json(await owner.get("/reports/vat-return/differences", **get_dates(period)))


async def list_differences(owner, period):
    """Return the documents of all groups, each with its group's reason."""
    path = "/reports/vat-return/differences/documents"
    return [
        {**document, "reason": group["reason"]}
        for group in (await get_differences(owner, period))["groups"]
        for document in await list_documents(owner, period, path, reason=group["reason"])
    ]


def build_filing(report):
    return {"id": create_id(), **get_dates(report), "expectedBoxes": report["boxes"]}


async def post_filing(owner, period):
    return await owner.post("/vat-returns", build_filing(await get_return(owner, period)))


async def file_return(owner, period):
    return read_json(await post_filing(owner, period))["vatReturns"][0]
