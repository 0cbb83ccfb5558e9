import asyncio

import pytest
from sqlalchemy import select, text

from lanyuan.core.idempotency import IdempotencyRecord
from lanyuan.ledger.models import Account
from lanyuan.metadata import metadata
from lanyuan.orders.models import Order, OrderStatus
from lanyuan.purchase_requests.models import RequestStatus
from lanyuan.users.models import User
from tests.factories import PASSWORD
from tests.support import wait_until_blocked

NO_BLOCKERS = {"openRequestCount": 0, "openOrderCount": 0, "hasFunds": False}


def delete_account(client, password=PASSWORD):
    return client.post("/me/deletion", json={"password": password})


async def get_blockers(client):
    return (await client.get("/me/deletion")).json()


async def create_order(factory, grower, status):
    request = await factory.create_request(
        grower, status=RequestStatus.CONVERTED, order_id=1, qty=3, price_fen=100
    )
    return await factory.create(
        Order,
        user_id=grower.id,
        request_id=request.id,
        status=status,
        deposit_fen=100,
        balance_fen=200,
        history=[],
        created_at=request.created_at,
    )


async def dump_database(database):
    async with database.autocommit() as session:
        queries = [text(f'SELECT t::text FROM "{name}" t') for name in metadata.tables]
        return "\n".join([row for query in queries for row in await session.scalars(query)])


async def test_deletion_leaves_no_personal_data_in_any_table(
    client, connect, staff_client, factory, database
):
    profile = {"account": "wangfang", "phone": "13812345678", "displayName": "王芳兰园"}
    manager = {"managerName": "Lin", "managerPhone": "13700000000", "permissions": ["shop"]}
    await staff_client.post("/admin/growers", json=profile | manager | {"password": PASSWORD})
    async with database.autocommit() as session:
        grower = (await session.scalars(select(User))).one()
    await factory.create_request(grower, status=RequestStatus.REJECTED, note="Ask for my son")
    form = {"name": "王芳", "phone": grower.phone, "region": "青州", "scale": "5亩", "message": ""}
    (await client.post("/applications", json=form)).raise_for_status()
    await client.post("/auth/reset-code", json={"phone": grower.phone})
    await client.post("/auth/login", json={"account": grower.account, "password": "wrong"})

    response = await delete_account(connect(await factory.sign_in(grower)))

    dump = await dump_database(database)
    personal_data = [*profile.values(), "王芳", "Gate 3", "13800000000", "Ask for my son"]
    assert response.status_code == 204
    assert [value for value in personal_data if value in dump] == []


async def test_deletion_leaves_no_digest_of_a_submitted_form(grower, grower_client, database):
    common = {"phone": grower.phone, "region": "青州"}
    forms = {
        "/addresses": common | {"contact": "王芳", "detail": "3 号门"},
        "/applications": common | {"name": "王芳", "scale": "5亩"},
    }
    for path, form in forms.items():
        response = await grower_client.post(path, json=form, headers={"Idempotency-Key": path})
        response.raise_for_status()

    await delete_account(grower_client)

    async with database.autocommit() as session:
        assert list(await session.scalars(select(IdempotencyRecord))) == []


async def test_deletion_is_audited(grower, grower_client, staff_client):
    await delete_account(grower_client)

    [record] = (await staff_client.get("/admin/audit-records")).json()["items"]
    assert (record["action"], record["subjectId"]) == ("grower.delete", str(grower.id))


async def test_deletion_keeps_financial_records(factory, grower, grower_client, staff_client):
    order = await create_order(factory, grower, OrderStatus.SETTLED)
    for movement in ("prepayments", "refunds"):
        await staff_client.post(
            f"/admin/growers/{grower.id}/{movement}",
            json={"amountFen": 500},
            headers={"Idempotency-Key": movement},
        )

    (await delete_account(grower_client)).raise_for_status()

    assert (await staff_client.get(f"/admin/orders/{order.id}")).json()["totalFen"] == 300
    entries = (await staff_client.get("/admin/ledger")).json()["items"]
    assert sorted(entry["amountFen"] for entry in entries) == [-500, 500]


async def test_deleted_account_can_neither_use_a_token_nor_sign_in(client, grower, grower_client):
    await delete_account(grower_client)

    credentials = {"account": grower.account, "password": PASSWORD}
    assert (await grower_client.get("/me")).status_code == 401
    assert (await client.post("/auth/login", json=credentials)).status_code == 401


async def test_every_token_of_a_deleted_account_gets_account_deleted(
    connect, factory, grower, grower_client
):
    other_phone_client = connect(await factory.sign_in(grower))

    await delete_account(grower_client)

    assert (await other_phone_client.get("/me")).json()["code"] == "accountDeleted"


async def test_revoked_token_of_an_existing_account_gets_unauthenticated(grower_client):
    await grower_client.post("/auth/logout")

    assert (await grower_client.get("/me")).json()["code"] == "unauthenticated"


async def test_deletion_leaves_other_accounts_alone(connect, factory, grower_client):
    other_grower = await factory.create_grower()
    request = await factory.create_request(other_grower, note="Kept")
    other_client = connect(await factory.sign_in(other_grower))

    (await delete_account(grower_client)).raise_for_status()

    assert (await other_client.get(f"/requests/{request.id}")).json()["note"] == "Kept"
    assert len((await other_client.get("/addresses")).json()["items"]) == 1


async def test_wrong_password_deletes_nothing(grower_client):
    response = await delete_account(grower_client, "wrong")

    assert response.json()["fields"] == {"password": "wrongPassword"}
    assert (await grower_client.get("/me")).status_code == 200


@pytest.mark.parametrize("status", ["submitted", "reviewing", "accepted"])
async def test_open_request_blocks_deletion(factory, grower, grower_client, status):
    await factory.create_request(grower, status=RequestStatus(status))

    assert await get_blockers(grower_client) == NO_BLOCKERS | {"openRequestCount": 1}
    assert (await delete_account(grower_client)).json()["code"] == "deletionBlocked"


@pytest.mark.parametrize("status", ["awaitingDeposit", "inProduction", "ready", "shipped"])
async def test_open_order_blocks_deletion(factory, grower, grower_client, status):
    await create_order(factory, grower, OrderStatus(status))

    assert await get_blockers(grower_client) == NO_BLOCKERS | {"openOrderCount": 1}
    assert (await delete_account(grower_client)).json()["code"] == "deletionBlocked"


async def test_one_fen_blocks_deletion(factory, grower, grower_client):
    await factory.create(Account, user_id=grower.id, balance_fen=1, escrow_fen=0)

    assert await get_blockers(grower_client) == NO_BLOCKERS | {"hasFunds": True}
    assert (await delete_account(grower_client)).json()["code"] == "deletionBlocked"


async def test_funds_that_arrive_during_deletion_block_it(database, grower, grower_client):
    async with database.transaction() as session:
        session.add(Account(user_id=grower.id, balance_fen=1, escrow_fen=0))
        await session.flush()
        deletion = asyncio.create_task(delete_account(grower_client))
        await wait_until_blocked(database)

    assert (await deletion).status_code == 409
