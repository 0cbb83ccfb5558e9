from datetime import datetime
from enum import StrEnum
from typing import TypedDict

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.catalogue.models import Size, Stage
from lanyuan.core.history import StoredEvent
from lanyuan.core.models import Entity, build_number_column
from lanyuan.core.state_machine import StateMachine


class ProductionStatus(StrEnum):
    PLANNED = "planned"
    GROWING = "growing"
    TRANSFERRED = "transferred"
    DONE = "done"


PRODUCTION_STATES = StateMachine(
    "Production order",
    {
        ProductionStatus.PLANNED: {ProductionStatus.GROWING},
        ProductionStatus.GROWING: {ProductionStatus.TRANSFERRED, ProductionStatus.DONE},
        ProductionStatus.TRANSFERRED: {ProductionStatus.TRANSFERRED, ProductionStatus.DONE},
    },
)
GROWING_STATUSES = (ProductionStatus.GROWING, ProductionStatus.TRANSFERRED)


class StoredTransfer(TypedDict):
    from_nursery_name: str
    to_nursery_name: str
    at: str
    note: str


class ProductionOrder(Entity):
    """One batch of an order's line. The columns from `spec_id` to `unit` are copies of the line."""

    __tablename__ = "production_orders"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index(None, "user_id", "status", "id"),
        Index(None, "status", "id"),
        Index(None, "order_id", "id"),
        CheckConstraint("qty > 0", name="positive_qty"),
    )

    number: Mapped[str] = build_number_column("P")
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    order_id: Mapped[int] = mapped_column(ForeignKey("orders.id"))
    spec_id: Mapped[int]
    variety_id: Mapped[int]
    variety_name: Mapped[str]
    thumbnail_url: Mapped[str | None]
    size: Mapped[Size]
    stage: Mapped[Stage]
    unit: Mapped[str]
    qty: Mapped[int]
    due_month: Mapped[str]
    lab_name: Mapped[str]
    nursery_name: Mapped[str]
    status: Mapped[ProductionStatus]
    history: Mapped[list[StoredEvent]] = mapped_column(JSONB)
    transfers: Mapped[list[StoredTransfer]] = mapped_column(JSONB, default=list)
    created_at: Mapped[datetime]
