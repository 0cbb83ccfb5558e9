from pydantic import Field

from lanyuan.catalogue.models import Size, Stage
from lanyuan.core.fields import Id, Month, SearchText
from lanyuan.core.pagination import PageQuery
from lanyuan.core.schemas import Schema

MAX_CART_LINES = 50


class ShopQuery(PageQuery):
    series_id: Id | None = None
    variety_id: Id | None = None
    size: Size | None = None
    stage: Stage | None = None
    month: Month | None = None
    q: SearchText | None = Field(default=None, description="Part of a variety's name or colour.")
    spec_id: list[Id] = Field(
        default=[], max_length=MAX_CART_LINES, description="Repeat it to quote a whole cart."
    )


class ShopItem(Schema):
    spec_id: Id
    variety_id: Id
    variety_name: str
    series_id: Id
    series_name: str
    thumbnail_url: str | None
    size: Size
    stage: Stage
    unit: str
    price_fen: int | None = Field(description="Null when there is no quote.")
    months: list[str] = Field(description="Ascending, from the current month on.")
    min_qty: int
    qty_multiple: int


class ShopSeries(Schema):
    id: Id
    name: str


class ShopFilters(Schema):
    series: list[ShopSeries]
    months: list[str]
    total_count: int = Field(description="The number of specs that are bound to the grower.")
