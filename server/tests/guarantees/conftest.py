import pytest

from tests.guarantees.sample_account import create_sample_account


@pytest.fixture
async def account(app):
    return await create_sample_account(app)
