from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Base


class Realm(StrEnum):
    """Growers and staff have separate account names, locks and tokens."""

    GROWER = "grower"
    STAFF = "staff"


class AuthSession(Base):
    """A token is valid while its row exists and has not expired."""

    __tablename__ = "auth_sessions"
    __table_args__ = (CheckConstraint("num_nonnulls(user_id, staff_id) = 1", name="one_owner"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[int | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    staff_id: Mapped[int | None] = mapped_column(
        ForeignKey("staff_accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInFailure(Base):
    """Consecutive wrong passwords for an account name, whether or not the account exists."""

    __tablename__ = "sign_in_failures"

    realm: Mapped[Realm] = mapped_column(primary_key=True)
    account: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    locked_until: Mapped[datetime | None]
    last_attempt_at: Mapped[datetime] = mapped_column(index=True)
