"""Alembic's environment, for both `dirhami migrate` and the alembic command."""

import asyncio
from typing import Literal

from alembic import context
from sqlalchemy import Connection, Enum

from dirhami.database.encrypted import Encrypted
from dirhami.database.migrate import run_in_transaction
from dirhami.database.tables import metadata
from dirhami.settings import DatabaseSettings


def render_item(kind: str, item: object, _: object) -> str | Literal[False]:
    """Render storage types, so that a migration does not depend on application code."""
    if isinstance(item, Encrypted):
        return "sa.LargeBinary()"
    if isinstance(item, Enum):
        return f"sa.String({item.length})"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(run_in_transaction(DatabaseSettings().database_url, run_migrations))
