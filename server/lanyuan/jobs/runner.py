"""A job's row is deleted only after its work succeeds, so every job runs at least once."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.context import AppContext
from lanyuan.jobs.gateways import Gateways
from lanyuan.jobs.handlers import handle_job
from lanyuan.jobs.models import Job, JobKind

CLAIM_BATCH_SIZE = 50
# A claimed job that has not run by then is claimed again: Redis or the worker lost it.
LEASE_DURATION = timedelta(seconds=60)
INITIAL_RETRY_DELAY = timedelta(seconds=2)
MAX_RETRY_DELAY = timedelta(minutes=10)

logger = structlog.get_logger()


def get_retry_delay(failure_count: int) -> timedelta:
    doubling_count = min(failure_count - 1, 20)
    return min(INITIAL_RETRY_DELAY * (1 << doubling_count), MAX_RETRY_DELAY)


async def claim_due_jobs(session: AsyncSession, *, now: datetime) -> Sequence[Job]:
    """Lease a batch of due jobs. Codes come first, because a grower is waiting for each."""
    due_jobs = (
        select(Job.id)
        .where(Job.due_at <= now)
        .order_by(Job.kind != JobKind.RESET_CODE_REQUESTED, Job.due_at, Job.id)
        .limit(CLAIM_BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    claim = update(Job).where(Job.id == due_jobs.c.id).values(due_at=now + LEASE_DURATION)
    return (await session.scalars(claim.returning(Job))).all()


async def run_job(context: AppContext, gateways: Gateways, *, job_id: int) -> None:
    """The row lock makes a second delivery of `job_id` wait, and then find the job done."""
    async with context.database.transaction() as session:
        job = await session.get(Job, job_id, with_for_update=True)
        if job is None:
            return
        log = logger.bind(job_id=job.id, kind=job.kind.value)
        try:
            await handle_job(context, gateways, job)
        except Exception as error:
            job.failure_count += 1
            job.last_error = type(error).__name__
            job.due_at = context.clock.now() + get_retry_delay(job.failure_count)
            log.warning("job_failed", failure_count=job.failure_count, error=job.last_error)
        else:
            await session.delete(job)
            log.info("job_done")
