from fastapi import APIRouter, Request

from lanyuan.auth import service
from lanyuan.auth.dependencies import SigningOutGrower, get_bearer_token, queue_password_check
from lanyuan.auth.models import Realm
from lanyuan.auth.schemas import Credentials, SessionRead, StaffSessionRead
from lanyuan.auth.sessions import get_session_id, revoke_session
from lanyuan.core.dependencies import Context, Transaction
from lanyuan.core.error_responses import declare_errors

router = APIRouter(tags=["auth"])
admin_router = APIRouter(tags=["auth"])


@router.post(
    "/auth/login", dependencies=[queue_password_check], responses=declare_errors(401, 403, 423, 429)
)
async def sign_in(credentials: Credentials, context: Context) -> SessionRead:
    """The fifth consecutive wrong password locks the account name for 15 minutes."""
    return await service.sign_in_grower(context, credentials=credentials)


@router.post("/auth/logout", status_code=204)
async def sign_out(grower: SigningOutGrower, session: Transaction) -> None:
    await revoke_session(session, session_id=grower.session_id)


@router.post(
    "/admin/login", dependencies=[queue_password_check], responses=declare_errors(401, 423, 429)
)
async def sign_in_staff(credentials: Credentials, context: Context) -> StaffSessionRead:
    return await service.sign_in_staff(context, credentials=credentials)


@admin_router.post("/logout", status_code=204)
async def sign_out_staff(request: Request, context: Context, session: Transaction) -> None:
    session_id = get_session_id(context, token=get_bearer_token(request), realm=Realm.STAFF)
    await revoke_session(session, session_id=session_id)
