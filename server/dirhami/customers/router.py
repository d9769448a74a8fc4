from uuid import UUID

from fastapi import APIRouter

from dirhami.changes.schemas import ChangeSet
from dirhami.customers import service
from dirhami.customers.schemas import CustomerInput
from dirhami.web.dependencies import RequestWriter

router = APIRouter(prefix="/customers", tags=["customers"])


@router.put("/{id}", operation_id="customer.save")
async def save_customer(id: UUID, body: CustomerInput, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.save_customer, id, body)


@router.delete("/{id}", operation_id="customer.delete")
async def delete_customer(id: UUID, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.delete_customer, id)
