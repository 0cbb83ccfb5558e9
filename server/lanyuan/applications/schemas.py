from datetime import datetime
from typing import Annotated

from pydantic import Field

from lanyuan.admin.inputs import StaffInput
from lanyuan.applications.models import ApplicationStatus
from lanyuan.core.fields import Id, Name, Note, Phone, limit_text
from lanyuan.core.pagination import PageQuery
from lanyuan.core.schemas import Schema


class ApplicationCreate(Schema):
    name: Name
    phone: Phone
    region: Annotated[str, limit_text(100)]
    scale: Annotated[str, limit_text(100)]
    message: Note = ""


class ReceiptRead(Schema):
    receipt: str = Field(description="Reads the status at `GET /applications/{receipt}`.")
    status: ApplicationStatus
    created_at: datetime


class ApplicationRead(Schema):
    id: Id
    name: str
    phone: str
    region: str
    scale: str
    message: str
    status: ApplicationStatus
    created_at: datetime


class ApplicationQuery(PageQuery):
    status: ApplicationStatus | None = None


class ApplicationUpdate(StaffInput):
    status: ApplicationStatus
