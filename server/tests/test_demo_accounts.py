import json

from sqlalchemy import func, select

from dev.demo import load_demo_data
from dev.demo.accounts import ACCOUNTS_PATH
from lanyuan.purchase_requests.models import PurchaseRequest


async def count_requests(database):
    async with database.autocommit() as session:
        return await session.scalar(select(func.count(PurchaseRequest.id)))


async def test_demo_data_loads_once_and_every_listed_login_works(context, client):
    await load_demo_data(context)
    request_count = await count_requests(context.database)
    await load_demo_data(context)

    assert await count_requests(context.database) == request_count
    for login in json.loads(ACCOUNTS_PATH.read_bytes()):
        path = "/admin/login" if login["account"] == "staff" else "/auth/login"
        assert (await client.post(path, json=login)).status_code == 200
