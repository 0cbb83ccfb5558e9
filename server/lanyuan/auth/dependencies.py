from typing import Annotated

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param

from lanyuan.auth.sessions import Grower, authenticate_grower, authenticate_staff
from lanyuan.core.audit import Actor
from lanyuan.core.dependencies import get_context
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import ForbiddenError
from lanyuan.users.models import Permission


def get_bearer_token(request: Request) -> str:
    scheme, token = get_authorization_scheme_param(request.headers.get("authorization"))
    return token if scheme.lower() == "bearer" else ""


class GrowerAuthentication(SecurityBase):
    model = HTTPBearer(description="The token from `POST /auth/login`.")
    scheme_name = "growerToken"

    def __init__(self, permission: Permission | None = None) -> None:
        self.permission = permission

    async def __call__(self, request: Request) -> Grower:
        context = await get_context(request)
        grower = await authenticate_grower(context, token=get_bearer_token(request))
        if self.permission is not None and self.permission not in grower.permissions:
            raise ForbiddenError(
                ErrorCode.PERMISSION_DENIED, f"The account lacks the {self.permission} permission."
            )
        return grower


class StaffAuthentication(SecurityBase):
    model = HTTPBearer(description="The token from `POST /admin/login`.")
    scheme_name = "staffToken"

    async def __call__(self, request: Request) -> Actor:
        return await authenticate_staff(await get_context(request), token=get_bearer_token(request))


require_staff = Depends(StaffAuthentication())

CurrentStaff = Annotated[Actor, require_staff]
CurrentGrower = Annotated[Grower, Depends(GrowerAuthentication())]
ShopGrower = Annotated[Grower, Depends(GrowerAuthentication(Permission.SHOP))]
OrdersGrower = Annotated[Grower, Depends(GrowerAuthentication(Permission.ORDERS))]
ProductionGrower = Annotated[Grower, Depends(GrowerAuthentication(Permission.PRODUCTION))]
AccountGrower = Annotated[Grower, Depends(GrowerAuthentication(Permission.ACCOUNT))]
LedgerGrower = Annotated[Grower, Depends(GrowerAuthentication(Permission.LEDGER))]
