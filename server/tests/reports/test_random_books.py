"""Properties of the reports of seeded random books."""

from datetime import date, timedelta
from random import Random

import pytest

from dirhami.domain.enums import VatTreatment
from tests.reports.report_requests import get_report, list_all_documents
from tests.support.factories import NOW, build_random_line

FIRST_DATE = date(2026, 10, 1)
LAST_DATE = NOW.date()
FIGURES = [
    ("profit-and-loss", "salesFils", "sales"),
    ("profit-and-loss", "expensesFils", "expenses"),
    ("profit-and-loss", "profitFils", "profit"),
    ("vat-summary", "outputVatFils", "output_vat"),
    ("vat-summary", "inputVatFils", "input_vat"),
    ("vat-summary", "netPayableFils", "net_payable"),
]
# Small, so that most drill-downs have several pages.
PAGE_ROWS = 9


def choose_date(random, min_date=FIRST_DATE, max_date=LAST_DATE):
    return min_date + timedelta(days=random.randint(0, (max_date - min_date).days))


def build_period(start_date, end_date):
    return {"startDate": str(start_date), "endDate": str(end_date)}


def sum_rows(rows):
    assert len({row["id"] for row in rows}) == len(rows)
    return sum(row["amountFils"] for row in rows)


async def add_random_sale(owner, random):
    issue_date = choose_date(random)
    invoice = await owner.issue_invoice(
        issueDate=str(issue_date),
        dueDate=str(issue_date + timedelta(days=random.randint(0, 45))),
        pricesIncludeVat=random.random() < 0.5,
        lines=[build_random_line(random) for _ in range(random.randint(1, 3))],
    )
    match random.choice(["keep", "pay", "credit", "credit", "void"]):
        case "pay":
            await owner.record_payment(invoice, amountFils=random.randint(1, invoice["totalFils"]))
        case "credit":
            lines = random.choice(
                [None, [{"invoiceLineId": invoice["lines"][0]["id"], "quantity": "0.3"}]]
            )
            credit_date = choose_date(random, issue_date)
            await owner.issue_credit_note(invoice, date=str(credit_date), lines=lines)
        case "void":
            await owner.post(f"/invoices/{invoice['id']}/void")


async def add_random_expense(owner, random):
    await owner.save_expense(
        date=str(choose_date(random)),
        category=random.choice(["rent", "software", "entertainment"]),
        netFils=random.randint(100, 20000),
        vatFils=random.choice([0, random.randint(1, 1000)]),
        vatTreatment=random.choice(list(VatTreatment)),
    )


@pytest.fixture(params=range(3))
async def random(request, owner):
    """Fills the owner's books, and returns the generator that did."""
    random = Random(request.param)
    await owner.set_plan("pro")
    for _ in range(15):
        await add_random_sale(owner, random)
        await add_random_expense(owner, random)
    return random


async def test_each_figure_equals_the_sum_of_its_rows(owner, random):
    period = build_period(
        choose_date(random, max_date=date(2026, 11, 15)), choose_date(random, date(2027, 2, 1))
    )

    for name, field, figure in FIGURES:
        report = await get_report(owner, name, **period)
        rows = await list_all_documents(
            owner, "documents", figure=figure, limit=PAGE_ROWS, **period
        )
        assert sum_rows(rows) == report[field] != 0


async def test_each_expense_category_equals_the_sum_of_its_rows(owner, random):
    period = build_period(FIRST_DATE, LAST_DATE)

    report = await get_report(owner, "profit-and-loss", **period)

    totals = report["expensesByCategory"]
    assert sum(total["amountFils"] for total in totals) == report["expensesFils"] > 0
    for total in totals:
        rows = await list_all_documents(
            owner, "documents", figure="expenses", category=total["category"], **period
        )
        assert sum_rows(rows) == total["amountFils"]


async def test_adjacent_periods_and_months_add_up_to_the_whole(owner, random):
    split_date = choose_date(random, max_date=LAST_DATE - timedelta(days=1))
    periods = [
        build_period(FIRST_DATE, LAST_DATE),
        build_period(FIRST_DATE, split_date),
        build_period(split_date + timedelta(days=1), LAST_DATE),
    ]

    for name, field, _ in FIGURES:
        whole, first, second = [await get_report(owner, name, **period) for period in periods]
        assert first[field] + second[field] == whole[field]
        assert sum(month[field] for month in whole["months"]) == whole[field]


@pytest.mark.usefixtures("random")
async def test_ageing_equals_its_rows_and_the_invoice_balances(owner):
    invoices = (await owner.list_changes())["invoices"]

    ageing = await get_report(owner, "ageing")

    assert ageing["outstandingFils"] == sum(invoice["balanceFils"] for invoice in invoices) > 0
    for total in ageing["buckets"]:
        rows = await list_all_documents(owner, "ageing/documents", bucket=total["bucket"], limit=2)
        assert (sum_rows(rows), len(rows)) == (total["amountFils"], total["invoiceCount"])
