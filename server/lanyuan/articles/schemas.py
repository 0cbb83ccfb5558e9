from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field

from lanyuan.admin.inputs import StaffInput
from lanyuan.articles.sanitizer import sanitize_html
from lanyuan.core.fields import Id, limit_text
from lanyuan.core.schemas import Schema
from lanyuan.media.schemas import ImageId

Title = Annotated[str, limit_text(200)]
Body = Annotated[str, limit_text(50_000), AfterValidator(sanitize_html)]
PublicationTime = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


class ArticleSummary(Schema):
    id: Id
    title: str
    cover_url: str | None = Field(description="A thumbnail in lists.")
    published_at: datetime


class ArticleRead(ArticleSummary):
    body: str = Field(description="Sanitised HTML.")


class ArticleCreate(StaffInput):
    title: Title
    cover_image_id: ImageId | None = None
    body: Body
    published_at: PublicationTime | None = Field(
        default=None, description="Now by default. Visitors see the article from this time."
    )


class ArticleUpdate(StaffInput):
    """An omitted or null member keeps its value, except that null clears `coverImageId`."""

    title: Title | None = None
    cover_image_id: ImageId | None = None
    body: Body | None = None
    published_at: PublicationTime | None = None


class StaffArticleRead(Schema):
    id: Id
    title: str
    cover_image_id: ImageId | None
    body: str
    published_at: datetime
