from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.admin.inputs import NoteInput
from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.error_codes import ErrorCode, FieldCode
from lanyuan.core.errors import ConflictError, InvalidFieldsError, NotFoundError
from lanyuan.core.history import build_event
from lanyuan.ledger.movements import plan_escrow_release
from lanyuan.ledger.posting import post_entry
from lanyuan.notifications.models import RecordKind
from lanyuan.notifications.service import notify_grower, publish_change
from lanyuan.orders.models import OPEN_ORDER_STATUSES, ORDER_STATES, Order, OrderStatus
from lanyuan.orders.schemas import OrderTerms
from lanyuan.purchase_requests.models import REQUEST_STATES, RequestStatus
from lanyuan.purchase_requests.service import OrderReference, lock_request, transition_request


async def lock_order(session: AsyncSession, *, order_id: int) -> Order:
    """This lock also covers the order's production orders and its escrow."""
    order = await session.get(
        Order, order_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if order is None:
        raise NotFoundError("Order", order_id)
    return order


def check_open(order: Order) -> None:
    if order.status not in OPEN_ORDER_STATUSES:
        raise ConflictError(ErrorCode.ORDER_CLOSED, f"Order {order.number} is {order.status}.")


async def convert_request(
    session: AsyncSession, *, request_id: int, terms: OrderTerms, actor: Actor, now: datetime
) -> Order:
    request = await lock_request(session, request_id=request_id)
    REQUEST_STATES.check_transition(request.status, RequestStatus.CONVERTED)
    order = Order(
        user_id=request.user_id,
        request_id=request.id,
        status=OrderStatus.AWAITING_DEPOSIT,
        deposit_fen=terms.deposit_fen,
        balance_fen=_compute_balance(terms, total_fen=request.total_fen),
        history=[build_event(OrderStatus.AWAITING_DEPOSIT, note=terms.note, now=now)],
        created_at=now,
    )
    session.add(order)
    await session.flush()
    await transition_request(
        session,
        request_id=request.id,
        target=RequestStatus.CONVERTED,
        note=terms.note,
        order=OrderReference(order.id, order.number),
        actor=actor,
        now=now,
    )
    await _audit_terms(session, "order.create", order, note=terms.note, actor=actor, now=now)
    await _notify_status(session, order=order, now=now)
    await start_if_deposit_paid(session, order=order, actor=actor, now=now)
    return order


async def set_terms(
    session: AsyncSession, *, order_id: int, terms: OrderTerms, actor: Actor, now: datetime
) -> Order:
    order = await lock_order(session, order_id=order_id)
    check_open(order)
    balance_fen = _compute_balance(terms, total_fen=order.total_fen)
    if terms.deposit_fen < order.deposit_paid_fen or balance_fen < order.balance_paid_fen:
        raise ConflictError(
            ErrorCode.OVERPAYMENT,
            f"Order {order.number} already has {order.deposit_paid_fen} fen of deposit and "
            f"{order.balance_paid_fen} fen of balance paid.",
        )
    order.deposit_fen = terms.deposit_fen
    order.balance_fen = balance_fen
    await session.flush()
    await _audit_terms(session, "order.setTerms", order, note=terms.note, actor=actor, now=now)
    await publish_change(session, user_id=order.user_id, kind=RecordKind.ORDER, record_id=order.id)
    await start_if_deposit_paid(session, order=order, actor=actor, now=now)
    return order


async def start_if_deposit_paid(
    session: AsyncSession, *, order: Order, actor: Actor, now: datetime
) -> None:
    if order.status is OrderStatus.AWAITING_DEPOSIT and order.deposit_paid_fen == order.deposit_fen:
        await set_status(
            session, order=order, status=OrderStatus.IN_PRODUCTION, note="", actor=actor, now=now
        )


async def mark_ready(
    session: AsyncSession, *, order_id: int, data: NoteInput, actor: Actor, now: datetime
) -> Order:
    return await _transition_order(session, order_id, OrderStatus.READY, data, actor=actor, now=now)


async def ship_order(
    session: AsyncSession, *, order_id: int, data: NoteInput, actor: Actor, now: datetime
) -> Order:
    return await _transition_order(
        session, order_id, OrderStatus.SHIPPED, data, actor=actor, now=now
    )


async def cancel_order(
    session: AsyncSession, *, order_id: int, data: NoteInput, actor: Actor, now: datetime
) -> Order:
    """Cancel an order and return what was paid for it to the available amount."""
    order = await _transition_order(
        session, order_id, OrderStatus.CANCELLED, data, actor=actor, now=now
    )
    if order.paid_fen:
        movement = plan_escrow_release(order.paid_fen)
        order.deposit_paid_fen = order.balance_paid_fen = 0
        await post_entry(
            session,
            user_id=order.user_id,
            order=order,
            movement=movement,
            note=data.note,
            actor=actor,
            now=now,
        )
    return order


async def set_status(
    session: AsyncSession,
    *,
    order: Order,
    status: OrderStatus,
    note: str,
    actor: Actor,
    now: datetime,
) -> None:
    """Record a status that the caller has checked, on an order that it has locked."""
    changes = {"from": order.status, "to": status, "note": note}
    order.status = status
    order.history = [*order.history, build_event(status, note=note, now=now)]
    await session.flush()
    await record_audit(
        session,
        actor=actor,
        action="order.transition",
        subject_id=order.id,
        changes=changes,
        now=now,
    )
    await _notify_status(session, order=order, now=now)


async def _transition_order(
    session: AsyncSession,
    order_id: int,
    target: OrderStatus,
    data: NoteInput,
    *,
    actor: Actor,
    now: datetime,
) -> Order:
    order = await lock_order(session, order_id=order_id)
    ORDER_STATES.check_transition(order.status, target)
    await set_status(session, order=order, status=target, note=data.note, actor=actor, now=now)
    return order


def _compute_balance(terms: OrderTerms, *, total_fen: int) -> int:
    balance_fen = total_fen - terms.deposit_fen
    if balance_fen < 0:
        raise InvalidFieldsError(
            {"depositFen": FieldCode.TOO_LARGE},
            f"depositFen {terms.deposit_fen} exceeds the order total of {total_fen} fen.",
        )
    if terms.balance_fen not in (None, balance_fen):
        raise InvalidFieldsError(
            {"balanceFen": FieldCode.SUM_MISMATCH},
            f"depositFen and balanceFen must sum to the order total of {total_fen} fen.",
        )
    return balance_fen


async def _audit_terms(
    session: AsyncSession, action: str, order: Order, *, note: str, actor: Actor, now: datetime
) -> None:
    changes = {"depositFen": order.deposit_fen, "balanceFen": order.balance_fen, "note": note}
    await record_audit(
        session, actor=actor, action=action, subject_id=order.id, changes=changes, now=now
    )


async def _notify_status(session: AsyncSession, *, order: Order, now: datetime) -> None:
    await notify_grower(
        session,
        user_id=order.user_id,
        kind=RecordKind.ORDER,
        record_id=order.id,
        number=order.number,
        status=order.status,
        now=now,
    )
