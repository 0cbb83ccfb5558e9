"""The production worker as a process, with real Redis, SMTP and HTTP servers."""

from datetime import UTC, datetime

import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer

from dev.processes import build_environment
from tests.processes import (
    HOST,
    RedisServer,
    SmtpServer,
    run_worker_process,
    wait_until,
)


@pytest.fixture(autouse=True)
def use_system_time(clock):
    clock.time = datetime.now(UTC)


@pytest.fixture
async def redis_server():
    server = RedisServer()
    await server.start()
    yield server
    await server.stop()


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
async def sms_gateway():
    """Answers each POST with the next of `statuses`, then with 200."""

    async def record_post(request):
        server.posts.append(await request.json() | {"auth": request.headers["Authorization"]})
        return web.Response(status=server.statuses.pop(0) if server.statuses else 200)

    application = web.Application()
    application.router.add_post("/sms", record_post)
    async with TestServer(application, host=HOST) as server:
        server.posts, server.statuses = [], []
        yield server


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "worker.log"


@pytest.fixture
def start_worker(database, settings, redis_server, smtp_server, sms_gateway, log_path):
    environment = build_environment(settings) | {
        "REDIS_URL": redis_server.url,
        "SMS_GATEWAY_URL": str(sms_gateway.make_url("/sms")),
        "SMS_GATEWAY_TOKEN": "gateway-token",
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_STARTTLS": "false",
        "MAIL_FROM": "noreply@example.com",
        "APPLICATIONS_EMAIL": "franchise@example.com",
    }
    return lambda: run_worker_process(environment, log_path)


@pytest.fixture
async def submit_request(factory, grower, grower_client):
    binding = await factory.create_binding(grower, months=["2999-01"])
    address = await factory.create_address(grower)
    body = {
        "addressId": str(address.id),
        "arrivalMonth": "2999-01",
        "lines": [{"specId": str(binding.spec_id), "qty": 3, "priceFen": binding.price_fen}],
    }

    async def post_request(key):
        headers = {"Idempotency-Key": key}
        response = await grower_client.post("/requests", json=body, headers=headers)
        return response.raise_for_status().json()["number"]

    return post_request


async def test_request_submitted_while_redis_is_down_is_mailed_when_it_returns(
    start_worker, submit_request, redis_server, smtp_server, log_path
):
    with start_worker():
        first_number = await submit_request("before")
        await wait_until(lambda: smtp_server.mails)
        await redis_server.stop()
        second_number = await submit_request("during")
        await wait_until(lambda: "dispatch_failed" in log_path.read_text())
        await redis_server.start()
        await wait_until(lambda: len(smtp_server.mails) > 1)

    assert [mail["Subject"] for mail in smtp_server.mails] == [
        f"新采购申请 {first_number}",
        f"新采购申请 {second_number}",
    ]


async def test_worker_started_before_redis_waits_for_it(
    start_worker, submit_request, redis_server, smtp_server, log_path
):
    await redis_server.stop()
    number = await submit_request("key")

    with start_worker():
        await wait_until(lambda: "Cannot connect to redis" in log_path.read_text())
        await redis_server.start()
        (mail,) = await wait_until(lambda: smtp_server.mails)

    assert number in mail["Subject"]


async def test_request_submitted_while_worker_and_mail_server_are_down_is_mailed(
    start_worker, submit_request, grower, smtp_server, log_path
):
    smtp_server.stop()
    await submit_request("key")

    with start_worker():
        await wait_until(lambda: "job_failed" in log_path.read_text())
        smtp_server.start()
        (mail,) = await wait_until(lambda: smtp_server.mails)

    assert mail["To"] == grower.manager_email
    assert "合计：¥37.50" in mail.get_body().get_content()


async def test_refused_sms_is_posted_again_and_never_logged(
    start_worker, client, grower, sms_gateway, log_path
):
    sms_gateway.statuses.append(503)
    await client.post("/auth/reset-code", json={"phone": grower.phone})

    with start_worker():
        await wait_until(lambda: "job_done" in log_path.read_text())

    assert [(post["phone"], post["auth"]) for post in sms_gateway.posts] == [
        (grower.phone, "Bearer gateway-token")
    ] * 2
    secrets = [grower.phone, "gateway-token", *(post["code"] for post in sms_gateway.posts)]
    assert [secret for secret in secrets if secret in log_path.read_text()] == []


async def test_worker_exits_cleanly_on_sigterm(start_worker, submit_request, smtp_server):
    await submit_request("key")

    with start_worker() as process:
        await wait_until(lambda: smtp_server.mails)
        process.terminate()
        await wait_until(lambda: process.poll() is not None)

    assert process.returncode == 0


def test_worker_names_missing_gateway_settings(settings, log_path):
    with run_worker_process(build_environment(settings), log_path) as process:
        assert process.wait(timeout=60) == 1

    assert "SMS_GATEWAY_URL" in log_path.read_text()
