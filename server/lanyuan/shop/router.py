from typing import Annotated

from fastapi import APIRouter, Query

from lanyuan.auth.dependencies import ShopGrower
from lanyuan.core.dependencies import Autocommit, Context, Now
from lanyuan.core.pagination import Page
from lanyuan.shop import service
from lanyuan.shop.schemas import ShopFilters, ShopItem, ShopQuery

router = APIRouter(tags=["shop"])


@router.get("/shop")
async def list_shop_items(
    query: Annotated[ShopQuery, Query()], grower: ShopGrower, context: Context
) -> Page[ShopItem]:
    """The specs that are bound to the grower, at the grower's prices."""
    return await service.list_items(
        context.database, user_id=grower.id, query=query, now=context.clock.now()
    )


@router.get("/shop/filters")
async def get_shop_filters(grower: ShopGrower, session: Autocommit, now: Now) -> ShopFilters:
    """The series and months that occur in the grower's shop."""
    return await service.get_filters(session, user_id=grower.id, now=now)
