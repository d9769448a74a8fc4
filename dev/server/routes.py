"""Routes that exist only on the development server."""

from fastapi import APIRouter

from dev.server.billing import create_billing_router
from dev.server.stand_ins import MailSink
from dirhami.accounts.router import get_account
from dirhami.accounts.schemas import Account
from dirhami.mail import Mail
from dirhami.plans import service as plans
from dirhami.plans.enums import PlanId, PlanStatus
from dirhami.schemas import InputModel
from dirhami.web.dependencies import Context, UserId
from dirhami.writes.writer import Writer


class PlanInput(InputModel):
    plan_id: PlanId
    plan_status: PlanStatus = PlanStatus.ACTIVE


def create_dev_router(mail_sink: MailSink) -> APIRouter:
    router = APIRouter(prefix="/dev")
    router.include_router(create_billing_router())

    @router.get("/mail")
    async def list_mails(to: str) -> list[Mail]:
        return mail_sink.list_mails(to)

    @router.post("/plan")
    async def set_plan(body: PlanInput, context: Context, user_id: UserId) -> Account:
        await Writer(context, user_id).run(plans.set_plan, body.plan_id, body.plan_status)
        return await get_account(context, user_id)

    return router
