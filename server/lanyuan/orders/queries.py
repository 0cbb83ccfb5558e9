from sqlalchemy import bindparam, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.admin.filters import build_filters
from lanyuan.core.database import Database
from lanyuan.core.direct_reads import fetch_session_rows
from lanyuan.core.errors import NotFoundError
from lanyuan.core.pagination import Keyset, Page, fetch_page, fetch_page_directly
from lanyuan.orders.models import BALANCE_DUE_STATUSES, Order, OrderStatus
from lanyuan.orders.schemas import OrderListItem, OrderQuery, OrderRead, StaffOrderQuery
from lanyuan.production.queries import list_production_of_order
from lanyuan.purchase_requests.models import PurchaseRequest

_IS_BALANCE_DUE = or_(*(Order.status == status for status in BALANCE_DUE_STATUSES))
_DUE_NOW = case(
    (Order.status == OrderStatus.CANCELLED, 0),
    (_IS_BALANCE_DUE, Order.total_fen - Order.paid_fen),
    else_=Order.deposit_fen - Order.deposit_paid_fen,
)
_ORDERS = select(
    Order.id,
    Order.number,
    Order.user_id,
    Order.request_id,
    PurchaseRequest.number.label("request_number"),
    Order.status,
    PurchaseRequest.arrival_month,
    PurchaseRequest.lines,
    PurchaseRequest.total_fen,
    Order.deposit_fen,
    Order.balance_fen,
    Order.paid_fen.label("paid_fen"),
    _DUE_NOW.label("due_now_fen"),
    Order.created_at,
).join_from(Order, PurchaseRequest)
_IS_OWN = Order.user_id == bindparam("user_id")
_OWN_ORDERS = _ORDERS.where(_IS_OWN)
_OWN_ORDERS_IN_STATUS = _OWN_ORDERS.where(Order.status == bindparam("status"))
_ORDER = _ORDERS.add_columns(
    Order.deposit_paid_fen, Order.balance_paid_fen, PurchaseRequest.address, Order.history
).where(Order.id == bindparam("order_id"))
_OWN_ORDER = _ORDER.where(_IS_OWN)
_KEYSET = Keyset(Order.id, descending=True)


async def list_own_orders(
    database: Database, *, user_id: int, query: OrderQuery
) -> Page[OrderListItem]:
    return await fetch_page_directly(
        database,
        _OWN_ORDERS_IN_STATUS if query.status else _OWN_ORDERS,
        keyset=_KEYSET,
        query=query,
        page_type=Page[OrderListItem],
        parameters={"user_id": user_id, "status": query.status},
    )


async def list_all_orders(session: AsyncSession, *, query: StaffOrderQuery) -> Page[OrderListItem]:
    return await fetch_page(
        session,
        _ORDERS.where(*build_filters(Order, query)),
        keyset=_KEYSET,
        query=query,
        convert=OrderListItem.model_validate,
    )


async def read_order(
    session: AsyncSession, *, order_id: int, owner_id: int | None, with_production: bool = True
) -> OrderRead:
    """With `owner_id` None, as for staff, read the order of any grower."""
    statement = _ORDER if owner_id is None else _OWN_ORDER
    rows = await fetch_session_rows(session, statement, {"order_id": order_id, "user_id": owner_id})
    if not rows:
        raise NotFoundError("Order", order_id)
    order = OrderRead.model_validate(rows[0])
    if with_production:
        order.production_orders = await list_production_of_order(session, order_id=order_id)
    return order
