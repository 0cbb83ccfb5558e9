from datetime import datetime

from pydantic import Field

from lanyuan.admin.inputs import NoteInput
from lanyuan.core.fields import Fen, Id
from lanyuan.core.history import StatusEvent
from lanyuan.core.pagination import PageQuery
from lanyuan.core.schemas import Schema
from lanyuan.orders.models import OrderStatus
from lanyuan.production.schemas import ProductionOrderRead
from lanyuan.purchase_requests.schemas import RequestAddressRead, RequestLineRead


class OrderTerms(NoteInput):
    deposit_fen: Fen
    balance_fen: Fen | None = Field(
        default=None, description="The total minus `depositFen`, which is also the default."
    )


class OrderEvent(StatusEvent[OrderStatus]):
    pass


class OrderListItem(Schema):
    id: Id
    number: str
    user_id: Id
    request_id: Id
    request_number: str
    status: OrderStatus
    arrival_month: str
    lines: list[RequestLineRead]
    total_fen: int
    deposit_fen: int
    balance_fen: int
    paid_fen: int = Field(description="Net of refunds and reversals.")
    due_now_fen: int = Field(
        description="The unpaid deposit, plus the unpaid balance once the order is ready."
    )
    created_at: datetime


class OrderRead(OrderListItem):
    deposit_paid_fen: int
    balance_paid_fen: int
    address: RequestAddressRead
    history: list[OrderEvent]
    production_orders: list[ProductionOrderRead] = Field(
        default=[], description="Empty for a grower without the production permission."
    )


class OrderQuery(PageQuery):
    status: OrderStatus | None = None


class StaffOrderQuery(OrderQuery):
    user_id: Id | None = None
