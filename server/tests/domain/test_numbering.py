from dirhami.domain.numbering import format_document_number


def test_format_document_number_pads_to_five_digits():
    assert format_document_number("INV", 1) == "INV-00001"


def test_format_document_number_keeps_sixth_digit():
    assert format_document_number("RCT", 100_000) == "RCT-100000"
