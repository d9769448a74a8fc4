import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import RecordRow, index_change_seq, reference_record
from dirhami.database.encrypted import Encrypted
from dirhami.domain.enums import ExpenseCategory, VatTreatment


class ExpenseRow(RecordRow):
    __tablename__ = "expenses"
    __table_args__ = (
        index_change_seq(),
        *reference_record("supplier_id", "suppliers"),
        *reference_record("vat_return_id", "vat_returns"),
        Index(
            "ix_expenses_totals",
            "user_id",
            "date",
            postgresql_include=[
                "category",
                "net_fils",
                "vat_fils",
                "vat_treatment",
                "vat_registered",
                "vat_return_id",
            ],
        ),
        CheckConstraint("net_fils >= 0 AND vat_fils >= 0", name="amounts"),
        CheckConstraint("vat_registered OR vat_treatment = 'blocked'", name="vat_treatment"),
    )

    supplier_id: Mapped[UUID | None]
    supplier_name: Mapped[str | None] = mapped_column(Encrypted())
    supplier_invoice_number: Mapped[str | None] = mapped_column(Encrypted())
    date: Mapped[dt.date]
    category: Mapped[ExpenseCategory]
    net_fils: Mapped[int]
    vat_fils: Mapped[int]
    vat_treatment: Mapped[VatTreatment]
    # The business's registration when the expense was entered or its treatment last changed.
    vat_registered: Mapped[bool]
    note: Mapped[str | None] = mapped_column(Encrypted())
    receipt_image_path: Mapped[str | None]
    vat_return_id: Mapped[UUID | None]
    created_at: Mapped[dt.datetime]
