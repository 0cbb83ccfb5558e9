"""One grower's WebSocket. It holds a database connection only while it checks the token."""

import asyncio
from contextlib import suppress
from enum import IntEnum

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from lanyuan.auth.sessions import Grower, authenticate_grower
from lanyuan.core.context import AppContext
from lanyuan.core.errors import ForbiddenError, UnauthorizedError
from lanyuan.notifications.hub import LiveHub, Subscription
from lanyuan.notifications.schemas import AuthenticateFrame
from lanyuan.notifications.visibility import filter_change

HANDSHAKE_TIMEOUT_SECONDS = 10
MAX_SOCKETS_PER_GROWER = 20


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_FRAME = 4400
    SESSION_ENDED = 4401
    HANDSHAKE_TIMEOUT = 4408
    TOO_MANY_SOCKETS = 4429


async def serve_socket(websocket: WebSocket, *, context: AppContext, hub: LiveHub) -> None:
    # A phone reports every refused handshake as 1006, so accept first and close with a code.
    await websocket.accept()
    close_code = None
    try:
        close_code = await _run_session(websocket, context, hub)
    except* WebSocketDisconnect:
        pass
    except* (UnauthorizedError, ForbiddenError):
        close_code = CloseCode.SESSION_ENDED
    except* ValidationError:
        close_code = CloseCode.INVALID_FRAME
    except* TimeoutError:
        close_code = CloseCode.HANDSHAKE_TIMEOUT
    except* SQLAlchemyError:
        close_code = CloseCode.TRY_AGAIN_LATER
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)


async def _run_session(websocket: WebSocket, context: AppContext, hub: LiveHub) -> CloseCode:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = AuthenticateFrame.model_validate_json(await _receive_text(websocket)).token
        grower = await authenticate_grower(context, token=token)
        await hub.is_listening.wait()
    if hub.count_subscriptions(grower.id) >= MAX_SOCKETS_PER_GROWER:
        return CloseCode.TOO_MANY_SOCKETS

    with hub.subscribe(grower.id) as subscription:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_answer_pings(websocket))
            # The first pass also catches a revocation between the check above and the subscription.
            while True:
                grower = await authenticate_grower(context, token=token)
                await websocket.send_json({"type": "ready"})
                await _forward_changes(websocket, context, subscription, grower)


async def _forward_changes(
    websocket: WebSocket, context: AppContext, subscription: Subscription, grower: Grower
) -> None:
    """Return when the token must be checked again: on expiry, or at the hub's request."""
    remaining = grower.session_expires_at - context.clock.now()
    with suppress(TimeoutError):
        async with asyncio.timeout(remaining.total_seconds()):
            while change := await subscription.get():
                if context.clock.now() >= grower.session_expires_at:
                    return
                if visible_change := filter_change(change, grower):
                    await websocket.send_text(visible_change.model_dump_json())


async def _answer_pings(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)
        await websocket.send_json({"type": "pong"})


async def _receive_text(websocket: WebSocket) -> str:
    """Unlike `WebSocket.receive_text`, reads a binary frame as empty text and not as a KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
