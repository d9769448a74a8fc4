"""The documents that are in only one of a return and the VAT summary of the same period."""

from collections import Counter

from sqlalchemy import ColumnElement, and_, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.reports.documents import Selection
from dirhami.reports.service import get_vat_summary
from dirhami.reports.totals import sum_fils
from dirhami.vat_returns.schemas import DifferenceGroup, DifferenceReason, VatDifferences
from dirhami.vat_returns.scope import INVOICES, SOURCES, Scope, Source

# Implied where it is used. Stating it lets PostgreSQL use ix_invoices_supplied_earlier.
IS_SUPPLIED_BEFORE_ISSUE = INVOICES.return_date < INVOICES.summary.date


def select_differences(scope: Scope, reason: DifferenceReason) -> list[Selection]:
    """Each document's amount is what it adds to the summary's VAT payable to give the return's."""
    start_date, end_date = scope.period.start_date, scope.period.end_date
    match reason:
        case DifferenceReason.ISSUED_LATER:
            condition = IS_SUPPLIED_BEFORE_ISSUE & (INVOICES.summary.date > end_date)
            return [select_return_only(scope, INVOICES, condition)]
        case DifferenceReason.LATE_ENTRY:
            return [
                select_return_only(scope, source, source.summary.date < start_date)
                for source in SOURCES
            ]
        case DifferenceReason.SUPPLIED_EARLIER:
            condition = IS_SUPPLIED_BEFORE_ISSUE & (INVOICES.return_date < start_date)
            return [select_summary_only(scope, INVOICES, condition)]
        case DifferenceReason.IN_LATER_RETURN:
            return [
                select_summary_only(scope, source, source.return_date.between(start_date, end_date))
                for source in SOURCES
            ]


def select_return_only(scope: Scope, source: Source, condition: ColumnElement[bool]) -> Selection:
    return Selection(
        source.model,
        source.summary.date,
        source.net_payable_fils,
        and_(scope.match_documents(source), source.model.vat_fils > 0, condition),
        includes_zero_amounts=True,
    )


def select_summary_only(scope: Scope, source: Source, condition: ColumnElement[bool]) -> Selection:
    period = scope.period
    is_summary_only = and_(
        source.summary.match_period(scope.user_id, period.start_date, period.end_date),
        source.is_counted,
        # A comparison with a missing vat_return_id is NULL, which NOT would leave as NULL.
        scope.match_assignment(source).is_not(True),
    )
    return Selection(
        source.model,
        source.return_date,
        -source.net_payable_fils,
        and_(is_summary_only, source.model.vat_fils > 0, condition),
        includes_zero_amounts=True,
    )


async def summarize_differences(session: AsyncSession, scope: Scope) -> VatDifferences:
    queries = (
        select(literal(reason.value), func.count(), sum_fils(selection.amount_fils)).where(
            selection.match_rows()
        )
        for reason in DifferenceReason
        for selection in select_differences(scope, reason)
    )
    document_counts: Counter[str] = Counter()
    totals_fils: Counter[str] = Counter()
    for reason, row_count, total_fils in await session.execute(union_all(*queries)):
        document_counts[reason] += row_count
        totals_fils[reason] += total_fils
    summary = await get_vat_summary(session, scope.user_id, scope.period)
    return VatDifferences(
        summary_net_payable_fils=summary.net_payable_fils,
        groups=[
            DifferenceGroup(
                reason=reason,
                document_count=document_counts[reason],
                total_fils=totals_fils[reason],
            )
            for reason in DifferenceReason
            if document_counts[reason] > 0
        ],
    )
