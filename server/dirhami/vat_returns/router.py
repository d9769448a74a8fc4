from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dirhami.changes.schemas import ChangeSet
from dirhami.reports.documents import list_documents
from dirhami.reports.schemas import PeriodQuery, ReportDocumentPage
from dirhami.vat_returns import box_documents, differences, filing, periods, report
from dirhami.vat_returns.schemas import (
    BoxDocumentsQuery,
    DifferenceDocumentsQuery,
    FilingInput,
    VatDifferences,
    VatPeriod,
    VatReturnReport,
)
from dirhami.vat_returns.scope import get_scope
from dirhami.web.dependencies import Context, RequestWriter, UserId

router = APIRouter(tags=["vat-returns"])


@router.get("/reports/vat-periods", operation_id="report.listVatPeriods")
async def list_periods(context: Context, user_id: UserId) -> list[VatPeriod]:
    """Lists the VAT periods, oldest first, with no gap and no overlap."""
    async with context.database.read_snapshot() as session:
        return await periods.list_periods(session, user_id, context.get_today())


@router.get("/reports/vat-return", operation_id="report.getVatReturn")
async def get_return(
    context: Context, user_id: UserId, query: Annotated[PeriodQuery, Query()]
) -> VatReturnReport:
    """The dates are those of a filed return, or any range after the latest one."""
    async with context.database.read_snapshot() as session:
        scope = await get_scope(session, user_id, query.period)
        return await report.build_report(session, scope, context.get_today())


@router.get("/reports/vat-return/documents", operation_id="report.listVatBoxDocuments")
async def list_box_documents(
    context: Context, user_id: UserId, query: Annotated[BoxDocumentsQuery, Query()]
) -> ReportDocumentPage:
    """Lists the documents behind a figure. lateOnly keeps those dated before the period."""
    async with context.database.read_snapshot() as session:
        scope = await get_scope(session, user_id, query.period)
        match_documents = scope.match_late_entries if query.late_only else scope.match_documents
        selections = box_documents.select_box_documents(match_documents, query.box, query.column)
        return await list_documents(session, selections, query)


@router.get("/reports/vat-return/differences", operation_id="report.getVatDifferences")
async def get_differences(
    context: Context, user_id: UserId, query: Annotated[PeriodQuery, Query()]
) -> VatDifferences:
    async with context.database.read_snapshot() as session:
        scope = await get_scope(session, user_id, query.period)
        return await differences.summarize_differences(session, scope)


@router.get(
    "/reports/vat-return/differences/documents", operation_id="report.listVatDifferenceDocuments"
)
async def list_difference_documents(
    context: Context, user_id: UserId, query: Annotated[DifferenceDocumentsQuery, Query()]
) -> ReportDocumentPage:
    async with context.database.read_snapshot() as session:
        scope = await get_scope(session, user_id, query.period)
        selections = differences.select_differences(scope, query.reason)
        return await list_documents(session, selections, query)


@router.post("/vat-returns", operation_id="vatReturn.file")
async def file_return(body: FilingInput, writer: RequestWriter) -> ChangeSet:
    """Responds with the return alone. The documents that it links follow in /changes."""
    return await writer.run(filing.file_return, body)


@router.delete("/vat-returns/{id}", operation_id="vatReturn.undoFiling")
async def undo_filing(id: UUID, writer: RequestWriter) -> ChangeSet:
    return await writer.run(filing.undo_filing, id)
