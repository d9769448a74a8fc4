"""Background jobs. Each runs at start-up, which covers any downtime, and then hourly."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from dirhami.accounts.purge_job import run_purge_job
from dirhami.context import AppContext
from dirhami.exports.process import delete_abandoned_directories
from dirhami.logs import describe_error

logger = structlog.get_logger()


async def run_cleanup(context: AppContext) -> None:
    try:
        await run_purge_job(context)
        await asyncio.to_thread(delete_abandoned_directories)
    except Exception as error:  # APScheduler would log the message, which may quote user input.
        logger.error("cleanup_failed", **describe_error(error))


@contextmanager
def run_scheduler(context: AppContext) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_cleanup,
        "interval",
        args=[context],
        hours=1,
        next_run_time=datetime.now(UTC),
        # By default, a run that is more than one second late is skipped.
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
