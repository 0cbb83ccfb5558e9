import pytest

from tests.gateways import InlineWorker


@pytest.fixture
def worker(context):
    return InlineWorker(context)


@pytest.fixture
def receive_code(client, worker):
    async def request_and_read_code(phone):
        (await client.post("/auth/reset-code", json={"phone": phone})).raise_for_status()
        await worker.run_due_jobs()
        return worker.sent[-1].code

    return request_and_read_code
