"""The figures of form VAT 201."""

from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date

from sqlalchemy import ColumnElement, Executable, cast, func, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.credit_notes.models import CreditNoteRow
from dirhami.domain.enums import Emirate, VatTreatment
from dirhami.expenses.models import ExpenseRow
from dirhami.invoices.models import InvoiceRow
from dirhami.reports.totals import ZERO, sum_fils
from dirhami.vat_returns.schemas import BoxCode, VatReturnBox
from dirhami.vat_returns.scope import CREDIT_NOTES, EXPENSES, INVOICES, Scope, Source

EMIRATE_BOXES = {emirate: BoxCode[emirate.name] for emirate in Emirate}
EXPENSE_BOXES = {
    VatTreatment.RECOVERABLE: (BoxCode.STANDARD_EXPENSES,),
    VatTreatment.REVERSE_CHARGE: (BoxCode.REVERSE_CHARGE_OUTPUT, BoxCode.REVERSE_CHARGE_INPUT),
}
OUTPUT_BOXES = (
    *EMIRATE_BOXES.values(),
    BoxCode.REVERSE_CHARGE_OUTPUT,
    BoxCode.ZERO_RATED,
    BoxCode.EXEMPT,
)
INPUT_BOXES = (BoxCode.STANDARD_EXPENSES, BoxCode.REVERSE_CHARGE_INPUT)

SALE_SOURCES: tuple[tuple[Source, type[InvoiceRow | CreditNoteRow], int], ...] = (
    (INVOICES, InvoiceRow, 1),
    (CREDIT_NOTES, CreditNoteRow, -1),
)

MatchDocuments = Callable[[Source], ColumnElement[bool]]


NO_TREATMENT = cast(null(), ExpenseRow.vat_treatment.type)


@dataclass(frozen=True)
class DocumentSums:
    """The sales of one emirate, or the expenses of one treatment. Credit notes are negative."""

    emirate: Emirate | None
    treatment: VatTreatment | None
    is_late: bool
    document_count: int
    standard_net_fils: int
    vat_fils: int
    zero_net_fils: int
    exempt_net_fils: int

    def get_box_codes(self) -> tuple[BoxCode, ...]:
        """Return the boxes that take standard_net_fils and vat_fils."""
        if self.treatment is not None:
            return EXPENSE_BOXES[self.treatment]
        if self.emirate is None:
            raise ValueError("a VAT-registered sale has no seller_emirate")
        return (EMIRATE_BOXES[self.emirate],)


def get_box_vat(boxes: list[VatReturnBox], code: BoxCode) -> int:
    return next(box.vat_fils for box in boxes if box.code == code)


def select_sums(match_documents: MatchDocuments, start_date: date) -> Executable:
    """One row for each emirate or expense treatment, and for each side of start_date."""
    queries = []
    for source, model, sign in SALE_SOURCES:
        is_late = (source.return_date < start_date).label("is_late")
        sums = (
            sum_fils(model.standard_net_fils),
            sum_fils(model.vat_fils),
            sum_fils(model.zero_net_fils),
            sum_fils(model.exempt_net_fils),
        )
        queries.append(
            select(model.seller_emirate, NO_TREATMENT, is_late, func.count())
            .add_columns(*(total * sign for total in sums))
            .where(match_documents(source))
            .group_by(model.seller_emirate, is_late)
        )
    is_late = (ExpenseRow.date < start_date).label("is_late")
    queries.append(
        select(null(), ExpenseRow.vat_treatment, is_late, func.count())
        .add_columns(sum_fils(ExpenseRow.net_fils), sum_fils(ExpenseRow.vat_fils), ZERO, ZERO)
        .where(match_documents(EXPENSES))
        .group_by(ExpenseRow.vat_treatment, is_late)
    )
    return union_all(*queries)


async def read_sums(
    session: AsyncSession, match_documents: MatchDocuments, start_date: date
) -> list[DocumentSums]:
    rows = await session.execute(select_sums(match_documents, start_date))
    return [DocumentSums(*row) for row in rows]


async def calculate_boxes(session: AsyncSession, scope: Scope) -> list[VatReturnBox]:
    return build_boxes(await read_sums(session, scope.match_documents, scope.period.start_date))


def build_boxes(groups: Iterable[DocumentSums]) -> list[VatReturnBox]:
    """Return all boxes in the form's order."""
    amounts: Counter[BoxCode] = Counter()
    vat: Counter[BoxCode] = Counter()
    for group in groups:
        for code in group.get_box_codes():
            amounts[code] += group.standard_net_fils
            vat[code] += group.vat_fils
        amounts[BoxCode.ZERO_RATED] += group.zero_net_fils
        amounts[BoxCode.EXEMPT] += group.exempt_net_fils

    for column in (amounts, vat):
        column[BoxCode.OUTPUT_TOTAL] = sum(column[code] for code in OUTPUT_BOXES)
        column[BoxCode.INPUT_TOTAL] = sum(column[code] for code in INPUT_BOXES)
    vat[BoxCode.VAT_DUE] = vat[BoxCode.OUTPUT_TOTAL]
    vat[BoxCode.VAT_RECOVERABLE] = vat[BoxCode.INPUT_TOTAL]
    vat[BoxCode.NET_PAYABLE] = vat[BoxCode.VAT_DUE] - vat[BoxCode.VAT_RECOVERABLE]
    return [
        VatReturnBox(code=code, amount_fils=amounts[code], vat_fils=vat[code]) for code in BoxCode
    ]
