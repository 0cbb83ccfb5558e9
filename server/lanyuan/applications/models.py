from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Entity


class ApplicationStatus(StrEnum):
    SUBMITTED = "submitted"
    CONTACTED = "contacted"
    APPROVED = "approved"
    REJECTED = "rejected"


IS_SUBMITTED = text("status = 'submitted'")


class FranchiseApplication(Entity):
    __tablename__ = "franchise_applications"
    __table_args__ = (
        Index(None, "fingerprint", unique=True, postgresql_where=IS_SUBMITTED),
        Index(None, "status", "id"),
    )

    name: Mapped[str]
    phone: Mapped[str]
    region: Mapped[str]
    scale: Mapped[str]
    message: Mapped[str]
    # A digest of the five fields above, which recognises a repeated submission.
    fingerprint: Mapped[bytes]
    status: Mapped[ApplicationStatus]
    created_at: Mapped[datetime]


class ApplicationReceipt(Entity):
    """One submission of an application. Whoever holds `token` can read the status, and no more."""

    __tablename__ = "application_receipts"

    token: Mapped[str] = mapped_column(unique=True)
    application_id: Mapped[int] = mapped_column(
        ForeignKey("franchise_applications.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
