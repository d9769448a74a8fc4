from dirhami.businesses.models import BusinessRow
from dirhami.businesses.schemas import BusinessInput, CountersInput
from dirhami.changes.epoch import get_database_epoch
from dirhami.errors import ConflictError, ErrorCode, InvalidInputError
from dirhami.writes.write import Write


async def get_business(write: Write) -> BusinessRow:
    business = await write.find(BusinessRow, write.user.id)
    if business is None:
        raise ConflictError(ErrorCode.BUSINESS_REQUIRED, "the account has no business profile")
    return business


async def save_business(write: Write, body: BusinessInput) -> None:
    check_registration(body)
    business = await write.find(BusinessRow, write.user.id) or BusinessRow(
        id=write.user.id,
        first_invoice_seq=1,
        next_invoice_seq=1,
        next_receipt_seq=1,
        next_credit_note_seq=1,
    )
    if body.vat_registered and business.vat_registered is False:
        business.vat_registered_on = write.today
    business.assign_fields(body, exclude=("first_invoice_seq",))
    if body.first_invoice_seq is not None:
        set_first_invoice_seq(business, body.first_invoice_seq)
    write.save(business)


def check_registration(body: BusinessInput) -> None:
    for field, value in (("trn", body.trn), ("emirate", body.emirate)):
        if body.vat_registered and value is None:
            message = f"{field} is required when vat_registered is true"
            raise InvalidInputError(ErrorCode.VALIDATION, message, field=field)


def set_first_invoice_seq(business: BusinessRow, first_invoice_seq: int) -> None:
    if first_invoice_seq == business.first_invoice_seq:
        return
    if business.next_invoice_seq > business.first_invoice_seq:
        raise ConflictError(
            ErrorCode.FIRST_INVOICE_SEQ_LOCKED,
            f"first_invoice_seq={business.first_invoice_seq} is fixed by an issued invoice",
            field="firstInvoiceSeq",
        )
    business.first_invoice_seq = business.next_invoice_seq = first_invoice_seq


async def advance_counters(write: Write, body: CountersInput) -> None:
    if (await get_database_epoch(write.session)).rotated_at is None:
        raise ConflictError(
            ErrorCode.EPOCH_NOT_ROTATED, "counters advance only after a database restore"
        )
    business = await get_business(write)
    business.next_invoice_seq = max(business.next_invoice_seq, body.next_invoice_seq)
    business.next_receipt_seq = max(business.next_receipt_seq, body.next_receipt_seq)
    business.next_credit_note_seq = max(business.next_credit_note_seq, body.next_credit_note_seq)
    write.save(business)
