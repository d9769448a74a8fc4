"""Unpaid balances by the number of days since their due date."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.invoices.models import InvoiceRow
from dirhami.reports.documents import Selection, list_documents
from dirhami.reports.schemas import (
    AgeingBucket,
    AgeingDocumentsQuery,
    AgeingTotal,
    ReceivablesAgeing,
    ReportDocumentPage,
)
from dirhami.reports.totals import ZERO, sum_fils

MAX_OVERDUE_DAYS = {
    AgeingBucket.NOT_DUE: 0,
    AgeingBucket.DAYS_1_TO_30: 30,
    AgeingBucket.DAYS_31_TO_60: 60,
    AgeingBucket.DAYS_61_TO_90: 90,
}


def select_bucket(today: date) -> ColumnElement[str]:
    return case(
        *(
            (InvoiceRow.due_date >= today - timedelta(days=day_count), bucket.value)
            for bucket, day_count in MAX_OVERDUE_DAYS.items()
        ),
        else_=AgeingBucket.OVER_90_DAYS.value,
    )


def match_unpaid(user_id: UUID) -> ColumnElement[bool]:
    # With a bound parameter for zero, a generic plan could not use the partial index.
    return and_(InvoiceRow.user_id == user_id, InvoiceRow.balance_fils > ZERO)


async def get_ageing(session: AsyncSession, user_id: UUID, today: date) -> ReceivablesAgeing:
    bucket_column = select_bucket(today).label("bucket")
    rows = await session.execute(
        select(bucket_column, sum_fils(InvoiceRow.balance_fils), func.count())
        .where(match_unpaid(user_id))
        .group_by(bucket_column)
    )
    totals = {
        bucket: AgeingTotal(bucket=bucket, amount_fils=0, invoice_count=0)
        for bucket in AgeingBucket
    }
    for bucket, amount_fils, invoice_count in rows:
        totals[AgeingBucket(bucket)].amount_fils = amount_fils
        totals[AgeingBucket(bucket)].invoice_count = invoice_count
    return ReceivablesAgeing(
        as_of_date=today,
        outstanding_fils=sum(total.amount_fils for total in totals.values()),
        buckets=list(totals.values()),
    )


async def list_ageing_documents(
    session: AsyncSession, user_id: UUID, today: date, query: AgeingDocumentsQuery
) -> ReportDocumentPage:
    condition = match_unpaid(user_id)
    if query.bucket is not None:
        condition &= select_bucket(today) == query.bucket.value
    selection = Selection(InvoiceRow, InvoiceRow.due_date, InvoiceRow.balance_fils, condition)
    return await list_documents(session, [selection], query)
