"""Marking a return as filed, and undoing the latest filing."""

from uuid import UUID

from sqlalchemy import func, select, update

from dirhami.domain.periods import Period
from dirhami.errors import ConflictError, ErrorCode
from dirhami.vat_returns.boxes import calculate_boxes
from dirhami.vat_returns.models import VatReturnRow
from dirhami.vat_returns.periods import list_unfiled_periods
from dirhami.vat_returns.schemas import FilingInput, VatReturnBox
from dirhami.vat_returns.scope import SOURCES, Scope, list_filings
from dirhami.writes.write import Write


async def file_return(write: Write, body: FilingInput) -> None:
    await write.check_id_unused(VatReturnRow, body.id)
    scope = await get_fileable_scope(write, Period(body.start_date, body.end_date))
    boxes = await calculate_boxes(write.session, scope)
    if boxes != [VatReturnBox.model_validate(box) for box in body.expected_boxes]:
        raise ConflictError(
            ErrorCode.VAT_RETURN_CHANGED, "the return's boxes differ from expected_boxes"
        )
    await link_documents(write, scope, body.id)
    filing = VatReturnRow(filed_at=write.now, boxes=boxes)
    filing.assign_fields(body, exclude=("expected_boxes",))
    write.save(filing)


async def undo_filing(write: Write, vat_return_id: UUID) -> None:
    filing = await write.find(VatReturnRow, vat_return_id)
    if filing is not None:
        if await write.find_all(VatReturnRow, VatReturnRow.start_date > filing.start_date):
            raise ConflictError(
                ErrorCode.VAT_RETURN_NOT_LATEST,
                f"vat_return_id={vat_return_id} is not the latest filing",
            )
        period = Period(filing.start_date, filing.end_date)
        await link_documents(write, Scope(write.user.id, period, filing), None)
    await write.delete(VatReturnRow, vat_return_id)


async def get_fileable_scope(write: Write, period: Period) -> Scope:
    """Only the oldest unfiled period can be filed, so the filed periods never leave a gap."""
    filings = await list_filings(write.session, write.user.id)
    unfiled_periods = [
        Period(unfiled.start_date, unfiled.end_date)
        for unfiled in await list_unfiled_periods(
            write.session, write.user.id, filings, write.today
        )
    ]
    if period not in unfiled_periods:
        raise ConflictError(
            ErrorCode.VAT_PERIOD_MISMATCH,
            f"start_date={period.start_date} to end_date={period.end_date} "
            "is not an unfiled VAT period",
        )
    if period != unfiled_periods[0]:
        raise ConflictError(
            ErrorCode.EARLIER_VAT_RETURN_UNFILED,
            f"the period with start_date={unfiled_periods[0].start_date} is not filed",
        )
    if period.end_date >= write.today:
        raise ConflictError(
            ErrorCode.VAT_PERIOD_NOT_ENDED,
            f"end_date={period.end_date} is not before today={write.today}",
        )
    return Scope(write.user.id, period, follows_filing=bool(filings))


async def link_documents(write: Write, scope: Scope, vat_return_id: UUID | None) -> None:
    """Set vat_return_id on the documents of scope.

    A page of /changes ends on a whole change_seq, so each document takes one of its own. The
    documents reach the phones in pages of the usual size, and are not in the write's response.
    """
    for source in SOURCES:
        model = source.model
        documents = (
            select(model.id, (func.row_number().over() - 1).label("seq_offset"))
            .where(scope.match_documents(source))
            .subquery()
        )
        updated = (
            update(model)
            .where(model.user_id == write.user.id, model.id == documents.c.id)
            .values(
                vat_return_id=vat_return_id,
                change_seq=documents.c.seq_offset + write.user.change_seq,
            )
            .returning(model.id)
            .cte()
        )
        row_counts = await write.session.scalars(select(func.count()).select_from(updated))
        write.user.change_seq += row_counts.one()
