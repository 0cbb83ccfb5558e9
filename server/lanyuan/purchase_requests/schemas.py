from datetime import datetime
from enum import StrEnum

from pydantic import Field, field_validator

from lanyuan.catalogue.models import Size, Stage
from lanyuan.core.error_codes import FieldCode
from lanyuan.core.errors import ErrorBody
from lanyuan.core.fields import Id, Month, Note, Quantity, UnitPriceFen, build_field_error
from lanyuan.core.history import StatusEvent
from lanyuan.core.pagination import PageQuery
from lanyuan.core.schemas import Schema
from lanyuan.purchase_requests.models import RequestStatus
from lanyuan.shop.schemas import MAX_CART_LINES, ShopItem


class RequestLineCreate(Schema):
    spec_id: Id
    qty: Quantity
    price_fen: UnitPriceFen = Field(description="The unit price that the grower saw.")


class RequestCreate(Schema):
    address_id: Id
    arrival_month: Month
    note: Note | None = None
    lines: list[RequestLineCreate] = Field(min_length=1, max_length=MAX_CART_LINES)

    @field_validator("lines")
    @classmethod
    def reject_repeated_specs(cls, lines: list[RequestLineCreate]) -> list[RequestLineCreate]:
        if len({line.spec_id for line in lines}) < len(lines):
            raise build_field_error(FieldCode.DUPLICATE, "Each specId may occur once")
        return lines


class RequestQuery(PageQuery):
    status: RequestStatus | None = None


class RequestLineRead(Schema):
    spec_id: Id
    variety_id: Id
    variety_name: str
    thumbnail_url: str | None
    size: Size
    stage: Stage
    unit: str
    qty: int
    price_fen: int


class RequestAddressRead(Schema):
    contact: str
    phone: str
    region: str
    detail: str


class RequestRead(Schema):
    id: Id
    number: str
    user_id: Id
    address_id: Id
    address: RequestAddressRead = Field(description="The address as it was at submission.")
    arrival_month: str
    note: str
    lines: list[RequestLineRead]
    total_fen: int
    status: RequestStatus
    history: list[StatusEvent[RequestStatus]] = Field(description="Oldest first.")
    order_id: Id | None
    order_number: str | None
    created_at: datetime


class DifferenceReason(StrEnum):
    WITHDRAWN = "withdrawn"
    NO_QUOTE = "noQuote"
    PRICE_CHANGED = "priceChanged"
    MONTH_UNAVAILABLE = "monthUnavailable"
    QUANTITY_NOT_ALLOWED = "quantityNotAllowed"


class LineDifference(Schema):
    spec_id: Id
    reasons: list[DifferenceReason]
    submitted_price_fen: int
    current: ShopItem | None = Field(description="Today's terms; null when withdrawn.")


class RequestConflictBody(ErrorBody):
    differences: list[LineDifference] | None = Field(
        default=None, description="Sent with `quoteChanged`, for the lines that differ."
    )
