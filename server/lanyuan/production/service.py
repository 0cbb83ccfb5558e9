from datetime import datetime
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.admin.inputs import NoteInput
from lanyuan.catalogue.models import Size, Stage
from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.error_codes import ErrorCode, FieldCode
from lanyuan.core.errors import (
    ConflictError,
    IllegalTransitionError,
    InvalidFieldsError,
    NotFoundError,
)
from lanyuan.core.history import build_event
from lanyuan.notifications.models import RecordKind
from lanyuan.notifications.service import notify_grower, publish_change
from lanyuan.orders.models import Order, OrderStatus
from lanyuan.orders.service import check_open, lock_order
from lanyuan.production.models import (
    PRODUCTION_STATES,
    ProductionOrder,
    ProductionStatus,
    StoredTransfer,
)
from lanyuan.production.schemas import ProductionOrderCreate, ProductionPlan, TransferCreate
from lanyuan.purchase_requests.models import PurchaseRequest, StoredLine


async def create_production_order(
    session: AsyncSession,
    *,
    order_id: int,
    data: ProductionOrderCreate,
    actor: Actor,
    now: datetime,
) -> ProductionOrder:
    order = await lock_order(session, order_id=order_id)
    check_open(order)
    line = await _get_line(session, order=order, spec_id=data.spec_id)
    await _check_unplanned_qty(session, order=order, line=line, added_qty=data.qty)
    production = ProductionOrder(
        **dict(data),
        user_id=order.user_id,
        order_id=order.id,
        variety_id=line["variety_id"],
        variety_name=line["variety_name"],
        thumbnail_url=line["thumbnail_url"],
        size=Size(line["size"]),
        stage=Stage(line["stage"]),
        unit=line["unit"],
        status=ProductionStatus.PLANNED,
        history=[build_event(ProductionStatus.PLANNED, note="", now=now)],
        created_at=now,
    )
    session.add(production)
    await session.flush()
    await _audit_production(session, "create", production, data.model_dump(), actor=actor, now=now)
    await _notify_status(session, production=production, now=now)
    return production


async def update_plan(
    session: AsyncSession,
    production_order_id: int,
    *,
    data: ProductionPlan,
    actor: Actor,
    now: datetime,
) -> None:
    order, production = await _lock_production_order(session, production_order_id)
    if production.status is not ProductionStatus.PLANNED:
        raise IllegalTransitionError(
            PRODUCTION_STATES.resource, production.status, ProductionStatus.PLANNED
        )
    line = await _get_line(session, order=order, spec_id=production.spec_id)
    await _check_unplanned_qty(session, order=order, line=line, added_qty=data.qty - production.qty)
    for name, value in data:
        setattr(production, name, value)
    await session.flush()
    await _audit_production(session, "update", production, data.model_dump(), actor=actor, now=now)
    await publish_change(
        session, user_id=order.user_id, kind=RecordKind.PRODUCTION_ORDER, record_id=production.id
    )


async def start_production(
    session: AsyncSession, production_order_id: int, *, data: NoteInput, actor: Actor, now: datetime
) -> None:
    order, production = await _lock_production_order(session, production_order_id)
    # A reversal or new terms can leave the deposit unpaid in any open status.
    if order.deposit_paid_fen < order.deposit_fen:
        raise ConflictError(
            ErrorCode.PAYMENT_REQUIRED, f"The deposit of order {order.number} is unpaid."
        )
    await _transition_production(
        session, production, ProductionStatus.GROWING, data, actor=actor, now=now
    )


async def transfer_production(
    session: AsyncSession,
    production_order_id: int,
    *,
    data: TransferCreate,
    actor: Actor,
    now: datetime,
) -> None:
    _order, production = await _lock_production_order(session, production_order_id)
    PRODUCTION_STATES.check_transition(production.status, ProductionStatus.TRANSFERRED)
    if data.nursery_name == production.nursery_name:
        raise InvalidFieldsError(
            {"nurseryName": FieldCode.DUPLICATE},
            f"Production order {production.number} is already at {data.nursery_name}.",
        )
    transfer = StoredTransfer(
        from_nursery_name=production.nursery_name,
        to_nursery_name=data.nursery_name,
        at=now.isoformat(),
        note=data.note,
    )
    production.transfers = [*production.transfers, transfer]
    production.nursery_name = data.nursery_name
    await _transition_production(
        session, production, ProductionStatus.TRANSFERRED, data, actor=actor, now=now
    )


async def finish_production(
    session: AsyncSession, production_order_id: int, *, data: NoteInput, actor: Actor, now: datetime
) -> None:
    _order, production = await _lock_production_order(session, production_order_id)
    await _transition_production(
        session, production, ProductionStatus.DONE, data, actor=actor, now=now
    )


async def _lock_production_order(
    session: AsyncSession, production_order_id: int
) -> tuple[Order, ProductionOrder]:
    """Lock the order, which also excludes its cancellation, and refuse a frozen one."""
    production = await session.get(ProductionOrder, production_order_id)
    if production is None:
        raise NotFoundError("Production order", production_order_id)
    order = await lock_order(session, order_id=production.order_id)
    if order.status is OrderStatus.CANCELLED:
        raise ConflictError(
            ErrorCode.PRODUCTION_FROZEN,
            f"Production order {production.number} is frozen: order {order.number} is cancelled.",
        )
    await session.refresh(production)
    return order, production


async def _get_line(session: AsyncSession, *, order: Order, spec_id: int) -> StoredLine:
    request = await session.get_one(PurchaseRequest, order.request_id)
    for line in request.lines:
        if line["spec_id"] == spec_id:
            return line
    raise InvalidFieldsError(
        {"specId": FieldCode.NOT_FOUND}, f"Order {order.number} has no line of spec {spec_id}."
    )


async def _check_unplanned_qty(
    session: AsyncSession, *, order: Order, line: StoredLine, added_qty: int
) -> None:
    planned_qty = await session.scalar(
        select(func.sum(ProductionOrder.qty)).filter_by(order_id=order.id, spec_id=line["spec_id"])
    )
    total_qty = (planned_qty or 0) + added_qty
    if total_qty > line["qty"]:
        raise InvalidFieldsError(
            {"qty": FieldCode.TOO_LARGE},
            f"qty would bring production to {total_qty}, but the line orders {line['qty']}.",
        )


async def _transition_production(
    session: AsyncSession,
    production: ProductionOrder,
    target: ProductionStatus,
    data: NoteInput,
    *,
    actor: Actor,
    now: datetime,
) -> None:
    PRODUCTION_STATES.check_transition(production.status, target)
    changes = {"from": production.status, "to": target, **data.model_dump()}
    production.status = target
    production.history = [*production.history, build_event(target, note=data.note, now=now)]
    await session.flush()
    await _audit_production(session, "transition", production, changes, actor=actor, now=now)
    await _notify_status(session, production=production, now=now)


async def _audit_production(
    session: AsyncSession,
    verb: str,
    production: ProductionOrder,
    changes: dict[str, Any],
    *,
    actor: Actor,
    now: datetime,
) -> None:
    action = f"productionOrder.{verb}"
    await record_audit(
        session, actor=actor, action=action, subject_id=production.id, changes=changes, now=now
    )


async def _notify_status(
    session: AsyncSession, *, production: ProductionOrder, now: datetime
) -> None:
    await notify_grower(
        session,
        user_id=production.user_id,
        kind=RecordKind.PRODUCTION_ORDER,
        record_id=production.id,
        number=production.number,
        status=production.status,
        now=now,
    )
