from datetime import datetime

import pytest

from dirhami.domain.dates import get_dubai_date
from tests.domain.contract_cases import parametrize_cases


@parametrize_cases("dubai-dates")
def test_get_dubai_date(case):
    instant = datetime.fromisoformat(case["instant"])

    assert get_dubai_date(instant).isoformat() == case["expectedDate"]


def test_get_dubai_date_rejects_naive_instant():
    with pytest.raises(ValueError, match="has no time zone"):
        get_dubai_date(datetime.fromisoformat("2027-03-31T20:00:00"))
