from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Entity


class Address(Entity):
    __tablename__ = "addresses"
    __table_args__ = (
        Index(None, "user_id", "is_default", "id"),
        Index("uq_addresses_default", "user_id", unique=True, postgresql_where=text("is_default")),
    )

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    contact: Mapped[str]
    phone: Mapped[str]
    region: Mapped[str]
    detail: Mapped[str]
    is_default: Mapped[bool]
