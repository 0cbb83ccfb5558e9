from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Entity
from lanyuan.core.schemas import TextEnum


class Size(TextEnum):
    """The diameter of the pot cup, in inches."""

    SMALL = "1.7"
    MEDIUM = "2.5"
    LARGE = "3.5"


class Stage(TextEnum):
    FLASK = "flask"
    SEEDLING = "seedling"
    MATURE = "mature"


class Series(Entity):
    __tablename__ = "series"
    __table_args__ = (Index(None, "sort", "id"),)

    name: Mapped[str] = mapped_column(unique=True)
    cover_image_id: Mapped[str | None] = mapped_column(ForeignKey("images.id"))
    sort: Mapped[int] = mapped_column(default=0)


class Variety(Entity):
    __tablename__ = "varieties"
    __table_args__ = (Index(None, "series_id", "id"),)

    series_id: Mapped[int] = mapped_column(ForeignKey("series.id"))
    name: Mapped[str] = mapped_column(unique=True)
    # In gallery order. Lists show the thumbnail of the first.
    image_ids: Mapped[list[str]] = mapped_column(default=list)
    description: Mapped[str] = mapped_column(default="")
    colour: Mapped[str] = mapped_column(default="")
    cultivation_notes: Mapped[str] = mapped_column(default="")
    patented: Mapped[bool] = mapped_column(default=False)
    # Stored, because normalising every row made a search several times slower.
    search_text: Mapped[str] = mapped_column(
        Computed("lower(normalize(name || ' ' || colour, NFKC))", persisted=True)
    )


class Spec(Entity):
    __tablename__ = "specs"
    __table_args__ = (UniqueConstraint("variety_id", "size", "stage"),)

    variety_id: Mapped[int] = mapped_column(ForeignKey("varieties.id", ondelete="CASCADE"))
    size: Mapped[Size]
    stage: Mapped[Stage]
    unit: Mapped[str]
