from collections.abc import AsyncIterator
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.exports.queries import Query

# An invoice at the input limits decrypts to about 1 MB.
BATCH_ROW_COUNT = 50


async def stream_rows(session: AsyncSession, query: Query) -> AsyncIterator[Any]:
    """Read through a server-side cursor, so that only one batch is in memory."""
    result = await session.stream(query.execution_options(yield_per=BATCH_ROW_COUNT))
    async for batch in result.partitions():
        for row in batch:
            yield row
