from fastapi import APIRouter, Request, Response

from lanyuan.auth.dependencies import ShopGrower
from lanyuan.core.dependencies import Context
from lanyuan.core.pagination import Page
from lanyuan.core.query_parameters import QueryParser
from lanyuan.shop import service
from lanyuan.shop.schemas import ShopFilters, ShopItem, ShopQuery

_QUERY_PARSER = QueryParser(ShopQuery)

router = APIRouter(tags=["shop"])


@router.get("/shop", response_model=Page[ShopItem], openapi_extra=_QUERY_PARSER.openapi_extra)
async def list_shop_items(request: Request, grower: ShopGrower, context: Context) -> Response:
    """The specs that are bound to the grower, at the grower's prices."""
    query = _QUERY_PARSER.parse_query(request)
    content = await service.render_items_page(
        context.database, user_id=grower.id, query=query, now=context.clock.now()
    )
    return Response(content, media_type="application/json")


@router.get("/shop/filters")
async def get_shop_filters(grower: ShopGrower, context: Context) -> ShopFilters:
    """The series and months that occur in the grower's shop."""
    return await service.get_filters(context.database, user_id=grower.id, now=context.clock.now())
