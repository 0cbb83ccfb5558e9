from collections.abc import Collection

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.ledger.models import Account
from lanyuan.ledger.schemas import AccountAmounts
from lanyuan.orders.models import BALANCE_DUE_STATUSES, DEPOSIT_DUE_STATUSES, Order
from lanyuan.production.models import GROWING_STATUSES, ProductionOrder
from lanyuan.production.queries import IS_FROZEN
from lanyuan.summary.schemas import SummaryRead
from lanyuan.users.models import Permission, User

_USER_ID = bindparam("user_id", type_=User.id.type)
_COUNT_ORDERS = select(func.count()).where(Order.user_id == _USER_ID)
_SUMMARY = (
    select(
        _COUNT_ORDERS.where(
            Order.status.in_(DEPOSIT_DUE_STATUSES), Order.deposit_paid_fen < Order.deposit_fen
        ).label("deposit_due"),
        _COUNT_ORDERS.where(
            Order.status.in_(BALANCE_DUE_STATUSES), Order.paid_fen < Order.total_fen
        ).label("balance_due"),
        select(func.count())
        .join_from(ProductionOrder, Order)
        .where(
            ProductionOrder.user_id == _USER_ID,
            ProductionOrder.status.in_(GROWING_STATUSES),
            ~IS_FROZEN,
        )
        .label("growing"),
        func.coalesce(Account.balance_fen, 0).label("balance_fen"),
        func.coalesce(Account.escrow_fen, 0).label("escrow_fen"),
    )
    .outerjoin_from(User, Account)
    .where(User.id == _USER_ID)
)


async def read_summary(
    session: AsyncSession, *, user_id: int, permissions: Collection[str]
) -> SummaryRead:
    row = (await session.execute(_SUMMARY, {"user_id": user_id})).one()
    return SummaryRead(
        deposit_due_count=row.deposit_due if Permission.ORDERS in permissions else None,
        balance_due_count=row.balance_due if Permission.ORDERS in permissions else None,
        growing_count=row.growing if Permission.PRODUCTION in permissions else None,
        account=AccountAmounts.model_validate(row) if Permission.ACCOUNT in permissions else None,
    )
