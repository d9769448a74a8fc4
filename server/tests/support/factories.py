"""Valid request bodies. Keyword arguments replace fields by their JSON names."""

from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from PIL import Image

from dirhami.domain.line_totals import calculate_invoice_totals
from dirhami.invoices.schemas import InvoiceInput

NOW = datetime(2027, 3, 15, 8, tzinfo=UTC)
YESTERDAY = "2027-03-14"
TODAY = "2027-03-15"
TOMORROW = "2027-03-16"


def create_id():
    return str(uuid4())


def create_email():
    return f"owner-{uuid4().hex}@example.com"


def build_business(**overrides):
    return {
        "tradeName": "Noor Studio",
        "address": "Office 12, Al Quoz 1",
        "emirate": "dubai",
        "trn": "187654321400003",
        "vatRegistered": True,
        **overrides,
    }


def build_customer(**overrides):
    return {"name": "Palm Court Clinic", "address": "Villa 7, Jumeirah 2", **overrides}


def build_line(**overrides):
    """2 × AED 100 at the standard rate."""
    return {
        "id": create_id(),
        "description": "Consulting",
        "quantity": "2",
        "unitPriceFils": 10000,
        **overrides,
    }


def build_random_line(random):
    return build_line(
        quantity=random.choice(["1", "3", "0.333", "2.5"]),
        unitPriceFils=random.randint(100, 9999),
        discountFils=random.randint(0, 30),
        vatCategory=random.choice(["standard", "standard", "zero", "exempt"]),
    )


def build_invoice(**overrides):
    """A walk-in sale of AED 210, VAT included."""
    issue_date = overrides.get("issueDate", TODAY)
    return {
        "format": "simplified",
        "issueDate": issue_date,
        "supplyDate": issue_date,
        "dueDate": issue_date,
        "lines": [build_line()],
        **overrides,
    }


def build_issue(**overrides):
    """Unless expectedTotalFils is given, it is the total for a VAT-registered business."""
    body = build_invoice(**overrides)
    if "expectedTotalFils" not in body:
        invoice = InvoiceInput.model_validate(body)
        body["expectedTotalFils"] = calculate_invoice_totals(
            invoice.lines, prices_include_vat=invoice.prices_include_vat, vat_registered=True
        ).total_fils
    return body


def build_payment(**overrides):
    return {"id": create_id(), "amountFils": 10000, "date": TODAY, "method": "cash", **overrides}


def build_credit_note(**overrides):
    return {"id": create_id(), "date": TODAY, "reason": "cancelled", **overrides}


def build_expense(**overrides):
    return {"date": TODAY, "category": "supplies", "netFils": 8000, "vatFils": 400, **overrides}


def build_image(image_format="JPEG", mode="RGB", size=(40, 20), color=0, **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()
