import asyncio
import re

import pytest
from sqlalchemy import delete, func, select, update

from lanyuan.catalogue.models import Variety
from lanyuan.purchase_requests.models import PurchaseRequest
from lanyuan.purchase_requests.schemas import RequestCreate
from lanyuan.purchase_requests.service import submit_request
from lanyuan.shop.models import Binding
from tests.support import wait_until_blocked


@pytest.fixture
def build_cart(factory, grower):
    """Returns a function that binds one spec for each (qty, price) and builds the body."""

    async def build(*lines, owner=grower):
        address = await factory.create_address(owner)
        body_lines = []
        for qty, price_fen in lines:
            binding = await factory.create_binding(owner, price_fen=price_fen)
            body_lines.append({"specId": str(binding.spec_id), "qty": qty, "priceFen": price_fen})
        return {"addressId": str(address.id), "arrivalMonth": "2025-03", "lines": body_lines}

    return build


@pytest.fixture
async def cart(build_cart):
    return await build_cart((3, 1250), (2, 800))


def submit(client, cart, key="key-1"):
    return client.post("/requests", json=cart, headers={"Idempotency-Key": key})


async def execute(database, statement):
    async with database.transaction() as session:
        return await session.execute(statement)


async def count_requests(database):
    return (await execute(database, select(func.count(PurchaseRequest.id)))).scalar()


async def test_request_is_totalled_and_listed_as_submitted(grower_client, cart):
    request = (await submit(grower_client, cart)).json()

    assert request["totalFen"] == 5350
    assert request["history"] == [{"status": "submitted", "at": "2025-01-10T02:00:00Z", "note": ""}]
    assert (await grower_client.get("/requests")).json()["items"] == [request]


async def test_number_has_the_shanghai_month(factory, grower, clock):
    clock.time = clock.time.replace(month=2, day=28, hour=16, minute=30)

    request = await factory.create_request(grower)

    assert re.fullmatch(rf"PR-2503-0*{request.id}", request.number)


async def test_fifty_full_lines_total_forty_million_yuan(grower_client, build_cart):
    cart = await build_cart(*[(100_000, 800)] * 50)

    assert (await submit(grower_client, cart)).json()["totalFen"] == 4_000_000_000


async def test_statement_count_is_equal_for_one_and_fifty_lines(
    grower_client, build_cart, statements
):
    counts = []
    for line_count in (1, 50):
        cart = await build_cart(*[(1, 800)] * line_count)
        statements.clear()
        (await submit(grower_client, cart, f"key-{line_count}")).raise_for_status()
        counts.append(len(statements))

    assert counts[0] == counts[1]


async def test_replay_returns_the_original_after_a_price_change(grower_client, cart, database):
    original = await submit(grower_client, cart)
    await execute(database, update(Binding).values(price_fen=1300))

    replay = await submit(grower_client, cart)

    assert replay.json() == original.json()
    assert await count_requests(database) == 1


async def test_second_submit_waits_for_the_first(grower, grower_client, cart, database, clock):
    async with database.transaction() as session:
        first = await submit_request(
            session,
            user_id=grower.id,
            data=RequestCreate.model_validate(cart),
            idempotency_key="key-1",
            now=clock.now(),
        )
        second = asyncio.create_task(submit(grower_client, cart))
        await wait_until_blocked(database)

    assert (await second).json()["id"] == str(first.id)
    assert await count_requests(database) == 1


async def test_same_key_with_another_body_is_409(grower_client, cart):
    await submit(grower_client, cart)

    response = await submit(grower_client, cart | {"note": "Changed"})

    assert (response.status_code, response.json()["code"]) == (409, "idempotencyKeyReused")


async def test_keys_are_per_account(factory, connect, grower_client, cart, build_cart):
    other = await factory.create_grower()
    other_cart = await build_cart((1, 800), owner=other)
    await submit(grower_client, cart)

    response = await submit(connect(await factory.sign_in(other)), other_cart)

    assert response.json()["userId"] == str(other.id)


async def test_changed_price_creates_nothing_until_confirmed(grower_client, cart, database):
    await execute(database, update(Binding).filter_by(price_fen=1250).values(price_fen=1300))

    (difference,) = (await submit(grower_client, cart)).json()["differences"]

    assert difference["submittedPriceFen"] == 1250
    assert difference["current"]["priceFen"] == 1300
    assert await count_requests(database) == 0

    cart["lines"][0]["priceFen"] = 1300
    assert (await submit(grower_client, cart)).json()["totalFen"] == 5500


@pytest.mark.parametrize(
    ("change", "expected_reasons"),
    [
        (delete(Binding), ["withdrawn"]),
        (update(Binding).values(price_fen=None), ["noQuote"]),
        (update(Binding).values(months=["2025-04"]), ["monthUnavailable"]),
        (update(Binding).values(min_qty=4), ["quantityNotAllowed"]),
        (update(Binding).values(qty_multiple=2), ["quantityNotAllowed"]),
        (update(Binding).values(price_fen=1, months=[]), ["priceChanged", "monthUnavailable"]),
    ],
)
async def test_difference_names_its_reasons(
    grower_client, build_cart, database, change, expected_reasons
):
    cart = await build_cart((3, 1250))
    await execute(database, change)

    response = await submit(grower_client, cart)

    assert (response.status_code, response.json()["code"]) == (409, "quoteChanged")
    assert response.json()["differences"][0]["reasons"] == expected_reasons


async def test_past_month_is_refused_although_it_is_bound(grower_client, cart, database):
    await execute(database, update(Binding).values(months=["2024-12"]))

    response = await submit(grower_client, cart | {"arrivalMonth": "2024-12"})

    assert response.json()["differences"][0]["reasons"] == ["monthUnavailable"]


async def test_request_keeps_its_copies_after_edits(grower_client, cart, database):
    request = (await submit(grower_client, cart)).json()

    await grower_client.delete(f"/addresses/{cart['addressId']}")
    await execute(database, update(Variety).values(name=Variety.name + " renamed"))

    assert (await grower_client.get(f"/requests/{request['id']}")).json() == request


async def test_another_growers_address_is_refused(factory, grower_client, cart):
    address = await factory.create_address(await factory.create_grower())

    response = await submit(grower_client, cart | {"addressId": str(address.id)})

    assert response.json()["fields"] == {"addressId": "notFound"}


@pytest.mark.parametrize(
    ("qty", "expected_code"),
    [(0, "tooSmall"), (100_001, "tooLarge"), (1.0, "invalid"), ("3", "invalid"), (True, "invalid")],
)
async def test_bad_quantity_is_reported_at_its_line(grower_client, cart, qty, expected_code):
    cart["lines"][1]["qty"] = qty

    response = await submit(grower_client, cart)

    assert response.json()["fields"] == {"lines.1.qty": expected_code}


@pytest.mark.parametrize(
    ("repeat_count", "expected_code"), [(0, "required"), (2, "duplicate"), (51, "tooLong")]
)
async def test_bad_line_list_is_422(grower_client, cart, repeat_count, expected_code):
    response = await submit(grower_client, cart | {"lines": cart["lines"][:1] * repeat_count})

    assert response.json()["fields"] == {"lines": expected_code}


async def test_idempotency_key_is_required(grower_client, cart):
    response = await grower_client.post("/requests", json=cart)

    assert response.json()["fields"] == {"Idempotency-Key": "required"}
