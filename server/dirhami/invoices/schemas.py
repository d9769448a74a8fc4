from datetime import date, datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from dirhami.domain.enums import Emirate, InvoiceFormat, InvoiceStatus, VatCategory
from dirhami.domain.input_limits import MAX_INVOICE_LINE_COUNT
from dirhami.fields import (
    CalendarDate,
    DecimalString,
    DraftDescription,
    Fils,
    OptionalNotes,
    Quantity,
    TemplateId,
)
from dirhami.payments.schemas import IssuePaymentInput
from dirhami.schemas import InputModel, OutputModel, Record


class InvoiceLineInput(InputModel):
    """description may be empty in a draft only."""

    id: UUID
    item_id: UUID | None = None
    description: DraftDescription
    quantity: Quantity
    unit_price_fils: Fils
    discount_fils: Fils = 0
    vat_category: VatCategory = VatCategory.STANDARD


class InvoiceInput(InputModel):
    format: InvoiceFormat
    customer_id: UUID | None = None
    issue_date: CalendarDate
    supply_date: CalendarDate
    due_date: CalendarDate
    has_custom_dates: bool = False
    template_id: TemplateId = 1
    prices_include_vat: bool = False
    notes: OptionalNotes = None
    lines: list[InvoiceLineInput] = Field(max_length=MAX_INVOICE_LINE_COUNT)

    @field_validator("due_date")
    @classmethod
    def check_due_date(cls, due_date: date, info: ValidationInfo) -> date:
        issue_date = info.data.get("issue_date")
        if issue_date is not None and due_date < issue_date:
            raise ValueError(f"due_date={due_date} is before issue_date={issue_date}")
        return due_date

    @field_validator("lines")
    @classmethod
    def check_line_ids(cls, lines: list[InvoiceLineInput]) -> list[InvoiceLineInput]:
        if len({line.id for line in lines}) < len(lines):
            raise ValueError("line ids must be unique")
        return lines


class IssueInput(InvoiceInput):
    """expectedTotalFils is the total that the user confirmed; the server recalculates it."""

    expected_total_fils: Fils
    payment: IssuePaymentInput | None = None


class InvoiceLine(OutputModel):
    """The first text line of description is the title. quantity and vatRate are decimals."""

    id: UUID
    item_id: UUID | None
    description: str
    quantity: DecimalString
    unit_price_fils: int
    discount_fils: int
    vat_category: VatCategory
    vat_rate: DecimalString
    line_net_fils: int
    line_vat_fils: int


class SellerSnapshot(OutputModel):
    trade_name: str
    trade_name_arabic: str | None
    legal_name: str | None
    address: str
    emirate: Emirate | None
    phone: str | None
    email: str | None
    trn: str | None
    logo_path: str | None
    bank_name: str | None
    bank_account_name: str | None
    iban: str | None


class CustomerSnapshot(OutputModel):
    name: str
    address: str | None
    trn: str | None
    email: str | None
    phone: str | None


class Invoice(Record):
    """status is as of the response's date. The snapshots are taken at issue."""

    number: str | None
    format: InvoiceFormat
    customer_id: UUID | None
    issue_date: date
    supply_date: date
    due_date: date
    has_custom_dates: bool
    template_id: int
    prices_include_vat: bool
    vat_registered: bool
    notes: str | None
    status: InvoiceStatus
    subtotal_fils: int
    vat_fils: int
    total_fils: int
    paid_fils: int
    credited_fils: int
    refunded_fils: int
    balance_fils: int
    created_at: datetime
    issued_at: datetime | None
    voided_at: datetime | None
    first_shared_at: datetime | None
    vat_return_id: UUID | None
    lines: list[InvoiceLine]
    seller_snapshot: SellerSnapshot | None
    customer_snapshot: CustomerSnapshot | None
