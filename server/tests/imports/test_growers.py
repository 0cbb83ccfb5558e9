from sqlalchemy import select

from lanyuan.users.models import User
from tests.imports.support import get_locations

HEADER = "account,name,phone,manager_name,manager_phone,permissions,password\n"


def build_row(account="Anna", phone="+86 138-0013-8000", password="first password"):
    return f"{account},Orchid farm,{phone},Li,020-1234,shop、订单,{password}\n"


async def test_imported_grower_can_sign_in(tables, client):
    await tables.import_content("growers", HEADER + build_row())

    credentials = {"account": "anna", "password": "first password"}
    user = (await client.post("/auth/login", json=credentials)).json()["user"]
    assert (user["phone"], user["permissions"]) == ("13800138000", ["shop", "orders"])


async def test_password_of_an_existing_grower_is_kept(tables, factory):
    grower = await factory.create_grower(account="anna")

    await tables.import_content("growers", HEADER + build_row())

    assert await tables.load_records(select(User.password_hash)) == [grower.password_hash]


async def test_file_with_few_columns_changes_only_those(tables, grower):
    await tables.import_content("growers", f"account,app access\n{grower.account},否")

    [stored] = await tables.load_records(select(User))
    assert (stored.app_access, stored.permissions) == (False, grower.permissions)


async def test_phone_of_another_grower_is_reported(tables):
    issues = await tables.get_issues("growers", HEADER + build_row() + build_row(account="bo"))

    assert get_locations(issues) == [(3, "phone")]


async def test_invalid_password_is_not_echoed(tables):
    [issue] = await tables.get_issues("growers", HEADER + build_row(password="tiny"))

    assert issue.column == "password"
    assert "tiny" not in issue.message


async def test_export_holds_no_password_or_hash(tables):
    await tables.import_content("growers", HEADER + build_row())

    content = await tables.export_content("growers")

    assert b"anna" in content
    assert b"password" not in content
    assert b"bcrypt" not in content
