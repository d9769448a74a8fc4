from uuid import UUID

from dirhami.expenses.models import ExpenseRow
from dirhami.suppliers.models import SupplierRow
from dirhami.suppliers.schemas import SupplierInput
from dirhami.writes.write import Write


async def save_supplier(write: Write, supplier_id: UUID, body: SupplierInput) -> None:
    supplier = await write.find(SupplierRow, supplier_id)
    if supplier is None:
        supplier = SupplierRow(id=supplier_id)
    elif supplier.name != body.name:
        for expense in await write.find_all(ExpenseRow, ExpenseRow.supplier_id == supplier_id):
            expense.supplier_name = body.name
            write.save(expense)
    supplier.assign_fields(body)
    write.save(supplier)


async def delete_supplier(write: Write, supplier_id: UUID) -> None:
    """The supplier's expenses lose the reference and keep their copy of its name."""
    for expense in await write.find_all(ExpenseRow, ExpenseRow.supplier_id == supplier_id):
        expense.supplier_id = None
        write.save(expense)
    await write.delete(SupplierRow, supplier_id)
