from typing import Annotated

from fastapi import APIRouter, HTTPException, Query
from fastapi.responses import StreamingResponse

from lanyuan.auth.dependencies import CurrentStaff
from lanyuan.core.dependencies import (
    Autocommit,
    ClientAddress,
    Context,
    Now,
    OptionalIdempotencyKey,
    Transaction,
)
from lanyuan.core.error_responses import declare_errors
from lanyuan.core.pagination import Page
from lanyuan.verification import batches, service
from lanyuan.verification.schemas import (
    BatchCreate,
    BatchNo,
    CupCode,
    CupCodeQuery,
    CupCodeRead,
    RevocationCreate,
    RevocationRead,
    VerificationRead,
)

router = APIRouter(tags=["verification"])
admin_router = APIRouter(tags=["verification"])


@router.get("/verify/{code:path}", responses=declare_errors(429))
async def verify_code(
    code: CupCode,
    client_address: ClientAddress,
    session: Autocommit,
    now: Now,
    idempotency_key: OptionalIdempotencyKey = None,
) -> VerificationRead:
    """Counts one query, unless `Idempotency-Key` repeats an earlier query of this code."""
    return await service.verify_code(
        session, code=code, idempotency_key=idempotency_key, client_address=client_address, now=now
    )


@router.head("/verify/{code:path}", include_in_schema=False)
async def refuse_head_request() -> None:
    """Without this route FastAPI would answer HEAD with `verify_code`, which counts."""
    raise HTTPException(405, headers={"Allow": "GET"})


@admin_router.post("/cup-codes", status_code=201)
async def generate_cup_codes(
    data: BatchCreate, actor: CurrentStaff, session: Transaction, now: Now
) -> BatchCreate:
    """Answers 409 if the batch already has codes."""
    await batches.generate_batch(session, data=data, actor=actor, now=now)
    return data


@admin_router.get("/cup-codes")
async def list_cup_codes(
    query: Annotated[CupCodeQuery, Query()], session: Autocommit
) -> Page[CupCodeRead]:
    return await batches.list_codes(session, query=query)


@admin_router.get(
    "/cup-codes/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_cup_code_batch(
    batch_no: Annotated[BatchNo, Query(alias="batchNo")],
    actor: CurrentStaff,
    context: Context,
    session: Transaction,
    now: Now,
) -> StreamingResponse:
    """The file for the cup printer, without revoked codes. Print `url` as the QR code."""
    await batches.record_export(session, batch_no=batch_no, actor=actor, now=now)
    return StreamingResponse(
        batches.stream_batch_csv(
            context.database, batch_no=batch_no, public_base_url=context.settings.public_base_url
        ),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="cup-codes.csv"'},
    )


@admin_router.post("/cup-codes/revoke")
async def revoke_cup_codes(
    data: RevocationCreate, actor: CurrentStaff, session: Transaction, now: Now
) -> RevocationRead:
    revoked_count = await batches.revoke_codes(session, data=data, actor=actor, now=now)
    return RevocationRead(revoked_count=revoked_count)


@admin_router.get("/cup-codes/{code}")
async def get_cup_code(code: CupCode, session: Autocommit) -> CupCodeRead:
    """Reads a code without counting a query."""
    return CupCodeRead.model_validate(await batches.get_code(session, code=code))
