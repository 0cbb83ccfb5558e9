import asyncio

import pytest

from lanyuan.addresses import service

ADDRESS = {"contact": "东棚", "phone": "13800000000", "region": "山东省", "detail": "Gate 3"}


async def create_address(client, **overrides):
    return (await client.post("/addresses", json=ADDRESS | overrides)).json()["id"]


async def list_addresses(client):
    return (await client.get("/addresses")).json()["items"]


async def list_default_ids(client):
    return [address["id"] for address in await list_addresses(client) if address["isDefault"]]


async def test_first_address_becomes_the_default_and_is_listed_first(grower_client):
    first_id = await create_address(grower_client)
    second_id = await create_address(grower_client)

    listed = [(item["id"], item["isDefault"]) for item in await list_addresses(grower_client)]

    assert listed == [(first_id, True), (second_id, False)]


async def test_new_default_replaces_the_old_one(grower_client):
    await create_address(grower_client)
    second_id = await create_address(grower_client, isDefault=True)

    assert await list_default_ids(grower_client) == [second_id]


async def test_update_changes_the_fields_and_the_default(grower_client):
    await create_address(grower_client)
    address_id = await create_address(grower_client)
    changes = {"detail": "Gate 5", "isDefault": True}

    response = await grower_client.put(f"/addresses/{address_id}", json=ADDRESS | changes)

    assert response.json().items() >= changes.items()
    assert (await grower_client.get(f"/addresses/{address_id}")).json() == response.json()


async def test_clearing_the_default_moves_it_to_the_newest_address(grower_client):
    address_ids = [await create_address(grower_client) for _ in range(3)]

    await grower_client.put(f"/addresses/{address_ids[0]}", json=ADDRESS)

    assert await list_default_ids(grower_client) == [address_ids[2]]


async def test_only_address_stays_the_default(grower_client):
    address_id = await create_address(grower_client)

    response = await grower_client.put(f"/addresses/{address_id}", json=ADDRESS)

    assert response.json()["isDefault"] is True


async def test_deleting_the_default_promotes_another_address(grower_client):
    first_id = await create_address(grower_client)
    second_id = await create_address(grower_client)

    await grower_client.delete(f"/addresses/{first_id}")

    assert [item["id"] for item in await list_addresses(grower_client)] == [second_id]
    assert await list_default_ids(grower_client) == [second_id]


async def test_concurrent_defaults_leave_exactly_one(grower_client):
    await asyncio.gather(*(create_address(grower_client, isDefault=True) for _ in range(8)))

    assert len(await list_addresses(grower_client)) == 8
    assert len(await list_default_ids(grower_client)) == 1


async def test_resend_with_the_same_key_creates_one_address(grower_client):
    for _ in range(2):
        await grower_client.post("/addresses", json=ADDRESS, headers={"Idempotency-Key": "key"})

    assert len(await list_addresses(grower_client)) == 1


async def test_address_beyond_the_limit_is_409(grower_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_ADDRESS_COUNT", 1)
    await create_address(grower_client)

    response = await grower_client.post("/addresses", json=ADDRESS)

    assert (response.status_code, response.json()["code"]) == (409, "addressLimitReached")


async def test_each_bad_field_is_named(grower_client):
    body = {"contact": "　 ", "phone": "12345", "detail": "x" * 201}

    response = await grower_client.post("/addresses", json=body)

    assert response.json()["fields"] == {
        "contact": "required",
        "phone": "invalidPhone",
        "region": "required",
        "detail": "tooLong",
    }


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_another_growers_address_is_404(factory, grower_client, method):
    address = await factory.create_address(await factory.create_grower())

    response = await grower_client.request(method, f"/addresses/{address.id}", json=ADDRESS)

    assert response.status_code == 404
