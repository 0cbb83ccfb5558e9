from typing import Annotated

from fastapi import APIRouter, Query

from lanyuan.auth.dependencies import CurrentStaff
from lanyuan.core.dependencies import Autocommit, Context, Now, Transaction
from lanyuan.core.fields import Id
from lanyuan.core.pagination import Page, PageQuery
from lanyuan.growers import bindings, service
from lanyuan.growers.schemas import (
    BindingRead,
    BindingTerms,
    GrowerCreate,
    GrowerQuery,
    GrowerRead,
    GrowerUpdate,
)

admin_router = APIRouter(prefix="/growers", tags=["growers"])


@admin_router.get("")
async def list_growers(
    query: Annotated[GrowerQuery, Query()], session: Autocommit
) -> Page[GrowerRead]:
    return await service.list_growers(session, query=query)


@admin_router.post("", status_code=201)
async def create_grower(
    data: GrowerCreate, actor: CurrentStaff, context: Context, session: Transaction, now: Now
) -> GrowerRead:
    grower = await service.create_grower(
        session, data=data, passwords=context.passwords, actor=actor, now=now
    )
    return GrowerRead.model_validate(grower)


@admin_router.get("/{user_id}")
async def get_grower(user_id: Id, session: Autocommit) -> GrowerRead:
    return GrowerRead.model_validate(await service.get_grower(session, user_id=user_id))


@admin_router.patch("/{user_id}")
async def update_grower(
    user_id: Id,
    data: GrowerUpdate,
    actor: CurrentStaff,
    context: Context,
    session: Transaction,
    now: Now,
) -> GrowerRead:
    """Permissions and app access apply from the grower's next call."""
    grower = await service.update_grower(
        session, user_id=user_id, data=data, passwords=context.passwords, actor=actor, now=now
    )
    return GrowerRead.model_validate(grower)


@admin_router.get("/{user_id}/bindings")
async def list_bindings(
    user_id: Id, query: Annotated[PageQuery, Query()], session: Autocommit
) -> Page[BindingRead]:
    return await bindings.list_bindings(session, user_id=user_id, query=query)


@admin_router.put("/{user_id}/bindings/{spec_id}")
async def set_binding(
    user_id: Id,
    spec_id: Id,
    terms: BindingTerms,
    actor: CurrentStaff,
    session: Transaction,
    now: Now,
) -> BindingRead:
    """Creates or replaces the binding. Submitted requests keep their prices."""
    return await bindings.set_binding(
        session, user_id=user_id, spec_id=spec_id, terms=terms, actor=actor, now=now
    )


@admin_router.delete("/{user_id}/bindings/{spec_id}", status_code=204)
async def delete_binding(
    user_id: Id, spec_id: Id, actor: CurrentStaff, session: Transaction, now: Now
) -> None:
    await bindings.delete_binding(session, user_id=user_id, spec_id=spec_id, actor=actor, now=now)
