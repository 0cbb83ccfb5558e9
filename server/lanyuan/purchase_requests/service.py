from dataclasses import dataclass
from datetime import datetime
from typing import cast

from sqlalchemy import bindparam, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.addresses.models import Address
from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.database import Database
from lanyuan.core.direct_reads import fetch_session_rows
from lanyuan.core.error_codes import FieldCode
from lanyuan.core.errors import IllegalTransitionError, InvalidFieldsError, NotFoundError
from lanyuan.core.history import build_event
from lanyuan.core.idempotency import build_user_scope, run_idempotently
from lanyuan.core.pagination import Keyset, Page, fetch_page_directly
from lanyuan.jobs.models import JobKind
from lanyuan.jobs.service import enqueue_job
from lanyuan.notifications.models import RecordKind
from lanyuan.notifications.service import notify_grower, publish_change
from lanyuan.purchase_requests.models import (
    REQUEST_STATES,
    PurchaseRequest,
    RequestStatus,
    StoredAddress,
)
from lanyuan.purchase_requests.pricing import price_lines
from lanyuan.purchase_requests.schemas import RequestCreate, RequestQuery, RequestRead
from lanyuan.shop.service import quote_specs
from lanyuan.users.models import User

RESOURCE = REQUEST_STATES.resource

_READ_REQUESTS = select(PurchaseRequest.__table__).where(
    PurchaseRequest.user_id == bindparam("user_id")
)
_READ_REQUESTS_IN_STATUS = _READ_REQUESTS.where(PurchaseRequest.status == bindparam("status"))
_READ_REQUEST = _READ_REQUESTS.where(PurchaseRequest.id == bindparam("request_id"))
# The row lock keeps an account deletion from overtaking the submission.
_READ_ADDRESS = (
    select(Address.contact, Address.phone, Address.region, Address.detail)
    .join(User)
    .where(
        Address.id == bindparam("address_id"),
        User.id == bindparam("user_id"),
        User.deleted_at.is_(None),
    )
    .with_for_update(read=True, key_share=True, of=User)
)
_INSERT_REQUEST = insert(PurchaseRequest).returning(PurchaseRequest.id)
_KEYSET = Keyset(PurchaseRequest.id, descending=True)


@dataclass(frozen=True)
class OrderReference:
    id: int
    number: str


async def list_requests(
    database: Database, *, user_id: int, query: RequestQuery
) -> Page[RequestRead]:
    return await fetch_page_directly(
        database,
        _READ_REQUESTS_IN_STATUS if query.status else _READ_REQUESTS,
        keyset=_KEYSET,
        query=query,
        page_type=Page[RequestRead],
        parameters={"user_id": user_id, "status": query.status},
    )


async def get_request(session: AsyncSession, *, user_id: int, request_id: int) -> RequestRead:
    parameters = {"user_id": user_id, "request_id": request_id}
    rows = await fetch_session_rows(session, _READ_REQUEST, parameters)
    if not rows:
        raise NotFoundError(RESOURCE, request_id)
    return RequestRead.model_validate(rows[0])


async def _copy_address(session: AsyncSession, user_id: int, address_id: int) -> StoredAddress:
    parameters = {"user_id": user_id, "address_id": address_id}
    rows = await fetch_session_rows(session, _READ_ADDRESS, parameters)
    if not rows:
        raise InvalidFieldsError(
            {"addressId": FieldCode.NOT_FOUND}, f"Address {address_id} does not exist."
        )
    return cast(StoredAddress, rows[0])


async def create_request(
    session: AsyncSession, *, user_id: int, data: RequestCreate, now: datetime
) -> int:
    """Price and store a request, and return its id."""
    address = await _copy_address(session, user_id, data.address_id)
    spec_ids = [line.spec_id for line in data.lines]
    items = await quote_specs(session, user_id=user_id, spec_ids=spec_ids, now=now)
    lines = price_lines(data, items)
    values = {
        "user_id": user_id,
        "address_id": data.address_id,
        "address": address,
        "arrival_month": data.arrival_month,
        "note": data.note or "",
        "lines": lines,
        "total_fen": sum(line["qty"] * line["price_fen"] for line in lines),
        "status": RequestStatus.SUBMITTED,
        "history": [build_event(RequestStatus.SUBMITTED, note="", now=now)],
        "created_at": now,
    }
    connection = await session.connection()
    request_id = (await connection.execute(_INSERT_REQUEST, values)).scalar_one()
    enqueue_job(session, kind=JobKind.REQUEST_SUBMITTED, record_id=request_id, now=now)
    await publish_change(session, user_id=user_id, kind=RecordKind.REQUEST, record_id=request_id)
    return request_id


async def submit_request(
    session: AsyncSession, *, user_id: int, data: RequestCreate, idempotency_key: str, now: datetime
) -> RequestRead:
    """A replayed key returns the original request, whatever has changed since."""
    request_id = await run_idempotently(
        session,
        scope=build_user_scope(user_id),
        key=idempotency_key,
        payload=data,
        now=now,
        operation=lambda: create_request(session, user_id=user_id, data=data, now=now),
    )
    return await get_request(session, user_id=user_id, request_id=request_id)


async def lock_request(
    session: AsyncSession, *, request_id: int, user_id: int | None = None
) -> PurchaseRequest:
    """Lock the request until the transaction ends. With `user_id`, it must be that grower's."""
    statement = select(PurchaseRequest).filter_by(id=request_id)
    if user_id is not None:
        statement = statement.filter_by(user_id=user_id)
    request = await session.scalar(
        statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    )
    if request is None:
        raise NotFoundError(RESOURCE, request_id)
    return request


def _change_status(
    request: PurchaseRequest, target: RequestStatus, note: str, now: datetime
) -> None:
    request.status = target
    request.history = [*request.history, build_event(target, note=note, now=now)]


async def cancel_request(
    session: AsyncSession, *, user_id: int, request_id: int, now: datetime
) -> PurchaseRequest:
    request = await lock_request(session, request_id=request_id, user_id=user_id)
    REQUEST_STATES.check_transition(request.status, RequestStatus.CANCELLED)
    _change_status(request, RequestStatus.CANCELLED, "", now)
    enqueue_job(session, kind=JobKind.REQUEST_CANCELLED, record_id=request_id, now=now)
    await publish_change(session, user_id=user_id, kind=RecordKind.REQUEST, record_id=request_id)
    return request


async def transition_request(
    session: AsyncSession,
    *,
    request_id: int,
    target: RequestStatus,
    note: str = "",
    actor: Actor,
    now: datetime,
    order: OrderReference | None = None,
) -> PurchaseRequest:
    """Move a request for staff. `order` is the new order when `target` is converted."""
    request = await lock_request(session, request_id=request_id)
    previous_status = request.status
    REQUEST_STATES.check_transition(previous_status, target)
    if (target is RequestStatus.CONVERTED) != (order is not None):
        raise IllegalTransitionError(RESOURCE, previous_status, target)
    if target is RequestStatus.REJECTED and not note.strip():
        raise InvalidFieldsError({"note": FieldCode.REQUIRED}, "A rejection needs a note.")
    _change_status(request, target, note, now)
    if order is not None:
        request.order_id = order.id
        request.order_number = order.number
    await record_audit(
        session,
        actor=actor,
        action="request.transition",
        subject_id=request.id,
        now=now,
        changes={"from": previous_status, "to": target, "note": note},
    )
    await notify_grower(
        session,
        user_id=request.user_id,
        kind=RecordKind.REQUEST,
        record_id=request.id,
        number=request.number,
        status=target,
        now=now,
    )
    return request
