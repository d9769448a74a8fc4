"""The development server: python -m dev.server, from the repository root."""

import asyncio
import logging
import shutil
import signal
import socket
import sys
from contextlib import suppress
from pathlib import Path
from typing import Annotated

import asyncpg
import typer
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server import databases
from dev.server.routes import create_dev_router
from dev.server.seeds.accounts import SEEDS, seed_accounts
from dev.server.settings import DevEnvironment, create_settings
from dev.server.stand_ins import FIXED_CODE, MailSink, SeededLoginCodeGenerator
from dirhami.app import create_app
from dirhami.database.migrate import migrate_database
from dirhami.logs import configure_logging
from dirhami.media.store import DirectoryMediaStore
from dirhami.services import Services, SystemClock
from dirhami.settings import Settings
from dirhami.web.server import create_server

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
CONNECTION_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError)


def create_database(database_url: str) -> None:
    try:
        asyncio.run(databases.create_database_if_absent(database_url))
    except CONNECTION_ERRORS as error:
        sys.exit(
            f"Cannot use PostgreSQL ({error}). Start it, or set DATABASE_URL in the environment "
            "or .env to postgresql://user:password@host:port/dirhami."
        )


def open_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on port {port} ({error.strerror}). Set PORT to a free port.")


def create_dev_app(settings: Settings, services: Services, mail_sink: MailSink) -> FastAPI:
    app = create_app(settings, services)
    app.include_router(create_dev_router(mail_sink))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def serve(environment: DevEnvironment, settings: Settings, *, seed: bool) -> None:
    mail_sink = MailSink()
    services = Services(
        clock=SystemClock(),
        code_generator=SeededLoginCodeGenerator(SEEDS.keys()),
        mail_sender=mail_sink,
        media_store=DirectoryMediaStore(settings.media_directory),
    )
    app = create_dev_app(settings, services, mail_sink)
    server = create_server(app, environment.host, environment.port)
    # A signal only asks the server to stop, so it interrupts neither seeding nor cleanup.
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, lambda *_: setattr(server, "should_exit", True))

    create_database(settings.database_url)
    asyncio.run(migrate_database(settings.database_url))
    if seed:
        asyncio.run(seed_accounts(settings, services))
        print(f"Test logins (code {FIXED_CODE}): {', '.join(SEEDS)}")
    listener = open_listener(environment.host, environment.port)
    print(f"Dirhami API listening on http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
    server.run([listener])


def main(
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database and media directory, and drop both on exit.")
    ] = False,
    seed: Annotated[bool, typer.Option(help="Create the test logins that are absent.")] = True,
) -> None:
    configure_logging(logging.WARNING)
    environment = DevEnvironment()
    database_url = environment.database_url
    if temporary_database:
        database_url = databases.create_temporary_url(database_url)
    media_directory = DATA_DIRECTORY / databases.get_database_name(database_url)
    try:
        serve(environment, create_settings(database_url, media_directory), seed=seed)
    finally:
        if temporary_database:
            # If PostgreSQL is unreachable, the reason has been reported already.
            with suppress(*CONNECTION_ERRORS):
                asyncio.run(databases.drop_database(database_url))
            shutil.rmtree(media_directory, ignore_errors=True)


cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
cli.command()(main)
cli()
