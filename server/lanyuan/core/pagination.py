from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Mapping, Sequence
from functools import lru_cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import BigInteger, Label, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.error_codes import FieldCode
from lanyuan.core.errors import InvalidFieldsError
from lanyuan.core.schemas import Schema

MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
AnySelect = Select[*tuple[Any, ...]]

_CURSOR_VALUE_TYPES: dict[type, Any] = {
    int: Annotated[int, Field(gt=-(2**63), lt=2**63)],
    str: Annotated[str, Field(pattern=r"^[^\x00]*$")],
}


class PageQuery(Schema):
    """Query parameters of a list route. Subclass it to add filters."""

    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=20, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Keyset:
    """A sort order over non-null columns that are unique together."""

    def __init__(self, *columns: SQLColumnExpression[Any], descending: bool = False) -> None:
        self.columns: list[Label[Any]] = [
            column.label(f"cursor_{index}") for index, column in enumerate(columns)
        ]
        self.descending = descending
        python_types = [column.type.python_type for column in self.columns]
        value_types = tuple(_CURSOR_VALUE_TYPES.get(type_, type_) for type_ in python_types)
        position_type: Any = GenericAlias(tuple, value_types)
        self._adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(position_type)

    def encode_cursor(self, values: Sequence[Any]) -> str:
        return urlsafe_b64encode(self._adapter.dump_json(tuple(values))).decode().rstrip("=")

    def decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            return self._adapter.validate_json(urlsafe_b64decode(cursor + "=="))
        except ValueError as error:
            raise InvalidFieldsError(
                {"cursor": FieldCode.INVALID}, "cursor is not a nextCursor of this list."
            ) from error


@lru_cache(maxsize=256)
def _build_page_statement(statement: AnySelect, keyset: Keyset, has_cursor: bool) -> AnySelect:
    columns = [label.element for label in keyset.columns]
    if has_cursor:
        position = tuple_(*columns)
        bound = tuple_(
            *(
                bindparam(f"after_{index}", type_=column.type)
                for index, column in enumerate(columns)
            )
        )
        statement = statement.where(position < bound if keyset.descending else position > bound)
    return (
        statement.add_columns(*keyset.columns)
        .order_by(*(column.desc() if keyset.descending else column for column in columns))
        .limit(bindparam("row_limit", type_=BigInteger))
    )


async def fetch_page(
    session: AsyncSession,
    statement: AnySelect,
    *,
    keyset: Keyset,
    query: PageQuery,
    convert: Callable[[Any], ItemT],
    parameters: Mapping[str, Any] | None = None,
) -> Page[ItemT]:
    """Run `statement`, which has no ORDER BY or LIMIT, and pass each row of a page to `convert`.

    A statement that is built once and takes its values from `parameters` is the fastest.
    """
    values = {**(parameters or {}), "row_limit": query.limit + 1}
    if query.cursor:
        position = keyset.decode_cursor(query.cursor)
        values.update({f"after_{index}": value for index, value in enumerate(position)})
    page_statement = _build_page_statement(statement, keyset, bool(query.cursor))
    rows = (await session.execute(page_statement, values)).all()
    next_cursor = None
    if len(rows) > query.limit:
        rows = rows[: query.limit]
        next_cursor = keyset.encode_cursor(rows[-1][-len(keyset.columns) :])
    return Page(items=[convert(row) for row in rows], next_cursor=next_cursor)
