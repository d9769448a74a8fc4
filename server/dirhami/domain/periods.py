"""Calendar months, VAT periods and filing due dates."""

import calendar
from dataclasses import dataclass
from datetime import date, timedelta

from dirhami.domain.enums import VatCycle

FILING_DELAY = timedelta(days=28)

_QUARTER_START_MONTHS = {
    VatCycle.QUARTERLY_JANUARY: 1,
    VatCycle.QUARTERLY_FEBRUARY: 2,
    VatCycle.QUARTERLY_MARCH: 3,
}


@dataclass(frozen=True)
class Period:
    """A date range that includes both ends."""

    start_date: date
    end_date: date

    def __contains__(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date


def get_month_key(day: date) -> str:
    """Return the month of `day` as YYYY-MM."""
    return f"{day.year:04d}-{day.month:02d}"


def get_month_start(day: date, month_offset: int = 0) -> date:
    """Return the first day of the month that is `month_offset` months after that of `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


def get_month_period(day: date) -> Period:
    return _build_period(get_month_start(day), month_count=1)


def get_vat_period(day: date, cycle: VatCycle | None) -> Period:
    """Return the VAT period that contains `day`. A `cycle` of None means calendar quarters."""
    if cycle == VatCycle.MONTHLY:
        return get_month_period(day)
    start_month = _QUARTER_START_MONTHS[cycle or VatCycle.QUARTERLY_JANUARY]
    elapsed_month_count = (day.month - start_month) % 3
    return _build_period(get_month_start(day, -elapsed_month_count), month_count=3)


def get_next_vat_period(period: Period, cycle: VatCycle | None) -> Period:
    """Return the VAT period that contains the day after `period`."""
    return get_vat_period(period.end_date + timedelta(days=1), cycle)


def get_filing_due_date(period: Period) -> date:
    """Return the 28th day after `period`; a Saturday or Sunday moves to the next Monday."""
    due_date = period.end_date + FILING_DELAY
    while due_date.weekday() in (calendar.SATURDAY, calendar.SUNDAY):
        due_date += timedelta(days=1)
    return due_date


def _build_period(start_date: date, *, month_count: int) -> Period:
    return Period(start_date, get_month_start(start_date, month_count) - timedelta(days=1))
