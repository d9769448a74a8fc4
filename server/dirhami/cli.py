"""The `dirhami` command. Its settings come from environment variables."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from typing import Annotated, TypeVar
from uuid import UUID

import typer
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from dirhami.accounts.service import get_user_by_email
from dirhami.app import create_app
from dirhami.changes import epoch
from dirhami.context import AppContext, create_context
from dirhami.database import key_rotation
from dirhami.database.migrate import migrate_database
from dirhami.errors import NotFoundError
from dirhami.logs import configure_logging
from dirhami.mail import SmtpMailSender
from dirhami.media.store import DirectoryMediaStore
from dirhami.plans import service as plans
from dirhami.plans.enums import PlanId, PlanStatus
from dirhami.services import RandomCodeGenerator, Services, SystemClock
from dirhami.settings import DatabaseSettings, Settings, SmtpSettings
from dirhami.web.server import create_server, tune_garbage_collector
from dirhami.writes.writer import Writer

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
ResultT = TypeVar("ResultT")

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        for detail in error.errors():
            typer.echo(f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}", err=True)
        raise typer.Exit(1) from None


def create_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        code_generator=RandomCodeGenerator(),
        mail_sender=SmtpMailSender(load_settings(SmtpSettings)),
        media_store=DirectoryMediaStore(settings.media_directory),
    )


def run_with_context(run: Callable[[AppContext], Awaitable[ResultT]]) -> ResultT:
    settings = load_settings(Settings)
    context = create_context(settings, create_services(settings))

    async def run_and_close() -> ResultT:
        try:
            return await run(context)
        finally:
            await context.database.close()

    return asyncio.run(run_and_close())


@app.command()
def serve(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
) -> None:
    """Run one API process. A reverse proxy in front of it terminates TLS."""
    settings = load_settings(Settings)
    services = create_services(settings)
    configure_logging(logging.INFO)
    server = create_server(create_app(settings, services), host, port)
    tune_garbage_collector()
    server.run()


@app.command()
def migrate() -> None:
    """Create or upgrade the tables."""
    asyncio.run(migrate_database(load_settings(DatabaseSettings).database_url))
    typer.echo("The database schema is current.")


@app.command()
def set_plan(email: str, plan: PlanId, status: PlanStatus = PlanStatus.ACTIVE) -> None:
    """Set an account's plan and close its pending request. Its devices update at once."""

    async def apply_plan(context: AppContext) -> None:
        user = await get_user_by_email(context, email)
        await Writer(context, user.id).run(plans.set_plan, plan, status)

    try:
        run_with_context(apply_plan)
    except NotFoundError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from None
    typer.echo(f"{email} is now on the {plan} plan ({status}).")


@app.command()
def rotate_keys() -> None:
    """Re-encrypt all data with the first key of ENCRYPTION_KEYS."""
    rewritten_count = run_with_context(key_rotation.rotate_keys)
    typer.echo(f"Re-encrypted {rewritten_count} rows and files.")


@app.command()
def rotate_epoch() -> None:
    """Make every device download its records again. Run it after a database restore."""

    async def rotate(context: AppContext) -> UUID:
        async with context.database.begin() as session:
            return await epoch.rotate_epoch(session, context.get_now())

    typer.echo(f"The database epoch is now {run_with_context(rotate)}.")
