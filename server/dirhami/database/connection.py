"""The connection pool and the three kinds of database session."""

from contextlib import AbstractAsyncContextManager
from functools import partial

import asyncpg
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from dirhami.database.encrypted import register_keyring
from dirhami.encryption import Keyring

CONNECT_TIMEOUT_SECONDS = 10


async def open_connection(database_url: str) -> asyncpg.Connection:
    """Raise ConnectionError for any failure, such as an unknown host or too many connections."""
    try:
        # asyncpg understands libpq parameters such as sslmode only when it parses the URL itself.
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, asyncpg.PostgresError) as error:
        raise ConnectionError(f"cannot connect to database_url: {error}") from error


def create_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, database_url),
        pool_size=pool_size,
        max_overflow=0,
        # The most recently used connection is the likeliest to have a statement prepared.
        pool_use_lifo=True,
        hide_parameters=True,
    )


def is_database_unavailable(error: Exception) -> bool:
    """Return whether error is a lost, refused or timed-out connection, which a retry can fix."""
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return True
    return isinstance(error, ConnectionError | TimeoutError | exc.TimeoutError)


class Database:
    def __init__(self, database_url: str, keyring: Keyring, pool_size: int) -> None:
        self.engine = create_engine(database_url, pool_size)
        register_keyring(self.engine.dialect, keyring)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._snapshot_engine = self.engine.execution_options(
            isolation_level="REPEATABLE READ", postgresql_readonly=True
        )
        # Without autoflush, a row that changes several times in a write is sent once.
        self._sessions = async_sessionmaker(self.engine, autoflush=False, expire_on_commit=False)

    def begin(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a transaction that commits when the block ends without an exception."""
        return self._sessions.begin()

    def read(self) -> AsyncSession:
        """Open a session without a transaction, which saves two round trips on a single query."""
        return self._sessions(bind=self._autocommit_engine)

    def connect(self) -> AsyncConnection:
        """Like read, for a query of plain columns, without the cost of an ORM session."""
        return self._autocommit_engine.connect()

    def read_snapshot(self) -> AsyncSession:
        """Open a read-only session whose queries all see the same committed state."""
        return self._sessions(bind=self._snapshot_engine)

    async def close(self) -> None:
        await self.engine.dispose()
