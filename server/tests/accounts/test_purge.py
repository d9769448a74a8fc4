from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select, text

from dirhami.accounts.models import UserRow
from dirhami.accounts.purge_job import PURGE_LOCK_ID, run_purge_job
from dirhami.auth.models import RateLimitRow, SignInCodeRow
from dirhami.database.tables import metadata
from dirhami.invoices.models import InvoiceRow
from dirhami.media.store import DirectoryMediaStore
from dirhami.plans.models import UpgradeRequestRow
from tests.support.database import create_migrated_database, link_to_vat_return
from tests.support.factories import NOW
from tests.support.owner import request_code, sign_in
from tests.support.polling import wait_until

DUE_TIME = NOW + timedelta(days=29)


async def fill_account(app, owner):
    """Give the owner a row in every table, and a media file."""
    context = app.state.context
    await owner.save_business(logoPath=await owner.upload_image())
    customer, supplier = await owner.save_customer(), await owner.save_supplier()
    await owner.save_record("items", {"name": "Consulting", "unitPriceFils": 10000})
    await owner.save_expense(supplierId=supplier["id"])
    invoice = await owner.issue_invoice(customerId=customer["id"])
    await owner.record_payment(invoice)
    await owner.issue_credit_note(invoice, refundMethod="cash")
    await owner.run(link_to_vat_return, InvoiceRow, UUID(invoice["id"]))
    await owner.delete(f"/invoices/{(await owner.save_draft())['id']}")
    async with context.database.begin() as session:
        session.add(
            UpgradeRequestRow(
                user_id=owner.id, plan_id="pro", billing_period="monthly", created_at=NOW
            )
        )


async def count_rows_by_table(context, owner):
    """Count the rows whose text contains the owner's id or a hash of the email address."""
    email_hashes = (
        context.calculate_email_hash(owner.email),
        context.calculate_hash("codes per email", owner.email.encode()),
    )
    pattern = "|".join([str(owner.id), *(email_hash.hex() for email_hash in email_hashes)])
    row_counts = {}
    async with context.database.read() as session:
        tables = await session.scalars(
            text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        )
        for table in tables:
            query = text(f"SELECT count(*) FROM {table} AS entry WHERE entry::text ~ :pattern")
            if row_count := await session.scalar(query, {"pattern": pattern}):
                row_counts[table] = row_count
    return row_counts


def list_media_paths(context, owner):
    return [
        path for path in context.settings.media_directory.rglob("*") if str(owner.id) in str(path)
    ]


async def has_user_row(context, owner):
    async with context.database.read() as session:
        return await session.get(UserRow, owner.id) is not None


@pytest.fixture
async def deleted_owner(owner):
    await owner.upload_image()
    await owner.delete("/account")
    return owner


async def test_purge_leaves_nothing_of_the_user_and_all_of_another(
    app, context, clock, owner, other_owner
):
    await fill_account(app, owner)
    await fill_account(app, other_owner)
    await owner.delete("/account")
    clock.now = DUE_TIME - timedelta(minutes=1)
    await sign_in(app, owner.email)
    await request_code(app, owner.email)
    await request_code(app, other_owner.email)
    assert set(await count_rows_by_table(context, owner)) == set(metadata.tables) - {
        "database_epoch"
    }
    expected_row_counts = await count_rows_by_table(context, other_owner)
    clock.now = DUE_TIME

    await run_purge_job(context)

    assert await count_rows_by_table(context, owner) == {}
    assert list_media_paths(context, owner) == []
    assert await count_rows_by_table(context, other_owner) == expected_row_counts
    logo_path = (await other_owner.list_changes())["business"]["logoPath"]
    assert (await other_owner.get(logo_path)).status_code == 200


async def test_purge_waits_for_restore_deadline(context, clock, deleted_owner):
    clock.now = DUE_TIME - timedelta(seconds=1)

    await run_purge_job(context)

    assert await has_user_row(context, deleted_owner)


async def test_purge_skips_restored_account(app, context, clock, deleted_owner):
    await (await sign_in(app, deleted_owner.email)).post("/account/restore")
    clock.now = DUE_TIME

    await run_purge_job(context)

    assert await has_user_row(context, deleted_owner)


async def test_purge_yields_to_another_process(context, clock, deleted_owner):
    clock.now = DUE_TIME

    async with context.database.begin() as session:
        await session.execute(select(func.pg_advisory_xact_lock(PURGE_LOCK_ID)))
        await run_purge_job(context)

    assert await has_user_row(context, deleted_owner)


class CrashingMediaStore(DirectoryMediaStore):
    async def delete_all(self, user_id):
        await super().delete_all(user_id)
        raise OSError("crash between files and rows")


async def test_interrupted_purge_is_finished_by_next_run(
    create_custom_app, context, clock, deleted_owner
):
    crashing_store = CrashingMediaStore(context.settings.media_directory)
    clock.now = DUE_TIME
    await run_purge_job(create_custom_app(media_store=crashing_store).state.context)
    assert await has_user_row(context, deleted_owner)

    await run_purge_job(context)

    assert await count_rows_by_table(context, deleted_owner) == {}
    assert list_media_paths(context, deleted_owner) == []


async def test_start_up_purges_account_that_fell_due_during_downtime(create_custom_app, clock):
    async with create_migrated_database() as url:
        app = create_custom_app(settings_overrides={"database_url": url})
        owner = await sign_in(app)
        await owner.delete("/account")
        clock.now = NOW + timedelta(days=45)

        async def is_purged():
            return not await has_user_row(app.state.context, owner)

        async with app.router.lifespan_context(app):
            await wait_until(is_purged)

            assert await count_rows_by_table(app.state.context, owner) == {}


async def test_job_deletes_expired_codes_and_rate_limits(app, context, clock, owner):
    await request_code(app, owner.email)
    clock.now = NOW + timedelta(days=2)

    await run_purge_job(context)

    table_names = set(await count_rows_by_table(context, owner))
    assert table_names.isdisjoint({SignInCodeRow.__tablename__, RateLimitRow.__tablename__})
