import asyncio
from contextlib import AsyncExitStack

import pytest
import uvicorn
from sqlalchemy import text, update

from dev.processes import find_free_port
from lanyuan.notifications.hub import MAX_PENDING_CHANGES, Subscription
from lanyuan.notifications.models import RecordKind
from lanyuan.notifications.schemas import ChangeFrame
from lanyuan.notifications.socket import MAX_SOCKETS_PER_GROWER
from lanyuan.users.models import User
from tests.notifications.sockets import (
    connect_socket,
    open_socket,
    receive_close_code,
    receive_frame,
    send_token,
)
from tests.processes import HOST, wait_until


@pytest.fixture
async def port(app):
    config = uvicorn.Config(app, host=HOST, port=find_free_port(), log_config=None)
    server = uvicorn.Server(config)
    serving = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield config.port
    server.should_exit = True
    await serving


@pytest.fixture
async def headers(factory, grower):
    return await factory.sign_in(grower)


@pytest.fixture
async def socket(port, headers):
    async with open_socket(port, headers) as opened:
        yield opened


async def update_grower(database, grower, **values):
    async with database.transaction() as session:
        await session.execute(update(User).filter_by(id=grower.id).values(**values))


async def test_change_carries_its_inbox_entry(socket, grower, grower_client, notify):
    await notify(grower)

    (item,) = (await grower_client.get("/notifications")).json()["items"]
    expected = {"type": "change", "kind": "order", "recordId": "7", "notification": item}
    assert await receive_frame(socket) == expected


async def test_growers_own_change_carries_no_notification(socket, factory, grower, grower_client):
    request = await factory.create_request(grower)

    await grower_client.post(f"/requests/{request.id}/cancel")

    frame = await receive_frame(socket)
    assert (frame["recordId"], frame["notification"]) == (str(request.id), None)


async def test_rolled_back_change_is_not_sent(socket, grower, notify):
    await notify(grower, record_id=1, should_roll_back=True)
    await notify(grower, record_id=2)

    assert (await receive_frame(socket))["recordId"] == "2"


async def test_withdrawn_permission_applies_to_an_open_socket(socket, database, grower, notify):
    await update_grower(database, grower, permissions=["account"])
    await notify(grower, kind=RecordKind.ORDER)
    await notify(grower, kind=RecordKind.LEDGER, amount_fen=100)

    assert await receive_frame(socket) == {"type": "ready"}
    frame = await receive_frame(socket)
    assert (frame["kind"], frame["notification"]) == ("ledger", None)


async def test_ping_is_answered(socket):
    await socket.send('{"type": "ping"}')

    assert await receive_frame(socket) == {"type": "pong"}


async def test_open_socket_holds_no_pooled_connection(socket, database):
    assert database.engine.pool.checkedout() == database.autocommit_engine.pool.checkedout() == 0


async def test_sign_out_closes_only_that_sessions_socket(
    port, socket, headers, connect, factory, grower
):
    async with open_socket(port, await factory.sign_in(grower)) as other_socket:
        await connect(headers).post("/auth/logout")

        assert await receive_close_code(socket) == 4401
        assert await receive_frame(other_socket) == {"type": "ready"}


async def test_withdrawn_app_access_closes_the_socket(socket, database, grower):
    await update_grower(database, grower, app_access=False)

    assert await receive_close_code(socket) == 4401


async def test_idle_socket_closes_at_expiry(port, headers, clock):
    clock.advance(days=7, seconds=-1)
    async with open_socket(port, headers) as socket:
        clock.advance(seconds=1)

        assert await receive_close_code(socket) == 4401


async def test_change_after_expiry_is_not_sent(socket, grower, clock, notify):
    clock.advance(days=7)
    await notify(grower)

    assert await receive_close_code(socket) == 4401


async def test_staff_token_is_refused(port, factory):
    async with connect_socket(port) as socket:
        await send_token(socket, await factory.sign_in(await factory.create_staff()))

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("frame", ["", "{", '{"type": "ping"}', b"\x00"])
async def test_first_frame_must_authenticate(port, frame):
    async with connect_socket(port) as socket:
        await socket.send(frame)

        assert await receive_close_code(socket) == 4400


async def test_sockets_per_grower_are_limited(port, headers):
    async with AsyncExitStack() as sockets:
        for _ in range(MAX_SOCKETS_PER_GROWER):
            await sockets.enter_async_context(open_socket(port, headers))
        extra_socket = await sockets.enter_async_context(connect_socket(port))
        await send_token(extra_socket, headers)

        assert await receive_close_code(extra_socket) == 4429


async def test_closed_socket_leaves_no_subscription(app, socket, grower):
    await socket.close()

    assert await wait_until(lambda: app.state.live_hub.count_subscriptions(grower.id) == 0)


async def test_socket_resynchronises_after_the_listener_reconnects(
    socket, database, grower, notify
):
    async with database.autocommit() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = 'lanyuan-live'"
            )
        )

    assert await receive_frame(socket) == {"type": "ready"}
    await notify(grower)
    assert (await receive_frame(socket))["type"] == "change"


async def test_overflowing_subscription_resynchronises():
    subscription = Subscription()

    for _ in range(MAX_PENDING_CHANGES + 1):
        subscription.put(ChangeFrame(kind=RecordKind.ORDER, record_id=1))

    assert await subscription.get() is None
