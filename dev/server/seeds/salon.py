"""A salon with VAT-inclusive prices and mostly walk-in sales."""

from random import Random

from dev.server.seeds.images import draw_flower_logo
from dev.server.seeds.seeder import Seeder
from dirhami.businesses.schemas import BusinessInput
from dirhami.customers.schemas import CustomerInput
from dirhami.domain.enums import Emirate, ExpenseCategory, InvoiceFormat, PaymentMethod, VatCycle
from dirhami.items.schemas import ItemInput
from dirhami.suppliers.schemas import SupplierInput

BOUTIQUE_TEMPLATE_ID = 4
PRICES_FILS = {
    "Cut and blow-dry": 18_000,
    "صبغة شعر (50 مل)": 25_000,
    "Manicure": 9_000,
    "Pedicure": 11_000,
    "نقش حناء": 15_000,
    "Eyebrow threading": 4_000,
    "Keratin treatment": 65_000,
}
CUSTOMERS = [
    CustomerInput(name="قاعة اللؤلؤة للأفراح", address="المجاز 2، الشارقة", phone="050 000 0021"),
    CustomerInput(
        name="Lagoon View Hotel",
        address="Corniche Street, Sharjah",
        trn="155667788900003",
        email="events@example.com",
    ),
    CustomerInput(name="استوديو الريم للتصوير", address="الخان، الشارقة", phone="055 000 0022"),
]


def schedule_salon(seeder: Seeder) -> None:
    seeder.add_business(
        BusinessInput(
            trade_name="Jasmine Court Salon",
            trade_name_arabic="صالون دار الياسمين",
            address="Shop 4, Al Majaz 3, Sharjah",
            emirate=Emirate.SHARJAH,
            phone="+971 6 000 0000",
            email="salon@example.com",
            trn="198765432100003",
            vat_registered=True,
            logo_path=seeder.add_image(draw_flower_logo()),
            default_template=BOUTIQUE_TEMPLATE_ID,
            payment_terms_days=0,
            prices_include_vat=True,
            vat_cycle=VatCycle.QUARTERLY_FEBRUARY,
        )
    )
    item_ids = [
        seeder.add_item(ItemInput(name=name, unit_price_fils=price_fils))
        for name, price_fils in PRICES_FILS.items()
    ]
    random = Random(2)
    for age_days in range(36):
        lines = [seeder.build_line(item) for item in random.sample(item_ids, random.randint(1, 3))]
        sale = seeder.add_invoice(age_days, None, *lines, invoice_format=InvoiceFormat.SIMPLIFIED)
        seeder.add_payment(age_days, sale, random.choice([PaymentMethod.CARD, PaymentMethod.CASH]))
    for index, customer in enumerate(CUSTOMERS):
        age_days = index * 6
        lines = [seeder.build_line(item, 6) for item in random.sample(item_ids, 2)]
        booking = seeder.add_invoice(age_days, seeder.add_customer(customer), *lines)
        seeder.add_payment(age_days, booking, PaymentMethod.BANK_TRANSFER, amount_fils=50_000)

    wholesaler_id = seeder.add_supplier(SupplierInput(name="الوردة لمستلزمات التجميل"))
    for age_days in (3, 33):
        seeder.add_expense(age_days, ExpenseCategory.RENT, 300_000, "Shop rent")
        seeder.add_expense(
            age_days + 1, ExpenseCategory.STOCK, 84_000, "صبغات وشامبو", supplier_id=wholesaler_id
        )
