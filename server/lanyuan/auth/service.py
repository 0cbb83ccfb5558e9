from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import Select, select

from lanyuan.auth.lockout import check_lock, get_lock_expiry, record_attempt
from lanyuan.auth.models import Realm
from lanyuan.auth.schemas import Credentials, SessionRead, StaffSessionRead
from lanyuan.auth.sessions import check_app_access, start_session
from lanyuan.core.context import AppContext
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import RateLimitedError, UnauthorizedError
from lanyuan.core.passwords import MAX_PENDING_CHECKS
from lanyuan.users.models import StaffAccount, User
from lanyuan.users.schemas import StaffRead, UserRead

OwnerT = TypeVar("OwnerT", bound=User | StaffAccount)


def _check_hashing_capacity(context: AppContext) -> None:
    if context.passwords.is_saturated:
        now = context.clock.now()
        raise RateLimitedError(
            f"{MAX_PENDING_CHECKS} sign-ins are already in progress.",
            retry_at=now + timedelta(seconds=5),
            now=now,
        )


async def _sign_in(
    context: AppContext, realm: Realm, credentials: Credentials, read_owner: Select[OwnerT]
) -> tuple[OwnerT, str, datetime]:
    """No connection is held during hashing, and a failure is committed before it is raised."""
    account = credentials.account
    async with context.database.autocommit() as session:
        check_lock(
            await get_lock_expiry(session, realm=realm, account=account), context.clock.now()
        )
        owner = await session.scalar(read_owner)
    password_hash = owner.password_hash if owner else None
    _check_hashing_capacity(context)
    is_correct = await context.passwords.verify_password(credentials.password, password_hash)

    now = context.clock.now()
    async with context.database.transaction() as session:
        # Reading again under a row lock keeps a concurrent password reset from being overtaken.
        unchanged_owner = read_owner.filter_by(password_hash=password_hash)
        owner = (
            await session.scalar(unchanged_owner.with_for_update(read=True)) if is_correct else None
        )
        locked_until = await record_attempt(
            session, realm=realm, account=account, is_correct=owner is not None, now=now
        )
        if owner is not None and locked_until is None:
            if isinstance(owner, User):
                check_app_access(owner.app_access)
            return owner, *start_session(session, context=context, owner=owner)
    check_lock(locked_until, now)
    raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "The account or password is wrong.")


async def sign_in_grower(context: AppContext, *, credentials: Credentials) -> SessionRead:
    read_user = select(User).filter_by(account=credentials.account, deleted_at=None)
    user, token, expires_at = await _sign_in(context, Realm.GROWER, credentials, read_user)
    return SessionRead(token=token, expires_at=expires_at, user=UserRead.model_validate(user))


async def sign_in_staff(context: AppContext, *, credentials: Credentials) -> StaffSessionRead:
    read_staff = select(StaffAccount).filter_by(account=credentials.account, is_active=True)
    staff, token, expires_at = await _sign_in(context, Realm.STAFF, credentials, read_staff)
    return StaffSessionRead(
        token=token, expires_at=expires_at, user=StaffRead.model_validate(staff)
    )
