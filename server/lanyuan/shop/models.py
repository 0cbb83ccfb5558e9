from sqlalchemy import CheckConstraint, FetchedValue, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.fields import MAX_UNIT_PRICE_FEN
from lanyuan.core.models import Base


class Binding(Base):
    """The terms on which one grower may order one spec."""

    __tablename__ = "bindings"
    __table_args__ = (
        Index(None, "user_id", "variety_id", "spec_id"),
        CheckConstraint(f"price_fen BETWEEN 0 AND {MAX_UNIT_PRICE_FEN}", name="price_range"),
        CheckConstraint("min_qty >= 1 AND qty_multiple >= 1", name="positive_quantities"),
    )

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True)
    spec_id: Mapped[int] = mapped_column(ForeignKey("specs.id"), primary_key=True, index=True)
    # A trigger copies it from the spec, so that one index gives the shop its order.
    variety_id: Mapped[int] = mapped_column(server_default=FetchedValue())
    # None means that there is no quote.
    price_fen: Mapped[int | None]
    months: Mapped[list[str]] = mapped_column(default=list)
    min_qty: Mapped[int] = mapped_column(default=1)
    qty_multiple: Mapped[int] = mapped_column(default=1)
