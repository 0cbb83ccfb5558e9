from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.admin.filters import build_filters
from lanyuan.core.database import Database
from lanyuan.core.direct_reads import fetch_session_rows
from lanyuan.core.errors import NotFoundError
from lanyuan.core.pagination import Keyset, Page, fetch_page, fetch_page_directly
from lanyuan.orders.models import Order, OrderStatus
from lanyuan.production.models import ProductionOrder
from lanyuan.production.schemas import ProductionOrderRead, ProductionQuery, StaffProductionQuery
from lanyuan.purchase_requests.models import PurchaseRequest

IS_FROZEN = Order.status == OrderStatus.CANCELLED

_ALL = (
    select(
        *ProductionOrder.__table__.columns,
        Order.number.label("order_number"),
        Order.request_id,
        PurchaseRequest.number.label("request_number"),
        IS_FROZEN.label("frozen"),
    )
    .join_from(ProductionOrder, Order)
    .join(PurchaseRequest)
)
_IS_OWN = ProductionOrder.user_id == bindparam("user_id")
_OWN = _ALL.where(_IS_OWN)
_OWN_IN_STATUS = _OWN.where(ProductionOrder.status == bindparam("status"))
_OF_ORDER = _ALL.where(ProductionOrder.order_id == bindparam("order_id")).order_by(
    ProductionOrder.id
)
_BY_ID = _ALL.where(ProductionOrder.id == bindparam("production_order_id"))
_OWN_BY_ID = _BY_ID.where(_IS_OWN)
_KEYSET = Keyset(ProductionOrder.id, descending=True)


async def list_own_production(
    database: Database, *, user_id: int, query: ProductionQuery
) -> Page[ProductionOrderRead]:
    return await fetch_page_directly(
        database,
        _OWN_IN_STATUS if query.status else _OWN,
        keyset=_KEYSET,
        query=query,
        page_type=Page[ProductionOrderRead],
        parameters={"user_id": user_id, "status": query.status},
    )


async def list_all_production(
    session: AsyncSession, *, query: StaffProductionQuery
) -> Page[ProductionOrderRead]:
    return await fetch_page(
        session,
        _ALL.where(*build_filters(ProductionOrder, query)),
        keyset=_KEYSET,
        query=query,
        convert=ProductionOrderRead.model_validate,
    )


async def list_production_of_order(
    session: AsyncSession, *, order_id: int
) -> list[ProductionOrderRead]:
    rows = await fetch_session_rows(session, _OF_ORDER, {"order_id": order_id})
    return [ProductionOrderRead.model_validate(row) for row in rows]


async def read_production_order(
    session: AsyncSession, production_order_id: int, *, owner_id: int | None
) -> ProductionOrderRead:
    """With `owner_id` None, as for staff, read the production order of any grower."""
    statement = _BY_ID if owner_id is None else _OWN_BY_ID
    parameters = {"production_order_id": production_order_id, "user_id": owner_id}
    row = (await session.execute(statement, parameters)).first()
    if row is None:
        raise NotFoundError("Production order", production_order_id)
    return ProductionOrderRead.model_validate(row)
