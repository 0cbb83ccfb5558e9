from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.auth.models import Realm, SignInFailure
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import LockedError

MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)


def check_lock(locked_until: datetime | None, now: datetime) -> None:
    if locked_until is not None and locked_until > now:
        raise LockedError(
            ErrorCode.SIGN_IN_LOCKED,
            f"Sign-in is locked after {MAX_FAILURE_COUNT} wrong passwords.",
            retry_at=locked_until,
            now=now,
        )


async def get_lock_expiry(session: AsyncSession, *, realm: Realm, account: str) -> datetime | None:
    return await session.scalar(
        select(SignInFailure.locked_until).filter_by(realm=realm, account=account)
    )


async def record_attempt(
    session: AsyncSession, *, realm: Realm, account: str, is_correct: bool, now: datetime
) -> datetime | None:
    """Apply one password check to the failure count, and return the expiry of an active lock.

    The row lock orders concurrent attempts, so parallel guesses get five answers in total.
    """
    failure = (
        await session.scalars(
            insert(SignInFailure)
            .values(realm=realm, account=account, failure_count=0, last_attempt_at=now)
            .on_conflict_do_update(
                index_elements=[SignInFailure.realm, SignInFailure.account],
                set_={"last_attempt_at": now},
            )
            .returning(SignInFailure)
        )
    ).one()
    if failure.locked_until is not None:
        if failure.locked_until > now:
            return failure.locked_until
        failure.failure_count = 0
        failure.locked_until = None
    if is_correct:
        await session.delete(failure)
        return None
    failure.failure_count += 1
    if failure.failure_count >= MAX_FAILURE_COUNT:
        failure.locked_until = now + LOCK_DURATION
    return failure.locked_until


async def clear_sign_in_failures(
    session: AsyncSession, *, account: str, realm: Realm = Realm.GROWER
) -> None:
    """Lift an account's lock and reset the failure count."""
    await session.execute(delete(SignInFailure).filter_by(realm=realm, account=account))
