"""The sequence of a business's VAT periods, which has no gap and no overlap."""

from bisect import bisect_left
from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.businesses.models import BusinessRow
from dirhami.domain.dates import get_dubai_date
from dirhami.domain.enums import VatCycle
from dirhami.domain.periods import Period, get_filing_due_date, get_next_vat_period, get_vat_period
from dirhami.reports.totals import sum_fils
from dirhami.vat_returns.boxes import get_box_vat
from dirhami.vat_returns.models import VatReturnRow
from dirhami.vat_returns.schemas import BoxCode, VatPeriod, VatPeriodStatus
from dirhami.vat_returns.scope import SOURCES, list_filings


def get_unfiled_status(period: Period, today: date) -> VatPeriodStatus:
    if today <= period.end_date:
        return VatPeriodStatus.OPEN
    return VatPeriodStatus.DUE if today <= get_filing_due_date(period) else VatPeriodStatus.LATE


def describe_unfiled_period(period: Period, net_payable_fils: int, today: date) -> VatPeriod:
    return VatPeriod(
        start_date=period.start_date,
        end_date=period.end_date,
        due_date=get_filing_due_date(period),
        status=get_unfiled_status(period, today),
        net_payable_fils=net_payable_fils,
        vat_return_id=None,
        filed_at=None,
    )


def describe_filing(filing: VatReturnRow) -> VatPeriod:
    return VatPeriod(
        start_date=filing.start_date,
        end_date=filing.end_date,
        due_date=get_filing_due_date(Period(filing.start_date, filing.end_date)),
        status=VatPeriodStatus.FILED,
        net_payable_fils=get_box_vat(filing.boxes, BoxCode.NET_PAYABLE),
        vat_return_id=filing.id,
        filed_at=filing.filed_at,
    )


def build_periods(start_date: date, last_date: date, cycle: VatCycle | None) -> list[Period]:
    """Return the periods from start_date until the one that contains last_date.

    The first is short when start_date is inside a period of cycle, as after a change of cycle.
    """
    periods = [Period(start_date, get_vat_period(start_date, cycle).end_date)]
    while periods[-1].end_date < last_date:
        periods.append(get_next_vat_period(periods[-1], cycle))
    return periods


async def sum_unfiled_vat_by_date(session: AsyncSession, user_id: UUID) -> Counter[date]:
    """The result has a key for each date that has a document, even one without VAT."""
    queries = (
        select(source.return_date, sum_fils(source.net_payable_fils))
        .where(source.match_counted(user_id), source.model.vat_return_id.is_(None))
        .group_by(source.return_date)
        for source in SOURCES
    )
    vat_by_date: Counter[date] = Counter()
    for day, vat_fils in await session.execute(union_all(*queries)):
        vat_by_date[day] += vat_fils
    return vat_by_date


async def list_periods(session: AsyncSession, user_id: UUID, today: date) -> list[VatPeriod]:
    """Return the filed periods and then the unfiled ones, oldest first."""
    filings = await list_filings(session, user_id)
    unfiled_periods = await list_unfiled_periods(session, user_id, filings, today)
    return [*map(describe_filing, filings), *unfiled_periods]


async def list_unfiled_periods(
    session: AsyncSession, user_id: UUID, filings: Sequence[VatReturnRow], today: date
) -> list[VatPeriod]:
    """They run to today, or for a business that is not registered, to its last document."""
    query = (
        select(
            BusinessRow.vat_registered,
            BusinessRow.vat_cycle,
            BusinessRow.vat_registered_on,
            UserRow.created_at,
        )
        .join(UserRow, UserRow.id == BusinessRow.user_id)
        .where(BusinessRow.user_id == user_id)
    )
    business = (await session.execute(query)).one_or_none()
    if business is None:
        return []
    vat_by_date = await sum_unfiled_vat_by_date(session, user_id)
    dates = list(vat_by_date)
    if business.vat_registered:
        dates += [business.vat_registered_on or get_dubai_date(business.created_at), today]
    if not dates:
        return []

    if filings:
        start_date = filings[-1].end_date + timedelta(days=1)
    else:
        start_date = get_vat_period(min(*dates, today), business.vat_cycle).start_date
    periods = build_periods(start_date, min(max(dates), today), business.vat_cycle)
    # A late entry falls on index 0, and a date after the last period on no listed index.
    end_dates = [period.end_date for period in periods]
    vat_by_index: Counter[int] = Counter()
    for day, vat_fils in vat_by_date.items():
        vat_by_index[bisect_left(end_dates, day)] += vat_fils
    return [
        describe_unfiled_period(period, vat_by_index[index], today)
        for index, period in enumerate(periods)
    ]
