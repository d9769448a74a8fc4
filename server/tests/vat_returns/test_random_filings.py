"""Random entries, corrections, filings, undos and changes of cycle, from fixed seeds."""

from collections import Counter
from datetime import date, timedelta
from itertools import pairwise
from random import Random

import pytest

from dirhami.domain.enums import Emirate, VatCycle
from tests.support.factories import TODAY, build_expense, build_line, create_id
from tests.support.owner import read_json
from tests.vat_returns.returns import (
    get_dates,
    get_differences,
    get_return,
    list_documents,
    list_periods,
    post_filing,
)

STEP_COUNT = 70
MAX_AGE_DAYS = 420


class Simulation:
    def __init__(self, owner, seed):
        self.owner = owner
        self.random = Random(seed)
        self.is_registered = True
        self.invoices = []
        self.expense_ids = []
        # The returns that are filed now, as the responses to their filing gave them.
        self.filings = []

    async def run(self):
        weights = {
            self.issue_invoice: 6,
            self.issue_credit_note: 3,
            self.void_invoice: 1,
            self.add_expense: 4,
            self.change_expense: 2,
            self.change_business: 1,
            self.file_return: 4,
            self.undo_filing: 1,
        }
        for step in self.random.choices(list(weights), list(weights.values()), k=STEP_COUNT):
            response = await step()
            assert response is None or response.status_code in (200, 409), response.text
        await self.owner.save_business()

    def pick_date(self, min_date=None):
        today = date.fromisoformat(TODAY)
        max_age_days = (today - date.fromisoformat(min_date)).days if min_date else MAX_AGE_DAYS
        return str(today - timedelta(days=self.random.randint(0, max_age_days)))

    def pick_expense(self):
        return build_expense(
            date=self.pick_date(),
            vatFils=self.random.choice([0, 125, 400]),
            vatTreatment=self.random.choice(["recoverable", "blocked", "reverse_charge"]),
        )

    async def issue_invoice(self):
        lines = [
            build_line(unitPriceFils=self.random.randint(5000, 99999), vatCategory=category)
            for category in self.random.choices(["standard", "standard", "zero", "exempt"], k=2)
        ]
        body = {"issueDate": self.pick_date(), "supplyDate": self.pick_date(), "lines": lines}
        if not self.is_registered:
            body["expectedTotalFils"] = sum(2 * line["unitPriceFils"] for line in lines)
        self.invoices.append(await self.owner.issue_invoice(**body))

    async def issue_credit_note(self):
        if not self.invoices:
            return None
        invoice = self.random.choice(self.invoices)
        line = {"invoiceLineId": self.random.choice(invoice["lines"])["id"], "amountFils": 777}
        credit_date = self.pick_date(invoice["issueDate"])
        return await self.owner.post_credit_note(invoice, date=credit_date, lines=[line])

    async def void_invoice(self):
        if not self.invoices:
            return None
        return await self.owner.post(f"/invoices/{self.random.choice(self.invoices)['id']}/void")

    async def add_expense(self):
        self.expense_ids.append(create_id())
        return await self.owner.put(f"/expenses/{self.expense_ids[-1]}", self.pick_expense())

    async def change_expense(self):
        if not self.expense_ids:
            return None
        path = f"/expenses/{self.random.choice(self.expense_ids)}"
        if self.random.random() < 0.3:
            return await self.owner.delete(path)
        return await self.owner.put(path, self.pick_expense())

    async def change_business(self):
        self.is_registered = self.random.random() < 0.8
        await self.owner.save_business(
            vatRegistered=self.is_registered,
            vatCycle=self.random.choice(list(VatCycle)),
            emirate=self.random.choice(list(Emirate)),
        )

    async def file_return(self):
        unfiled_periods = (await list_periods(self.owner))[len(self.filings) :]
        if not unfiled_periods:
            return None
        is_in_order = self.random.random() < 0.6
        period = unfiled_periods[0] if is_in_order else self.random.choice(unfiled_periods)
        response = await post_filing(self.owner, period)
        self.filings += response.json().get("vatReturns", [])
        return response

    async def undo_filing(self):
        if not self.filings:
            return None
        filing = self.random.choice(self.filings[-2:])
        response = await self.owner.delete(f"/vat-returns/{filing['id']}")
        if response.is_success:
            self.filings.remove(filing)
        return response


def calculate_expected_vat(books):
    """Return {document id: its effect on the VAT payable} from the synchronised records alone."""
    vat_by_id = {
        invoice["id"]: invoice["vatFils"]
        for invoice in books["invoices"]
        if invoice["vatRegistered"] and invoice["status"] != "void"
    }
    for credit_note in books["creditNotes"]:
        if credit_note["invoiceId"] in vat_by_id:
            vat_by_id[credit_note["id"]] = -credit_note["vatFils"]
    for expense in books["expenses"]:
        if expense["vatTreatment"] == "reverse_charge":
            vat_by_id[expense["id"]] = 0
        elif expense["vatTreatment"] == "recoverable" and expense["vatFils"] > 0:
            vat_by_id[expense["id"]] = -expense["vatFils"]
    return vat_by_id


@pytest.fixture(params=range(4))
async def simulation(owner, request):
    await owner.set_plan("pro")
    simulation = Simulation(owner, seed=request.param)
    await simulation.run()
    return simulation


async def test_each_registered_document_is_in_exactly_one_return(owner, simulation):
    expected_vat = calculate_expected_vat(await owner.list_changes())

    counted_ids = Counter()
    for period in await list_periods(owner):
        ids = [row["id"] for row in await list_documents(owner, period, box="14")]
        counted_ids.update(ids)
        expected_fils = sum(expected_vat[document_id] for document_id in ids)
        assert period["netPayableFils"] == expected_fils
        assert (await get_return(owner, period))["netPayableFils"] == expected_fils

    assert counted_ids == Counter(expected_vat.keys())


async def test_filed_returns_are_unchanged_and_periods_are_contiguous(owner, simulation):
    periods = await list_periods(owner)

    assert simulation.filings
    for filing in simulation.filings:
        assert (await get_return(owner, filing))["boxes"] == filing["boxes"]
    for earlier, later in pairwise(periods):
        gap = date.fromisoformat(later["startDate"]) - date.fromisoformat(earlier["endDate"])
        assert gap == timedelta(days=1)


async def test_differences_lead_from_summary_to_return(owner, simulation):
    for period in await list_periods(owner):
        summary = read_json(await owner.get("/reports/vat-summary", **get_dates(period)))
        groups = (await get_differences(owner, period))["groups"]

        difference_fils = sum(group["totalFils"] for group in groups)
        assert summary["netPayableFils"] + difference_fils == period["netPayableFils"]
