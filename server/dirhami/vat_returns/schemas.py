from datetime import date, datetime

from dirhami.schemas import OutputModel, Record


class VatReturnBox(OutputModel):
    """A box of form VAT 201. code is 1a to 14."""

    code: str
    amount_fils: int
    vat_fils: int


class VatReturn(Record):
    """A return that was marked as filed, with its figures as of then."""

    start_date: date
    end_date: date
    filed_at: datetime
    boxes: list[VatReturnBox]
