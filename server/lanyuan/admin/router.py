from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.admin import queries
from lanyuan.admin.inputs import NO_NOTE, NoteInput, ReasonInput
from lanyuan.admin.schemas import AuditQuery, AuditRecordRead, StaffRequestQuery
from lanyuan.auth.dependencies import CurrentStaff
from lanyuan.core.audit import Actor
from lanyuan.core.dependencies import Autocommit, Now, Transaction
from lanyuan.core.fields import Id
from lanyuan.core.pagination import Page
from lanyuan.purchase_requests.models import RequestStatus
from lanyuan.purchase_requests.schemas import RequestRead
from lanyuan.purchase_requests.service import transition_request

admin_router = APIRouter()


@admin_router.get("/audit-records")
async def list_audit_records(
    query: Annotated[AuditQuery, Query()], session: Autocommit
) -> Page[AuditRecordRead]:
    return await queries.list_audit_records(session, query=query)


@admin_router.get("/requests")
async def list_all_requests(
    query: Annotated[StaffRequestQuery, Query()], session: Autocommit
) -> Page[RequestRead]:
    return await queries.list_all_requests(session, query=query)


@admin_router.get("/requests/{request_id}")
async def get_any_request(request_id: Id, session: Autocommit) -> RequestRead:
    return await queries.read_any_request(session, request_id=request_id)


@admin_router.post("/requests/{request_id}/review")
async def review_request(
    request_id: Id, actor: CurrentStaff, session: Transaction, now: Now, data: NoteInput = NO_NOTE
) -> RequestRead:
    return await _move_request(session, request_id, RequestStatus.REVIEWING, data.note, actor, now)


@admin_router.post("/requests/{request_id}/accept")
async def accept_request(
    request_id: Id, actor: CurrentStaff, session: Transaction, now: Now, data: NoteInput = NO_NOTE
) -> RequestRead:
    return await _move_request(session, request_id, RequestStatus.ACCEPTED, data.note, actor, now)


@admin_router.post("/requests/{request_id}/reject")
async def reject_request(
    request_id: Id, data: ReasonInput, actor: CurrentStaff, session: Transaction, now: Now
) -> RequestRead:
    return await _move_request(session, request_id, RequestStatus.REJECTED, data.note, actor, now)


async def _move_request(
    session: AsyncSession,
    request_id: int,
    target: RequestStatus,
    note: str,
    actor: Actor,
    now: datetime,
) -> RequestRead:
    request = await transition_request(
        session, request_id=request_id, target=target, note=note, actor=actor, now=now
    )
    return RequestRead.model_validate(request)
