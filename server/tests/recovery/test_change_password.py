import asyncio

from lanyuan.core import passwords
from lanyuan.shop.models import Binding
from tests.factories import PASSWORD

NEW_PASSWORD = "another password"


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/me/password", json=body)


async def test_change_replaces_the_password(client, grower, grower_client):
    await change_password(grower_client)

    body = {"account": grower.account, "password": NEW_PASSWORD}
    assert (await client.post("/auth/login", json=body)).status_code == 200


async def test_change_ends_only_the_other_sessions(connect, factory, grower, grower_client):
    other_client = connect(await factory.sign_in(grower))

    await change_password(grower_client)

    assert (await grower_client.get("/me")).status_code == 200
    assert (await other_client.get("/me")).status_code == 401


async def test_wrong_current_password_is_a_field_error(grower_client):
    response = await change_password(grower_client, "wrong")

    assert response.status_code == 422
    assert response.json()["fields"] == {"currentPassword": "wrongPassword"}


async def test_five_wrong_passwords_lock_further_attempts(grower_client):
    statuses = [(await change_password(grower_client, "wrong")).status_code for _ in range(5)]

    assert statuses == [422, 422, 422, 422, 423]
    assert (await change_password(grower_client)).status_code == 423


async def test_change_is_refused_while_hashing_is_saturated(grower_client, monkeypatch):
    monkeypatch.setattr(passwords, "MAX_PENDING_CHECKS", 0)

    assert (await change_password(grower_client)).status_code == 429


async def test_change_does_not_wait_for_a_price_import(database, factory, grower, grower_client):
    spec = await factory.create_spec(await factory.create_variety())
    async with database.transaction() as session, asyncio.timeout(10):
        session.add(Binding(user_id=grower.id, spec_id=spec.id))
        await session.flush()

        assert (await change_password(grower_client)).status_code == 204
