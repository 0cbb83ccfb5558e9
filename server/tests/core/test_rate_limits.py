import asyncio
from datetime import timedelta
from types import SimpleNamespace

import pytest

from lanyuan.core.dependencies import get_client_address
from lanyuan.core.errors import RateLimitedError
from lanyuan.core.rate_limits import RateLimit

LIMIT = RateLimit("test", max_hits=3, window=timedelta(minutes=1))


@pytest.fixture
def try_hit(database, clock):
    async def record_hit(subject="a"):
        async with database.autocommit() as session:
            try:
                await LIMIT.record_hit(session, subject=subject, now=clock.now())
            except RateLimitedError:
                return False
        return True

    return record_hit


async def test_concurrent_hits_are_counted_exactly(try_hit):
    assert sum(await asyncio.gather(*(try_hit() for _ in range(10)))) == 3


async def test_subjects_have_separate_counters(try_hit):
    assert [await try_hit(subject) for subject in "aaaab"] == [True, True, True, False, True]


async def test_refused_hits_do_not_extend_the_window(try_hit, clock):
    results = []
    for _ in range(5):
        results.append(await try_hit())
        clock.advance(seconds=15)

    assert results == [True, True, True, False, True]


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
async def test_client_address_identifies_a_subscriber(host, expected):
    assert await get_client_address(SimpleNamespace(client=SimpleNamespace(host=host))) == expected
