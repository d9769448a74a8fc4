from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_

from dirhami.credit_notes.models import CreditNoteRow
from dirhami.database.base import OwnedRow
from dirhami.domain.dates import get_dubai_date
from dirhami.expenses.models import ExpenseRow
from dirhami.exports.schemas import ExportPeriod
from dirhami.invoices.models import InvoiceRow
from dirhami.payments.models import PaymentRow

DATE_COLUMNS = {
    InvoiceRow: InvoiceRow.issue_date,
    PaymentRow: PaymentRow.date,
    CreditNoteRow: CreditNoteRow.date,
    ExpenseRow: ExpenseRow.date,
}


class ExportKind(StrEnum):
    ARCHIVE = "archive"
    ACCOUNTANT = "accountant"


@dataclass(frozen=True)
class ExportRequest:
    kind: ExportKind
    user_id: UUID
    period: ExportPeriod
    now: datetime

    @property
    def today(self) -> date:
        return get_dubai_date(self.now)

    def filter_rows(self, model: type[OwnedRow]) -> ColumnElement[bool]:
        """Return the condition for the exported rows. The period applies only to dated models."""
        is_owned = model.user_id == self.user_id
        if model not in DATE_COLUMNS:
            return is_owned
        return and_(is_owned, DATE_COLUMNS[model].between(*self.period.get_bounds()))
