from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import RecordRow, index_change_seq
from dirhami.database.encrypted import Encrypted


class CustomerRow(RecordRow):
    __tablename__ = "customers"
    __table_args__ = (index_change_seq(),)

    name: Mapped[str] = mapped_column(Encrypted())
    email: Mapped[str | None] = mapped_column(Encrypted())
    phone: Mapped[str | None] = mapped_column(Encrypted())
    address: Mapped[str | None] = mapped_column(Encrypted())
    trn: Mapped[str | None] = mapped_column(Encrypted())
    archived: Mapped[bool]
    created_at: Mapped[datetime]
