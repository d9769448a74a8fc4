from typing import Annotated

from fastapi import APIRouter, Query

from dirhami.reports import ageing, service
from dirhami.reports.schemas import (
    AgeingDocumentsQuery,
    Dashboard,
    FigureDocumentsQuery,
    PeriodQuery,
    ProfitAndLoss,
    ReceivablesAgeing,
    ReportDocumentPage,
    VatSummary,
)
from dirhami.web.dependencies import Context, UserId

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/dashboard", operation_id="report.getDashboard")
async def get_dashboard(context: Context, user_id: UserId) -> Dashboard:
    async with context.database.read() as session:
        return await service.get_dashboard(session, user_id, context.get_today())


@router.get("/vat-summary", operation_id="report.getVatSummary")
async def get_vat_summary(
    context: Context, user_id: UserId, query: Annotated[PeriodQuery, Query()]
) -> VatSummary:
    async with context.database.read() as session:
        return await service.get_vat_summary(session, user_id, query.period)


@router.get("/profit-and-loss", operation_id="report.getProfitAndLoss")
async def get_profit_and_loss(
    context: Context, user_id: UserId, query: Annotated[PeriodQuery, Query()]
) -> ProfitAndLoss:
    async with context.database.read() as session:
        return await service.get_profit_and_loss(session, user_id, query.period)


@router.get("/documents", operation_id="report.listDocuments")
async def list_documents(
    context: Context, user_id: UserId, query: Annotated[FigureDocumentsQuery, Query()]
) -> ReportDocumentPage:
    """Lists the documents behind a figure. category keeps only the expenses of that category."""
    async with context.database.read_snapshot() as session:
        return await service.list_figure_documents(session, user_id, query)


@router.get("/ageing", operation_id="report.getAgeing")
async def get_ageing(context: Context, user_id: UserId) -> ReceivablesAgeing:
    async with context.database.read() as session:
        return await ageing.get_ageing(session, user_id, context.get_today())


@router.get("/ageing/documents", operation_id="report.listAgeingDocuments")
async def list_ageing_documents(
    context: Context, user_id: UserId, query: Annotated[AgeingDocumentsQuery, Query()]
) -> ReportDocumentPage:
    """Lists unpaid invoices. date is the due date and amountFils the balance."""
    async with context.database.read_snapshot() as session:
        return await ageing.list_ageing_documents(session, user_id, context.get_today(), query)
