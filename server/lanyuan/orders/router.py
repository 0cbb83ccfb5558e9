from typing import Annotated

from fastapi import APIRouter, Query

from lanyuan.admin.idempotency import Idempotent
from lanyuan.admin.inputs import NO_NOTE, NoteInput
from lanyuan.auth.dependencies import CurrentStaff, OrdersGrower
from lanyuan.core.dependencies import Autocommit, Context, Now, Transaction
from lanyuan.core.fields import Id
from lanyuan.core.pagination import Page
from lanyuan.orders import queries, service
from lanyuan.orders.schemas import OrderListItem, OrderQuery, OrderRead, OrderTerms, StaffOrderQuery
from lanyuan.users.models import Permission

router = APIRouter(tags=["orders"])
admin_router = APIRouter(tags=["orders"])


@router.get("/orders")
async def list_orders(
    query: Annotated[OrderQuery, Query()], grower: OrdersGrower, context: Context
) -> Page[OrderListItem]:
    return await queries.list_own_orders(context.database, user_id=grower.id, query=query)


@router.get("/orders/{order_id}")
async def get_order(order_id: Id, grower: OrdersGrower, session: Autocommit) -> OrderRead:
    return await queries.read_order(
        session,
        order_id=order_id,
        owner_id=grower.id,
        with_production=Permission.PRODUCTION in grower.permissions,
    )


@admin_router.get("/orders")
async def list_all_orders(
    query: Annotated[StaffOrderQuery, Query()], session: Autocommit
) -> Page[OrderListItem]:
    return await queries.list_all_orders(session, query=query)


@admin_router.get("/orders/{order_id}")
async def get_any_order(order_id: Id, session: Autocommit) -> OrderRead:
    return await queries.read_order(session, order_id=order_id, owner_id=None)


@admin_router.post("/requests/{request_id}/convert", status_code=201)
async def convert_request(
    request_id: Id, terms: OrderTerms, actor: CurrentStaff, session: Transaction, now: Now
) -> OrderRead:
    """Creates the order of an accepted request. With no deposit, it starts in production."""
    order = await service.convert_request(
        session, request_id=request_id, terms=terms, actor=actor, now=now
    )
    return await queries.read_order(session, order_id=order.id, owner_id=None)


@admin_router.put("/orders/{order_id}/terms")
async def set_order_terms(
    order_id: Id, terms: OrderTerms, actor: CurrentStaff, session: Transaction, now: Now
) -> OrderRead:
    """Divides the total of an open order between deposit and balance."""
    await service.set_terms(session, order_id=order_id, terms=terms, actor=actor, now=now)
    return await queries.read_order(session, order_id=order_id, owner_id=None)


@admin_router.post("/orders/{order_id}/ready")
async def mark_order_ready(
    order_id: Id, actor: CurrentStaff, session: Transaction, now: Now, data: NoteInput = NO_NOTE
) -> OrderRead:
    await service.mark_ready(session, order_id=order_id, data=data, actor=actor, now=now)
    return await queries.read_order(session, order_id=order_id, owner_id=None)


@admin_router.post("/orders/{order_id}/ship")
async def ship_order(
    order_id: Id, actor: CurrentStaff, session: Transaction, now: Now, data: NoteInput = NO_NOTE
) -> OrderRead:
    await service.ship_order(session, order_id=order_id, data=data, actor=actor, now=now)
    return await queries.read_order(session, order_id=order_id, owner_id=None)


@admin_router.post("/orders/{order_id}/cancel")
async def cancel_order(order_id: Id, write: Idempotent, data: NoteInput = NO_NOTE) -> OrderRead:
    """Returns the order's payments to the available amount and freezes its production."""
    await write.run_once(service.cancel_order, data, order_id=order_id)
    return await queries.read_order(write.session, order_id=order_id, owner_id=None)
