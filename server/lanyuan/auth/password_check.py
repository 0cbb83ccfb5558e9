"""Every password check goes through here, so that each counts towards the sign-in lock."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.auth.lockout import check_lock, get_lock_expiry, record_attempt
from lanyuan.auth.models import Realm
from lanyuan.core.context import AppContext
from lanyuan.core.errors import RateLimitedError, ServiceError
from lanyuan.core.passwords import MAX_PENDING_CHECKS
from lanyuan.users.models import StaffAccount, User

OwnerT = TypeVar("OwnerT", bound=User | StaffAccount)


def _check_hashing_capacity(context: AppContext) -> None:
    if context.passwords.is_saturated:
        now = context.clock.now()
        raise RateLimitedError(
            f"{MAX_PENDING_CHECKS} password checks are already in progress.",
            retry_at=now + timedelta(seconds=5),
            now=now,
        )


@asynccontextmanager
async def check_password(
    context: AppContext,
    *,
    realm: Realm,
    account: str,
    password: str,
    read_owner: Select[OwnerT],
    error: ServiceError,
    is_exclusive: bool = False,
) -> AsyncIterator[tuple[AsyncSession, OwnerT]]:
    """Yield a transaction that holds the owner's row lock, or raise `error` for a wrong password.

    No connection is held during hashing, and a failure is committed before it is raised. With
    `is_exclusive`, the lock also conflicts with every insert that refers to the owner.
    """
    async with context.database.autocommit() as session:
        locked_until = await get_lock_expiry(session, realm=realm, account=account)
        check_lock(locked_until, context.clock.now())
        owner = await session.scalar(read_owner)
    password_hash = owner.password_hash if owner else None
    _check_hashing_capacity(context)
    is_correct = await context.passwords.verify_password(password, password_hash)

    now = context.clock.now()
    async with context.database.transaction() as session:
        # Reading again under a row lock keeps a concurrent password reset from being overtaken.
        unchanged_owner = read_owner.filter_by(password_hash=password_hash)
        lock_owner = unchanged_owner.with_for_update(key_share=not is_exclusive)
        owner = await session.scalar(lock_owner) if is_correct else None
        locked_until = await record_attempt(
            session, realm=realm, account=account, is_correct=owner is not None, now=now
        )
        if owner is not None and locked_until is None:
            yield session, owner
            return
    check_lock(locked_until, now)
    raise error
