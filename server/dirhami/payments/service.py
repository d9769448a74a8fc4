from uuid import UUID

from dirhami.businesses.models import BusinessRow
from dirhami.businesses.numbers import allocate_receipt_number
from dirhami.businesses.service import get_business
from dirhami.errors import ConflictError, ErrorCode, InvalidInputError
from dirhami.invoices.models import InvoiceRow
from dirhami.invoices.service import get_active_invoice, save_with_balance
from dirhami.payments.models import PaymentRow
from dirhami.payments.schemas import IssuePaymentInput, PaymentInput, ReversalInput
from dirhami.writes.write import Write


async def record_payment(write: Write, body: PaymentInput) -> None:
    await write.preload(
        {BusinessRow: write.user.id, InvoiceRow: body.invoice_id, PaymentRow: body.id}
    )
    invoice = await get_active_invoice(write, body.invoice_id)
    await add_payment(write, await get_business(write), invoice, body)


async def add_payment(
    write: Write,
    business: BusinessRow,
    invoice: InvoiceRow,
    body: IssuePaymentInput,
    *,
    field_prefix: str = "",
) -> None:
    """field_prefix is the path of body within the request, for field errors."""
    await write.check_id_unused(PaymentRow, body.id)
    write.check_date(f"{field_prefix}date", body.date)
    if body.amount_fils > invoice.balance_fils:
        raise InvalidInputError(
            ErrorCode.AMOUNT_EXCEEDS_BALANCE,
            f"amount_fils={body.amount_fils} exceeds balance_fils={invoice.balance_fils}",
            field=f"{field_prefix}amountFils",
        )
    invoice.paid_fils += body.amount_fils
    save_with_balance(write, invoice)
    payment = PaymentRow(
        invoice_id=invoice.id,
        receipt_number=allocate_receipt_number(write, business),
        paid_to_date_fils=invoice.paid_fils,
        balance_after_fils=invoice.balance_fils,
        created_at=write.now,
    )
    payment.assign_fields(body)
    write.save(payment)


async def reverse_payment(write: Write, payment_id: UUID, body: ReversalInput) -> None:
    """The receipt keeps its number and figures, and the amount is owed again."""
    payment = await write.get(PaymentRow, payment_id)
    if payment.reversed_on is not None:
        raise ConflictError(
            ErrorCode.PAYMENT_ALREADY_REVERSED, f"payment_id={payment_id} is already reversed"
        )
    write.check_date("date", body.date, min_date=payment.date)
    payment.reversed_on = body.date
    payment.reversal_reason = body.reason
    write.save(payment)
    invoice = await write.get(InvoiceRow, payment.invoice_id)
    invoice.paid_fils -= payment.amount_fils
    save_with_balance(write, invoice)
