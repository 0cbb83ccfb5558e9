"""Streams the table of a CSV file."""

import codecs
import csv
import io
import re
from collections.abc import Iterator, Sequence
from contextlib import suppress
from enum import StrEnum
from functools import partial
from itertools import islice
from typing import BinaryIO, TextIO

from lanyuan.imports.issues import InvalidFileError
from lanyuan.imports.reading.columns import (
    Column,
    Header,
    NumberedRow,
    Table,
    check_header,
    find_header,
)

DELIMITERS = (",", ";", "\t")
MAX_ROW_LENGTH = 100_000
READ_SIZE = 1024 * 1024
CHINESE_TEXT_OR_BOM = re.compile("[\u4e00-\u9fff\ufeff]")
UNDECODABLE_TEXT = re.compile("[\udc80-\udcff]")


class Encoding(StrEnum):
    UTF_8 = "utf-8"
    GB18030 = "gb18030"


def read_csv_table(file: BinaryIO, columns: Sequence[Column], encoding: Encoding) -> Table:
    """Read `file` with the delimiter under which its header has the most of `columns`."""
    if encoding is Encoding.GB18030 and _is_chinese_utf_8(file):
        raise InvalidFileError("the file is UTF-8, not gb18030; set the option encoding to utf-8")

    text_file = io.TextIOWrapper(file, encoding=encoding, errors="surrogateescape", newline="")
    headers: dict[str, Header] = {}
    for delimiter in DELIMITERS:
        with suppress(csv.Error):
            if candidate := find_header(RowReader(text_file, delimiter).read_rows(), columns):
                headers[delimiter] = candidate
    delimiter = max(headers, key=lambda key: len(headers[key].columns_by_index), default=",")
    header = check_header(headers.get(delimiter), columns)
    return Table(header, RowReader(text_file, delimiter).read_rows_below(header))


class RowReader:
    """One pass over a file. It bounds each row, which may span lines, before `csv` stores it."""

    def __init__(self, text_file: TextIO, delimiter: str) -> None:
        self._delimiter = delimiter
        self._lines = self._read_lines(text_file)
        self._row_number = 1
        self._row_length = 0

    def read_rows(self, *, strict: bool = False) -> Iterator[NumberedRow]:
        reader = csv.reader(
            self._lines, delimiter=self._delimiter, skipinitialspace=True, strict=strict
        )
        for cells in reader:
            self._row_number += 1
            self._row_length = 0
            yield self._row_number - 1, cells

    def read_rows_below(self, header: Header) -> Iterator[NumberedRow]:
        # A title may hold stray quotes, so only the rows below the header are parsed strictly.
        list(islice(self.read_rows(), header.row_number))
        try:
            yield from self.read_rows(strict=True)
        except csv.Error as error:
            message = f"malformed CSV ({error}); check this row's quotation marks"
            raise InvalidFileError(message, row=self._row_number) from error

    def _read_lines(self, text_file: TextIO) -> Iterator[str]:
        text_file.seek(0)
        while line := text_file.readline(MAX_ROW_LENGTH + 1):
            self._row_length += len(line)
            if problem := self._find_problem(line, text_file.encoding):
                raise InvalidFileError(problem, row=self._row_number)
            yield line.removeprefix("\ufeff")

    def _find_problem(self, line: str, encoding: str) -> str | None:
        if UNDECODABLE_TEXT.search(line):
            return (
                f"the file is not {encoding} text; set the option encoding to utf-8 or, for CSV "
                "from Chinese Excel or WPS, gb18030, or save the file as XLSX"
            )
        if "\x00" in line:
            return "the row has a NUL character, so the file is not CSV text"
        if self._row_length > MAX_ROW_LENGTH:
            return f"the row exceeds {MAX_ROW_LENGTH:,} characters; check its quotation marks"
        return None


def _is_chinese_utf_8(file: BinaryIO) -> bool:
    """UTF-8 Chinese often decodes as GB18030 without an error, into the wrong characters."""
    file.seek(0)
    chunks = codecs.iterdecode(iter(partial(file.read, READ_SIZE), b""), "utf-8")
    try:
        chunk_has_chinese = [bool(CHINESE_TEXT_OR_BOM.search(chunk)) for chunk in chunks]
    except UnicodeDecodeError:
        return False
    return any(chunk_has_chinese)
