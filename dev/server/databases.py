"""Creation and removal of development and test databases on an existing PostgreSQL server."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

MAINTENANCE_DATABASE_NAME = "postgres"
CONNECT_TIMEOUT_SECONDS = 10


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def replace_database_name(database_url: str, name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}".removesuffix("?")


def create_temporary_url(database_url: str) -> str:
    return replace_database_name(database_url, f"dirhami_temporary_{uuid4().hex}")


def quote_database_name(database_url: str) -> str:
    return '"' + get_database_name(database_url).replace('"', '""') + '"'


@asynccontextmanager
async def connect_to_server(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    connection = await asyncpg.connect(maintenance_url, timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        yield connection
    finally:
        await connection.close()


async def create_database_if_absent(database_url: str) -> None:
    async with connect_to_server(database_url) as connection:
        name = get_database_name(database_url)
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
            await connection.execute(f"CREATE DATABASE {quote_database_name(database_url)}")


async def drop_database(database_url: str) -> None:
    async with connect_to_server(database_url) as connection:
        await connection.execute(f"DROP DATABASE {quote_database_name(database_url)} WITH (FORCE)")
