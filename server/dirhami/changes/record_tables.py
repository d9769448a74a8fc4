"""The tables that are synchronised, and the conversion of their rows to a ChangeSet."""

from collections.abc import Iterable
from datetime import date

from dirhami.businesses.models import BusinessRow
from dirhami.businesses.schemas import Business
from dirhami.changes.models import DeletionRow
from dirhami.changes.schemas import ChangeSet, Deletion, RecordType
from dirhami.credit_notes.models import CreditNoteRow
from dirhami.credit_notes.schemas import CreditNote
from dirhami.customers.models import CustomerRow
from dirhami.customers.schemas import Customer
from dirhami.database.base import RecordRow
from dirhami.domain.invoice_rules import derive_invoice_status
from dirhami.expenses.models import ExpenseRow
from dirhami.expenses.schemas import Expense
from dirhami.invoices.models import InvoiceRow
from dirhami.invoices.schemas import Invoice
from dirhami.items.models import ItemRow
from dirhami.items.schemas import Item
from dirhami.payments.models import PaymentRow
from dirhami.payments.schemas import Payment
from dirhami.suppliers.models import SupplierRow
from dirhami.suppliers.schemas import Supplier
from dirhami.vat_returns.models import VatReturnRow
from dirhami.vat_returns.schemas import VatReturn

DELETABLE_RECORD_TYPES: dict[type[RecordRow], RecordType] = {
    CustomerRow: RecordType.CUSTOMERS,
    ItemRow: RecordType.ITEMS,
    SupplierRow: RecordType.SUPPLIERS,
    InvoiceRow: RecordType.INVOICES,
    ExpenseRow: RecordType.EXPENSES,
    VatReturnRow: RecordType.VAT_RETURNS,
}
RECORD_MODELS: list[type[RecordRow]] = [
    BusinessRow,
    *DELETABLE_RECORD_TYPES,
    PaymentRow,
    CreditNoteRow,
    DeletionRow,
]
STORED_INVOICE_FIELD_NAMES = [name for name in Invoice.model_fields if name != "status"]


def serialize_invoice(row: InvoiceRow, today: date) -> Invoice:
    stored_fields = {name: getattr(row, name) for name in STORED_INVOICE_FIELD_NAMES}
    return Invoice(**stored_fields, status=derive_invoice_status(row, today))


def build_change_set(rows: Iterable[RecordRow], today: date) -> ChangeSet:
    changes = ChangeSet()
    tombstones = []
    existing_keys = set()
    for row in rows:
        existing_keys.add((DELETABLE_RECORD_TYPES.get(type(row)), row.id))
        match row:
            case BusinessRow():
                changes.business = Business.model_validate(row)
            case CustomerRow():
                changes.customers.append(Customer.model_validate(row))
            case ItemRow():
                changes.items.append(Item.model_validate(row))
            case SupplierRow():
                changes.suppliers.append(Supplier.model_validate(row))
            case InvoiceRow():
                changes.invoices.append(serialize_invoice(row, today))
            case PaymentRow():
                changes.payments.append(Payment.model_validate(row))
            case CreditNoteRow():
                changes.credit_notes.append(CreditNote.model_validate(row))
            case ExpenseRow():
                changes.expenses.append(Expense.model_validate(row))
            case VatReturnRow():
                changes.vat_returns.append(VatReturn.model_validate(row))
            case DeletionRow():
                tombstones.append(row)
    # A record that was saved again after its deletion supersedes its tombstone.
    changes.deletions = [
        Deletion.model_validate(tombstone)
        for tombstone in tombstones
        if (tombstone.record_type, tombstone.id) not in existing_keys
    ]
    return changes
