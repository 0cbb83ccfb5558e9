import hashlib
import os
from collections.abc import AsyncGenerator
from contextlib import suppress
from datetime import datetime
from typing import BinaryIO

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.csv_export import CSV_BOM, format_csv_rows
from lanyuan.core.database import Database
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import PayloadTooLargeError, ServiceError
from lanyuan.core.passwords import PasswordHasher
from lanyuan.imports.issues import (
    MAX_REPORTED_ISSUES,
    ImportIssue,
    InvalidFileError,
    IssueLimitError,
)
from lanyuan.imports.memory_limit import MAX_MEMORY_BYTES
from lanyuan.imports.reading.file_reader import read_table
from lanyuan.imports.reading.rows import RowSource
from lanyuan.imports.schemas import (
    HeaderLanguage,
    ImportErrorBody,
    ImportOptions,
    ImportSummary,
    TableKind,
)
from lanyuan.imports.tables.bindings import BINDINGS
from lanyuan.imports.tables.catalogue import CATALOGUE
from lanyuan.imports.tables.cup_codes import CUP_CODES
from lanyuan.imports.tables.growers import GROWERS
from lanyuan.imports.tables.table_format import ImportContext

MAX_FILE_BYTES = 100 * 1024 * 1024
EXPORT_BATCH_SIZE = 1000
TABLE_FORMATS = {
    TableKind.CATALOGUE: CATALOGUE,
    TableKind.GROWERS: GROWERS,
    TableKind.BINDINGS: BINDINGS,
    TableKind.CUP_CODES: CUP_CODES,
}
# Imports run one at a time, so that each compares its file with the result of the previous one.
_LOCK_IMPORTS = select(func.pg_advisory_xact_lock(func.hashtext("imports")))


class ImportRejectedError(ServiceError):
    status_code = 422

    def __init__(self, issues: list[ImportIssue]) -> None:
        bound = "at least " if len(issues) >= MAX_REPORTED_ISSUES else ""
        message = f"Nothing was imported. Errors found: {bound}{len(issues)}."
        super().__init__(ErrorCode.IMPORT_REJECTED, message)
        self.issues = sorted(issues, key=lambda issue: issue.row or 0)
        self.body = ImportErrorBody(code=self.body.code, message=message, errors=self.issues)


async def import_file(
    database: Database,
    *,
    kind: TableKind,
    file: BinaryIO,
    options: ImportOptions,
    passwords: PasswordHasher,
    actor: Actor,
    now: datetime,
) -> ImportSummary:
    """Import `file` in one transaction. Parsing blocks the event loop; see `child_process`."""
    if file.seek(0, os.SEEK_END) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(f"The file exceeds the limit of {MAX_FILE_BYTES} bytes.")
    file_hash = _hash_file(file)
    async with database.transaction() as session:
        await session.execute(_LOCK_IMPORTS)
        context = ImportContext(session, passwords, actor, now)
        summary = await _apply_file(kind, file, options, context)
        await record_audit(
            session,
            actor=actor,
            action=f"{kind}.import",
            subject_id=None,
            changes={"sha256": file_hash, **summary.model_dump(exclude={"kind", "dry_run"})},
            now=now,
        )
        if options.dry_run:
            await session.rollback()
    return summary


async def record_export(
    session: AsyncSession, *, kind: TableKind, actor: Actor, now: datetime
) -> None:
    await record_audit(session, actor=actor, action=f"{kind}.export", subject_id=None, now=now)


async def export_table(
    database: Database, *, kind: TableKind, language: HeaderLanguage
) -> AsyncGenerator[bytes]:
    """Yield a CSV file of one snapshot of the table, in constant memory."""
    table_format = TABLE_FORMATS[kind]
    header = [
        column.chinese_header if language is HeaderLanguage.CHINESE else column.english_header
        for column in table_format.columns
        if not column.is_secret
    ]
    async with database.transaction() as session:
        result = await session.stream(
            table_format.export_statement, execution_options={"yield_per": EXPORT_BATCH_SIZE}
        )
        yield (CSV_BOM + format_csv_rows([header])).encode()
        async for records in result.partitions():
            yield format_csv_rows(map(table_format.format_record, records)).encode()


async def _apply_file(
    kind: TableKind, file: BinaryIO, options: ImportOptions, context: ImportContext
) -> ImportSummary:
    table_format = TABLE_FORMATS[kind]
    issues: list[ImportIssue] = []
    try:
        table = read_table(file, table_format.columns, options.encoding)
        rows = RowSource(table, table_format.columns, table_format.max_row_count)
        issues = rows.issues
        with suppress(IssueLimitError):
            counts = await table_format.import_rows(rows, context)
    except InvalidFileError as error:
        issues.append(error.issue)
    except MemoryError:
        message = f"reading the file needs over {MAX_MEMORY_BYTES // 2**20} MiB; split it"
        issues.append(ImportIssue(None, None, message))
    if issues:
        raise ImportRejectedError(issues)
    return ImportSummary(
        kind=kind,
        dry_run=options.dry_run,
        row_count=rows.row_count,
        created_count=counts.created,
        updated_count=counts.updated,
        unchanged_count=rows.row_count - counts.created - counts.updated,
        ignored_columns=table.header.get_ignored_cells(),
    )


def _hash_file(file: BinaryIO) -> str:
    file.seek(0)
    digest = hashlib.sha256()
    while chunk := file.read(1024 * 1024):
        digest.update(chunk)
    return digest.hexdigest()
