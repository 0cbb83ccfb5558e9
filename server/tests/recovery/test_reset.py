import asyncio

import pytest
from sqlalchemy import select, update

from lanyuan.recovery.models import ResetCode
from lanyuan.users.models import User
from tests.factories import PASSWORD

NEW_PASSWORD = "新的密码 new password"


def reset_password(client, phone, code, new_password=NEW_PASSWORD):
    body = {"phone": phone, "code": code, "newPassword": new_password}
    return client.post("/auth/reset", json=body)


def recover_account(client, phone, code):
    return client.post("/auth/recover", json={"phone": phone, "code": code})


async def get_sign_in_status(client, grower, password):
    body = {"account": grower.account, "password": password}
    return (await client.post("/auth/login", json=body)).status_code


def get_wrong_code(code):
    return "000000" if code != "000000" else "000001"


async def test_reset_replaces_the_password(client, grower, receive_code):
    response = await reset_password(client, grower.phone, await receive_code(grower.phone))

    assert response.json() == {"account": grower.account}
    assert await get_sign_in_status(client, grower, PASSWORD) == 401
    assert await get_sign_in_status(client, grower, NEW_PASSWORD) == 200


async def test_reset_sets_the_first_password_of_an_imported_account(client, factory, receive_code):
    grower = await factory.create_grower(password_hash=None)

    await reset_password(client, grower.phone, await receive_code(grower.phone))

    assert await get_sign_in_status(client, grower, NEW_PASSWORD) == 200


async def test_reset_revokes_every_token(client, grower, grower_client, receive_code):
    await reset_password(client, grower.phone, await receive_code(grower.phone))

    assert (await grower_client.get("/me")).status_code == 401


async def test_reset_lifts_the_sign_in_lock(client, grower, receive_code):
    statuses = [await get_sign_in_status(client, grower, "wrong") for _ in range(5)]

    await reset_password(client, grower.phone, await receive_code(grower.phone))

    assert statuses[-1] == 423
    assert await get_sign_in_status(client, grower, NEW_PASSWORD) == 200


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, 200), (300, 422)])
async def test_code_is_valid_for_five_minutes(
    client, grower, clock, receive_code, age_seconds, expected_status
):
    code = await receive_code(grower.phone)
    clock.advance(seconds=age_seconds)

    assert (await reset_password(client, grower.phone, code)).status_code == expected_status


async def test_code_works_once_among_concurrent_uses(client, grower, receive_code):
    code = await receive_code(grower.phone)

    responses = await asyncio.gather(*(reset_password(client, grower.phone, code) for _ in "abc"))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_guesses(client, grower, receive_code, wrong_count, expected_status):
    code = await receive_code(grower.phone)
    await asyncio.gather(
        *(recover_account(client, grower.phone, get_wrong_code(code)) for _ in range(wrong_count))
    )

    assert (await reset_password(client, grower.phone, code)).status_code == expected_status


async def test_resend_invalidates_the_previous_code(client, grower, clock, receive_code):
    previous_code = await receive_code(grower.phone)
    clock.advance(minutes=1)
    await client.post("/auth/reset-code", json={"phone": grower.phone})

    assert (await reset_password(client, grower.phone, previous_code)).status_code == 422


async def test_code_does_not_follow_a_phone_to_another_account(
    client, factory, grower, database, receive_code
):
    code = await receive_code(grower.phone)
    async with database.transaction() as session:
        await session.execute(update(User).values(phone="13100000000"))
    await factory.create_grower(phone=grower.phone)

    assert (await reset_password(client, grower.phone, code)).status_code == 422


async def test_wrong_code_and_unknown_phone_get_the_same_error(client, grower, receive_code):
    code = get_wrong_code(await receive_code(grower.phone))

    known = await reset_password(client, grower.phone, code)
    unknown = await reset_password(client, "13100000000", code)

    assert known.json()["code"] == "invalidResetCode"
    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


async def test_short_password_uses_no_guess(client, grower, database, receive_code):
    response = await reset_password(client, grower.phone, await receive_code(grower.phone), "short")

    assert response.json()["fields"] == {"newPassword": "tooShort"}
    async with database.autocommit() as session:
        assert await session.scalar(select(ResetCode.guess_count)) == 0


async def test_recovery_shows_the_account_name_once(client, grower, receive_code):
    code = await receive_code(grower.phone)

    assert (await recover_account(client, grower.phone, code)).json() == {"account": grower.account}
    assert (await recover_account(client, grower.phone, code)).status_code == 422
