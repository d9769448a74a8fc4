from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from dirhami.domain.enums import CreditReason, PaymentMethod, VatCategory
from dirhami.domain.input_limits import MAX_INVOICE_LINE_COUNT
from dirhami.fields import CalendarDate, DecimalString, Fils, OptionalNotes, PositiveFils, Quantity
from dirhami.schemas import InputModel, OutputModel, Record


class CreditNoteLineInput(InputModel):
    """Has either quantity or amountFils, which is in the invoice's price mode."""

    invoice_line_id: UUID
    quantity: Quantity | None = None
    amount_fils: PositiveFils | None = None

    @model_validator(mode="after")
    def check_quantity_or_amount(self) -> Self:
        if (self.quantity is None) == (self.amount_fils is None):
            raise ValueError("exactly one of quantity and amount_fils is required")
        return self


class CreditNoteInput(InputModel):
    """Null lines credit all that remains. refundMethod is required above the balance."""

    id: UUID
    invoice_id: UUID
    date: CalendarDate
    reason: CreditReason
    note: OptionalNotes = None
    lines: list[CreditNoteLineInput] | None = Field(
        default=None, min_length=1, max_length=MAX_INVOICE_LINE_COUNT
    )
    refund_method: PaymentMethod | None = None
    expected_total_fils: Fils | None = None

    @field_validator("lines")
    @classmethod
    def check_line_ids(
        cls, lines: list[CreditNoteLineInput] | None
    ) -> list[CreditNoteLineInput] | None:
        if lines and len({line.invoice_line_id for line in lines}) < len(lines):
            raise ValueError("invoice_line_id values must be unique")
        return lines


class CreditNoteLine(OutputModel):
    invoice_line_id: UUID
    description: str
    quantity: DecimalString | None
    vat_category: VatCategory
    net_fils: int
    vat_fils: int


class CreditNote(Record):
    """valueBeforeFils and valueAfterFils are the invoice's uncredited total, VAT included."""

    invoice_id: UUID
    number: str
    date: date
    reason: CreditReason
    note: str | None
    lines: list[CreditNoteLine]
    subtotal_fils: int
    vat_fils: int
    total_fils: int
    value_before_fils: int
    value_after_fils: int
    refund_fils: int
    refund_method: PaymentMethod | None
    vat_return_id: UUID | None
    created_at: datetime
