import asyncio
from collections import Counter, defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta

from lanyuan.core.errors import RateLimitedError
from lanyuan.core.passwords import MAX_PENDING_CHECKS

MAX_RUNNING_PER_CLIENT = 4


class ClientQueues:
    """Admits a few password checks per client at a time, so one client cannot delay the others."""

    def __init__(self) -> None:
        self._pending_counts: Counter[str] = Counter()
        self._semaphores = defaultdict[str, asyncio.Semaphore](
            lambda: asyncio.Semaphore(MAX_RUNNING_PER_CLIENT)
        )

    @asynccontextmanager
    async def admit_call(self, client_address: str, now: datetime) -> AsyncIterator[None]:
        if self._pending_counts[client_address] >= MAX_PENDING_CHECKS:
            raise RateLimitedError(
                f"The client already has {MAX_PENDING_CHECKS} password checks in progress.",
                retry_at=now + timedelta(seconds=5),
                now=now,
            )
        self._pending_counts[client_address] += 1
        try:
            async with self._semaphores[client_address]:
                yield
        finally:
            self._pending_counts[client_address] -= 1
            if not self._pending_counts[client_address]:
                del self._pending_counts[client_address], self._semaphores[client_address]
