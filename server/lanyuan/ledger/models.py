from datetime import datetime
from typing import TypedDict

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Base, Entity
from lanyuan.ledger.movements import EntryType


class Account(Base):
    """The sums of a grower's entries. A grower without entries has no row."""

    __tablename__ = "accounts"
    __table_args__ = (CheckConstraint("escrow_fen BETWEEN 0 AND balance_fen", name="escrow_range"),)

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True)
    balance_fen: Mapped[int]
    escrow_fen: Mapped[int]


class StoredShare(TypedDict):
    party: str
    name: str
    amount_fen: int


class LedgerEntry(Entity):
    """Append-only: a trigger refuses UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(None, "user_id", "at", "id"),
        Index(None, "user_id", "type", "at", "id"),
        CheckConstraint("order_id IS NOT NULL OR escrow_delta_fen = 0", name="escrow_has_order"),
    )

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    order_id: Mapped[int | None] = mapped_column(ForeignKey("orders.id"), index=True)
    type: Mapped[EntryType]
    amount_fen: Mapped[int]
    escrow_delta_fen: Mapped[int]
    # The recipients of a settlement. They sum to -amount_fen, so a reversal holds negative shares.
    shares: Mapped[list[StoredShare]] = mapped_column(JSONB, default=list)
    reverses_entry_id: Mapped[int | None] = mapped_column(
        ForeignKey("ledger_entries.id"), unique=True
    )
    at: Mapped[datetime]
    note: Mapped[str]


class MonthTotal(Base):
    """Sums kept with each entry, so that reading them does not depend on the size of a month."""

    __tablename__ = "ledger_month_totals"

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True)
    month: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[EntryType] = mapped_column(primary_key=True)
    in_fen: Mapped[int]
    out_fen: Mapped[int]
