"""The owner's archive: every record in the API's JSON form, and every image."""

from collections.abc import Callable
from functools import partial
from typing import Any

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.accounts.models import UserRow
from dirhami.accounts.schemas import Account
from dirhami.businesses.models import BusinessRow
from dirhami.businesses.schemas import Business
from dirhami.changes.record_tables import serialize_invoice
from dirhami.credit_notes.models import CreditNoteRow
from dirhami.credit_notes.schemas import CreditNote
from dirhami.customers.models import CustomerRow
from dirhami.customers.schemas import Customer
from dirhami.database.base import RecordRow
from dirhami.expenses.models import ExpenseRow
from dirhami.expenses.schemas import Expense
from dirhami.exports.cursor import stream_rows
from dirhami.exports.queries import select_records
from dirhami.exports.request import ExportRequest
from dirhami.exports.zip_writer import IMAGE_EXTENSIONS, ZipWriter
from dirhami.invoices.models import InvoiceRow
from dirhami.items.models import ItemRow
from dirhami.items.schemas import Item
from dirhami.media.models import MediaRow
from dirhami.payments.models import PaymentRow
from dirhami.payments.schemas import Payment
from dirhami.suppliers.models import SupplierRow
from dirhami.suppliers.schemas import Supplier
from dirhami.vat_returns.models import VatReturnRow
from dirhami.vat_returns.schemas import VatReturn


async def write_archive(
    session: AsyncSession, request: ExportRequest, zip_writer: ZipWriter
) -> None:
    account = Account.model_validate(await session.get_one(UserRow, request.user_id))
    with zip_writer.open_text("account.json") as file:
        file.write(account.model_dump_json(by_alias=True))
    if business := await session.get(BusinessRow, (request.user_id, request.user_id)):
        with zip_writer.open_text("business.json") as file:
            file.write(Business.model_validate(business).model_dump_json(by_alias=True))

    record_lists: list[tuple[str, type[RecordRow], Callable[[Any], BaseModel]]] = [
        ("customers.json", CustomerRow, Customer.model_validate),
        ("items.json", ItemRow, Item.model_validate),
        ("suppliers.json", SupplierRow, Supplier.model_validate),
        ("invoices.json", InvoiceRow, partial(serialize_invoice, today=request.today)),
        ("payments.json", PaymentRow, Payment.model_validate),
        ("credit-notes.json", CreditNoteRow, CreditNote.model_validate),
        ("expenses.json", ExpenseRow, Expense.model_validate),
        ("vat-returns.json", VatReturnRow, VatReturn.model_validate),
    ]
    for path, model, serialize_row in record_lists:
        with zip_writer.open_text(path) as file:
            file.write("[")
            separator = "\n"
            async for row in stream_rows(session, select_records(model, request)):
                file.write(separator + serialize_row(row).model_dump_json(by_alias=True))
                separator = ",\n"
            file.write("\n]\n")

    images = select(MediaRow.id, MediaRow.content_type).where(request.filter_rows(MediaRow))
    async for media_id, content_type in stream_rows(session, images):
        await zip_writer.add_image(f"media/{media_id}.{IMAGE_EXTENSIONS[content_type]}", media_id)
