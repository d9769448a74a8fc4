"""The editable content of an invoice. Totals are always recalculated here."""

from uuid import UUID

from dirhami.businesses.models import BusinessRow
from dirhami.businesses.service import get_business
from dirhami.customers.models import CustomerRow
from dirhami.domain.input_limits import MAX_AMOUNT_FILS
from dirhami.domain.line_totals import Totals, calculate_line_totals, get_vat_rate
from dirhami.errors import ConflictError, ErrorCode, InvalidInputError
from dirhami.invoices.models import InvoiceRow
from dirhami.invoices.schemas import InvoiceInput, InvoiceLine
from dirhami.writes.write import Write


async def save_draft(write: Write, invoice_id: UUID, body: InvoiceInput) -> None:
    await preload_draft(write, invoice_id, body)
    draft = await build_draft(write, await get_business(write), invoice_id, body)
    await get_customer(write, draft)
    write.save(draft)


async def delete_draft(write: Write, invoice_id: UUID) -> None:
    invoice = await write.find(InvoiceRow, invoice_id)
    if invoice is not None:
        check_is_draft(invoice)
    await write.delete(InvoiceRow, invoice_id)


async def preload_draft(write: Write, invoice_id: UUID, body: InvoiceInput) -> None:
    await write.preload(
        {BusinessRow: write.user.id, InvoiceRow: invoice_id, CustomerRow: body.customer_id}
    )


def check_is_draft(invoice: InvoiceRow) -> None:
    if invoice.issued_at is not None:
        raise ConflictError(
            ErrorCode.INVOICE_ALREADY_ISSUED, f"invoice_id={invoice.id} is already issued"
        )


async def get_customer(write: Write, draft: InvoiceRow) -> CustomerRow | None:
    """Return None for a walk-in sale, and raise if the draft names a missing customer."""
    if draft.customer_id is None:
        return None
    return await write.get(CustomerRow, draft.customer_id, ErrorCode.CUSTOMER_NOT_FOUND)


async def build_draft(
    write: Write, business: BusinessRow, invoice_id: UUID, body: InvoiceInput
) -> InvoiceRow:
    """Return the stored draft, or a new one, with the content of body."""
    draft = await write.find(InvoiceRow, invoice_id) or InvoiceRow(
        id=invoice_id,
        created_at=write.now,
        paid_fils=0,
        credited_fils=0,
        refunded_fils=0,
        balance_fils=0,
    )
    check_is_draft(draft)
    draft.assign_fields(body, exclude=("lines", "expected_total_fils", "payment"))
    draft.tax_point_date = min(body.issue_date, body.supply_date)
    draft.vat_registered = business.vat_registered
    draft.lines = build_lines(body, vat_registered=business.vat_registered)
    draft.set_amounts(
        [
            (line.vat_category, Totals(line.line_net_fils, line.line_vat_fils))
            for line in draft.lines
        ]
    )
    if draft.total_fils > MAX_AMOUNT_FILS:
        message = f"total_fils={draft.total_fils} exceeds max_amount_fils={MAX_AMOUNT_FILS}"
        raise InvalidInputError(ErrorCode.TOTAL_TOO_LARGE, message, field="lines")
    return draft


def build_lines(body: InvoiceInput, *, vat_registered: bool) -> list[InvoiceLine]:
    lines = []
    for index, line in enumerate(body.lines):
        try:
            totals = calculate_line_totals(
                line, prices_include_vat=body.prices_include_vat, vat_registered=vat_registered
            )
        except ValueError as error:
            raise InvalidInputError(
                ErrorCode.DISCOUNT_EXCEEDS_AMOUNT, str(error), field=f"lines.{index}.discountFils"
            ) from error
        lines.append(
            InvoiceLine(
                **dict(line),
                vat_rate=get_vat_rate(line.vat_category, vat_registered=vat_registered),
                line_net_fils=totals.net_fils,
                line_vat_fils=totals.vat_fils,
            )
        )
    return lines
