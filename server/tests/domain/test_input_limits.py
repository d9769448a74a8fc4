from decimal import Decimal

import pytest

from dirhami.domain import input_limits
from tests.domain.contract_cases import load_contract


@pytest.mark.parametrize(("name", "expected"), load_contract("input-limits").items())
def test_input_limit_matches_contract(name, expected):
    assert getattr(input_limits, name) == Decimal(expected)
