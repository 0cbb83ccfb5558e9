"""A year of purchases. A purchase's age decides how far along its timeline it has come."""

from collections.abc import Awaitable, Callable, Sequence
from datetime import UTC, datetime, timedelta
from functools import partial
from random import Random
from typing import NamedTuple

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.purchase import Purchase
from lanyuan.addresses.models import Address
from lanyuan.core.audit import OPERATOR
from lanyuan.core.clock import BUSINESS_TIME_ZONE
from lanyuan.core.context import AppContext
from lanyuan.jobs.models import Job
from lanyuan.ledger.schemas import PrepaymentCreate, RefundCreate
from lanyuan.ledger.service import record_prepayment, record_refund
from lanyuan.notifications.models import Notification
from lanyuan.shop.models import Binding
from lanyuan.users.models import User

UNREAD_PERIOD = timedelta(days=3)

# Maps the days since submission to the step of that day.
Timeline = dict[int, Callable[[Purchase, datetime], Awaitable[None]]]

ORDERED: Timeline = {
    0: Purchase.submit_request,
    1: Purchase.review_request,
    3: Purchase.accept_request,
    5: Purchase.convert_request,
}
GROWING: Timeline = ORDERED | {
    9: Purchase.pay_deposit,
    10: Purchase.plan_production,
    16: Purchase.start_production,
}
DELIVERED: Timeline = GROWING | {
    80: Purchase.finish_production,
    86: Purchase.pay_balance,
    88: Purchase.ship_order,
    96: Purchase.settle_order,
}
TRANSFERRED: Timeline = DELIVERED | {
    40: Purchase.transfer_production,
    62: Purchase.transfer_production,
}
PREPAID: Timeline = DELIVERED | {9: Purchase.pay_deposit_from_account}
CORRECTED: Timeline = DELIVERED | {85: Purchase.reverse_wrong_payment}
ORDER_CANCELLED: Timeline = GROWING | {30: Purchase.cancel_order}
REQUEST_REJECTED: Timeline = {
    0: Purchase.submit_request,
    1: Purchase.review_request,
    2: Purchase.reject_request,
}
REQUEST_CANCELLED: Timeline = {0: Purchase.submit_request, 1: Purchase.cancel_request}

# The age in days, the timeline and the number of lines of each purchase.
PURCHASES_BY_ACCOUNT: dict[str, list[tuple[int, Timeline, int]]] = {
    "qingzhou": [
        (365, DELIVERED, 1),
        (318, PREPAID, 1),
        (262, TRANSFERRED, 1),
        (224, REQUEST_REJECTED, 1),
        (197, DELIVERED, 2),
        (151, DELIVERED, 1),
        (101, CORRECTED, 1),
        (92, DELIVERED, 1),
        (83, DELIVERED, 2),
        (70, TRANSFERRED, 2),
        (52, ORDER_CANCELLED, 1),
        (38, PREPAID, 2),
        (24, REQUEST_CANCELLED, 2),
        (12, DELIVERED, 2),
        (7, DELIVERED, 3),
        (4, DELIVERED, 2),
        (2, DELIVERED, 1),
        (1, DELIVERED, 3),
    ],
    "partial": [(30, DELIVERED, 1), (6, DELIVERED, 2)],
}


class Step(NamedTuple):
    days_ago: int
    run: Callable[[datetime], Awaitable[object]]


async def load_history(session: AsyncSession, context: AppContext) -> None:
    random = Random(1)
    user_ids = {user.account: user.id for user in await session.scalars(select(User))}
    steps = _plan_account_steps(session, user_ids["qingzhou"])
    for account, purchases in PURCHASES_BY_ACCOUNT.items():
        steps += await _plan_purchase_steps(session, user_ids[account], purchases, random)

    now = context.clock.now()
    opening_time = now.astimezone(BUSINESS_TIME_ZONE).replace(hour=9, minute=0, second=0)
    timed_steps = [
        (opening_time + timedelta(days=-step.days_ago, minutes=random.randrange(8 * 60)), step)
        for step in steps
        if step.days_ago > 0
    ]
    for time, step in sorted(timed_steps, key=lambda timed_step: timed_step[0]):
        await step.run(time.astimezone(UTC))

    # The worker would otherwise mail the manager about a year of old requests.
    await session.execute(delete(Job))
    is_old = Notification.created_at < now - UNREAD_PERIOD
    await session.execute(update(Notification).where(is_old).values(is_read=True))


def _plan_account_steps(session: AsyncSession, user_id: int) -> list[Step]:
    prepayment = PrepaymentCreate(amount_fen=6_000_000, note="Bank transfer 银行转账")
    refund = RefundCreate(amount_fen=120_000, note="Paid to your bank account 已退至银行账户")

    async def add_prepayment(now: datetime) -> None:
        await record_prepayment(session, user_id=user_id, data=prepayment, actor=OPERATOR, now=now)

    async def add_payout(now: datetime) -> None:
        await record_refund(session, user_id=user_id, data=refund, actor=OPERATOR, now=now)

    return [Step(330, add_prepayment), Step(7, add_payout)]


async def _plan_purchase_steps(
    session: AsyncSession,
    user_id: int,
    purchases: Sequence[tuple[int, Timeline, int]],
    random: Random,
) -> list[Step]:
    address_ids = select(Address.id).filter_by(user_id=user_id, is_default=True)
    address_id = (await session.scalars(address_ids)).one()
    quoted_bindings = select(Binding).where(Binding.user_id == user_id, Binding.price_fen > 0)
    bindings = list(await session.scalars(quoted_bindings.order_by(Binding.spec_id)))
    steps = []
    for age_days, timeline, line_count in purchases:
        lines = [
            (binding, random.randrange(600, 2400, 200))
            for binding in random.sample(bindings, line_count)
        ]
        purchase = Purchase(session, user_id, address_id, lines)
        steps += [Step(age_days - day, partial(run, purchase)) for day, run in timeline.items()]
    return steps
