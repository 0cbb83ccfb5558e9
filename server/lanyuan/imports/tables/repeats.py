from collections.abc import Hashable, Mapping

from lanyuan.imports.reading.rows import Row, RowSource


class RepeatTracker:
    """Lets a file describe one record in several rows, provided that they agree."""

    def __init__(self, rows: RowSource, resource: str) -> None:
        self._rows = rows
        self._resource = resource
        self._first_values: dict[Hashable, dict[str, tuple[int, object]]] = {}

    def check_agreement(self, row: Row, key: Hashable, values: Mapping[str, object]) -> bool:
        """Record an issue for each of `values` that an earlier row of `key` gave differently."""
        first_values = self._first_values.setdefault(key, {})
        is_consistent = True
        for field, value in values.items():
            first_row_number, first_value = first_values.setdefault(field, (row.number, value))
            if value != first_value:
                message = format_repeat_conflict(first_row_number, self._resource)
                self._rows.add_issue(row.number, field, message)
                is_consistent = False
        return is_consistent


def format_repeat_conflict(first_row_number: int, resource: str) -> str:
    return f"row {first_row_number} gives this {resource} another value"
