from collections.abc import Callable

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, func, select

from dirhami.database.connection import create_engine

MIGRATION_LOCK_ID = 1


async def run_in_transaction(database_url: str, run: Callable[[Connection], None]) -> None:
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run)
    finally:
        await engine.dispose()


def upgrade_schema(connection: Connection) -> None:
    # Processes that start together migrate one after the other.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "dirhami:migrations")
    command.upgrade(config, "head")


async def migrate_database(database_url: str) -> None:
    await run_in_transaction(database_url, upgrade_schema)
