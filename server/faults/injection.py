"""The faults. Each returns once its service is started again; nothing else is restarted."""

import asyncio
import signal
import time
from collections.abc import Awaitable, Callable
from functools import partial

from faults.client import FaultError
from faults.deployment import Deployment
from faults.services import wait_until_accepting
from faults.workload import Workload

Fault = Callable[[Deployment, Workload], Awaitable[str]]

MAX_OUTAGE_RESPONSE_SECONDS = 3
OUTAGE_SECONDS = 2
WRITES_WITHOUT_REDIS = 100
OUTAGE_PROBES = (
    ("GET", "/health/ready"),
    ("GET", "/verify/ZZ000000000000"),
    ("GET", "/admin/ledger"),
    ("GET", "/admin/exports/growers"),
    ("POST", "/admin/imports/growers"),
)


async def kill_api(deployment: Deployment, _workload: Workload) -> str:
    await deployment.api.stop(signal.SIGKILL)
    await deployment.api.start()
    return "SIGKILL to the API"


async def kill_worker(deployment: Deployment, _workload: Workload) -> str:
    await deployment.worker.stop(signal.SIGKILL)
    await deployment.worker.start()
    return "SIGKILL to the worker"


async def stop_redis(deployment: Deployment, workload: Workload) -> str:
    await deployment.redis.stop(signal.SIGKILL)
    await workload.wait_for_writes(WRITES_WITHOUT_REDIS)
    await deployment.redis.start()
    return f"Redis stopped for {WRITES_WITHOUT_REDIS} writes"


async def restart_postgres(
    deployment: Deployment, workload: Workload, *, mode: str, stop_signal: signal.Signals
) -> str:
    await deployment.postgres.stop(stop_signal)
    durations: list[float] = []
    end_time = time.monotonic() + OUTAGE_SECONDS
    while time.monotonic() < end_time:
        durations += [await _probe_outage(deployment, workload, *probe) for probe in OUTAGE_PROBES]
        await asyncio.sleep(0.1)

    await deployment.postgres.start()
    await wait_until_accepting(deployment.database_url)
    start_time = time.monotonic()
    await workload.wait_for_writes(1)
    return (
        f"PostgreSQL {mode} shutdown: slowest of {len(durations)} 503s {max(durations):.2f} s, "
        f"first write {time.monotonic() - start_time:.2f} s after its return"
    )


async def _probe_outage(
    deployment: Deployment, workload: Workload, method: str, path: str
) -> float:
    headers = {"Authorization": f"Bearer {workload.staff_token}"}
    start_time = time.monotonic()
    async with workload.client.session.request(
        method, deployment.api_url + path, headers=headers
    ) as response:
        duration = time.monotonic() - start_time
    if response.status != 503 or duration > MAX_OUTAGE_RESPONSE_SECONDS:
        raise FaultError(
            f"Without a database, {method} {path} answered {response.status} in {duration:.1f} s."
        )
    return duration


FAULTS: tuple[Fault, ...] = (
    kill_api,
    kill_api,
    kill_worker,
    stop_redis,
    partial(restart_postgres, mode="fast", stop_signal=signal.SIGINT),
    # An immediate shutdown writes no checkpoint, so the next start replays the log.
    partial(restart_postgres, mode="immediate", stop_signal=signal.SIGQUIT),
)
