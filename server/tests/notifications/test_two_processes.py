from datetime import UTC, datetime

import pytest
from httpx import AsyncClient

from tests.notifications.sockets import open_socket, receive_frame
from tests.processes import (
    HOST,
    build_production_environment,
    find_free_port,
    is_port_open,
    run_module,
    wait_until,
)


@pytest.fixture
def environment(database_url):
    return build_production_environment(database_url)


@pytest.fixture
def settings(settings, environment):
    """Tokens from the factory must be valid in the API processes."""
    return type(settings)(**dict(settings) | {"secret_key": environment["SECRET_KEY"]})


@pytest.fixture
async def ports(database, environment, clock):
    clock.time = datetime.now(UTC)
    first, second = find_free_port(), find_free_port()
    with (
        run_module("lanyuan.main", f"--port={first}", environment=environment),
        run_module("lanyuan.main", f"--port={second}", environment=environment),
    ):
        await wait_until(lambda: is_port_open(first) and is_port_open(second))
        yield first, second


async def test_change_in_one_process_reaches_only_its_owner_in_another(ports, factory):
    write_port, socket_port = ports
    owner, neighbour = await factory.create_grower(), await factory.create_grower()
    requests = [await factory.create_request(owner), await factory.create_request(neighbour)]
    staff_headers = await factory.sign_in(await factory.create_staff())

    async with (
        open_socket(socket_port, await factory.sign_in(owner)) as owner_socket,
        open_socket(socket_port, await factory.sign_in(neighbour)) as neighbour_socket,
        AsyncClient(base_url=f"http://{HOST}:{write_port}", headers=staff_headers) as staff,
    ):
        for request in requests:
            (await staff.post(f"/admin/requests/{request.id}/review", json={})).raise_for_status()

        # Events arrive in commit order, so a leak would be the neighbour's first frame.
        frames = [await receive_frame(owner_socket), await receive_frame(neighbour_socket)]

    assert [frame["notification"]["number"] for frame in frames] == [
        request.number for request in requests
    ]
