from dirhami.domain.trn import is_valid_trn, normalize_trn
from tests.domain.contract_cases import parametrize_cases


@parametrize_cases("trn")
def test_normalize_trn(case):
    assert normalize_trn(case["text"]) == case["expectedNormalized"]


@parametrize_cases("trn")
def test_is_valid_trn(case):
    assert is_valid_trn(case["text"]) == case["expectedValid"]
