import json
from io import BytesIO
from zipfile import ZipFile

from dirhami.changes.schemas import ChangeSet
from dirhami.exports import archive
from dirhami.exports.process import WorkerInput
from dirhami.exports.request import ExportKind, ExportRequest
from dirhami.exports.schemas import ExportPeriod
from dirhami.exports.worker import write_export
from tests.accounts.test_purge import fill_account
from tests.exports.downloads import download_zip
from tests.support.factories import NOW

PATH = "/exports/archive"


async def test_archive_has_every_record_of_the_free_owner_only(app, owner, other_owner):
    await fill_account(app, owner)
    await fill_account(app, other_owner)
    changes = await owner.list_changes()

    zip_file = await download_zip(owner, PATH)

    for name, field in ChangeSet.model_fields.items():
        if name != "deletions":
            records = json.loads(zip_file.read(f"{name.replace('_', '-')}.json"))
            assert records == changes[field.serialization_alias]


async def test_archive_has_every_image_decrypted(owner, other_owner):
    path = await owner.upload_image()
    await other_owner.upload_image()

    zip_file = await download_zip(owner, PATH)

    images = {name: zip_file.read(name) for name in zip_file.namelist() if "media/" in name}
    assert images == {f"{path[1:]}.jpg": (await owner.get(path)).content}


async def test_archive_lists_image_whose_file_is_lost(owner, services):
    path = await owner.upload_image()
    await services.media_store.delete_all(owner.id)

    zip_file = await download_zip(owner, PATH)

    assert zip_file.read("missing-images.txt").decode() == f"{path[1:]}.jpg\n"


async def test_archive_ignores_writes_made_while_it_runs(owner, settings, services, monkeypatch):
    stream_rows = archive.stream_rows

    async def write_then_stream_rows(session, query):
        await owner.save_customer()
        async for row in stream_rows(session, query):
            yield row

    monkeypatch.setattr(archive, "stream_rows", write_then_stream_rows)
    request = ExportRequest(ExportKind.ARCHIVE, owner.id, ExportPeriod(), NOW)
    output = BytesIO()

    await write_export(WorkerInput(request, settings, services.media_store), output)

    assert json.loads(ZipFile(output).read("customers.json")) == []
