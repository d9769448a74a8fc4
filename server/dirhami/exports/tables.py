"""The accountant's tables. Summing an amount column must count only the documents that stand.

Drafts, void invoices and reversed receipts therefore have zero there, and their own amount in a
separate column. Credit notes are negative.
"""

import re
from collections.abc import Iterator
from datetime import date
from functools import partial
from typing import Any, NamedTuple

from dirhami.customers.models import CustomerRow
from dirhami.domain.invoice_rules import derive_invoice_status
from dirhami.exports import queries
from dirhami.exports.columns import Column, ColumnKind, Table
from dirhami.exports.request import ExportRequest
from dirhami.exports.zip_writer import IMAGE_EXTENSIONS
from dirhami.items.models import ItemRow
from dirhami.suppliers.models import SupplierRow

TEXT, CODE, CHOICE = ColumnKind.TEXT, ColumnKind.CODE, ColumnKind.CHOICE
BOOLEAN, DATE = ColumnKind.BOOLEAN, ColumnKind.DATE
NUMBER, MONEY = ColumnKind.NUMBER, ColumnKind.MONEY

MAX_PHOTO_LABEL_LENGTH = 40


class DocumentLine(NamedTuple):
    document: Any
    line: Any


def list_lines(document: Any) -> Iterator[DocumentLine]:
    return (DocumentLine(document, line) for line in document.lines)


def get_invoice_reference(invoice: Any) -> str:
    return str(invoice.number or f"Draft {invoice.id.hex[:8]}")


def is_reported(invoice: Any) -> bool:
    return invoice.issued_at is not None and invoice.voided_at is None


def get_reported_fils(invoice: Any, fils: int) -> int:
    return fils if is_reported(invoice) else 0


def get_customer_field(row: Any, name: str) -> str | None:
    return getattr(row.customer_snapshot, name) if row.customer_snapshot else None


def get_expense_reference(expense: Any) -> str:
    return f"EXP-{expense.row_number:05d}"


def get_photo_path(expense: Any) -> str | None:
    if expense.media_id is None:
        return None
    words = re.findall(r"[^\W_]+", expense.supplier_name or expense.category)
    label = "-".join(words)[:MAX_PHOTO_LABEL_LENGTH].rstrip("-") or expense.category
    extension = IMAGE_EXTENSIONS[expense.content_type]
    return f"receipt-photos/{get_expense_reference(expense)}_{expense.date}_{label}.{extension}"


def build_reported_column(title: str, field_name: str) -> Column:
    return Column(title, MONEY, lambda row: get_reported_fils(row, getattr(row, field_name)))


def build_invoice_columns(today: date) -> list[Column]:
    return [
        Column("Invoice", CODE, get_invoice_reference),
        Column("Status", CHOICE, partial(derive_invoice_status, today=today)),
        Column("Format", CHOICE, lambda row: row.format),
        Column("Issue date", DATE, lambda row: row.issue_date),
        Column("Supply date", DATE, lambda row: row.supply_date),
        Column("Due date", DATE, lambda row: row.due_date),
        Column(
            "Customer",
            TEXT,
            lambda row: get_customer_field(row, "name") or row.current_customer_name,
        ),
        Column("Customer TRN", CODE, lambda row: get_customer_field(row, "trn")),
        Column("Emirate", CHOICE, lambda row: row.seller_emirate),
        Column("VAT registered", BOOLEAN, lambda row: row.vat_registered),
        build_reported_column("Net", "subtotal_fils"),
        build_reported_column("VAT", "vat_fils"),
        build_reported_column("Total", "total_fils"),
        Column("Paid", MONEY, lambda row: row.paid_fils),
        Column("Credited", MONEY, lambda row: row.credited_fils),
        Column("Refunded", MONEY, lambda row: row.refunded_fils),
        Column("Balance", MONEY, lambda row: row.balance_fils),
        Column(
            "Draft or void total", MONEY, lambda row: None if is_reported(row) else row.total_fils
        ),
        Column("Notes", TEXT, lambda row: row.notes),
    ]


def build_invoice_line_columns(today: date) -> list[Column]:
    return [
        Column("Invoice", CODE, lambda row: get_invoice_reference(row.document)),
        Column("Status", CHOICE, lambda row: derive_invoice_status(row.document, today)),
        Column("Issue date", DATE, lambda row: row.document.issue_date),
        Column("Description", TEXT, lambda row: row.line.description),
        Column("Quantity", NUMBER, lambda row: row.line.quantity),
        Column("Unit price", MONEY, lambda row: row.line.unit_price_fils),
        Column("Discount", MONEY, lambda row: row.line.discount_fils),
        Column("Price includes VAT", BOOLEAN, lambda row: row.document.prices_include_vat),
        Column(
            "VAT category",
            CHOICE,
            lambda row: row.line.vat_category if row.document.vat_registered else None,
        ),
        Column("Net", MONEY, lambda row: get_reported_fils(row.document, row.line.line_net_fils)),
        Column("VAT", MONEY, lambda row: get_reported_fils(row.document, row.line.line_vat_fils)),
    ]


