"""Public reads of the catalogue."""

from typing import Any

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.catalogue.models import Series, Spec, Variety
from lanyuan.catalogue.schemas import (
    SeriesRead,
    SpecRead,
    VarietyQuery,
    VarietyRead,
    VarietySummary,
)
from lanyuan.catalogue.search import MATCHES_SEARCH, build_search_patterns
from lanyuan.core.audited_rows import get_row
from lanyuan.core.errors import NotFoundError
from lanyuan.core.pagination import Keyset, Page, PageQuery, fetch_page
from lanyuan.media.urls import build_image_url, build_thumbnail_url

_IS_IN_SERIES = Variety.series_id == Series.id
_FIRST_IMAGE_ID = Variety.image_ids[1]

_SERIES_KEYSET = Keyset(Series.sort, Series.id)
_SELECT_SERIES = select(
    Series.id,
    Series.name,
    Series.sort,
    func.coalesce(
        Series.cover_image_id,
        select(_FIRST_IMAGE_ID)
        .where(_IS_IN_SERIES, _FIRST_IMAGE_ID.is_not(None))
        .order_by(Variety.id)
        .limit(1)
        .scalar_subquery(),
    ).label("image_id"),
    select(func.count()).where(_IS_IN_SERIES).scalar_subquery().label("variety_count"),
)

_VARIETY_KEYSET = Keyset(Variety.id)
_SELECT_VARIETIES = select(
    Variety.id.label("variety_id"),
    Variety.series_id,
    Series.name.label("series_name"),
    Variety.name,
    Variety.colour,
    Variety.patented,
    _FIRST_IMAGE_ID.label("image_id"),
).join(Series)
_SELECT_SERIES_VARIETIES = _SELECT_VARIETIES.where(Variety.series_id == bindparam("series_id"))
_SEARCH_VARIETIES = _SELECT_VARIETIES.where(MATCHES_SEARCH)
# One row per spec.
_SELECT_VARIETY = (
    _SELECT_VARIETIES.add_columns(
        Variety.image_ids,
        Variety.description,
        Variety.cultivation_notes,
        Spec.id,
        Spec.size,
        Spec.stage,
        Spec.unit,
    )
    .outerjoin(Spec)
    .where(Variety.id == bindparam("variety_id"))
    .order_by(Spec.size, Spec.id)
)


async def list_series(session: AsyncSession, *, query: PageQuery) -> Page[SeriesRead]:
    return await fetch_page(
        session, _SELECT_SERIES, keyset=_SERIES_KEYSET, query=query, convert=_build_series
    )


async def list_series_varieties(
    session: AsyncSession, *, series_id: int, query: PageQuery
) -> Page[VarietySummary]:
    page = await fetch_page(
        session,
        _SELECT_SERIES_VARIETIES,
        keyset=_VARIETY_KEYSET,
        query=query,
        convert=build_variety_summary,
        parameters={"series_id": series_id},
    )
    if not page.items:
        # Tells an unknown series from an empty one.
        await get_row(session, Series, series_id)
    return page


async def search_varieties(session: AsyncSession, *, query: VarietyQuery) -> Page[VarietySummary]:
    return await fetch_page(
        session,
        _SEARCH_VARIETIES,
        keyset=_VARIETY_KEYSET,
        query=query,
        convert=build_variety_summary,
        parameters={"patterns": build_search_patterns(query.search)},
    )


async def get_variety(session: AsyncSession, *, variety_id: int) -> VarietyRead:
    rows = (await session.execute(_SELECT_VARIETY, {"variety_id": variety_id})).all()
    if not rows:
        raise NotFoundError("Variety", variety_id)
    variety = rows[0]
    return VarietyRead(
        **dict(build_variety_summary(variety)),
        images=[build_image_url(image_id) for image_id in variety.image_ids],
        description=variety.description,
        cultivation_notes=variety.cultivation_notes,
        specs=[SpecRead.model_validate(row) for row in rows if row.id is not None],
    )


def build_variety_summary(row: Any) -> VarietySummary:
    """`row` has the columns of `_SELECT_VARIETIES`."""
    return VarietySummary(
        id=row.variety_id,
        series_id=row.series_id,
        series_name=row.series_name,
        name=row.name,
        colour=row.colour,
        patented=row.patented,
        thumbnail_url=build_thumbnail_url(row.image_id),
    )


def _build_series(row: Any) -> SeriesRead:
    return SeriesRead(
        id=row.id,
        name=row.name,
        cover_url=build_thumbnail_url(row.image_id),
        sort=row.sort,
        variety_count=row.variety_count,
    )
