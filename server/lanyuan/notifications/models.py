from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Entity


class RecordKind(StrEnum):
    REQUEST = "request"
    ORDER = "order"
    PRODUCTION_ORDER = "productionOrder"
    LEDGER = "ledger"


class Notification(Entity):
    """The facts of one change. The app words them in the grower's language."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index("ix_notifications_unread", "user_id", "kind", postgresql_where=text("NOT is_read")),
    )

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[RecordKind]
    record_id: Mapped[int]
    number: Mapped[str | None]
    status: Mapped[str]
    amount_fen: Mapped[int | None]
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)
