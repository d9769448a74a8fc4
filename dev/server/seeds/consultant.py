"""A design studio with a year of invoices in every status."""

from decimal import Decimal
from random import Random
from uuid import UUID, uuid4

from dev.server.seeds.consultant_expenses import schedule_expenses
from dev.server.seeds.seeder import Seeder
from dev.server.seeds.vat_filings import schedule_filings
from dirhami.businesses.schemas import BusinessInput
from dirhami.credit_notes.schemas import CreditNoteInput, CreditNoteLineInput
from dirhami.credit_notes.service import issue_credit_note
from dirhami.customers.schemas import CustomerInput
from dirhami.domain.enums import CreditReason, Emirate, PaymentMethod, VatCategory, VatCycle
from dirhami.invoices.service import mark_shared, void_invoice
from dirhami.items.schemas import ItemInput
from dirhami.payments.schemas import ReversalInput
from dirhami.payments.service import reverse_payment

FIRST_INVOICE_AGE_DAYS = 355
BUSINESS = BusinessInput(
    trade_name="Noor Studio",
    trade_name_arabic="استوديو نور",
    legal_name="Noor Studio Design L.L.C",
    address="Office 12, Al Quoz 1, Dubai",
    emirate=Emirate.DUBAI,
    phone="+971 4 000 0000",
    email="hello@example.com",
    trn="187654321400003",
    vat_registered=True,
    default_notes="Please quote the invoice number with your payment.",
    bank_name="Creekside Bank",
    bank_account_name="Noor Studio Design L.L.C",
    iban="AE070331234567890123456",
    vat_cycle=VatCycle.QUARTERLY_JANUARY,
)
# Key, name, address and TRN.
CUSTOMERS = [
    ("clinic", "Palm Court Clinic L.L.C", "Villa 7, Jumeirah 2, Dubai", "123456789700003"),
    ("cafe", "Saffron Lane Café", "Shop 3, Al Wasl Road, Dubai", "134567891200003"),
    ("realty", "Blue Dhow Real Estate", "Office 1408, Business Bay, Dubai", "145678912300003"),
    ("trading", "مؤسسة النور للتجارة", "المنطقة الصناعية 4، الشارقة", "156789123400003"),
    ("builder", "أحمد للمقاولات", "مصفح، أبوظبي", "167891234500003"),
    ("nursery", "Little Oryx Nursery", "Villa 22, Mirdif, Dubai", None),
    ("fitness", "Dune Line Fitness", "Warehouse 9, Al Quoz 3, Dubai", "178912345600003"),
]
ITEMS = {
    "brand": ItemInput(
        name="Brand identity design",
        description="Logo, colours and signage artwork",
        unit_price_fils=450_000,
    ),
    "website": ItemInput(
        name="Website design", description="Five pages, English and Arabic", unit_price_fils=720_000
    ),
    "social": ItemInput(name="Social media, monthly", unit_price_fils=280_000),
    "brochure": ItemInput(name="Brochure design", unit_price_fils=195_000),
    "photography": ItemInput(name="Photography, per hour", unit_price_fils=37_500),
    "consulting": ItemInput(name="Consulting, per hour", unit_price_fils=50_000),
    "export": ItemInput(
        name="Design services, export", unit_price_fils=560_000, vat_category=VatCategory.ZERO
    ),
}


def schedule_consultant(seeder: Seeder) -> None:
    seeder.add_business(BUSINESS)
    customers = {
        key: seeder.add_customer(
            CustomerInput(
                name=name,
                address=address,
                trn=trn,
                email=f"{key}@example.com",
                phone=f"+971 50 000 000{index}",
            )
        )
        for index, (key, name, address, trn) in enumerate(CUSTOMERS, start=1)
    }
    items = {key: seeder.add_item(item) for key, item in ITEMS.items()}
    schedule_paid_invoices(seeder, list(customers.values()), items)
    schedule_corrections(seeder, customers, items)
    schedule_open_invoices(seeder, customers, items)
    schedule_expenses(seeder)
    schedule_filings(seeder, BUSINESS.vat_cycle, FIRST_INVOICE_AGE_DAYS)


