"""An account with a record of every kind, and bodies that set every field."""

from dataclasses import dataclass, field

from tests.support import factories
from tests.support.factories import create_id
from tests.support.owner import Owner, read_json, sign_in
from tests.vat_returns.returns import Q3, Q4, file_return, get_return, issue_sale

TRN = "198765432100003"
PHONE = "+971500001234"
IBAN = "AE070331234567890123456"


@dataclass
class SampleAccount:
    """Every free-text field of the account holds text. records has the saved records by role."""

    owner: Owner
    text: str
    image_path: str
    records: dict = field(default_factory=dict)

    def get_id(self, role):
        return self.records[role]["id"]

    def build_contact(self):
        return {"email": self.owner.email, "phone": PHONE, "trn": TRN}

    def build_business(self):
        text_fields = ["tradeName", "tradeNameArabic", "legalName", "address", "defaultNotes"]
        return factories.build_business(
            **dict.fromkeys([*text_fields, "bankName", "bankAccountName"], self.text),
            **self.build_contact(),
            logoPath=self.image_path,
            invoicePrefix="INV",
            firstInvoiceSeq=1,
            defaultTemplate=2,
            paymentTermsDays=30,
            pricesIncludeVat=False,
            iban=IBAN,
            vatCycle="quarterly_january",
        )

    def build_customer(self):
        return {"name": self.text, "address": self.text, "archived": False, **self.build_contact()}

    def build_supplier(self):
        return {"name": self.text, **self.build_contact()}

    def build_item(self):
        return {
            "name": self.text,
            "description": self.text,
            "unitPriceFils": 10000,
            "vatCategory": "standard",
            "pricesIncludeVat": False,
        }

    def build_invoice(self):
        """AED 210, VAT included."""
        line = factories.build_line(
            itemId=self.get_id("item"),
            description=self.text,
            discountFils=0,
            vatCategory="standard",
        )
        return factories.build_invoice(
            format="full",
            customerId=self.get_id("customer"),
            hasCustomDates=True,
            templateId=3,
            pricesIncludeVat=False,
            notes=self.text,
            lines=[line],
        )

    def build_payment(self):
        return factories.build_payment(amountFils=1000, reference=self.text)

    def build_credit_note(self):
        line_id = self.records["invoice"]["lines"][0]["id"]
        return factories.build_credit_note(
            invoiceId=self.get_id("invoice"),
            note=self.text,
            lines=[{"invoiceLineId": line_id, "quantity": None, "amountFils": 1000}],
            refundMethod="cash",
            expectedTotalFils=1050,
        )

    def build_expense(self):
        return factories.build_expense(
            supplierId=self.get_id("supplier"),
            supplierInvoiceNumber=self.text,
            vatTreatment="recoverable",
            note=self.text,
            receiptImagePath=self.image_path,
        )


async def create_sample_account(app, text=None):
    """The default text is unique to the account."""
    owner = await sign_in(app)
    await owner.set_plan("pro")
    account = SampleAccount(owner, text or f"text-{create_id()}", await owner.upload_image())
    records = account.records
    await owner.save_business(**account.build_business())
    records["customer"] = await owner.save_customer(**account.build_customer())
    records["unused_customer"] = await owner.save_customer(**account.build_customer())
    records["item"] = await owner.save_record("items", account.build_item())
    records["supplier"] = await owner.save_supplier(**account.build_supplier())
    records["expense"] = await owner.save_expense(**account.build_expense())
    records["draft"] = await owner.save_draft(**account.build_invoice())
    records["unpaid_invoice"] = await owner.issue_invoice(**account.build_invoice())
    records["invoice"] = invoice = await owner.issue_invoice(**account.build_invoice())
    records["payment"] = await owner.record_payment(invoice, **account.build_payment())
    credit_response = await owner.post("/credit-notes", account.build_credit_note())
    records["credit_note"] = read_json(credit_response)["creditNotes"][0]
    await issue_sale(owner, Q3["endDate"])
    records["vat_return"] = await file_return(owner, Q3)
    records["unfiled_return"] = await get_return(owner, Q4)
    return account
