"""The rows behind the accountant's tables, with the names and numbers that they refer to."""

from typing import Any

from sqlalchemy import Select, Uuid, and_, cast, func, select

from dirhami.credit_notes.models import CreditNoteRow
from dirhami.customers.models import CustomerRow
from dirhami.database.base import RecordRow
from dirhami.expenses.models import ExpenseRow
from dirhami.exports.request import ExportRequest
from dirhami.invoices.models import InvoiceRow
from dirhami.media.models import MediaRow
from dirhami.payments.models import PaymentRow
from dirhami.suppliers.models import SupplierRow

Query = Select[*tuple[Any, ...]]

IS_EXPENSE_PHOTO = and_(
    MediaRow.user_id == ExpenseRow.user_id,
    MediaRow.id == cast(func.split_part(ExpenseRow.receipt_image_path, "/", 3), Uuid),
)
INVOICE_REFERENCE = (InvoiceRow.number.label("invoice_number"), InvoiceRow.customer_snapshot)


def select_invoices(request: ExportRequest) -> Query:
    return (
        select(InvoiceRow.__table__, CustomerRow.name.label("current_customer_name"))
        .outerjoin(CustomerRow)
        .where(request.filter_rows(InvoiceRow))
        .order_by(InvoiceRow.issue_date, InvoiceRow.issued_at, InvoiceRow.number, InvoiceRow.id)
    )


def select_payments(request: ExportRequest) -> Query:
    return (
        select(PaymentRow.__table__, *INVOICE_REFERENCE)
        .join_from(PaymentRow, InvoiceRow)
        .where(request.filter_rows(PaymentRow))
        .order_by(PaymentRow.date, PaymentRow.created_at, PaymentRow.receipt_number)
    )


def select_credit_notes(request: ExportRequest) -> Query:
    return (
        select(CreditNoteRow.__table__, *INVOICE_REFERENCE)
        .join_from(CreditNoteRow, InvoiceRow)
        .where(request.filter_rows(CreditNoteRow))
        .order_by(CreditNoteRow.date, CreditNoteRow.created_at, CreditNoteRow.number)
    )


def select_expenses(request: ExportRequest) -> Query:
    """The order is total, so row_number is the same each time that one snapshot runs this."""
    order = (ExpenseRow.date, ExpenseRow.created_at, ExpenseRow.id)
    return (
        select(
            ExpenseRow.__table__,
            func.row_number().over(order_by=order).label("row_number"),
            SupplierRow.trn.label("supplier_trn"),
            MediaRow.id.label("media_id"),
            MediaRow.content_type,
        )
        .outerjoin_from(ExpenseRow, SupplierRow)
        .outerjoin(MediaRow, IS_EXPENSE_PHOTO)
        .where(request.filter_rows(ExpenseRow))
        .order_by(*order)
    )


def select_records(model: type[RecordRow], request: ExportRequest) -> Query:
    """Names are encrypted, so the order is that of the latest change."""
    return select(model.__table__).where(request.filter_rows(model)).order_by(model.change_seq)
