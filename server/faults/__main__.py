"""`python -m faults outages` and `python -m faults limits`. A failed run keeps its logs."""

import asyncio
import shutil
import tempfile
from collections.abc import Awaitable, Callable
from functools import partial
from pathlib import Path

import aiohttp
import typer

from faults.accounts import create_staff_token
from faults.client import RetryingClient
from faults.deployment import Deployment, start_deployment
from faults.limits import run_limits
from faults.outages import run_outages

Scenario = Callable[[Deployment, RetryingClient, str], Awaitable[None]]

RUN_TIMEOUT_SECONDS = 900
# The app's own timeout.
CALL_TIMEOUT = aiohttp.ClientTimeout(total=10)

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("outages")
def check_outages(seed: int = 1, writes: int = 2000) -> None:
    """Submit and pay while the API, the worker, PostgreSQL, Redis and the network fail."""
    asyncio.run(_run_scenario(partial(run_outages, seed=seed, write_count=writes)))


@cli.command("limits")
def check_limits() -> None:
    """Send oversized, nested and highly compressed input under a memory cap. Linux only."""
    asyncio.run(_run_scenario(run_limits))


async def _run_scenario(scenario: Scenario) -> None:
    directory = Path(tempfile.mkdtemp(prefix="lanyuan-faults-"))
    print(f"Data and logs: {directory}")
    async with (
        asyncio.timeout(RUN_TIMEOUT_SECONDS),
        start_deployment(directory) as deployment,
        aiohttp.ClientSession(timeout=CALL_TIMEOUT) as session,
    ):
        client = RetryingClient(session, deployment.api_url)
        await scenario(deployment, client, await create_staff_token(deployment, client))
    shutil.rmtree(directory)
    print("Passed.")


if __name__ == "__main__":
    cli()
