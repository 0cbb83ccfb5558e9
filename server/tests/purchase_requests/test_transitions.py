import asyncio

import pytest

from lanyuan.core.audit import OPERATOR
from lanyuan.core.errors import IllegalTransitionError, InvalidFieldsError
from lanyuan.purchase_requests.models import RequestStatus
from lanyuan.purchase_requests.service import OrderReference, cancel_request, transition_request
from tests.support import wait_until_blocked


@pytest.fixture
def transition(database, clock):
    async def run_transition(request, target, **options):
        async with database.transaction() as session:
            await transition_request(
                session,
                request_id=request.id,
                target=target,
                actor=OPERATOR,
                now=clock.now(),
                **options,
            )

    return run_transition


async def get_timeline(client, request):
    history = (await client.get(f"/requests/{request.id}")).json()["history"]
    return [event["status"] for event in history]


async def test_cancel_ends_a_submitted_request(factory, grower, grower_client):
    request = await factory.create_request(grower)

    response = await grower_client.post(f"/requests/{request.id}/cancel")

    assert (response.status_code, response.json()["status"]) == (200, "cancelled")
    assert await get_timeline(grower_client, request) == ["submitted", "cancelled"]


@pytest.mark.parametrize("status", ["reviewing", "accepted", "rejected", "cancelled"])
async def test_cancel_in_another_status_names_both_states(factory, grower, grower_client, status):
    request = await factory.create_request(grower, status=status)

    response = await grower_client.post(f"/requests/{request.id}/cancel")

    assert response.status_code == 409
    assert response.json()["currentStatus"] == status
    assert response.json()["targetStatus"] == "cancelled"


async def test_cancel_loses_to_a_concurrent_review(factory, grower, grower_client, database, clock):
    request = await factory.create_request(grower)

    async with database.transaction() as session:
        await transition_request(
            session,
            request_id=request.id,
            target=RequestStatus.REVIEWING,
            actor=OPERATOR,
            now=clock.now(),
        )
        cancel = asyncio.create_task(grower_client.post(f"/requests/{request.id}/cancel"))
        await wait_until_blocked(database)

    assert (await cancel).status_code == 409
    assert await get_timeline(grower_client, request) == ["submitted", "reviewing"]


async def test_review_loses_to_a_concurrent_cancel(
    factory, grower, grower_client, database, clock, transition
):
    request = await factory.create_request(grower)

    async with database.transaction() as session:
        await cancel_request(session, user_id=grower.id, request_id=request.id, now=clock.now())
        review = asyncio.create_task(transition(request, RequestStatus.REVIEWING))
        await wait_until_blocked(database)

    with pytest.raises(IllegalTransitionError):
        await review
    assert await get_timeline(grower_client, request) == ["submitted", "cancelled"]


async def test_rejection_needs_a_note(factory, grower, transition):
    request = await factory.create_request(grower)

    with pytest.raises(InvalidFieldsError, match="note"):
        await transition(request, RequestStatus.REJECTED, note=" ")


async def test_conversion_needs_an_order(factory, grower, transition):
    request = await factory.create_request(grower, status=RequestStatus.ACCEPTED)

    with pytest.raises(IllegalTransitionError):
        await transition(request, RequestStatus.CONVERTED)


async def test_converted_request_links_to_its_order(factory, grower, grower_client, transition):
    request = await factory.create_request(grower, status=RequestStatus.ACCEPTED)

    await transition(request, RequestStatus.CONVERTED, order=OrderReference(7, "SO-2501-0007"))

    body = (await grower_client.get(f"/requests/{request.id}")).json()
    assert (body["orderId"], body["orderNumber"]) == ("7", "SO-2501-0007")
