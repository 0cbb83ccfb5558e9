"""CSV output that a spreadsheet opens without evaluating any cell."""

import csv
import io
import unicodedata
from collections.abc import Iterable
from decimal import Decimal

CsvCell = str | int | Decimal | None

CSV_BOM = "\ufeff"
"""Excel reads a CSV file as UTF-8 only when it starts with this mark."""

_TEXT_PREFIX = "'"
_FORMULA_PREFIXES = ("=", "+", "-", "@")


def escape_formula(text: str) -> str:
    """Prefix `text` with an apostrophe if a spreadsheet could evaluate it."""
    return _TEXT_PREFIX + text if _is_formula(text) else text


def unescape_formula(text: str) -> str:
    """Invert `escape_formula`, so that an exported file imports unchanged."""
    return text.removeprefix(_TEXT_PREFIX) if _is_formula(text) else text


def format_csv_rows(rows: Iterable[Iterable[CsvCell]]) -> str:
    """Format `rows` as CSV. Strings are escaped; numbers stay numbers, negative ones too."""
    output = io.StringIO()
    # Quoting every string keeps it in one cell where the list separator is ";" or a tab.
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(
        [escape_formula(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return output.getvalue()


def _is_formula(text: str) -> bool:
    # East Asian spreadsheets also evaluate full-width signs, which NFKC maps to ASCII.
    # Leading apostrophes are skipped so that escaping is reversible.
    significant_text = text.lstrip(_TEXT_PREFIX).lstrip()
    return unicodedata.normalize("NFKC", significant_text[:1]).startswith(_FORMULA_PREFIXES)
