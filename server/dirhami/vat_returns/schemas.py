from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dirhami.fields import CalendarDate
from dirhami.reports.schemas import PageQuery, PeriodQuery
from dirhami.schemas import InputModel, OutputModel, Record


class BoxCode(StrEnum):
    """The boxes of form VAT 201, in the form's order."""

    ABU_DHABI = "1a"
    DUBAI = "1b"
    SHARJAH = "1c"
    AJMAN = "1d"
    UMM_AL_QUWAIN = "1e"
    RAS_AL_KHAIMAH = "1f"
    FUJAIRAH = "1g"
    TOURIST_REFUNDS = "2"
    REVERSE_CHARGE_OUTPUT = "3"
    ZERO_RATED = "4"
    EXEMPT = "5"
    IMPORTS = "6"
    IMPORT_ADJUSTMENTS = "7"
    OUTPUT_TOTAL = "8"
    STANDARD_EXPENSES = "9"
    REVERSE_CHARGE_INPUT = "10"
    INPUT_TOTAL = "11"
    VAT_DUE = "12"
    VAT_RECOVERABLE = "13"
    NET_PAYABLE = "14"


class BoxColumn(StrEnum):
    AMOUNT = "amount"
    VAT = "vat"


class DifferenceReason(StrEnum):
    """The first two are in the return but not the VAT summary; the others are the reverse."""

    ISSUED_LATER = "issued_later"
    LATE_ENTRY = "late_entry"
    SUPPLIED_EARLIER = "supplied_earlier"
    IN_LATER_RETURN = "in_later_return"


class VatPeriodStatus(StrEnum):
    OPEN = "open"
    DUE = "due"
    LATE = "late"
    FILED = "filed"


class VatReturnBox(OutputModel):
    """A box of form VAT 201. Boxes 12 to 14 have no amount on the form, so it is 0."""

    code: BoxCode
    amount_fils: int
    vat_fils: int


class VatReturn(Record):
    """A return that was marked as filed, with its figures as of then."""

    start_date: date
    end_date: date
    filed_at: datetime
    boxes: list[VatReturnBox]


class VatPeriod(OutputModel):
    start_date: date
    end_date: date
    due_date: date
    status: VatPeriodStatus
    net_payable_fils: int
    vat_return_id: UUID | None
    filed_at: datetime | None


class LateEntryTotals(OutputModel):
    """The documents of a return that are dated before its period. Its boxes include them."""

    document_count: int
    output_vat_fils: int
    input_vat_fils: int
    needs_disclosure: bool


class VatReturnReport(VatPeriod):
    boxes: list[VatReturnBox]
    late_entries: LateEntryTotals


class DifferenceGroup(OutputModel):
    reason: DifferenceReason
    document_count: int
    total_fils: int


class VatDifferences(OutputModel):
    """summaryNetPayableFils plus the totals of the groups is box 14."""

    summary_net_payable_fils: int
    groups: list[DifferenceGroup]


class BoxDocumentsQuery(PeriodQuery, PageQuery):
    box: BoxCode
    column: BoxColumn = BoxColumn.VAT
    late_only: bool = False


class DifferenceDocumentsQuery(PeriodQuery, PageQuery):
    reason: DifferenceReason


class VatReturnBoxInput(InputModel):
    code: BoxCode
    amount_fils: Annotated[int, Field(strict=True)]
    vat_fils: Annotated[int, Field(strict=True)]


class FilingInput(InputModel):
    """expectedBoxes are all the boxes of the return, as the owner saw them."""

    id: UUID
    start_date: CalendarDate
    end_date: CalendarDate
    expected_boxes: Annotated[list[VatReturnBoxInput], Field(max_length=len(BoxCode))]
