import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from lanyuan.core.error_codes import FieldCode
from lanyuan.core.fields import Id, Name, build_field_error, limit_text, normalize_text
from lanyuan.core.schemas import Schema
from lanyuan.users.models import Permission

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_account(account: str) -> str:
    """Also drops the invisible format characters that a name pasted from a chat can carry."""
    visible_text = "".join(char for char in account if unicodedata.category(char) != "Cf")
    return normalize_text(visible_text).casefold()


def _parse_account(text: str) -> str:
    if account := normalize_account(text):
        return account
    raise build_field_error(FieldCode.REQUIRED, "Expected a visible character")


AccountName = Annotated[str, limit_text(64), AfterValidator(_parse_account)]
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


class StaffPasswordUpdate(Schema):
    account: AccountName
    password: NewPassword


class StaffCreate(StaffPasswordUpdate):
    display_name: Name


class StaffRead(Schema):
    id: Id
    account: str
    display_name: str
