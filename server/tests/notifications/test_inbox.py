from lanyuan.notifications.models import RecordKind


async def list_items(client, **parameters):
    return (await client.get("/notifications", params=parameters)).json()["items"]


async def count_unread(client):
    return (await client.get("/notifications/unread-count")).json()["count"]


async def test_inbox_holds_the_facts_of_a_change(grower, grower_client, notify):
    await notify(grower, kind=RecordKind.LEDGER, status="deposit", amount_fen=4_000_000_000)

    (item,) = await list_items(grower_client)
    assert item == {
        "id": item["id"],
        "kind": "ledger",
        "recordId": "7",
        "number": "SO-1",
        "status": "deposit",
        "amountFen": 4_000_000_000,
        "isRead": False,
        "createdAt": "2025-01-10T02:00:00Z",
    }


async def test_notifying_takes_one_statement(grower, notify, statements):
    statements.clear()

    await notify(grower)

    assert len(statements) == 1


async def test_pages_run_from_newest_to_oldest(grower, grower_client, notify):
    for record_id in (1, 2, 3):
        await notify(grower, record_id=record_id)

    first_page = (await grower_client.get("/notifications", params={"limit": 2})).json()
    items = first_page["items"] + await list_items(grower_client, cursor=first_page["nextCursor"])

    assert [item["recordId"] for item in items] == ["3", "2", "1"]


async def test_reading_one_lowers_the_unread_count(grower, grower_client, notify):
    await notify(grower)
    await notify(grower)
    newest, _oldest = await list_items(grower_client)

    await grower_client.post(f"/notifications/{newest['id']}/read")

    assert await count_unread(grower_client) == 1


async def test_reading_all_leaves_later_arrivals_unread(grower, grower_client, notify):
    await notify(grower)
    (seen,) = await list_items(grower_client)
    await notify(grower)

    await grower_client.post("/notifications/read", json={"throughId": seen["id"]})

    assert [item["isRead"] for item in await list_items(grower_client)] == [False, True]


async def test_another_account_cannot_see_or_read_a_notification(
    connect, factory, grower, grower_client, notify
):
    await notify(grower)
    (item,) = await list_items(grower_client)
    other_client = connect(await factory.sign_in(await factory.create_grower()))

    response = await other_client.post(f"/notifications/{item['id']}/read")
    await other_client.post("/notifications/read", json={"throughId": item["id"]})

    assert response.status_code == 404
    assert await list_items(other_client) == []
    assert await count_unread(grower_client) == 1


async def test_inbox_hides_kinds_without_permission(connect, factory, notify):
    grower = await factory.create_grower(permissions=["orders"])
    client = connect(await factory.sign_in(grower))
    for kind in RecordKind:
        await notify(grower, kind=kind)

    assert [item["kind"] for item in await list_items(client)] == ["order"]
    assert await count_unread(client) == 1
