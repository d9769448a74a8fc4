from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from dirhami.context import AppContext


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    try:
        async with context.change_listener.run():
            yield
    finally:
        await context.database.close()
