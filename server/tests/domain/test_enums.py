import pytest

from dirhami.domain import enums
from tests.domain.contract_cases import load_contract


@pytest.mark.parametrize(("name", "expected_values"), load_contract("enums").items())
def test_enum_matches_contract(name, expected_values):
    assert list(getattr(enums, name)) == expected_values
