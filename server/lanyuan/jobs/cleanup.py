from datetime import timedelta

from sqlalchemy import delete

from lanyuan.auth.models import AuthSession, SignInFailure
from lanyuan.core.context import AppContext
from lanyuan.core.rate_limits import RateLimitCounter
from lanyuan.notifications.models import Notification
from lanyuan.recovery.models import ResetCode
from lanyuan.verification.models import CodeQuery

# A row is removed once the time in its column is older than the retention.
RETENTIONS = (
    (AuthSession.expires_at, timedelta()),
    (RateLimitCounter.expires_at, timedelta()),
    (ResetCode.requested_at, timedelta(hours=1)),
    (SignInFailure.last_attempt_at, timedelta(days=30)),
    (CodeQuery.created_at, timedelta(days=30)),
    (Notification.created_at, timedelta(days=180)),
)


async def remove_expired_rows(context: AppContext) -> None:
    now = context.clock.now()
    async with context.database.autocommit() as session:
        for column, retention in RETENTIONS:
            await session.execute(delete(column.class_).where(column <= now - retention))
