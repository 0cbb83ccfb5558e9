import asyncio
from unittest.mock import AsyncMock, Mock

import pytest

from lanyuan.core.response_cache import ResponseCache


@pytest.mark.parametrize(("age_seconds", "expected"), [(4.9, b"old"), (5, b"new")])
async def test_body_is_reused_for_under_five_seconds(age_seconds, expected):
    timer = Mock(return_value=0)
    cache = ResponseCache(timer=timer)
    load = AsyncMock(side_effect=[b"old", b"new"])
    await cache.get_body("key", load)
    timer.return_value = age_seconds
    assert (await cache.get_body("key", load)).content == expected


async def test_concurrent_misses_share_one_load():
    async def load_slowly():
        await asyncio.sleep(0)
        return b"body"

    cache = ResponseCache()
    load = AsyncMock(side_effect=load_slowly)
    await asyncio.gather(*(cache.get_body("key", load) for _ in range(10)))
    assert load.await_count == 1


async def test_failure_is_not_cached():
    cache = ResponseCache()
    load = AsyncMock(side_effect=[TimeoutError, b"body"])
    with pytest.raises(TimeoutError):
        await cache.get_body("key", load)
    assert (await cache.get_body("key", load)).content == b"body"


async def test_entries_are_dropped_past_the_size_limit():
    cache = ResponseCache(max_bytes=10_000)
    await cache.get_body("first", AsyncMock(return_value=b"old"))
    await cache.get_body("large", AsyncMock(return_value=bytes(10_000)))
    assert (await cache.get_body("first", AsyncMock(return_value=b"new"))).content == b"new"


async def test_load_that_a_clear_overtakes_is_not_reused():
    cache = ResponseCache()

    async def load_during_write():
        cache.clear()
        return b"old"

    await cache.get_body("key", load_during_write)
    assert (await cache.get_body("key", AsyncMock(return_value=b"new"))).content == b"new"
