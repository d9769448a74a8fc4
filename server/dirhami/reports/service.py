from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.businesses.models import BusinessRow
from dirhami.domain.periods import (
    Period,
    get_filing_due_date,
    get_month_period,
    get_month_start,
    get_vat_period,
)
from dirhami.reports.documents import Selection, list_documents
from dirhami.reports.figures import SOURCES
from dirhami.reports.schemas import (
    CategoryTotal,
    Dashboard,
    FigureDocumentsQuery,
    ProfitAndLoss,
    ProfitTotals,
    ReportDocumentPage,
    VatDue,
    VatSummary,
    VatTotals,
)
from dirhami.reports.schemas import ReportFigureName as Figure
from dirhami.reports.totals import sum_figures

PROFIT_FIGURES = (Figure.SALES, Figure.EXPENSES, Figure.PROFIT)
VAT_FIGURES = (Figure.OUTPUT_VAT, Figure.INPUT_VAT, Figure.NET_PAYABLE)


async def get_dashboard(session: AsyncSession, user_id: UUID, today: date) -> Dashboard:
    statement = select(BusinessRow.vat_registered, BusinessRow.vat_cycle).where(
        BusinessRow.user_id == user_id
    )
    vat_registered, vat_cycle = (await session.execute(statement)).first() or (False, None)
    month = get_month_period(today)
    # A VAT period consists of whole months, so its totals include those of the current month.
    vat_period = get_vat_period(today, vat_cycle)
    totals = await sum_figures(session, user_id, vat_period, PROFIT_FIGURES + VAT_FIGURES)
    vat_due = VatDue(
        **dict(build_vat_totals(vat_period, totals.overall)),
        filing_due_date=get_filing_due_date(vat_period),
    )
    return Dashboard(
        month=build_profit_totals(month, totals.by_month_start[month.start_date]),
        vat=vat_due if vat_registered else None,
    )


async def get_vat_summary(session: AsyncSession, user_id: UUID, period: Period) -> VatSummary:
    totals = await sum_figures(session, user_id, period, VAT_FIGURES)
    return VatSummary(
        **dict(build_vat_totals(period, totals.overall)),
        months=[
            build_vat_totals(month, totals.by_month_start[month_start])
            for month_start, month in split_by_month(period).items()
        ],
    )


async def get_profit_and_loss(
    session: AsyncSession, user_id: UUID, period: Period
) -> ProfitAndLoss:
    totals = await sum_figures(session, user_id, period, PROFIT_FIGURES)
    category_totals = [
        CategoryTotal(category=category, amount_fils=fils_by_figure[Figure.EXPENSES])
        for category, fils_by_figure in totals.by_category.items()
        if fils_by_figure[Figure.EXPENSES] != 0
    ]
    return ProfitAndLoss(
        **dict(build_profit_totals(period, totals.overall)),
        months=[
            build_profit_totals(month, totals.by_month_start[month_start])
            for month_start, month in split_by_month(period).items()
        ],
        expenses_by_category=sorted(
            category_totals, key=lambda total: (-total.amount_fils, total.category)
        ),
    )


async def list_figure_documents(
    session: AsyncSession, user_id: UUID, query: FigureDocumentsQuery
) -> ReportDocumentPage:
    selections = []
    for source in SOURCES:
        if query.figure not in source.amounts_fils:
            continue
        condition = source.match_period(user_id, query.start_date, query.end_date)
        if query.category is not None:
            condition &= source.category == query.category
        amount_fils = source.amounts_fils[query.figure]
        selections.append(Selection(source.model, source.date, amount_fils, condition))
    return await list_documents(session, selections, query)


def split_by_month(period: Period) -> dict[date, Period]:
    """Return the part of period in each calendar month, keyed by that month's first day."""
    months = {}
    month_start = get_month_start(period.start_date)
    while month_start <= period.end_date:
        month_end = get_month_period(month_start).end_date
        months[month_start] = Period(
            max(month_start, period.start_date), min(month_end, period.end_date)
        )
        month_start = get_month_start(month_start, 1)
    return months


def build_vat_totals(period: Period, fils_by_figure: Counter[Figure]) -> VatTotals:
    return VatTotals(
        start_date=period.start_date,
        end_date=period.end_date,
        output_vat_fils=fils_by_figure[Figure.OUTPUT_VAT],
        input_vat_fils=fils_by_figure[Figure.INPUT_VAT],
        net_payable_fils=fils_by_figure[Figure.NET_PAYABLE],
    )


def build_profit_totals(period: Period, fils_by_figure: Counter[Figure]) -> ProfitTotals:
    return ProfitTotals(
        start_date=period.start_date,
        end_date=period.end_date,
        sales_fils=fils_by_figure[Figure.SALES],
        expenses_fils=fils_by_figure[Figure.EXPENSES],
        profit_fils=fils_by_figure[Figure.PROFIT],
    )
