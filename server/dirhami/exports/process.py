"""Runs an export in a child process.

An export is minutes of Python code at its largest. In the server's process it would compete with
every request for the interpreter lock, and it could not be stopped when the client disconnects.
"""

import asyncio
import os
import pickle
import shutil
import sys
import tempfile
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from dirhami.exports.request import ExportRequest
from dirhami.media.store import MediaStore
from dirhami.settings import Settings

CHUNK_BYTES = 64 * 1024
DIRECTORY_PREFIX = "dirhami-export-"
ABANDONED_AGE_SECONDS = 6 * 3600


@dataclass(frozen=True)
class WorkerInput:
    """Sent on standard input, because other local users can read a command line."""

    request: ExportRequest
    settings: Settings
    media_store: MediaStore


class ExportFailedError(RuntimeError):
    pass


@asynccontextmanager
async def run_worker(worker_input: WorkerInput) -> AsyncIterator[AsyncIterator[bytes]]:
    """Yield the chunks of the ZIP. Leaving the block ends the process and deletes its files."""
    # openpyxl keeps unfinished sheets in temporary files. Only this user can open the directory.
    with tempfile.TemporaryDirectory(prefix=DIRECTORY_PREFIX) as temporary_directory:
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            "-P",
            "-m",
            "dirhami.exports.worker",
            stdin=asyncio.subprocess.PIPE,
            stdout=asyncio.subprocess.PIPE,
            env={
                **os.environ,
                "PYTHONPATH": os.pathsep.join(sys.path),
                "TMPDIR": temporary_directory,
            },
        )
        try:
            yield exchange_data(process, worker_input)
        finally:
            with suppress(ProcessLookupError):
                process.kill()
            # Unlike wait, communicate drains a full pipe, which would otherwise never close.
            await process.communicate()


async def exchange_data(
    process: asyncio.subprocess.Process, worker_input: WorkerInput
) -> AsyncIterator[bytes]:
    """The last chunk, which ends the ZIP, is withheld unless the process succeeds."""
    assert process.stdin is not None and process.stdout is not None
    process.stdin.write(pickle.dumps(worker_input))
    chunk = await process.stdout.read(CHUNK_BYTES)
    while next_chunk := await process.stdout.read(CHUNK_BYTES):
        yield chunk
        chunk = next_chunk
    if exit_code := await process.wait():
        raise ExportFailedError(f"worker ended with exit_code={exit_code}")
    yield chunk


def delete_abandoned_directories() -> None:
    """Delete the directories of exports during which the server and its worker were both killed."""
    for directory in Path(tempfile.gettempdir()).glob(f"{DIRECTORY_PREFIX}*"):
        # Another server process may delete it first, or own it.
        with suppress(FileNotFoundError, PermissionError):
            if time.time() - directory.stat().st_mtime > ABANDONED_AGE_SECONDS:
                shutil.rmtree(directory)
