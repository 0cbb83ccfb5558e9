from datetime import datetime
from enum import StrEnum
from typing import TypedDict

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.history import StoredEvent
from lanyuan.core.models import Entity, build_number_column
from lanyuan.core.state_machine import StateMachine


class RequestStatus(StrEnum):
    SUBMITTED = "submitted"
    REVIEWING = "reviewing"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    CONVERTED = "converted"
    CANCELLED = "cancelled"


REQUEST_STATES = StateMachine(
    "Purchase request",
    {
        RequestStatus.SUBMITTED: {
            RequestStatus.REVIEWING,
            RequestStatus.ACCEPTED,
            RequestStatus.REJECTED,
            RequestStatus.CANCELLED,
        },
        RequestStatus.REVIEWING: {RequestStatus.ACCEPTED, RequestStatus.REJECTED},
        RequestStatus.ACCEPTED: {RequestStatus.CONVERTED, RequestStatus.REJECTED},
    },
)


class StoredLine(TypedDict):
    spec_id: int
    variety_id: int
    variety_name: str
    thumbnail_url: str | None
    size: str
    stage: str
    unit: str
    qty: int
    price_fen: int


class StoredAddress(TypedDict):
    contact: str
    phone: str
    region: str
    detail: str


class PurchaseRequest(Entity):
    """`lines` and `address` are copies taken at submission, which later edits do not change."""

    __tablename__ = "purchase_requests"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index(None, "user_id", "status", "id"),
        Index(None, "status", "id"),
        CheckConstraint("(status = 'converted') = (order_id IS NOT NULL)", name="converted_order"),
    )

    number: Mapped[str] = build_number_column("PR")
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    # Not a foreign key: the grower may delete the address.
    address_id: Mapped[int]
    address: Mapped[StoredAddress] = mapped_column(JSONB)
    arrival_month: Mapped[str]
    note: Mapped[str]
    lines: Mapped[list[StoredLine]] = mapped_column(JSONB)
    total_fen: Mapped[int]
    status: Mapped[RequestStatus]
    history: Mapped[list[StoredEvent]] = mapped_column(JSONB)
    order_id: Mapped[int | None]
    order_number: Mapped[str | None]
    created_at: Mapped[datetime]
