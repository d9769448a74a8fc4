"""The return of one period, as the owner reads it."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.vat_returns.boxes import DocumentSums, build_boxes, get_box_vat, read_sums
from dirhami.vat_returns.periods import describe_filing, describe_unfiled_period
from dirhami.vat_returns.schemas import BoxCode, LateEntryTotals, VatReturnReport
from dirhami.vat_returns.scope import Scope

DISCLOSURE_THRESHOLD_FILS = 1_000_000


async def build_report(session: AsyncSession, scope: Scope, today: date) -> VatReturnReport:
    start_date = scope.period.start_date
    if scope.filing is None:
        groups = await read_sums(session, scope.match_documents, start_date)
        boxes = build_boxes(groups)
        net_payable_fils = get_box_vat(boxes, BoxCode.NET_PAYABLE)
        period = describe_unfiled_period(scope.period, net_payable_fils, today)
    else:
        groups = await read_sums(session, scope.match_late_entries, start_date)
        boxes = scope.filing.boxes
        period = describe_filing(scope.filing)
    late_entries = summarize_late_entries([group for group in groups if group.is_late])
    return VatReturnReport(**dict(period), boxes=boxes, late_entries=late_entries)


def summarize_late_entries(groups: list[DocumentSums]) -> LateEntryTotals:
    boxes = build_boxes(groups)
    output_vat_fils = get_box_vat(boxes, BoxCode.VAT_DUE)
    input_vat_fils = get_box_vat(boxes, BoxCode.VAT_RECOVERABLE)
    # Each side counts by itself too, so that a late expense cannot hide an omitted sale.
    largest_vat_fils = max(
        abs(output_vat_fils), input_vat_fils, abs(output_vat_fils - input_vat_fils)
    )
    return LateEntryTotals(
        document_count=sum(group.document_count for group in groups),
        output_vat_fils=output_vat_fils,
        input_vat_fils=input_vat_fils,
        needs_disclosure=largest_vat_fils > DISCLOSURE_THRESHOLD_FILS,
    )
