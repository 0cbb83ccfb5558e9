from typing import Any

from pydantic_core import from_json, to_json
from sqlalchemy import URL, Select, event, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine

from lanyuan.core.pool import FairPool, reject_closed_connection

AnySelect = Select[*tuple[Any, ...]]

CONNECT_TIMEOUT_SECONDS = 2
POOL_TIMEOUT_SECONDS = 10
CONNECTION_OPTIONS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # Together these detect a database host that has vanished without closing its connections.
    "keepalives_idle": 2,
    "keepalives_interval": 1,
    "tcp_user_timeout": 5000,
    "options": "-c timezone=UTC -c jit=off",
}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def _create_engine(database_url: str, pool_size: int, **options: Any) -> AsyncEngine:
    engine = create_async_engine(
        parse_database_url(database_url),
        poolclass=FairPool,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args=CONNECTION_OPTIONS,
        **options,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


class Database:
    """Two connection pools: one for transactions, one that saves the BEGIN and COMMIT round trips.

    `async with database.transaction() as session` commits on exit and rolls back on an exception.
    `async with database.autocommit() as session` commits each statement as it runs.
    """

    def __init__(self, database_url: str, pool_size: int) -> None:
        self.engine = _create_engine(database_url, pool_size)
        self.autocommit_engine = _create_engine(
            database_url, pool_size, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        self.transaction = async_sessionmaker(self.engine, expire_on_commit=False).begin
        self.autocommit = async_sessionmaker(
            self.autocommit_engine, expire_on_commit=False, autoflush=False
        )

    async def close(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()
