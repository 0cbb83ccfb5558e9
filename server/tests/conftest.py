from datetime import UTC, datetime
from uuid import uuid4

import psycopg
import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings

from dev.databases import build_database_url, create_database, drop_database, migrate_database
from dev.environment import configure_dev_logging
from dev.processes import build_settings
from lanyuan.app import create_app
from lanyuan.core.context import AppContext
from lanyuan.core.database import Database
from lanyuan.core.passwords import PasswordHasher
from lanyuan.metadata import metadata
from tests.factories import Factory
from tests.support import SettableClock

START_TIME = datetime(2025, 1, 10, 2, 0, tzinfo=UTC)

hypothesis_settings.register_profile(
    "seeded", derandomize=True, database=None, deadline=None, max_examples=50
)
hypothesis_settings.load_profile("seeded")
configure_dev_logging()


@pytest.fixture(scope="session")
def database_url():
    url = build_database_url(f"lanyuan_test_{uuid4().hex[:12]}")
    create_database(url)
    try:
        migrate_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
async def shared_database(database_url):
    database = Database(database_url, pool_size=5)
    yield database
    await database.close()


def delete_all_rows(database_url):
    """DELETE is much faster than TRUNCATE on small tables. Append-only triggers are suspended."""
    statements = "".join(
        f"""IF EXISTS (SELECT FROM "{table.name}") THEN
            ALTER TABLE "{table.name}" DISABLE TRIGGER USER;
            DELETE FROM "{table.name}";
            ALTER TABLE "{table.name}" ENABLE TRIGGER USER;
        END IF;"""
        for table in reversed(metadata.sorted_tables)
    )
    with psycopg.connect(database_url) as connection:
        connection.execute(f"SET CONSTRAINTS ALL IMMEDIATE; DO $$ BEGIN {statements} END $$")


@pytest.fixture
def database(shared_database, database_url):
    """An empty, migrated database."""
    delete_all_rows(database_url)
    return shared_database


@pytest.fixture
def clock():
    """Stands at 10:00 on 10 January 2025 in Shanghai until a test moves it."""
    return SettableClock(START_TIME)


@pytest.fixture
def settings(database_url, tmp_path):
    return build_settings(database_url, tmp_path / "uploads")


@pytest.fixture(scope="session")
def passwords():
    return PasswordHasher(rounds=4)


@pytest.fixture
def context(settings, clock, database, passwords):
    return AppContext(settings=settings, clock=clock, database=database, passwords=passwords)


@pytest.fixture
def app(context):
    return create_app(context)


@pytest.fixture
async def connect(app):
    """Returns a function that opens an HTTP client with the given default headers."""
    clients = []

    def open_client(headers=None):
        transport = ASGITransport(app)
        clients.append(AsyncClient(transport=transport, base_url="http://api", headers=headers))
        return clients[-1]

    yield open_client
    for client in clients:
        await client.aclose()


@pytest.fixture
def client(connect):
    """A visitor's client."""
    return connect()


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def grower(factory):
    """A grower with every permission."""
    return await factory.create_grower()


@pytest.fixture
async def grower_client(connect, factory, grower):
    return connect(await factory.sign_in(grower))


@pytest.fixture
async def staff_client(connect, factory):
    return connect(await factory.sign_in(await factory.create_staff()))


@pytest.fixture
async def statements(database, monkeypatch):
    """The SQL statements that the driver has run. Call `clear()` before the action under test."""
    # An engine's first connection runs queries of its own.
    async with database.engine.connect(), database.autocommit_engine.connect():
        recorded = []

    def add_recording(method):
        def record_and_run(cursor, statement, *arguments, **options):
            recorded.append(statement)
            return method(cursor, statement, *arguments, **options)

        return record_and_run

    for name in ("execute", "executemany"):
        method = getattr(psycopg.AsyncCursor, name)
        monkeypatch.setattr(psycopg.AsyncCursor, name, add_recording(method))
    return recorded
