from datetime import datetime

from pydantic import Field

from lanyuan.admin.inputs import NoteInput, StaffInput
from lanyuan.catalogue.models import Size, Stage
from lanyuan.core.fields import Id, Month, Name, Quantity
from lanyuan.core.history import StatusEvent
from lanyuan.core.pagination import PageQuery
from lanyuan.core.schemas import Schema
from lanyuan.production.models import ProductionStatus


class ProductionPlan(StaffInput):
    qty: Quantity
    due_month: Month
    lab_name: Name
    nursery_name: Name


class ProductionOrderCreate(ProductionPlan):
    spec_id: Id = Field(description="Selects the line of the order.")


class TransferCreate(NoteInput):
    nursery_name: Name = Field(description="The receiving nursery.")


class TransferRead(Schema):
    from_nursery_name: str
    to_nursery_name: str
    at: datetime
    note: str


class ProductionEvent(StatusEvent[ProductionStatus]):
    pass


class ProductionOrderRead(Schema):
    id: Id
    number: str
    user_id: Id
    order_id: Id
    order_number: str
    request_id: Id
    request_number: str
    spec_id: Id
    variety_id: Id
    variety_name: str
    thumbnail_url: str | None
    size: Size
    stage: Stage
    unit: str
    qty: int
    due_month: str
    lab_name: str
    nursery_name: str = Field(description="The nursery that holds the plants now.")
    status: ProductionStatus
    frozen: bool = Field(description="The order is cancelled, so nothing can change.")
    history: list[ProductionEvent]
    transfers: list[TransferRead]
    created_at: datetime


class ProductionQuery(PageQuery):
    status: ProductionStatus | None = None


class StaffProductionQuery(ProductionQuery):
    user_id: Id | None = None
    order_id: Id | None = None
