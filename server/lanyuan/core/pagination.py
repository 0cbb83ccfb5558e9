from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Mapping
from functools import lru_cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Label,
    SQLColumnExpression,
    Text,
    bindparam,
    func,
    literal_column,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.database import AnySelect, Database
from lanyuan.core.direct_reads import fetch_rows
from lanyuan.core.error_codes import FieldCode
from lanyuan.core.errors import InvalidFieldsError
from lanyuan.core.schemas import Schema

MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")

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

    def encode_cursor(self, row: Mapping[str, Any]) -> str:
        position = [row[column.name] for column in self.columns]
        return urlsafe_b64encode(to_json(position)).decode().rstrip("=")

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


def _build_page_parameters(keyset: Keyset, query: PageQuery) -> dict[str, Any]:
    """One row beyond the page shows whether there is a next page."""
    position = keyset.decode_cursor(query.cursor) if query.cursor else ()
    bounds = {f"after_{index}": value for index, value in enumerate(position)}
    return {**bounds, "row_limit": query.limit + 1}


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
    page_statement = _build_page_statement(statement, keyset, bool(query.cursor))
    values = {**(parameters or {}), **_build_page_parameters(keyset, query)}
    rows = (await session.execute(page_statement, values)).all()
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = keyset.encode_cursor(rows[query.limit - 1]._asdict())
    return Page(items=[convert(row) for row in rows[: query.limit]], next_cursor=next_cursor)


async def _fetch_page_rows(
    database: Database,
    statement: AnySelect,
    keyset: Keyset,
    query: PageQuery,
    parameters: Mapping[str, Any],
) -> tuple[list[dict[str, Any]], str | None]:
    page_statement = _build_page_statement(statement, keyset, bool(query.cursor))
    values = {**parameters, **_build_page_parameters(keyset, query)}
    rows = await fetch_rows(database, page_statement, values)
    next_cursor = keyset.encode_cursor(rows[query.limit - 1]) if len(rows) > query.limit else None
    return rows[: query.limit], next_cursor


async def fetch_page_directly(
    database: Database,
    statement: AnySelect,
    *,
    keyset: Keyset,
    query: PageQuery,
    page_type: type[Page[ItemT]],
    parameters: Mapping[str, Any],
) -> Page[ItemT]:
    """`fetch_page` through `fetch_rows`, for columns that match the item's fields."""
    rows, next_cursor = await _fetch_page_rows(database, statement, keyset, query, parameters)
    page = {"items": rows, "next_cursor": next_cursor}
    return page_type.model_validate(page, by_alias=False, by_name=True)


def select_as_json(statement: AnySelect) -> AnySelect:
    """Make PostgreSQL render each row as a `Schema` would: camelCase keys and ids as strings."""
    members: list[ColumnElement[Any]] = []
    for name, column in statement.selected_columns.items():
        value = column.cast(Text) if name.endswith("_id") else column
        members += [literal_column(f"'{to_camel(name)}'"), value]
    return statement.with_only_columns(func.json_build_object(*members).cast(Text).label("item"))


async def fetch_json_page(
    database: Database,
    statement: AnySelect,
    *,
    keyset: Keyset,
    query: PageQuery,
    parameters: Mapping[str, Any],
) -> str:
    """Return a serialised `Page` of a `select_as_json` statement, without a model for each row."""
    rows, next_cursor = await _fetch_page_rows(database, statement, keyset, query, parameters)
    items = ",".join(row["item"] for row in rows)
    return f'{{"items":[{items}],"nextCursor":{to_json(next_cursor).decode()}}}'
