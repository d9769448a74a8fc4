"""The lines of a new credit note, given what earlier credit notes left of the invoice."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from dirhami.credit_notes.models import CreditNoteRow
from dirhami.credit_notes.schemas import CreditNoteLine, CreditNoteLineInput
from dirhami.domain.credit_totals import (
    CreditableLine,
    build_creditable_line,
    calculate_credit_by_amount,
    calculate_credit_by_quantity,
)
from dirhami.domain.line_totals import Totals
from dirhami.errors import ErrorCode, InvalidInputError
from dirhami.invoices.models import InvoiceRow
from dirhami.invoices.schemas import InvoiceLine

RemainingLines = dict[UUID, tuple[InvoiceLine, CreditableLine]]


def get_remaining_lines(
    invoice: InvoiceRow, earlier_credit_notes: Sequence[CreditNoteRow]
) -> RemainingLines:
    credits_by_line_id: dict[UUID, list[CreditNoteLine]] = defaultdict(list)
    for credit_note in earlier_credit_notes:
        for credit in credit_note.lines:
            credits_by_line_id[credit.invoice_line_id].append(credit)
    remaining_lines = {}
    for line in invoice.lines:
        remainder = build_creditable_line(
            line, credits_by_line_id[line.id], prices_include_vat=invoice.prices_include_vat
        )
        remaining_lines[line.id] = (line, remainder)
    return remaining_lines


def build_credit_line(
    line: InvoiceLine, quantity: Decimal | None, totals: Totals
) -> CreditNoteLine:
    return CreditNoteLine(
        invoice_line_id=line.id,
        description=line.description,
        quantity=quantity,
        vat_category=line.vat_category,
        net_fils=totals.net_fils,
        vat_fils=totals.vat_fils,
    )


def credit_all_lines(remaining_lines: RemainingLines) -> list[CreditNoteLine]:
    credit_lines = []
    for line, remainder in remaining_lines.values():
        if remainder.remaining_totals.total_fils > 0:
            # What remains of a partly credited line need not correspond to any quantity.
            is_uncredited = remainder.remaining_amount_fils == remainder.amount_fils
            quantity = line.quantity if is_uncredited else None
            credit_lines.append(build_credit_line(line, quantity, remainder.remaining_totals))
    return credit_lines


def credit_chosen_lines(
    remaining_lines: RemainingLines, requests: Sequence[CreditNoteLineInput]
) -> list[CreditNoteLine]:
    credit_lines = []
    for index, request in enumerate(requests):
        if request.invoice_line_id not in remaining_lines:
            raise InvalidInputError(
                ErrorCode.VALIDATION,
                f"invoice_line_id={request.invoice_line_id} is not a line of the invoice",
                field=f"lines.{index}.invoiceLineId",
            )
        line, remainder = remaining_lines[request.invoice_line_id]
        totals = calculate_credit(remainder, request, f"lines.{index}")
        credit_lines.append(build_credit_line(line, request.quantity, totals))
    return credit_lines


def calculate_credit(remainder: CreditableLine, request: CreditNoteLineInput, path: str) -> Totals:
    if request.quantity is None:
        return calculate_credit_by_amount(remainder, request.amount_fils or 0)
    # The quantity is printed, so unlike an amount it cannot be capped silently.
    if request.quantity > remainder.remaining_quantity:
        raise InvalidInputError(
            ErrorCode.CREDIT_EXCEEDS_LINE,
            f"quantity={request.quantity} exceeds remaining={remainder.remaining_quantity}",
            field=f"{path}.quantity",
        )
    return calculate_credit_by_quantity(remainder, request.quantity)
