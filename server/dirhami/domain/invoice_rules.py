"""The balance, status and permitted format of an invoice."""

from datetime import date, datetime
from typing import Protocol

from dirhami.domain.enums import InvoiceStatus

SIMPLIFIED_FORMAT_THRESHOLD_FILS = 1_000_000


class InvoiceState(Protocol):
    """The stored fields that determine balance and status. `paid_fils` excludes reversals."""

    @property
    def issued_at(self) -> datetime | None: ...
    @property
    def voided_at(self) -> datetime | None: ...
    @property
    def due_date(self) -> date: ...
    @property
    def total_fils(self) -> int: ...
    @property
    def paid_fils(self) -> int: ...
    @property
    def credited_fils(self) -> int: ...
    @property
    def refunded_fils(self) -> int: ...


def calculate_balance(invoice: InvoiceState) -> int:
    """Return what the customer owes, in fils. A draft or void invoice has no balance."""
    if invoice.issued_at is None or invoice.voided_at is not None:
        return 0
    settled_fils = invoice.credited_fils + invoice.paid_fils - invoice.refunded_fils
    return max(invoice.total_fils - settled_fils, 0)


def derive_invoice_status(invoice: InvoiceState, today: date) -> InvoiceStatus:
    """Return the status on `today`, a calendar date in Dubai."""
    if invoice.issued_at is None:
        return InvoiceStatus.DRAFT
    if invoice.voided_at is not None:
        return InvoiceStatus.VOID
    if calculate_balance(invoice) == 0:
        is_fully_credited = invoice.credited_fils == invoice.total_fils
        return InvoiceStatus.CREDITED if is_fully_credited else InvoiceStatus.PAID
    if invoice.due_date < today:
        return InvoiceStatus.OVERDUE
    if invoice.paid_fils > invoice.refunded_fils:
        return InvoiceStatus.PARTIALLY_PAID
    return InvoiceStatus.SENT


def is_simplified_format_allowed(
    *, total_fils: int, customer_trn: str | None, vat_registered: bool
) -> bool:
    """Apply the format rule. It binds tax invoices only, so the seller must be `vat_registered`."""
    return not vat_registered or not customer_trn or total_fils < SIMPLIFIED_FORMAT_THRESHOLD_FILS
