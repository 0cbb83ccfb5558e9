from typing import Annotated

from pydantic import Field, StrictBool

from lanyuan.core.fields import Id, Phone, limit_text
from lanyuan.core.pagination import MAX_PAGE_SIZE, PageQuery
from lanyuan.core.schemas import Schema


class AddressQuery(PageQuery):
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class AddressWrite(Schema):
    contact: Annotated[str, limit_text(50)]
    phone: Phone
    region: Annotated[str, limit_text(100)]
    detail: Annotated[str, limit_text(200)]
    is_default: StrictBool = False


class AddressRead(Schema):
    id: Id
    user_id: Id
    contact: str
    phone: str
    region: str
    detail: str
    is_default: bool
