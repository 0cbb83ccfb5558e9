"""The Celery worker, and the loop that moves committed jobs from PostgreSQL to its queues."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager
from functools import partial

import structlog
from anyio.from_thread import start_blocking_portal
from celery import Celery, signals

from lanyuan.core.context import AppContext
from lanyuan.core.database import parse_database_url
from lanyuan.core.settings import Settings
from lanyuan.jobs.cleanup import remove_expired_rows
from lanyuan.jobs.gateways import Gateways
from lanyuan.jobs.models import Job, JobKind
from lanyuan.jobs.runner import LEASE_DURATION, claim_due_jobs, run_job

THREAD_COUNT = 4
DISPATCH_INTERVAL_SECONDS = 0.5
CLEANUP_INTERVAL_SECONDS = 900
FAILURE_DELAY_SECONDS = 2
REDIS_TIMEOUT_SECONDS = 5
# Celery alternates between queues, so a backlog of mail does not hold up a code.
SMS_QUEUE = "sms"
DEFAULT_QUEUE = "default"

logger = structlog.get_logger()


def build_redis_key_prefix(settings: Settings) -> str:
    """Job ids belong to one database, so databases that share a Redis must not share a queue."""
    return f"lanyuan:{parse_database_url(settings.database_url).database}:"


def _create_celery(settings: Settings) -> Celery:
    celery = Celery("lanyuan", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": build_redis_key_prefix(settings),
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery


def _publish_jobs(celery: Celery, jobs: Sequence[Job]) -> None:
    for job in jobs:
        celery.send_task(
            "run_job",
            [job.id],
            queue=SMS_QUEUE if job.kind is JobKind.RESET_CODE_REQUESTED else DEFAULT_QUEUE,
            expires=LEASE_DURATION.total_seconds(),
        )


async def _dispatch_jobs(context: AppContext, celery: Celery) -> None:
    """If Redis refuses a job, the rollback leaves the whole batch due."""
    async with context.database.transaction() as session:
        jobs = await claim_due_jobs(session, now=context.clock.now())
        await asyncio.to_thread(_publish_jobs, celery, jobs)


async def _dispatch_cleanup(celery: Celery) -> None:
    await asyncio.to_thread(celery.send_task, "remove_expired_rows")


async def _repeat_forever(step: Callable[[], Awaitable[None]], interval_seconds: float) -> None:
    while True:
        try:
            await step()
        except Exception as error:
            logger.warning("dispatch_failed", error=type(error).__name__)
            await asyncio.sleep(FAILURE_DELAY_SECONDS)
        else:
            await asyncio.sleep(interval_seconds)


@contextmanager
def create_worker(context: AppContext, gateways: Gateways) -> Iterator[Celery]:
    """Yield the Celery app while jobs are dispatched to it.

    Celery's threads hand their work to one event loop, which owns the database pools.
    """
    celery = _create_celery(context.settings)
    with start_blocking_portal() as portal:

        @celery.task(name="run_job", shared=False)
        def run_job_task(job_id: int) -> None:
            portal.call(partial(run_job, context, gateways, job_id=job_id))

        @celery.task(name="remove_expired_rows", shared=False)
        def remove_expired_rows_task() -> None:
            portal.call(remove_expired_rows, context)

        schedule = (
            (partial(_dispatch_jobs, context, celery), DISPATCH_INTERVAL_SECONDS),
            (partial(_dispatch_cleanup, celery), CLEANUP_INTERVAL_SECONDS),
        )
        loops = [portal.start_task_soon(_repeat_forever, *entry) for entry in schedule]
        try:
            yield celery
        finally:
            for loop in loops:
                loop.cancel()
            portal.call(context.database.close)


def run_worker(context: AppContext, gateways: Gateways) -> None:
    """Run until SIGINT or SIGTERM, then finish the jobs in progress."""
    # With a receiver on this signal, Celery leaves the entry point's logging as it is.
    signals.setup_logging.connect(lambda **_arguments: None, weak=False)
    with create_worker(context, gateways) as celery:
        celery.worker_main(
            [
                "--quiet",
                "worker",
                "--pool=threads",
                f"--concurrency={THREAD_COUNT}",
                f"--queues={SMS_QUEUE},{DEFAULT_QUEUE}",
                "--without-gossip",
                "--without-mingle",
                "--without-heartbeat",
            ]
        )
