from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.jobs.models import Job, JobKind


def enqueue_job(session: AsyncSession, *, kind: JobKind, record_id: int, now: datetime) -> None:
    """Record a job in `session`'s transaction. The worker sees it once that commits."""
    session.add(Job(kind=kind, record_id=record_id, created_at=now, due_at=now))
