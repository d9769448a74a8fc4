from enum import StrEnum


class PlanId(StrEnum):
    FREE = "free"
    STANDARD = "standard"
    PRO = "pro"


class PlanStatus(StrEnum):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELLED = "cancelled"


class BillingPeriod(StrEnum):
    MONTHLY = "monthly"
    ANNUAL = "annual"


class PlanFeature(StrEnum):
    REPORT_EXPORT = "reportExport"
    CSV_EXPORT = "csvExport"
