"""Sums of the figures by month and expense category, in one statement on covering indexes."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    DateTime,
    Executable,
    SQLColumnExpression,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.domain.enums import ExpenseCategory
from dirhami.domain.periods import Period
from dirhami.reports.figures import SOURCES, Source
from dirhami.reports.schemas import ReportFigureName as Figure

ZERO = literal_column("0", BigInteger)


@dataclass(frozen=True)
class PeriodTotals:
    """Amounts in fils. A missing month, category or figure reads as zero."""

    overall: Counter[Figure]
    by_month_start: defaultdict[date, Counter[Figure]]
    by_category: defaultdict[ExpenseCategory, Counter[Figure]]


def sum_fils(amount_fils: SQLColumnExpression[int]) -> ColumnElement[int]:
    """PostgreSQL sums BIGINT as NUMERIC, and no rows as NULL."""
    return cast(func.coalesce(func.sum(amount_fils), ZERO), BigInteger)


def sum_figure(source: Source, figure: Figure) -> ColumnElement[int]:
    return sum_fils(source.amounts_fils[figure]) if figure in source.amounts_fils else ZERO


@cache
def build_totals_statement(figures: tuple[Figure, ...]) -> Executable:
    """Sum by day first, so that the month is calculated once per day and not once per document."""
    days = union_all(
        *(
            select(
                source.date.label("date"),
                source.category.label("category"),
                *(sum_figure(source, name).label(name) for name in figures),
            )
            .where(
                source.match_period(
                    bindparam("user_id"), bindparam("start_date"), bindparam("end_date")
                )
            )
            .group_by(source.date, source.category)
            for source in SOURCES
        )
    ).subquery()
    month = func.date_trunc(literal_column("'month'"), cast(days.c.date, DateTime))
    return select(
        cast(month, Date), days.c.category, *(sum_fils(days.c[name]) for name in figures)
    ).group_by(month, days.c.category)


async def sum_figures(
    session: AsyncSession, user_id: UUID, period: Period, figures: tuple[Figure, ...]
) -> PeriodTotals:
    parameters = {"user_id": user_id, "start_date": period.start_date, "end_date": period.end_date}
    rows = await session.execute(build_totals_statement(figures), parameters)
    totals = PeriodTotals(Counter(), defaultdict(Counter), defaultdict(Counter))
    for month_start, category, *amounts_fils in rows:
        fils_by_figure = dict(zip(figures, amounts_fils, strict=True))
        totals.overall.update(fils_by_figure)
        totals.by_month_start[month_start].update(fils_by_figure)
        if category is not None:
            totals.by_category[category].update(fils_by_figure)
    return totals
