"""The Tax Registration Number (TRN)."""

import re

from dirhami.domain.identifiers import normalize_identifier

TRN_LENGTH = 15

_LABEL_PATTERN = re.compile(r"^TRN:?", re.IGNORECASE)
_TRN_PATTERN = re.compile(rf"[0-9]{{{TRN_LENGTH}}}")


def normalize_trn(text: str) -> str:
    """Remove separators and a leading "TRN" label. Other characters stay and fail validation."""
    return _LABEL_PATTERN.sub("", normalize_identifier(text))


def is_valid_trn(text: str) -> bool:
    """Return whether `text` normalises to exactly 15 ASCII digits."""
    return _TRN_PATTERN.fullmatch(normalize_trn(text)) is not None
