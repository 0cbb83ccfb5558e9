"""Turns the text rows of a table into typed values, and collects every fault by row and column."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache, partial
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError

from lanyuan.core.csv_export import unescape_formula
from lanyuan.imports.issues import (
    MAX_REPORTED_ISSUES,
    ImportIssue,
    InvalidFileError,
    IssueLimitError,
    quote_cell,
)
from lanyuan.imports.reading.columns import Column, Table

Model = TypeVar("Model", bound=BaseModel)

SPREADSHEET_ERRORS = frozenset(
    {"#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!", "#SPILL!", "#CALC!"}
)
# `="0123"` is the usual way to keep digits as text in a CSV file.
TEXT_FORMULA = re.compile(r'="([^"]*)"')
ZERO_WIDTH_CHARACTERS = "\u200b\u2060\ufeff\u202c\u202d"
CELL_CACHE_SIZE = 2048
VALUE_REQUIRED = "a value is required"


@dataclass(slots=True)
class Row:
    """`values` holds a parsed value, or None for an empty cell, for each column of the header."""

    number: int
    values: dict[str, Any]

    def select_values(self, *fields: str) -> dict[str, Any]:
        """Return the values of those `fields` whose cells are present and not empty."""
        return {field: value for field in fields if (value := self.values.get(field)) is not None}


class RowSource:
    """Yields the rows whose cells all parse, and records an issue for each cell that does not."""

    def __init__(self, table: Table, columns: Sequence[Column], max_row_count: int) -> None:
        self.table = table
        self.max_row_count = max_row_count
        self.row_count = 0
        self.issues: list[ImportIssue] = []
        self._headers_by_field = {column.field: column.english_header for column in columns} | {
            column.field: table.header.cells[index]
            for index, column in table.header.columns_by_index.items()
        }
        # Most columns repeat a few values, and a cache hit is several times faster than parsing.
        self._cell_parsers = [
            (index, column.field, lru_cache(CELL_CACHE_SIZE)(partial(_parse_cell, column)))
            for index, column in table.header.columns_by_index.items()
        ]

    def __iter__(self) -> Iterator[Row]:
        width = len(self.table.header.cells)
        for row_number, cells in self.table.rows:
            cell_count = len(cells)
            cells += [""] * (width - cell_count)
            if not self._has_data(cells):
                continue
            self.row_count += 1
            if self.row_count > self.max_row_count:
                raise InvalidFileError(f"the file has over {self.max_row_count:,} rows; split it")
            if cell_count > width and any(map(_clean_cell, cells[width:])):
                message = "the row has more cells than the header; quote any value with a separator"
                self.add_issue(row_number, None, message)
            elif cell_count < width and (field := self._find_cut_off_field(cell_count)):
                message = "the row ends before this column; write its separator even if it is empty"
                self.add_issue(row_number, field, message)
            elif row := self._parse_row(row_number, cells):
                yield row

    def add_issue(self, row_number: int, field: str | None, message: str) -> None:
        column = self._headers_by_field.get(field, field) if field else None
        self.issues.append(ImportIssue(row_number, column, message))
        if len(self.issues) == MAX_REPORTED_ISSUES:
            raise IssueLimitError

    def validate_values(
        self,
        row: Row,
        schema: type[Model],
        values: Mapping[str, Any],
        default_field: str | None = None,
    ) -> Model | None:
        """Check `values` with a schema of the staff API, and record each of its errors.

        An error in a schema field that has no column is recorded under `default_field`.
        """
        try:
            return schema.model_validate(values)
        except ValidationError as error:
            for detail in error.errors():
                field = _find_field(schema, detail["loc"])
                message = VALUE_REQUIRED if detail["type"] == "missing" else detail["msg"]
                self.add_issue(
                    row.number, field if field in self._headers_by_field else default_field, message
                )
            return None

    def _has_data(self, cells: list[str]) -> bool:
        """Return False for an empty row and for a repeat of the header."""
        header = self.table.header
        for index in header.columns_by_index:
            if _clean_cell(cells[index]) not in ("", header.cells[index]):
                return True
        return False

    def _find_cut_off_field(self, cell_count: int) -> str | None:
        """Excel may omit trailing empty cells, which is harmless only in optional columns."""
        columns = self.table.header.columns_by_index.items()
        cut_off = (column for index, column in columns if index >= cell_count)
        return next((column.field for column in cut_off if column.is_required), None)

    def _parse_row(self, row_number: int, cells: list[str]) -> Row | None:
        values = {}
        for index, field, parse_cell in self._cell_parsers:
            try:
                values[field] = parse_cell(cells[index])
            except ValueError as error:
                self.add_issue(row_number, field, str(error))
        return Row(row_number, values) if len(values) == len(self._cell_parsers) else None


def _clean_cell(cell: str) -> str:
    text = cell.strip().strip(ZERO_WIDTH_CHARACTERS).strip()
    if text.startswith("=") and (match := TEXT_FORMULA.fullmatch(text)):
        return match[1]
    return unescape_formula(text) if text.startswith("'") else text


def _parse_cell(column: Column, cell: str) -> object:
    text = _clean_cell(cell)
    if not text:
        if column.is_value_required:
            raise ValueError(VALUE_REQUIRED)
        return None
    if text in SPREADSHEET_ERRORS:
        raise ValueError(f"the cell holds the spreadsheet error {text}")
    try:
        return column.parse(text)
    except ValueError as error:
        if column.is_secret:
            raise
        raise ValueError(f"{quote_cell(text)}: {error}") from error


def _find_field(schema: type[BaseModel], location: tuple[int | str, ...]) -> str | None:
    names = (
        name for name, field in schema.model_fields.items() if {name, field.alias} & {*location}
    )
    return next(names, None)
