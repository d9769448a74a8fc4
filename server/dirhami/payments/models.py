import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import RecordRow, index_change_seq, reference_record
from dirhami.database.encrypted import Encrypted
from dirhami.domain.enums import PaymentMethod


class PaymentRow(RecordRow):
    """A trigger rejects any change to the number, date and amounts."""

    __tablename__ = "payments"
    __table_args__ = (
        index_change_seq(),
        *reference_record("invoice_id", "invoices"),
        UniqueConstraint("user_id", "receipt_number"),
        Index(None, "user_id", "date"),
        CheckConstraint("amount_fils > 0 AND balance_after_fils >= 0", name="amounts"),
        CheckConstraint("(reversed_on IS NULL) = (reversal_reason IS NULL)", name="reversal"),
    )

    invoice_id: Mapped[UUID]
    amount_fils: Mapped[int]
    date: Mapped[dt.date]
    method: Mapped[PaymentMethod]
    reference: Mapped[str | None] = mapped_column(Encrypted())
    receipt_number: Mapped[str]
    paid_to_date_fils: Mapped[int]
    balance_after_fils: Mapped[int]
    reversed_on: Mapped[dt.date | None]
    reversal_reason: Mapped[str | None] = mapped_column(Encrypted())
    created_at: Mapped[dt.datetime]
