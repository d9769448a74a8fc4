"""The export process: reads a WorkerInput from standard input, writes a ZIP to standard output."""

import asyncio
import json
import pickle
import sys
from typing import IO

from dirhami.database.connection import Database
from dirhami.encryption import parse_keyring
from dirhami.exports.accountant import write_accountant_export
from dirhami.exports.archive import write_archive
from dirhami.exports.process import WorkerInput
from dirhami.exports.request import ExportKind
from dirhami.exports.zip_writer import ZipWriter
from dirhami.logs import describe_error

WRITE_FUNCTIONS = {
    ExportKind.ARCHIVE: write_archive,
    ExportKind.ACCOUNTANT: write_accountant_export,
}


async def write_export(worker_input: WorkerInput, output: IO[bytes]) -> None:
    """Reads one snapshot on a connection of its own, outside the server's pool."""
    request, settings = worker_input.request, worker_input.settings
    keyring = parse_keyring(settings.encryption_keys.get_secret_value())
    database = Database(settings.database_url, keyring, pool_size=1)
    zip_writer = ZipWriter(output, request, worker_input.media_store, keyring)
    try:
        async with database.read_snapshot() as session:
            await WRITE_FUNCTIONS[request.kind](session, request, zip_writer)
    finally:
        await database.close()
    zip_writer.close()


if __name__ == "__main__":
    try:
        asyncio.run(write_export(pickle.load(sys.stdin.buffer), sys.stdout.buffer))
    except Exception as error:  # Python's own traceback would print messages that quote user input.
        sys.exit(json.dumps({"event": "export_failed", "level": "error", **describe_error(error)}))
