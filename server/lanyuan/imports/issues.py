"""What an import reports when it refuses a file."""

import json
from dataclasses import dataclass

MAX_REPORTED_ISSUES = 1000
MAX_QUOTED_LENGTH = 100


@dataclass(frozen=True)
class ImportIssue:
    """One fault. `row` is numbered as in the spreadsheet, and `column` is the file's header."""

    row: int | None
    column: str | None
    message: str

    def __str__(self) -> str:
        row = f"row {self.row}" if self.row else "file"
        column = f", column {self.column}" if self.column else ""
        return f"{row}{column}: {self.message}"


class InvalidFileError(Exception):
    """The file cannot be read any further."""

    def __init__(self, message: str, *, row: int | None = None, column: str | None = None) -> None:
        super().__init__(message)
        self.issue = ImportIssue(row, column, message)


class IssueLimitError(Exception):
    """`MAX_REPORTED_ISSUES` faults were found, so the rest of the file is not checked."""


def quote_cell(text: str) -> str:
    """Quote a cell for a message, shortened and with its control characters escaped."""
    return json.dumps(text[:MAX_QUOTED_LENGTH], ensure_ascii=False)
