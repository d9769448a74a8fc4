"""The format of invoice, receipt and credit note numbers."""

DEFAULT_INVOICE_PREFIX = "INV"
RECEIPT_PREFIX = "RCT"
CREDIT_NOTE_PREFIX = "CN"


def format_document_number(prefix: str, sequence: int) -> str:
    """Return a number such as INV-00001. A `sequence` above 99999 keeps all of its digits."""
    return f"{prefix}-{sequence:05d}"
