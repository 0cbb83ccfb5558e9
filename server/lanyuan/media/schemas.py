from typing import Annotated

from pydantic import StringConstraints

from lanyuan.core.schemas import Schema

ImageId = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]


class ImageRead(Schema):
    id: ImageId
    url: str
    thumbnail_url: str
