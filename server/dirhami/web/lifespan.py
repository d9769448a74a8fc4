from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from dirhami.context import AppContext
from dirhami.web.scheduler import run_scheduler


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    try:
        async with context.change_listener.run():
            with run_scheduler(context):
                yield
    finally:
        await context.database.close()
