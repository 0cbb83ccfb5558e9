"""Rows are copied into a temporary table and compared there, so memory does not grow with them."""

from collections.abc import Iterator
from operator import itemgetter
from typing import Any

from sqlalchemy import select, text

from lanyuan.catalogue.models import Variety
from lanyuan.core.csv_export import CsvCell
from lanyuan.imports.issues import MAX_REPORTED_ISSUES
from lanyuan.imports.parsing.dates import parse_date
from lanyuan.imports.parsing.numbers import parse_digit_text
from lanyuan.imports.parsing.options import format_boolean, parse_boolean
from lanyuan.imports.reading.columns import Column
from lanyuan.imports.reading.rows import Row, RowSource
from lanyuan.imports.tables.references import (
    VARIETY_COLUMN,
    NameIndex,
    find_variety_id,
    load_variety_index,
)
from lanyuan.imports.tables.table_format import ChangeCounts, ImportContext, TableFormat
from lanyuan.verification.codes import normalize_code
from lanyuan.verification.models import AuthCode
from lanyuan.verification.schemas import BatchCreate


def parse_code(cell: str) -> str:
    return normalize_code(parse_digit_text(cell))


COLUMNS = (
    Column("code", "code", "防伪码", parse_code, ("cup code", "杯码"), is_value_required=True),
    VARIETY_COLUMN,
    Column(
        "batch_no", "batch_no", "批号", parse_digit_text, ("batch", "批次"), is_value_required=True
    ),
    Column(
        "nursery_name", "nursery", "苗圃", str, ("nursery name", "生产苗圃"), is_value_required=True
    ),
    Column(
        "produced_on",
        "produced_on",
        "生产日期",
        parse_date,
        ("production date",),
        is_value_required=True,
    ),
    Column("is_revoked", "revoked", "已作废", parse_boolean, ("作废",)),
)
BATCH_FIELDS = ("batch_no", "nursery_name", "produced_on")
_get_batch_cells = itemgetter("variety", *BATCH_FIELDS)

# Keeps the sort and the joins of a million rows in memory.
_RAISE_WORK_MEMORY = text("SET LOCAL work_mem = '128MB'")
_CREATE_STAGING_TABLE = text("""
    CREATE TEMPORARY TABLE staged_codes (
        row_number integer, code text COLLATE "C", variety_id bigint, batch_no text COLLATE "C",
        nursery_name text, produced_on date, is_revoked boolean
    ) ON COMMIT DROP
""")
# A spreadsheet keeps 15 digits of a number and writes zeros for the rest. One code may end that
# way by chance, so it is an error only when no long numeric code of the file is intact.
_FIND_ROUNDED = text("""
    SELECT row_number FROM staged_codes
    WHERE code ~ '^[0-9]{15}0+$'
        AND NOT EXISTS (SELECT FROM staged_codes WHERE code ~ '^[0-9]{15,}[1-9]0*$')
        AND NOT EXISTS (SELECT FROM auth_codes WHERE auth_codes.code = staged_codes.code)
    ORDER BY row_number LIMIT :limit
""")
_INSERT_NEW = text("""
    INSERT INTO auth_codes (code, variety_id, batch_no, nursery_name, produced_on, revoked_at)
    SELECT DISTINCT ON (code) code, variety_id, batch_no, nursery_name, produced_on,
        CASE WHEN is_revoked THEN CAST(:now AS timestamptz) END
    FROM staged_codes
    WHERE NOT EXISTS (SELECT FROM auth_codes WHERE auth_codes.code = staged_codes.code)
    ORDER BY code, row_number
""")
_REVOKE_STORED = text("""
    UPDATE auth_codes SET revoked_at = :now
    WHERE revoked_at IS NULL AND code IN (SELECT code FROM staged_codes WHERE is_revoked)
""")
_FIND_CONFLICTS = text("""
    SELECT * FROM (
        SELECT row_number, CASE
            WHEN staged.variety_id <> stored.variety_id THEN 'variety'
            WHEN staged.batch_no <> stored.batch_no THEN 'batch_no'
            WHEN staged.nursery_name <> stored.nursery_name THEN 'nursery_name'
            WHEN staged.produced_on <> stored.produced_on THEN 'produced_on'
            WHEN NOT staged.is_revoked AND stored.revoked_at IS NOT NULL THEN 'is_revoked'
        END AS field
        FROM staged_codes AS staged JOIN auth_codes AS stored USING (code)
    ) AS comparison
    WHERE field IS NOT NULL ORDER BY row_number LIMIT :limit
""")
_SELECT_EXPORT = (
    select(*AuthCode.__table__.columns, Variety.name).join(Variety).order_by(AuthCode.code)
)


async def import_cup_codes(rows: RowSource, context: ImportContext) -> ChangeCounts:
    """A stored code is on a cup, so it can be revoked but not changed."""
    await _stage_rows(rows, context)
    connection = await context.session.connection()
    limit = {"limit": MAX_REPORTED_ISSUES}
    for row_number in await connection.scalars(_FIND_ROUNDED, limit):
        message = "the spreadsheet has turned the digits after the 15th into zeros"
        rows.add_issue(row_number, "code", f"{message}; format the column as text")

    created = await connection.execute(_INSERT_NEW, {"now": context.now})
    if created.rowcount == rows.row_count:
        return ChangeCounts(created=created.rowcount)
    revoked = await connection.execute(_REVOKE_STORED, {"now": context.now})
    for row_number, field in await connection.execute(_FIND_CONFLICTS, limit):
        message = "this code is already stored, or in another row, with another value"
        rows.add_issue(row_number, field, message)
    return ChangeCounts(created=created.rowcount, updated=revoked.rowcount)


async def _stage_rows(rows: RowSource, context: ImportContext) -> None:
    varieties = await load_variety_index(context.session)
    connection = await context.session.connection()
    await connection.execute(_RAISE_WORK_MEMORY)
    await connection.execute(_CREATE_STAGING_TABLE)
    driver_connection: Any = (await connection.get_raw_connection()).driver_connection
    async with driver_connection.cursor().copy("COPY staged_codes FROM STDIN") as copy:
        for staged_row in _build_staged_rows(rows, varieties):
            await copy.write_row(staged_row)
    await connection.execute(text("ANALYZE staged_codes"))


def _build_staged_rows(rows: RowSource, varieties: NameIndex) -> Iterator[tuple[object, ...]]:
    # The rows of a batch are adjacent, so its values are checked once.
    checked_cells, batch_values = None, None
    for row in rows:
        batch_cells = _get_batch_cells(row.values)
        if batch_values is None or batch_cells != checked_cells:
            checked_cells, batch_values = batch_cells, _check_batch(row, rows, varieties)
        if batch_values:
            yield row.number, row.values["code"], *batch_values, row.values.get("is_revoked")


def _check_batch(row: Row, rows: RowSource, varieties: NameIndex) -> tuple[object, ...] | None:
    variety_id = find_variety_id(varieties, row, rows)
    values = {"variety_id": variety_id, "count": 1, **row.select_values(*BATCH_FIELDS)}
    if variety_id is None or (batch := rows.validate_values(row, BatchCreate, values)) is None:
        return None
    return variety_id, batch.batch_no, batch.nursery_name, batch.produced_on


def format_cup_code(record: Any) -> list[CsvCell]:
    return [
        record.code,
        record.name,
        record.batch_no,
        record.nursery_name,
        record.produced_on.isoformat(),
        format_boolean(record.revoked_at is not None),
    ]


CUP_CODES = TableFormat(COLUMNS, 5_000_000, import_cup_codes, _SELECT_EXPORT, format_cup_code)
