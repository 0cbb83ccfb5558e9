"""The columns of an import, and how a header row is matched against them."""

import re
import unicodedata
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from lanyuan.imports.issues import InvalidFileError

NumberedRow = tuple[int, list[str]]

MAX_HEADER_ROW = 100
HEADER_HINT = re.compile(r"\(.*?\)|\[.*?\]|【.*?】|[$€£]")
NEUTRAL_HINT_WORDS = r"[\s()\[\]【】/,;、]|必填|选填|可选|required|optional"
# Row numbers and remarks, which staff keep beside the data, and the links of a printer export.
ANNOTATION_HEADERS = frozenset(
    {"", "url", "no", "序号", "note", "notes", "remark", "remarks", "备注"}
)


@dataclass(frozen=True)
class Column:
    """One column. `field` names the schema field that its parsed value fills.

    A numeric column lists in `unit_words` all that a hint in its header may say, because a hint
    such as `(分)` or `(per tray)` changes what the numbers mean.
    """

    field: str
    english_header: str
    chinese_header: str
    parse: Callable[[str], object] = str
    aliases: tuple[str, ...] = ()
    is_header_required: bool = False
    is_value_required: bool = False
    is_secret: bool = False
    unit_words: tuple[str, ...] = ()

    @property
    def labels(self) -> tuple[str, ...]:
        english, chinese = self.english_header, self.chinese_header
        return english, chinese, english + chinese, chinese + english, *self.aliases

    @property
    def is_required(self) -> bool:
        return self.is_header_required or self.is_value_required


@dataclass(frozen=True)
class Header:
    row_number: int
    cells: list[str]
    columns_by_index: dict[int, Column]

    def get_ignored_cells(self) -> list[str]:
        return [
            cell
            for index, cell in enumerate(self.cells)
            if cell and index not in self.columns_by_index
        ]


@dataclass(frozen=True)
class Table:
    """A header and the rows below it."""

    header: Header
    rows: Iterator[NumberedRow]


def find_header(rows: Iterable[NumberedRow], columns: Sequence[Column]) -> Header | None:
    """Return the first row that has every required column, else the row that has the most."""
    columns_by_label = {
        _normalize_label(label): column for column in columns for label in column.labels
    }
    best_header = None
    for row_number, cells in islice(rows, MAX_HEADER_ROW):
        labels = enumerate(map(_normalize_header, cells))
        matches = {i: columns_by_label[label] for i, label in labels if label in columns_by_label}
        header = Header(row_number, _trim_cells(cells), matches)
        if not find_missing_columns(header, columns):
            return header
        if len(matches) > (len(best_header.columns_by_index) if best_header else 0):
            best_header = header
    return best_header


def find_missing_columns(header: Header, columns: Sequence[Column]) -> list[Column]:
    present = header.columns_by_index.values()
    return [column for column in columns if column.is_required and column not in present]


def check_header(header: Header | None, columns: Sequence[Column]) -> Header:
    """Refuse a header that is absent, incomplete, repeats a column or may misspell one."""
    if header is None:
        required = _format_columns(column for column in columns if column.is_required)
        raise InvalidFileError(f"no header in the first {MAX_HEADER_ROW} rows; expected {required}")
    if missing := find_missing_columns(header, columns):
        raise InvalidFileError(
            f"the header lacks {_format_columns(missing)}", row=header.row_number
        )

    absent = list(columns)
    for index, column in header.columns_by_index.items():
        if column not in absent:
            message = f"the header has {_format_columns([column])} twice"
            raise InvalidFileError(message, row=header.row_number, column=header.cells[index])
        if hint := _find_foreign_unit(header.cells[index], column):
            message = f"{hint} is not this column's unit; convert the values and delete the hint"
            raise InvalidFileError(message, row=header.row_number, column=header.cells[index])
        absent.remove(column)

    for cell in header.get_ignored_cells():
        if absent and _normalize_header(cell) not in ANNOTATION_HEADERS:
            message = f"unknown column; delete it, or rename it to one of {_format_columns(absent)}"
            raise InvalidFileError(message, row=header.row_number, column=cell[:100])
    return header


def _trim_cells(cells: list[str]) -> list[str]:
    trimmed = [cell.strip() for cell in cells]
    while trimmed and not trimmed[-1]:
        trimmed.pop()
    return trimmed


def _normalize_label(text: str) -> str:
    """Reduce a header to its letters and digits, in lower case."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text)).casefold()


def _normalize_header(cell: str) -> str:
    return _normalize_label(HEADER_HINT.sub("", unicodedata.normalize("NFKC", cell[:100])))


def _find_foreign_unit(cell: str, column: Column) -> str | None:
    if not column.unit_words:
        return None
    known_words = re.compile("|".join([*column.unit_words, NEUTRAL_HINT_WORDS]), re.IGNORECASE)
    hints = HEADER_HINT.findall(unicodedata.normalize("NFKC", cell[:100]))
    return next((hint for hint in hints if known_words.sub("", hint)), None)


def _format_columns(columns: Iterable[Column]) -> str:
    return ", ".join(f"{column.english_header} ({column.chinese_header})" for column in columns)
