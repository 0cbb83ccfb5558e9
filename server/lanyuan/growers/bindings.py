from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, column, delete, func, select
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.catalogue.models import Spec, Variety
from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.errors import NotFoundError
from lanyuan.core.pagination import Keyset, Page, PageQuery, fetch_page
from lanyuan.growers.schemas import BindingRead, BindingTerms, BindingWrite
from lanyuan.growers.service import get_grower, lock_grower
from lanyuan.shop.models import Binding

_KEYSET = Keyset(Binding.spec_id)
_READ_BINDINGS = (
    select(
        *Binding.__table__.columns,
        Spec.size,
        Spec.stage,
        Variety.name.label("variety_name"),
    )
    .join_from(Binding, Spec)
    .join(Variety)
)
# One JSON parameter holds all rows, which is much faster than one statement for each.
_ROWS = (
    func.jsonb_to_recordset(bindparam("rows", type_=JSONB))
    .table_valued(
        *(column(name, Binding.__table__.c[name].type) for name in BindingWrite.model_fields)
    )
    .render_derived(with_types=True)
)
_INSERT = insert(Binding).from_select(_ROWS.c.keys(), select(_ROWS))
_UPSERT = _INSERT.on_conflict_do_update(
    index_elements=[Binding.user_id, Binding.spec_id],
    set_={name: _INSERT.excluded[name] for name in BindingTerms.model_fields},
)


async def list_bindings(
    session: AsyncSession, *, user_id: int, query: PageQuery
) -> Page[BindingRead]:
    await get_grower(session, user_id=user_id)
    return await fetch_page(
        session,
        _READ_BINDINGS.where(Binding.user_id == user_id),
        keyset=_KEYSET,
        query=query,
        convert=BindingRead.model_validate,
    )


async def upsert_bindings(
    session: AsyncSession, *, bindings: Sequence[BindingWrite], actor: Actor, now: datetime
) -> None:
    """Create or replace bindings of existing growers and specs, with one audit record a grower."""
    if not bindings:
        return
    # A fixed lock order keeps concurrent bulk writes from deadlocking.
    bindings = sorted(bindings, key=lambda binding: (binding.user_id, binding.spec_id))
    connection = await session.connection()
    await connection.execute(_UPSERT, {"rows": [vars(binding) for binding in bindings]})

    terms_by_user_id: defaultdict[int, dict[str, Any]] = defaultdict(dict)
    for binding in bindings:
        terms = binding.model_dump(exclude={"user_id", "spec_id"})
        terms_by_user_id[binding.user_id][str(binding.spec_id)] = terms
    for user_id, terms_by_spec_id in terms_by_user_id.items():
        await record_audit(
            session,
            actor=actor,
            action="grower.bind",
            subject_id=user_id,
            changes={"specs": terms_by_spec_id},
            now=now,
        )


async def set_binding(
    session: AsyncSession,
    *,
    user_id: int,
    spec_id: int,
    terms: BindingTerms,
    actor: Actor,
    now: datetime,
) -> BindingRead:
    await lock_grower(session, user_id=user_id)
    if await session.get(Spec, spec_id) is None:
        raise NotFoundError("Spec", spec_id)
    binding = BindingWrite(user_id=user_id, spec_id=spec_id, **dict(terms))
    await upsert_bindings(session, bindings=[binding], actor=actor, now=now)
    result = await session.execute(
        _READ_BINDINGS.where(Binding.user_id == user_id, Binding.spec_id == spec_id)
    )
    return BindingRead.model_validate(result.one())


async def delete_binding(
    session: AsyncSession, *, user_id: int, spec_id: int, actor: Actor, now: datetime
) -> None:
    statement = delete(Binding).filter_by(user_id=user_id, spec_id=spec_id)
    if await session.scalar(statement.returning(Binding.spec_id)) is None:
        raise NotFoundError("Binding", f"of grower {user_id} to spec {spec_id}")
    await record_audit(
        session,
        actor=actor,
        action="grower.unbind",
        subject_id=user_id,
        changes={"specId": str(spec_id)},
        now=now,
    )
