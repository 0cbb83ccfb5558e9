from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.history import StoredEvent
from lanyuan.core.models import Entity, build_number_column
from lanyuan.core.state_machine import StateMachine


class OrderStatus(StrEnum):
    AWAITING_DEPOSIT = "awaitingDeposit"
    IN_PRODUCTION = "inProduction"
    READY = "ready"
    SHIPPED = "shipped"
    SETTLED = "settled"
    CANCELLED = "cancelled"


ORDER_STATES = StateMachine(
    "Order",
    {
        OrderStatus.AWAITING_DEPOSIT: {OrderStatus.IN_PRODUCTION, OrderStatus.CANCELLED},
        OrderStatus.IN_PRODUCTION: {OrderStatus.READY, OrderStatus.CANCELLED},
        OrderStatus.READY: {OrderStatus.SHIPPED, OrderStatus.CANCELLED},
        OrderStatus.SHIPPED: {OrderStatus.SETTLED},
    },
)
OPEN_ORDER_STATUSES = tuple(ORDER_STATES.transitions)
"""While an order is open, everything paid for it is in escrow. A closed order holds none."""
DEPOSIT_DUE_STATUSES = (OrderStatus.AWAITING_DEPOSIT, OrderStatus.IN_PRODUCTION)
BALANCE_DUE_STATUSES = (OrderStatus.READY, OrderStatus.SHIPPED)


class Order(Entity):
    """The lines, address and arrival month are those of the request, which never change."""

    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index(None, "user_id", "status", "id"),
        Index(None, "status", "id"),
        CheckConstraint("deposit_paid_fen BETWEEN 0 AND deposit_fen", name="deposit_paid"),
        CheckConstraint("balance_paid_fen BETWEEN 0 AND balance_fen", name="balance_paid"),
    )

    number: Mapped[str] = build_number_column("SO")
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    request_id: Mapped[int] = mapped_column(ForeignKey("purchase_requests.id"), unique=True)
    status: Mapped[OrderStatus]
    deposit_fen: Mapped[int]
    balance_fen: Mapped[int]
    # Both are net of reversals and refunds.
    deposit_paid_fen: Mapped[int] = mapped_column(default=0)
    balance_paid_fen: Mapped[int] = mapped_column(default=0)
    history: Mapped[list[StoredEvent]] = mapped_column(JSONB)
    created_at: Mapped[datetime]

    @hybrid_property
    def total_fen(self) -> int:
        return self.deposit_fen + self.balance_fen

    @hybrid_property
    def paid_fen(self) -> int:
        return self.deposit_paid_fen + self.balance_paid_fen
