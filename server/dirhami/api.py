"""The HTTP routes of the API, independent of settings and services."""

from fastapi import FastAPI

from dirhami.accounts.router import router as accounts_router
from dirhami.auth.router import router as auth_router
from dirhami.businesses.router import router as businesses_router
from dirhami.changes.router import router as changes_router
from dirhami.credit_notes.router import router as credit_notes_router
from dirhami.customers.router import router as customers_router
from dirhami.errors import ErrorBody
from dirhami.expenses.router import router as expenses_router
from dirhami.exports.router import router as exports_router
from dirhami.health.router import router as health_router
from dirhami.invoices.router import router as invoices_router
from dirhami.items.router import router as items_router
from dirhami.media.router import router as media_router
from dirhami.payments.router import router as payments_router
from dirhami.plans.router import router as plans_router
from dirhami.reports.router import router as reports_router
from dirhami.suppliers.router import router as suppliers_router
from dirhami.vat_returns.router import router as vat_returns_router
from dirhami.web.lifespan import run_lifespan

# A request is matched against each route in order, so the most frequent come first.
ROUTERS = [
    health_router,
    invoices_router,
    payments_router,
    changes_router,
    auth_router,
    accounts_router,
    plans_router,
    businesses_router,
    customers_router,
    items_router,
    suppliers_router,
    credit_notes_router,
    expenses_router,
    vat_returns_router,
    media_router,
    exports_router,
    reports_router,
]


def create_api() -> FastAPI:
    api = FastAPI(
        title="Dirhami API",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        # An empty id gets a 404 with an ErrorBody, not a redirect to another route.
        redirect_slashes=False,
        # FastAPI would otherwise look for OpenTelemetry providers on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        # A "default" response replaces FastAPI's own 422 schema in the OpenAPI document.
        responses={"default": {"model": ErrorBody, "description": "Error"}},
    )
    for router in ROUTERS:
        api.include_router(router)
    return api
