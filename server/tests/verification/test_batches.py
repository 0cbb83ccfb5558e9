import asyncio
import csv
import io

import pytest
from sqlalchemy import select

from lanyuan.core.audit import AuditRecord
from lanyuan.verification.batches import EXPORT_CHUNK_SIZE


@pytest.fixture
def generate_batch(staff_client, variety):
    async def generate(**members):
        batch = {
            "varietyId": str(variety.id),
            "batchNo": "B1",
            "nurseryName": "漳州二场",
            "producedOn": "2024-12-01",
            "count": 3,
        }
        return await staff_client.post("/admin/cup-codes", json=batch | members)

    return generate


async def export_rows(staff_client, batch_no="B1"):
    response = await staff_client.get("/admin/cup-codes/export", params={"batchNo": batch_no})
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def test_generated_code_verifies(client, staff_client, generate_batch):
    await generate_batch()
    code = (await export_rows(staff_client))[0]["code"]
    body = (await client.get(f"/verify/{code}")).json()
    assert (body["result"], body["batchNo"], body["nurseryName"]) == ("genuine", "B1", "漳州二场")


async def test_export_holds_each_code_once_with_its_url(staff_client, generate_batch):
    await generate_batch(count=EXPORT_CHUNK_SIZE + 1)
    rows = await export_rows(staff_client)
    assert len(rows) == len({row["code"] for row in rows}) == EXPORT_CHUNK_SIZE + 1
    assert all(row["url"] == f"https://lanyuan.test/v/{row['code']}" for row in rows)


async def test_exported_text_is_not_a_formula(staff_client, generate_batch):
    await generate_batch(nurseryName="=1+1")
    assert (await export_rows(staff_client))[0]["nursery"] == "'=1+1"


async def test_export_of_an_unknown_batch_is_refused(staff_client):
    response = await staff_client.get("/admin/cup-codes/export", params={"batchNo": "B9"})
    assert response.json()["fields"] == {"batchNo": "notFound"}


async def test_a_batch_is_generated_once(staff_client, generate_batch):
    responses = await asyncio.gather(*(generate_batch() for _ in range(3)))
    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert len(await export_rows(staff_client)) == 3


async def test_unknown_variety_is_refused(generate_batch):
    assert (await generate_batch(varietyId="999999")).json()["fields"] == {"varietyId": "notFound"}


async def test_revoking_a_batch_leaves_other_batches(staff_client, generate_batch):
    await generate_batch()
    await generate_batch(batchNo="B2")
    response = await staff_client.post("/admin/cup-codes/revoke", json={"batchNo": "B1"})
    assert response.json() == {"revokedCount": 3}
    assert [len(await export_rows(staff_client, batch_no)) for batch_no in ("B1", "B2")] == [0, 3]


async def test_one_unknown_code_revokes_none(staff_client, code):
    body = {"codes": [code, "ZZ000000000000"]}
    response = await staff_client.post("/admin/cup-codes/revoke", json=body)
    assert response.json()["fields"] == {"codes.1": "notFound"}
    assert (await staff_client.get(f"/admin/cup-codes/{code}")).json()["revokedAt"] is None


async def test_revocation_without_a_selection_is_refused(staff_client):
    assert (await staff_client.post("/admin/cup-codes/revoke", json={})).status_code == 422


async def test_list_filters_by_batch(staff_client, generate_batch, code):
    await generate_batch()
    page = (await staff_client.get("/admin/cup-codes", params={"batchNo": "B2408-14"})).json()
    assert [item["code"] for item in page["items"]] == [code]


async def test_each_operation_is_audited(staff_client, generate_batch, database):
    await generate_batch()
    await export_rows(staff_client)
    await staff_client.post("/admin/cup-codes/revoke", json={"batchNo": "B1"})
    async with database.autocommit() as session:
        actions = await session.scalars(select(AuditRecord.action).order_by(AuditRecord.id))
    assert list(actions) == ["cupCode.generate", "cupCode.export", "cupCode.revoke"]
