from typing import Annotated

from fastapi import APIRouter, Query

from lanyuan.admin.idempotency import Idempotent
from lanyuan.admin.inputs import NO_NOTE, NoteInput
from lanyuan.auth.dependencies import CurrentStaff, ProductionGrower
from lanyuan.core.dependencies import Autocommit, Context, Now, Transaction
from lanyuan.core.fields import Id
from lanyuan.core.pagination import Page
from lanyuan.production import queries, service
from lanyuan.production.queries import read_production_order
from lanyuan.production.schemas import (
    ProductionOrderCreate,
    ProductionOrderRead,
    ProductionPlan,
    ProductionQuery,
    StaffProductionQuery,
    TransferCreate,
)

router = APIRouter(tags=["production"])
admin_router = APIRouter(tags=["production"])


@router.get("/production-orders")
async def list_production_orders(
    query: Annotated[ProductionQuery, Query()], grower: ProductionGrower, context: Context
) -> Page[ProductionOrderRead]:
    return await queries.list_own_production(context.database, user_id=grower.id, query=query)


@router.get("/production-orders/{production_order_id}")
async def get_production_order(
    production_order_id: Id, grower: ProductionGrower, session: Autocommit
) -> ProductionOrderRead:
    return await read_production_order(session, production_order_id, owner_id=grower.id)


@admin_router.get("/production-orders")
async def list_all_production_orders(
    query: Annotated[StaffProductionQuery, Query()], session: Autocommit
) -> Page[ProductionOrderRead]:
    return await queries.list_all_production(session, query=query)


@admin_router.get("/production-orders/{production_order_id}")
async def get_any_production_order(
    production_order_id: Id, session: Autocommit
) -> ProductionOrderRead:
    return await read_production_order(session, production_order_id, owner_id=None)


@admin_router.post("/orders/{order_id}/production-orders", status_code=201)
async def create_production_order(
    order_id: Id, data: ProductionOrderCreate, write: Idempotent
) -> ProductionOrderRead:
    """A line may be divided among several production orders, up to its quantity."""
    created_id = await write.run_once(service.create_production_order, data, order_id=order_id)
    return await read_production_order(write.session, created_id, owner_id=None)


@admin_router.put("/production-orders/{production_order_id}/plan")
async def update_production_plan(
    production_order_id: Id,
    data: ProductionPlan,
    actor: CurrentStaff,
    session: Transaction,
    now: Now,
) -> ProductionOrderRead:
    """Corrects a production order that is still planned."""
    await service.update_plan(session, production_order_id, data=data, actor=actor, now=now)
    return await read_production_order(session, production_order_id, owner_id=None)


@admin_router.post("/production-orders/{production_order_id}/start")
async def start_production(
    production_order_id: Id,
    actor: CurrentStaff,
    session: Transaction,
    now: Now,
    data: NoteInput = NO_NOTE,
) -> ProductionOrderRead:
    """Needs the order's deposit to be paid."""
    await service.start_production(session, production_order_id, data=data, actor=actor, now=now)
    return await read_production_order(session, production_order_id, owner_id=None)


@admin_router.post("/production-orders/{production_order_id}/transfer")
async def transfer_production(
    production_order_id: Id,
    data: TransferCreate,
    actor: CurrentStaff,
    session: Transaction,
    now: Now,
) -> ProductionOrderRead:
    await service.transfer_production(session, production_order_id, data=data, actor=actor, now=now)
    return await read_production_order(session, production_order_id, owner_id=None)


@admin_router.post("/production-orders/{production_order_id}/finish")
async def finish_production(
    production_order_id: Id,
    actor: CurrentStaff,
    session: Transaction,
    now: Now,
    data: NoteInput = NO_NOTE,
) -> ProductionOrderRead:
    await service.finish_production(session, production_order_id, data=data, actor=actor, now=now)
    return await read_production_order(session, production_order_id, owner_id=None)
