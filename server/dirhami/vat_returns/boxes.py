"""The figures of form VAT 201."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.credit_notes.models import CreditNoteRow
from dirhami.domain.enums import Emirate, VatTreatment
from dirhami.expenses.models import ExpenseRow
from dirhami.invoices.models import InvoiceRow
from dirhami.reports.totals import sum_fils
from dirhami.vat_returns.schemas import BoxCode, VatReturnBox
from dirhami.vat_returns.scope import CREDIT_NOTES, EXPENSES, INVOICES, Source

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


@dataclass(frozen=True)
class Figures:
    document_count: int
    boxes: list[VatReturnBox]


def get_box_vat(boxes: list[VatReturnBox], code: BoxCode) -> int:
    return next(box.vat_fils for box in boxes if box.code == code)


async def calculate_figures(session: AsyncSession, match_documents: MatchDocuments) -> Figures:
    amounts: Counter[BoxCode] = Counter()
    vat: Counter[BoxCode] = Counter()
    document_count = 0
    for source, model, sign in SALE_SOURCES:
        columns = (model.standard_net_fils, model.zero_net_fils, model.exempt_net_fils)
        sales = await session.execute(
            select(model.seller_emirate, func.count(), *map(sum_fils, (*columns, model.vat_fils)))
            .where(match_documents(source))
            .group_by(model.seller_emirate)
        )
        for emirate, row_count, standard_fils, zero_fils, exempt_fils, vat_fils in sales:
            document_count += row_count
            amounts[EMIRATE_BOXES[emirate]] += sign * standard_fils
            vat[EMIRATE_BOXES[emirate]] += sign * vat_fils
            amounts[BoxCode.ZERO_RATED] += sign * zero_fils
            amounts[BoxCode.EXEMPT] += sign * exempt_fils

    sums = (func.count(), sum_fils(ExpenseRow.net_fils), sum_fils(ExpenseRow.vat_fils))
    expenses = await session.execute(
        select(ExpenseRow.vat_treatment, *sums)
        .where(match_documents(EXPENSES))
        .group_by(ExpenseRow.vat_treatment)
    )
    for treatment, row_count, net_fils, vat_fils in expenses:
        document_count += row_count
        for code in EXPENSE_BOXES[treatment]:
            amounts[code] += net_fils
            vat[code] += vat_fils
    return Figures(document_count, build_boxes(amounts, vat))


def build_boxes(amounts: Counter[BoxCode], vat: Counter[BoxCode]) -> list[VatReturnBox]:
    """Fill in the total boxes, and return all boxes in the form's order."""
    for column in (amounts, vat):
        column[BoxCode.OUTPUT_TOTAL] = sum(column[code] for code in OUTPUT_BOXES)
        column[BoxCode.INPUT_TOTAL] = sum(column[code] for code in INPUT_BOXES)
    vat[BoxCode.VAT_DUE] = vat[BoxCode.OUTPUT_TOTAL]
    vat[BoxCode.VAT_RECOVERABLE] = vat[BoxCode.INPUT_TOTAL]
    vat[BoxCode.NET_PAYABLE] = vat[BoxCode.VAT_DUE] - vat[BoxCode.VAT_RECOVERABLE]
    return [
        VatReturnBox(code=code, amount_fils=amounts[code], vat_fils=vat[code]) for code in BoxCode
    ]
