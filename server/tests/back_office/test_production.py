import pytest

from tests.back_office.support import PLAN, QTY, read_body


async def test_production_order_copies_its_line_and_links_to_its_sources(back_office):
    order = await back_office.create_order()

    production = read_body(await back_office.plan_production(order))

    assert production["status"] == "planned"
    assert production["varietyName"] == order["lines"][0]["varietyName"]
    assert production["orderNumber"] == order["number"]
    assert production["requestNumber"] == order["requestNumber"]


async def test_line_can_be_divided_up_to_its_quantity(back_office):
    order = await back_office.create_order()
    read_body(await back_office.plan_production(order, qty=QTY - 1))
    read_body(await back_office.plan_production(order, qty=1))

    response = await back_office.plan_production(order, qty=1)

    assert response.json()["fields"] == {"qty": "tooLarge"}


async def test_spec_must_be_a_line_of_the_order(back_office, factory):
    order = await back_office.create_order()
    spec = await factory.create_spec()

    response = await back_office.plan_production(order, specId=str(spec.id))

    assert response.json()["fields"] == {"specId": "notFound"}


async def test_closed_order_takes_no_production(back_office):
    response = await back_office.plan_production(await back_office.create_order("cancelled"))

    assert response.json()["code"] == "orderClosed"


async def test_plan_can_be_corrected(back_office, staff_client):
    production = read_body(await back_office.plan_production(await back_office.create_order()))
    plan = PLAN | {"labName": "厦门组培室"}

    response = await staff_client.put(
        f"/admin/production-orders/{production['id']}/plan", json=plan
    )

    assert response.json().items() >= plan.items()


async def test_plan_is_fixed_once_growing(back_office, staff_client):
    production = await back_office.create_growing_production()

    response = await staff_client.put(
        f"/admin/production-orders/{production['id']}/plan", json=PLAN
    )

    assert response.json()["code"] == "illegalTransition"


async def test_growing_waits_for_the_deposit(back_office):
    production = read_body(await back_office.plan_production(await back_office.create_order()))

    response = await back_office.post_production(production, "start")

    assert response.json()["code"] == "paymentRequired"


async def test_grower_sees_each_transfer(back_office, grower_client):
    production = await back_office.create_growing_production()
    await back_office.post_production(production, "transfer", nurseryName="昆明苗圃")
    await back_office.post_production(production, "transfer", nurseryName="青州苗圃")

    body = (await grower_client.get(f"/production-orders/{production['id']}")).json()

    route = [(step["fromNurseryName"], step["toNurseryName"]) for step in body["transfers"]]
    assert route == [("佛山苗圃", "昆明苗圃"), ("昆明苗圃", "青州苗圃")]
    assert (body["status"], body["nurseryName"]) == ("transferred", "青州苗圃")


async def test_transfer_to_the_current_nursery_is_refused(back_office):
    production = await back_office.create_growing_production()

    response = await back_office.post_production(production, "transfer", nurseryName="佛山苗圃")

    assert response.json()["fields"] == {"nurseryName": "duplicate"}


async def test_finished_production_cannot_be_transferred(back_office):
    production = await back_office.create_growing_production()
    await back_office.post_production(production, "finish")

    response = await back_office.post_production(production, "transfer", nurseryName="昆明苗圃")

    body = response.json()
    assert (body["currentStatus"], body["targetStatus"]) == ("done", "transferred")


async def test_cancelled_order_shows_its_production_as_frozen(back_office, grower_client):
    production = await back_office.create_growing_production()

    await back_office.post(f"/orders/{production['orderId']}/cancel")

    body = (await grower_client.get(f"/production-orders/{production['id']}")).json()
    assert body == production | {"frozen": True}


@pytest.mark.parametrize(
    ("action", "body"), [("start", {}), ("transfer", {"nurseryName": "昆明"}), ("finish", {})]
)
async def test_frozen_production_cannot_move(back_office, action, body):
    production = await back_office.create_growing_production()
    await back_office.post(f"/orders/{production['orderId']}/cancel")

    response = await back_office.post_production(production, action, **body)

    assert response.json()["code"] == "productionFrozen"


async def test_list_holds_own_production_in_a_status(back_office, other_back_office, grower_client):
    expected = await back_office.create_growing_production()
    await back_office.plan_production(await back_office.create_order())
    await other_back_office.create_growing_production()

    response = await grower_client.get("/production-orders", params={"status": "growing"})

    assert response.json()["items"] == [expected]
