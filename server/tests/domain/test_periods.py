from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dirhami.domain.enums import VatCycle
from dirhami.domain.periods import (
    Period,
    get_filing_due_date,
    get_month_key,
    get_month_period,
    get_next_vat_period,
    get_vat_period,
)
from tests.domain.contract_cases import parametrize_cases

DATES = st.dates(date(2018, 1, 1), date(2100, 12, 31))


def parse_period(fields):
    return Period(date.fromisoformat(fields["startDate"]), date.fromisoformat(fields["endDate"]))


def parse_cycle(text):
    return VatCycle(text) if text else None


@parametrize_cases("vat-periods")
def test_get_vat_period(case):
    period = get_vat_period(date.fromisoformat(case["date"]), parse_cycle(case["cycle"]))

    assert period == parse_period(case["expectedPeriod"])


@parametrize_cases("vat-periods")
def test_get_next_vat_period(case):
    period = get_next_vat_period(parse_period(case["expectedPeriod"]), parse_cycle(case["cycle"]))

    assert period == parse_period(case["expectedNextPeriod"])


@parametrize_cases("vat-periods")
def test_get_filing_due_date(case):
    due_date = get_filing_due_date(parse_period(case["expectedPeriod"]))

    assert due_date.isoformat() == case["expectedDueDate"]


def test_get_month_period_includes_leap_day():
    assert get_month_period(date(2028, 2, 10)) == Period(date(2028, 2, 1), date(2028, 2, 29))


def test_get_month_key_pads_month():
    assert get_month_key(date(2027, 3, 31)) == "2027-03"


@pytest.mark.parametrize(
    ("day", "expected"),
    [("2026-12-31", False), ("2027-01-01", True), ("2027-03-31", True), ("2027-04-01", False)],
)
def test_period_includes_both_ends(day, expected):
    period = Period(date(2027, 1, 1), date(2027, 3, 31))

    assert (date.fromisoformat(day) in period) == expected


@settings(derandomize=True, deadline=None)
@given(day=DATES, cycle=st.sampled_from(VatCycle))
def test_vat_period_contains_its_date(day, cycle):
    assert day in get_vat_period(day, cycle)


@settings(derandomize=True, deadline=None)
@given(day=DATES, cycle=st.sampled_from(VatCycle))
def test_vat_periods_have_no_gap_or_overlap(day, cycle):
    period = get_vat_period(day, cycle)

    next_period = get_next_vat_period(period, cycle)

    assert next_period.start_date == period.end_date + timedelta(days=1)
