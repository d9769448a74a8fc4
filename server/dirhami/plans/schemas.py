from datetime import datetime

from dirhami.plans.enums import BillingPeriod, PlanFeature, PlanId, PlanStatus
from dirhami.schemas import InputModel, OutputModel


class Plan(OutputModel):
    """A null limit is unlimited."""

    id: PlanId
    monthly_price_fils: int
    annual_price_fils: int
    monthly_invoice_limit: int | None
    customer_limit: int | None
    monthly_expense_limit: int | None
    features: list[PlanFeature]


class Usage(OutputModel):
    """invoices and expenses are those of month (YYYY-MM). customers includes archived ones."""

    month: str
    invoices: int
    customers: int
    expenses: int


class UpgradeRequest(OutputModel):
    plan_id: PlanId
    billing_period: BillingPeriod
    created_at: datetime


class UpgradeRequestInput(InputModel):
    plan_id: PlanId
    billing_period: BillingPeriod


class Entitlement(OutputModel):
    """effectivePlan holds the limits in force, which are Free's when planStatus is cancelled."""

    plan_id: PlanId
    plan_status: PlanStatus
    effective_plan: Plan
    usage: Usage
    upgrade_request: UpgradeRequest | None
