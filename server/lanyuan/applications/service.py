from datetime import datetime, timedelta
from hashlib import sha256
from secrets import token_urlsafe

from sqlalchemy import Boolean, ColumnElement, delete, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.applications.models import (
    IS_SUBMITTED,
    ApplicationReceipt,
    ApplicationStatus,
    FranchiseApplication,
)
from lanyuan.applications.schemas import (
    ApplicationCreate,
    ApplicationQuery,
    ApplicationRead,
    ReceiptRead,
)
from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.audited_rows import get_row, lock_row
from lanyuan.core.errors import NotFoundError
from lanyuan.core.idempotency import IdempotencyRecord, run_idempotently
from lanyuan.core.pagination import Keyset, Page, fetch_page
from lanyuan.core.rate_limits import RateLimit
from lanyuan.core.state_machine import StateMachine
from lanyuan.jobs.models import JobKind
from lanyuan.jobs.service import enqueue_job

SUBMISSION_LIMIT = RateLimit("applications", max_hits=100, window=timedelta(hours=1))
APPLICATION_STATES = StateMachine(
    "Application",
    {
        ApplicationStatus.SUBMITTED: {
            ApplicationStatus.CONTACTED,
            ApplicationStatus.APPROVED,
            ApplicationStatus.REJECTED,
        },
        ApplicationStatus.CONTACTED: {ApplicationStatus.APPROVED, ApplicationStatus.REJECTED},
    },
)

_IDEMPOTENCY_SCOPE = "application"
_KEYSET = Keyset(FranchiseApplication.id, descending=True)


async def submit_application(
    session: AsyncSession,
    *,
    data: ApplicationCreate,
    idempotency_key: str | None,
    client_address: str,
    now: datetime,
) -> ReceiptRead:
    """A repeat gets a new receipt for the same application, unless `idempotency_key` repeats."""

    async def create_receipt() -> int:
        await SUBMISSION_LIMIT.record_hit(session, subject=client_address, now=now)
        application_id = await _find_or_create_application(session, data=data, now=now)
        receipt = ApplicationReceipt(
            token=token_urlsafe(24), application_id=application_id, created_at=now
        )
        session.add(receipt)
        await session.flush()
        return receipt.id

    receipt_id = await run_idempotently(
        session,
        scope=_IDEMPOTENCY_SCOPE,
        key=idempotency_key,
        payload=data,
        now=now,
        operation=create_receipt,
    )
    receipt = await get_row(session, ApplicationReceipt, receipt_id)
    return await get_receipt(session, token=receipt.token)


async def get_receipt(session: AsyncSession, *, token: str) -> ReceiptRead:
    # The time is the receipt's own, so that a repeat does not reveal an earlier application.
    statement = (
        select(FranchiseApplication.status, ApplicationReceipt.created_at)
        .join(ApplicationReceipt)
        .where(ApplicationReceipt.token == token)
    )
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("Receipt", token)
    return ReceiptRead(receipt=token, status=row.status, created_at=row.created_at)


async def list_applications(
    session: AsyncSession, *, query: ApplicationQuery
) -> Page[ApplicationRead]:
    statement = select(FranchiseApplication)
    if query.status is not None:
        statement = statement.where(FranchiseApplication.status == query.status)
    return await fetch_page(
        session,
        statement,
        keyset=_KEYSET,
        query=query,
        convert=lambda row: ApplicationRead.model_validate(row.FranchiseApplication),
    )


async def transition_application(
    session: AsyncSession,
    *,
    application_id: int,
    target: ApplicationStatus,
    actor: Actor,
    now: datetime,
) -> FranchiseApplication:
    application = await lock_row(session, FranchiseApplication, application_id)
    APPLICATION_STATES.check_transition(application.status, target)
    application.status = target
    await record_audit(
        session,
        actor=actor,
        action="application.update",
        subject_id=application_id,
        changes={"status": target},
        now=now,
    )
    return application


async def delete_application(
    session: AsyncSession, *, application_id: int, actor: Actor, now: datetime
) -> None:
    """Erase an applicant's personal data. The audit record keeps none of it."""
    await lock_row(session, FranchiseApplication, application_id)
    await erase_applications(session, FranchiseApplication.id == application_id)
    await record_audit(
        session, actor=actor, action="application.delete", subject_id=application_id, now=now
    )


async def erase_applications(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the matching applications with their receipts and idempotency records."""
    receipt_ids = select(ApplicationReceipt.id).join(FranchiseApplication).where(condition)
    await session.execute(
        delete(IdempotencyRecord).where(
            IdempotencyRecord.scope == _IDEMPOTENCY_SCOPE,
            IdempotencyRecord.resource_id.in_(receipt_ids),
        )
    )
    await session.execute(delete(FranchiseApplication).where(condition))


async def _find_or_create_application(
    session: AsyncSession, *, data: ApplicationCreate, now: datetime
) -> int:
    """Only an identical application that staff have not handled yet is a repeat.

    Matching on less, such as the phone number, would give a stranger a receipt for it.
    """
    fingerprint = sha256(data.model_dump_json().encode()).digest()
    statement = (
        insert(FranchiseApplication)
        .values(
            **data.model_dump(by_alias=False),
            fingerprint=fingerprint,
            status=ApplicationStatus.SUBMITTED,
            created_at=now,
        )
        # The update changes nothing, but makes RETURNING report the existing row.
        .on_conflict_do_update(
            index_elements=[FranchiseApplication.fingerprint],
            index_where=IS_SUBMITTED,
            set_={"fingerprint": fingerprint},
        )
        # PostgreSQL leaves xmax at 0 in a row that the statement inserted.
        .returning(FranchiseApplication.id, literal_column("xmax = 0", Boolean))
    )
    application_id, is_new = (await session.execute(statement)).one()
    if is_new:
        enqueue_job(session, kind=JobKind.APPLICATION_SUBMITTED, record_id=application_id, now=now)
    return application_id
