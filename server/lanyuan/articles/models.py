from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Entity


class Article(Entity):
    __tablename__ = "articles"
    __table_args__ = (Index(None, "published_at", "id"),)

    title: Mapped[str]
    cover_image_id: Mapped[str | None] = mapped_column(ForeignKey("images.id"))
    # Sanitised HTML.
    body: Mapped[str]
    published_at: Mapped[datetime]
