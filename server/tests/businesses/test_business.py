import pytest

from dirhami.changes.epoch import rotate_epoch
from tests.support.factories import NOW, build_business
from tests.support.owner import read_error, read_json, sign_in

COUNTERS = {"nextInvoiceSeq": 8, "nextReceiptSeq": 1, "nextCreditNoteSeq": 3}


async def test_typed_identifiers_are_normalised(owner):
    business = await owner.save_business(
        trn="١٨٧-654 321 400 003", iban="ae07 0331 2345 6789 0123 456", email=" "
    )

    assert business["trn"] == "187654321400003"
    assert business["iban"] == "AE070331234567890123456"
    assert business["email"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("trn", "18765432140000"),
        ("trn", None),
        ("emirate", None),
        ("iban", "AE080331234567890123456"),
        ("address", " "),
        ("invoicePrefix", "<b>"),
        ("logoPath", "https://example.com/logo.png"),
    ],
)
async def test_invalid_field_is_named(owner, field, value):
    response = await owner.put("/business", build_business(**{field: value}))

    assert read_error(response) == (422, "VALIDATION")
    assert list(response.json()["fields"]) == [field]


async def test_counters_are_read_only(owner):
    assert (await owner.save_business(nextInvoiceSeq=50))["nextInvoiceSeq"] == 1


async def test_first_invoice_takes_prefix_and_first_sequence(owner):
    await owner.save_business(invoicePrefix="NS", firstInvoiceSeq=120)

    assert (await owner.issue_invoice())["number"] == "NS-00120"


async def test_first_sequence_is_locked_after_first_issue(owner):
    await owner.issue_invoice()

    response = await owner.put("/business", build_business(firstInvoiceSeq=120))

    assert read_error(response) == (409, "FIRST_INVOICE_SEQ_LOCKED")


async def test_issue_requires_business(app):
    owner = await sign_in(app)

    assert read_error(await owner.post_issue()) == (409, "BUSINESS_REQUIRED")


async def test_counters_do_not_advance_without_epoch_rotation(owner):
    response = await owner.post("/business/counters", COUNTERS)

    assert read_error(response) == (409, "EPOCH_NOT_ROTATED")


async def test_counters_advance_only_upward_after_epoch_rotation(isolated_app):
    owner = await sign_in(isolated_app)
    await owner.save_business()
    await owner.record_payment(await owner.issue_invoice())
    async with isolated_app.state.context.database.begin() as session:
        epoch = await rotate_epoch(session, NOW)

    business = read_json(await owner.post("/business/counters", COUNTERS))["business"]

    assert [business[name] for name in COUNTERS] == [8, 2, 3]
    assert (await owner.list_changes())["databaseEpoch"] == str(epoch)
