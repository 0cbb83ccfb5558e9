from fastapi import APIRouter
from sqlalchemy import select

from lanyuan.core.dependencies import Autocommit

router = APIRouter(tags=["health"])


@router.get("/health/ping", status_code=204)
async def check_liveness() -> None:
    """Answers while the process runs. It is also the app's reachability probe."""


@router.get("/health/ready", status_code=204)
async def check_readiness(session: Autocommit) -> None:
    """Answers 503 while the database is unavailable. The API serves without Redis."""
    await session.execute(select(1))
