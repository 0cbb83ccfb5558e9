import pytest
from sqlalchemy import select

from lanyuan.verification.models import AuthCode
from tests.imports.support import get_locations

HEADER = "code,variety,batch_no,nursery,produced_on,revoked\n"
CODE = "LY3479ACDEFHJKMN"


def build_row(code=CODE, nursery="East", revoked=""):
    return f"{code},Swan,B1,{nursery},2024/12/5,{revoked}\n"


@pytest.fixture(autouse=True)
async def variety(factory):
    return await factory.create_variety(name="Swan")


async def test_imported_code_verifies_as_genuine(tables, client):
    await tables.import_content("cup-codes", HEADER + build_row("ly34 79ac defh jkmn"))

    result = (await client.get(f"/verify/{CODE}")).json()
    assert (result["result"], result["producedOn"]) == ("genuine", "2024-12-05")


async def test_second_import_keeps_the_query_count(tables, client):
    await tables.import_content("cup-codes", HEADER + build_row())
    await client.get(f"/verify/{CODE}")

    await tables.import_content("cup-codes", HEADER + build_row())

    assert await tables.load_records(select(AuthCode.query_count)) == [1]


async def test_repeated_row_is_stored_once(tables):
    summary = await tables.import_content("cup-codes", HEADER + build_row() * 2)

    assert (summary.created_count, summary.unchanged_count) == (1, 1)


async def test_code_repeated_with_another_value_is_reported(tables):
    issues = await tables.get_issues("cup-codes", HEADER + build_row() + build_row(nursery="West"))

    assert get_locations(issues) == [(3, "nursery")]


async def test_stored_code_can_be_revoked(tables, client):
    await tables.import_content("cup-codes", HEADER + build_row())

    await tables.import_content("cup-codes", HEADER + build_row(revoked="yes"))

    assert (await client.get(f"/verify/{CODE}")).json()["result"] == "revoked"


async def test_revoked_code_cannot_be_restored(tables):
    await tables.import_content("cup-codes", HEADER + build_row(revoked="yes"))

    issues = await tables.get_issues("cup-codes", HEADER + build_row(revoked="no"))

    assert get_locations(issues) == [(2, "revoked")]


@pytest.mark.parametrize("code", ["1.23E+15", "1.23456789012345E+17", "123456789012345000"])
async def test_rounded_code_is_refused(tables, code):
    [issue] = await tables.get_issues("cup-codes", HEADER + build_row(code))

    assert "format the column as text" in issue.message


async def test_code_ending_in_zero_among_intact_codes_is_accepted(tables):
    content = HEADER + build_row("1234567890123450") + build_row("1234567890123451")

    assert (await tables.import_content("cup-codes", content)).created_count == 2


async def test_malformed_csv_during_the_copy_is_reported(tables):
    issues = await tables.get_issues("cup-codes", HEADER + build_row() + '"unclosed')

    assert get_locations(issues) == [(3, None)]
