"""Parameter types for route handlers. All are async, since FastAPI runs sync ones in a thread."""

from collections.abc import AsyncIterator
from datetime import datetime
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Header
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_now(connection: HTTPConnection) -> datetime:
    return (await get_context(connection)).clock.now()


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the subject of rate limits. One IPv6 subscriber controls a whole /64 network."""
    host = connection.client.host if connection.client else "unknown"
    if ":" not in host:
        return host
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def open_autocommit_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with (await get_context(connection)).database.autocommit() as session:
        yield session


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with (await get_context(connection)).database.transaction() as session:
        yield session


Context = Annotated[AppContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_now)]
ClientAddress = Annotated[str, Depends(get_client_address)]

# scope="function" ends the session before the response is sent, so a failed COMMIT is an error
# response and a client that reads after a write sees it.
Autocommit = Annotated[AsyncSession, Depends(open_autocommit_session, scope="function")]
Transaction = Annotated[AsyncSession, Depends(open_transaction, scope="function")]

_IDEMPOTENCY_KEY = Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,128}$")
IdempotencyKey = Annotated[str, _IDEMPOTENCY_KEY]
OptionalIdempotencyKey = Annotated[str | None, _IDEMPOTENCY_KEY]
