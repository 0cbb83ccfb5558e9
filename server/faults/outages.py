"""Runs submits and payments while services fail, and checks that each is stored exactly once."""

import asyncio
from random import Random

from faults.accounts import create_grower, create_spec
from faults.client import RetryingClient
from faults.deployment import Deployment
from faults.injection import FAULTS
from faults.processes import LOOPBACK
from faults.proxy import DroppingProxy
from faults.verification import verify_mail, verify_writes
from faults.workload import Workload

GROWER_COUNT = 4
CLIENTS_PER_GROWER = 4
FAULT_ROUND_COUNT = 2


async def run_outages(
    deployment: Deployment, client: RetryingClient, staff_token: str, *, seed: int, write_count: int
) -> None:
    spec_id = await create_spec(client, staff_token)
    growers = [await create_grower(client, staff_token, spec_id, i) for i in range(GROWER_COUNT)]
    proxy = DroppingProxy(deployment.api.port, Random(seed))
    async with await asyncio.start_server(proxy.relay_connection, LOOPBACK, 0) as proxy_server:
        proxy_url = f"http://{LOOPBACK}:{proxy_server.sockets[0].getsockname()[1]}"
        proxied_client = RetryingClient(client.session, proxy_url)
        workload = Workload(proxied_client, staff_token, spec_id, Random(seed))
        async with asyncio.TaskGroup() as tasks:
            for index, grower in enumerate(growers * CLIENTS_PER_GROWER):
                tasks.create_task(workload.run_client(f"client{index}", grower))
            await _inject_faults(deployment, workload, Random(seed), write_count)
            workload.is_stopping = True
        # The proxy waits for its open connections when it stops.
        await client.session.close()

    retries = ", ".join(f"{n} {cause}" for cause, n in proxied_client.retry_counts.items())
    print(f"Acknowledged {len(workload.requests)} submits and {len(workload.payments)} payments.")
    print(f"The proxy cut {proxy.drop_count} connections. Retries: {retries}.")
    await verify_writes(deployment, workload)
    print("Each write is stored exactly once, and check-ledger passes.")
    repeat_count = await verify_mail(deployment)
    print(f"Every request was mailed to its manager; {repeat_count} mails were sent twice.")


async def _inject_faults(
    deployment: Deployment, workload: Workload, random: Random, write_count: int
) -> None:
    """Faults are spaced by writes, not by time, so that each one strikes under load."""
    faults = list(FAULTS) * FAULT_ROUND_COUNT
    random.shuffle(faults)
    interval = write_count // (len(faults) + 1) + 1
    for inject_fault in faults:
        await workload.wait_for_writes(interval)
        print(f"At write {workload.write_count}: {await inject_fault(deployment, workload)}")
    await workload.wait_for_writes(interval)
