from collections.abc import Collection
from datetime import datetime
from functools import cache
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Text, any_, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.catalogue.models import Series, Spec, Variety
from lanyuan.catalogue.search import build_search_condition, build_search_patterns
from lanyuan.core.clock import get_month
from lanyuan.core.database import AnySelect, Database
from lanyuan.core.direct_reads import fetch_rows, fetch_session_rows
from lanyuan.core.pagination import Keyset, fetch_json_page, select_as_json
from lanyuan.media.urls import build_thumbnail_url_column
from lanyuan.shop.models import Binding
from lanyuan.shop.schemas import ShopFilters, ShopItem, ShopQuery, ShopSeries

_MONTH = func.unnest(Binding.months).column_valued("month", joins_implicitly=True)
_CURRENT_MONTH = bindparam("current_month", type_=Text)
_OFFERED_MONTHS = func.array(
    select(_MONTH).where(_MONTH >= _CURRENT_MONTH).order_by(_MONTH).scalar_subquery()
)
_IS_OWN = Binding.user_id == bindparam("user_id")

# A lateral subquery with a LIMIT runs once per binding. Given a plain join, the planner scans the
# whole catalogue instead, and the shop slows down as the catalogue grows.
_SPEC = (
    select(Spec.size, Spec.stage, Spec.unit).where(Spec.id == Binding.spec_id).limit(1).lateral()
)
_VARIETY = (
    select(
        Variety.name.label("variety_name"),
        Variety.series_id,
        build_thumbnail_url_column(Variety.image_ids[1]).label("thumbnail_url"),
        Variety.search_text,
    )
    .where(Variety.id == Binding.variety_id)
    .limit(1)
    .lateral()
)
_READ_ITEMS = (
    select(
        Binding.spec_id,
        Binding.variety_id,
        _VARIETY.c.variety_name,
        _VARIETY.c.series_id,
        select(Series.name).where(Series.id == _VARIETY.c.series_id).label("series_name"),
        _VARIETY.c.thumbnail_url,
        *_SPEC.c,
        Binding.price_fen,
        _OFFERED_MONTHS.label("months"),
        Binding.min_qty,
        Binding.qty_multiple,
    )
    .join_from(Binding, _SPEC, true())
    .join(_VARIETY, true())
    .where(_IS_OWN)
)
_FILTERS: dict[str, ColumnElement[bool]] = {
    "series_id": _VARIETY.c.series_id == bindparam("series_id"),
    "variety_id": Binding.variety_id == bindparam("variety_id"),
    "size": _SPEC.c.size == bindparam("size"),
    "stage": _SPEC.c.stage == bindparam("stage"),
    "month": (bindparam("month", type_=Text) == any_(Binding.months))
    & (bindparam("month", type_=Text) >= _CURRENT_MONTH),
    "q": build_search_condition(_VARIETY.c.search_text),
    "spec_id": Binding.spec_id == any_(bindparam("spec_id", type_=ARRAY(BigInteger))),
}
_QUOTE_SPECS = _READ_ITEMS.where(_FILTERS["spec_id"])
_KEYSET = Keyset(Binding.variety_id, Binding.spec_id)

_COUNT_BY_SERIES = (
    select(Series.id, Series.name, func.count().label("spec_count"))
    .join_from(Binding, _VARIETY, true())
    .join(Series, Series.id == _VARIETY.c.series_id)
    .where(_IS_OWN)
    .group_by(Series.id)
    .order_by(Series.sort, Series.id)
)
_READ_MONTHS = (
    select(_MONTH.label("month"))
    .select_from(Binding)
    .where(_IS_OWN, _MONTH >= _CURRENT_MONTH)
    .distinct()
    .order_by(_MONTH)
)


@cache
def _build_items_statement(*filter_names: str) -> AnySelect:
    return select_as_json(_READ_ITEMS).where(*(_FILTERS[name] for name in filter_names))


def _build_parameters(user_id: int, now: datetime) -> dict[str, Any]:
    return {"user_id": user_id, "current_month": get_month(now)}


async def render_items_page(
    database: Database, *, user_id: int, query: ShopQuery, now: datetime
) -> str:
    """Return a `Page[ShopItem]` as JSON."""
    filters = {name: value for name in _FILTERS if (value := getattr(query, name))}
    parameters = _build_parameters(user_id, now) | filters
    if query.q:
        parameters["patterns"] = build_search_patterns(query.q)
    return await fetch_json_page(
        database,
        _build_items_statement(*filters),
        keyset=_KEYSET,
        query=query,
        parameters=parameters,
    )


async def quote_specs(
    session: AsyncSession, *, user_id: int, spec_ids: Collection[int], now: datetime
) -> dict[int, ShopItem]:
    """Return the current terms by spec id. A spec that is not bound to the grower is absent."""
    parameters = _build_parameters(user_id, now) | {"spec_id": list(spec_ids)}
    rows = await fetch_session_rows(session, _QUOTE_SPECS, parameters)
    return {row["spec_id"]: ShopItem.model_validate(row) for row in rows}


async def get_filters(database: Database, *, user_id: int, now: datetime) -> ShopFilters:
    parameters = _build_parameters(user_id, now)
    series_rows = await fetch_rows(database, _COUNT_BY_SERIES, parameters)
    month_rows = await fetch_rows(database, _READ_MONTHS, parameters)
    return ShopFilters(
        series=[ShopSeries.model_validate(row) for row in series_rows],
        months=[row["month"] for row in month_rows],
        total_count=sum(row["spec_count"] for row in series_rows),
    )
