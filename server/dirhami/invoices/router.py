from uuid import UUID

from fastapi import APIRouter

from dirhami.changes.schemas import ChangeSet
from dirhami.invoices import drafts, issuing, service
from dirhami.invoices.schemas import InvoiceInput, IssueInput
from dirhami.web.dependencies import RequestWriter

router = APIRouter(prefix="/invoices", tags=["invoices"])


@router.put("/{id}", operation_id="invoice.saveDraft")
async def save_draft(id: UUID, body: InvoiceInput, writer: RequestWriter) -> ChangeSet:
    return await writer.run(drafts.save_draft, id, body)


@router.delete("/{id}", operation_id="invoice.deleteDraft")
async def delete_draft(id: UUID, writer: RequestWriter) -> ChangeSet:
    return await writer.run(drafts.delete_draft, id)


@router.post("/{id}/issue", operation_id="invoice.issue")
async def issue_invoice(id: UUID, body: IssueInput, writer: RequestWriter) -> ChangeSet:
    """Numbers and locks the invoice with the body's content, with or without a saved draft."""
    return await writer.run(issuing.issue_invoice, id, body)


@router.post("/{id}/share", operation_id="invoice.markShared")
async def mark_shared(id: UUID, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.mark_shared, id)


@router.post("/{id}/void", operation_id="invoice.void")
async def void_invoice(id: UUID, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.void_invoice, id)
