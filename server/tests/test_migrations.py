from uuid import uuid4

from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import (
    build_database_url,
    create_alembic_config,
    create_database,
    drop_database,
    migrate_database,
)
from lanyuan.core.database import parse_database_url


def test_migrations_match_the_models(database_url):
    # `check` raises when autogeneration finds a difference.
    assert command.check(create_alembic_config(database_url)) is None


def test_downgrade_removes_every_table():
    url = build_database_url(f"lanyuan_test_{uuid4().hex[:12]}")
    create_database(url)
    try:
        migrate_database(url)
        command.downgrade(create_alembic_config(url), "base")
        engine = create_engine(parse_database_url(url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
    finally:
        drop_database(url)
