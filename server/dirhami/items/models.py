from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import RecordRow, index_change_seq
from dirhami.database.encrypted import Encrypted
from dirhami.domain.enums import VatCategory


class ItemRow(RecordRow):
    __tablename__ = "items"
    __table_args__ = (index_change_seq(),)

    name: Mapped[str] = mapped_column(Encrypted())
    description: Mapped[str | None] = mapped_column(Encrypted())
    unit_price_fils: Mapped[int]
    vat_category: Mapped[VatCategory]
    prices_include_vat: Mapped[bool]
