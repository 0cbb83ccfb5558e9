from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Index, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped

from lanyuan.core.models import Entity


@dataclass(frozen=True)
class Actor:
    """Who makes a back-office change: a staff account, or the operator at the command line."""

    name: str
    staff_id: int | None = None


OPERATOR = Actor(name="operator")


class AuditRecord(Entity):
    __tablename__ = "audit_records"
    __table_args__ = (Index(None, "subject_id", "id"),)

    at: Mapped[datetime]
    actor_name: Mapped[str]
    staff_id: Mapped[int | None]
    action: Mapped[str]
    subject_id: Mapped[str | None]
    changes: Mapped[dict[str, Any]]


async def record_audit(
    session: AsyncSession,
    *,
    actor: Actor,
    action: str,
    subject_id: int | str | None,
    now: datetime,
    changes: Mapping[str, Any] | None = None,
) -> None:
    """`action` is `resource.verb`, such as `variety.update`. `changes` must hold no secret."""
    await session.execute(
        insert(AuditRecord).values(
            at=now,
            actor_name=actor.name,
            staff_id=actor.staff_id,
            action=action,
            subject_id=None if subject_id is None else str(subject_id),
            changes=dict(changes or {}),
        )
    )
