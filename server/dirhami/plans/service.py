from datetime import date
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.domain.plan_limits import format_usage_month
from dirhami.plans.enums import PlanId, PlanStatus
from dirhami.plans.limits import count_customers, get_user_terms
from dirhami.plans.models import UpgradeRequestRow, UsageCounterRow
from dirhami.plans.schemas import Entitlement, Plan, UpgradeRequest, UpgradeRequestInput, Usage
from dirhami.writes.write import Write


async def get_entitlement(session: AsyncSession, user_id: UUID, today: date) -> Entitlement:
    user = await session.get_one(UserRow, user_id)
    request = await find_pending_request(session, user_id)
    return Entitlement(
        plan_id=user.plan_id,
        plan_status=user.plan_status,
        effective_plan=Plan.model_validate(get_user_terms(user)),
        usage=await get_usage(session, user_id, today),
        upgrade_request=UpgradeRequest.model_validate(request) if request else None,
    )


async def get_usage(session: AsyncSession, user_id: UUID, today: date) -> Usage:
    month = format_usage_month(today)
    counters = await session.get(UsageCounterRow, (user_id, month))
    return Usage(
        month=month,
        invoices=counters.invoices_issued if counters else 0,
        customers=await count_customers(session, user_id),
        expenses=counters.expenses_created if counters else 0,
    )


async def find_pending_request(session: AsyncSession, user_id: UUID) -> UpgradeRequestRow | None:
    return await session.scalar(
        select(UpgradeRequestRow).where(
            UpgradeRequestRow.user_id == user_id, UpgradeRequestRow.resolved_at.is_(None)
        )
    )


async def resolve_pending_request(write: Write) -> None:
    await write.session.execute(
        update(UpgradeRequestRow)
        .where(UpgradeRequestRow.user_id == write.user.id, UpgradeRequestRow.resolved_at.is_(None))
        .values(resolved_at=write.now)
    )


async def save_upgrade_request(write: Write, body: UpgradeRequestInput) -> None:
    """Replace the pending request, so that a user has at most one."""
    await resolve_pending_request(write)
    request = UpgradeRequestRow(user_id=write.user.id, created_at=write.now)
    request.assign_fields(body)
    write.session.add(request)


async def set_plan(write: Write, plan_id: PlanId, plan_status: PlanStatus) -> None:
    """For the operator only: no route of the API may call it."""
    write.user.plan_id = plan_id
    write.user.plan_status = plan_status
    await resolve_pending_request(write)
