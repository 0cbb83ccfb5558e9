"""The production API and worker, with every service that they use."""

import asyncio
import os
import secrets
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from aiosmtpd.controller import Controller

from dev.databases import SERVER_DIRECTORY, migrate_database
from dev.processes import find_free_port
from faults.processes import LOOPBACK, ChildProcess
from faults.services import (
    DATABASE_ROLE,
    Mailbox,
    create_postgres,
    create_redis,
    wait_until_accepting,
)


@dataclass(frozen=True)
class Deployment:
    postgres: ChildProcess
    redis: ChildProcess
    api: ChildProcess
    worker: ChildProcess
    mailbox: Mailbox
    environment: dict[str, str]

    @property
    def api_url(self) -> str:
        return f"http://{LOOPBACK}:{self.api.port}"

    @property
    def database_url(self) -> str:
        return self.environment["DATABASE_URL"]

    async def run_cli(self, *arguments: str, stdin: str = "") -> subprocess.CompletedProcess[str]:
        return await asyncio.to_thread(
            subprocess.run,
            [sys.executable, "-m", "lanyuan.cli", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            input=stdin,
            capture_output=True,
            text=True,
        )


@asynccontextmanager
async def start_deployment(directory: Path) -> AsyncIterator[Deployment]:
    """Every address is a free loopback port, and no setting is inherited from the environment."""
    postgres, redis = create_postgres(directory), create_redis(directory)
    api_port, smtp_port = find_free_port(), find_free_port()
    environment = {
        "PATH": os.environ["PATH"],
        "DATABASE_URL": f"postgresql://{DATABASE_ROLE}@{LOOPBACK}:{postgres.port}/postgres",
        "REDIS_URL": f"redis://{LOOPBACK}:{redis.port}/0",
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_BASE_URL": f"http://{LOOPBACK}:{api_port}",
        "UPLOADS_DIRECTORY": str(directory / "uploads"),
        # The worker requires a gateway, although no run requests an SMS.
        "SMS_GATEWAY_URL": f"http://{LOOPBACK}:{api_port}/unused",
        "SMS_GATEWAY_TOKEN": secrets.token_hex(16),
        "SMTP_HOST": LOOPBACK,
        "SMTP_PORT": str(smtp_port),
        "SMTP_STARTTLS": "false",
        "MAIL_FROM": "noreply@example.com",
        "APPLICATIONS_EMAIL": "franchise@example.com",
    }
    api = ChildProcess(
        [sys.executable, "-m", "lanyuan.main", "--host", LOOPBACK, "--port", str(api_port)],
        SERVER_DIRECTORY,
        directory / "api.log",
        port=api_port,
        environment=environment,
    )
    worker = ChildProcess(
        [sys.executable, "-m", "lanyuan.worker"],
        SERVER_DIRECTORY,
        directory / "worker.log",
        environment=environment,
    )
    deployment = Deployment(postgres, redis, api, worker, Mailbox(), environment)
    async with AsyncExitStack() as stack:
        smtp_server = Controller(deployment.mailbox, hostname=LOOPBACK, port=smtp_port)
        smtp_server.start()
        stack.callback(smtp_server.stop)
        for process in (postgres, redis, api, worker):
            stack.push_async_callback(process.stop)
        await asyncio.gather(postgres.start(), redis.start())
        await wait_until_accepting(deployment.database_url)
        migrate_database(deployment.database_url)
        await asyncio.gather(api.start(), worker.start())
        yield deployment
