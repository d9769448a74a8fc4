"""The documents behind a figure, latest first, in keyset-paginated pages."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from operator import itemgetter
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, null, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.credit_notes.models import CreditNoteRow
from dirhami.errors import ErrorCode, InvalidInputError
from dirhami.expenses.models import ExpenseRow
from dirhami.invoices.models import InvoiceRow
from dirhami.invoices.schemas import CustomerSnapshot
from dirhami.reports.schemas import (
    PageQuery,
    ReportDocument,
    ReportDocumentPage,
    ReportDocumentType,
)
from dirhami.reports.totals import sum_fils

DocumentModel = type[InvoiceRow | CreditNoteRow | ExpenseRow]
# A document's date, creation time and id. A cursor is the JSON of a page's last key.
SortKey = tuple[dt.date, dt.datetime, UUID]
# The driver overflows when it converts an instant at either end of the calendar to UTC.
CreationTime = Annotated[
    AwareDatetime,
    Field(ge=dt.datetime(1970, 1, 1, tzinfo=dt.UTC), le=dt.datetime(9999, 1, 1, tzinfo=dt.UTC)),
]
cursor_adapter: TypeAdapter[SortKey] = TypeAdapter(tuple[dt.date, CreationTime, UUID])

DOCUMENT_TYPES: dict[DocumentModel, ReportDocumentType] = {
    InvoiceRow: ReportDocumentType.INVOICE,
    CreditNoteRow: ReportDocumentType.CREDIT_NOTE,
    ExpenseRow: ReportDocumentType.EXPENSE,
}
CREDITED_CUSTOMER = (
    select(InvoiceRow.customer_snapshot)
    .where(InvoiceRow.user_id == CreditNoteRow.user_id, InvoiceRow.id == CreditNoteRow.invoice_id)
    .scalar_subquery()
)
# The number, the customer snapshot or supplier name, and the category.
DESCRIPTION_COLUMNS: dict[DocumentModel, list[SQLColumnExpression[Any]]] = {
    InvoiceRow: [InvoiceRow.number, InvoiceRow.customer_snapshot, null()],
    CreditNoteRow: [CreditNoteRow.number, CREDITED_CUSTOMER, null()],
    ExpenseRow: [ExpenseRow.supplier_invoice_number, ExpenseRow.supplier_name, ExpenseRow.category],
}


@dataclass(frozen=True)
class Selection:
    """The rows of model that match condition, which must restrict them to one user.

    sort_prefix has the columns that precede date in the index and have one value in all rows.
    PostgreSQL reads an index in order past "column = value", but not past "column IS NULL".
    """

    model: DocumentModel
    date: SQLColumnExpression[dt.date]
    amount_fils: SQLColumnExpression[int]
    condition: ColumnElement[bool]
    includes_zero_amounts: bool = False
    sort_prefix: tuple[SQLColumnExpression[Any], ...] = ()

    def match_rows(self) -> ColumnElement[bool]:
        if self.includes_zero_amounts:
            return self.condition
        return and_(self.condition, self.amount_fils != 0)


async def list_documents(
    session: AsyncSession, selections: Sequence[Selection], page: PageQuery
) -> ReportDocumentPage:
    """Omit documents whose amount is zero. The rows add up to the total only in a snapshot."""
    cursor = None if page.cursor is None else parse_cursor(page.cursor)
    total_fils = document_count = 0
    entries: list[tuple[SortKey, ReportDocument]] = []
    for selection in selections:
        totals = select(sum_fils(selection.amount_fils), func.count()).where(selection.match_rows())
        amount_fils, row_count = (await session.execute(totals)).one()
        total_fils += amount_fils
        document_count += row_count
        if row_count > 0:
            # The extra row shows whether another page follows.
            entries += await read_entries(session, selection, cursor, page.limit + 1)

    page_entries = sorted(entries, key=itemgetter(0), reverse=True)[: page.limit]
    has_more = len(entries) > page.limit
    return ReportDocumentPage(
        total_fils=total_fils,
        document_count=document_count,
        documents=[document for _, document in page_entries],
        next_cursor=cursor_adapter.dump_json(page_entries[-1][0]).decode() if has_more else None,
    )


def parse_cursor(cursor: str) -> SortKey:
    try:
        return cursor_adapter.validate_json(cursor)
    except ValidationError as error:
        message = "cursor must be the next_cursor of a page"
        raise InvalidInputError(ErrorCode.VALIDATION, message, field="cursor") from error


async def read_entries(
    session: AsyncSession, selection: Selection, cursor: SortKey | None, row_count: int
) -> list[tuple[SortKey, ReportDocument]]:
    model = selection.model
    sort_columns = (selection.date, model.created_at, model.id)
    statement = (
        select(*sort_columns, selection.amount_fils, *DESCRIPTION_COLUMNS[model])
        .where(selection.match_rows())
        .order_by(*(column.desc() for column in (*selection.sort_prefix, *sort_columns)))
        .limit(row_count)
    )
    if cursor is not None:
        statement = statement.where(tuple_(*sort_columns) < cursor)

    rows = await session.execute(statement)
    entries = []
    for date, created_at, document_id, amount_fils, number, party, category in rows:
        document = ReportDocument(
            type=DOCUMENT_TYPES[model],
            id=document_id,
            number=number,
            date=date,
            party_name=party.name if isinstance(party, CustomerSnapshot) else party,
            category=category,
            amount_fils=amount_fils,
        )
        entries.append(((date, created_at, document_id), document))
    return entries
