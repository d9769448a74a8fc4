"""Enforcement of plan limits. Under the user's lock, no concurrent write can pass a check twice."""

from functools import cache
from uuid import UUID

from sqlalchemy import Executable, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dirhami.accounts.models import UserRow
from dirhami.customers.models import CustomerRow
from dirhami.domain.plan_limits import PlanTerms, format_usage_month, get_effective_terms
from dirhami.errors import ErrorCode, PlanLimitError
from dirhami.plans.enums import PlanFeature
from dirhami.plans.models import UsageCounterRow
from dirhami.writes.write import Write


def get_user_terms(user: UserRow) -> PlanTerms:
    return get_effective_terms(user.plan_id, user.plan_status)


async def require_feature(session: AsyncSession, user_id: UUID, feature: PlanFeature) -> None:
    terms = get_user_terms(await session.get_one(UserRow, user_id))
    if feature not in terms.features:
        raise PlanLimitError(ErrorCode.LIMIT, f"plan_id={terms.id} excludes feature={feature}")


async def count_issued_invoice(write: Write) -> None:
    limit = get_user_terms(write.user).monthly_invoice_limit
    await increment_usage(write, UsageCounterRow.invoices_issued, limit)


async def count_created_expense(write: Write) -> None:
    limit = get_user_terms(write.user).monthly_expense_limit
    await increment_usage(write, UsageCounterRow.expenses_created, limit)


async def check_customer_limit(write: Write) -> None:
    limit = get_user_terms(write.user).customer_limit
    if limit is not None:
        check_limit("customers", await count_customers(write.session, write.user.id) + 1, limit)


async def count_customers(session: AsyncSession, user_id: UUID) -> int:
    """Archived customers count, because restoring one is an edit and edits are never limited."""
    query = select(func.count()).where(CustomerRow.user_id == user_id)
    return (await session.scalars(query)).one()


@cache
def build_increment_statement(counter_name: str) -> Executable:
    counter = UsageCounterRow.__table__.c[counter_name]
    return (
        insert(UsageCounterRow)
        .on_conflict_do_update(
            index_elements=[UsageCounterRow.user_id, UsageCounterRow.month],
            set_={counter_name: counter + 1},
        )
        .returning(counter)
    )


async def increment_usage(
    write: Write, counter: InstrumentedAttribute[int], limit: int | None
) -> None:
    """Add 1 to this month's counter. Exceeding limit raises, which rolls the increment back."""
    values = {"user_id": write.user.id, "month": format_usage_month(write.today), counter.key: 1}
    counts = await write.connection.scalars(build_increment_statement(counter.key), values)
    check_limit(counter.key, counts.one(), limit)


def check_limit(name: str, count: int, limit: int | None) -> None:
    if limit is not None and count > limit:
        raise PlanLimitError(ErrorCode.LIMIT, f"{name}={count} exceeds limit={limit}")
