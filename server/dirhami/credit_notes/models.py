import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dirhami.credit_notes.schemas import CreditNoteLine
from dirhami.database.base import RecordRow, index_change_seq, reference_record
from dirhami.database.encrypted import Encrypted
from dirhami.domain.enums import CreditReason, PaymentMethod
from dirhami.invoices.amounts import VAT_RETURN_COLUMN_NAMES, SaleAmounts, constrain_sale_amounts


class CreditNoteRow(SaleAmounts, RecordRow):
    """Amounts are positive; vat_registered and seller_emirate are those of the invoice.

    A trigger rejects any change to the number, date and amounts.
    """

    __tablename__ = "credit_notes"
    __table_args__ = (
        index_change_seq(),
        *reference_record("invoice_id", "invoices"),
        *reference_record("vat_return_id", "vat_returns"),
        *constrain_sale_amounts(),
        UniqueConstraint("user_id", "number"),
        CheckConstraint(
            "total_fils > 0 AND value_after_fils >= 0"
            " AND value_after_fils = value_before_fils - total_fils",
            name="value",
        ),
        CheckConstraint(
            "refund_fils BETWEEN 0 AND total_fils AND (refund_fils = 0) = (refund_method IS NULL)",
            name="refund",
        ),
        Index(
            "ix_credit_notes_totals",
            "user_id",
            "date",
            postgresql_include=[
                "subtotal_fils",
                "total_fils",
                "vat_registered",
                *VAT_RETURN_COLUMN_NAMES,
                "vat_return_id",
            ],
        ),
    )

    invoice_id: Mapped[UUID]
    number: Mapped[str]
    date: Mapped[dt.date]
    reason: Mapped[CreditReason]
    note: Mapped[str | None] = mapped_column(Encrypted())
    lines: Mapped[list[CreditNoteLine]] = mapped_column(Encrypted(list[CreditNoteLine]))
    value_before_fils: Mapped[int]
    value_after_fils: Mapped[int]
    refund_fils: Mapped[int]
    refund_method: Mapped[PaymentMethod | None]
    vat_return_id: Mapped[UUID | None]
    created_at: Mapped[dt.datetime]
