"""Make issued documents immutable, and insert the database epoch"""

from alembic import op

revision = "0002"
down_revision = "0001"

SALE_AMOUNTS = (
    "vat_registered seller_emirate standard_net_fils zero_net_fils exempt_net_fils "
    "subtotal_fils vat_fils total_fils"
)
# Trigger name, table, the rows that it protects, and their immutable columns. Encrypted columns
# are absent because key rotation rewrites them.
TRIGGERS = [
    (
        "protect_issued",
        "invoices",
        "OLD.issued_at IS NOT NULL",
        "number format customer_id issue_date supply_date due_date prices_include_vat issued_at "
        + SALE_AMOUNTS,
    ),
    (
        "protect_void_state",
        "invoices",
        "OLD.voided_at IS NOT NULL OR OLD.vat_return_id IS NOT NULL",
        "voided_at",
    ),
    (
        "protect_issued",
        "payments",
        "TRUE",
        "invoice_id receipt_number date amount_fils paid_to_date_fils balance_after_fils",
    ),
    (
        "protect_issued",
        "credit_notes",
        "TRUE",
        f"invoice_id number date refund_fils {SALE_AMOUNTS}",
    ),
    (
        "protect_filed",
        "expenses",
        "OLD.vat_return_id IS NOT NULL",
        "date net_fils vat_fils vat_treatment",
    ),
]


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION reject_update() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE integrity_constraint_violation
                USING MESSAGE = TG_NAME || ' rejects this update of ' || TG_TABLE_NAME;
        END $$
    """)
    for trigger_name, table_name, row_condition, column_names in TRIGGERS:
        is_changed = " OR ".join(
            f"OLD.{name} IS DISTINCT FROM NEW.{name}" for name in column_names.split()
        )
        op.execute(f"""
            CREATE TRIGGER {trigger_name} BEFORE UPDATE ON {table_name} FOR EACH ROW
            WHEN (({row_condition}) AND ({is_changed})) EXECUTE FUNCTION reject_update()
        """)
    op.execute("INSERT INTO database_epoch (epoch) VALUES (gen_random_uuid())")
