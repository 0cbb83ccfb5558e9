from typing import Annotated

from fastapi import APIRouter, Path, Query

from lanyuan.applications import service
from lanyuan.applications.models import FranchiseApplication
from lanyuan.applications.schemas import (
    ApplicationCreate,
    ApplicationQuery,
    ApplicationRead,
    ApplicationUpdate,
    ReceiptRead,
)
from lanyuan.auth.dependencies import CurrentStaff
from lanyuan.core.audited_rows import get_row
from lanyuan.core.dependencies import (
    Autocommit,
    ClientAddress,
    Now,
    OptionalIdempotencyKey,
    Transaction,
)
from lanyuan.core.error_responses import declare_errors
from lanyuan.core.fields import Id
from lanyuan.core.pagination import Page

router = APIRouter(tags=["applications"])
admin_router = APIRouter(tags=["applications"])


@router.post("/applications", status_code=201, responses=declare_errors(429))
async def create_application(
    data: ApplicationCreate,
    client_address: ClientAddress,
    session: Transaction,
    now: Now,
    idempotency_key: OptionalIdempotencyKey = None,
) -> ReceiptRead:
    return await service.submit_application(
        session, data=data, idempotency_key=idempotency_key, client_address=client_address, now=now
    )


@router.get("/applications/{receipt}")
async def get_application_status(
    receipt: Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,64}$")], session: Autocommit
) -> ReceiptRead:
    return await service.get_receipt(session, token=receipt)


@admin_router.get("/applications")
async def list_applications(
    query: Annotated[ApplicationQuery, Query()], session: Autocommit
) -> Page[ApplicationRead]:
    return await service.list_applications(session, query=query)


@admin_router.get("/applications/{application_id}")
async def get_application(application_id: Id, session: Autocommit) -> ApplicationRead:
    application = await get_row(session, FranchiseApplication, application_id)
    return ApplicationRead.model_validate(application)


@admin_router.patch("/applications/{application_id}")
async def update_application(
    application_id: Id, data: ApplicationUpdate, actor: CurrentStaff, session: Transaction, now: Now
) -> ApplicationRead:
    application = await service.transition_application(
        session, application_id=application_id, target=data.status, actor=actor, now=now
    )
    return ApplicationRead.model_validate(application)


@admin_router.delete("/applications/{application_id}", status_code=204)
async def delete_application(
    application_id: Id, actor: CurrentStaff, session: Transaction, now: Now
) -> None:
    """Erases the application and its receipts, at the applicant's request."""
    await service.delete_application(session, application_id=application_id, actor=actor, now=now)
