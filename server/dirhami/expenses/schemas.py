from datetime import date, datetime
from uuid import UUID

from dirhami.domain.enums import ExpenseCategory, VatTreatment
from dirhami.fields import CalendarDate, Fils, OptionalMediaPath, OptionalName, OptionalNotes
from dirhami.schemas import InputModel, Record


class ExpenseInput(InputModel):
    """A null vatTreatment takes the category's default. Reverse charge sets vatFils to 5%."""

    supplier_id: UUID | None = None
    supplier_invoice_number: OptionalName = None
    date: CalendarDate
    category: ExpenseCategory
    net_fils: Fils
    vat_fils: Fils = 0
    vat_treatment: VatTreatment | None = None
    note: OptionalNotes = None
    receipt_image_path: OptionalMediaPath = None


class Expense(Record):
    """supplierName is a copy that remains after the supplier is deleted."""

    supplier_id: UUID | None
    supplier_name: str | None
    supplier_invoice_number: str | None
    date: date
    category: ExpenseCategory
    net_fils: int
    vat_fils: int
    vat_treatment: VatTreatment
    note: str | None
    receipt_image_path: str | None
    vat_return_id: UUID | None
    created_at: datetime
