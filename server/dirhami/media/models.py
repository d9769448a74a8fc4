from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import OwnedRow


class MediaRow(OwnedRow):
    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    content_type: Mapped[str]
    byte_count: Mapped[int]
    created_at: Mapped[datetime]
