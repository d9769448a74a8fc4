import pytest


@pytest.mark.parametrize("path", ["/changes", "/missing"])
async def test_response_is_not_cacheable(owner, path):
    response = await owner.get(path)

    assert response.headers.get_list("Cache-Control") == ["no-store"]
