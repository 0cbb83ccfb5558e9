from lanyuan.core.schemas import Schema
from lanyuan.users.schemas import Password


class DeletionBlockersRead(Schema):
    """It holds no amount, because a grower may lack the permission to see one."""

    open_request_count: int
    open_order_count: int
    has_funds: bool


class DeletionCreate(Schema):
    password: Password
