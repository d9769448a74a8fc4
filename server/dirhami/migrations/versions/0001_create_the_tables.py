"""Create the tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "database_epoch",
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("epoch", name=op.f("pk_database_epoch")),
    )
    op.create_table(
        "rate_limits",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limits")),
    )
    op.create_index(op.f("ix_rate_limits_expires_at"), "rate_limits", ["expires_at"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.LargeBinary(), nullable=False),
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("plan_id", sa.String(32), nullable=False),
        sa.Column("plan_status", sa.String(32), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email_hash", name=op.f("uq_users_email_hash")),
    )
    op.create_table(
        "businesses",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.Column("trade_name", sa.LargeBinary(), nullable=False),
        sa.Column("trade_name_arabic", sa.LargeBinary(), nullable=True),
        sa.Column("legal_name", sa.LargeBinary(), nullable=True),
        sa.Column("address", sa.LargeBinary(), nullable=False),
        sa.Column("emirate", sa.String(32), nullable=True),
        sa.Column("phone", sa.LargeBinary(), nullable=True),
        sa.Column("email", sa.LargeBinary(), nullable=True),
        sa.Column("trn", sa.LargeBinary(), nullable=True),
        sa.Column("vat_registered", sa.Boolean(), nullable=False),
        sa.Column("logo_path", sa.Text(), nullable=True),
        sa.Column("invoice_prefix", sa.Text(), nullable=False),
        sa.Column("first_invoice_seq", sa.BigInteger(), nullable=False),
        sa.Column("next_invoice_seq", sa.BigInteger(), nullable=False),
        sa.Column("next_receipt_seq", sa.BigInteger(), nullable=False),
        sa.Column("next_credit_note_seq", sa.BigInteger(), nullable=False),
        sa.Column("default_template", sa.BigInteger(), nullable=False),
        sa.Column("payment_terms_days", sa.BigInteger(), nullable=False),
        sa.Column("default_notes", sa.LargeBinary(), nullable=True),
        sa.Column("prices_include_vat", sa.Boolean(), nullable=False),
        sa.Column("bank_name", sa.LargeBinary(), nullable=True),
        sa.Column("bank_account_name", sa.LargeBinary(), nullable=True),
        sa.Column("iban", sa.LargeBinary(), nullable=True),
        sa.Column("vat_cycle", sa.String(32), nullable=True),
        sa.Column("vat_registered_on", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "NOT vat_registered OR (trn IS NOT NULL AND emirate IS NOT NULL)",
            name=op.f("ck_businesses_registration"),
        ),
        sa.CheckConstraint("id = user_id", name=op.f("ck_businesses_one_per_user")),
        sa.CheckConstraint(
            "next_invoice_seq >= first_invoice_seq", name=op.f("ck_businesses_invoice_seq")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_businesses_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_businesses")),
    )
    op.create_table(
        "customers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("email", sa.LargeBinary(), nullable=True),
        sa.Column("phone", sa.LargeBinary(), nullable=True),
        sa.Column("address", sa.LargeBinary(), nullable=True),
        sa.Column("trn", sa.LargeBinary(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_customers_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_user_id_change_seq"),
        "customers",
        ["user_id", "change_seq"],
        unique=False,
    )
    op.create_table(
        "deletions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.Column("record_type", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "record_type", name=op.f("pk_deletions")),
    )
    op.create_index(
        op.f("ix_deletions_user_id_change_seq"),
        "deletions",
        ["user_id", "change_seq"],
        unique=False,
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("record_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("description", sa.LargeBinary(), nullable=True),
        sa.Column("unit_price_fils", sa.BigInteger(), nullable=False),
        sa.Column("vat_category", sa.String(32), nullable=False),
        sa.Column("prices_include_vat", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_items_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_items")),
    )
    op.create_index(
        op.f("ix_items_user_id_change_seq"), "items", ["user_id", "change_seq"], unique=False
    )
    op.create_table(
        "media",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_media_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_media")),
    )
    op.create_table(
        "sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_sessions")),
    )
    op.create_table(
        "suppliers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("trn", sa.LargeBinary(), nullable=True),
        sa.Column("phone", sa.LargeBinary(), nullable=True),
        sa.Column("email", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_suppliers_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_suppliers")),
    )
    op.create_index(
        op.f("ix_suppliers_user_id_change_seq"),
        "suppliers",
        ["user_id", "change_seq"],
        unique=False,
    )
    op.create_table(
        "upgrade_requests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.String(32), nullable=False),
        sa.Column("billing_period", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_upgrade_requests_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_upgrade_requests")),
    )
    op.create_table(
        "usage_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("invoices_issued", sa.BigInteger(), nullable=False),
        sa.Column("expenses_created", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_usage_counters_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "month", name=op.f("pk_usage_counters")),
    )
    op.create_table(
        "vat_returns",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("filed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("boxes", sa.LargeBinary(), nullable=False),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_vat_returns_period")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_vat_returns_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_vat_returns")),
        sa.UniqueConstraint(
            "user_id", "start_date", name=op.f("uq_vat_returns_user_id_start_date")
        ),
    )
    op.create_index(
        op.f("ix_vat_returns_user_id_change_seq"),
        "vat_returns",
        ["user_id", "change_seq"],
        unique=False,
    )
    op.create_table(
        "expenses",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_name", sa.LargeBinary(), nullable=True),
        sa.Column("supplier_invoice_number", sa.LargeBinary(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("net_fils", sa.BigInteger(), nullable=False),
        sa.Column("vat_fils", sa.BigInteger(), nullable=False),
        sa.Column("vat_treatment", sa.String(32), nullable=False),
        sa.Column("vat_registered", sa.Boolean(), nullable=False),
        sa.Column("note", sa.LargeBinary(), nullable=True),
        sa.Column("receipt_image_path", sa.Text(), nullable=True),
        sa.Column("vat_return_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "vat_registered OR vat_treatment = 'blocked'", name=op.f("ck_expenses_vat_treatment")
        ),
        sa.CheckConstraint("net_fils >= 0 AND vat_fils >= 0", name=op.f("ck_expenses_amounts")),
        sa.ForeignKeyConstraint(
            ["user_id", "supplier_id"],
            ["suppliers.user_id", "suppliers.id"],
            name=op.f("fk_expenses_suppliers"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "vat_return_id"],
            ["vat_returns.user_id", "vat_returns.id"],
            name=op.f("fk_expenses_vat_returns"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_expenses_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_expenses")),
    )
    op.create_index(
        "ix_expenses_totals",
        "expenses",
        ["user_id", "date"],
        unique=False,
        postgresql_include=[
            "category",
            "net_fils",
            "vat_fils",
            "vat_treatment",
            "vat_registered",
            "vat_return_id",
        ],
    )
    op.create_index(
        op.f("ix_expenses_user_id_change_seq"), "expenses", ["user_id", "change_seq"], unique=False
    )
    op.create_index(
        op.f("ix_expenses_user_id_supplier_id"),
        "expenses",
        ["user_id", "supplier_id"],
        unique=False,
        postgresql_where=sa.text("supplier_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_expenses_user_id_vat_return_id"),
        "expenses",
        ["user_id", "vat_return_id"],
        unique=False,
        postgresql_where=sa.text("vat_return_id IS NOT NULL"),
    )
    op.create_table(
        "invoices",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("format", sa.String(32), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("supply_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("tax_point_date", sa.Date(), nullable=False),
        sa.Column("has_custom_dates", sa.Boolean(), nullable=False),
        sa.Column("template_id", sa.BigInteger(), nullable=False),
        sa.Column("prices_include_vat", sa.Boolean(), nullable=False),
        sa.Column("notes", sa.LargeBinary(), nullable=True),
        sa.Column("paid_fils", sa.BigInteger(), nullable=False),
        sa.Column("credited_fils", sa.BigInteger(), nullable=False),
        sa.Column("refunded_fils", sa.BigInteger(), nullable=False),
        sa.Column("balance_fils", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_shared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("vat_return_id", sa.Uuid(), nullable=True),
        sa.Column("lines", sa.LargeBinary(), nullable=False),
        sa.Column("seller_snapshot", sa.LargeBinary(), nullable=True),
        sa.Column("customer_snapshot", sa.LargeBinary(), nullable=True),
        sa.Column("vat_registered", sa.Boolean(), nullable=False),
        sa.Column("seller_emirate", sa.String(32), nullable=True),
        sa.Column("standard_net_fils", sa.BigInteger(), nullable=False),
        sa.Column("zero_net_fils", sa.BigInteger(), nullable=False),
        sa.Column("exempt_net_fils", sa.BigInteger(), nullable=False),
        sa.Column("subtotal_fils", sa.BigInteger(), nullable=False),
        sa.Column("vat_fils", sa.BigInteger(), nullable=False),
        sa.Column("total_fils", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(number IS NULL) = (issued_at IS NULL)", name=op.f("ck_invoices_number")
        ),
        sa.CheckConstraint(
            "CASE WHEN issued_at IS NOT NULL AND voided_at IS NULL"
            " THEN balance_fils = total_fils - credited_fils - paid_fils + refunded_fils"
            " ELSE GREATEST(balance_fils, paid_fils, credited_fils) = 0 END",
            name=op.f("ck_invoices_balance"),
        ),
        sa.CheckConstraint(
            "LEAST(paid_fils, refunded_fils, balance_fils) >= 0"
            " AND credited_fils BETWEEN refunded_fils AND total_fils",
            name=op.f("ck_invoices_settlement"),
        ),
        sa.CheckConstraint(
            "LEAST(standard_net_fils, zero_net_fils, exempt_net_fils, vat_fils) >= 0",
            name=op.f("ck_invoices_amounts"),
        ),
        sa.CheckConstraint("due_date >= issue_date", name=op.f("ck_invoices_due_date")),
        sa.CheckConstraint(
            "issued_at IS NULL OR (total_fils > 0 AND seller_snapshot IS NOT NULL)",
            name=op.f("ck_invoices_issued"),
        ),
        sa.CheckConstraint(
            "subtotal_fils = standard_net_fils + zero_net_fils + exempt_net_fils",
            name=op.f("ck_invoices_subtotal"),
        ),
        sa.CheckConstraint(
            "tax_point_date = LEAST(issue_date, supply_date)",
            name=op.f("ck_invoices_tax_point_date"),
        ),
        sa.CheckConstraint("total_fils = subtotal_fils + vat_fils", name=op.f("ck_invoices_total")),
        sa.CheckConstraint("vat_registered OR vat_fils = 0", name=op.f("ck_invoices_vat")),
        sa.CheckConstraint(
            "voided_at IS NULL OR issued_at IS NOT NULL", name=op.f("ck_invoices_void")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "customer_id"],
            ["customers.user_id", "customers.id"],
            name=op.f("fk_invoices_customers"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "vat_return_id"],
            ["vat_returns.user_id", "vat_returns.id"],
            name=op.f("fk_invoices_vat_returns"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_invoices_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("user_id", "number", name=op.f("uq_invoices_user_id_number")),
    )
    op.create_index(
        "ix_invoices_balances",
        "invoices",
        ["user_id", "due_date"],
        unique=False,
        postgresql_include=["balance_fils"],
        postgresql_where=sa.text("balance_fils > 0"),
    )
    op.create_index(
        "ix_invoices_supplied_earlier",
        "invoices",
        ["user_id", "issue_date"],
        unique=False,
        postgresql_where=sa.text("tax_point_date < issue_date"),
    )
    op.create_index(
        "ix_invoices_totals",
        "invoices",
        ["user_id", "issue_date"],
        unique=False,
        postgresql_include=[
            "subtotal_fils",
            "vat_fils",
            "total_fils",
            "tax_point_date",
            "vat_registered",
            "vat_return_id",
        ],
        postgresql_where=sa.text("issued_at IS NOT NULL AND voided_at IS NULL"),
    )
    op.create_index(
        op.f("ix_invoices_user_id_change_seq"), "invoices", ["user_id", "change_seq"], unique=False
    )
    op.create_index(
        op.f("ix_invoices_user_id_customer_id"),
        "invoices",
        ["user_id", "customer_id"],
        unique=False,
        postgresql_where=sa.text("customer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_invoices_user_id_vat_return_id"),
        "invoices",
        ["user_id", "vat_return_id"],
        unique=False,
        postgresql_where=sa.text("vat_return_id IS NOT NULL"),
    )
    op.create_index(
        "ix_invoices_vat_return_totals",
        "invoices",
        ["user_id", "vat_return_id", "tax_point_date"],
        unique=False,
        postgresql_include=[
            "issue_date",
            "seller_emirate",
            "standard_net_fils",
            "zero_net_fils",
            "exempt_net_fils",
            "vat_fils",
        ],
        postgresql_where=sa.text("issued_at IS NOT NULL AND voided_at IS NULL AND vat_registered"),
    )
    op.create_table(
        "credit_notes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("note", sa.LargeBinary(), nullable=True),
        sa.Column("lines", sa.LargeBinary(), nullable=False),
        sa.Column("value_before_fils", sa.BigInteger(), nullable=False),
        sa.Column("value_after_fils", sa.BigInteger(), nullable=False),
        sa.Column("refund_fils", sa.BigInteger(), nullable=False),
        sa.Column("refund_method", sa.String(32), nullable=True),
        sa.Column("vat_return_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("vat_registered", sa.Boolean(), nullable=False),
        sa.Column("seller_emirate", sa.String(32), nullable=True),
        sa.Column("standard_net_fils", sa.BigInteger(), nullable=False),
        sa.Column("zero_net_fils", sa.BigInteger(), nullable=False),
        sa.Column("exempt_net_fils", sa.BigInteger(), nullable=False),
        sa.Column("subtotal_fils", sa.BigInteger(), nullable=False),
        sa.Column("vat_fils", sa.BigInteger(), nullable=False),
        sa.Column("total_fils", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "LEAST(standard_net_fils, zero_net_fils, exempt_net_fils, vat_fils) >= 0",
            name=op.f("ck_credit_notes_amounts"),
        ),
        sa.CheckConstraint(
            "refund_fils BETWEEN 0 AND total_fils AND (refund_fils = 0) = (refund_method IS NULL)",
            name=op.f("ck_credit_notes_refund"),
        ),
        sa.CheckConstraint(
            "subtotal_fils = standard_net_fils + zero_net_fils + exempt_net_fils",
            name=op.f("ck_credit_notes_subtotal"),
        ),
        sa.CheckConstraint(
            "total_fils = subtotal_fils + vat_fils", name=op.f("ck_credit_notes_total")
        ),
        sa.CheckConstraint(
            "total_fils > 0 AND value_after_fils >= 0"
            " AND value_after_fils = value_before_fils - total_fils",
            name=op.f("ck_credit_notes_value"),
        ),
        sa.CheckConstraint("vat_registered OR vat_fils = 0", name=op.f("ck_credit_notes_vat")),
        sa.ForeignKeyConstraint(
            ["user_id", "invoice_id"],
            ["invoices.user_id", "invoices.id"],
            name=op.f("fk_credit_notes_invoices"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "vat_return_id"],
            ["vat_returns.user_id", "vat_returns.id"],
            name=op.f("fk_credit_notes_vat_returns"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_credit_notes_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_credit_notes")),
        sa.UniqueConstraint("user_id", "number", name=op.f("uq_credit_notes_user_id_number")),
    )
    op.create_index(
        "ix_credit_notes_totals",
        "credit_notes",
        ["user_id", "date"],
        unique=False,
        postgresql_include=[
            "subtotal_fils",
            "total_fils",
            "vat_registered",
            "seller_emirate",
            "standard_net_fils",
            "zero_net_fils",
            "exempt_net_fils",
            "vat_fils",
            "vat_return_id",
        ],
    )
    op.create_index(
        op.f("ix_credit_notes_user_id_change_seq"),
        "credit_notes",
        ["user_id", "change_seq"],
        unique=False,
    )
    op.create_index(
        op.f("ix_credit_notes_user_id_invoice_id"),
        "credit_notes",
        ["user_id", "invoice_id"],
        unique=False,
        postgresql_where=sa.text("invoice_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_credit_notes_user_id_vat_return_id"),
        "credit_notes",
        ["user_id", "vat_return_id"],
        unique=False,
        postgresql_where=sa.text("vat_return_id IS NOT NULL"),
    )
    op.create_table(
        "payments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("change_seq", sa.BigInteger(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("amount_fils", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("method", sa.String(32), nullable=False),
        sa.Column("reference", sa.LargeBinary(), nullable=True),
        sa.Column("receipt_number", sa.Text(), nullable=False),
        sa.Column("paid_to_date_fils", sa.BigInteger(), nullable=False),
        sa.Column("balance_after_fils", sa.BigInteger(), nullable=False),
        sa.Column("reversed_on", sa.Date(), nullable=True),
        sa.Column("reversal_reason", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(reversed_on IS NULL) = (reversal_reason IS NULL)", name=op.f("ck_payments_reversal")
        ),
        sa.CheckConstraint(
            "amount_fils > 0 AND balance_after_fils >= 0", name=op.f("ck_payments_amounts")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "invoice_id"],
            ["invoices.user_id", "invoices.id"],
            name=op.f("fk_payments_invoices"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_payments_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "user_id", "receipt_number", name=op.f("uq_payments_user_id_receipt_number")
        ),
    )
    op.create_index(
        op.f("ix_payments_user_id_change_seq"), "payments", ["user_id", "change_seq"], unique=False
    )
    op.create_index(op.f("ix_payments_user_id_date"), "payments", ["user_id", "date"], unique=False)
    op.create_index(
        op.f("ix_payments_user_id_invoice_id"),
        "payments",
        ["user_id", "invoice_id"],
        unique=False,
        postgresql_where=sa.text("invoice_id IS NOT NULL"),
    )
