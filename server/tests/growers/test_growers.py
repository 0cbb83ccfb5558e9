import pytest
from sqlalchemy import select

from lanyuan.core.audit import AuditRecord

NEW_GROWER = {
    "account": "East",
    "password": "greenhouse-1",
    "displayName": "东区温室",
    "phone": "+86 138-0000-0001",
    "managerName": "王经理",
    "managerPhone": "020-8888 0000",
    "permissions": ["orders", "shop", "shop"],
}


async def test_created_grower_can_sign_in(staff_client, client):
    await staff_client.post("/admin/growers", json=NEW_GROWER)

    response = await client.post(
        "/auth/login", json={"account": "east", "password": "greenhouse-1"}
    )

    assert response.json()["user"]["displayName"] == "东区温室"


async def test_account_phone_and_permissions_are_normalised(staff_client):
    grower = (await staff_client.post("/admin/growers", json=NEW_GROWER)).json()

    assert grower["account"] == "east"
    assert grower["phone"] == "13800000001"
    assert grower["permissions"] == ["shop", "orders"]


@pytest.mark.parametrize("field", ["account", "phone"])
async def test_duplicate_is_refused_by_field_name(staff_client, grower, field):
    body = NEW_GROWER | {field: getattr(grower, field)}

    response = await staff_client.post("/admin/growers", json=body)

    assert response.status_code == 409
    assert response.json()["fields"] == {field: "duplicate"}


async def test_misspelt_member_is_refused(staff_client, grower):
    response = await staff_client.patch(f"/admin/growers/{grower.id}", json={"appAcess": False})

    assert response.json()["fields"] == {"appAcess": "invalid"}


async def test_permission_change_applies_to_an_existing_session(
    staff_client, grower, grower_client
):
    await staff_client.patch(f"/admin/growers/{grower.id}", json={"permissions": ["labels"]})

    assert (await grower_client.get("/me")).json()["permissions"] == ["labels"]


async def test_disabled_app_access_applies_to_an_existing_session(
    staff_client, grower, grower_client
):
    await staff_client.patch(f"/admin/growers/{grower.id}", json={"appAccess": False})

    assert (await grower_client.get("/me")).json()["code"] == "appAccessDisabled"


async def test_new_password_ends_existing_sessions(staff_client, grower, grower_client):
    await staff_client.patch(f"/admin/growers/{grower.id}", json={"password": "new password"})

    assert (await grower_client.get("/me")).status_code == 401


async def test_update_keeps_omitted_members(staff_client, grower):
    before = (await staff_client.get(f"/admin/growers/{grower.id}")).json()

    response = await staff_client.patch(f"/admin/growers/{grower.id}", json={"managerName": "李"})

    assert response.json() == before | {"managerName": "李"}


async def test_null_clears_the_manager_email(staff_client, grower):
    response = await staff_client.patch(f"/admin/growers/{grower.id}", json={"managerEmail": None})

    assert response.json()["managerEmail"] is None


async def test_deleted_grower_cannot_be_updated(staff_client, factory, clock):
    grower = await factory.create_grower(deleted_at=clock.now())

    response = await staff_client.patch(f"/admin/growers/{grower.id}", json={"appAccess": True})

    assert response.status_code == 404


async def test_audit_record_holds_no_personal_data(staff_client, grower, database):
    body = {"phone": "13800000009", "password": "new password", "appAccess": False}
    await staff_client.patch(f"/admin/growers/{grower.id}", json=body)

    async with database.autocommit() as session:
        changes = await session.scalar(select(AuditRecord.changes))

    assert changes == {"phone": "[redacted]", "passwordHash": "[redacted]", "appAccess": False}


async def test_search_matches_text_literally(staff_client, factory):
    expected = await factory.create_grower(display_name="100% 兰园")
    await factory.create_grower(display_name="100 兰园")

    response = await staff_client.get("/admin/growers", params={"search": "100%"})

    assert [grower["id"] for grower in response.json()["items"]] == [str(expected.id)]
