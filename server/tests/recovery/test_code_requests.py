import asyncio
from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import text

from lanyuan.recovery import codes
from lanyuan.recovery.codes import CLIENT_SEND_LIMIT, DAILY_SEND_LIMIT
from lanyuan.recovery.schemas import parse_sms_code

UNKNOWN_PHONE = "13100000000"


def request_code(client, phone):
    return client.post("/auth/reset-code", json={"phone": phone})


async def test_code_is_sent_to_a_phone_as_people_type_it(client, factory, worker):
    await factory.create_grower(phone="13812345678")

    await request_code(client, "+86 １３８-1234 5678")
    await worker.run_due_jobs()

    (sms,) = worker.sent
    assert sms.phone == "13812345678"
    assert parse_sms_code(sms.code) in sms.text


async def test_unknown_phone_gets_no_sms(client, grower, worker):
    await request_code(client, UNKNOWN_PHONE)
    await worker.run_due_jobs()

    assert worker.sent == []


async def test_unknown_phone_gets_the_same_response_from_the_same_statements(
    client, grower, statements
):
    outcomes = []
    for phone in (grower.phone, UNKNOWN_PHONE):
        statements.clear()
        response = await request_code(client, phone)
        outcomes.append((response.status_code, response.json(), list(statements)))

    assert outcomes[0] == outcomes[1]


@pytest.mark.parametrize("is_registered", [True, False])
async def test_resend_is_refused_for_sixty_seconds(client, grower, clock, is_registered):
    phone = grower.phone if is_registered else UNKNOWN_PHONE
    first = await request_code(client, phone)
    clock.advance(seconds=59)
    early = await request_code(client, phone)
    clock.advance(seconds=1)

    assert early.status_code == 429
    assert early.json()["retryAt"] == first.json()["resendAt"] == "2025-01-10T02:01:00Z"
    assert (await request_code(client, phone)).status_code == 200


async def test_concurrent_requests_send_one_code(client, grower, worker):
    responses = await asyncio.gather(*(request_code(client, grower.phone) for _ in range(4)))
    await worker.run_due_jobs()

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429]
    assert len(worker.sent) == 1


async def test_sends_are_limited_per_day_and_refusals_do_not_count(client, grower, clock):
    for _ in range(DAILY_SEND_LIMIT.max_hits):
        assert (await request_code(client, grower.phone)).status_code == 200
        assert (await request_code(client, grower.phone)).status_code == 429
        clock.advance(minutes=1)

    assert (await request_code(client, grower.phone)).json()["retryAt"] == "2025-01-11T02:00:00Z"


async def test_one_client_cannot_request_codes_for_many_phones(client, monkeypatch):
    monkeypatch.setattr(codes, "CLIENT_SEND_LIMIT", replace(CLIENT_SEND_LIMIT, max_hits=3))
    for index in range(3):
        (await request_code(client, f"131{index:08d}")).raise_for_status()

    assert (await request_code(client, "13299999999")).status_code == 429


async def test_send_older_than_five_minutes_is_dropped(client, grower, clock, worker):
    await request_code(client, grower.phone)
    clock.advance(minutes=5)
    await worker.run_due_jobs()
    clock.advance(days=1)

    assert worker.sent == []
    assert await worker.claim_jobs() == []


async def test_request_that_was_replaced_is_not_sent(client, grower, clock, worker):
    await request_code(client, grower.phone)
    clock.advance(minutes=1)
    await request_code(client, grower.phone)
    await worker.run_due_jobs()

    assert len(worker.sent) == 1


async def test_code_is_not_stored_as_text(grower, database, receive_code):
    code = await receive_code(grower.phone)

    async with database.autocommit() as session:
        row = (await session.execute(text("SELECT * FROM reset_codes"))).one()
    assert code not in map(str, row)
    assert code.encode() not in row.code_hash


@given(st.from_regex(r"[0-9]{6}", fullmatch=True), st.sampled_from(["", " ", "\u3000"]))
def test_full_width_and_spaced_codes_parse(code, separator):
    typed = separator.join(chr(ord(digit) - ord("0") + ord("０")) for digit in code)

    assert parse_sms_code(typed) == code
