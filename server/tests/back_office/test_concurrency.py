import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from lanyuan.ledger.check import check_ledger
from lanyuan.orders.models import Order
from lanyuan.purchase_requests.models import PurchaseRequest
from lanyuan.users.models import User
from tests.back_office.support import BALANCE_FEN, DEPOSIT_FEN, QTY, SHARES, read_body
from tests.support import wait_until_blocked


@pytest.fixture
def race(database):
    """Starts calls while a row is locked, and releases it once all of them wait."""

    async def run_race(model, row_id, *calls):
        async with asyncio.TaskGroup() as group, database.transaction() as session:
            await session.execute(select(model).filter_by(id=int(row_id)).with_for_update())
            tasks = []
            for call in calls:
                tasks.append(group.create_task(call))
                await wait_until_blocked(database, len(tasks))
        async with database.autocommit() as session:
            assert await check_ledger(session) == []
        return [task.result() for task in tasks]

    return run_race


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def test_request_converts_once(back_office, race):
    request = await back_office.create_accepted_request()
    calls = [back_office.post(f"/requests/{request.id}/convert", depositFen=1) for _ in range(3)]

    responses = await race(PurchaseRequest, request.id, *calls)

    assert count_statuses(responses) == {201: 1, 409: 2}


async def test_order_settles_once(back_office, race):
    order = await back_office.create_order("shipped")
    calls = [back_office.post_order(order, "settle", shares=SHARES) for _ in range(3)]

    responses = await race(Order, order["id"], *calls)

    assert count_statuses(responses) == {201: 1, 409: 2}


async def test_deposit_is_paid_once(back_office, race):
    order = await back_office.create_order()
    calls = [back_office.pay(order, "deposit", DEPOSIT_FEN) for _ in range(3)]

    responses = await race(Order, order["id"], *calls)

    assert count_statuses(responses) == {201: 1, 409: 2}


async def test_simultaneous_retries_write_one_entry(back_office, grower, race):
    calls = [back_office.prepay(500, key="retry") for _ in range(3)]

    responses = await race(User, grower.id, *calls)

    assert len({read_body(response)["id"] for response in responses}) == 1
    assert await back_office.read_amounts() == (500, 0)


async def test_first_entries_of_an_account_all_count(back_office, grower, race):
    await race(User, grower.id, *(back_office.prepay(amount_fen) for amount_fen in (1, 20, 300)))

    assert await back_office.read_amounts() == (321, 0)


async def test_available_amount_is_spent_once(back_office, grower, race):
    orders = [await back_office.create_order() for _ in range(2)]
    await back_office.prepay(500)
    payments = [back_office.pay(order, "deposit", 500, source="available") for order in orders]

    responses = await race(User, grower.id, *payments, back_office.refund(500))

    assert count_statuses(responses) == {201: 1, 409: 2}


async def test_entry_is_reversed_once(back_office, grower, race):
    await back_office.prepay(5000)
    entry = read_body(await back_office.prepay(500))

    await race(User, grower.id, *(back_office.reverse(entry) for _ in range(3)))

    assert await back_office.read_amounts() == (5000, 0)


async def test_cancellation_refunds_a_payment_that_overtook_it(back_office, race):
    order = await back_office.create_order("ready")
    payment = back_office.pay(order, "balance", BALANCE_FEN)

    await race(Order, order["id"], payment, back_office.post_order(order, "cancel"))

    assert await back_office.read_amounts() == (DEPOSIT_FEN + BALANCE_FEN, 0)


async def test_payment_is_refused_after_a_cancellation_that_overtook_it(back_office, race):
    order = await back_office.create_order("ready")
    payment = back_office.pay(order, "balance", BALANCE_FEN)

    _, response = await race(Order, order["id"], back_office.post_order(order, "cancel"), payment)

    assert response.json()["code"] == "orderClosed"


async def test_line_is_planned_once(back_office, race):
    order = await back_office.create_order()
    calls = [back_office.plan_production(order, qty=QTY) for _ in range(2)]

    responses = await race(Order, order["id"], *calls)

    assert count_statuses(responses) == {201: 1, 422: 1}


async def test_simultaneous_transfers_form_one_route(back_office, race):
    production = await back_office.create_growing_production()
    calls = [back_office.post_production(production, "transfer", nurseryName=name) for name in "AB"]

    _, response = await race(Order, production["orderId"], *calls)

    assert [step["fromNurseryName"] for step in response.json()["transfers"]] == ["佛山苗圃", "A"]


async def test_burst_of_mixed_writes_keeps_the_ledger_sound(back_office, database):
    orders = [await back_office.create_order("ready") for _ in range(4)]
    calls = []
    for order in orders * 3:
        calls += [
            back_office.prepay(20_000),
            back_office.pay(order, "balance", 35_000, source="available"),
            back_office.refund(10_000),
            back_office.pay(order, "balance", 35_000),
            back_office.post_order(order, "ship" if order in orders[:2] else "cancel"),
            back_office.post_order(order, "settle", shares=SHARES),
        ]

    responses = await asyncio.gather(*calls)

    assert set(count_statuses(responses)) == {200, 201, 409}
    async with database.autocommit() as session:
        assert await check_ledger(session) == []
