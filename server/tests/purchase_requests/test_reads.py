import pytest


async def list_ids(client, **query):
    page = (await client.get("/requests", params=query)).json()
    return [int(request["id"]) for request in page["items"]], page["nextCursor"]


async def test_new_request_does_not_shift_later_pages(factory, grower, grower_client):
    ids = [(await factory.create_request(grower)).id for _ in range(3)]

    first_ids, cursor = await list_ids(grower_client, limit=2)
    await factory.create_request(grower)

    assert first_ids == [ids[2], ids[1]]
    assert await list_ids(grower_client, cursor=cursor) == ([ids[0]], None)


async def test_list_filters_by_status(factory, grower, grower_client):
    await factory.create_request(grower)
    accepted = await factory.create_request(grower, status="accepted")

    assert await list_ids(grower_client, status="accepted") == ([accepted.id], None)


async def test_another_growers_request_is_invisible(factory, grower_client):
    request = await factory.create_request(await factory.create_grower())

    assert await list_ids(grower_client) == ([], None)
    assert (await grower_client.get(f"/requests/{request.id}")).status_code == 404
    assert (await grower_client.post(f"/requests/{request.id}/cancel")).status_code == 404


@pytest.mark.parametrize("request_id", ["abc", "0", "-1", "1.0", "9" * 30, "%00", "１"])
async def test_malformed_id_is_404(grower_client, request_id):
    response = await grower_client.get(f"/requests/{request_id}")

    assert (response.status_code, response.json()["code"]) == (404, "notFound")
