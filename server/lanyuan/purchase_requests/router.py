from typing import Annotated

from fastapi import APIRouter, Query

from lanyuan.auth.dependencies import ShopGrower
from lanyuan.core.dependencies import Autocommit, Context, IdempotencyKey, Now, Transaction
from lanyuan.core.error_responses import declare_errors
from lanyuan.core.fields import Id
from lanyuan.core.pagination import Page
from lanyuan.purchase_requests import service
from lanyuan.purchase_requests.schemas import (
    RequestConflictBody,
    RequestCreate,
    RequestQuery,
    RequestRead,
)

router = APIRouter(prefix="/requests", tags=["requests"])


@router.get("")
async def list_requests(
    query: Annotated[RequestQuery, Query()], grower: ShopGrower, context: Context
) -> Page[RequestRead]:
    """Newest first."""
    return await service.list_requests(context.database, user_id=grower.id, query=query)


@router.post("", status_code=201, responses=declare_errors(409, model=RequestConflictBody))
async def submit_request(
    data: RequestCreate,
    idempotency_key: IdempotencyKey,
    grower: ShopGrower,
    session: Transaction,
    now: Now,
) -> RequestRead:
    """Answers 409 `quoteChanged`, and creates nothing, when a line differs from today's terms."""
    return await service.submit_request(
        session, user_id=grower.id, data=data, idempotency_key=idempotency_key, now=now
    )


@router.get("/{request_id}")
async def get_request(request_id: Id, grower: ShopGrower, session: Autocommit) -> RequestRead:
    return await service.get_request(session, user_id=grower.id, request_id=request_id)


@router.post("/{request_id}/cancel")
async def cancel_request(
    request_id: Id, grower: ShopGrower, session: Transaction, now: Now
) -> RequestRead:
    """Answers 409 `illegalTransition` unless the request is submitted."""
    request = await service.cancel_request(
        session, user_id=grower.id, request_id=request_id, now=now
    )
    return RequestRead.model_validate(request)
