from dataclasses import dataclass
from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from dirhami.domain.credit_totals import (
    build_creditable_line,
    calculate_credit_by_amount,
    calculate_credit_by_quantity,
    calculate_refund,
)
from dirhami.domain.line_totals import STANDARD_VAT_RATE, Totals, split_amount, sum_totals
from tests.domain.contract_cases import parametrize_cases


@dataclass
class Line:
    quantity: Decimal
    vat_rate: Decimal
    line_net_fils: int
    line_vat_fils: int


@dataclass
class Credit:
    quantity: Decimal | None
    net_fils: int
    vat_fils: int


def parse_creditable_line(case):
    fields = case["line"]
    line = Line(
        Decimal(fields["quantity"]),
        Decimal(fields["vatRate"]),
        fields["lineNetFils"],
        fields["lineVatFils"],
    )
    earlier_credits = [
        Credit(
            Decimal(credit["quantity"]) if credit["quantity"] else None,
            credit["netFils"],
            credit["vatFils"],
        )
        for credit in case["earlierCredits"]
    ]
    return build_creditable_line(line, earlier_credits, prices_include_vat=case["pricesIncludeVat"])


def parse_totals(fields):
    return Totals(fields["netFils"], fields["vatFils"])


def create_line(quantity, amount_fils, prices_include_vat):
    totals = split_amount(amount_fils, STANDARD_VAT_RATE, prices_include_vat=prices_include_vat)
    return Line(Decimal(quantity), STANDARD_VAT_RATE, totals.net_fils, totals.vat_fils)


def apply_credits(line, requests, prices_include_vat):
    """Credit each request in turn: a Decimal is a quantity, and an int is an amount in fils."""
    credits = []
    for request in requests:
        creditable = build_creditable_line(line, credits, prices_include_vat=prices_include_vat)
        if isinstance(request, Decimal):
            totals = calculate_credit_by_quantity(creditable, request)
            credits.append(Credit(request, totals.net_fils, totals.vat_fils))
        else:
            totals = calculate_credit_by_amount(creditable, request)
            credits.append(Credit(None, totals.net_fils, totals.vat_fils))
    return credits


@parametrize_cases("credit-remainder")
def test_build_creditable_line(case):
    line = parse_creditable_line(case)

    assert line.remaining_quantity == Decimal(case["expected"]["quantity"])
    assert line.remaining_amount_fils == case["expected"]["amountFils"]
    assert line.remaining_totals == parse_totals(case["expected"])


@parametrize_cases("credit-by-amount")
def test_calculate_credit_by_amount(case):
    totals = calculate_credit_by_amount(parse_creditable_line(case), case["amountFils"])

    assert totals == parse_totals(case["expected"])


@parametrize_cases("credit-by-quantity")
def test_calculate_credit_by_quantity(case):
    totals = calculate_credit_by_quantity(parse_creditable_line(case), Decimal(case["quantity"]))

    assert totals == parse_totals(case["expected"])


@parametrize_cases("credit-refund")
def test_calculate_refund(case):
    refund_fils = calculate_refund(
        credit_total_fils=case["creditTotalFils"], balance_fils=case["balanceFils"]
    )

    assert refund_fils == case["expectedRefundFils"]


# Small amounts make rounding differences reach the caps.
@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    amount_fils=st.integers(1, 300),
    prices_include_vat=st.booleans(),
    requests=st.lists(st.integers(1, 30) | st.decimals("0.001", "2", places=3), max_size=30),
)
def test_partial_credits_and_remainder_cancel_line_exactly(
    amount_fils, prices_include_vat, requests
):
    line = create_line(20, amount_fils, prices_include_vat)

    credits = apply_credits(line, requests, prices_include_vat)
    creditable = build_creditable_line(line, credits, prices_include_vat=prices_include_vat)

    all_credits = [*credits, creditable.remaining_totals]
    assert all(credit.net_fils >= 0 and credit.vat_fils >= 0 for credit in all_credits)
    assert sum_totals(all_credits) == Totals(line.line_net_fils, line.line_vat_fils)


@settings(derandomize=True, deadline=None)
@given(
    quantity=st.integers(1, 30),
    amount_fils=st.integers(1, 1_000_000),
    prices_include_vat=st.booleans(),
)
def test_crediting_each_unit_cancels_line_exactly(quantity, amount_fils, prices_include_vat):
    line = create_line(quantity, amount_fils, prices_include_vat)

    credits = apply_credits(line, [Decimal(1)] * quantity, prices_include_vat)

    assert sum_totals(credits) == Totals(line.line_net_fils, line.line_vat_fils)
