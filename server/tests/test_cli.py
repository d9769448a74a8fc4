import asyncio

import pytest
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


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", None),
        ("SESSION_SECRET", "k3J9x"),
        ("LOOKUP_SECRET", "please-change-this-before-going-live"),
        ("ENCRYPTION_KEYS", f"1:{'A' * 43}="),
        ("SMTP_HOST", None),
    ],
)
def test_serve_refuses_missing_or_placeholder_setting(database_url, tmp_path, name, value):
    environment = build_environment(database_url, tmp_path) | {name: value}

    result = CliRunner().invoke(cli.app, ["serve"], env=environment)

    assert (result.exit_code, result.stderr.split(":")[0]) == (1, name)


@pytest.mark.parametrize(
    ("command", "expected_output"),
    [
        ("migrate", "The database schema is current."),
        ("rotate-keys", "Re-encrypted 0 rows and files."),
        ("rotate-epoch", "The database epoch is now"),
    ],
)
async def test_command_succeeds(isolated_app, tmp_path, command, expected_output):
    environment = build_environment(isolated_app.state.context.settings.database_url, tmp_path)

    # A command starts its own event loop, so it needs another thread.
    result = await asyncio.to_thread(CliRunner().invoke, cli.app, [command], env=environment)

    assert result.stdout.startswith(expected_output)
