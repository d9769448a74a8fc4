"""Routes that exist only on the development server."""

from fastapi import APIRouter

from dev.server.stand_ins import MailSink
from dirhami.accounts.router import get_account
from dirhami.accounts.schemas import Account
from dirhami.mail import Mail
from dirhami.plans.enums import PlanId, PlanStatus
from dirhami.schemas import InputModel
from dirhami.web.dependencies import Context, UserId
from dirhami.writes.write import Write
from dirhami.writes.writer import Writer


class PlanInput(InputModel):
    plan_id: PlanId
    plan_status: PlanStatus = PlanStatus.ACTIVE


async def apply_plan(write: Write, body: PlanInput) -> None:
    write.user.assign_fields(body)


def create_dev_router(mail_sink: MailSink) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/mail")
    async def list_mails(to: str) -> list[Mail]:
        return mail_sink.list_mails(to)

    @router.post("/plan")
    async def set_plan(body: PlanInput, context: Context, user_id: UserId) -> Account:
        await Writer(context, user_id).run(apply_plan, body)
        return await get_account(context, user_id)

    return router
