from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dirhami.database.base import RecordRow, index_change_seq, reference_record
from dirhami.database.encrypted import Encrypted
from dirhami.domain.enums import InvoiceFormat
from dirhami.invoices.amounts import VAT_RETURN_COLUMN_NAMES, SaleAmounts, constrain_sale_amounts
from dirhami.invoices.schemas import CustomerSnapshot, InvoiceLine, SellerSnapshot

IS_REPORTABLE = "issued_at IS NOT NULL AND voided_at IS NULL"


class InvoiceRow(SaleAmounts, RecordRow):
    """A trigger rejects any change to the number, dates and amounts of an issued invoice."""

    __tablename__ = "invoices"
    __table_args__ = (
        index_change_seq(),
        *reference_record("customer_id", "customers"),
        *reference_record("vat_return_id", "vat_returns"),
        *constrain_sale_amounts(),
        UniqueConstraint("user_id", "number"),
        CheckConstraint("(number IS NULL) = (issued_at IS NULL)", name="number"),
        CheckConstraint(
            "issued_at IS NULL OR (total_fils > 0 AND seller_snapshot IS NOT NULL)", name="issued"
        ),
        CheckConstraint("voided_at IS NULL OR issued_at IS NOT NULL", name="void"),
        CheckConstraint("due_date >= issue_date", name="due_date"),
        CheckConstraint("tax_point_date = LEAST(issue_date, supply_date)", name="tax_point_date"),
        CheckConstraint(
            "LEAST(paid_fils, refunded_fils, balance_fils) >= 0"
            " AND credited_fils BETWEEN refunded_fils AND total_fils",
            name="settlement",
        ),
        CheckConstraint(
            f"CASE WHEN {IS_REPORTABLE}"
            " THEN balance_fils = total_fils - credited_fils - paid_fils + refunded_fils"
            " ELSE GREATEST(balance_fils, paid_fils, credited_fils) = 0 END",
            name="balance",
        ),
        Index(
            "ix_invoices_totals",
            "user_id",
            "issue_date",
            # The last three let the VAT differences be summed from this index alone.
            postgresql_include=[
                "subtotal_fils",
                "vat_fils",
                "total_fils",
                "tax_point_date",
                "vat_registered",
                "vat_return_id",
            ],
            postgresql_where=text(IS_REPORTABLE),
        ),
        Index(
            "ix_invoices_vat_return_totals",
            "user_id",
            "vat_return_id",
            "tax_point_date",
            postgresql_include=["issue_date", *VAT_RETURN_COLUMN_NAMES],
            postgresql_where=text(f"{IS_REPORTABLE} AND vat_registered"),
        ),
        Index(
            "ix_invoices_supplied_earlier",
            "user_id",
            "issue_date",
            postgresql_where=text("tax_point_date < issue_date"),
        ),
        Index(
            "ix_invoices_balances",
            "user_id",
            "due_date",
            postgresql_include=["balance_fils"],
            postgresql_where=text("balance_fils > 0"),
        ),
    )

    number: Mapped[str | None]
    format: Mapped[InvoiceFormat]
    customer_id: Mapped[UUID | None]
    issue_date: Mapped[date]
    supply_date: Mapped[date]
    due_date: Mapped[date]
    # The date that assigns the invoice to a VAT return.
    tax_point_date: Mapped[date]
    has_custom_dates: Mapped[bool]
    template_id: Mapped[int]
    prices_include_vat: Mapped[bool]
    notes: Mapped[str | None] = mapped_column(Encrypted())
    paid_fils: Mapped[int]
    credited_fils: Mapped[int]
    refunded_fils: Mapped[int]
    balance_fils: Mapped[int]
    created_at: Mapped[datetime]
    issued_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]
    first_shared_at: Mapped[datetime | None]
    vat_return_id: Mapped[UUID | None]
    # One column, so that an invoice is one statement and one decryption whatever its line count.
    lines: Mapped[list[InvoiceLine]] = mapped_column(Encrypted(list[InvoiceLine]))
    seller_snapshot: Mapped[SellerSnapshot | None] = mapped_column(Encrypted(SellerSnapshot))
    customer_snapshot: Mapped[CustomerSnapshot | None] = mapped_column(Encrypted(CustomerSnapshot))
