from typing import Annotated

from pydantic import Field

from lanyuan.admin.inputs import StaffInput
from lanyuan.catalogue.models import Size, Stage
from lanyuan.core.fields import Id, Name, SearchText, limit_text
from lanyuan.core.pagination import PageQuery
from lanyuan.core.schemas import Schema
from lanyuan.media.schemas import ImageId

MAX_VARIETY_IMAGES = 12

SortOrder = Annotated[int, Field(strict=True, ge=-1_000_000, le=1_000_000)]
ImageIds = Annotated[list[ImageId], Field(max_length=MAX_VARIETY_IMAGES)]
Colour = Annotated[str, limit_text(100, min_length=0)]
Paragraphs = Annotated[str, limit_text(5000, min_length=0)]
Unit = Annotated[str, limit_text(20)]


class SeriesRead(Schema):
    id: Id
    name: str
    cover_url: str | None = Field(description="A thumbnail of the cover or the first variety.")
    sort: int
    variety_count: int


class SpecRead(Schema):
    id: Id
    variety_id: Id
    size: Size
    stage: Stage
    unit: str


class VarietySummary(Schema):
    id: Id
    series_id: Id
    series_name: str
    name: str
    colour: str
    patented: bool
    thumbnail_url: str | None


class VarietyRead(VarietySummary):
    images: list[str]
    description: str
    cultivation_notes: str
    specs: list[SpecRead]


class VarietyQuery(PageQuery):
    search: SearchText = Field(default="", description="Words of a name or colour, in any order.")


class SeriesCreate(StaffInput):
    name: Name
    cover_image_id: ImageId | None = None
    sort: SortOrder = 0


class SeriesUpdate(StaffInput):
    """An omitted or null member keeps its value, except that null clears `coverImageId`."""

    name: Name | None = None
    cover_image_id: ImageId | None = None
    sort: SortOrder | None = None


class StaffSeriesRead(Schema):
    id: Id
    name: str
    cover_image_id: ImageId | None
    sort: int


class VarietyCreate(StaffInput):
    series_id: Id
    name: Name
    image_ids: ImageIds = []  # noqa: RUF012
    description: Paragraphs = ""
    colour: Colour = ""
    cultivation_notes: Paragraphs = ""
    patented: bool = False


class VarietyUpdate(StaffInput):
    """An omitted or null member keeps its value."""

    series_id: Id | None = None
    name: Name | None = None
    image_ids: ImageIds | None = None
    description: Paragraphs | None = None
    colour: Colour | None = None
    cultivation_notes: Paragraphs | None = None
    patented: bool | None = None


class StaffVarietyRead(Schema):
    id: Id
    series_id: Id
    name: str
    image_ids: list[ImageId]
    description: str
    colour: str
    cultivation_notes: str
    patented: bool


class SpecCreate(StaffInput):
    variety_id: Id
    size: Size
    stage: Stage
    unit: Unit


class SpecUpdate(StaffInput):
    """Size and stage identify what growers are quoted for, so they cannot change."""

    unit: Unit
