from typing import Annotated

from fastapi import APIRouter, Query

from lanyuan.catalogue import queries
from lanyuan.catalogue.schemas import SeriesRead, VarietyQuery, VarietyRead, VarietySummary
from lanyuan.core.dependencies import Autocommit
from lanyuan.core.fields import Id
from lanyuan.core.pagination import Page, PageQuery
from lanyuan.core.response_cache import CachedRoute

router = APIRouter(tags=["catalogue"], route_class=CachedRoute)


@router.get("/series/{series_id}/varieties")
async def list_series_varieties(
    series_id: Id, query: Annotated[PageQuery, Query()], session: Autocommit
) -> Page[VarietySummary]:
    return await queries.list_series_varieties(session, series_id=series_id, query=query)


@router.get("/series")
async def list_series(
    query: Annotated[PageQuery, Query()], session: Autocommit
) -> Page[SeriesRead]:
    return await queries.list_series(session, query=query)


@router.get("/varieties")
async def search_varieties(
    query: Annotated[VarietyQuery, Query()], session: Autocommit
) -> Page[VarietySummary]:
    return await queries.search_varieties(session, query=query)


@router.get("/varieties/{variety_id}")
async def get_variety(variety_id: Id, session: Autocommit) -> VarietyRead:
    return await queries.get_variety(session, variety_id=variety_id)