RECEIPT_COLUMNS = [
    Column("Receipt", CODE, lambda row: row.receipt_number),
    Column("Date", DATE, lambda row: row.date),
    Column("Invoice", CODE, lambda row: row.invoice_number),
    Column("Customer", TEXT, lambda row: get_customer_field(row, "name")),
    Column("Method", CHOICE, lambda row: row.method),
    Column("Reference", CODE, lambda row: row.reference),
    Column("Amount", MONEY, lambda row: 0 if row.reversed_on else row.amount_fils),
    Column("Reversed amount", MONEY, lambda row: row.amount_fils if row.reversed_on else None),
    Column("Reversed on", DATE, lambda row: row.reversed_on),
    Column("Reversal reason", TEXT, lambda row: row.reversal_reason),
]
CREDIT_NOTE_COLUMNS = [
    Column("Credit note", CODE, lambda row: row.number),
    Column("Date", DATE, lambda row: row.date),
    Column("Invoice", CODE, lambda row: row.invoice_number),
    Column("Customer", TEXT, lambda row: get_customer_field(row, "name")),
    Column("Customer TRN", CODE, lambda row: get_customer_field(row, "trn")),
    Column("Reason", CHOICE, lambda row: row.reason),
    Column("Net", MONEY, lambda row: -row.subtotal_fils),
    Column("VAT", MONEY, lambda row: -row.vat_fils),
    Column("Total", MONEY, lambda row: -row.total_fils),
    Column("Refund", MONEY, lambda row: row.refund_fils),
    Column("Refund method", CHOICE, lambda row: row.refund_method),
    Column("Note", TEXT, lambda row: row.note),
]
CREDIT_NOTE_LINE_COLUMNS = [
    Column("Credit note", CODE, lambda row: row.document.number),
    Column("Date", DATE, lambda row: row.document.date),
    Column("Description", TEXT, lambda row: row.line.description),
    Column("Quantity", NUMBER, lambda row: row.line.quantity),
    Column(
        "VAT category",
        CHOICE,
        lambda row: row.line.vat_category if row.document.vat_registered else None,
    ),
    Column("Net", MONEY, lambda row: -row.line.net_fils),
    Column("VAT", MONEY, lambda row: -row.line.vat_fils),
]
EXPENSE_COLUMNS = [
    Column("Expense", CODE, get_expense_reference),
    Column("Date", DATE, lambda row: row.date),
    Column("Supplier", TEXT, lambda row: row.supplier_name),
    Column("Supplier TRN", CODE, lambda row: row.supplier_trn),
    Column("Supplier invoice", CODE, lambda row: row.supplier_invoice_number),
    Column("Category", CHOICE, lambda row: row.category),
    Column("Net", MONEY, lambda row: row.net_fils),
    Column("VAT", MONEY, lambda row: row.vat_fils),
    Column("VAT treatment", CHOICE, lambda row: row.vat_treatment),
    Column("Note", TEXT, lambda row: row.note),
    Column("Photo", TEXT, get_photo_path),
]
SUPPLIER_COLUMNS = [
    Column("Name", TEXT, lambda row: row.name),
    Column("TRN", CODE, lambda row: row.trn),
    Column("Phone", CODE, lambda row: row.phone),
    Column("Email", TEXT, lambda row: row.email),
]
CUSTOMER_COLUMNS = [
    *SUPPLIER_COLUMNS,
    Column("Address", TEXT, lambda row: row.address),
    Column("Archived", BOOLEAN, lambda row: row.archived),
]
ITEM_COLUMNS = [
    Column("Name", TEXT, lambda row: row.name),
    Column("Description", TEXT, lambda row: row.description),
    Column("Unit price", MONEY, lambda row: row.unit_price_fils),
    Column("Price includes VAT", BOOLEAN, lambda row: row.prices_include_vat),
    Column("VAT category", CHOICE, lambda row: row.vat_category),
]


def build_tables(request: ExportRequest) -> list[Table]:
    invoices = queries.select_invoices(request)
    credit_notes = queries.select_credit_notes(request)
    return [
        Table("Invoices", invoices, build_invoice_columns(request.today)),
        Table("Invoice lines", invoices, build_invoice_line_columns(request.today), list_lines),
        Table("Receipts", queries.select_payments(request), RECEIPT_COLUMNS),
        Table("Credit notes", credit_notes, CREDIT_NOTE_COLUMNS),
        Table("Credit note lines", credit_notes, CREDIT_NOTE_LINE_COLUMNS, list_lines),
        Table("Expenses", queries.select_expenses(request), EXPENSE_COLUMNS),
        Table("Customers", queries.select_records(CustomerRow, request), CUSTOMER_COLUMNS),
        Table("Items", queries.select_records(ItemRow, request), ITEM_COLUMNS),
        Table("Suppliers", queries.select_records(SupplierRow, request), SUPPLIER_COLUMNS),
    ]
