from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.auth.lockout import clear_sign_in_failures
from lanyuan.auth.sessions import revoke_user_sessions
from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.error_codes import ErrorCode, FieldCode
from lanyuan.core.errors import ConflictError, NotFoundError
from lanyuan.core.pagination import Keyset, Page, fetch_page
from lanyuan.core.passwords import PasswordHasher
from lanyuan.core.search import build_contains_pattern
from lanyuan.growers.schemas import GrowerCreate, GrowerQuery, GrowerRead, GrowerUpdate
from lanyuan.users.models import User

# The audit log outlives a deleted account, so it records only that these columns changed.
_REDACTED_COLUMNS = {"account", "display_name", "phone", "password_hash"}
_KEYSET = Keyset(User.id)


async def list_growers(session: AsyncSession, *, query: GrowerQuery) -> Page[GrowerRead]:
    statement = select(User).where(User.deleted_at.is_(None))
    if query.search:
        pattern = build_contains_pattern(query.search)
        columns = (User.account, User.display_name, User.phone)
        statement = statement.where(or_(*(column.ilike(pattern) for column in columns)))
    return await fetch_page(
        session,
        statement,
        keyset=_KEYSET,
        query=query,
        convert=lambda row: GrowerRead.model_validate(row.User),
    )


async def get_grower(session: AsyncSession, *, user_id: int) -> User:
    """Also returns a deleted grower, whose financial records remain."""
    grower = await session.get(User, user_id)
    if grower is None:
        raise NotFoundError("Grower", user_id)
    return grower


async def lock_grower(session: AsyncSession, *, user_id: int) -> User:
    """Lock a grower against changes and deletion. A deleted grower is not found."""
    grower = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if grower is None or grower.deleted_at is not None:
        raise NotFoundError("Grower", user_id)
    return grower


async def create_grower(
    session: AsyncSession,
    *,
    data: GrowerCreate,
    passwords: PasswordHasher,
    actor: Actor,
    now: datetime,
) -> User:
    values = data.model_dump(by_alias=False, exclude={"password"})
    if data.password is not None:
        values["password_hash"] = await passwords.hash_password(data.password)
    await _check_unused(session, column="account", value=data.account)
    await _check_unused(session, column="phone", value=data.phone)
    grower = User(**values, created_at=now)
    session.add(grower)
    await session.flush()
    await _audit_change(session, "grower.create", grower, values, actor=actor, now=now)
    return grower


async def update_grower(
    session: AsyncSession,
    *,
    user_id: int,
    data: GrowerUpdate,
    passwords: PasswordHasher,
    actor: Actor,
    now: datetime,
) -> User:
    values = data.model_dump(by_alias=False, exclude={"password"}, exclude_none=True)
    if "manager_email" in data.model_fields_set:
        values["manager_email"] = data.manager_email
    if data.password is not None:
        values["password_hash"] = await passwords.hash_password(data.password)

    grower = await lock_grower(session, user_id=user_id)
    changes = {name: value for name, value in values.items() if getattr(grower, name) != value}
    if not changes:
        return grower
    if "phone" in changes:
        await _check_unused(session, column="phone", value=changes["phone"])
    for name, value in changes.items():
        setattr(grower, name, value)
    await session.flush()
    if "password_hash" in changes:
        await revoke_user_sessions(session, user_id=grower.id)
        await clear_sign_in_failures(session, account=grower.account)
    await _audit_change(session, "grower.update", grower, changes, actor=actor, now=now)
    return grower


async def _check_unused(session: AsyncSession, *, column: str, value: str) -> None:
    owner_id = await session.scalar(select(User.id).filter_by(**{column: value}))
    if owner_id is not None:
        error = ConflictError(
            ErrorCode.ALREADY_EXISTS, f"Grower {owner_id} already has this {column}."
        )
        error.body.fields = {column: FieldCode.DUPLICATE}
        raise error


async def _audit_change(
    session: AsyncSession,
    action: str,
    grower: User,
    values: dict[str, Any],
    *,
    actor: Actor,
    now: datetime,
) -> None:
    changes = {
        to_camel(name): "[redacted]" if name in _REDACTED_COLUMNS else value
        for name, value in values.items()
    }
    await record_audit(
        session, actor=actor, action=action, subject_id=grower.id, changes=changes, now=now
    )
