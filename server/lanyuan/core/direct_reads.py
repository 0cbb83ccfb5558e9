"""Reads that take about half the CPU time of `session.execute`, for the most-called routes.

SQLAlchemy compiles the statement once and the driver runs it. So the statement must be a constant
without `in_()`, and an enum column arrives as plain text.
"""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from functools import lru_cache
from typing import Any, cast

import psycopg
from psycopg.rows import DictRow, dict_row
from sqlalchemy import Dialect, PoolProxiedConnection, TextClause, exc
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.util import greenlet_spawn

from lanyuan.core.database import AnySelect, Database


@lru_cache(maxsize=512)
def _compile_statement(
    statement: AnySelect | TextClause, dialect: Dialect
) -> tuple[str, dict[str, Any]]:
    compiled = statement.compile(dialect=dialect)
    return compiled.string, dict(compiled.params)


async def _run_statement(
    connection: PoolProxiedConnection,
    dialect: Dialect,
    statement: AnySelect | TextClause,
    parameters: Mapping[str, Any],
) -> list[DictRow]:
    sql, constants = _compile_statement(statement, dialect)
    driver_connection = cast("psycopg.AsyncConnection", connection.driver_connection)
    cursor = driver_connection.cursor(row_factory=dict_row)
    await cursor.execute(sql, {**constants, **parameters})
    return await cursor.fetchall()


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except psycopg.OperationalError as error:
        raise exc.OperationalError(None, None, error) from error
    except psycopg.IntegrityError as error:
        raise exc.IntegrityError(None, None, error) from error


async def fetch_rows(
    database: Database, statement: AnySelect | TextClause, parameters: Mapping[str, Any]
) -> list[DictRow]:
    """Read outside any transaction, holding a connection only for this statement."""
    engine = database.autocommit_engine
    with _translate_errors():
        connection = await engine.raw_connection()
        try:
            rows = await _run_statement(connection, engine.dialect, statement, parameters)
        except BaseException:
            # The pool has not seen the failure, and must not reuse a broken connection.
            await greenlet_spawn(connection.invalidate)
            raise
    connection.close()
    return rows


async def fetch_session_rows(
    session: AsyncSession, statement: AnySelect | TextClause, parameters: Mapping[str, Any]
) -> list[DictRow]:
    """Run `statement` on the connection of `session`, inside its transaction if it has one."""
    await session.flush()
    connection = await session.connection()
    with _translate_errors():
        try:
            raw_connection = await connection.get_raw_connection()
            return await _run_statement(raw_connection, connection.dialect, statement, parameters)
        except psycopg.IntegrityError:
            raise
        except BaseException:
            await connection.invalidate()
            raise
