from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param

from lanyuan.auth.sessions import Grower, authenticate_grower, authenticate_staff, read_grower
from lanyuan.core.audit import Actor
from lanyuan.core.dependencies import ClientAddress, Now, get_context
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


class SignOutAuthentication(GrowerAuthentication):
    """Ignores app access, so that a signed-out token cannot work again when access returns."""

    async def __call__(self, request: Request) -> Grower:
        return await read_grower(await get_context(request), token=get_bearer_token(request))


class StaffAuthentication(SecurityBase):
    model = HTTPBearer(description="The token from `POST /admin/login`.")
    scheme_name = "staffToken"

    async def __call__(self, request: Request) -> Actor:
        return await authenticate_staff(await get_context(request), token=get_bearer_token(request))


async def _wait_in_client_queue(
    request: Request, client_address: ClientAddress, now: Now
) -> AsyncIterator[None]:
    async with request.app.state.client_queues.admit_call(client_address, now):
        yield


queue_password_check = Depends(_wait_in_client_queue, scope="function")
require_staff = Depends(StaffAuthentication())

CurrentStaff = Annotated[Actor, require_staff]
CurrentGrower = Annotated[Grower, Depends(GrowerAuthentication())]
SigningOutGrower = Annotated[Grower, Depends(SignOutAuthentication())]
ShopGrower = Annotated[Grower, Depends(GrowerAuthentication(Permission.SHOP))]
OrdersGrower = Annotated[Grower, Depends(GrowerAuthentication(Permission.ORDERS))]
ProductionGrower = Annotated[Grower, Depends(GrowerAuthentication(Permission.PRODUCTION))]
AccountGrower = Annotated[Grower, Depends(GrowerAuthentication(Permission.ACCOUNT))]
LedgerGrower = Annotated[Grower, Depends(GrowerAuthentication(Permission.LEDGER))]
