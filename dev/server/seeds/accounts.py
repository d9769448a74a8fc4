"""The test logins."""

import asyncio
from collections.abc import Callable

from sqlalchemy import delete

from dev.server.seeds.consultant import schedule_consultant
from dev.server.seeds.salon import schedule_salon
from dev.server.seeds.seeder import Seeder
from dev.server.seeds.small_accounts import schedule_at_limit, schedule_empty, schedule_without_vat
from dirhami.accounts.models import UserRow
from dirhami.accounts.service import find_user, get_or_create_user
from dirhami.context import AppContext, create_context
from dirhami.plans.enums import PlanId
from dirhami.services import Services
from dirhami.settings import Settings

SEEDS: dict[str, tuple[PlanId, Callable[[Seeder], None]]] = {
    "empty@example.com": (PlanId.FREE, schedule_empty),
    "consultant@example.com": (PlanId.PRO, schedule_consultant),
    "salon@example.com": (PlanId.STANDARD, schedule_salon),
    "limit@example.com": (PlanId.FREE, schedule_at_limit),
    "novat@example.com": (PlanId.FREE, schedule_without_vat),
}


async def seed_accounts(settings: Settings, services: Services) -> None:
    context = create_context(settings, services)
    try:
        await asyncio.gather(*(seed_account(context, email) for email in SEEDS))
    finally:
        await context.database.close()


async def seed_account(context: AppContext, email: str) -> None:
    """Create the account with its records, unless it exists."""
    plan_id, schedule_records = SEEDS[email]
    async with context.database.begin() as session:
        if await find_user(session, context, email) is not None:
            return
        user = await get_or_create_user(session, context, email)
        user.plan_id = plan_id
    try:
        seeder = Seeder(context, user.id)
        schedule_records(seeder)
        await seeder.run()
    except Exception:
        # The next start would take a partly seeded account for a complete one.
        async with context.database.begin() as session:
            await session.execute(delete(UserRow).where(UserRow.id == user.id))
        raise
