from typing import Annotated

from pydantic import Field

from lanyuan.admin.inputs import StaffInput
from lanyuan.core.fields import limit_text
from lanyuan.core.schemas import Schema
from lanyuan.media.schemas import ImageId


class ContactRead(Schema):
    phone_text: str
    address_text: str
    lat: float
    lng: float
    wechat_qr_url: str | None


class ContactDetails(StaffInput):
    phone_text: Annotated[str, limit_text(100)]
    address_text: Annotated[str, limit_text(300)]
    lat: float = Field(ge=-90, le=90, description="WGS-84, not the GCJ-02 that Amap shows.")
    lng: float = Field(ge=-180, le=180, description="WGS-84, not the GCJ-02 that Amap shows.")
    wechat_qr_image_id: ImageId | None
