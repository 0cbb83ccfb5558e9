"""Plain create, update and delete of one row, each with its audit record."""

from datetime import datetime
from typing import Any, TypeVar

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.errors import NotFoundError
from lanyuan.core.models import Entity
from lanyuan.core.schemas import Schema

RowT = TypeVar("RowT", bound=Entity)


async def get_row(session: AsyncSession, model: type[RowT], row_id: int) -> RowT:
    row = await session.get(model, row_id)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row


async def lock_row(session: AsyncSession, model: type[RowT], row_id: int) -> RowT:
    row = await session.get(
        model, row_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row


async def create_row(
    session: AsyncSession, model: type[RowT], values: dict[str, Any], *, actor: Actor, now: datetime
) -> RowT:
    row = model(**values)
    session.add(row)
    await session.flush()
    await _audit_row(session, row, "create", values, actor=actor, now=now)
    return row


async def update_row(
    session: AsyncSession,
    model: type[RowT],
    row_id: int,
    data: Schema,
    *,
    actor: Actor,
    now: datetime,
) -> RowT:
    """Apply the members that `data` sets. Null clears a nullable column and keeps any other."""
    row = await lock_row(session, model, row_id)
    changes = {
        name: value
        for name, value in data.model_dump(by_alias=False, exclude_unset=True).items()
        if value != getattr(row, name) and (value is not None or model.__table__.c[name].nullable)
    }
    if changes:
        for name, value in changes.items():
            setattr(row, name, value)
        await session.flush()
        await _audit_row(session, row, "update", changes, actor=actor, now=now)
    return row


async def delete_row(
    session: AsyncSession, model: type[Entity], row_id: int, *, actor: Actor, now: datetime
) -> None:
    """The audit record keeps the row's values. A foreign key refuses a row that is in use."""
    row = await lock_row(session, model, row_id)
    values = {column.key: getattr(row, column.key) for column in model.__table__.c}
    await session.delete(row)
    await session.flush()
    await _audit_row(session, row, "delete", values, actor=actor, now=now)


async def _audit_row(
    session: AsyncSession,
    row: Entity,
    verb: str,
    values: dict[str, Any],
    *,
    actor: Actor,
    now: datetime,
) -> None:
    await record_audit(
        session,
        actor=actor,
        action=f"{type(row).__name__.lower()}.{verb}",
        subject_id=row.id,
        changes={to_camel(name): value for name, value in values.items()},
        now=now,
    )
