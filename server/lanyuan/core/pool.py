import asyncio
import select
from typing import Any

from sqlalchemy import AsyncAdaptedQueuePool, exc
from sqlalchemy.pool import ConnectionPoolEntry
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """Hands out connections in order of arrival. Requires `max_overflow=0`.

    The stock pool lets a new caller take a returned connection before the callers that wait, so
    under load some time out. It also leaves them waiting when opening a connection fails.
    """

    def __init__(self, *arguments: Any, **options: Any) -> None:
        super().__init__(*arguments, **options)
        self._slots = asyncio.Semaphore(self.size())

    async def _acquire_slot(self) -> None:
        if not self._slots.locked():
            await self._slots.acquire()
            return
        try:
            async with asyncio.timeout(self.timeout()):
                await self._slots.acquire()
        except TimeoutError as error:
            raise exc.TimeoutError(f"No connection was free within {self.timeout()} s.") from error

    def _do_get(self) -> ConnectionPoolEntry:
        await_(self._acquire_slot())
        try:
            return super()._do_get()
        except BaseException:
            self._slots.release()
            raise

    def _do_return_conn(self, record: ConnectionPoolEntry) -> None:
        super()._do_return_conn(record)
        self._slots.release()


def reject_closed_connection(connection: Any, _record: object, _proxy: object) -> None:
    """A checkout listener that replaces a connection which the server closed, as on a restart.

    An idle connection is readable only then, so this replaces `pool_pre_ping` and its round trip.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise exc.DisconnectionError
