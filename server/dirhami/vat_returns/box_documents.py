"""The documents behind a box, each with its share of the box's figure."""

from collections.abc import Iterator

from sqlalchemy import true

from dirhami.expenses.models import ExpenseRow
from dirhami.reports.documents import Selection
from dirhami.reports.totals import ZERO
from dirhami.vat_returns.boxes import (
    EMIRATE_BOXES,
    EXPENSE_BOXES,
    INPUT_BOXES,
    OUTPUT_BOXES,
    SALE_SOURCES,
    MatchDocuments,
)
from dirhami.vat_returns.schemas import BoxCode, BoxColumn
from dirhami.vat_returns.scope import EXPENSES, SOURCES

SUMMED_BOXES: dict[BoxCode, tuple[BoxCode, ...]] = {
    BoxCode.OUTPUT_TOTAL: OUTPUT_BOXES,
    BoxCode.INPUT_TOTAL: INPUT_BOXES,
    BoxCode.VAT_DUE: OUTPUT_BOXES,
    BoxCode.VAT_RECOVERABLE: INPUT_BOXES,
}


def select_box_documents(
    match_documents: MatchDocuments, code: BoxCode, column: BoxColumn
) -> list[Selection]:
    """Box 14 has every document of the return, including those that add nothing to it."""
    if code == BoxCode.NET_PAYABLE:
        return [
            Selection(
                source.model,
                source.return_date,
                source.net_payable_fils,
                match_documents(source),
                includes_zero_amounts=True,
                sort_prefix=source.sort_prefix,
            )
            for source in SOURCES
        ]
    return [
        *select_sales(match_documents, code, column),
        *select_expenses(match_documents, code, column),
    ]


def select_sales(
    match_documents: MatchDocuments, code: BoxCode, column: BoxColumn
) -> Iterator[Selection]:
    for source, model, sign in SALE_SOURCES:
        # The condition, amount and VAT of each box that has sales.
        shares = {
            **{
                box: (model.seller_emirate == emirate, model.standard_net_fils, model.vat_fils)
                for emirate, box in EMIRATE_BOXES.items()
            },
            BoxCode.ZERO_RATED: (true(), model.zero_net_fils, ZERO),
            BoxCode.EXEMPT: (true(), model.exempt_net_fils, ZERO),
            BoxCode.OUTPUT_TOTAL: (true(), model.subtotal_fils, model.vat_fils),
            BoxCode.VAT_DUE: (true(), model.subtotal_fils, model.vat_fils),
        }
        if code in shares:
            condition, amount_fils, vat_fils = shares[code]
            fils = vat_fils if column == BoxColumn.VAT else amount_fils
            yield Selection(
                model,
                source.return_date,
                fils * sign,
                match_documents(source) & condition,
                sort_prefix=source.sort_prefix,
            )


def select_expenses(
    match_documents: MatchDocuments, code: BoxCode, column: BoxColumn
) -> Iterator[Selection]:
    codes = set(SUMMED_BOXES.get(code, (code,)))
    fils = ExpenseRow.vat_fils if column == BoxColumn.VAT else ExpenseRow.net_fils
    for treatment, treatment_codes in EXPENSE_BOXES.items():
        if codes.intersection(treatment_codes):
            condition = match_documents(EXPENSES) & (ExpenseRow.vat_treatment == treatment)
            yield Selection(ExpenseRow, ExpenseRow.date, fils, condition)
