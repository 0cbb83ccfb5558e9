import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from lanyuan.notifications.hub import LiveHub


@asynccontextmanager
async def run_live_updates(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.live_hub = LiveHub(app.state.context.settings.database_url)
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(hub.listen_forever())
        yield
        listener.cancel()
