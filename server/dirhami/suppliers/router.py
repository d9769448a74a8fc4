from uuid import UUID

from fastapi import APIRouter

from dirhami.changes.schemas import ChangeSet
from dirhami.suppliers import service
from dirhami.suppliers.schemas import SupplierInput
from dirhami.web.dependencies import RequestWriter

router = APIRouter(prefix="/suppliers", tags=["suppliers"])


@router.put("/{id}", operation_id="supplier.save")
async def save_supplier(id: UUID, body: SupplierInput, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.save_supplier, id, body)


@router.delete("/{id}", operation_id="supplier.delete")
async def delete_supplier(id: UUID, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.delete_supplier, id)
