from datetime import date

import pytest

from lanyuan.verification.models import AuthCode


@pytest.fixture
async def variety(factory):
    series = await factory.create_series(name="Carnival")
    return await factory.create_variety(
        series, name="Ink Drop", image_ids=["a" * 32], patented=True
    )


@pytest.fixture
async def code(factory, variety):
    """A cup code that has never been queried."""
    auth_code = await factory.create(
        AuthCode,
        code="LY27K8M4X2P97RD3",
        variety_id=variety.id,
        batch_no="B2408-14",
        nursery_name="Zhangzhou No. 2",
        produced_on=date(2024, 8, 14),
    )
    return auth_code.code


@pytest.fixture
def get_query_count(staff_client):
    async def get_count(code):
        return (await staff_client.get(f"/admin/cup-codes/{code}")).json()["queryCount"]

    return get_count


@pytest.fixture
def guess_codes(client):
    """Returns a function that queries `count` unknown codes."""

    async def guess(count):
        return [await client.get(f"/verify/ZZ{index:012d}") for index in range(count)]

    return guess
