import datetime as dt
from uuid import UUID

from dirhami.domain.enums import PaymentMethod
from dirhami.fields import CalendarDate, Description, OptionalName, PositiveFils
from dirhami.schemas import InputModel, Record


class IssuePaymentInput(InputModel):
    """A payment whose invoice is given by the request that carries it."""

    id: UUID
    amount_fils: PositiveFils
    date: CalendarDate
    method: PaymentMethod
    reference: OptionalName = None


class PaymentInput(IssuePaymentInput):
    invoice_id: UUID


class ReversalInput(InputModel):
    date: CalendarDate
    reason: Description


class Payment(Record):
    """A payment and its receipt. paidToDateFils and balanceAfterFils are as of this payment."""

    invoice_id: UUID
    amount_fils: int
    date: dt.date
    method: PaymentMethod
    reference: str | None
    receipt_number: str
    paid_to_date_fils: int
    balance_after_fils: int
    reversed_on: dt.date | None
    reversal_reason: str | None
    created_at: dt.datetime
