from datetime import date, datetime

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import RecordRow, index_change_seq
from dirhami.database.encrypted import Encrypted
from dirhami.vat_returns.schemas import VatReturnBox


class VatReturnRow(RecordRow):
    """A filed return. Its documents refer to it by their vat_return_id."""

    __tablename__ = "vat_returns"
    __table_args__ = (
        index_change_seq(),
        UniqueConstraint("user_id", "start_date"),
        CheckConstraint("end_date >= start_date", name="period"),
    )

    start_date: Mapped[date]
    end_date: Mapped[date]
    filed_at: Mapped[datetime]
    boxes: Mapped[list[VatReturnBox]] = mapped_column(Encrypted(list[VatReturnBox]))
