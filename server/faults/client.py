import asyncio
from collections import Counter
from collections.abc import Mapping
from typing import Any

import aiohttp

RETRY_DELAY_SECONDS = 0.1


class FaultError(Exception):
    """The server did something that no fault excuses."""


class RetryingClient:
    """Resends a call, unchanged, after a 503 or a connection error."""

    def __init__(self, session: aiohttp.ClientSession, base_url: str) -> None:
        self.session = session
        self.base_url = base_url
        self.retry_counts: Counter[str] = Counter()

    async def send(
        self,
        method: str,
        path: str,
        *,
        token: str = "",
        key: str = "",
        body: Mapping[str, object] | None = None,
        target_status: str | None = None,
    ) -> Any:
        """A transition has no key: its repeat is a 409 whose `currentStatus` is `target_status`."""
        headers = {"Authorization": f"Bearer {token}"} | ({"Idempotency-Key": key} if key else {})
        while True:
            try:
                async with self.session.request(
                    method, self.base_url + path, headers=headers, json=body
                ) as response:
                    content = await response.json()
            except (aiohttp.ClientConnectionError, aiohttp.ClientPayloadError, TimeoutError):
                self.retry_counts["without a response"] += 1
            else:
                is_repeat = target_status and content.get("currentStatus") == target_status
                if response.ok or is_repeat:
                    return content
                if response.status != 503:
                    raise FaultError(f"{method} {path} answered {response.status}: {content}")
                self.retry_counts["after a 503"] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)
