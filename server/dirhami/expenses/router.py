from uuid import UUID

from fastapi import APIRouter

from dirhami.changes.schemas import ChangeSet
from dirhami.expenses import service
from dirhami.expenses.schemas import ExpenseInput
from dirhami.web.dependencies import RequestWriter

router = APIRouter(prefix="/expenses", tags=["expenses"])


@router.put("/{id}", operation_id="expense.save")
async def save_expense(id: UUID, body: ExpenseInput, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.save_expense, id, body)


@router.delete("/{id}", operation_id="expense.delete")
async def delete_expense(id: UUID, writer: RequestWriter) -> ChangeSet:
    return await writer.run(service.delete_expense, id)
