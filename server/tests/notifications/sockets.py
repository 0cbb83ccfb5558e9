import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from websockets import ConnectionClosed, connect

from tests.processes import HOST

RECEIVE_TIMEOUT_SECONDS = 20


def connect_socket(port):
    return connect(f"ws://{HOST}:{port}/live", proxy=None)


def send_token(socket, headers):
    token = headers["Authorization"].removeprefix("Bearer ")
    return socket.send(json.dumps({"type": "authenticate", "token": token}))


async def receive_frame(socket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        return json.loads(await socket.recv())


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        await receive_frame(socket)
    return socket.close_code


@asynccontextmanager
async def open_socket(port, headers):
    async with connect_socket(port) as socket:
        await send_token(socket, headers)
        assert await receive_frame(socket) == {"type": "ready"}
        yield socket
