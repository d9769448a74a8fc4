"""Accounts that each show one state of the app."""

from dev.server.seeds.seeder import Seeder
from dirhami.businesses.schemas import BusinessInput
from dirhami.customers.schemas import CustomerInput
from dirhami.domain.enums import Emirate, ExpenseCategory, PaymentMethod
from dirhami.items.schemas import ItemInput

FREE_MONTHLY_INVOICE_COUNT = 10


def schedule_empty(seeder: Seeder) -> None:
    seeder.add_business(
        BusinessInput(
            trade_name="Ghaf Tree Trading",
            address="Office 5, Al Nahda, Dubai",
            emirate=Emirate.DUBAI,
            trn="101234567800003",
            vat_registered=True,
        )
    )


def schedule_at_limit(seeder: Seeder) -> None:
    seeder.add_business(
        BusinessInput(
            trade_name="Cool Breeze Technical Services",
            address="Workshop 18, Mussafah, Abu Dhabi",
            emirate=Emirate.ABU_DHABI,
            phone="+971 2 000 0000",
            trn="109876543200003",
            vat_registered=True,
            default_template=5,
        )
    )
    item_id = seeder.add_item(ItemInput(name="AC service, per unit", unit_price_fils=18_000))
    customer_ids = [
        seeder.add_customer(CustomerInput(name=name, address="Khalifa City, Abu Dhabi"))
        for name in ("Mangrove Villas", "Date Palm Bakery", "Pearl Gate Dental")
    ]
    for index in range(FREE_MONTHLY_INVOICE_COUNT):
        age_days = min(index, seeder.today.day - 1)
        customer_id = customer_ids[index % len(customer_ids)]
        invoice = seeder.add_invoice(age_days, customer_id, seeder.build_line(item_id, index + 2))
        if index % 2:
            seeder.add_payment(age_days, invoice, PaymentMethod.CASH)


def schedule_without_vat(seeder: Seeder) -> None:
    seeder.add_business(
        BusinessInput(
            trade_name="Qalam Translation",
            trade_name_arabic="قلم للترجمة",
            address="Al Nuaimiya 1, Ajman",
            email="novat@example.com",
            vat_registered=False,
            default_template=3,
        )
    )
    item_id = seeder.add_item(ItemInput(name="Translation, per page", unit_price_fils=8_000))
    customer = CustomerInput(
        name="Harbour Lane Legal", address="Al Rashidiya, Ajman", email="legal@example.com"
    )
    customer_id = seeder.add_customer(customer)
    for age_days, page_count in ((48, 22), (21, 14)):
        invoice = seeder.add_invoice(age_days, customer_id, seeder.build_line(item_id, page_count))
        seeder.add_payment(age_days - 5, invoice, PaymentMethod.BANK_TRANSFER)
    seeder.add_invoice(3, customer_id, seeder.build_line(item_id, 9))
    seeder.add_expense(4, ExpenseCategory.SUPPLIES, 12_000, "Printer paper")
