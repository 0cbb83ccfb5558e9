"""The production entry point, as a real process."""

import asyncio
import json
from datetime import UTC, datetime

import pytest
from httpx import AsyncClient, TransportError
from sqlalchemy import text

from dev.processes import build_environment, run_server
from tests.support import wait_until_blocked

ADDRESS = {"contact": "Zhang San", "phone": "13812345678", "region": "Shandong", "detail": "Gate 3"}


@pytest.fixture
def server(settings, database, tmp_path):
    with run_server(environment=build_environment(settings), log_path=tmp_path / "log") as server:
        yield server


@pytest.fixture
async def http_client(server, factory, grower, clock):
    clock.time = datetime.now(UTC)
    headers = await factory.sign_in(grower)
    async with AsyncClient(base_url=server.url, headers=headers, trust_env=False) as client:
        yield client


def stop_and_read_log(server):
    server.process.terminate()
    server.process.wait()
    return server.log_path.read_text()


async def test_log_line_has_the_request_id_and_no_url(server, http_client):
    response = await http_client.get("/shop", params={"q": "13812345678"})

    log = stop_and_read_log(server)

    (entry,) = [entry for entry in map(json.loads, log.splitlines()) if entry["event"] == "request"]
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["operation"], entry["status"]) == ("list_shop_items", 200)
    assert "13812345678" not in log


async def test_crash_is_logged_without_the_row_that_caused_it(server, http_client, database):
    async with database.autocommit() as session:
        await session.execute(text("ALTER TABLE addresses ADD CONSTRAINT refuse CHECK (false)"))
        response = await http_client.post("/addresses", json=ADDRESS)
        await session.execute(text("ALTER TABLE addresses DROP CONSTRAINT refuse"))

    log = stop_and_read_log(server)

    assert response.status_code == 500
    assert "IntegrityError" in log
    assert not any(value in log for value in ADDRESS.values())


async def wait_until_refused(client):
    async with asyncio.timeout(10):
        while True:
            try:
                await client.get("/health/ping", headers={"Connection": "close"})
            except TransportError:
                return


async def test_sigterm_lets_a_running_write_finish(server, http_client, database):
    async with database.transaction() as session:
        await session.execute(text("LOCK addresses"))
        write = asyncio.create_task(http_client.post("/addresses", json=ADDRESS))
        await wait_until_blocked(database)
        server.process.terminate()
        await wait_until_refused(http_client)

    assert (await write).status_code == 201


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_subject"),
    [("127.0.0.0/8", "203.0.113.9"), ("10.0.0.1", "127.0.0.1")],
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    settings, database, tmp_path, trusted_proxies, expected_subject
):
    environment = build_environment(settings) | {"TRUSTED_PROXIES": trusted_proxies}
    # The first address is the client's own claim; the proxy appends the one that it saw.
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.9"}

    with run_server(environment=environment, log_path=tmp_path / "log") as server:
        async with AsyncClient(base_url=server.url, trust_env=False) as client:
            await client.get("/verify/ZZ000000000000", headers=headers)

    async with database.autocommit() as session:
        key = await session.scalar(text("SELECT key FROM rate_limit_counters"))
    assert key.endswith(f":{expected_subject}")
