"""Changes to an issued invoice."""

from uuid import UUID

from dirhami.domain.invoice_rules import calculate_balance
from dirhami.errors import ConflictError, ErrorCode
from dirhami.invoices.models import InvoiceRow
from dirhami.writes.write import Write


async def get_issued_invoice(write: Write, invoice_id: UUID) -> InvoiceRow:
    invoice = await write.get(InvoiceRow, invoice_id)
    if invoice.issued_at is None:
        raise ConflictError(ErrorCode.INVOICE_NOT_ISSUED, f"invoice_id={invoice_id} is a draft")
    return invoice


async def get_active_invoice(write: Write, invoice_id: UUID) -> InvoiceRow:
    """Return an invoice that is issued and not void."""
    invoice = await get_issued_invoice(write, invoice_id)
    if invoice.voided_at is not None:
        raise ConflictError(ErrorCode.INVOICE_VOID, f"invoice_id={invoice_id} is void")
    return invoice


def save_with_balance(write: Write, invoice: InvoiceRow) -> None:
    invoice.balance_fils = calculate_balance(invoice)
    write.save(invoice)


async def mark_shared(write: Write, invoice_id: UUID) -> None:
    invoice = await get_issued_invoice(write, invoice_id)
    invoice.first_shared_at = invoice.first_shared_at or write.now
    write.save(invoice)


async def void_invoice(write: Write, invoice_id: UUID) -> None:
    invoice = await get_active_invoice(write, invoice_id)
    if invoice.paid_fils > 0:
        message = f"invoice_id={invoice_id} has paid_fils={invoice.paid_fils}"
        raise ConflictError(ErrorCode.INVOICE_HAS_PAYMENTS, message)
    if invoice.credited_fils > 0:
        message = f"invoice_id={invoice_id} has credited_fils={invoice.credited_fils}"
        raise ConflictError(ErrorCode.INVOICE_HAS_CREDIT_NOTES, message)
    if invoice.vat_return_id is not None:
        message = f"invoice_id={invoice_id} is in vat_return_id={invoice.vat_return_id}"
        raise ConflictError(ErrorCode.IN_FILED_VAT_RETURN, message)
    invoice.voided_at = write.now
    save_with_balance(write, invoice)
