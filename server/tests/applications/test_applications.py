import asyncio

import pytest
from sqlalchemy import select

from lanyuan.applications.service import SUBMISSION_LIMIT
from lanyuan.jobs.models import Job, JobKind

FORM = {
    "name": "陈静",
    "phone": "13800138000",
    "region": "广东省 广州市 从化区",
    "scale": "每年 5 万株",
    "message": "",
}
KEY = {"Idempotency-Key": "form-1"}


@pytest.fixture
def list_applications(staff_client):
    async def list_items(**params):
        return (await staff_client.get("/admin/applications", params=params)).json()["items"]

    return list_items


@pytest.fixture
def set_status(staff_client, list_applications):
    """Returns a function that moves the oldest application."""

    async def move(status):
        application_id = (await list_applications())[-1]["id"]
        path = f"/admin/applications/{application_id}"
        return await staff_client.patch(path, json={"status": status})

    return move


async def submit(client, headers=None, **members):
    return (await client.post("/applications", json=FORM | members, headers=headers)).json()


async def test_receipt_shows_the_current_status_and_no_personal_data(client, set_status):
    receipt = (await submit(client))["receipt"]
    await set_status("contacted")
    assert (await client.get(f"/applications/{receipt}")).json() == {
        "receipt": receipt,
        "status": "contacted",
        "createdAt": "2025-01-10T02:00:00Z",
    }


@pytest.mark.parametrize(
    ("members", "fields"),
    [
        ({"phone": ""}, {"phone": "required"}),
        ({"phone": "12345"}, {"phone": "invalidPhone"}),
        ({"name": "  "}, {"name": "required"}),
        ({"message": "兰" * 501}, {"message": "tooLong"}),
    ],
)
async def test_invalid_field_is_named(client, members, fields):
    assert (await submit(client, **members))["fields"] == fields


async def test_same_key_gets_the_same_receipt(client):
    first = await submit(client, KEY)
    assert (first["status"], await submit(client, KEY)) == ("submitted", first)


async def test_same_key_with_another_body_is_a_conflict(client):
    await submit(client, KEY)
    assert (await submit(client, KEY, name="王伟"))["code"] == "idempotencyKeyReused"


async def test_repeat_without_the_key_gets_another_receipt(client, list_applications):
    first = await submit(client)
    second = await submit(client, phone="+86 138-0013-8000")
    assert first["receipt"] != second["receipt"]
    assert len(await list_applications()) == 1


async def test_concurrent_repeats_make_one_application_and_one_mail(
    client, list_applications, database
):
    await asyncio.gather(*(submit(client) for _ in range(8)))
    (application,) = await list_applications()
    async with database.autocommit() as session:
        jobs = (await session.execute(select(Job.kind, Job.record_id))).all()
    assert jobs == [(JobKind.APPLICATION_SUBMITTED, int(application["id"]))]


async def test_phone_number_does_not_reveal_another_application(client, set_status):
    await submit(client)
    receipt = (await submit(client, name="Stranger"))["receipt"]
    await set_status("approved")
    assert (await client.get(f"/applications/{receipt}")).json()["status"] == "submitted"


async def test_rejected_applicant_can_apply_again(client, set_status, list_applications):
    await submit(client)
    await set_status("rejected")
    await submit(client)
    assert [item["status"] for item in await list_applications()] == ["submitted", "rejected"]


async def test_illegal_transition_names_both_states(client, set_status):
    await submit(client)
    await set_status("approved")
    body = (await set_status("contacted")).json()
    assert (body["currentStatus"], body["targetStatus"]) == ("approved", "contacted")


async def test_list_filters_by_status(client, set_status, list_applications):
    await submit(client)
    await submit(client, name="王伟")
    await set_status("contacted")
    assert [item["name"] for item in await list_applications(status="submitted")] == ["王伟"]


async def test_deletion_invalidates_the_receipt(client, staff_client, list_applications):
    receipt = (await submit(client))["receipt"]
    (application,) = await list_applications()
    await staff_client.delete(f"/admin/applications/{application['id']}")
    assert (await client.get(f"/applications/{receipt}")).status_code == 404


async def test_submissions_are_limited(client, database, clock):
    async with database.autocommit() as session:
        for _ in range(SUBMISSION_LIMIT.max_hits):
            await SUBMISSION_LIMIT.record_hit(session, subject="127.0.0.1", now=clock.now())
    assert (await submit(client))["code"] == "rateLimited"
