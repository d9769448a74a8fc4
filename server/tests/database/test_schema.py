import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from dirhami.database.tables import metadata


async def test_migrations_match_models(context):
    def list_differences(connection):
        return compare_metadata(MigrationContext.configure(connection), metadata)

    async with context.database.engine.connect() as connection:
        assert await connection.run_sync(list_differences) == []


@pytest.mark.parametrize(
    "update",
    [
        "invoices SET number = 'INV-00009'",
        "invoices SET vat_fils = 0, total_fils = 20000, balance_fils = 10000",
        "invoices SET paid_fils = 30000, balance_fils = -9000",
        "invoices SET balance_fils = 0",
        "payments SET amount_fils = 1",
    ],
)
async def test_database_rejects_broken_invariant(owner, context, update):
    await owner.record_payment(await owner.issue_invoice())

    with pytest.raises(IntegrityError):
        async with context.database.begin() as session:
            await session.execute(text(f"UPDATE {update} WHERE user_id = :id"), {"id": owner.id})


async def test_deleting_user_cascades_to_records(owner, context):
    invoice = await owner.issue_invoice(customerId=(await owner.save_customer())["id"])
    await owner.record_payment(invoice)
    await owner.issue_credit_note(invoice, refundMethod="cash")

    async with context.database.begin() as session:
        await session.execute(text("DELETE FROM users WHERE id = :id"), {"id": owner.id})

    async with context.database.read() as session:
        count_query = text("SELECT count(*) FROM invoices WHERE user_id = :id")
        assert await session.scalar(count_query, {"id": owner.id}) == 0
