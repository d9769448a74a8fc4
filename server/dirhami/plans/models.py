from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import OwnedRow
from dirhami.plans.enums import BillingPeriod, PlanId


class UsageCounterRow(OwnedRow):
    """What a user created in a month (YYYY-MM) of the server's calendar in Dubai."""

    __tablename__ = "usage_counters"

    month: Mapped[str] = mapped_column(primary_key=True)
    invoices_issued: Mapped[int] = mapped_column(default=0)
    expenses_created: Mapped[int] = mapped_column(default=0)


class UpgradeRequestRow(OwnedRow):
    """A request for a plan. It is pending until resolved_at is set."""

    __tablename__ = "upgrade_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    plan_id: Mapped[PlanId]
    billing_period: Mapped[BillingPeriod]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
