from typing import Annotated, Any

from fastapi import APIRouter, Query, Response

from dirhami.exports.request import ExportKind, ExportRequest
from dirhami.exports.response import ExportResponse
from dirhami.exports.schemas import ExportPeriod, ExportSummary
from dirhami.exports.summary import summarize_export
from dirhami.plans.enums import PlanFeature
from dirhami.plans.limits import require_feature
from dirhami.web.dependencies import Context, UserId

router = APIRouter(prefix="/exports", tags=["exports"])

ZIP_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"application/zip": {"schema": {"type": "string", "format": "binary"}}}}
}


@router.get("/archive/summary", operation_id="export.getArchiveSummary")
async def get_archive_summary(context: Context, user_id: UserId) -> ExportSummary:
    request = ExportRequest(ExportKind.ARCHIVE, user_id, ExportPeriod(), context.get_now())
    async with context.database.read() as session:
        return await summarize_export(session, request)


@router.get(
    "/archive", operation_id="export.getArchive", response_class=Response, responses=ZIP_RESPONSES
)
async def get_archive(context: Context, user_id: UserId) -> Response:
    """Streams every record as JSON, and every image. It is free on every plan."""
    request = ExportRequest(ExportKind.ARCHIVE, user_id, ExportPeriod(), context.get_now())
    return ExportResponse(context, request)


@router.get("/accountant/summary", operation_id="export.getAccountantSummary")
async def get_accountant_summary(
    context: Context, user_id: UserId, period: Annotated[ExportPeriod, Query()]
) -> ExportSummary:
    request = ExportRequest(ExportKind.ACCOUNTANT, user_id, period, context.get_now())
    async with context.database.read() as session:
        return await summarize_export(session, request)


@router.get(
    "/accountant",
    operation_id="export.getAccountantExport",
    response_class=Response,
    responses=ZIP_RESPONSES,
)
async def get_accountant_export(
    context: Context, user_id: UserId, period: Annotated[ExportPeriod, Query()]
) -> Response:
    """Streams CSV files, a workbook and receipt photos. It needs the Pro plan."""
    async with context.database.read() as session:
        await require_feature(session, user_id, PlanFeature.CSV_EXPORT)
    request = ExportRequest(ExportKind.ACCOUNTANT, user_id, period, context.get_now())
    return ExportResponse(context, request)
