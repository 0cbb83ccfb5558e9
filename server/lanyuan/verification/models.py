from datetime import date, datetime

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Base


class AuthCode(Base):
    """The code on one pot cup."""

    __tablename__ = "auth_codes"
    __table_args__ = (Index(None, "batch_no", "code"),)

    code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    variety_id: Mapped[int] = mapped_column(ForeignKey("varieties.id"), index=True)
    batch_no: Mapped[str] = mapped_column(Text(collation="C"))
    nursery_name: Mapped[str]
    produced_on: Mapped[date]
    first_queried_at: Mapped[datetime | None]
    query_count: Mapped[int] = mapped_column(server_default="0")
    revoked_at: Mapped[datetime | None]


class CodeQuery(Base):
    """The outcome of a query that had an idempotency key, which a repeat of the key returns."""

    __tablename__ = "code_queries"

    code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    query_count: Mapped[int]
    is_revoked: Mapped[bool]
    created_at: Mapped[datetime]
