import pytest

from tests.reports.report_requests import QUARTER, get_report
from tests.support.owner import read_error, sign_in


async def get_vat_figures(owner, period=QUARTER):
    summary = await get_report(owner, "vat-summary", **period)
    return summary["outputVatFils"], summary["inputVatFils"], summary["netPayableFils"]


async def get_profit_figures(owner, period=QUARTER):
    report = await get_report(owner, "profit-and-loss", **period)
    return report["salesFils"], report["expensesFils"], report["profitFils"]


async def test_net_payable_is_output_vat_less_input_vat(owner):
    await owner.issue_invoice()
    await owner.save_expense()

    assert await get_vat_figures(owner) == (1000, 400, 600)


async def test_profit_excludes_vat(owner):
    await owner.issue_invoice()
    await owner.save_expense()

    assert await get_profit_figures(owner) == (20000, 8000, 12000)


async def test_drafts_and_void_invoices_are_excluded(owner):
    await owner.save_draft()
    invoice = await owner.issue_invoice()
    await owner.post(f"/invoices/{invoice['id']}/void")

    assert await get_vat_figures(owner) == (0, 0, 0)
    assert await get_profit_figures(owner) == (0, 0, 0)


async def test_documents_of_another_user_are_excluded(owner, other_owner):
    await other_owner.issue_invoice(issueDate="2027-01-05")
    await other_owner.issue_credit_note(await other_owner.issue_invoice())
    await other_owner.save_expense()

    assert await get_profit_figures(owner) == (0, 0, 0)
    assert (await get_report(owner, "documents", figure="profit", **QUARTER))["documents"] == []
    assert (await get_report(owner, "ageing"))["outstandingFils"] == 0


async def test_blocked_vat_is_a_cost_and_not_input_vat(owner):
    await owner.save_expense(vatTreatment="blocked")

    assert await get_vat_figures(owner) == (0, 0, 0)
    assert await get_profit_figures(owner) == (0, 8400, -8400)


async def test_reverse_charge_is_both_output_and_input_vat(owner):
    await owner.save_expense(vatTreatment="reverse_charge", vatFils=0)

    assert await get_vat_figures(owner) == (400, 400, 0)
    assert await get_profit_figures(owner) == (0, 8000, -8000)


async def test_credit_note_subtracts_on_its_own_date(owner):
    invoice = await owner.issue_invoice(issueDate="2027-01-20")
    await owner.issue_credit_note(invoice, date="2027-03-02")

    summary = await get_report(owner, "vat-summary", **QUARTER)

    assert [month["outputVatFils"] for month in summary["months"]] == [1000, 0, -1000]


async def test_invoice_counts_on_its_issue_date_and_not_its_supply_date(owner):
    await owner.issue_invoice(issueDate="2027-01-05", supplyDate="2026-12-28")

    assert await get_vat_figures(owner) == (1000, 0, 1000)


async def test_period_includes_its_first_and_last_day(owner):
    for date in ("2027-01-09", "2027-01-10", "2027-02-20", "2027-02-21"):
        await owner.save_expense(date=date)

    report = await get_report(
        owner, "profit-and-loss", startDate="2027-01-10", endDate="2027-02-20"
    )

    assert [(m["startDate"], m["endDate"], m["expensesFils"]) for m in report["months"]] == [
        ("2027-01-10", "2027-01-31", 8000),
        ("2027-02-01", "2027-02-20", 8000),
    ]


async def test_expense_categories_are_listed_largest_first(owner):
    await owner.save_expense(category="supplies", date="2027-01-04")
    await owner.save_expense(category="supplies")
    await owner.save_expense(category="rent", netFils=500000)

    report = await get_report(owner, "profit-and-loss", **QUARTER)

    assert report["expensesByCategory"] == [
        {"category": "rent", "amountFils": 500000},
        {"category": "supplies", "amountFils": 16000},
    ]


@pytest.mark.parametrize("end_date", ["2026-12-31", "2027-02-30", "9999-12-31", "today"])
async def test_invalid_end_date_is_rejected(owner, end_date):
    response = await owner.get("/reports/vat-summary", startDate="2027-01-01", endDate=end_date)

    assert read_error(response) == (422, "VALIDATION")
    assert list(response.json()["fields"]) == ["endDate"]


async def test_dashboard_has_the_current_month_and_vat_period(owner):
    await owner.save_business(vatCycle="quarterly_february")
    for issue_date in ("2027-01-31", "2027-02-01", "2027-03-01"):
        await owner.issue_invoice(issueDate=issue_date)
    await owner.save_expense()

    dashboard = await get_report(owner, "dashboard")

    assert dashboard["month"] == {
        "startDate": "2027-03-01",
        "endDate": "2027-03-31",
        "salesFils": 20000,
        "expensesFils": 8000,
        "profitFils": 12000,
    }
    assert dashboard["vat"] == {
        "startDate": "2027-02-01",
        "endDate": "2027-04-30",
        "outputVatFils": 2000,
        "inputVatFils": 400,
        "netPayableFils": 1600,
        "filingDueDate": "2027-05-28",
    }


async def test_dashboard_has_no_vat_for_an_unregistered_business(owner):
    await owner.save_business(vatRegistered=False, trn=None)

    assert (await get_report(owner, "dashboard"))["vat"] is None


async def test_dashboard_is_empty_before_onboarding(app):
    dashboard = await get_report(await sign_in(app), "dashboard")

    assert (dashboard["month"]["salesFils"], dashboard["vat"]) == (0, None)
