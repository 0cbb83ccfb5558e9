from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.admin.filters import build_filters
from lanyuan.admin.schemas import AuditQuery, AuditRecordRead, StaffRequestQuery
from lanyuan.core.audit import AuditRecord
from lanyuan.core.errors import NotFoundError
from lanyuan.core.pagination import Keyset, Page, fetch_page
from lanyuan.purchase_requests.models import REQUEST_STATES, PurchaseRequest
from lanyuan.purchase_requests.schemas import RequestRead

_REQUEST_KEYSET = Keyset(PurchaseRequest.id, descending=True)
_AUDIT_KEYSET = Keyset(AuditRecord.id, descending=True)


async def list_all_requests(
    session: AsyncSession, *, query: StaffRequestQuery
) -> Page[RequestRead]:
    return await fetch_page(
        session,
        select(PurchaseRequest.__table__).where(*build_filters(PurchaseRequest, query)),
        keyset=_REQUEST_KEYSET,
        query=query,
        convert=RequestRead.model_validate,
    )


async def read_any_request(session: AsyncSession, *, request_id: int) -> RequestRead:
    request = await session.get(PurchaseRequest, request_id)
    if request is None:
        raise NotFoundError(REQUEST_STATES.resource, request_id)
    return RequestRead.model_validate(request)


async def list_audit_records(session: AsyncSession, *, query: AuditQuery) -> Page[AuditRecordRead]:
    return await fetch_page(
        session,
        select(AuditRecord.__table__).where(*build_filters(AuditRecord, query)),
        keyset=_AUDIT_KEYSET,
        query=query,
        convert=AuditRecordRead.model_validate,
    )
