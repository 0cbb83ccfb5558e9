"""How a row refers to a record: the key columns that tables share, and lookup by name."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.catalogue.models import Variety
from lanyuan.core.fields import normalize_text
from lanyuan.imports.issues import quote_cell
from lanyuan.imports.parsing.numbers import parse_digit_text
from lanyuan.imports.parsing.options import parse_size, parse_stage
from lanyuan.imports.reading.columns import Column
from lanyuan.imports.reading.rows import Row, RowSource

ACCOUNT_COLUMN = Column(
    "account", "account", "账号", parse_digit_text, ("帐号", "客户账号"), is_value_required=True
)
VARIETY_COLUMN = Column(
    "variety", "variety", "品种", aliases=("variety name", "品种名称"), is_value_required=True
)
SIZE_COLUMN = Column("size", "size", "规格", parse_size, ("尺寸", "杯径"), is_value_required=True)
STAGE_COLUMN = Column("stage", "stage", "阶段", parse_stage, ("苗期",), is_value_required=True)


class NameIndex:
    """Finds an id by exact name, or else regardless of case, character width and spaces."""

    def __init__(self, entries: Iterable[tuple[str, int]]) -> None:
        self._ids_by_name: dict[str, int] = {}
        self._ids_by_folded_name: dict[str, list[int]] = {}
        for name, record_id in entries:
            self.add_name(name, record_id)

    def add_name(self, name: str, record_id: int) -> None:
        self._ids_by_name[name] = record_id
        self._ids_by_folded_name.setdefault(_fold_name(name), []).append(record_id)

    def find_id(self, name: str) -> int | None:
        if name in self._ids_by_name:
            return self._ids_by_name[name]
        record_ids = self._ids_by_folded_name.get(_fold_name(name), [])
        return record_ids[0] if len(record_ids) == 1 else None


async def load_variety_index(session: AsyncSession) -> NameIndex:
    result = await session.execute(select(Variety.name, Variety.id))
    return NameIndex((name, variety_id) for name, variety_id in result)


def find_variety_id(varieties: NameIndex, row: Row, rows: RowSource) -> int | None:
    """Return the id of the row's variety, or record an issue."""
    variety_id = varieties.find_id(row.values["variety"])
    if variety_id is None:
        message = f"the catalogue has no variety {quote_cell(row.values['variety'])}"
        rows.add_issue(row.number, "variety", message)
    return variety_id


def _fold_name(name: str) -> str:
    return "".join(normalize_text(name).casefold().split())
