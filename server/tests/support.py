import asyncio
from datetime import timedelta

from sqlalchemy import text


class SettableClock:
    def __init__(self, time):
        self.time = time

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


async def wait_until_blocked(database, count=1, timeout_seconds=10):
    """Return once `count` statements wait for a lock, which makes a race deterministic."""
    count_blocked = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with asyncio.timeout(timeout_seconds), database.autocommit() as session:
        while await session.scalar(count_blocked) < count:  # noqa: ASYNC110
            await asyncio.sleep(0.01)
