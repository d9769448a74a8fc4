"""Schedules an account's writes by age, then runs them through the services in date order."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal
from typing import Concatenate, ParamSpec
from uuid import UUID, uuid4

from dev.server.stand_ins import ManualClock
from dirhami.businesses.schemas import BusinessInput
from dirhami.businesses.service import save_business
from dirhami.context import AppContext
from dirhami.customers.schemas import CustomerInput
from dirhami.customers.service import save_customer
from dirhami.domain.enums import ExpenseCategory, InvoiceFormat, PaymentMethod, VatTreatment
from dirhami.domain.line_totals import STANDARD_VAT_RATE, calculate_invoice_totals, split_amount
from dirhami.expenses.schemas import ExpenseInput
from dirhami.expenses.service import save_expense
from dirhami.invoices.drafts import save_draft
from dirhami.invoices.issuing import issue_invoice
from dirhami.invoices.schemas import InvoiceInput, InvoiceLineInput, IssueInput
from dirhami.items.schemas import ItemInput
from dirhami.items.service import save_item
from dirhami.media.images import EncodedImage
from dirhami.media.service import save_media
from dirhami.payments.schemas import PaymentInput
from dirhami.payments.service import record_payment
from dirhami.suppliers.schemas import SupplierInput
from dirhami.suppliers.service import save_supplier
from dirhami.writes.write import Write
from dirhami.writes.writer import Writer

Parameters = ParamSpec("Parameters")

SETUP_AGE_DAYS = 370


@dataclass(frozen=True)
class SeededInvoice:
    id: UUID
    total_fils: int


class Seeder:
    def __init__(self, context: AppContext, user_id: UUID) -> None:
        self._now = context.get_now()
        self.today = context.get_today()
        self._clock = ManualClock(self._now)
        self._context = replace(context, services=replace(context.services, clock=self._clock))
        self._writer = Writer(self._context, user_id)
        self._steps: list[tuple[int, Callable[[], Awaitable[object]]]] = []
        self._items: dict[UUID, ItemInput] = {}

    async def run(self) -> None:
        steps = sorted(self._steps, key=lambda step: -step[0])
        for index, (age_days, run_step) in enumerate(steps):
            # The milliseconds keep the records of one day in order.
            self._clock.now = self._now - timedelta(days=age_days, milliseconds=-index)
            await run_step()

    def schedule(
        self,
        age_days: int,
        apply: Callable[Concatenate[Write, Parameters], Awaitable[object]],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> None:
        self._steps.append((age_days, lambda: self._writer.run(apply, *args, **kwargs)))

    def get_date(self, age_days: int) -> date:
        return self.today - timedelta(days=age_days)

    def add_business(self, business: BusinessInput) -> None:
        self._business = business
        self.schedule(SETUP_AGE_DAYS, save_business, business)

    def add_image(self, image: EncodedImage) -> str:
        media_id = uuid4()

        async def save_image(write: Write) -> None:
            await save_media(write.session, self._context, write.user.id, media_id, image)

        self.schedule(SETUP_AGE_DAYS, save_image)
        return f"/media/{media_id}"

    def add_customer(self, customer: CustomerInput) -> UUID:
        customer_id = uuid4()
        self.schedule(SETUP_AGE_DAYS, save_customer, customer_id, customer)
        return customer_id

    def add_supplier(self, supplier: SupplierInput) -> UUID:
        supplier_id = uuid4()
        self.schedule(SETUP_AGE_DAYS, save_supplier, supplier_id, supplier)
        return supplier_id

    def add_item(self, item: ItemInput) -> UUID:
        item_id = uuid4()
        item.prices_include_vat = self._business.prices_include_vat
        self._items[item_id] = item
        self.schedule(SETUP_AGE_DAYS, save_item, item_id, item)
        return item_id

    def build_line(
        self, item_id: UUID, quantity: int = 1, discount_fils: int = 0
    ) -> InvoiceLineInput:
        item = self._items[item_id]
        return InvoiceLineInput(
            id=uuid4(),
            item_id=item_id,
            description=f"{item.name}\n{item.description or ''}",
            quantity=Decimal(quantity),
            unit_price_fils=item.unit_price_fils,
            discount_fils=discount_fils,
            vat_category=item.vat_category,
        )

    def add_draft(self, age_days: int, customer_id: UUID, *lines: InvoiceLineInput) -> None:
        draft = self._build_invoice(age_days, customer_id, list(lines), InvoiceFormat.FULL)
        self.schedule(age_days, save_draft, uuid4(), draft)

    def add_invoice(
        self,
        age_days: int,
        customer_id: UUID | None,
        *lines: InvoiceLineInput,
        invoice_format: InvoiceFormat = InvoiceFormat.FULL,
    ) -> SeededInvoice:
        totals = calculate_invoice_totals(
            lines,
            prices_include_vat=self._business.prices_include_vat,
            vat_registered=self._business.vat_registered,
        )
        invoice = SeededInvoice(uuid4(), totals.total_fils)
        draft = self._build_invoice(age_days, customer_id, list(lines), invoice_format)
        body = IssueInput(**dict(draft), expected_total_fils=invoice.total_fils)
        self.schedule(age_days, issue_invoice, invoice.id, body)
        return invoice

    def add_payment(
        self,
        age_days: int,
        invoice: SeededInvoice,
        method: PaymentMethod,
        *,
        amount_fils: int | None = None,
        reference: str | None = None,
    ) -> UUID:
        payment = PaymentInput(
            id=uuid4(),
            invoice_id=invoice.id,
            amount_fils=amount_fils or invoice.total_fils,
            date=self.get_date(age_days),
            method=method,
            reference=reference,
        )
        self.schedule(age_days, record_payment, payment)
        return payment.id

    def add_expense(
        self,
        age_days: int,
        category: ExpenseCategory,
        net_fils: int,
        note: str,
        *,
        supplier_id: UUID | None = None,
        has_vat: bool = True,
        vat_treatment: VatTreatment | None = None,
        receipt_image_path: str | None = None,
    ) -> None:
        totals = split_amount(net_fils, STANDARD_VAT_RATE, prices_include_vat=False)
        expense = ExpenseInput(
            supplier_id=supplier_id,
            date=self.get_date(age_days),
            category=category,
            net_fils=net_fils,
            vat_fils=totals.vat_fils if has_vat else 0,
            vat_treatment=vat_treatment,
            note=note,
            receipt_image_path=receipt_image_path,
        )
        self.schedule(age_days, save_expense, uuid4(), expense)

    def _build_invoice(
        self,
        age_days: int,
        customer_id: UUID | None,
        lines: list[InvoiceLineInput],
        invoice_format: InvoiceFormat,
    ) -> InvoiceInput:
        return InvoiceInput(
            format=invoice_format,
            customer_id=customer_id,
            issue_date=self.get_date(age_days),
            supply_date=self.get_date(age_days),
            due_date=self.get_date(age_days - self._business.payment_terms_days),
            template_id=self._business.default_template,
            prices_include_vat=self._business.prices_include_vat,
            notes=self._business.default_notes,
            lines=lines,
        )
