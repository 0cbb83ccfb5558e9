from fastapi import APIRouter

from lanyuan.auth.dependencies import CurrentGrower, queue_password_check
from lanyuan.core.dependencies import ClientAddress, Context, Transaction
from lanyuan.core.error_responses import declare_errors
from lanyuan.recovery import codes, service
from lanyuan.recovery.schemas import (
    PasswordChange,
    PasswordReset,
    PhoneProof,
    RecoveredAccountRead,
    ResetCodeCreate,
    ResetCodeRead,
)

router = APIRouter(tags=["recovery"])


@router.post("/auth/reset-code", responses=declare_errors(429))
async def request_reset_code(
    body: ResetCodeCreate, client_address: ClientAddress, context: Context, session: Transaction
) -> ResetCodeRead:
    """Sends a code by SMS if an account has the phone. The response is the same if none has."""
    resend_at = await codes.request_code(
        session, context=context, phone=body.phone, client_address=client_address
    )
    return ResetCodeRead(resend_at=resend_at)


@router.post("/auth/reset")
async def reset_password(reset: PasswordReset, context: Context) -> RecoveredAccountRead:
    """Ends every session of the account and lifts its sign-in lock."""
    return RecoveredAccountRead(account=await service.reset_password(context, reset=reset))


@router.post("/auth/recover")
async def recover_account(proof: PhoneProof, context: Context) -> RecoveredAccountRead:
    """Returns the account name of a phone, and uses up the code."""
    return RecoveredAccountRead(account=await service.recover_account(context, proof=proof))


@router.post(
    "/me/password",
    dependencies=[queue_password_check],
    status_code=204,
    responses=declare_errors(423, 429),
)
async def change_password(change: PasswordChange, grower: CurrentGrower, context: Context) -> None:
    """Ends the account's other sessions."""
    await service.change_password(context, grower=grower, change=change)
