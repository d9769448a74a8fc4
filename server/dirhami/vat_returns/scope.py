"""Which documents belong to a return. Figures, lists and filing all use these conditions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dirhami.credit_notes.models import CreditNoteRow
from dirhami.domain.enums import VatTreatment
from dirhami.domain.periods import Period
from dirhami.errors import ConflictError, ErrorCode
from dirhami.expenses.models import ExpenseRow
from dirhami.invoices.models import InvoiceRow
from dirhami.reports import figures
from dirhami.reports.schemas import ReportFigureName
from dirhami.vat_returns.models import VatReturnRow

SUMMARY_SOURCES = {source.model: source for source in figures.SOURCES}


@dataclass(frozen=True)
class Source:
    """A table of documents. The rows that match is_counted are each in exactly one return."""

    model: type[InvoiceRow | CreditNoteRow | ExpenseRow]
    return_date: InstrumentedAttribute[date]
    is_counted: ColumnElement[bool]
    sort_prefix: tuple[InstrumentedAttribute[UUID | None], ...] = ()

    @property
    def summary(self) -> figures.Source:
        """The same table as the VAT summary reads it."""
        return SUMMARY_SOURCES[self.model]

    @property
    def net_payable_fils(self) -> SQLColumnExpression[int]:
        """What a document adds to box 14."""
        return self.summary.amounts_fils[ReportFigureName.NET_PAYABLE]

    def match_counted(self, user_id: UUID) -> ColumnElement[bool]:
        return and_(self.model.user_id == user_id, self.is_counted)


INVOICES = Source(
    InvoiceRow,
    InvoiceRow.tax_point_date,
    and_(
        InvoiceRow.issued_at.is_not(None), InvoiceRow.voided_at.is_(None), InvoiceRow.vat_registered
    ),
    sort_prefix=(InvoiceRow.vat_return_id,),
)
CREDIT_NOTES = Source(CreditNoteRow, CreditNoteRow.date, and_(CreditNoteRow.vat_registered))
# An expense that fills no box is never linked, so its VAT can still be claimed in a later return.
EXPENSES = Source(
    ExpenseRow,
    ExpenseRow.date,
    (ExpenseRow.vat_treatment == VatTreatment.REVERSE_CHARGE)
    | ((ExpenseRow.vat_treatment == VatTreatment.RECOVERABLE) & (ExpenseRow.vat_fils > 0)),
)
SOURCES = (INVOICES, CREDIT_NOTES, EXPENSES)


@dataclass(frozen=True)
class Scope:
    """The return of one period. It is filed when filing is set."""

    user_id: UUID
    period: Period
    filing: VatReturnRow | None = None
    follows_filing: bool = False

    def match_documents(self, source: Source) -> ColumnElement[bool]:
        return and_(source.match_counted(self.user_id), self.match_assignment(source))

    def match_assignment(self, source: Source) -> ColumnElement[bool]:
        """Of the user's counted documents, match those that belong to this return."""
        if self.filing is not None:
            return source.model.vat_return_id == self.filing.id
        is_due = and_(
            source.model.vat_return_id.is_(None), source.return_date <= self.period.end_date
        )
        # The return after the latest filing also takes whatever the filed returns missed.
        if self.follows_filing:
            return is_due
        return and_(is_due, source.return_date >= self.period.start_date)

    def match_late_entries(self, source: Source) -> ColumnElement[bool]:
        return and_(self.match_documents(source), source.return_date < self.period.start_date)


async def list_filings(session: AsyncSession, user_id: UUID) -> Sequence[VatReturnRow]:
    """Return the filed returns, oldest first. Each starts on the day after the one before."""
    query = select(VatReturnRow).where(VatReturnRow.user_id == user_id)
    return (await session.scalars(query.order_by(VatReturnRow.start_date))).all()


async def get_scope(session: AsyncSession, user_id: UUID, period: Period) -> Scope:
    """period must be that of a filed return, or start after the latest one."""
    filings = await list_filings(session, user_id)
    if not filings:
        return Scope(user_id, period)
    for filing in filings:
        if Period(filing.start_date, filing.end_date) == period:
            return Scope(user_id, period, filing)
    next_start_date = filings[-1].end_date + timedelta(days=1)
    if period.start_date < next_start_date:
        raise ConflictError(
            ErrorCode.VAT_PERIOD_MISMATCH,
            f"start_date={period.start_date} to end_date={period.end_date} is not a filed period, "
            f"and starts before next_start_date={next_start_date}",
        )
    return Scope(user_id, period, follows_filing=period.start_date == next_start_date)
