"""Loads the cases in contracts/, which the app's tests also run."""

import json
from pathlib import Path

import pytest

CONTRACTS_DIRECTORY = Path(__file__).parents[3] / "contracts"


def load_contract(contract_name):
    return json.loads((CONTRACTS_DIRECTORY / f"{contract_name}.json").read_text(encoding="utf-8"))


def parametrize_cases(contract_name):
    """Run the decorated test once for each case, passed as its `case` argument."""
    return pytest.mark.parametrize(
        "case", load_contract(contract_name), ids=lambda case: case["name"]
    )
