"""Fans the events of one PostgreSQL connection out to this process's sockets."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import structlog
from pydantic import ValidationError

from lanyuan.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from lanyuan.notifications.schemas import ChangeFrame, LiveEvent
from lanyuan.notifications.service import LIVE_CHANNEL

MAX_PENDING_CHANGES = 256
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class Subscription:
    """The changes that one socket has yet to send."""

    def __init__(self) -> None:
        self._queue: asyncio.Queue[ChangeFrame | None] = asyncio.Queue(MAX_PENDING_CHANGES)

    def put(self, change: ChangeFrame | None) -> None:
        """None requests a resynchronisation. One also replaces the contents of a full queue."""
        if self._queue.full():
            while not self._queue.empty():
                self._queue.get_nowait()
            change = None
        self._queue.put_nowait(change)

    async def get(self) -> ChangeFrame | None:
        return await self._queue.get()


class LiveHub:
    def __init__(self, database_url: str) -> None:
        url = parse_database_url(database_url).set(drivername="postgresql")
        self._database_url = url.render_as_string(hide_password=False)
        self._subscriptions: dict[int, set[Subscription]] = {}
        self.is_listening = asyncio.Event()

    def count_subscriptions(self, user_id: int) -> int:
        return len(self._subscriptions.get(user_id, ()))

    @contextmanager
    def subscribe(self, user_id: int) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_for_events()
            except psycopg.Error as error:
                logger.warning("live_listener_disconnected", error=type(error).__name__)
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_for_events(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name="lanyuan-live",
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # The connection only reads, so nothing but keepalives would detect a dead peer.
            keepalives_idle=15,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {LIVE_CHANNEL}")
            # Events that were published while there was no connection are gone.
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.put(None)
            self.is_listening.set()
            async for message in connection.notifies():
                self._deliver_event(message.payload)

    def _deliver_event(self, payload: str) -> None:
        try:
            event = LiveEvent.model_validate_json(payload)
        except ValidationError:
            # During an upgrade, a newer process can publish a kind that this one lacks.
            logger.warning("live_event_unreadable")
            return
        for subscription in self._subscriptions.get(event.user_id, ()):
            subscription.put(event.change)
