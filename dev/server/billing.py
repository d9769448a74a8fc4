"""The simulated store behind the app's fake BillingService, with a page to control it."""

from enum import StrEnum
from html import escape
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from dirhami.accounts.service import get_user_by_email
from dirhami.plans.enums import PlanStatus
from dirhami.plans.service import set_plan
from dirhami.web.dependencies import Context, UserId
from dirhami.writes.writer import Writer


class PurchaseOutcome(StrEnum):
    GRANTED = "granted"
    REQUESTED = "requested"
    CANCELLED = "cancelled"
    FAILED = "failed"


PAGE = """<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Billing simulator</title>
<style>
  body {{ font: 16px system-ui; max-width: 24rem; margin: auto; padding: 1rem }}
  input, button {{ font: inherit; box-sizing: border-box; width: 100%; padding: 12px }}
  button {{ margin-bottom: 8px }}
</style>
<h1>Billing simulator</h1>
<p role="status">{message}</p>
<form method="post">
  <label>Account <input name="email" type="email" value="{email}" required></label>
  <h2>Subscription</h2>
  <button name="status" value="active">Active</button>
  <button name="status" value="past_due">Past due</button>
  <button name="status" value="cancelled">Cancelled</button>
  <h2>Next purchase</h2>
  <button name="outcome" value="failed">Fails</button>
  <button name="outcome" value="cancelled">Is cancelled by the user</button>
  <button name="outcome" value="requested">Emails the operator, as in production</button>
</form>
"""


def render_page(email: str, message: str = "") -> HTMLResponse:
    return HTMLResponse(PAGE.format(email=escape(email), message=escape(message)))


def create_billing_router() -> APIRouter:
    router = APIRouter(prefix="/billing")
    next_outcomes: dict[UUID, PurchaseOutcome] = {}

    @router.get("")
    async def get_page() -> HTMLResponse:
        return render_page("limit@example.com")

    @router.post("")
    async def simulate_event(
        context: Context,
        email: Annotated[str, Form()],
        status: Annotated[PlanStatus | None, Form()] = None,
        outcome: Annotated[PurchaseOutcome, Form()] = PurchaseOutcome.GRANTED,
    ) -> HTMLResponse:
        user = await get_user_by_email(context, email)
        if status is not None:
            await Writer(context, user.id).run(set_plan, user.plan_id, status)
            return render_page(email, f"The {user.plan_id} plan is now {status}.")
        next_outcomes[user.id] = outcome
        return render_page(email, f"The next purchase ends as {outcome}.")

    @router.post("/purchase")
    async def pop_next_outcome(user_id: UserId) -> PurchaseOutcome:
        return next_outcomes.pop(user_id, PurchaseOutcome.GRANTED)

    return router
