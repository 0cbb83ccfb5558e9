"""The only code that writes entries, accounts and month totals."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.clock import get_month
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import ConflictError
from lanyuan.growers.service import lock_grower
from lanyuan.ledger.models import Account, LedgerEntry, MonthTotal, StoredShare
from lanyuan.ledger.movements import Movement
from lanyuan.notifications.models import RecordKind
from lanyuan.notifications.service import notify_grower
from lanyuan.orders.models import Order

_INSERT_MONTH_TOTAL = insert(MonthTotal)
_ADD_TO_MONTH_TOTAL = _INSERT_MONTH_TOTAL.on_conflict_do_update(
    index_elements=[MonthTotal.user_id, MonthTotal.month, MonthTotal.type],
    set_={
        "in_fen": MonthTotal.in_fen + _INSERT_MONTH_TOTAL.excluded.in_fen,
        "out_fen": MonthTotal.out_fen + _INSERT_MONTH_TOTAL.excluded.out_fen,
    },
)


async def post_entry(
    session: AsyncSession,
    *,
    user_id: int,
    movement: Movement,
    note: str,
    actor: Actor,
    now: datetime,
    order: Order | None = None,
    shares: Sequence[StoredShare] = (),
    reverses_entry_id: int | None = None,
) -> LedgerEntry:
    """Append an entry and apply it to the account.

    The caller has locked `order` and updates its paid amounts. Locks are always taken in the
    sequence request, order, grower.
    """
    await _apply_to_account(session, user_id=user_id, movement=movement)
    entry = LedgerEntry(
        user_id=user_id,
        order_id=order.id if order else None,
        type=movement.type,
        amount_fen=movement.amount_fen,
        escrow_delta_fen=movement.escrow_delta_fen,
        shares=list(shares),
        reverses_entry_id=reverses_entry_id,
        at=now,
        note=note,
    )
    session.add(entry)
    await session.flush()
    await _add_to_month_total(session, entry=entry)

    event = movement.type.value if reverses_entry_id is None else "reversal"
    await record_audit(
        session,
        actor=actor,
        action=f"ledger.{event}",
        subject_id=entry.id,
        changes={
            "userId": str(user_id),
            "orderId": str(order.id) if order else None,
            "amountFen": movement.amount_fen,
            "escrowDeltaFen": movement.escrow_delta_fen,
        },
        now=now,
    )
    await notify_grower(
        session,
        user_id=user_id,
        kind=RecordKind.LEDGER,
        record_id=entry.id,
        number=order.number if order else None,
        status=event,
        amount_fen=abs(movement.amount_fen or movement.escrow_delta_fen),
        now=now,
    )
    return entry


async def _apply_to_account(session: AsyncSession, *, user_id: int, movement: Movement) -> None:
    # The grower's row is the lock: it exists before the first entry, and deletion takes it too.
    await lock_grower(session, user_id=user_id)
    account = await session.get(Account, user_id, populate_existing=True)
    account = account or Account(user_id=user_id, balance_fen=0, escrow_fen=0)
    available_fen = account.balance_fen - account.escrow_fen
    if available_fen + movement.available_delta_fen < 0:
        raise ConflictError(
            ErrorCode.INSUFFICIENT_FUNDS,
            f"The entry takes {-movement.available_delta_fen} fen, "
            f"but the available amount is {available_fen} fen.",
        )
    account.balance_fen += movement.amount_fen
    account.escrow_fen += movement.escrow_delta_fen
    session.add(account)


async def _add_to_month_total(session: AsyncSession, *, entry: LedgerEntry) -> None:
    connection = await session.connection()
    await connection.execute(
        _ADD_TO_MONTH_TOTAL,
        {
            "user_id": entry.user_id,
            "month": get_month(entry.at),
            "type": entry.type,
            "in_fen": max(entry.amount_fen, 0),
            "out_fen": max(-entry.amount_fen, 0),
        },
    )
