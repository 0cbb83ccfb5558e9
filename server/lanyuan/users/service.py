from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import ConflictError
from lanyuan.core.passwords import PasswordHasher
from lanyuan.users.models import StaffAccount
from lanyuan.users.schemas import StaffCreate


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
