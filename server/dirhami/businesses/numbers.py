"""Gap-free document numbers. The counters roll back with a failed write, unlike a SEQUENCE."""

from dirhami.businesses.models import BusinessRow
from dirhami.domain.numbering import CREDIT_NOTE_PREFIX, RECEIPT_PREFIX, format_document_number
from dirhami.writes.write import Write


def allocate_invoice_number(write: Write, business: BusinessRow) -> str:
    number = format_document_number(business.invoice_prefix, business.next_invoice_seq)
    business.next_invoice_seq += 1
    write.save(business)
    return number


def allocate_receipt_number(write: Write, business: BusinessRow) -> str:
    number = format_document_number(RECEIPT_PREFIX, business.next_receipt_seq)
    business.next_receipt_seq += 1
    write.save(business)
    return number


def allocate_credit_note_number(write: Write, business: BusinessRow) -> str:
    number = format_document_number(CREDIT_NOTE_PREFIX, business.next_credit_note_seq)
    business.next_credit_note_seq += 1
    write.save(business)
    return number
