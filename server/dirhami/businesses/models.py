from datetime import date

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import RecordRow
from dirhami.database.encrypted import Encrypted
from dirhami.domain.enums import Emirate, VatCycle


class BusinessRow(RecordRow):
    __tablename__ = "businesses"
    __table_args__ = (
        CheckConstraint("id = user_id", name="one_per_user"),
        CheckConstraint(
            "NOT vat_registered OR (trn IS NOT NULL AND emirate IS NOT NULL)", name="registration"
        ),
        CheckConstraint("next_invoice_seq >= first_invoice_seq", name="invoice_seq"),
    )

    trade_name: Mapped[str] = mapped_column(Encrypted())
    trade_name_arabic: Mapped[str | None] = mapped_column(Encrypted())
    legal_name: Mapped[str | None] = mapped_column(Encrypted())
    address: Mapped[str] = mapped_column(Encrypted())
    emirate: Mapped[Emirate | None]
    phone: Mapped[str | None] = mapped_column(Encrypted())
    email: Mapped[str | None] = mapped_column(Encrypted())
    trn: Mapped[str | None] = mapped_column(Encrypted())
    vat_registered: Mapped[bool]
    logo_path: Mapped[str | None]
    invoice_prefix: Mapped[str]
    first_invoice_seq: Mapped[int]
    next_invoice_seq: Mapped[int]
    next_receipt_seq: Mapped[int]
    next_credit_note_seq: Mapped[int]
    default_template: Mapped[int]
    payment_terms_days: Mapped[int]
    default_notes: Mapped[str | None] = mapped_column(Encrypted())
    prices_include_vat: Mapped[bool]
    bank_name: Mapped[str | None] = mapped_column(Encrypted())
    bank_account_name: Mapped[str | None] = mapped_column(Encrypted())
    iban: Mapped[str | None] = mapped_column(Encrypted())
    vat_cycle: Mapped[VatCycle | None]
    # The day on which vat_registered was turned on. None if it was on from the start.
    vat_registered_on: Mapped[date | None]
