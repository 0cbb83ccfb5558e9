import re
from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient

from lanyuan.app import create_app
from lanyuan.core.database import Database

FORM = {"idempotencyKey": "page-1"}
ENGLISH = {"lang": "en"}


def remove_form_key(html):
    return re.sub(r'value="[^"]+"', "", html)


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_loading_does_not_count(client, code, get_query_count, method):
    response = await client.request(method, f"/v/{code}")
    assert (response.status_code, await get_query_count(code)) == (200, 0)


async def test_loading_does_not_reveal_whether_the_code_exists(client, code):
    real = (await client.get(f"/v/{code}")).text
    unknown = (await client.get("/v/ZZ00000000000000")).text
    assert remove_form_key(real) == remove_form_key(
        unknown.replace("ZZ00 0000 0000 0000", "LY27 K8M4 X2P9 7RD3")
    )


async def test_button_shows_the_traceability_data(client, code):
    html = (await client.post(f"/v/{code}", params=ENGLISH, data=FORM)).text
    for expected in ("Genuine plant", "Ink Drop", "B2408-14", "14 Aug 2024", "10 Jan 2025 10:00"):
        assert expected in html


async def test_resubmitted_form_counts_once(client, code, get_query_count):
    await client.post(f"/v/{code}", data=FORM)
    await client.post(f"/v/{code}", params=ENGLISH, data=FORM)
    assert await get_query_count(code) == 1


async def test_repeat_names_the_count_and_first_date(client, code):
    await client.get(f"/verify/{code}")
    html = (await client.post(f"/v/{code}", data=FORM)).text
    assert "此码已被查询 2 次，首次查询于 2025年1月10日" in html


@pytest.mark.parametrize(
    ("accept_language", "lang", "expected"),
    [
        ("zh-CN,zh;q=0.9", "", "zh-CN"),
        ("nl,zh;q=0.5", "", "en"),
        ("", "", "zh-CN"),
        ("zh", "en", "en"),
    ],
)
async def test_language_follows_the_browser_or_the_link(client, accept_language, lang, expected):
    response = await client.get(
        "/v/ZZ000000000000", params={"lang": lang}, headers={"Accept-Language": accept_language}
    )
    assert f'<html lang="{expected}">' in response.text


async def test_result_is_under_30_kb(client, code):
    response = await client.post(f"/v/{code}", data=FORM)
    assert (response.status_code, len(response.content) < 30_000) == (200, True)


async def test_staff_text_is_escaped(client, staff_client, code, variety):
    await staff_client.patch(f"/admin/varieties/{variety.id}", json={"name": "<b>Ink</b>"})
    assert "&lt;b&gt;Ink&lt;/b&gt;" in (await client.post(f"/v/{code}", data=FORM)).text


async def test_policy_allows_no_script(client):
    policy = (await client.get("/v/ZZ000000000000")).headers["content-security-policy"]
    assert policy.startswith("default-src 'none'")
    assert "script-src" not in policy


async def test_malformed_code_gets_a_page(client):
    response = await client.get("/v/SHORT", params=ENGLISH)
    assert (response.status_code, "This is not a cup code" in response.text) == (422, True)


async def test_page_shares_the_limit_of_the_api(client, code, guess_codes):
    await guess_codes(30)
    response = await client.post(f"/v/{code}", params=ENGLISH, data=FORM)
    assert (response.status_code, response.headers["retry-after"]) == (429, "60")
    assert "Too many attempts" in response.text


async def test_database_outage_offers_a_retry_with_the_same_key(context, tmp_path):
    unreachable = Database(f"postgresql:///lanyuan?host={tmp_path}", pool_size=1)
    transport = ASGITransport(create_app(replace(context, database=unreachable)))
    async with AsyncClient(transport=transport, base_url="http://api") as client:
        response = await client.post("/v/ZZ000000000000", params=ENGLISH, data=FORM)
    assert (response.status_code, "The check did not finish" in response.text) == (503, True)
    assert 'value="page-1"' in response.text
