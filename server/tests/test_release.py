"""The server as an operator gets it: built, installed outside the checkout, and run by its CLI."""

import asyncio
import os
import re
import shutil
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from zipfile import ZipFile

import pytest
from httpx import AsyncClient, TransportError

from dev.server import databases
from dev.server.settings import DevEnvironment
from dev.server.smtp_sink import run_smtp_server
from tests.support import factories
from tests.support.certificate import create_certificate
from tests.support.cli import build_environment
from tests.support.owner import read_json

SERVER_DIRECTORY = Path(__file__).parents[1]
# The build backend and the dependencies come from the running environment, so nothing is fetched.
OFFLINE_PIP_OPTIONS = ["--no-index", "--no-deps", "--no-build-isolation", "--no-cache-dir"]
STARTUP_TIMEOUT_SECONDS = 120
EMAIL = "owner@example.com"


def run_pip(command, *arguments):
    pip = [sys.executable, "-m", "pip", "--disable-pip-version-check"]
    subprocess.run([*pip, command, *OFFLINE_PIP_OPTIONS, *arguments], check=True)


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    run_pip("wheel", "--wheel-dir", output_directory, SERVER_DIRECTORY)
    return next(output_directory.glob("*.whl"))


@pytest.fixture
def git_url(tmp_path):
    """The URL of a new repository with the working tree's server directory."""
    repository = tmp_path / "repository"
    ignore = shutil.ignore_patterns(".*", "__pycache__")
    shutil.copytree(SERVER_DIRECTORY, repository / "server", ignore=ignore)
    git = ["git", "-C", repository, "-c", "user.name=Test", "-c", f"user.email={EMAIL}"]
    for arguments in (["init"], ["add", "."], ["commit", "--no-gpg-sign", "-m", "Release"]):
        subprocess.run([*git, *arguments], check=True)
    return f"git+{repository.as_uri()}#subdirectory=server"


@pytest.fixture
async def empty_database_url():
    url = databases.create_temporary_url(DevEnvironment().database_url)
    await databases.create_database_if_absent(url)
    yield url
    await databases.drop_database(url)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until_healthy(client, process):
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while process.returncode is None:
            with suppress(TransportError):
                return (await client.get("/health")).raise_for_status()
            await asyncio.sleep(0.2)
    pytest.fail(f"dirhami serve exited with returncode={process.returncode}")


@asynccontextmanager
async def serve_installation(directory, environment):
    """Run `dirhami migrate` and `dirhami serve` from directory, and yield a client."""
    command = directory / "bin" / "dirhami"
    options = {"cwd": directory, "env": os.environ | environment | {"PYTHONPATH": str(directory)}}
    await asyncio.to_thread(subprocess.run, [command, "migrate"], check=True, **options)
    port = find_free_port()
    arguments = ["serve", "--host", "127.0.0.1", "--port", str(port)]
    process = await asyncio.create_subprocess_exec(command, *arguments, **options)
    try:
        base_url = f"http://127.0.0.1:{port}"
        async with AsyncClient(base_url=base_url, timeout=60, trust_env=False) as client:
            await wait_until_healthy(client, process)
            yield client
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


async def sign_in_by_mail(client, messages):
    (await client.post("/auth/code", json={"email": EMAIL})).raise_for_status()
    code = re.search(r"[0-9]{6}", messages[0].get_content())[0]
    result = read_json(await client.post("/auth/verify", json={"email": EMAIL, "code": code}))
    client.headers["Authorization"] = f"Bearer {result['token']}"


async def send_write(client, method, path, body):
    headers = {"Idempotency-Key": factories.create_id()}
    return read_json(await client.request(method, path, json=body, headers=headers))


def test_wheel_holds_only_the_package(wheel_path):
    with ZipFile(wheel_path) as wheel:
        paths = [Path(name) for name in wheel.namelist() if ".dist-info/" not in name]
        sources = "\n".join(wheel.read(path.as_posix()).decode() for path in paths)

    assert {path.parts[0] for path in paths} == {"dirhami"}
    assert [path for path in paths if path.name.startswith(("test_", "conftest"))] == []
    assert re.findall(r"""(?:from|import) (?:dev|tests)\b|["']/dev\b""", sources) == []


@pytest.mark.parametrize("source_fixture", ["wheel_path", "git_url"])
async def test_installed_server_issues_invoice(
    request, source_fixture, empty_database_url, tmp_path
):
    installation = tmp_path / "installation"
    run_pip("install", "--target", installation, request.getfixturevalue(source_fixture))
    certificate_path = create_certificate(tmp_path)
    environment = build_environment(empty_database_url, tmp_path / "media")

    async with run_smtp_server(certificate_path) as (smtp_port, messages):
        environment |= {"SMTP_PORT": str(smtp_port), "SSL_CERT_FILE": str(certificate_path)}
        async with serve_installation(installation, environment) as client:
            await sign_in_by_mail(client, messages)
            await send_write(client, "PUT", "/business", factories.build_business())
            path = f"/invoices/{factories.create_id()}/issue"
            body = factories.build_issue(issueDate="2025-01-15")
            [invoice] = (await send_write(client, "POST", path, body))["invoices"]

    assert (invoice["number"], invoice["totalFils"]) == ("INV-00001", 21000)
