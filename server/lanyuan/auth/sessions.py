from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.auth.models import AuthSession, Realm
from lanyuan.core.audit import Actor
from lanyuan.core.context import AppContext
from lanyuan.core.database import AnySelect
from lanyuan.core.direct_reads import fetch_rows
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import ForbiddenError, UnauthorizedError
from lanyuan.users.models import StaffAccount, User

SESSION_DURATION = timedelta(days=7)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True, slots=True)
class Grower:
    """A signed-in grower, as the database describes them at the time of the request."""

    id: int
    account: str
    display_name: str
    phone: str | None
    manager_name: str
    manager_phone: str
    manager_email: str | None
    permissions: list[str]
    app_access: bool
    session_id: UUID
    session_expires_at: datetime


@dataclass(frozen=True, slots=True)
class _TokenClaims:
    session_id: UUID
    owner_id: int


_IS_VALID_SESSION = (AuthSession.id == bindparam("session_id")) & (
    AuthSession.expires_at > bindparam("now")
)
_READ_GROWER = (
    select(
        User.id,
        User.account,
        User.display_name,
        User.phone,
        User.manager_name,
        User.manager_phone,
        User.manager_email,
        User.permissions,
        User.app_access,
        AuthSession.id.label("session_id"),
        AuthSession.expires_at.label("session_expires_at"),
    )
    .join_from(AuthSession, User)
    .where(_IS_VALID_SESSION, User.deleted_at.is_(None))
)
_READ_DELETED_USER = select(User.id).where(
    User.id == bindparam("user_id"), User.deleted_at.is_not(None)
)
_READ_STAFF = (
    select(StaffAccount.account.label("name"), StaffAccount.id.label("staff_id"))
    .join_from(AuthSession, StaffAccount)
    .where(_IS_VALID_SESSION, StaffAccount.is_active)
)


def _build_token_error() -> UnauthorizedError:
    return UnauthorizedError(
        ErrorCode.UNAUTHENTICATED, "The bearer token is missing, invalid, expired or revoked."
    )


@lru_cache(maxsize=4096)
def _verify_token(token: str, realm: Realm, secret_key: str) -> _TokenClaims:
    key = jwt.Key.load(secret_key, TOKEN_ALGORITHM)
    try:
        # Expiry is checked against the session row, with the injected clock.
        claims = jwt.decode(
            token, key, [TOKEN_ALGORITHM], {"verify_exp": False}, audience=realm.value
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise _build_token_error() from error
    return _TokenClaims(session_id=UUID(claims["jti"]), owner_id=int(claims["sub"]))


def _get_claims(context: AppContext, token: str, realm: Realm) -> _TokenClaims:
    return _verify_token(token, realm, context.settings.secret_key.get_secret_value())


def get_session_id(context: AppContext, *, token: str, realm: Realm) -> UUID:
    return _get_claims(context, token, realm).session_id


def start_session(
    session: AsyncSession, *, context: AppContext, owner: User | StaffAccount
) -> tuple[str, datetime]:
    """Return a new token for `owner` and its expiry."""
    expires_at = context.clock.now() + SESSION_DURATION
    auth_session = AuthSession(id=uuid4(), expires_at=expires_at)
    if isinstance(owner, User):
        realm, auth_session.user_id = Realm.GROWER, owner.id
    else:
        realm, auth_session.staff_id = Realm.STAFF, owner.id
    session.add(auth_session)
    claims = {
        "jti": auth_session.id.hex,
        "sub": str(owner.id),
        "aud": realm.value,
        "exp": expires_at,
    }
    key = jwt.Key.load(context.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
    return jwt.encode(claims, key, TOKEN_ALGORITHM), expires_at


def check_app_access(app_access: bool) -> None:
    if not app_access:
        raise ForbiddenError(ErrorCode.APP_ACCESS_DISABLED, "App access is off for this account.")


async def _read_owner(
    context: AppContext, token: str, realm: Realm, statement: AnySelect
) -> dict[str, Any]:
    claims = _get_claims(context, token, realm)
    parameters = {"session_id": claims.session_id, "now": context.clock.now()}
    if rows := await fetch_rows(context.database, statement, parameters):
        return rows[0]
    # This code tells each phone of a deleted account to erase what it holds for it.
    if realm is Realm.GROWER and await fetch_rows(
        context.database, _READ_DELETED_USER, {"user_id": claims.owner_id}
    ):
        raise UnauthorizedError(ErrorCode.ACCOUNT_DELETED, "The token's account was deleted.")
    raise _build_token_error()


async def read_grower(context: AppContext, *, token: str) -> Grower:
    """Return the owner of a valid token, even if app access is off."""
    return Grower(**await _read_owner(context, token, Realm.GROWER, _READ_GROWER))


async def authenticate_grower(context: AppContext, *, token: str) -> Grower:
    grower = await read_grower(context, token=token)
    check_app_access(grower.app_access)
    return grower


async def authenticate_staff(context: AppContext, *, token: str) -> Actor:
    return Actor(**await _read_owner(context, token, Realm.STAFF, _READ_STAFF))


async def revoke_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(AuthSession).filter_by(id=session_id))


async def revoke_user_sessions(
    session: AsyncSession, *, user_id: int, except_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user_id, AuthSession.id != except_session_id
        )
    )


async def revoke_staff_sessions(session: AsyncSession, *, staff_id: int) -> None:
    await session.execute(delete(AuthSession).filter_by(staff_id=staff_id))
