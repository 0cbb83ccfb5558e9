import pytest

from tests.back_office.support import BALANCE_FEN, DEPOSIT_FEN, TOTAL_FEN


@pytest.mark.parametrize(
    ("status", "paid_fen", "due_now_fen"),
    [
        ("awaitingDeposit", 0, DEPOSIT_FEN),
        ("inProduction", DEPOSIT_FEN, 0),
        ("ready", DEPOSIT_FEN, BALANCE_FEN),
        ("shipped", TOTAL_FEN, 0),
        ("settled", TOTAL_FEN, 0),
        ("cancelled", 0, 0),
    ],
)
async def test_grower_sees_what_is_paid_and_due(
    back_office, grower_client, status, paid_fen, due_now_fen
):
    order = await back_office.create_order(status)

    body = (await grower_client.get(f"/orders/{order['id']}")).json()

    assert (body["paidFen"], body["dueNowFen"]) == (paid_fen, due_now_fen)


async def test_history_lists_every_status(back_office):
    order = await back_office.create_order("settled")

    statuses = [event["status"] for event in order["history"]]

    assert statuses == ["awaitingDeposit", "inProduction", "ready", "shipped", "settled"]


@pytest.mark.parametrize(
    ("status", "action", "target"),
    [
        ("awaitingDeposit", "ready", "ready"),
        ("inProduction", "ship", "shipped"),
        ("shipped", "cancel", "cancelled"),
        ("settled", "ship", "shipped"),
        ("cancelled", "cancel", "cancelled"),
    ],
)
async def test_illegal_transition_names_both_states(back_office, status, action, target):
    order = await back_office.create_order(status)

    response = await back_office.post_order(order, action)

    body = response.json()
    assert response.status_code == 409
    assert (body["currentStatus"], body["targetStatus"]) == (status, target)


async def test_list_holds_own_orders_newest_first(back_office, other_back_office, grower_client):
    older = await back_office.create_order()
    await other_back_office.create_order()
    newer = await back_office.create_order()

    page = (await grower_client.get("/orders")).json()

    assert [order["id"] for order in page["items"]] == [newer["id"], older["id"]]


async def test_list_is_filtered_by_status(back_office, grower_client):
    expected = await back_office.create_order("ready")
    await back_office.create_order()

    page = (await grower_client.get("/orders", params={"status": "ready"})).json()

    assert [order["id"] for order in page["items"]] == [expected["id"]]


async def test_staff_list_is_filtered_by_grower(back_office, other_back_office, grower):
    expected = await back_office.create_order()
    await other_back_office.create_order()

    page = await back_office.get("/orders", userId=grower.id)

    assert [order["id"] for order in page["items"]] == [expected["id"]]


async def test_detail_lists_production_orders(back_office, grower_client):
    production = await back_office.create_growing_production()

    order = (await grower_client.get(f"/orders/{production['orderId']}")).json()

    assert order["productionOrders"] == [production]


async def test_detail_hides_production_without_the_permission(
    back_office, staff_client, grower, grower_client
):
    production = await back_office.create_growing_production()
    await staff_client.patch(f"/admin/growers/{grower.id}", json={"permissions": ["orders"]})

    order = (await grower_client.get(f"/orders/{production['orderId']}")).json()

    assert order["productionOrders"] == []


async def test_lowering_the_deposit_to_what_is_paid_starts_production(back_office):
    order = await back_office.create_order()
    await back_office.pay(order, "deposit", 10_000)

    body = (await back_office.set_terms(order, depositFen=10_000)).json()

    assert (body["status"], body["balanceFen"]) == ("inProduction", 90_000)


async def test_deposit_cannot_fall_below_what_is_paid(back_office):
    order = await back_office.create_order("inProduction")

    response = await back_office.set_terms(order, depositFen=DEPOSIT_FEN - 1)

    assert response.json()["code"] == "overpayment"


async def test_terms_of_a_closed_order_cannot_change(back_office):
    order = await back_office.create_order("cancelled")

    response = await back_office.set_terms(order, depositFen=1)

    assert response.json()["code"] == "orderClosed"


async def test_cancellation_returns_payments_to_the_available_amount(back_office):
    await back_office.create_order("cancelled")

    assert await back_office.read_amounts() == (DEPOSIT_FEN, 0)


async def test_cancellation_of_an_unpaid_order_writes_no_entry(back_office):
    order = await back_office.create_order()

    response = await back_office.post_order(order, "cancel")

    assert response.json()["status"] == "cancelled"
    assert await back_office.list_entries() == []
