"""What an export will contain, without producing it."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dirhami.credit_notes.models import CreditNoteRow
from dirhami.customers.models import CustomerRow
from dirhami.expenses.models import ExpenseRow
from dirhami.exports.queries import IS_EXPENSE_PHOTO
from dirhami.exports.request import ExportKind, ExportRequest
from dirhami.exports.schemas import ExportSummary
from dirhami.invoices.models import InvoiceRow
from dirhami.items.models import ItemRow
from dirhami.media.models import MediaRow
from dirhami.payments.models import PaymentRow
from dirhami.suppliers.models import SupplierRow

COUNTED_MODELS = {
    "invoice_count": InvoiceRow,
    "receipt_count": PaymentRow,
    "credit_note_count": CreditNoteRow,
    "expense_count": ExpenseRow,
    "customer_count": CustomerRow,
    "item_count": ItemRow,
    "supplier_count": SupplierRow,
}
# Typical compressed sizes: of a ZIP without records, and of one record.
EMPTY_ZIP_BYTES = {ExportKind.ARCHIVE: 2_000, ExportKind.ACCOUNTANT: 12_000}
RECORD_BYTES = {ExportKind.ARCHIVE: 100, ExportKind.ACCOUNTANT: 70}


async def summarize_export(session: AsyncSession, request: ExportRequest) -> ExportSummary:
    record_counts = {}
    for name, model in COUNTED_MODELS.items():
        query = select(func.count()).select_from(model).where(request.filter_rows(model))
        record_counts[name] = (await session.scalars(query)).one()

    images = select(func.count(), func.coalesce(func.sum(MediaRow.byte_count), 0))
    images = images.where(request.filter_rows(MediaRow))
    if request.kind is ExportKind.ACCOUNTANT:
        images = images.where(IS_EXPENSE_PHOTO, request.filter_rows(ExpenseRow))
    image_count, image_bytes = (await session.execute(images)).one()

    record_bytes = sum(record_counts.values()) * RECORD_BYTES[request.kind]
    return ExportSummary(
        **record_counts,
        image_count=image_count,
        estimated_byte_count=EMPTY_ZIP_BYTES[request.kind] + record_bytes + int(image_bytes),
    )
