from dataclasses import dataclass
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dirhami.domain.enums import VatCategory
from dirhami.domain.input_limits import MAX_AMOUNT_FILS
from dirhami.domain.line_totals import Totals, calculate_invoice_totals, calculate_line_totals
from tests.domain.contract_cases import parametrize_cases


@dataclass
class Line:
    unit_price_fils: int
    quantity: Decimal = Decimal(1)
    discount_fils: int = 0
    vat_category: VatCategory = VatCategory.STANDARD


def parse_line(fields):
    return Line(
        quantity=Decimal(fields["quantity"]),
        unit_price_fils=fields["unitPriceFils"],
        discount_fils=fields["discountFils"],
        vat_category=VatCategory(fields["vatCategory"]),
    )


def parse_mode(fields):
    return {
        "prices_include_vat": fields["pricesIncludeVat"],
        "vat_registered": fields["vatRegistered"],
    }


@parametrize_cases("line-totals")
def test_calculate_line_totals(case):
    totals = calculate_line_totals(parse_line(case["line"]), **parse_mode(case["mode"]))

    assert totals == Totals(case["expected"]["netFils"], case["expected"]["vatFils"])


@parametrize_cases("invoice-totals")
def test_calculate_invoice_totals(case):
    lines = [
        parse_line(group["line"]) for group in case["lineGroups"] for _ in range(group["count"])
    ]

    totals = calculate_invoice_totals(lines, **parse_mode(case["mode"]))

    assert {
        "subtotalFils": totals.net_fils,
        "vatFils": totals.vat_fils,
        "totalFils": totals.total_fils,
    } == case["expected"]


def test_calculate_line_totals_rejects_discount_above_amount():
    line = Line(unit_price_fils=5000, discount_fils=5001)

    with pytest.raises(ValueError, match="discount_fils=5001 exceeds undiscounted_fils=5000"):
        calculate_line_totals(line, prices_include_vat=False, vat_registered=True)


@settings(derandomize=True, deadline=None)
@given(price_fils=st.integers(0, MAX_AMOUNT_FILS))
def test_inclusive_total_equals_price(price_fils):
    totals = calculate_line_totals(Line(price_fils), prices_include_vat=True, vat_registered=True)

    assert totals.total_fils == price_fils


@settings(derandomize=True, deadline=None)
@given(price_fils=st.integers(0, MAX_AMOUNT_FILS))
def test_exclusive_vat_equals_integer_half_up_division(price_fils):
    totals = calculate_line_totals(Line(price_fils), prices_include_vat=False, vat_registered=True)

    assert totals.vat_fils == (price_fils + 10) // 20
