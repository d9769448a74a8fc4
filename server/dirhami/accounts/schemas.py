from datetime import datetime
from uuid import UUID

from dirhami.plans.enums import PlanId, PlanStatus
from dirhami.schemas import OutputModel


class Account(OutputModel):
    id: UUID
    email: str
    created_at: datetime
    plan_id: PlanId
    plan_status: PlanStatus
    deletion_requested_at: datetime | None
