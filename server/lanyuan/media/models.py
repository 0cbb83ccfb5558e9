from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Base


class Image(Base):
    """`id` is a digest of the upload, so URLs follow from it and their content never changes.

    Images are never deleted, because submitted requests keep showing them.
    """

    __tablename__ = "images"

    id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
