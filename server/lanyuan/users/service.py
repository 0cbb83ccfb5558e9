from datetime import datetime

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.auth.lockout import clear_sign_in_failures
from lanyuan.auth.models import Realm
from lanyuan.auth.sessions import revoke_staff_sessions
from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import ConflictError, NotFoundError
from lanyuan.core.passwords import PasswordHasher
from lanyuan.users.models import StaffAccount
from lanyuan.users.schemas import StaffCreate, StaffPasswordUpdate, normalize_account


async def create_staff_account(
    session: AsyncSession,
    *,
    data: StaffCreate,
    passwords: PasswordHasher,
    actor: Actor,
    now: datetime,
) -> StaffAccount:
    staff = await session.scalar(
        insert(StaffAccount)
        .values(
            account=data.account,
            password_hash=await passwords.hash_password(data.password),
            display_name=data.display_name,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(StaffAccount)
    )
    if staff is None:
        raise ConflictError(
            ErrorCode.ALREADY_EXISTS, f"Staff account {data.account} already exists."
        )
    await record_audit(session, actor=actor, action="staff.create", subject_id=staff.id, now=now)
    return staff


async def set_staff_password(
    session: AsyncSession,
    *,
    data: StaffPasswordUpdate,
    passwords: PasswordHasher,
    actor: Actor,
    now: datetime,
) -> None:
    """Also ends the account's sessions, lifts its sign-in lock and enables it."""
    password_hash = await passwords.hash_password(data.password)
    staff_id = await _update_and_sign_out(
        session, data.account, password_hash=password_hash, is_active=True
    )
    await clear_sign_in_failures(session, account=data.account, realm=Realm.STAFF)
    await record_audit(
        session, actor=actor, action="staff.setPassword", subject_id=staff_id, now=now
    )


async def disable_staff_account(
    session: AsyncSession, *, account: str, actor: Actor, now: datetime
) -> None:
    staff_id = await _update_and_sign_out(session, normalize_account(account), is_active=False)
    await record_audit(session, actor=actor, action="staff.disable", subject_id=staff_id, now=now)


async def _update_and_sign_out(session: AsyncSession, account: str, **values: object) -> int:
    staff_id = await session.scalar(
        update(StaffAccount).filter_by(account=account).values(values).returning(StaffAccount.id)
    )
    if staff_id is None:
        raise NotFoundError("Staff account", account)
    await revoke_staff_sessions(session, staff_id=staff_id)
    return staff_id
