"""The design studio's suppliers and a year of its expenses."""

from dev.server.seeds.images import draw_receipt
from dev.server.seeds.seeder import Seeder
from dirhami.domain.enums import ExpenseCategory, VatTreatment
from dirhami.suppliers.schemas import SupplierInput

LANDLORD = SupplierInput(name="Quoz Yard Offices", trn="112233445500003", email="rent@example.com")
TELECOM = SupplierInput(name="Falaj Telecom", trn="122334455600003")
STATIONER = SupplierInput(name="Reed Pen Stationery", trn="133445566700003", phone="04 000 0011")
CAMERA_SHOP = SupplierInput(name="Aperture Souk Trading", trn="144556677800003")
SOFTWARE_VENDOR = SupplierInput(name="Vectorly Software Inc.", email="billing@example.com")

# Age in days, category, net amount, note, and whether VAT was charged.
OCCASIONAL_EXPENSES = [
    (300, ExpenseCategory.GOVERNMENT_FEES, 1_250_000, "Trade licence renewal", False),
    (240, ExpenseCategory.SUBCONTRACTORS, 380_000, "Arabic copywriting", True),
    (185, ExpenseCategory.MARKETING, 220_000, "Design fair stand", True),
    (130, ExpenseCategory.SALARIES, 400_000, "Summer intern", False),
    (75, ExpenseCategory.PROFESSIONAL_FEES, 150_000, "Accountant's quarterly review", True),
    (47, ExpenseCategory.SUBCONTRACTORS, 260_000, "Website development", True),
    (27, ExpenseCategory.ENTERTAINMENT, 48_000, "Client lunch", True),
    (16, ExpenseCategory.BANK_CHARGES, 10_000, "Account fee", True),
    (1, ExpenseCategory.TRANSPORT, 18_000, "Fuel", True),
]


def schedule_expenses(seeder: Seeder) -> None:
    landlord_id = seeder.add_supplier(LANDLORD)
    telecom_id = seeder.add_supplier(TELECOM)
    software_vendor_id = seeder.add_supplier(SOFTWARE_VENDOR)
    for age_days in range(5, 360, 30):
        seeder.add_expense(
            age_days, ExpenseCategory.RENT, 350_000, "Studio rent", supplier_id=landlord_id
        )
        seeder.add_expense(
            age_days + 3, ExpenseCategory.UTILITIES, 42_500, "Internet", supplier_id=telecom_id
        )
    for age_days in range(7, 360, 91):
        seeder.add_expense(
            age_days,
            ExpenseCategory.SOFTWARE,
            66_000,
            "Design software subscription",
            supplier_id=software_vendor_id,
            vat_treatment=VatTreatment.REVERSE_CHARGE,
        )
    for age_days, category, net_fils, note, has_vat in OCCASIONAL_EXPENSES:
        seeder.add_expense(age_days, category, net_fils, note, has_vat=has_vat)

    stationery = {"Presentation boards": 14_000, "Printer ink": 18_500, "Sketch pads": 5_500}
    schedule_purchase(seeder, 2, ExpenseCategory.SUPPLIES, STATIONER, stationery)
    equipment = {"LED light panel": 145_000, "Tripod": 62_000}
    schedule_purchase(seeder, 19, ExpenseCategory.EQUIPMENT, CAMERA_SHOP, equipment)


def schedule_purchase(
    seeder: Seeder,
    age_days: int,
    category: ExpenseCategory,
    supplier: SupplierInput,
    prices_fils: dict[str, int],
) -> None:
    receipt = draw_receipt(supplier, seeder.get_date(age_days), prices_fils)
    seeder.add_expense(
        age_days,
        category,
        sum(prices_fils.values()),
        ", ".join(prices_fils),
        supplier_id=seeder.add_supplier(supplier),
        receipt_image_path=seeder.add_image(receipt),
    )
