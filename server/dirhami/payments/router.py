from uuid import UUID

from fastapi import APIRouter

from dirhami.changes.schemas import ChangeSet
from dirhami.payments import service
from dirhami.payments.schemas import PaymentInput, ReversalInput
from dirhami.web.dependencies import RequestWriter

router = APIRouter(prefix="/payments", tags=["payments"])


@router.post("", operation_id="payment.record")
async def record_payment(body: PaymentInput, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.record_payment, body)


@router.post("/{id}/reverse", operation_id="payment.reverse")
async def reverse_payment(id: UUID, body: ReversalInput, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.reverse_payment, id, body)
