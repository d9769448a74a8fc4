from fastapi import APIRouter

from dirhami.changes.schemas import ChangeSet
from dirhami.credit_notes import service
from dirhami.credit_notes.schemas import CreditNoteInput
from dirhami.web.dependencies import RequestWriter

router = APIRouter(prefix="/credit-notes", tags=["credit notes"])


@router.post("", operation_id="creditNote.issue")
async def issue_credit_note(body: CreditNoteInput, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.issue_credit_note, body)
