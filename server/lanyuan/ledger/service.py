"""The money writes that staff make. Each returns the entry that it appended."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.admin.inputs import ReasonInput
from lanyuan.core.audit import Actor
from lanyuan.core.error_codes import ErrorCode, FieldCode
from lanyuan.core.errors import ConflictError, InvalidFieldsError, NotFoundError
from lanyuan.growers.service import lock_grower
from lanyuan.ledger import movements
from lanyuan.ledger.models import LedgerEntry, StoredShare
from lanyuan.ledger.movements import EntryType, Movement
from lanyuan.ledger.posting import post_entry
from lanyuan.ledger.schemas import (
    PaymentCreate,
    PrepaymentCreate,
    RefundCreate,
    SettlementCreate,
)
from lanyuan.orders import service as orders
from lanyuan.orders.models import OPEN_ORDER_STATUSES, ORDER_STATES, Order, OrderStatus


async def record_prepayment(
    session: AsyncSession, *, user_id: int, data: PrepaymentCreate, actor: Actor, now: datetime
) -> LedgerEntry:
    movement = movements.plan_prepayment(data.amount_fen)
    return await post_entry(
        session, user_id=user_id, movement=movement, note=data.note, actor=actor, now=now
    )


async def record_refund(
    session: AsyncSession, *, user_id: int, data: RefundCreate, actor: Actor, now: datetime
) -> LedgerEntry:
    movement = movements.plan_payout(data.amount_fen)
    return await post_entry(
        session, user_id=user_id, movement=movement, note=data.note, actor=actor, now=now
    )


async def record_payment(
    session: AsyncSession, *, order_id: int, data: PaymentCreate, actor: Actor, now: datetime
) -> LedgerEntry:
    order = await orders.lock_order(session, order_id=order_id)
    orders.check_open(order)
    movement = movements.plan_payment(data.type, data.amount_fen, data.source)
    _apply_payment(order, movement)
    entry = await post_entry(
        session,
        user_id=order.user_id,
        order=order,
        movement=movement,
        note=data.note,
        actor=actor,
        now=now,
    )
    await orders.start_if_deposit_paid(session, order=order, actor=actor, now=now)
    return entry


async def settle_order(
    session: AsyncSession, *, order_id: int, data: SettlementCreate, actor: Actor, now: datetime
) -> LedgerEntry:
    order = await orders.lock_order(session, order_id=order_id)
    ORDER_STATES.check_transition(order.status, OrderStatus.SETTLED)
    if order.paid_fen < order.total_fen:
        raise ConflictError(
            ErrorCode.PAYMENT_REQUIRED,
            f"Order {order.number} has {order.total_fen - order.paid_fen} fen unpaid.",
        )
    shared_fen = sum(share.amount_fen for share in data.shares)
    if shared_fen != order.total_fen:
        raise InvalidFieldsError(
            {"shares": FieldCode.SUM_MISMATCH},
            f"shares sum to {shared_fen} fen, but the order total is {order.total_fen} fen.",
        )
    await orders.set_status(
        session, order=order, status=OrderStatus.SETTLED, note=data.note, actor=actor, now=now
    )
    return await post_entry(
        session,
        user_id=order.user_id,
        order=order,
        movement=movements.plan_settlement(order.total_fen),
        shares=[
            StoredShare(party=share.party, name=share.name, amount_fen=share.amount_fen)
            for share in data.shares
        ],
        note=data.note,
        actor=actor,
        now=now,
    )


async def reverse_entry(
    session: AsyncSession, *, entry_id: int, data: ReasonInput, actor: Actor, now: datetime
) -> LedgerEntry:
    """Append the opposite of an entry. A reversed settlement returns its order to shipped."""
    entry = await session.get(LedgerEntry, entry_id)
    if entry is None:
        raise NotFoundError("Ledger entry", entry_id)
    order = None
    if entry.order_id is not None:
        order = await orders.lock_order(session, order_id=entry.order_id)
    await lock_grower(session, user_id=entry.user_id)
    await _check_reversible(session, entry=entry)

    movement = movements.plan_reversal(
        Movement(entry.type, entry.amount_fen, entry.escrow_delta_fen)
    )
    if order is not None:
        await _reverse_on_order(
            session, order=order, movement=movement, note=data.note, actor=actor, now=now
        )
    return await post_entry(
        session,
        user_id=entry.user_id,
        order=order,
        movement=movement,
        shares=[{**share, "amount_fen": -share["amount_fen"]} for share in entry.shares],
        reverses_entry_id=entry.id,
        note=data.note,
        actor=actor,
        now=now,
    )


def _apply_payment(order: Order, movement: Movement) -> None:
    is_deposit = movement.type is EntryType.DEPOSIT
    unpaid_fen = (
        order.deposit_fen - order.deposit_paid_fen
        if is_deposit
        else order.balance_fen - order.balance_paid_fen
    )
    if movement.escrow_delta_fen > unpaid_fen:
        raise ConflictError(
            ErrorCode.OVERPAYMENT,
            f"amountFen is {movement.escrow_delta_fen}, but only {unpaid_fen} fen of the "
            f"{movement.type} of order {order.number} is unpaid.",
        )
    if is_deposit:
        order.deposit_paid_fen += movement.escrow_delta_fen
    else:
        order.balance_paid_fen += movement.escrow_delta_fen


async def _check_reversible(session: AsyncSession, *, entry: LedgerEntry) -> None:
    if entry.reverses_entry_id is not None:
        raise ConflictError(
            ErrorCode.ALREADY_REVERSED,
            f"Ledger entry {entry.id} is itself a reversal; record the original again instead.",
        )
    reversal_id = await session.scalar(select(LedgerEntry.id).filter_by(reverses_entry_id=entry.id))
    if reversal_id is not None:
        raise ConflictError(
            ErrorCode.ALREADY_REVERSED,
            f"Ledger entry {entry.id} was reversed by entry {reversal_id}.",
        )


async def _reverse_on_order(
    session: AsyncSession,
    *,
    order: Order,
    movement: Movement,
    note: str,
    actor: Actor,
    now: datetime,
) -> None:
    if movement.type is EntryType.SETTLEMENT:
        # This undoes a transition, so ORDER_STATES does not list it.
        await orders.set_status(
            session, order=order, status=OrderStatus.SHIPPED, note=note, actor=actor, now=now
        )
    elif movement.type is EntryType.REFUND:
        raise ConflictError(
            ErrorCode.ORDER_CLOSED, f"Order {order.number} is cancelled and cannot hold escrow."
        )
    elif order.status not in OPEN_ORDER_STATUSES:
        raise ConflictError(
            ErrorCode.INSUFFICIENT_ESCROW,
            f"Order {order.number} is {order.status} and holds no escrow to reverse.",
        )
    else:
        _apply_payment(order, movement)
