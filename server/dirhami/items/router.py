from uuid import UUID

from fastapi import APIRouter

from dirhami.changes.schemas import ChangeSet
from dirhami.items import service
from dirhami.items.schemas import ItemInput
from dirhami.web.dependencies import RequestWriter

router = APIRouter(prefix="/items", tags=["items"])


@router.put("/{id}", operation_id="item.save")
async def save_item(id: UUID, body: ItemInput, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.save_item, id, body)


@router.delete("/{id}", operation_id="item.delete")
async def delete_item(id: UUID, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.delete_item, id)
