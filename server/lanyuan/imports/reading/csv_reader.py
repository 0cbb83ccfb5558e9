"""Streams the table of a CSV file."""

import codecs
import csv
import io
import re
from collections.abc import Iterator, Sequence
from contextlib import suppress
from enum import StrEnum
from functools import partial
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
MAX_LINE_LENGTH = 100_000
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
            reader = csv.reader(_read_lines(text_file), delimiter=delimiter, skipinitialspace=True)
            if candidate := find_header(enumerate(reader, start=1), columns):
                headers[delimiter] = candidate
    delimiter = max(headers, key=lambda key: len(headers[key].columns_by_index), default=",")
    header = check_header(headers.get(delimiter), columns)
    return Table(header, _read_rows(text_file, delimiter, header.row_number))


def _read_rows(text_file: TextIO, delimiter: str, header_row_number: int) -> Iterator[NumberedRow]:
    lines = _read_lines(text_file)
    # A title may hold stray quotes, so only the rows below the header are parsed strictly.
    title_reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    for _ in range(header_row_number):
        next(title_reader)

    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = header_row_number
    try:
        for row_number, cells in enumerate(reader, start=header_row_number + 1):
            yield row_number, cells
    except csv.Error as error:
        message = f"malformed CSV ({error}); check this row's quotation marks"
        raise InvalidFileError(message, row=row_number + 1) from error


def _read_lines(text_file: TextIO) -> Iterator[str]:
    text_file.seek(0)
    read_line = partial(text_file.readline, MAX_LINE_LENGTH + 1)
    for line_number, line in enumerate(iter(read_line, ""), start=1):
        if UNDECODABLE_TEXT.search(line):
            raise InvalidFileError(
                f"line {line_number} is not {text_file.encoding} text; set the option encoding to "
                "utf-8 or, for CSV from Chinese Excel or WPS, gb18030, or save the file as XLSX"
            )
        if "\x00" in line:
            raise InvalidFileError(f"line {line_number} has a NUL character, so it is not CSV text")
        if len(line) > MAX_LINE_LENGTH:
            raise InvalidFileError(f"line {line_number} exceeds {MAX_LINE_LENGTH:,} characters")
        yield line.removeprefix("\ufeff")


def _is_chinese_utf_8(file: BinaryIO) -> bool:
    """UTF-8 Chinese often decodes as GB18030 without an error, into the wrong characters."""
    file.seek(0)
    chunks = codecs.iterdecode(iter(partial(file.read, READ_SIZE), b""), "utf-8")
    try:
        chunk_has_chinese = [bool(CHINESE_TEXT_OR_BOM.search(chunk)) for chunk in chunks]
    except UnicodeDecodeError:
        return False
    return any(chunk_has_chinese)
