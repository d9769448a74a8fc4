from dirhami.domain.enums import Emirate, VatCycle
from dirhami.domain.numbering import DEFAULT_INVOICE_PREFIX
from dirhami.fields import (
    Address,
    InvoicePrefix,
    Name,
    OptionalEmail,
    OptionalIban,
    OptionalMediaPath,
    OptionalName,
    OptionalNotes,
    OptionalPhone,
    OptionalTrn,
    PaymentTermsDays,
    SequenceNumber,
    TemplateId,
)
from dirhami.schemas import InputModel, Record


class BusinessInput(InputModel):
    """trn and emirate are required when vatRegistered. A null firstInvoiceSeq leaves it as is."""

    trade_name: Name
    trade_name_arabic: OptionalName = None
    legal_name: OptionalName = None
    address: Address
    emirate: Emirate | None = None
    phone: OptionalPhone = None
    email: OptionalEmail = None
    trn: OptionalTrn = None
    vat_registered: bool
    logo_path: OptionalMediaPath = None
    invoice_prefix: InvoicePrefix = DEFAULT_INVOICE_PREFIX
    first_invoice_seq: SequenceNumber | None = None
    default_template: TemplateId = 1
    payment_terms_days: PaymentTermsDays = 14
    default_notes: OptionalNotes = None
    prices_include_vat: bool = False
    bank_name: OptionalName = None
    bank_account_name: OptionalName = None
    iban: OptionalIban = None
    vat_cycle: VatCycle | None = None


class CountersInput(InputModel):
    next_invoice_seq: SequenceNumber
    next_receipt_seq: SequenceNumber
    next_credit_note_seq: SequenceNumber


class Business(Record):
    """An account has one business, whose id is the account's id."""

    trade_name: str
    trade_name_arabic: str | None
    legal_name: str | None
    address: str
    emirate: Emirate | None
    phone: str | None
    email: str | None
    trn: str | None
    vat_registered: bool
    logo_path: str | None
    invoice_prefix: str
    first_invoice_seq: int
    next_invoice_seq: int
    next_receipt_seq: int
    next_credit_note_seq: int
    default_template: int
    payment_terms_days: int
    default_notes: str | None
    prices_include_vat: bool
    bank_name: str | None
    bank_account_name: str | None
    iban: str | None
    vat_cycle: VatCycle | None
