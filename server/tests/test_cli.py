import pytest
from typer.testing import CliRunner

from dirhami import cli
from tests.support.cli import build_environment, run_command


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", None),
        ("SESSION_SECRET", "k3J9x"),
        ("LOOKUP_SECRET", "please-change-this-before-going-live"),
        ("ENCRYPTION_KEYS", f"1:{'A' * 43}="),
        ("OPERATOR_EMAIL", None),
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
async def test_command_succeeds(isolated_app, command, expected_output):
    result = await run_command(isolated_app, command)

    assert result.stdout.startswith(expected_output)


async def test_set_plan_finds_account_by_email_in_any_case(app, owner):
    await run_command(app, "set-plan", owner.email.upper(), "pro", "--status", "past_due")

    entitlement = await owner.get_entitlement()
    assert (entitlement["planId"], entitlement["planStatus"]) == ("pro", "past_due")


async def test_set_plan_refuses_unknown_email(app):
    result = await run_command(app, "set-plan", "unknown@example.com", "pro")

    assert (result.exit_code, result.stderr) == (1, "no account has email=unknown@example.com\n")
