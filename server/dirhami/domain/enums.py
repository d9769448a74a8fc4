"""Closed value sets that the API and the database share."""

from enum import StrEnum


class VatCategory(StrEnum):
    STANDARD = "standard"
    ZERO = "zero"
    EXEMPT = "exempt"


class InvoiceFormat(StrEnum):
    FULL = "full"
    SIMPLIFIED = "simplified"


class InvoiceStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    PARTIALLY_PAID = "partially_paid"
    PAID = "paid"
    OVERDUE = "overdue"
    VOID = "void"
    CREDITED = "credited"


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    BANK_TRANSFER = "bank_transfer"
    CHEQUE = "cheque"
    OTHER = "other"


class Emirate(StrEnum):
    """The emirates, in the order of boxes 1a to 1g of form VAT 201."""

    ABU_DHABI = "abu_dhabi"
    DUBAI = "dubai"
    SHARJAH = "sharjah"
    AJMAN = "ajman"
    UMM_AL_QUWAIN = "umm_al_quwain"
    RAS_AL_KHAIMAH = "ras_al_khaimah"
    FUJAIRAH = "fujairah"


class VatCycle(StrEnum):
    """A VAT period schedule. A quarterly cycle is named after the first month of a quarter."""

    MONTHLY = "monthly"
    QUARTERLY_JANUARY = "quarterly_january"
    QUARTERLY_FEBRUARY = "quarterly_february"
    QUARTERLY_MARCH = "quarterly_march"


class CreditReason(StrEnum):
    CANCELLED = "cancelled"
    VAT_TREATMENT_CHANGED = "vat_treatment_changed"
    PRICE_CHANGED = "price_changed"
    GOODS_RETURNED = "goods_returned"
    VAT_CHARGED_IN_ERROR = "vat_charged_in_error"


class ExpenseCategory(StrEnum):
    RENT = "rent"
    UTILITIES = "utilities"
    STOCK = "stock"
    SUPPLIES = "supplies"
    EQUIPMENT = "equipment"
    SALARIES = "salaries"
    SUBCONTRACTORS = "subcontractors"
    TRANSPORT = "transport"
    MARKETING = "marketing"
    SOFTWARE = "software"
    PROFESSIONAL_FEES = "professional_fees"
    GOVERNMENT_FEES = "government_fees"
    BANK_CHARGES = "bank_charges"
    ENTERTAINMENT = "entertainment"
    OTHER = "other"


class VatTreatment(StrEnum):
    RECOVERABLE = "recoverable"
    BLOCKED = "blocked"
    REVERSE_CHARGE = "reverse_charge"
