"""Fixed-window counters in PostgreSQL, so that limits hold across processes and without Redis."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.errors import RateLimitedError
from lanyuan.core.models import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


_IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
_INSERT = insert(RateLimitCounter)
_COUNT_HIT = _INSERT.on_conflict_do_update(
    index_elements=[RateLimitCounter.key],
    set_={
        "hit_count": case((_IS_EXPIRED, 1), else_=RateLimitCounter.hit_count + 1),
        "expires_at": case(
            (_IS_EXPIRED, _INSERT.excluded.expires_at), else_=RateLimitCounter.expires_at
        ),
    },
).returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
_READ_EXHAUSTED = select(RateLimitCounter.expires_at).where(
    RateLimitCounter.key == bindparam("key"),
    RateLimitCounter.hit_count >= bindparam("max_hits"),
    ~_IS_EXPIRED,
)


@dataclass(frozen=True)
class RateLimit:
    """At most `max_hits` per subject in a `window` that starts at the subject's first hit."""

    name: str
    max_hits: int
    window: timedelta

    def build_key(self, subject: str) -> str:
        return f"{self.name}:{subject}"

    async def record_hit(self, session: AsyncSession, *, subject: str, now: datetime) -> None:
        """Count one hit and raise `RateLimitedError` if it exceeds the limit.

        A rollback undoes the hit, so count failures in an autocommit session.
        """
        connection = await session.connection()
        values = {"key": self.build_key(subject), "hit_count": 1, "expires_at": now + self.window}
        hit_count, expires_at = (await connection.execute(_COUNT_HIT, {**values, "now": now})).one()
        if hit_count > self.max_hits:
            raise self._build_error(expires_at, now)

    async def check_remaining(self, session: AsyncSession, *, subject: str, now: datetime) -> None:
        """Raise `RateLimitedError` if the subject has no hit left. Counts nothing."""
        expires_at = await session.scalar(
            _READ_EXHAUSTED, {"key": self.build_key(subject), "max_hits": self.max_hits, "now": now}
        )
        if expires_at is not None:
            raise self._build_error(expires_at, now)

    def _build_error(self, retry_at: datetime, now: datetime) -> RateLimitedError:
        return RateLimitedError(
            f"{self.name} is limited to {self.max_hits} per {self.window.total_seconds():.0f} s.",
            retry_at=retry_at,
            now=now,
        )
