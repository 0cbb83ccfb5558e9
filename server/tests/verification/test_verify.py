import asyncio
from collections import Counter

import psycopg
import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event, select

from lanyuan.verification.models import AuthCode
from tests.support import wait_until_blocked

KEY = {"Idempotency-Key": "scan-1"}


async def test_first_query_is_genuine(client, code, variety):
    response = await client.get(f"/verify/{code}")
    assert response.json() == {
        "result": "genuine",
        "code": code,
        "varietyId": str(variety.id),
        "variety": {
            "id": str(variety.id),
            "seriesId": str(variety.series_id),
            "seriesName": "Carnival",
            "name": "Ink Drop",
            "colour": "",
            "patented": True,
            "thumbnailUrl": f"/media/{'a' * 32}-thumbnail.webp",
        },
        "batchNo": "B2408-14",
        "nurseryName": "Zhangzhou No. 2",
        "producedOn": "2024-08-14",
        "firstQueriedAt": "2025-01-10T02:00:00Z",
        "queryCount": 1,
    }


async def test_second_query_is_a_repeat_with_the_first_date(client, code, clock):
    first = (await client.get(f"/verify/{code}")).json()
    clock.advance(days=3)
    second = (await client.get(f"/verify/{code}")).json()
    assert second == first | {"result": "repeat", "queryCount": 2}


async def test_unknown_code_is_not_found(client):
    response = await client.get("/verify/ZZ000000000000")
    assert (response.status_code, response.json()["result"]) == (200, "notFound")


async def test_code_is_normalised(client, code):
    response = await client.get("/verify/ｌｙ２７ k8m4-x2p9 7rd3")
    assert response.json()["result"] == "genuine"


@pytest.mark.parametrize("text", ["SHORT", "A" * 21, "AAAAAAAAAAAA%00", "AAAAAA%2FAAAAAA"])
async def test_malformed_code_is_refused(client, text):
    response = await client.get(f"/verify/{text}")
    assert (response.status_code, response.json()["fields"]) == (422, {"code": "invalidCode"})


async def test_revoked_code_is_counted(client, staff_client, code):
    await staff_client.post("/admin/cup-codes/revoke", json={"codes": [code]})
    body = (await client.get(f"/verify/{code}")).json()
    assert (body["result"], body["queryCount"]) == ("revoked", 1)


async def test_result_is_never_cached(client, code):
    assert (await client.get(f"/verify/{code}")).headers["cache-control"] == "no-store"


async def test_head_does_not_count(client, code, get_query_count):
    await client.head(f"/verify/{code}")
    assert await get_query_count(code) == 0


async def test_real_code_takes_one_statement(client, code, statements):
    statements.clear()
    await client.get(f"/verify/{code}", headers=KEY)
    assert len(statements) == 1


async def test_50_concurrent_queries_count_50_with_one_first(client, code):
    responses = await asyncio.gather(*(client.get(f"/verify/{code}") for _ in range(50)))
    bodies = [response.json() for response in responses]
    assert sorted(body["queryCount"] for body in bodies) == list(range(1, 51))
    assert Counter(body["result"] for body in bodies) == {"genuine": 1, "repeat": 49}


async def test_resent_query_counts_once(client, code, get_query_count):
    await client.get(f"/verify/{code}", headers=KEY)
    resent = (await client.get(f"/verify/{code}", headers=KEY)).json()
    assert (resent["result"], await get_query_count(code)) == ("genuine", 1)


async def test_resent_query_stays_genuine_after_another_query(client, code):
    first = await client.get(f"/verify/{code}", headers=KEY)
    await client.get(f"/verify/{code}")
    assert (await client.get(f"/verify/{code}", headers=KEY)).json() == first.json()


async def test_racing_queries_with_one_key_count_once(client, code, database, get_query_count):
    async with database.transaction() as session:
        await session.execute(select(AuthCode).with_for_update())
        queries = asyncio.gather(*(client.get(f"/verify/{code}", headers=KEY) for _ in range(3)))
        await wait_until_blocked(database, count=3)
    assert [response.json()["result"] for response in await queries] == ["genuine"] * 3
    assert await get_query_count(code) == 1


async def test_31st_unknown_code_is_limited(guess_codes):
    *allowed, limited = await guess_codes(31)
    assert {response.status_code for response in allowed} == {200}
    assert (limited.status_code, limited.headers["retry-after"]) == (429, "60")


async def test_concurrent_guesses_get_30_answers(client):
    responses = await asyncio.gather(*(client.get(f"/verify/ZZ{n:012d}") for n in range(50)))
    assert Counter(response.status_code for response in responses) == {200: 30, 429: 20}


async def test_limited_client_cannot_tell_real_codes_from_unknown(client, code, guess_codes):
    await guess_codes(30)
    real = await client.get(f"/verify/{code}")
    (unknown,) = await guess_codes(1)
    assert (real.status_code, real.json()) == (429, unknown.json())


async def test_limited_query_does_not_count(client, code, guess_codes, get_query_count):
    await guess_codes(30)
    await client.get(f"/verify/{code}")
    assert await get_query_count(code) == 0


async def test_limit_that_ends_during_a_query_does_not_make_a_real_code_unknown(
    client, code, guess_codes, database, database_url
):
    def delete_counters(*_arguments):
        with psycopg.connect(database_url) as connection:
            connection.execute("DELETE FROM rate_limit_counters")

    await guess_codes(30)
    engine = database.autocommit_engine.sync_engine
    event.listen(engine, "after_cursor_execute", delete_counters, once=True)
    assert (await client.get(f"/verify/{code}")).status_code == 429


async def test_real_codes_do_not_count_toward_the_limit(client, code, guess_codes):
    await guess_codes(29)
    responses = [await client.get(f"/verify/{code}") for _ in range(35)]
    assert {response.status_code for response in responses} == {200}


async def test_limit_ends_after_a_minute(client, code, guess_codes, clock):
    await guess_codes(31)
    clock.advance(seconds=60)
    assert (await client.get(f"/verify/{code}")).json()["result"] == "genuine"


async def test_limit_applies_to_one_address(app, code, guess_codes):
    await guess_codes(31)
    transport = ASGITransport(app, client=("192.0.2.7", 4000))
    async with AsyncClient(transport=transport, base_url="http://api") as other_client:
        assert (await other_client.get(f"/verify/{code}")).status_code == 200
