import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text
from websockets import ConnectionClosed, connect

from tests.support.cli import run_command
from tests.support.live_server import serve_on_loopback

TIMEOUT_SECONDS = 20
TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = 'dirhami_changes'"
)


@pytest.fixture(scope="module")
async def server_address(app):
    async with serve_on_loopback(app) as address:
        yield address


@asynccontextmanager
async def open_socket(server_address, first_message):
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        connect(f"ws://{server_address}/ws", proxy=None) as socket,
    ):
        await socket.send(json.dumps(first_message))
        yield socket


async def receive_next_change_seq(socket, after):
    """The server may repeat a sequence number, so repeats are skipped."""
    while (change_seq := json.loads(await socket.recv())["changeSeq"]) == after:
        pass
    return change_seq


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        while True:
            await socket.recv()
    return closed.value.rcvd.code


async def test_socket_sends_change_seq_at_once_and_after_write(server_address, owner):
    async with open_socket(server_address, {"token": owner.token}) as socket:
        assert json.loads(await socket.recv()) == {"changeSeq": 1}
        await owner.save_customer()

        assert await receive_next_change_seq(socket, after=1) == 2


async def test_set_plan_command_is_announced(server_address, app, owner):
    async with open_socket(server_address, {"token": owner.token}) as socket:
        await socket.recv()
        await run_command(app, "set-plan", owner.email, "standard")

        assert await receive_next_change_seq(socket, after=1) == 2


@pytest.mark.parametrize("first_message", [{"token": "not.a.token"}, {"token": 1}, []])
async def test_socket_without_session_is_closed(server_address, first_message):
    async with open_socket(server_address, first_message) as socket:
        assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_socket(server_address, owner):
    async with open_socket(server_address, {"token": owner.token}) as socket:
        await socket.recv()
        await owner.post("/auth/sign-out")

        assert await receive_close_code(socket) == 4401


async def test_write_during_listener_outage_is_announced(server_address, owner, context):
    async with open_socket(server_address, {"token": owner.token}) as socket:
        await socket.recv()
        async with context.database.begin() as session:
            assert (await session.scalars(TERMINATE_LISTENER)).all() == [True]
        await owner.save_customer()

        assert await receive_next_change_seq(socket, after=1) == 2


async def test_closing_dropped_socket_raises_nothing(app):
    incoming = iter([{"type": "websocket.connect"}, {"type": "websocket.receive", "text": "{}"}])
    sent_types = []

    async def receive():
        return next(incoming)

    async def send(message):
        sent_types.append(message["type"])
        # An ASGI server raises OSError for a message to a closed connection.
        if message["type"] == "websocket.close":
            raise ConnectionResetError

    scope = {"type": "websocket", "path": "/ws", "query_string": b"", "headers": []}
    await app(scope, receive, send)

    assert sent_types == ["websocket.accept", "websocket.close"]
