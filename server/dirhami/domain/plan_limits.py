"""What each plan costs and allows."""

from dataclasses import dataclass
from datetime import date

from dirhami.plans.enums import PlanFeature, PlanId, PlanStatus


@dataclass(frozen=True)
class PlanTerms:
    """A limit of None is unlimited."""

    id: PlanId
    monthly_price_fils: int
    annual_price_fils: int
    monthly_invoice_limit: int | None = None
    customer_limit: int | None = None
    monthly_expense_limit: int | None = None
    features: tuple[PlanFeature, ...] = ()


PLAN_TERMS = {
    PlanId.FREE: PlanTerms(
        PlanId.FREE,
        monthly_price_fils=0,
        annual_price_fils=0,
        monthly_invoice_limit=10,
        customer_limit=20,
        monthly_expense_limit=20,
    ),
    PlanId.STANDARD: PlanTerms(
        PlanId.STANDARD,
        monthly_price_fils=2_900,
        annual_price_fils=29_000,
        monthly_invoice_limit=100,
        features=(PlanFeature.REPORT_EXPORT,),
    ),
    PlanId.PRO: PlanTerms(
        PlanId.PRO,
        monthly_price_fils=5_900,
        annual_price_fils=59_000,
        features=(PlanFeature.REPORT_EXPORT, PlanFeature.CSV_EXPORT),
    ),
}


def get_effective_terms(plan_id: PlanId, plan_status: PlanStatus) -> PlanTerms:
    """A past_due plan keeps its terms; a cancelled one has those of Free."""
    return PLAN_TERMS[PlanId.FREE if plan_status == PlanStatus.CANCELLED else plan_id]


def format_usage_month(today: date) -> str:
    return f"{today:%Y-%m}"
