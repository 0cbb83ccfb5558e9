from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query

from lanyuan.addresses import service
from lanyuan.addresses.schemas import AddressQuery, AddressRead, AddressWrite
from lanyuan.auth.dependencies import CurrentGrower
from lanyuan.core.dependencies import Autocommit, Now, OptionalIdempotencyKey, Transaction
from lanyuan.core.fields import Id
from lanyuan.core.idempotency import build_user_scope, run_idempotently
from lanyuan.core.pagination import Page

router = APIRouter(prefix="/addresses", tags=["addresses"])


@router.get("")
async def list_addresses(
    query: Annotated[AddressQuery, Query()], grower: CurrentGrower, session: Autocommit
) -> Page[AddressRead]:
    """The default address comes first, then the newest. One page holds them all."""
    return await service.list_addresses(session, user_id=grower.id, query=query)


@router.post("", status_code=201)
async def create_address(
    data: AddressWrite,
    grower: CurrentGrower,
    session: Transaction,
    now: Now,
    idempotency_key: OptionalIdempotencyKey = None,
) -> AddressRead:
    """A grower's first address becomes the default."""
    address_id = await run_idempotently(
        session,
        scope=build_user_scope(grower.id),
        key=idempotency_key,
        payload=data,
        now=now,
        operation=partial(service.create_address, session, user_id=grower.id, data=data),
    )
    return await service.get_address(session, user_id=grower.id, address_id=address_id)


@router.get("/{address_id}")
async def get_address(address_id: Id, grower: CurrentGrower, session: Autocommit) -> AddressRead:
    return await service.get_address(session, user_id=grower.id, address_id=address_id)


@router.put("/{address_id}")
async def update_address(
    address_id: Id, data: AddressWrite, grower: CurrentGrower, session: Transaction
) -> AddressRead:
    """Clearing `isDefault` makes the newest other address the default, if there is one."""
    return await service.update_address(
        session, user_id=grower.id, address_id=address_id, data=data
    )


@router.delete("/{address_id}", status_code=204)
async def delete_address(address_id: Id, grower: CurrentGrower, session: Transaction) -> None:
    await service.delete_address(session, user_id=grower.id, address_id=address_id)
