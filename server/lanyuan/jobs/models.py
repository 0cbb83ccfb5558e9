from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Entity


class JobKind(StrEnum):
    RESET_CODE_REQUESTED = "resetCodeRequested"
    REQUEST_SUBMITTED = "requestSubmitted"
    REQUEST_CANCELLED = "requestCancelled"
    APPLICATION_SUBMITTED = "applicationSubmitted"


class Job(Entity):
    """Work that is still to be done. It names its record and holds no personal data or code."""

    __tablename__ = "jobs"

    kind: Mapped[JobKind]
    record_id: Mapped[int]
    created_at: Mapped[datetime]
    due_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    # The exception's class name; its message could quote a recipient.
    last_error: Mapped[str | None]
