from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import Base
from dirhami.database.encrypted import Encrypted
from dirhami.plans.enums import PlanId, PlanStatus


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(Encrypted())
    email_hash: Mapped[bytes] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    plan_id: Mapped[PlanId] = mapped_column(default=PlanId.FREE)
    plan_status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.ACTIVE)
    deletion_requested_at: Mapped[datetime | None]
    # The sequence number of the user's latest write.
    change_seq: Mapped[int] = mapped_column(default=0)
