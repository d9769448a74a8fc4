from pydantic import SecretStr
from sqlalchemy import text

from dev.server.settings import derive_secret
from dirhami.database import key_rotation
from dirhami.database.tables import metadata
from tests.support.factories import build_line
from tests.support.owner import sign_in

MARKER = "confidential"


async def create_marked_records(owner):
    await owner.save_business(tradeName=MARKER, address=MARKER)
    customer = await owner.save_customer(name=MARKER, address=MARKER)
    lines = [build_line(description=MARKER)]
    invoice = await owner.issue_invoice(customerId=customer["id"], notes=MARKER, lines=lines)
    await owner.post_reversal(await owner.record_payment(invoice, reference=MARKER), reason=MARKER)
    await owner.issue_credit_note(invoice, note=MARKER)
    await owner.save_expense(supplierId=(await owner.save_supplier(name=MARKER))["id"], note=MARKER)
    await owner.save_record("items", {"name": MARKER, "unitPriceFils": 1})


async def dump_tables(context):
    async with context.database.read() as session:
        queries = [text(f"SELECT * FROM {name}") for name in metadata.tables]
        return repr([tuple(row) for query in queries for row in await session.execute(query)])


async def test_tables_hold_no_plain_personal_data(owner, context):
    await create_marked_records(owner)

    dump = await dump_tables(context)

    assert "INV-00001" in dump
    assert [value for value in (MARKER, owner.email, "187654321400003") if value in dump] == []


async def test_data_is_readable_without_old_key_after_rotation(
    isolated_app, create_custom_app, monkeypatch
):
    monkeypatch.setattr(key_rotation, "BATCH_ROW_COUNT", 1)
    owner = await sign_in(isolated_app)
    await create_marked_records(owner)
    await owner.save_customer()
    image_path = await owner.upload_image()
    settings = isolated_app.state.context.settings
    old_key, new_key = settings.encryption_keys.get_secret_value(), f"2:{derive_secret('new')}"

    def create_app_with_keys(keys):
        overrides = {"database_url": settings.database_url, "encryption_keys": SecretStr(keys)}
        return create_custom_app(settings_overrides=overrides)

    expected_changes = await owner.list_changes()
    await key_rotation.rotate_keys(create_app_with_keys(f"{new_key},{old_key}").state.context)

    owner = await sign_in(create_app_with_keys(new_key), owner.email)
    assert await owner.list_changes() == expected_changes
    assert (await owner.get(image_path)).status_code == 200
