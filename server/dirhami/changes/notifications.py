"""Change notifications between server processes, through PostgreSQL's NOTIFY and LISTEN."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg
import structlog
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func

CHANNEL = "dirhami_changes"
RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 15

logger = structlog.get_logger()


def notify_change(user_id: SQLColumnExpression[UUID]) -> ColumnElement[None]:
    """Return an expression that wakes the user's subscribers when its transaction commits."""
    return func.pg_notify(CHANNEL, cast(user_id, Text))


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_user_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user's data may have changed."""
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:  # Whatever failed, the remedy is a new connection.
                logger.warning("change_listener_failed", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            command_timeout=HEARTBEAT_INTERVAL_SECONDS,
            server_settings={"application_name": CHANNEL},
        )
        try:
            disconnected = asyncio.Event()
            connection.add_termination_listener(lambda _: disconnected.set())
            await connection.add_listener(CHANNEL, self._handle_notification)
            # Notifications sent while there was no connection are lost.
            for user_id in self._events_by_user_id:
                self._wake_subscribers(user_id)
            while not disconnected.is_set():
                # Only a query reveals a connection that the network dropped silently.
                await connection.execute("SELECT 1")
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        await disconnected.wait()
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, _channel: str, user_id: str
    ) -> None:
        self._wake_subscribers(user_id)

    def _wake_subscribers(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
