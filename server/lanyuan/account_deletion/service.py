from datetime import datetime
from uuid import uuid4

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.account_deletion.schemas import DeletionBlockersRead
from lanyuan.addresses.models import Address
from lanyuan.applications.models import FranchiseApplication
from lanyuan.applications.service import erase_applications
from lanyuan.auth.sessions import Grower, revoke_user_sessions
from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.context import AppContext
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import ConflictError
from lanyuan.core.idempotency import IdempotencyRecord, build_user_scope
from lanyuan.ledger.models import Account
from lanyuan.notifications.models import Notification
from lanyuan.orders.models import OPEN_ORDER_STATUSES, Order
from lanyuan.purchase_requests.models import REQUEST_STATES, PurchaseRequest, StoredAddress
from lanyuan.recovery.models import ResetCode
from lanyuan.recovery.service import authorize_by_password
from lanyuan.shop.models import Binding
from lanyuan.users.models import User

_OPEN_REQUEST_STATUSES = tuple(REQUEST_STATES.transitions)
_ERASED_ADDRESS = StoredAddress(contact="", phone="", region="", detail="")


async def get_blockers(session: AsyncSession, *, user_id: int) -> DeletionBlockersRead:
    open_requests = select(func.count()).where(
        PurchaseRequest.user_id == user_id, PurchaseRequest.status.in_(_OPEN_REQUEST_STATUSES)
    )
    open_orders = select(func.count()).where(
        Order.user_id == user_id, Order.status.in_(OPEN_ORDER_STATUSES)
    )
    statement = select(
        open_requests.label("open_request_count"),
        open_orders.label("open_order_count"),
        exists().where(Account.user_id == user_id, Account.balance_fen != 0).label("has_funds"),
    )
    return DeletionBlockersRead.model_validate((await session.execute(statement)).one())


async def delete_account(context: AppContext, *, grower: Grower, password: str) -> None:
    """Erase personal data. Requests, orders and the ledger stay, under an anonymous user row."""
    authorization = authorize_by_password(
        context, grower=grower, password=password, field="password", is_exclusive=True
    )
    async with authorization as (session, user):
        blockers = await get_blockers(session, user_id=user.id)
        if blockers.open_request_count or blockers.open_order_count or blockers.has_funds:
            raise ConflictError(
                ErrorCode.DELETION_BLOCKED, "The account has open requests, open orders or funds."
            )
        await _erase_related_rows(session, user)
        now = context.clock.now()
        _anonymize_user(user, now)
        await record_audit(
            session, actor=Actor(name="grower"), action="grower.delete", subject_id=user.id, now=now
        )


async def _erase_related_rows(session: AsyncSession, user: User) -> None:
    await revoke_user_sessions(session, user_id=user.id)
    for model in (Address, Binding, Notification):
        await session.execute(delete(model).filter_by(user_id=user.id))
    await session.execute(delete(IdempotencyRecord).filter_by(scope=build_user_scope(user.id)))
    await session.execute(delete(ResetCode).filter_by(phone=user.phone))
    await erase_applications(session, FranchiseApplication.phone == user.phone)
    await session.execute(
        update(PurchaseRequest).filter_by(user_id=user.id).values(address=_ERASED_ADDRESS, note="")
    )


def _anonymize_user(user: User, now: datetime) -> None:
    user.account = f"deleted-{uuid4().hex}"
    user.display_name = ""
    user.phone = None
    user.password_hash = None
    user.permissions = []
    user.app_access = False
    user.deleted_at = now
