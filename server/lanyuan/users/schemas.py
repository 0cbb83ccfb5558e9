from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from lanyuan.core.fields import Id, Name, limit_text, normalize_text
from lanyuan.core.schemas import Schema
from lanyuan.users.models import Permission

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_account(account: str) -> str:
    return normalize_text(account).casefold()


AccountName = Annotated[str, limit_text(64), AfterValidator(normalize_account)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]


class UserRead(Schema):
    id: Id
    account: str
    display_name: str
    phone: str | None
    manager_name: str
    manager_phone: str
    permissions: list[Permission]


class StaffCreate(Schema):
    account: AccountName
    password: NewPassword
    display_name: Name


class StaffRead(Schema):
    id: Id
    account: str
    display_name: str
