from datetime import datetime
from typing import Annotated, Any

from pydantic import Field

from lanyuan.core.fields import Id, limit_text
from lanyuan.core.pagination import PageQuery
from lanyuan.core.schemas import Schema
from lanyuan.purchase_requests.schemas import RequestQuery


class StaffRequestQuery(RequestQuery):
    user_id: Id | None = None


class AuditQuery(PageQuery):
    action: Annotated[str, limit_text(100)] | None = None
    subject_id: Annotated[str, limit_text(100)] | None = None
    staff_id: Id | None = None


class AuditRecordRead(Schema):
    id: Id
    at: datetime
    actor_name: str
    staff_id: Id | None = Field(description="Null for the operator and for a grower.")
    action: str = Field(description="`resource.verb`, such as `order.transition`.")
    subject_id: str | None
    changes: dict[str, Any]
