from contextlib import asynccontextmanager, contextmanager
from datetime import date
from uuid import uuid4

from sqlalchemy import event

from dev.server import databases
from dev.server.settings import DevEnvironment
from dirhami.database.migrate import migrate_database
from dirhami.vat_returns.models import VatReturnRow


@asynccontextmanager
async def create_migrated_database():
    """Yield the URL of a temporary database on the server of DATABASE_URL."""
    url = databases.create_temporary_url(DevEnvironment().database_url)
    await databases.create_database_if_absent(url)
    try:
        await migrate_database(url)
        yield url
    finally:
        await databases.drop_database(url)


@contextmanager
def record_statements(context):
    """Yield a list that receives each SQL statement that the app executes."""
    statements = []

    def record(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = context.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record)


async def link_to_vat_return(write, model, record_id):
    """Put a document in a new filed return. Pass it to Owner.run."""
    vat_return = VatReturnRow(
        id=uuid4(),
        start_date=date(2027, 1, 1),
        end_date=date(2027, 3, 31),
        filed_at=write.now,
        boxes=[],
    )
    document = await write.get(model, record_id)
    document.vat_return_id = vat_return.id
    write.save(vat_return)
    write.save(document)
