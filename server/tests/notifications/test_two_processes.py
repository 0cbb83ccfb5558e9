from datetime import UTC, datetime

import pytest
from httpx import URL, AsyncClient

from dev.processes import build_environment, find_free_port, run_server
from tests.notifications.sockets import open_socket, receive_frame
from tests.processes import HOST


@pytest.fixture
def server_urls(database, settings, clock, tmp_path):
    """Two production API processes, with a Redis address on which nothing listens."""
    clock.time = datetime.now(UTC)
    environment = build_environment(settings) | {"REDIS_URL": f"redis://{HOST}:{find_free_port()}"}
    with (
        run_server(environment=environment, log_path=tmp_path / "first.log") as first,
        run_server(environment=environment, log_path=tmp_path / "second.log") as second,
    ):
        yield URL(first.url), URL(second.url)


async def test_change_in_one_process_reaches_only_its_owner_in_another(server_urls, factory):
    write_url, socket_url = server_urls
    owner, other_grower = await factory.create_grower(), await factory.create_grower()
    requests = [await factory.create_request(owner), await factory.create_request(other_grower)]
    staff_headers = await factory.sign_in(await factory.create_staff())

    async with (
        open_socket(socket_url.port, await factory.sign_in(owner)) as owner_socket,
        open_socket(socket_url.port, await factory.sign_in(other_grower)) as other_socket,
        AsyncClient(base_url=write_url, headers=staff_headers) as staff,
    ):
        for request in requests:
            (await staff.post(f"/admin/requests/{request.id}/review", json={})).raise_for_status()

        # Events arrive in commit order, so a leak would be the other grower's first frame.
        frames = [await receive_frame(owner_socket), await receive_frame(other_socket)]

    assert [frame["notification"]["number"] for frame in frames] == [
        request.number for request in requests
    ]
