"""An in-process cache of the serialised responses that are the same for every visitor."""

import asyncio
import time
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine
from dataclasses import dataclass, field
from hashlib import blake2b
from typing import Any

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute

MAX_AGE_SECONDS = 5
MAX_CACHE_BYTES = 16 * 1024 * 1024
ENTRY_OVERHEAD_BYTES = 1024


@dataclass(frozen=True)
class CachedBody:
    content: bytes
    etag: str


@dataclass
class _Entry:
    body: CachedBody | None = None
    loaded: asyncio.Event = field(default_factory=asyncio.Event)


class ResponseCache:
    """Drops all entries together: every `MAX_AGE_SECONDS`, and when they exceed `max_bytes`."""

    def __init__(
        self, *, max_bytes: int = MAX_CACHE_BYTES, timer: Callable[[], float] = time.monotonic
    ) -> None:
        self._max_bytes = max_bytes
        self._timer = timer
        self.clear()

    def clear(self) -> None:
        self._entries: dict[str, _Entry] = {}
        self._byte_count = 0
        self._expires_at = self._timer() + MAX_AGE_SECONDS

    async def get_body(self, key: str, load: Callable[[], Awaitable[bytes]]) -> CachedBody:
        """Concurrent calls with one `key` share one `load`. An exception is not cached."""
        if self._timer() >= self._expires_at or self._byte_count > self._max_bytes:
            self.clear()
        if entry := self._entries.get(key):
            await entry.loaded.wait()
            return entry.body or _tag_content(await load())

        # `clear` replaces the dictionary, so a load that it overtakes is never served again.
        entries = self._entries
        entry = entries[key] = _Entry()
        try:
            entry.body = _tag_content(await load())
        except BaseException:
            del entries[key]
            raise
        finally:
            entry.loaded.set()
        self._byte_count += len(key) + len(entry.body.content) + ENTRY_OVERHEAD_BYTES
        return entry.body


class CachedRoute(APIRoute):
    """A public JSON route that is served from the app's `ResponseCache`, with an ETag."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_cached_request(request: Request) -> Response:
            async def load_content() -> bytes:
                return bytes((await handle_request(request)).body)

            cache: ResponseCache = request.app.state.response_cache
            key = repr((request.scope["path"], request.scope["query_string"]))
            body = await cache.get_body(key, load_content)
            # Clients revalidate each time, so their caches add nothing to the staleness.
            headers = {"ETag": body.etag, "Cache-Control": "public, no-cache"}
            if body.etag in request.headers.get("if-none-match", ""):
                return Response(status_code=304, headers=headers)
            return Response(body.content, headers=headers, media_type="application/json")

        return handle_cached_request


def _tag_content(content: bytes) -> CachedBody:
    return CachedBody(content, etag=f'"{blake2b(content, digest_size=12).hexdigest()}"')


async def _clear_cache_after_write(request: Request) -> AsyncIterator[None]:
    yield
    if request.method != "GET":
        request.app.state.response_cache.clear()


# As a router's dependency this exits after the route's transaction has committed.
clear_cache_after_write = Depends(_clear_cache_after_write, scope="function")
