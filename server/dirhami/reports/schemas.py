import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from dirhami.domain.enums import ExpenseCategory
from dirhami.domain.periods import Period
from dirhami.fields import CalendarDate
from dirhami.schemas import InputModel, OutputModel

DEFAULT_PAGE_ROWS = 50
MAX_PAGE_ROWS = 200


class ReportFigureName(StrEnum):
    SALES = "sales"
    EXPENSES = "expenses"
    PROFIT = "profit"
    OUTPUT_VAT = "output_vat"
    INPUT_VAT = "input_vat"
    NET_PAYABLE = "net_payable"


class AgeingBucket(StrEnum):
    """The number of days since an invoice's due date."""

    NOT_DUE = "not_due"
    DAYS_1_TO_30 = "days_1_to_30"
    DAYS_31_TO_60 = "days_31_to_60"
    DAYS_61_TO_90 = "days_61_to_90"
    OVER_90_DAYS = "over_90_days"


class ReportDocumentType(StrEnum):
    INVOICE = "invoice"
    CREDIT_NOTE = "credit_note"
    EXPENSE = "expense"


class PeriodQuery(InputModel):
    start_date: CalendarDate
    end_date: CalendarDate

    @field_validator("end_date")
    @classmethod
    def check_end_date(cls, end_date: dt.date, info: ValidationInfo) -> dt.date:
        start_date = info.data.get("start_date")
        if start_date is not None and end_date < start_date:
            raise ValueError(f"end_date={end_date} is before start_date={start_date}")
        return end_date

    @property
    def period(self) -> Period:
        return Period(self.start_date, self.end_date)


class PageQuery(InputModel):
    cursor: str | None = None
    limit: int = Field(DEFAULT_PAGE_ROWS, ge=1, le=MAX_PAGE_ROWS)


class FigureDocumentsQuery(PeriodQuery, PageQuery):
    figure: ReportFigureName
    category: ExpenseCategory | None = None


class AgeingDocumentsQuery(PageQuery):
    bucket: AgeingBucket | None = None


class ReportPeriod(OutputModel):
    start_date: dt.date
    end_date: dt.date


class VatTotals(ReportPeriod):
    """netPayableFils is negative when VAT is refundable."""

    output_vat_fils: int
    input_vat_fils: int
    net_payable_fils: int


class VatSummary(VatTotals):
    """months has each calendar month of the period, the first and last cut to its dates."""

    months: list[VatTotals]


class ProfitTotals(ReportPeriod):
    """Amounts exclude VAT, except that blocked VAT is part of expensesFils."""

    sales_fils: int
    expenses_fils: int
    profit_fils: int


class CategoryTotal(OutputModel):
    category: ExpenseCategory
    amount_fils: int


class ProfitAndLoss(ProfitTotals):
    """months is as in VatSummary. expensesByCategory omits zeros and has the largest first."""

    months: list[ProfitTotals]
    expenses_by_category: list[CategoryTotal]


class VatDue(VatTotals):
    filing_due_date: dt.date


class Dashboard(OutputModel):
    """The current month and VAT period. vat is null for a business that is not registered."""

    month: ProfitTotals
    vat: VatDue | None


class AgeingTotal(OutputModel):
    bucket: AgeingBucket
    amount_fils: int
    invoice_count: int


class ReceivablesAgeing(OutputModel):
    as_of_date: dt.date
    outstanding_fils: int
    buckets: list[AgeingTotal]


class ReportDocument(OutputModel):
    """amountFils is the document's signed share of a figure. Only an expense has a category."""

    type: ReportDocumentType
    id: UUID
    number: str | None
    date: dt.date
    party_name: str | None
    category: ExpenseCategory | None
    amount_fils: int


class ReportDocumentPage(OutputModel):
    """totalFils and documentCount cover all pages. nextCursor is null on the last page."""

    total_fils: int
    document_count: int
    documents: list[ReportDocument]
    next_cursor: str | None
