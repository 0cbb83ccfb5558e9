from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Entity


class ResetCode(Entity):
    """The latest code request for a phone, whether or not an account has that phone."""

    __tablename__ = "reset_codes"

    phone: Mapped[str] = mapped_column(unique=True)
    requested_at: Mapped[datetime] = mapped_column(index=True)
    guess_count: Mapped[int] = mapped_column(default=0)
    # The worker sets these three when it sends a code to a registered phone.
    user_id: Mapped[int | None]
    code_hash: Mapped[bytes | None]
    expires_at: Mapped[datetime | None]
