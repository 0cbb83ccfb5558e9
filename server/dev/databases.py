"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
# The local socket and the operating-system user, as `psql` uses by default.
DEFAULT_DATABASE_URL = "postgresql:///lanyuan_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_database_url(database_name: str, server_url: str | None = None) -> str:
    """Return the address of `database_name` on the server of `server_url` or DATABASE_URL."""
    url = make_url(server_url or get_database_url())
    return url.set(drivername="postgresql", database=database_name).render_as_string(False)


def _get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def _connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    return psycopg.connect(
        build_database_url("postgres", database_url), autocommit=True, connect_timeout=5
    )


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(_get_database_name(database_url))))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
