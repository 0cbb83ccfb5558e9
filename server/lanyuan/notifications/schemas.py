from datetime import datetime
from typing import Literal

from pydantic import Field

from lanyuan.core.fields import Id
from lanyuan.core.schemas import Schema
from lanyuan.notifications.models import RecordKind


class NotificationRead(Schema):
    id: Id
    kind: RecordKind
    record_id: Id
    number: str | None = Field(description="The record's number; for `ledger`, its order's.")
    status: str = Field(description="The new status; for `ledger`, the entry type or `reversal`.")
    amount_fen: int | None
    is_read: bool
    created_at: datetime


class UnreadCountRead(Schema):
    count: int


class ReadMarker(Schema):
    through_id: Id = Field(description="The newest notification that the grower has seen.")


class AuthenticateFrame(Schema):
    type: Literal["authenticate"]
    token: str = Field(max_length=1000)


class ChangeFrame(Schema):
    type: Literal["change"] = "change"
    kind: RecordKind
    record_id: Id
    notification: NotificationRead | None = None


class LiveEvent(Schema):
    """The payload of a PostgreSQL notification. Without `change`, the user's access changed."""

    user_id: int
    change: ChangeFrame | None = None
