from dirhami.businesses.numbers import allocate_credit_note_number
from dirhami.businesses.service import get_business
from dirhami.credit_notes.lines import credit_all_lines, credit_chosen_lines, get_remaining_lines
from dirhami.credit_notes.models import CreditNoteRow
from dirhami.credit_notes.schemas import CreditNoteInput, CreditNoteLine
from dirhami.domain.credit_totals import calculate_refund
from dirhami.domain.enums import PaymentMethod
from dirhami.domain.line_totals import Totals
from dirhami.errors import ConflictError, ErrorCode, InvalidInputError
from dirhami.invoices.models import InvoiceRow
from dirhami.invoices.service import get_active_invoice, save_with_balance
from dirhami.writes.write import Write


async def issue_credit_note(write: Write, body: CreditNoteInput) -> None:
    await write.check_id_unused(CreditNoteRow, body.id)
    invoice = await get_active_invoice(write, body.invoice_id)
    write.check_date("date", body.date, min_date=invoice.issue_date)
    credit_note = CreditNoteRow(
        vat_registered=invoice.vat_registered,
        seller_emirate=invoice.seller_emirate,
        created_at=write.now,
    )
    credit_note.assign_fields(body, exclude=("lines", "refund_method", "expected_total_fils"))
    set_lines(credit_note, await build_lines(write, invoice, body))
    if body.expected_total_fils is not None:
        credit_note.check_total(body.expected_total_fils)
    set_refund(credit_note, invoice, body.refund_method)

    credit_note.number = allocate_credit_note_number(write, await get_business(write))
    credit_note.value_before_fils = invoice.total_fils - invoice.credited_fils
    credit_note.value_after_fils = credit_note.value_before_fils - credit_note.total_fils
    write.save(credit_note)
    invoice.credited_fils += credit_note.total_fils
    invoice.refunded_fils += credit_note.refund_fils
    save_with_balance(write, invoice)


async def build_lines(
    write: Write, invoice: InvoiceRow, body: CreditNoteInput
) -> list[CreditNoteLine]:
    if invoice.credited_fils == invoice.total_fils:
        raise ConflictError(
            ErrorCode.INVOICE_FULLY_CREDITED, f"invoice_id={invoice.id} is fully credited"
        )
    earlier_credit_notes = await write.find_all(
        CreditNoteRow, CreditNoteRow.invoice_id == invoice.id
    )
    remaining_lines = get_remaining_lines(invoice, earlier_credit_notes)
    if body.lines is None:
        return credit_all_lines(remaining_lines)
    return credit_chosen_lines(remaining_lines, body.lines)


def set_lines(credit_note: CreditNoteRow, lines: list[CreditNoteLine]) -> None:
    credit_note.lines = lines
    credit_note.set_amounts(
        [(line.vat_category, Totals(line.net_fils, line.vat_fils)) for line in lines]
    )
    if credit_note.total_fils == 0:
        message = "total_fils must be above 0"
        raise InvalidInputError(ErrorCode.TOTAL_NOT_POSITIVE, message, field="lines")


def set_refund(
    credit_note: CreditNoteRow, invoice: InvoiceRow, refund_method: PaymentMethod | None
) -> None:
    credit_note.refund_fils = calculate_refund(
        credit_total_fils=credit_note.total_fils, balance_fils=invoice.balance_fils
    )
    if credit_note.refund_fils == 0:
        return
    if refund_method is None:
        message = f"refund_fils={credit_note.refund_fils} requires a refund_method"
        raise InvalidInputError(ErrorCode.REFUND_METHOD_REQUIRED, message, field="refundMethod")
    credit_note.refund_method = refund_method
