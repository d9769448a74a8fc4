"""Validated field types of request bodies."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints, WithJsonSchema

from dirhami.domain import input_limits as limits
from dirhami.domain.iban import is_valid_iban, normalize_iban
from dirhami.domain.identifiers import normalize_digits, normalize_identifier
from dirhami.domain.trn import TRN_LENGTH, is_valid_trn, normalize_trn

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
TEMPLATE_COUNT = 6

DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
QUANTITY_PATTERN = re.compile(rf"[0-9]{{1,7}}(\.[0-9]{{1,{limits.QUANTITY_DECIMAL_PLACES}}})?")
MEDIA_PATH_PATTERN = r"^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("text must not contain NUL")
    return text


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def parse_email(text: str) -> str:
    email = validate_email(text, check_deliverability=False).normalized
    # A mail header would decode an RFC 2047 encoded word, such as =?utf-8?q?a?=, to other text.
    if "=?" in email:
        raise ValueError("email must not contain =?")
    return email


def parse_trn(text: str) -> str:
    if not is_valid_trn(text):
        raise ValueError(f"trn must be {TRN_LENGTH} digits")
    return normalize_trn(text)


def parse_iban(text: str) -> str:
    if not is_valid_iban(text):
        raise ValueError("iban has an invalid length or checksum")
    return normalize_iban(text)


def check_date_format(value: object) -> object:
    """Reject the timestamps and date-times that Pydantic would convert to a date."""
    if isinstance(value, date) or (isinstance(value, str) and DATE_PATTERN.fullmatch(value)):
        return value
    raise ValueError("date must have the format YYYY-MM-DD")


def parse_quantity(value: object) -> Decimal:
    """Parse a decimal string and drop its trailing zeros, so that 2.500 prints as 2.5."""
    if not isinstance(value, str | Decimal) or not QUANTITY_PATTERN.fullmatch(str(value)):
        raise ValueError(
            f"quantity must be a decimal string from {limits.MIN_QUANTITY} to "
            f"{limits.MAX_QUANTITY} with at most {limits.QUANTITY_DECIMAL_PLACES} places"
        )
    return Decimal(f"{Decimal(value).normalize():f}")


def constrain_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


WITHOUT_NUL = AfterValidator(reject_nul)
BLANK_AS_NONE = BeforeValidator(convert_blank_to_none)
AS_STRING = WithJsonSchema({"type": "string"})

Name = Annotated[str, constrain_text(limits.MAX_NAME_LENGTH), WITHOUT_NUL]
Address = Annotated[str, constrain_text(limits.MAX_ADDRESS_LENGTH), WITHOUT_NUL]
Description = Annotated[str, constrain_text(limits.MAX_DESCRIPTION_LENGTH), WITHOUT_NUL]
DraftDescription = Annotated[
    str, constrain_text(limits.MAX_DESCRIPTION_LENGTH, min_length=0), WITHOUT_NUL
]
Notes = Annotated[str, constrain_text(limits.MAX_NOTES_LENGTH), WITHOUT_NUL]
InvoicePrefix = Annotated[
    str, constrain_text(limits.MAX_PREFIX_LENGTH), Field(pattern=r"^[\w/-]+$")
]
Email = Annotated[str, constrain_text(limits.MAX_EMAIL_LENGTH), AfterValidator(parse_email)]
SignInCode = Annotated[Name, AfterValidator(normalize_identifier)]
Phone = Annotated[Name, AfterValidator(normalize_digits)]
Trn = Annotated[Name, AfterValidator(parse_trn)]
Iban = Annotated[Name, AfterValidator(parse_iban)]
MediaPath = Annotated[str, Field(pattern=MEDIA_PATH_PATTERN)]

OptionalName = Annotated[Name | None, BLANK_AS_NONE]
OptionalAddress = Annotated[Address | None, BLANK_AS_NONE]
OptionalDescription = Annotated[Description | None, BLANK_AS_NONE]
OptionalNotes = Annotated[Notes | None, BLANK_AS_NONE]
OptionalEmail = Annotated[Email | None, BLANK_AS_NONE]
OptionalPhone = Annotated[Phone | None, BLANK_AS_NONE]
OptionalTrn = Annotated[Trn | None, BLANK_AS_NONE]
OptionalIban = Annotated[Iban | None, BLANK_AS_NONE]
OptionalMediaPath = Annotated[MediaPath | None, BLANK_AS_NONE]

Fils = Annotated[int, Field(strict=True, ge=0, le=limits.MAX_AMOUNT_FILS)]
PositiveFils = Annotated[int, Field(strict=True, ge=1, le=limits.MAX_AMOUNT_FILS)]
TemplateId = Annotated[int, Field(strict=True, ge=1, le=TEMPLATE_COUNT)]
PaymentTermsDays = Annotated[int, Field(strict=True, ge=0, le=limits.MAX_PAYMENT_TERMS_DAYS)]
SequenceNumber = Annotated[int, Field(strict=True, ge=1, le=limits.MAX_SEQUENCE_NUMBER)]
CalendarDate = Annotated[
    date,
    Field(ge=MIN_DATE, le=MAX_DATE),
    BeforeValidator(check_date_format),
    WithJsonSchema({"type": "string", "format": "date"}),
]
Quantity = Annotated[
    Decimal,
    Field(ge=limits.MIN_QUANTITY, le=limits.MAX_QUANTITY),
    BeforeValidator(parse_quantity),
    AS_STRING,
]
DecimalString = Annotated[Decimal, AS_STRING]
