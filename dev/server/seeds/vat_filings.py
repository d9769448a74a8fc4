"""Filings of the periods whose due date has passed."""

from datetime import timedelta
from uuid import uuid4

from dev.server.seeds.seeder import Seeder
from dirhami.domain.enums import VatCycle
from dirhami.domain.periods import (
    Period,
    get_filing_due_date,
    get_next_vat_period,
    get_vat_period,
)
from dirhami.vat_returns.boxes import calculate_boxes
from dirhami.vat_returns.filing import file_return, get_fileable_scope
from dirhami.vat_returns.schemas import FilingInput
from dirhami.writes.write import Write

FILING_DELAY = timedelta(days=20)


def schedule_filings(seeder: Seeder, cycle: VatCycle | None, first_document_age_days: int) -> None:
    period = get_vat_period(seeder.get_date(first_document_age_days), cycle)
    while get_filing_due_date(period) < seeder.today:
        filing_date = period.end_date + FILING_DELAY
        seeder.schedule((seeder.today - filing_date).days, file_period, period)
        period = get_next_vat_period(period, cycle)


async def file_period(write: Write, period: Period) -> None:
    scope = await get_fileable_scope(write, period)
    boxes = await calculate_boxes(write.session, scope)
    body = FilingInput.model_validate(
        {
            "id": uuid4(),
            "start_date": period.start_date,
            "end_date": period.end_date,
            "expected_boxes": [dict(box) for box in boxes],
        }
    )
    await file_return(write, body)
