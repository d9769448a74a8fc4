"""The error body of the API, and the exceptions that services raise to produce it."""

from enum import StrEnum
from typing import ClassVar

from dirhami.schemas import OutputModel


class ErrorCode(StrEnum):
    # 400
    INVALID_CODE = "INVALID_CODE"
    EXPIRED_CODE = "EXPIRED_CODE"
    # 401, 403
    UNAUTHENTICATED = "UNAUTHENTICATED"
    ACCOUNT_DELETED = "ACCOUNT_DELETED"
    LIMIT = "LIMIT"
    # 404, 405
    NOT_FOUND = "NOT_FOUND"
    CUSTOMER_NOT_FOUND = "CUSTOMER_NOT_FOUND"
    SUPPLIER_NOT_FOUND = "SUPPLIER_NOT_FOUND"
    METHOD_NOT_ALLOWED = "METHOD_NOT_ALLOWED"
    # 409
    IDEMPOTENCY_KEY_REUSED = "IDEMPOTENCY_KEY_REUSED"
    ID_EXISTS = "ID_EXISTS"
    BUSINESS_REQUIRED = "BUSINESS_REQUIRED"
    FIRST_INVOICE_SEQ_LOCKED = "FIRST_INVOICE_SEQ_LOCKED"
    EPOCH_NOT_ROTATED = "EPOCH_NOT_ROTATED"
    DATABASE_RESTORED = "DATABASE_RESTORED"
    CUSTOMER_HAS_INVOICES = "CUSTOMER_HAS_INVOICES"
    INVOICE_ALREADY_ISSUED = "INVOICE_ALREADY_ISSUED"
    INVOICE_NOT_ISSUED = "INVOICE_NOT_ISSUED"
    INVOICE_VOID = "INVOICE_VOID"
    INVOICE_HAS_PAYMENTS = "INVOICE_HAS_PAYMENTS"
    INVOICE_HAS_CREDIT_NOTES = "INVOICE_HAS_CREDIT_NOTES"
    INVOICE_FULLY_CREDITED = "INVOICE_FULLY_CREDITED"
    IN_FILED_VAT_RETURN = "IN_FILED_VAT_RETURN"
    VAT_PERIOD_MISMATCH = "VAT_PERIOD_MISMATCH"
    VAT_PERIOD_NOT_ENDED = "VAT_PERIOD_NOT_ENDED"
    EARLIER_VAT_RETURN_UNFILED = "EARLIER_VAT_RETURN_UNFILED"
    VAT_RETURN_CHANGED = "VAT_RETURN_CHANGED"
    VAT_RETURN_NOT_LATEST = "VAT_RETURN_NOT_LATEST"
    TOTAL_MISMATCH = "TOTAL_MISMATCH"
    PAYMENT_ALREADY_REVERSED = "PAYMENT_ALREADY_REVERSED"
    # 413
    PAYLOAD_TOO_LARGE = "PAYLOAD_TOO_LARGE"
    # 422
    VALIDATION = "VALIDATION"
    DATE_IN_FUTURE = "DATE_IN_FUTURE"
    DATE_TOO_EARLY = "DATE_TOO_EARLY"
    TOTAL_NOT_POSITIVE = "TOTAL_NOT_POSITIVE"
    TOTAL_TOO_LARGE = "TOTAL_TOO_LARGE"
    DISCOUNT_EXCEEDS_AMOUNT = "DISCOUNT_EXCEEDS_AMOUNT"
    FULL_FORMAT_REQUIRED = "FULL_FORMAT_REQUIRED"
    CUSTOMER_REQUIRED = "CUSTOMER_REQUIRED"
    CUSTOMER_ADDRESS_REQUIRED = "CUSTOMER_ADDRESS_REQUIRED"
    AMOUNT_EXCEEDS_BALANCE = "AMOUNT_EXCEEDS_BALANCE"
    CREDIT_EXCEEDS_LINE = "CREDIT_EXCEEDS_LINE"
    REFUND_METHOD_REQUIRED = "REFUND_METHOD_REQUIRED"
    INVALID_IMAGE = "INVALID_IMAGE"
    # 429, 500, 503
    RATE_LIMITED = "RATE_LIMITED"
    INTERNAL = "INTERNAL"
    UNAVAILABLE = "UNAVAILABLE"
    MAIL_UNAVAILABLE = "MAIL_UNAVAILABLE"


class ErrorBody(OutputModel):
    """The app translates code. The keys of fields are input paths, such as lines.0.quantity."""

    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None


class ApiError(Exception):
    """A violated rule. field is the camelCase path of the input that violates it."""

    status_code: ClassVar[int]

    def __init__(self, code: ErrorCode, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.body = ErrorBody(
            code=code, message=message, fields=None if field is None else {field: message}
        )


class SignInCodeError(ApiError):
    status_code = 400


class UnauthenticatedError(ApiError):
    status_code = 401


class PlanLimitError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
