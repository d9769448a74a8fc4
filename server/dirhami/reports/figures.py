"""What each document adds to each figure. Totals and drill-downs both read this definition."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    SQLColumnExpression,
    and_,
    case,
    cast,
    null,
    or_,
    true,
)

from dirhami.credit_notes.models import CreditNoteRow
from dirhami.domain.enums import ExpenseCategory, VatTreatment
from dirhami.expenses.models import ExpenseRow
from dirhami.invoices.models import InvoiceRow
from dirhami.reports.schemas import ReportFigureName as Figure


@dataclass(frozen=True)
class Source:
    """A table of documents. It adds nothing to a figure that amounts_fils omits."""

    model: type[InvoiceRow | CreditNoteRow | ExpenseRow]
    date: SQLColumnExpression[dt.date]
    category: SQLColumnExpression[ExpenseCategory | None]
    is_reportable: ColumnElement[bool]
    amounts_fils: Mapping[Figure, SQLColumnExpression[int]]

    def match_period(
        self,
        user_id: UUID | BindParameter[UUID],
        start_date: dt.date | BindParameter[dt.date],
        end_date: dt.date | BindParameter[dt.date],
    ) -> ColumnElement[bool]:
        is_in_period = self.date.between(start_date, end_date)
        return and_(self.model.user_id == user_id, self.is_reportable, is_in_period)


def define_sale_amounts(
    net_fils: SQLColumnExpression[int], vat_fils: SQLColumnExpression[int]
) -> dict[Figure, SQLColumnExpression[int]]:
    return {
        Figure.SALES: net_fils,
        Figure.PROFIT: net_fils,
        Figure.OUTPUT_VAT: vat_fils,
        Figure.NET_PAYABLE: vat_fils,
    }


def define_expense_amounts() -> dict[Figure, SQLColumnExpression[int]]:
    """Blocked VAT is a cost. Reverse-charge VAT is both output and input VAT."""
    cost_fils = ExpenseRow.net_fils + select_expense_vat(VatTreatment.BLOCKED)
    output_vat_fils = select_expense_vat(VatTreatment.REVERSE_CHARGE)
    input_vat_fils = select_expense_vat(VatTreatment.RECOVERABLE, VatTreatment.REVERSE_CHARGE)
    return {
        Figure.EXPENSES: cost_fils,
        Figure.PROFIT: -cost_fils,
        Figure.OUTPUT_VAT: output_vat_fils,
        Figure.INPUT_VAT: input_vat_fils,
        Figure.NET_PAYABLE: output_vat_fils - input_vat_fils,
    }


def select_expense_vat(*treatments: VatTreatment) -> ColumnElement[int]:
    has_treatment = or_(*(ExpenseRow.vat_treatment == treatment for treatment in treatments))
    return case((has_treatment, ExpenseRow.vat_fils), else_=0)


NO_CATEGORY = cast(null(), ExpenseRow.category.type)

SOURCES = [
    Source(
        model=InvoiceRow,
        date=InvoiceRow.issue_date,
        category=NO_CATEGORY,
        is_reportable=and_(InvoiceRow.issued_at.is_not(None), InvoiceRow.voided_at.is_(None)),
        amounts_fils=define_sale_amounts(InvoiceRow.subtotal_fils, InvoiceRow.vat_fils),
    ),
    Source(
        model=CreditNoteRow,
        date=CreditNoteRow.date,
        category=NO_CATEGORY,
        is_reportable=true(),
        amounts_fils=define_sale_amounts(-CreditNoteRow.subtotal_fils, -CreditNoteRow.vat_fils),
    ),
    Source(
        model=ExpenseRow,
        date=ExpenseRow.date,
        category=ExpenseRow.category,
        is_reportable=true(),
        amounts_fils=define_expense_amounts(),
    ),
]
