import pytest

from lanyuan.purchase_requests.models import RequestStatus
from tests.back_office.support import BALANCE_FEN, DEPOSIT_FEN, TOTAL_FEN


@pytest.mark.parametrize(
    ("action", "expected"),
    [("review", "reviewing"), ("accept", "accepted"), ("reject", "rejected")],
)
async def test_staff_move_a_submitted_request(back_office, factory, grower, action, expected):
    request = await factory.create_request(grower)

    response = await back_office.post(f"/requests/{request.id}/{action}", note="已核对")

    assert response.json()["history"][-1].items() >= {"status": expected, "note": "已核对"}.items()


async def test_rejection_needs_a_note(back_office, factory, grower):
    request = await factory.create_request(grower)

    response = await back_office.post(f"/requests/{request.id}/reject", note=" ")

    assert response.json()["fields"] == {"note": "required"}


async def test_requests_are_filtered_by_status_and_grower(back_office, factory, grower):
    expected = await factory.create_request(grower, status=RequestStatus.REVIEWING)
    await factory.create_request(grower)
    await factory.create_request(await factory.create_grower(), status=RequestStatus.REVIEWING)

    page = await back_office.get("/requests", status="reviewing", userId=grower.id)

    assert [request["id"] for request in page["items"]] == [str(expected.id)]


async def test_conversion_divides_the_total_into_deposit_and_balance(back_office):
    order = await back_office.create_order()

    assert (order["depositFen"], order["balanceFen"]) == (DEPOSIT_FEN, BALANCE_FEN)


async def test_conversion_links_request_and_order(back_office):
    order = await back_office.create_order()

    request = await back_office.get(f"/requests/{order['requestId']}")

    assert request["status"] == "converted"
    assert (request["orderId"], request["orderNumber"]) == (order["id"], order["number"])
    assert order["requestNumber"] == request["number"]


async def test_conversion_of_a_submitted_request_names_both_states(back_office, factory, grower):
    request = await factory.create_request(grower)

    response = await back_office.post(f"/requests/{request.id}/convert", depositFen=0)

    body = response.json()
    assert response.status_code == 409
    assert (body["currentStatus"], body["targetStatus"]) == ("submitted", "converted")


async def test_order_without_a_deposit_starts_in_production(back_office):
    request = await back_office.create_accepted_request()

    response = await back_office.post(f"/requests/{request.id}/convert", depositFen=0)

    assert response.json()["status"] == "inProduction"


@pytest.mark.parametrize(
    ("terms", "expected"),
    [
        ({"depositFen": TOTAL_FEN + 1}, {"depositFen": "tooLarge"}),
        ({"depositFen": 1, "balanceFen": TOTAL_FEN}, {"balanceFen": "sumMismatch"}),
        ({"depositFen": 0.5}, {"depositFen": "invalid"}),
    ],
)
async def test_terms_that_do_not_divide_the_total_are_refused(back_office, terms, expected):
    request = await back_office.create_accepted_request()

    response = await back_office.post(f"/requests/{request.id}/convert", **terms)

    assert response.json()["fields"] == expected
