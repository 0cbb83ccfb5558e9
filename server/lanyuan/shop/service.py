from collections.abc import Collection
from datetime import datetime
from functools import cache
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Text, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.catalogue.models import Series, Spec, Variety
from lanyuan.catalogue.search import MATCHES_SEARCH, build_search_patterns
from lanyuan.core.clock import get_month
from lanyuan.core.database import AnySelect, Database
from lanyuan.core.direct_reads import fetch_session_rows
from lanyuan.core.pagination import Keyset, Page, fetch_page_directly
from lanyuan.media.urls import build_thumbnail_url_column
from lanyuan.shop.models import Binding
from lanyuan.shop.schemas import ShopFilters, ShopItem, ShopQuery, ShopSeries

_MONTH = func.unnest(Binding.months).column_valued("month", joins_implicitly=True)
_CURRENT_MONTH = bindparam("current_month", type_=Text)
_OFFERED_MONTHS = func.array(
    select(_MONTH).where(_MONTH >= _CURRENT_MONTH).order_by(_MONTH).scalar_subquery()
)
_BOUND_SPECS = (
    select()
    .select_from(Binding)
    .join(Spec)
    .join(Variety)
    .join(Series)
    .where(Binding.user_id == bindparam("user_id"))
)
_READ_ITEMS = _BOUND_SPECS.add_columns(
    Binding.spec_id,
    Spec.variety_id,
    Variety.name.label("variety_name"),
    Variety.series_id,
    Series.name.label("series_name"),
    build_thumbnail_url_column(Variety.image_ids[1]).label("thumbnail_url"),
    Spec.size,
    Spec.stage,
    Spec.unit,
    Binding.price_fen,
    _OFFERED_MONTHS.label("months"),
    Binding.min_qty,
    Binding.qty_multiple,
)
_FILTERS: dict[str, ColumnElement[bool]] = {
    "series_id": Variety.series_id == bindparam("series_id"),
    "variety_id": Spec.variety_id == bindparam("variety_id"),
    "size": Spec.size == bindparam("size"),
    "stage": Spec.stage == bindparam("stage"),
    "month": (bindparam("month", type_=Text) == any_(Binding.months))
    & (bindparam("month", type_=Text) >= _CURRENT_MONTH),
    "q": MATCHES_SEARCH,
    "spec_id": Binding.spec_id == any_(bindparam("spec_id", type_=ARRAY(BigInteger))),
}
_KEYSET = Keyset(Spec.variety_id, Spec.size, Spec.stage)

_COUNT_BY_SERIES = (
    _BOUND_SPECS.add_columns(Series.id, Series.name, func.count().label("spec_count"))
    .group_by(Series.id)
    .order_by(Series.sort, Series.id)
)
_READ_MONTHS = (
    select(_MONTH)
    .select_from(Binding)
    .where(Binding.user_id == bindparam("user_id"), _MONTH >= _CURRENT_MONTH)
    .distinct()
    .order_by(_MONTH)
)


@cache
def _build_items_statement(*filter_names: str) -> AnySelect:
    return _READ_ITEMS.where(*(_FILTERS[name] for name in filter_names))


def _build_parameters(user_id: int, now: datetime) -> dict[str, Any]:
    return {"user_id": user_id, "current_month": get_month(now)}


async def list_items(
    database: Database, *, user_id: int, query: ShopQuery, now: datetime
) -> Page[ShopItem]:
    filters = {name: value for name in _FILTERS if (value := getattr(query, name))}
    parameters = _build_parameters(user_id, now) | filters
    if query.q:
        parameters["patterns"] = build_search_patterns(query.q)
    return await fetch_page_directly(
        database,
        _build_items_statement(*filters),
        keyset=_KEYSET,
        query=query,
        page_type=Page[ShopItem],
        parameters=parameters,
    )


async def quote_specs(
    session: AsyncSession, *, user_id: int, spec_ids: Collection[int], now: datetime
) -> dict[int, ShopItem]:
    """Return the current terms by spec id. A spec that is not bound to the grower is absent."""
    parameters = _build_parameters(user_id, now) | {"spec_id": list(spec_ids)}
    rows = await fetch_session_rows(session, _build_items_statement("spec_id"), parameters)
    return {row["spec_id"]: ShopItem.model_validate(row) for row in rows}


async def get_filters(session: AsyncSession, *, user_id: int, now: datetime) -> ShopFilters:
    parameters = _build_parameters(user_id, now)
    series_rows = (await session.execute(_COUNT_BY_SERIES, parameters)).all()
    return ShopFilters(
        series=[ShopSeries.model_validate(row) for row in series_rows],
        months=list(await session.scalars(_READ_MONTHS, parameters)),
        total_count=sum(row.spec_count for row in series_rows),
    )
