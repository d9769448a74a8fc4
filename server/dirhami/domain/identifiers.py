"""Normalisation of identifiers that people type or paste, such as a TRN or an IBAN."""

import re

_ARABIC_INDIC_ZERO = 0x0660
_PERSIAN_ZERO = 0x06F0
_ASCII_DIGITS = {
    zero + digit: str(digit) for zero in (_ARABIC_INDIC_ZERO, _PERSIAN_ZERO) for digit in range(10)
}
_INVISIBLE_PATTERN = re.compile(r"[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
_SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015\u2212]")


def normalize_digits(text: str) -> str:
    """Replace Arabic-Indic and Persian digits with ASCII digits."""
    return text.translate(_ASCII_DIGITS)


def normalize_identifier(text: str) -> str:
    """Return `text` with ASCII digits and without spaces, dashes or invisible characters."""
    return _SEPARATOR_PATTERN.sub("", _INVISIBLE_PATTERN.sub("", normalize_digits(text)))
