"""One quarter of a Sharjah business. The expected values follow from the comments, in AED."""

import pytest

from tests.support.factories import build_line
from tests.support.owner import read_json
from tests.vat_returns.returns import (
    Q1,
    Q4,
    get_nonzero_boxes,
    get_return,
    issue_sale,
    list_differences,
    list_documents,
)


@pytest.fixture
async def owner(owner):
    await owner.save_business(emirate="sharjah")
    # INV-00001: standard 3 × 1,250.50 − 100 = 3,651.50, VAT 182.575 → 182.58;
    # zero-rated 2,000.00; exempt 800.00.
    lines = [
        build_line(quantity="3", unitPriceFils=125050, discountFils=10000),
        build_line(quantity="1", unitPriceFils=200000, vatCategory="zero"),
        build_line(quantity="1", unitPriceFils=80000, vatCategory="exempt"),
    ]
    mixed = await owner.issue_invoice(issueDate="2026-10-01", lines=lines)
    # INV-00002: 250.00 including VAT = 238.10 + 11.90.
    await issue_sale(owner, "2026-12-31", 25000, pricesIncludeVat=True)
    # INV-00003, supplied in Q4 and issued in Q1: 4,000.00, VAT 200.00.
    await issue_sale(owner, "2027-01-06", 400000, supplyDate="2026-12-28")
    # CN-00001: one of three units, 3,651.50 / 3 = 1,217.17, VAT 60.8585 → 60.86; zero 500.
    credited_lines = [
        {"invoiceLineId": lines[0]["id"], "quantity": "1"},
        {"invoiceLineId": lines[1]["id"], "amountFils": 50000},
    ]
    await owner.issue_credit_note(mixed, date="2026-11-10", lines=credited_lines)
    await owner.save_expense(date="2026-10-05", category="rent", netFils=150000, vatFils=7500)
    # Reverse charge: 660.10, VAT 33.005 → 33.01.
    await owner.save_expense(date="2026-11-02", netFils=66010, vatTreatment="reverse_charge")

    # None of these is in a box: blocked VAT, no VAT, a void invoice and a draft.
    await owner.save_expense(date="2026-12-01", category="entertainment", vatFils=2400)
    await owner.save_expense(date="2026-12-02", category="salaries", netFils=400000, vatFils=0)
    void = await issue_sale(owner, "2026-11-20")
    read_json(await owner.post(f"/invoices/{void['id']}/void"))
    await owner.save_draft(issueDate="2026-11-21")
    return owner


async def test_boxes_match_independent_calculation(owner):
    report = await get_return(owner, Q4)

    assert [(box["code"], box["amountFils"], box["vatFils"]) for box in report["boxes"]] == [
        ("1a", 0, 0),
        ("1b", 0, 0),
        # 3,651.50 + 238.10 + 4,000.00 − 1,217.17; 182.58 + 11.90 + 200.00 − 60.86
        ("1c", 667243, 33362),
        ("1d", 0, 0),
        ("1e", 0, 0),
        ("1f", 0, 0),
        ("1g", 0, 0),
        ("2", 0, 0),
        ("3", 66010, 3301),
        ("4", 150000, 0),
        ("5", 80000, 0),
        ("6", 0, 0),
        ("7", 0, 0),
        # 6,672.43 + 660.10 + 1,500.00 + 800.00; 333.62 + 33.01
        ("8", 963253, 36663),
        ("9", 150000, 7500),
        ("10", 66010, 3301),
        ("11", 216010, 10801),
        ("12", 0, 36663),
        ("13", 0, 10801),
        ("14", 0, 25862),
    ]


async def test_invoice_supplied_earlier_is_not_in_return_of_its_issue_date(owner):
    assert get_nonzero_boxes(await get_return(owner, Q1)) == {}


@pytest.mark.parametrize(("column", "box_count"), [("amount", 17), ("vat", 20)])
async def test_documents_of_each_box_add_up_to_its_figure(owner, column, box_count):
    for box in (await get_return(owner, Q4))["boxes"][:box_count]:
        documents = await list_documents(owner, Q4, box=box["code"], column=column)

        assert sum(document["amountFils"] for document in documents) == box[f"{column}Fils"], box


@pytest.mark.parametrize(
    ("period", "expected_difference"),
    [(Q4, ("INV-00003", "issued_later", 20000)), (Q1, ("INV-00003", "supplied_earlier", -20000))],
)
async def test_difference_from_summary_names_the_invoice(owner, period, expected_difference):
    differences = await list_differences(owner, period)

    assert [(row["number"], row["reason"], row["amountFils"]) for row in differences] == [
        expected_difference
    ]