def schedule_paid_invoices(
    seeder: Seeder, customer_ids: list[UUID], items: dict[str, UUID]
) -> None:
    random = Random(1)
    for age_days in range(FIRST_INVOICE_AGE_DAYS, 10, -11):
        project = items[random.choice(["brand", "website", "social", "brochure"])]
        hourly_item = items[random.choice(["photography", "consulting"])]
        lines = [seeder.build_line(project), seeder.build_line(hourly_item, random.randint(2, 8))]
        invoice = seeder.add_invoice(age_days, random.choice(customer_ids), *lines)
        seeder.add_payment(
            age_days - random.randint(3, 13),
            invoice,
            PaymentMethod.BANK_TRANSFER,
            reference=f"FT{random.randint(10_000, 99_999)}-{random.randint(1000, 9999)}",
        )
    overseas_customer = CustomerInput(name="Northlight Apps Ltd", address="Harbour Street, Dublin")
    overseas_id = seeder.add_customer(overseas_customer)
    invoice = seeder.add_invoice(58, overseas_id, seeder.build_line(items["export"]))
    seeder.add_payment(49, invoice, PaymentMethod.BANK_TRANSFER)
    former_customer = CustomerInput(name="Old Souk Prints", address="Deira, Dubai", archived=True)
    former_id = seeder.add_customer(former_customer)
    invoice = seeder.add_invoice(340, former_id, seeder.build_line(items["brochure"]))
    seeder.add_payment(338, invoice, PaymentMethod.CASH)


def schedule_corrections(
    seeder: Seeder, customers: dict[str, UUID], items: dict[str, UUID]
) -> None:
    void = seeder.add_invoice(20, customers["cafe"], seeder.build_line(items["social"], 2))
    seeder.schedule(20, void_invoice, void.id)

    cancelled = seeder.add_invoice(44, customers["fitness"], seeder.build_line(items["brochure"]))
    credit = CreditNoteInput(
        id=uuid4(),
        invoice_id=cancelled.id,
        date=seeder.get_date(40),
        reason=CreditReason.CANCELLED,
        note="The campaign was postponed.",
    )
    seeder.schedule(40, issue_credit_note, credit)

    line = seeder.build_line(items["photography"], 8)
    refunded = seeder.add_invoice(31, customers["nursery"], line)
    seeder.add_payment(29, refunded, PaymentMethod.CARD)
    credit = CreditNoteInput(
        id=uuid4(),
        invoice_id=refunded.id,
        date=seeder.get_date(26),
        reason=CreditReason.PRICE_CHANGED,
        note="The shoot took six hours, not eight.",
        lines=[CreditNoteLineInput(invoice_line_id=line.id, quantity=Decimal(2))],
        refund_method=PaymentMethod.CARD,
    )
    seeder.schedule(26, issue_credit_note, credit)

    unpaid = seeder.add_invoice(52, customers["builder"], seeder.build_line(items["website"]))
    cheque_id = seeder.add_payment(41, unpaid, PaymentMethod.CHEQUE, reference="004417")
    reversal = ReversalInput(date=seeder.get_date(38), reason="Cheque returned by the bank")
    seeder.schedule(38, reverse_payment, cheque_id, reversal)


def schedule_open_invoices(
    seeder: Seeder, customers: dict[str, UUID], items: dict[str, UUID]
) -> None:
    overdue = seeder.add_invoice(23, customers["realty"], seeder.build_line(items["social"]))
    seeder.schedule(23, mark_shared, overdue.id)
    seeder.add_invoice(6, customers["trading"], seeder.build_line(items["brochure"], 2))
    paid = seeder.add_invoice(4, customers["cafe"], seeder.build_line(items["photography"], 4))
    seeder.add_payment(3, paid, PaymentMethod.CARD)
    partly_paid = seeder.add_invoice(
        2,
        customers["clinic"],
        seeder.build_line(items["brand"]),
        seeder.build_line(items["photography"], 6, discount_fils=15_000),
    )
    seeder.schedule(2, mark_shared, partly_paid.id)
    seeder.add_payment(
        0, partly_paid, PaymentMethod.BANK_TRANSFER, amount_fils=210_000, reference="FT27010-5521"
    )
    seeder.add_invoice(0, customers["fitness"], seeder.build_line(items["social"]))
    seeder.add_draft(1, customers["nursery"], seeder.build_line(items["website"]))
