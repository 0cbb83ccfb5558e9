import pytest
from sqlalchemy import select

from lanyuan.core.audit import AuditRecord
from lanyuan.media.models import Image

IMAGE_ID = "a" * 32


async def test_staff_publish_a_variety_with_a_spec(client, staff_client):
    series = (await staff_client.post("/admin/series", json={"name": "Snow"})).json()
    variety_body = {"seriesId": series["id"], "name": "Snow Ruby"}
    variety = (await staff_client.post("/admin/varieties", json=variety_body)).json()
    spec_body = {"varietyId": variety["id"], "size": "2.5", "stage": "seedling", "unit": "株"}
    spec = (await staff_client.post("/admin/specs", json=spec_body)).json()
    assert (await client.get(f"/varieties/{variety['id']}")).json()["specs"] == [spec]


async def test_update_keeps_omitted_and_null_members(staff_client, factory):
    variety = await factory.create_variety(name="Ink Drop", colour="White", patented=True)
    path = f"/admin/varieties/{variety.id}"
    await staff_client.patch(path, json={"patented": False, "colour": None})
    body = (await staff_client.get(path)).json()
    assert (body["name"], body["colour"], body["patented"]) == ("Ink Drop", "White", False)


async def test_null_clears_the_cover(staff_client, factory, clock):
    await factory.create(Image, id=IMAGE_ID, created_at=clock.now())
    series = await factory.create_series(cover_image_id=IMAGE_ID)
    await staff_client.patch(f"/admin/series/{series.id}", json={"coverImageId": None})
    assert (await staff_client.get(f"/admin/series/{series.id}")).json()["coverImageId"] is None


async def test_update_is_audited_with_its_changes(staff_client, factory, database):
    spec = await factory.create_spec()
    await staff_client.patch(f"/admin/specs/{spec.id}", json={"unit": "tray"})
    async with database.autocommit() as session:
        record = (await session.scalars(select(AuditRecord))).one()
    assert (record.action, record.subject_id) == ("spec.update", str(spec.id))
    assert (record.changes, record.staff_id is not None) == ({"unit": "tray"}, True)


@pytest.mark.parametrize(
    ("members", "field"),
    [({"seriesId": "999999"}, "seriesId"), ({"imageIds": [IMAGE_ID]}, "imageIds")],
)
async def test_unknown_reference_is_refused(staff_client, factory, members, field):
    variety = await factory.create_variety()
    response = await staff_client.patch(f"/admin/varieties/{variety.id}", json=members)
    assert response.json()["fields"] == {field: "notFound"}


async def test_duplicate_name_is_a_conflict(staff_client, factory):
    await factory.create_series(name="Snow")
    response = await staff_client.post("/admin/series", json={"name": "Snow"})
    assert (response.status_code, response.json()["code"]) == (409, "alreadyExists")


async def test_unused_variety_is_deleted(client, staff_client, factory):
    spec = await factory.create_spec()
    await staff_client.delete(f"/admin/varieties/{spec.variety_id}")
    assert (await client.get(f"/varieties/{spec.variety_id}")).status_code == 404


async def test_bound_spec_cannot_be_deleted(staff_client, factory, grower):
    binding = await factory.create_binding(grower)
    response = await staff_client.delete(f"/admin/specs/{binding.spec_id}")
    assert (response.status_code, response.json()["code"]) == (409, "inUse")


async def test_series_with_varieties_cannot_be_deleted(staff_client, factory):
    variety = await factory.create_variety()
    response = await staff_client.delete(f"/admin/series/{variety.series_id}")
    assert (response.status_code, response.json()["code"]) == (409, "inUse")
