from datetime import datetime
from math import ceil
from typing import Annotated

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from lanyuan.admin.inputs import StaffInput
from lanyuan.catalogue.models import Size, Stage
from lanyuan.core.error_codes import FieldCode
from lanyuan.core.fields import (
    MAX_QUANTITY,
    Email,
    Id,
    Month,
    Name,
    Phone,
    Quantity,
    SearchText,
    UnitPriceFen,
    build_field_error,
    limit_text,
)
from lanyuan.core.pagination import PageQuery
from lanyuan.core.schemas import Schema
from lanyuan.users.models import Permission
from lanyuan.users.schemas import AccountName, NewPassword, UserRead

MAX_BINDING_MONTHS = 36
# Leaves room for repeats.
MAX_PERMISSION_ITEMS = 20


def _sort_permissions(permissions: list[Permission]) -> list[Permission]:
    return [permission for permission in Permission if permission in permissions]


def _sort_months(months: list[str]) -> list[str]:
    return sorted(set(months))


Permissions = Annotated[
    list[Permission], Field(max_length=MAX_PERMISSION_ITEMS), AfterValidator(_sort_permissions)
]
Months = Annotated[list[Month], Field(max_length=MAX_BINDING_MONTHS), AfterValidator(_sort_months)]
# Free text, because a manager's number may be a landline with an extension.
ManagerPhone = Annotated[str, limit_text(32)]


class GrowerCreate(StaffInput):
    account: AccountName
    password: NewPassword | None = Field(
        default=None, description="Without one, the grower sets it through an SMS reset."
    )
    display_name: Name
    phone: Phone
    manager_name: Name
    manager_phone: ManagerPhone
    manager_email: Email | None = None
    permissions: Permissions
    app_access: bool = True


class GrowerUpdate(StaffInput):
    """An omitted or null member keeps its value, except that null clears `managerEmail`."""

    password: NewPassword | None = Field(default=None, description="Ends the grower's sessions.")
    display_name: Name | None = None
    phone: Phone | None = None
    manager_name: Name | None = None
    manager_phone: ManagerPhone | None = None
    manager_email: Email | None = None
    permissions: Permissions | None = None
    app_access: bool | None = None


class GrowerRead(UserRead):
    manager_email: str | None
    app_access: bool
    created_at: datetime
    deleted_at: datetime | None


class GrowerQuery(PageQuery):
    search: SearchText = Field(default="", description="Part of an account, name or phone.")


class BindingTerms(StaffInput):
    price_fen: UnitPriceFen | None = Field(description='Null shows as "No quote".')
    months: Months
    min_qty: Quantity = 1
    qty_multiple: Quantity = 1

    @field_validator("qty_multiple")
    @classmethod
    def check_orderable(cls, qty_multiple: int, info: ValidationInfo) -> int:
        smallest_qty = ceil(info.data.get("min_qty", 1) / qty_multiple) * qty_multiple
        if smallest_qty > MAX_QUANTITY:
            raise build_field_error(
                FieldCode.TOO_LARGE,
                f"No multiple of {qty_multiple} lies between minQty and {MAX_QUANTITY}",
            )
        return qty_multiple


class BindingWrite(BindingTerms):
    user_id: Id
    spec_id: Id


class BindingRead(Schema):
    user_id: Id
    spec_id: Id
    variety_id: Id
    variety_name: str
    size: Size
    stage: Stage
    price_fen: int | None
    months: list[str]
    min_qty: int
    qty_multiple: int
