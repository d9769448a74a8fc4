"""Generated paths, queries and bodies for every operation that takes any."""

from collections import Counter

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st

from dirhami.errors import ErrorBody
from tests.guarantees.operations import OPERATIONS
from tests.guarantees.sample_requests import build_sample_requests
from tests.guarantees.strategies import draw_request
from tests.guarantees.workload import EXAMPLE_COUNT_PER_OPERATION, SEED


@pytest.fixture
async def status_counts():
    counts = Counter()
    yield counts
    print(f"status_counts={dict(counts)}")


@pytest.fixture
async def draw_operation_request(account, operation_id):
    # Below Pro, an export is validated and then refused, which spares a process per example.
    await account.owner.set_plan("standard")
    known_ids = [record["id"] for record in account.records.values() if "id" in record]
    sample_request = build_sample_requests(account)[operation_id]
    return lambda data: draw_request(data, OPERATIONS[operation_id], sample_request, known_ids)


@pytest.mark.stress
@pytest.mark.parametrize("operation_id", [id for id in OPERATIONS if OPERATIONS[id].list_fields()])
@seed(SEED)
@settings(
    max_examples=EXAMPLE_COUNT_PER_OPERATION,
    database=None,
    deadline=None,
    # The examples of an operation share one account, so a shrunk one would meet another state.
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
async def test_request_never_causes_server_error(
    account, draw_operation_request, status_counts, operation_id, data
):
    request = draw_operation_request(data)

    response = await OPERATIONS[operation_id].send(account.owner.client, request)

    status_counts[response.status_code] += 1
    assert not response.is_server_error
    if not response.is_success:
        ErrorBody.model_validate_json(response.content)
