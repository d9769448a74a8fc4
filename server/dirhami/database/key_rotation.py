"""Re-encryption of every stored value with the first key of ENCRYPTION_KEYS."""

from sqlalchemy import LargeBinary, Table, TableClause, column, select, table, true, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql import ColumnElement

from dirhami.context import AppContext
from dirhami.database.encrypted import Encrypted
from dirhami.database.tables import metadata
from dirhami.encryption import Keyring
from dirhami.media.models import MediaRow

BATCH_ROW_COUNT = 200


async def rotate_keys(context: AppContext) -> int:
    """Return the number of rows and files rewritten. The server can keep running meanwhile."""
    row_counts = [await rotate_table(context, source) for source in metadata.sorted_tables]
    return sum(row_counts) + await rotate_media(context)


async def rotate_table(context: AppContext, source: Table) -> int:
    encrypted_names = [each.name for each in source.columns if isinstance(each.type, Encrypted)]
    if not encrypted_names:
        return 0
    key_columns = [column(each.name, each.type) for each in source.primary_key]
    # The same table with plain binary columns, through which ciphertexts pass unchanged.
    raw_table = table(
        source.name, *key_columns, *(column(name, LargeBinary) for name in encrypted_names)
    )
    batch_query = (
        select(raw_table)
        .order_by(*key_columns)
        .limit(BATCH_ROW_COUNT)
        .with_for_update(key_share=True)
    )
    is_unvisited: ColumnElement[bool] = true()
    row_count = 0
    while True:
        async with context.database.begin() as session:
            rows = (await session.execute(batch_query.where(is_unvisited))).mappings().all()
            if not rows:
                return row_count
            for row in rows:
                key = tuple(row[each.name] for each in key_columns)
                ciphertexts = {name: row[name] for name in encrypted_names}
                is_row = tuple_(*key_columns) == key
                row_count += await rotate_row(
                    session, context.keyring, raw_table, is_row, ciphertexts
                )
        is_unvisited = tuple_(*key_columns) > key


async def rotate_row(
    session: AsyncSession,
    keyring: Keyring,
    raw_table: TableClause,
    is_row: ColumnElement[bool],
    ciphertexts: dict[str, bytes | None],
) -> bool:
    """Return whether any of ciphertexts had to be rewritten."""
    new_ciphertexts = {
        name: keyring.reencrypt(ciphertext)
        for name, ciphertext in ciphertexts.items()
        if ciphertext is not None and not keyring.uses_active_key(ciphertext)
    }
    if new_ciphertexts:
        await session.execute(update(raw_table).where(is_row).values(new_ciphertexts))
    return bool(new_ciphertexts)


async def rotate_media(context: AppContext) -> int:
    store = context.services.media_store
    file_count = 0
    async with context.database.read_snapshot() as session:
        async for user_id, media_id in await session.stream(select(MediaRow.user_id, MediaRow.id)):
            try:
                ciphertext = await store.read(user_id, media_id)
            except FileNotFoundError:
                # The account was purged after the snapshot was taken.
                continue
            if not context.keyring.uses_active_key(ciphertext):
                await store.write(user_id, media_id, context.keyring.reencrypt(ciphertext))
                file_count += 1
    return file_count
