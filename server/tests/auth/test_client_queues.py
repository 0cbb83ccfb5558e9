import asyncio
from collections import Counter

from httpx import ASGITransport, AsyncClient

from lanyuan.core.passwords import MAX_PENDING_CHECKS
from tests.factories import PASSWORD


async def test_flood_from_one_client_does_not_block_another(
    app, client, grower, passwords, monkeypatch
):
    release_flood = asyncio.Event()
    verify_password = passwords.verify_password

    async def verify_after_release(password, password_hash):
        if password != PASSWORD:
            await release_flood.wait()
        return await verify_password(password, password_hash)

    monkeypatch.setattr(passwords, "verify_password", verify_after_release)
    transport = ASGITransport(app, client=("203.0.113.9", 1))
    async with AsyncClient(transport=transport, base_url="http://api") as flooder:
        flood = [
            asyncio.create_task(
                flooder.post("/auth/login", json={"account": f"name{index}", "password": "x"})
            )
            for index in range(MAX_PENDING_CHECKS + 1)
        ]
        await asyncio.wait(flood, return_when=asyncio.FIRST_COMPLETED)

        response = await client.post(
            "/auth/login", json={"account": grower.account, "password": PASSWORD}
        )

        release_flood.set()
        flood_statuses = Counter(item.status_code for item in await asyncio.gather(*flood))

    assert response.status_code == 200
    assert flood_statuses == {401: MAX_PENDING_CHECKS, 429: 1}
