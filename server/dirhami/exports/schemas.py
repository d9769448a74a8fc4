from datetime import date
from typing import Self

from pydantic import model_validator

from dirhami.fields import CalendarDate
from dirhami.schemas import InputModel, OutputModel


class ExportPeriod(InputModel):
    """Includes both dates. An omitted date leaves that end open."""

    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        start_date, end_date = self.get_bounds()
        if end_date < start_date:
            raise ValueError(f"end_date={end_date} is before start_date={start_date}")
        return self

    def get_bounds(self) -> tuple[date, date]:
        return self.start_date or date.min, self.end_date or date.max


class ExportSummary(OutputModel):
    """A ZIP is streamed without a length, so progress is measured against estimatedByteCount."""

    invoice_count: int
    receipt_count: int
    credit_note_count: int
    expense_count: int
    customer_count: int
    item_count: int
    supplier_count: int
    image_count: int
    estimated_byte_count: int
