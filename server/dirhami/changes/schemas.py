from enum import StrEnum
from uuid import UUID

from pydantic import Field

from dirhami.businesses.schemas import Business
from dirhami.credit_notes.schemas import CreditNote
from dirhami.customers.schemas import Customer
from dirhami.expenses.schemas import Expense
from dirhami.invoices.schemas import Invoice
from dirhami.items.schemas import Item
from dirhami.payments.schemas import Payment
from dirhami.schemas import InputModel, OutputModel, Record
from dirhami.suppliers.schemas import Supplier
from dirhami.vat_returns.schemas import VatReturn


class RecordType(StrEnum):
    """A kind of record that can be deleted, named as its list in a ChangeSet."""

    CUSTOMERS = "customers"
    ITEMS = "items"
    SUPPLIERS = "suppliers"
    INVOICES = "invoices"
    EXPENSES = "expenses"
    VAT_RETURNS = "vatReturns"


class Deletion(Record):
    """id is that of the deleted record."""

    record_type: RecordType


class ChangeSet(OutputModel):
    business: Business | None = None
    customers: list[Customer] = Field(default_factory=list)
    items: list[Item] = Field(default_factory=list)
    suppliers: list[Supplier] = Field(default_factory=list)
    invoices: list[Invoice] = Field(default_factory=list)
    payments: list[Payment] = Field(default_factory=list)
    credit_notes: list[CreditNote] = Field(default_factory=list)
    expenses: list[Expense] = Field(default_factory=list)
    vat_returns: list[VatReturn] = Field(default_factory=list)
    deletions: list[Deletion] = Field(default_factory=list)


class ChangePage(ChangeSet):
    """Send cursor with the next request. A new databaseEpoch invalidates earlier cursors."""

    cursor: int
    has_more: bool
    database_epoch: UUID
    latest_change_seq: int


class WebSocketCredentials(InputModel):
    token: str
