from datetime import datetime

from lanyuan.core.schemas import Schema
from lanyuan.users.schemas import AccountName, Password, StaffRead, UserRead


class Credentials(Schema):
    account: AccountName
    password: Password


class SessionRead(Schema):
    token: str
    expires_at: datetime
    user: UserRead


class StaffSessionRead(Schema):
    token: str
    expires_at: datetime
    user: StaffRead
