from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.auth.lockout import clear_sign_in_failures
from lanyuan.auth.models import Realm
from lanyuan.auth.password_check import check_password
from lanyuan.auth.sessions import Grower, revoke_user_sessions
from lanyuan.core.context import AppContext
from lanyuan.core.error_codes import ErrorCode, FieldCode
from lanyuan.core.errors import InvalidFieldsError
from lanyuan.recovery.codes import redeem_code
from lanyuan.recovery.schemas import PasswordChange, PasswordReset, PhoneProof
from lanyuan.users.models import User


class InvalidResetCodeError(InvalidFieldsError):
    """One error for every cause, so that it does not reveal whether the phone is registered."""

    def __init__(self) -> None:
        super().__init__({"code": FieldCode.INVALID_CODE}, "code is wrong, expired or used up.")
        self.body.code = ErrorCode.INVALID_RESET_CODE


@asynccontextmanager
async def _authorize_by_code(
    context: AppContext, proof: PhoneProof
) -> AsyncIterator[tuple[AsyncSession, User]]:
    """Yield the transaction that uses up the code. A wrong guess is committed, then raised."""
    async with context.database.transaction() as session:
        if user := await redeem_code(session, context=context, proof=proof):
            yield session, user
            return
    raise InvalidResetCodeError


def authorize_by_password(
    context: AppContext, *, grower: Grower, password: str, field: str, is_exclusive: bool = False
) -> AbstractAsyncContextManager[tuple[AsyncSession, User]]:
    """`check_password` for a signed-in grower. A wrong password is reported for `field`."""
    return check_password(
        context,
        realm=Realm.GROWER,
        account=grower.account,
        password=password,
        read_owner=select(User).filter_by(id=grower.id),
        error=InvalidFieldsError({field: FieldCode.WRONG_PASSWORD}, f"{field} is wrong."),
        is_exclusive=is_exclusive,
    )


async def recover_account(context: AppContext, *, proof: PhoneProof) -> str:
    async with _authorize_by_code(context, proof) as (_session, user):
        return user.account


async def reset_password(context: AppContext, *, reset: PasswordReset) -> str:
    """Set the password, end every session, lift the sign-in lock and return the account name."""
    async with _authorize_by_code(context, reset) as (session, user):
        # Hashing after the check keeps wrong guesses cheap.
        user.password_hash = await context.passwords.hash_password(reset.new_password)
        await revoke_user_sessions(session, user_id=user.id)
        await clear_sign_in_failures(session, account=user.account)
        return user.account


async def change_password(context: AppContext, *, grower: Grower, change: PasswordChange) -> None:
    """Set the password and end the grower's other sessions."""
    async with authorize_by_password(
        context, grower=grower, password=change.current_password, field="currentPassword"
    ) as (session, user):
        user.password_hash = await context.passwords.hash_password(change.new_password)
        await revoke_user_sessions(session, user_id=user.id, except_session_id=grower.session_id)
