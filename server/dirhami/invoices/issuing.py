"""Issuing: the step that numbers a draft, snapshots both parties and locks it."""

from uuid import UUID

from dirhami.businesses.numbers import allocate_invoice_number
from dirhami.businesses.service import get_business
from dirhami.customers.models import CustomerRow
from dirhami.domain.enums import InvoiceFormat
from dirhami.domain.invoice_rules import is_simplified_format_allowed
from dirhami.errors import ErrorCode, InvalidInputError
from dirhami.invoices.drafts import build_draft, get_customer, preload_draft
from dirhami.invoices.models import InvoiceRow
from dirhami.invoices.schemas import CustomerSnapshot, IssueInput, SellerSnapshot
from dirhami.invoices.service import save_with_balance
from dirhami.payments.service import add_payment
from dirhami.plans.limits import count_issued_invoice
from dirhami.writes.write import Write


async def issue_invoice(write: Write, invoice_id: UUID, body: IssueInput) -> None:
    await preload_draft(write, invoice_id, body)
    business = await get_business(write)
    invoice = await build_draft(write, business, invoice_id, body)
    customer = await get_customer(write, invoice)
    write.check_date("issueDate", invoice.issue_date)
    check_lines(invoice)
    invoice.check_total(body.expected_total_fils)
    check_format(invoice, customer)
    await count_issued_invoice(write)

    invoice.number = allocate_invoice_number(write, business)
    invoice.issued_at = write.now
    invoice.seller_emirate = business.emirate
    invoice.seller_snapshot = SellerSnapshot.model_validate(business)
    if customer is not None:
        invoice.customer_snapshot = CustomerSnapshot.model_validate(customer)
    save_with_balance(write, invoice)
    if body.payment is not None:
        await add_payment(write, business, invoice, body.payment, field_prefix="payment.")


def check_lines(invoice: InvoiceRow) -> None:
    if invoice.total_fils == 0:
        message = "total_fils must be above 0"
        raise InvalidInputError(ErrorCode.TOTAL_NOT_POSITIVE, message, field="lines")
    for index, line in enumerate(invoice.lines):
        if not line.description:
            raise InvalidInputError(
                ErrorCode.VALIDATION, "description is required", field=f"lines.{index}.description"
            )


def check_format(invoice: InvoiceRow, customer: CustomerRow | None) -> None:
    """The format rules bind tax invoices only."""
    if not invoice.vat_registered:
        return
    if invoice.format == InvoiceFormat.SIMPLIFIED:
        if not is_simplified_format_allowed(
            total_fils=invoice.total_fils,
            customer_trn=customer.trn if customer else None,
            vat_registered=invoice.vat_registered,
        ):
            message = f"total_fils={invoice.total_fils} to a customer with a TRN needs format=full"
            raise InvalidInputError(ErrorCode.FULL_FORMAT_REQUIRED, message, field="format")
    elif customer is None:
        message = "format=full requires a customer"
        raise InvalidInputError(ErrorCode.CUSTOMER_REQUIRED, message, field="customerId")
    elif customer.address is None:
        message = "format=full requires the customer's address"
        raise InvalidInputError(ErrorCode.CUSTOMER_ADDRESS_REQUIRED, message, field="customerId")
