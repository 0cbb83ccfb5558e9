import asyncio

import pytest
from sqlalchemy import exc, func, select

from lanyuan.core import database as database_module
from lanyuan.core.database import Database
from lanyuan.core.direct_reads import fetch_rows, fetch_session_rows

READ_ONE = select(func.abs(-1).label("value"))


@pytest.fixture
async def single_connection(database_url):
    database = Database(database_url, pool_size=1)
    yield database
    await database.close()


async def test_waiting_caller_is_served_before_a_later_one(single_connection):
    served = []

    async def use_connection(name, count):
        for _ in range(count):
            async with single_connection.engine.connect():
                served.append(name)
                await asyncio.sleep(0)

    await asyncio.gather(use_connection("busy", 3), use_connection("waiting", 1))

    assert served == ["busy", "waiting", "busy", "busy"]


async def test_exhausted_pool_times_out_and_recovers(database_url, monkeypatch):
    monkeypatch.setattr(database_module, "POOL_TIMEOUT_SECONDS", 0.01)
    database = Database(database_url, pool_size=1)

    async with database.autocommit_engine.connect():
        with pytest.raises(exc.TimeoutError):
            await fetch_rows(database, READ_ONE, {})

    assert await fetch_rows(database, READ_ONE, {}) == [{"value": 1}]
    await database.close()


async def test_connection_lost_during_a_direct_read_is_replaced(single_connection):
    with pytest.raises(exc.OperationalError):
        await fetch_rows(
            single_connection, select(func.pg_terminate_backend(func.pg_backend_pid())), {}
        )

    assert await fetch_rows(single_connection, READ_ONE, {}) == [{"value": 1}]


async def test_cancelled_direct_read_frees_its_connection(single_connection):
    await fetch_rows(single_connection, READ_ONE, {})

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(fetch_rows(single_connection, select(func.pg_sleep(60)), {}), 0.05)

    assert await fetch_rows(single_connection, READ_ONE, {}) == [{"value": 1}]


async def test_connection_lost_inside_a_transaction_is_replaced(single_connection):
    terminate = select(func.pg_terminate_backend(func.pg_backend_pid()))

    with pytest.raises(exc.OperationalError):
        async with single_connection.transaction() as session:
            await fetch_session_rows(session, terminate, {})

    async with single_connection.transaction() as session:
        assert await fetch_session_rows(session, READ_ONE, {}) == [{"value": 1}]
