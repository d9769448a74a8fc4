import asyncio

from typer.testing import CliRunner

from dev.server.settings import derive_secret
from dirhami import cli


def build_environment(database_url, media_directory):
    return {
        "DATABASE_URL": database_url,
        "MEDIA_DIRECTORY": str(media_directory),
        "SESSION_SECRET": derive_secret("sessions"),
        "LOOKUP_SECRET": derive_secret("lookup"),
        "ENCRYPTION_KEYS": f"1:{derive_secret('encryption')}",
        "OPERATOR_EMAIL": "operator@example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "Dirhami <no-reply@example.com>",
    }


async def run_command(app, *arguments):
    """Run the dirhami command on the database of app."""
    settings = app.state.context.settings
    environment = build_environment(settings.database_url, settings.media_directory)
    # A command starts its own event loop, so it needs another thread.
    return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments, env=environment)
