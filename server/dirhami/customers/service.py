from uuid import UUID

from sqlalchemy import exists, select

from dirhami.customers.models import CustomerRow
from dirhami.customers.schemas import CustomerInput
from dirhami.errors import ConflictError, ErrorCode
from dirhami.invoices.models import InvoiceRow
from dirhami.plans.limits import check_customer_limit
from dirhami.writes.write import Write


async def save_customer(write: Write, customer_id: UUID, body: CustomerInput) -> None:
    customer = await write.find(CustomerRow, customer_id)
    if customer is None:
        await check_customer_limit(write)
        customer = CustomerRow(id=customer_id, created_at=write.now)
    customer.assign_fields(body)
    write.save(customer)


async def delete_customer(write: Write, customer_id: UUID) -> None:
    """Delete a customer without issued invoices. Its drafts remain, with no customer."""
    has_issued_invoices = exists().where(
        InvoiceRow.user_id == write.user.id,
        InvoiceRow.customer_id == customer_id,
        InvoiceRow.issued_at.is_not(None),
    )
    if await write.session.scalar(select(has_issued_invoices)):
        raise ConflictError(
            ErrorCode.CUSTOMER_HAS_INVOICES, f"customer_id={customer_id} has issued invoices"
        )
    for draft in await write.find_all(InvoiceRow, InvoiceRow.customer_id == customer_id):
        draft.customer_id = None
        write.save(draft)
    await write.delete(CustomerRow, customer_id)
