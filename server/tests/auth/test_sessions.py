import jwt
import pytest
from sqlalchemy import update

from lanyuan.auth.sessions import authenticate_grower, revoke_user_sessions
from lanyuan.core import passwords
from lanyuan.users.models import StaffAccount, User
from tests.factories import PASSWORD


async def test_token_expires_after_seven_days(grower_client, clock):
    clock.advance(days=7, seconds=-1)
    assert (await grower_client.get("/me")).status_code == 200

    clock.advance(seconds=1)
    assert (await grower_client.get("/me")).json()["code"] == "unauthenticated"


async def test_sign_out_revokes_only_its_own_token(grower, grower_client, factory, connect):
    other_device = connect(await factory.sign_in(grower))

    await grower_client.post("/auth/logout")

    assert (await grower_client.get("/me")).status_code == 401
    assert (await other_device.get("/me")).status_code == 200


async def test_sign_out_works_while_app_access_is_off(factory, connect):
    client = connect(await factory.sign_in(await factory.create_grower(app_access=False)))

    assert (await client.post("/auth/logout")).status_code == 204
    assert (await client.get("/me")).status_code == 401


async def test_staff_sign_out_revokes_the_token(staff_client):
    statuses = [(await staff_client.post("/admin/logout")).status_code for _ in range(2)]

    assert statuses == [204, 401]


async def test_revocation_can_keep_one_session(grower, grower_client, factory, connect, context):
    headers = await factory.sign_in(grower)
    kept = await authenticate_grower(context, token=headers["Authorization"].split()[1])

    async with context.database.transaction() as session:
        await revoke_user_sessions(session, user_id=grower.id, except_session_id=kept.session_id)

    assert (await grower_client.get("/me")).status_code == 401
    assert (await connect(headers).get("/me")).status_code == 200


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [({"permissions": []}, "permissionDenied"), ({"app_access": False}, "appAccessDisabled")],
)
async def test_lost_access_applies_to_the_next_call(grower_client, database, change, expected_code):
    await grower_client.get("/shop")
    async with database.transaction() as session:
        await session.execute(update(User).values(change))

    response = await grower_client.get("/shop")

    assert (response.status_code, response.json()["code"]) == (403, expected_code)


async def test_deactivated_staff_token_is_refused(staff_client, database):
    async with database.transaction() as session:
        await session.execute(update(StaffAccount).values(is_active=False))

    assert (await staff_client.post("/admin/logout")).status_code == 401


async def test_tokens_do_not_cross_realms(grower_client, staff_client):
    assert (await staff_client.get("/me")).status_code == 401
    assert (await grower_client.post("/admin/logout")).status_code == 401


async def test_token_signed_with_another_key_is_refused(grower_client, connect):
    token = grower_client.headers["Authorization"].split()[1]
    claims = jwt.decode(token, options={"verify_signature": False})
    forged = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    response = await connect({"Authorization": f"Bearer {forged}"}).get("/me")

    assert response.status_code == 401


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Bearer a.b.c", b"Basic abc", b"Bearer \xff"])
async def test_malformed_authorization_is_401(client, header):
    assert (await client.get("/me", headers={"Authorization": header})).status_code == 401


async def test_sign_in_beyond_the_hashing_capacity_is_429(client, grower, monkeypatch):
    monkeypatch.setattr(passwords, "MAX_PENDING_CHECKS", 0)

    response = await client.post(
        "/auth/login", json={"account": grower.account, "password": PASSWORD}
    )

    assert (response.status_code, response.headers["Retry-After"]) == (429, "5")


async def test_upload_without_a_staff_token_is_refused_unread(client):
    async def fail_when_read():
        raise AssertionError("The server read the body.")
        yield b""

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = await client.post("/admin/images", content=fail_when_read(), headers=headers)

    assert response.status_code == 401
