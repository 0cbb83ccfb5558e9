"""Streams the table of an XLSX workbook, with every cell as text."""

import re
import warnings
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from itertools import islice
from typing import Any, BinaryIO

from openpyxl.reader.excel import ExcelReader

from lanyuan.imports.issues import InvalidFileError
from lanyuan.imports.reading.columns import (
    Column,
    NumberedRow,
    Table,
    check_header,
    find_header,
    find_missing_columns,
)
from lanyuan.imports.reading.xlsx_limits import check_archive_size
from lanyuan.imports.reading.xlsx_merged_cells import fill_merged_cells, read_merged_ranges

MAX_ROW_COUNT = 1_048_576
MAX_COLUMN_COUNT = 100
EXCEL_SIGNIFICANT_DIGITS = 15
ESCAPED_CHARACTER = re.compile(r"_x(000[9AD])_")


def read_xlsx_table(file: BinaryIO, columns: Sequence[Column]) -> Table:
    """Read the one visible sheet of `file` that has the required `columns`."""
    # openpyxl warns about features that it would lose on saving, such as WPS extensions.
    warnings.filterwarnings("ignore", module="openpyxl")
    with _translate_workbook_errors():
        check_archive_size(file)
        reader = ExcelReader(file, read_only=True, data_only=True, keep_links=False)
        reader.read()
        headers = {
            sheet.title: header
            for sheet in reader.wb.worksheets
            if sheet.sheet_state == "visible"
            and (header := find_header(_read_rows(sheet, MAX_COLUMN_COUNT), columns))
        }
        titles = [title for title in headers if not find_missing_columns(headers[title], columns)]
        if len(titles) > 1:
            raise InvalidFileError(
                f"the sheets {', '.join(titles)} all have this table; keep one and hide the others"
            )
        title = next(iter(titles or headers), "")
        header = check_header(headers.get(title), columns)

        paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
        with reader.archive.open(paths[title]) as sheet_xml:
            merged_ranges = read_merged_ranges(sheet_xml)
    all_rows = _read_rows(reader.wb[title], len(header.cells))
    rows = islice(all_rows, header.row_number, None)
    return Table(header, fill_merged_cells(rows, merged_ranges))


def _read_rows(sheet: Any, column_count: int) -> Iterator[NumberedRow]:
    # Some writers declare a range smaller than the data, and openpyxl would stop there.
    sheet.reset_dimensions()
    with _translate_workbook_errors():
        for row_number, cells in enumerate(sheet.iter_rows(max_col=column_count), start=1):
            if row_number > MAX_ROW_COUNT:
                raise InvalidFileError(f"the sheet has more than {MAX_ROW_COUNT:,} rows")
            yield row_number, ["" if cell.value is None else _format_cell(cell) for cell in cells]


def _format_cell(cell: Any) -> str:
    match cell.value:
        case datetime():
            return str(cell.value.date())
        case bool():
            return str(cell.value)
        case int() | float():
            # Excel's own precision drops binary noise from a price, and puts a longer code into
            # scientific notation, which the code column refuses.
            text = f"{cell.value:.{EXCEL_SIGNIFICANT_DIGITS}G}"
            is_zero_padded = set(cell.number_format) == {"0"}
            return text.zfill(len(cell.number_format)) if is_zero_padded else text
        case _:
            return ESCAPED_CHARACTER.sub(lambda match: chr(int(match[1], 16)), str(cell.value))


@contextmanager
def _translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except (InvalidFileError, MemoryError):
        raise
    except Exception as error:
        # openpyxl has no error type of its own: a damaged part raises whatever its parser does.
        raise InvalidFileError(
            "the file is not a readable XLSX workbook; open it in Excel or WPS and save it again"
        ) from error
