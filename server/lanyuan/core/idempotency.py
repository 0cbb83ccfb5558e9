from collections.abc import Awaitable, Callable
from datetime import datetime
from hashlib import sha256

from pydantic_core import to_json
from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import ConflictError
from lanyuan.core.models import Base


class IdempotencyRecord(Base):
    """Never expires, because a phone may resend a write after any time offline.

    `fingerprint` can confirm a guess of the body, so it is erased with the personal data in it.
    """

    __tablename__ = "idempotency_records"

    scope: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    fingerprint: Mapped[bytes]
    resource_id: Mapped[int | None]
    created_at: Mapped[datetime]


_IS_RECORD = (IdempotencyRecord.scope == bindparam("record_scope")) & (
    IdempotencyRecord.key == bindparam("record_key")
)
_CLAIM = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)
_READ = select(IdempotencyRecord.fingerprint, IdempotencyRecord.resource_id).where(_IS_RECORD)
_COMPLETE = update(IdempotencyRecord).where(_IS_RECORD)


def build_user_scope(user_id: int) -> str:
    return f"user:{user_id}"


async def run_idempotently(
    session: AsyncSession,
    *,
    scope: str,
    key: str | None,
    payload: object,
    now: datetime,
    operation: Callable[[], Awaitable[int]],
) -> int:
    """Run `operation` once per `scope` and `key`, and return the id of the row that it created.

    `session` must be a transaction. A concurrent call with the same key waits for it to end, and
    a rollback frees the key. The same key with another `payload` raises `ConflictError`.
    Without a `key`, `operation` always runs.
    """
    if key is None:
        return await operation()
    connection = await session.connection()
    fingerprint = sha256(to_json(payload)).digest()
    record_key = {"record_scope": scope, "record_key": key}
    claim = {"scope": scope, "key": key, "fingerprint": fingerprint, "created_at": now}
    if await connection.scalar(_CLAIM, claim) is not None:
        resource_id = await operation()
        await connection.execute(_COMPLETE, {**record_key, "resource_id": resource_id})
        return resource_id

    stored_fingerprint, stored_id = (await connection.execute(_READ, record_key)).one()
    if stored_fingerprint != fingerprint or stored_id is None:
        raise ConflictError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED, "Idempotency-Key was already used with another body."
        )
    return stored_id
