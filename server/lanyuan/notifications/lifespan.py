from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI


@asynccontextmanager
async def run_live_updates(app: FastAPI) -> AsyncIterator[None]:
    yield
