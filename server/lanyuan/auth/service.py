from datetime import datetime

from sqlalchemy import Select, select

from lanyuan.auth.models import Realm
from lanyuan.auth.password_check import OwnerT, check_password
from lanyuan.auth.schemas import Credentials, SessionRead, StaffSessionRead
from lanyuan.auth.sessions import check_app_access, start_session
from lanyuan.core.context import AppContext
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import UnauthorizedError
from lanyuan.users.models import StaffAccount, User
from lanyuan.users.schemas import StaffRead, UserRead


async def _sign_in(
    context: AppContext, realm: Realm, credentials: Credentials, read_owner: Select[OwnerT]
) -> tuple[OwnerT, str, datetime]:
    async with check_password(
        context,
        realm=realm,
        account=credentials.account,
        password=credentials.password,
        read_owner=read_owner,
        error=UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "The account or password is wrong."),
    ) as (session, owner):
        if isinstance(owner, User):
            check_app_access(owner.app_access)
        return owner, *start_session(session, context=context, owner=owner)


async def sign_in_grower(context: AppContext, *, credentials: Credentials) -> SessionRead:
    read_user = select(User).filter_by(account=credentials.account, deleted_at=None)
    user, token, expires_at = await _sign_in(context, Realm.GROWER, credentials, read_user)
    return SessionRead(token=token, expires_at=expires_at, user=UserRead.model_validate(user))


async def sign_in_staff(context: AppContext, *, credentials: Credentials) -> StaffSessionRead:
    read_staff = select(StaffAccount).filter_by(account=credentials.account, is_active=True)
    staff, token, expires_at = await _sign_in(context, Realm.STAFF, credentials, read_staff)
    return StaffSessionRead(
        token=token, expires_at=expires_at, user=StaffRead.model_validate(staff)
    )
