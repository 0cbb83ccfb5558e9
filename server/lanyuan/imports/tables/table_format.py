from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from pydantic import BaseModel
from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.audit import Actor
from lanyuan.core.csv_export import CsvCell
from lanyuan.core.passwords import PasswordHasher
from lanyuan.imports.reading.columns import Column
from lanyuan.imports.reading.rows import RowSource


@dataclass(frozen=True)
class ImportContext:
    """The arguments that an import passes on to the write services."""

    session: AsyncSession
    passwords: PasswordHasher
    actor: Actor
    now: datetime


@dataclass
class ChangeCounts:
    """Counts of rows. A row that is in neither changed nothing."""

    created: int = 0
    updated: int = 0


@dataclass(frozen=True)
class TableFormat:
    """One kind of table.

    `import_rows` may write before it finds an issue, because the caller then rolls back.
    `format_record` turns a row of `export_statement` into a cell for each non-secret column.
    """

    columns: Sequence[Column]
    max_row_count: int
    import_rows: Callable[[RowSource, ImportContext], Awaitable[ChangeCounts]]
    export_statement: Executable
    format_record: Callable[[Any], Sequence[CsvCell]]


def has_changes(record: object, update: BaseModel) -> bool:
    """Return whether a field that was set on `update` differs from `record`."""
    return any(getattr(record, name) != getattr(update, name) for name in update.model_fields_set)
