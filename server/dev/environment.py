import logging
import os
from datetime import UTC, datetime, timedelta

import structlog
from pydantic import SecretStr

from dev.databases import SERVER_DIRECTORY, get_database_url
from lanyuan.core.clock import BUSINESS_TIME_ZONE
from lanyuan.core.context import AppContext, create_context
from lanyuan.core.settings import Settings

DEV_BCRYPT_ROUNDS = 8


class OffsetClock:
    """A running clock that reads `start` at the moment it is created."""

    def __init__(self, start: datetime | None) -> None:
        if start is not None and start.tzinfo is None:
            start = start.replace(tzinfo=BUSINESS_TIME_ZONE)
        self._offset = start - datetime.now(UTC) if start else timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset


def configure_dev_logging() -> None:
    """Print warnings and errors only, as plain text."""
    structlog.configure(
        processors=[
            structlog.processors.format_exc_info,
            structlog.dev.ConsoleRenderer(colors=False),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )


def create_dev_context(*, port: int = 8000, start: datetime | None = None) -> AppContext:
    settings = Settings(
        database_url=get_database_url(),
        database_pool_size=5,
        redis_url=os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379/0",
        secret_key=SecretStr("development-only-secret-that-production-refuses"),
        public_base_url=os.environ.get("PUBLIC_BASE_URL") or f"http://localhost:{port}",
        uploads_directory=SERVER_DIRECTORY / "var" / "uploads",
        mail_from="noreply@example.com",
        applications_email="franchise@example.com",
    )
    return create_context(settings, OffsetClock(start), bcrypt_rounds=DEV_BCRYPT_ROUNDS)
