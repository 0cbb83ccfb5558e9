import asyncio
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lanyuan.jobs.models import JobKind
from lanyuan.jobs.runner import (
    CLAIM_BATCH_SIZE,
    LEASE_DURATION,
    MAX_RETRY_DELAY,
    get_retry_delay,
    run_job,
)
from lanyuan.jobs.service import enqueue_job
from tests.gateways import InlineWorker


@pytest.fixture
def worker(context):
    return InlineWorker(context)


@pytest.fixture
def enqueue(database, clock):
    async def commit_jobs(kind, record_id, count=1):
        async with database.transaction() as session:
            for _ in range(count):
                enqueue_job(session, kind=kind, record_id=record_id, now=clock.now())

    return commit_jobs


@pytest.fixture
async def pending_mail(factory, grower, enqueue):
    await enqueue(JobKind.REQUEST_SUBMITTED, (await factory.create_request(grower)).id)


async def test_manager_gets_the_lines_and_total_of_a_request(factory, grower, enqueue, worker):
    request = await factory.create_request(grower, qty=5000, price_fen=1205, note="<b>急</b>")
    await enqueue(JobKind.REQUEST_SUBMITTED, request.id)

    await worker.run_due_jobs()

    (mail,) = worker.sent
    assert (mail.recipient, mail.subject) == (grower.manager_email, f"新采购申请 {request.number}")
    assert "5,000 plant × ¥12.05\n合计：¥60,250.00\n\n备注：<b>急</b>" in mail.text


async def test_manager_hears_of_a_cancellation(factory, grower, grower_client, worker):
    request = await factory.create_request(grower)

    await grower_client.post(f"/requests/{request.id}/cancel")
    await worker.run_due_jobs()

    assert [mail.subject for mail in worker.sent] == [f"采购申请 {request.number} 已取消"]


async def test_request_without_a_manager_address_goes_to_the_office(factory, enqueue, worker):
    request = await factory.create_request(await factory.create_grower(manager_email=None))
    await enqueue(JobKind.REQUEST_SUBMITTED, request.id)

    await worker.run_due_jobs()

    assert [mail.recipient for mail in worker.sent] == ["franchise@example.com"]


async def test_office_hears_of_an_application(client, worker):
    form = {"name": "王芳", "phone": "13812345678", "region": "青州", "scale": "5亩", "message": ""}

    await client.post("/applications", json=form)
    await worker.run_due_jobs()

    (mail,) = worker.sent
    assert mail.recipient == "franchise@example.com"
    assert "姓名：王芳\n电话：13812345678" in mail.text


async def test_rolled_back_write_leaves_no_job(database, clock, worker):
    async with database.transaction() as session:
        enqueue_job(session, kind=JobKind.REQUEST_SUBMITTED, record_id=1, now=clock.now())
        await session.flush()
        await session.rollback()

    assert await worker.claim_jobs() == []


async def test_failed_job_runs_again_after_its_delay(pending_mail, clock, worker):
    worker.is_failing = True
    await worker.run_due_jobs()
    worker.is_failing = False

    clock.advance(seconds=1)
    await worker.run_due_jobs()
    assert worker.sent == []
    clock.advance(seconds=1)
    await worker.run_due_jobs()
    assert len(worker.sent) == 1


async def test_job_lost_after_its_claim_is_claimed_again(pending_mail, clock, worker):
    (lost_job,) = await worker.claim_jobs()

    assert await worker.claim_jobs() == []
    clock.time += LEASE_DURATION
    assert [job.id for job in await worker.claim_jobs()] == [lost_job.id]


async def test_job_delivered_twice_sends_one_mail(pending_mail, context, worker):
    (job,) = await worker.claim_jobs()

    await asyncio.gather(*(run_job(context, worker.gateways, job_id=job.id) for _ in range(2)))

    assert len(worker.sent) == 1


async def test_code_is_claimed_ahead_of_a_backlog_of_mail(enqueue, worker):
    await enqueue(JobKind.REQUEST_SUBMITTED, 1, count=CLAIM_BATCH_SIZE)
    await enqueue(JobKind.RESET_CODE_REQUESTED, 1)

    assert JobKind.RESET_CODE_REQUESTED in {job.kind for job in await worker.claim_jobs()}


@given(st.integers(min_value=1, max_value=10**6))
def test_retry_delay_doubles_up_to_its_maximum(failure_count):
    delay = get_retry_delay(failure_count)

    assert timedelta() < delay <= MAX_RETRY_DELAY
    assert get_retry_delay(failure_count + 1) == min(2 * delay, MAX_RETRY_DELAY)
