import asyncio
from collections import Counter

import pytest
from sqlalchemy import update

from lanyuan.users.models import User
from tests.factories import PASSWORD
from tests.support import wait_until_blocked


def sign_in(client, account, password=PASSWORD, path="/auth/login"):
    return client.post(path, json={"account": account, "password": password})


async def fail_sign_in(client, account, attempt_count):
    return [(await sign_in(client, account, "wrong")).status_code for _ in range(attempt_count)]


async def test_sign_in_returns_a_seven_day_token_and_the_user(client, grower):
    body = (await sign_in(client, grower.account)).json()
    profile = await client.get("/me", headers={"Authorization": f"Bearer {body['token']}"})

    assert body["expiresAt"] == "2025-01-17T02:00:00Z"
    assert body["user"]["id"] == str(grower.id)
    assert profile.json() == body["user"]


async def test_account_name_ignores_invisible_characters(client, grower):
    assert (await sign_in(client, f"\u202d{grower.account}\u200b\u202c")).status_code == 200


async def test_invisible_account_name_is_refused(client):
    assert (await sign_in(client, "\u200b")).json()["fields"] == {"account": "required"}


async def test_account_name_ignores_case_width_and_spaces(client, factory):
    await factory.create_grower(account="qingzhou")

    assert (await sign_in(client, " ＱingZhou ")).status_code == 200


async def test_every_character_of_a_long_chinese_password_counts(client, factory):
    grower = await factory.create_grower(password="兰" * 128)

    assert (await sign_in(client, grower.account, "兰" * 127 + "花")).status_code == 401
    assert (await sign_in(client, grower.account, "兰" * 128)).status_code == 200


async def test_unknown_account_gets_the_same_answers_as_a_wrong_password(client, grower):
    expected = [401, 401, 401, 401, 423]

    assert await fail_sign_in(client, grower.account, 5) == expected
    assert await fail_sign_in(client, "nobody", 5) == expected


async def test_lock_refuses_the_right_password_without_being_extended(client, grower, clock):
    await fail_sign_in(client, grower.account, 5)
    clock.advance(minutes=14)

    response = await sign_in(client, grower.account)

    assert response.status_code == 423
    assert response.json()["retryAt"] == "2025-01-10T02:15:00Z"
    assert response.headers["Retry-After"] == "60"


async def test_lock_expiry_resets_the_count(client, grower, clock):
    await fail_sign_in(client, grower.account, 5)
    clock.advance(minutes=15)

    assert await fail_sign_in(client, grower.account, 4) == [401] * 4
    assert (await sign_in(client, grower.account)).status_code == 200


async def test_success_resets_the_count(client, grower):
    await fail_sign_in(client, grower.account, 4)
    await sign_in(client, grower.account)

    assert await fail_sign_in(client, grower.account, 4) == [401] * 4


async def test_lock_leaves_existing_tokens_valid(client, grower, grower_client):
    await fail_sign_in(client, grower.account, 5)

    assert (await grower_client.get("/me")).status_code == 200


async def test_parallel_guesses_are_counted_exactly(client, grower):
    responses = await asyncio.gather(*(sign_in(client, grower.account, "x") for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {401: 4, 423: 16}


async def test_parallel_correct_sign_ins_all_succeed(client, grower):
    responses = await asyncio.gather(*(sign_in(client, grower.account) for _ in range(10)))

    assert {response.status_code for response in responses} == {200}


async def test_old_password_fails_when_a_reset_commits_during_sign_in(client, grower, database):
    async with database.transaction() as session:
        await session.execute(update(User).values(password_hash=None))
        pending = asyncio.create_task(sign_in(client, grower.account))
        await wait_until_blocked(database)

    assert (await pending).status_code == 401


async def test_app_access_off_is_403(client, factory):
    grower = await factory.create_grower(app_access=False)

    response = await sign_in(client, grower.account)

    assert (response.status_code, response.json()["code"]) == (403, "appAccessDisabled")


async def test_staff_and_growers_sign_in_separately(client, factory, grower):
    staff = await factory.create_staff()

    assert (await sign_in(client, staff.account, path="/admin/login")).status_code == 200
    assert (await sign_in(client, staff.account)).status_code == 401
    assert (await sign_in(client, grower.account, path="/admin/login")).status_code == 401


@pytest.mark.parametrize("account", [r"a\u0000b", r"a\ud800"])
async def test_unstorable_account_name_is_422(client, account):
    response = await client.post(
        "/auth/login",
        content=f'{{"account": "{account}", "password": "x"}}',
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["fields"] == {"account": "invalid"}
