from dirhami.domain.iban import is_valid_iban, normalize_iban
from tests.domain.contract_cases import parametrize_cases


@parametrize_cases("iban")
def test_normalize_iban(case):
    assert normalize_iban(case["text"]) == case["expectedNormalized"]


@parametrize_cases("iban")
def test_is_valid_iban(case):
    assert is_valid_iban(case["text"]) == case["expectedValid"]
