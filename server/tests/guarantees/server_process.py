"""A server in a child process, with the production settings, logs and SMTP sender."""

import asyncio
import copy
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from httpx import AsyncClient, AsyncHTTPTransport, Limits

from dev.server.smtp_sink import run_smtp_server
from tests.support.cli import build_environment

REQUEST_TIMEOUT_SECONDS = 300


class ServerProcess:
    """The test owns the listening socket, so a request waits while the server is starting."""

    def __init__(self, listener, environment, log_path, mails):
        self.address = f"127.0.0.1:{listener.getsockname()[1]}"
        self.mails = mails
        self._listener = listener
        self._environment = environment
        self._log_path = log_path
        # Without keep-alive, no request can meet a connection that the server is closing as idle.
        self._transport = AsyncHTTPTransport(limits=Limits(max_keepalive_connections=0))
        self.client = self.create_client()

    def create_client(self, headers=None):
        return AsyncClient(
            transport=self._transport,
            base_url=f"http://{self.address}",
            headers=headers,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def connect_owner(self, owner):
        """Return a copy of owner whose requests go to this process."""
        connected_owner = copy.copy(owner)
        connected_owner.client = self.create_client({"Authorization": f"Bearer {owner.token}"})
        return connected_owner

    async def start(self):
        descriptor = self._listener.fileno()
        with self._log_path.open("ab") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "tests.guarantees.serve", str(descriptor)),
                env=os.environ | self._environment,
                pass_fds=[descriptor],
                stdout=log_file,
                stderr=log_file,
            )

    async def kill(self):
        with suppress(ProcessLookupError):
            self._process.kill()
        await self._process.wait()

    def read_log(self):
        return self._log_path.read_text()

    def read_peak_memory_megabytes(self):
        """Linux only."""
        status = Path(f"/proc/{self._process.pid}/status").read_text()
        return int(status.split("VmHWM:")[1].split()[0]) // 1024


@asynccontextmanager
async def run_server(app):
    """Yield a process that shares the database, media directory and secrets of app."""
    settings = app.state.context.settings
    with socket.create_server(("127.0.0.1", 0)) as listener, TemporaryDirectory() as directory:
        async with run_smtp_server() as (smtp_port, mails):
            environment = build_environment(settings.database_url, settings.media_directory) | {
                "SMTP_PORT": str(smtp_port),
                "SMTP_SECURITY": "none",
                "PYTHONPATH": os.pathsep.join(sys.path),
            }
            server = ServerProcess(listener, environment, Path(directory) / "server.log", mails)
            await server.start()
            try:
                yield server
            finally:
                await server.kill()
