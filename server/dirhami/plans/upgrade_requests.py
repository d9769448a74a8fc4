"""A purchase without a billing vendor: the operator is emailed, collects payment and grants it."""

import shlex
from uuid import UUID

from dirhami.accounts.models import UserRow
from dirhami.auth.rate_limits import HOUR, count_request
from dirhami.context import AppContext
from dirhami.domain.plan_limits import PLAN_TERMS
from dirhami.mail import Mail, send_mail
from dirhami.plans.enums import BillingPeriod
from dirhami.plans.schemas import UpgradeRequestInput
from dirhami.plans.service import find_pending_request, save_upgrade_request
from dirhami.writes.writer import Writer

HOURLY_REQUEST_LIMIT = 5


async def request_upgrade(context: AppContext, user_id: UUID, body: UpgradeRequestInput) -> None:
    async with context.database.begin() as session:
        pending = await find_pending_request(session, user_id)
        if pending and UpgradeRequestInput.model_validate(pending, from_attributes=True) == body:
            return
        await count_request(
            session, context, "plan requests", str(user_id), HOURLY_REQUEST_LIMIT, HOUR
        )
        user = await session.get_one(UserRow, user_id)
    # The email goes first, so that the app never shows a request that the operator did not get.
    mail = build_request_mail(context.settings.operator_email, user, body)
    await send_mail(context.services.mail_sender, mail)
    await Writer(context, user_id).run(save_upgrade_request, body)


def build_request_mail(operator_email: str, user: UserRow, body: UpgradeRequestInput) -> Mail:
    terms = PLAN_TERMS[body.plan_id]
    is_annual = body.billing_period == BillingPeriod.ANNUAL
    dirhams, fils = divmod(terms.annual_price_fils if is_annual else terms.monthly_price_fils, 100)
    # An email address may contain shell metacharacters or start with a hyphen.
    command = shlex.join(["dirhami", "set-plan", "--", user.email, body.plan_id])
    return Mail(
        to=operator_email,
        subject=f"Dirhami plan request: {body.plan_id}, {body.billing_period}",
        text=(
            f"Account: {user.email}\n"
            f"Current plan: {user.plan_id} ({user.plan_status})\n"
            f"Requested plan: {body.plan_id}, {body.billing_period}, AED {dirhams}.{fils:02d}\n\n"
            f"Arrange payment with the account's owner, then run:\n\n{command}\n"
        ),
    )
