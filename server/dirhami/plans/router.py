from fastapi import APIRouter

from dirhami.domain.plan_limits import PLAN_TERMS
from dirhami.plans import service, upgrade_requests
from dirhami.plans.enums import PlanFeature
from dirhami.plans.limits import require_feature
from dirhami.plans.schemas import Entitlement, Plan, UpgradeRequestInput
from dirhami.web.dependencies import Context, UserId

router = APIRouter(prefix="/plans", tags=["plans"])


@router.get("", operation_id="plan.list")
async def list_plans(_: UserId) -> list[Plan]:
    return [Plan.model_validate(terms) for terms in PLAN_TERMS.values()]


@router.get("/entitlement", operation_id="plan.getEntitlement")
async def get_entitlement(context: Context, user_id: UserId) -> Entitlement:
    async with context.database.read_snapshot() as session:
        return await service.get_entitlement(session, user_id, context.get_today())


@router.get("/features/{feature}", operation_id="plan.checkFeature", status_code=204)
async def check_feature(feature: PlanFeature, context: Context, user_id: UserId) -> None:
    """Responds with LIMIT unless the plan includes feature. For features that run on the phone."""
    async with context.database.read() as session:
        await require_feature(session, user_id, feature)


@router.put("/upgrade-request", operation_id="plan.requestUpgrade")
async def request_upgrade(
    body: UpgradeRequestInput, context: Context, user_id: UserId
) -> Entitlement:
    """Emails the operator and leaves the plan unchanged. Repeating a request sends nothing."""
    await upgrade_requests.request_upgrade(context, user_id, body)
    return await get_entitlement(context, user_id)
