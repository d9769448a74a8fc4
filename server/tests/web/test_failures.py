from sqlalchemy import func, select

from dev.server.databases import connect_to_server
from tests.support.factories import create_email
from tests.support.owner import create_client, read_error, read_json


async def test_unexpected_error_is_logged_without_its_message(create_custom_app, capsys):
    class FailingCodeGenerator:
        def generate_code(self, email):
            raise RuntimeError(email)

    client = create_client(create_custom_app(code_generator=FailingCodeGenerator()))
    email = create_email()

    response = await client.post("/auth/code", json={"email": email})

    log = capsys.readouterr().out
    assert read_error(response) == (500, "INTERNAL")
    assert "RuntimeError" in log
    assert email not in log


async def test_server_recovers_from_dropped_connection(create_custom_app, database_url):
    app = create_custom_app()
    async with app.state.context.database.read() as session:
        backend_pid = await session.scalar(select(func.pg_backend_pid()))
    async with connect_to_server(database_url) as connection:
        await connection.execute("SELECT pg_terminate_backend($1, 10000)", backend_pid)
    client = create_client(app)

    assert read_error(await client.get("/health")) == (503, "UNAVAILABLE")
    assert read_json(await client.get("/health")) == {"status": "ok"}
