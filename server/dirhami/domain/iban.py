"""The International Bank Account Number (ISO 13616)."""

import re

from dirhami.domain.identifiers import normalize_identifier

UAE_IBAN_LENGTH = 23

_LABEL_PATTERN = re.compile(r"^IBAN:?")
_IBAN_PATTERN = re.compile(r"[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}")


def normalize_iban(text: str) -> str:
    """Return the electronic form: upper case, without separators or a leading "IBAN" label."""
    return _LABEL_PATTERN.sub("", normalize_identifier(text).upper())


def is_valid_iban(text: str) -> bool:
    """Check the structure and checksum of normalised `text`, and the length of a UAE IBAN."""
    iban = normalize_iban(text)
    if _IBAN_PATTERN.fullmatch(iban) is None:
        return False
    if iban.startswith("AE") and len(iban) != UAE_IBAN_LENGTH:
        return False
    # ISO 7064 MOD 97-10: the first four characters move to the end, and A to Z become 10 to 35.
    digits = "".join(str(int(character, 36)) for character in iban[4:] + iban[:4])
    return int(digits) % 97 == 1
