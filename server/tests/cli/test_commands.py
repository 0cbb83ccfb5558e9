import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import select, text
from typer.testing import CliRunner

from dev.databases import build_database_url
from lanyuan.cli.app import create_cli
from lanyuan.core.database import Database
from lanyuan.orders.models import Order
from lanyuan.purchase_requests.models import RequestStatus
from tests.factories import PASSWORD

CATALOGUE = "series,variety,size,stage,unit\n大花,白天鹅,2.5,seedling,株\n"


async def invoke_cli(context, arguments, stdin=None, database_url=None):
    """A command runs its own event loop, so it gets a thread and connections of its own."""
    database = Database(database_url or context.settings.database_url, pool_size=1)
    cli = create_cli(lambda: replace(context, database=database))
    return await asyncio.to_thread(
        CliRunner().invoke, cli, list(map(str, arguments)), stdin, catch_exceptions=False
    )


@pytest.fixture
def catalogue_path(tmp_path):
    path = tmp_path / "catalogue.csv"
    path.write_text(CATALOGUE, encoding="gb18030")
    return path


@pytest.mark.parametrize(
    ("options", "stdin"),
    [([], "long password\nlong password\n"), (["--password-stdin"], "long password\n")],
)
async def test_created_staff_account_can_sign_in(context, client, options, stdin):
    await invoke_cli(context, ["create-staff", "Li", *options], stdin)

    credentials = {"account": "li", "password": "long password"}
    assert (await client.post("/admin/login", json=credentials)).status_code == 200


async def test_short_staff_password_is_refused(context):
    result = await invoke_cli(context, ["create-staff", "li", "--password-stdin"], "tiny\n")

    assert result.exit_code == 1
    assert result.stderr == "password: String should have at least 8 characters\n"


async def test_disabled_staff_account_can_neither_use_a_token_nor_sign_in(
    context, client, connect, factory
):
    staff = await factory.create_staff()
    staff_client = connect(await factory.sign_in(staff))

    await invoke_cli(context, ["disable-staff", staff.account.upper()])

    credentials = {"account": staff.account, "password": PASSWORD}
    assert (await staff_client.get("/admin/orders")).status_code == 401
    assert (await client.post("/admin/login", json=credentials)).status_code == 401


async def test_new_staff_password_ends_the_sessions(context, connect, factory):
    staff = await factory.create_staff()
    staff_client = connect(await factory.sign_in(staff))

    await invoke_cli(context, ["set-staff-password", staff.account, "--password-stdin"], "n" * 8)

    assert (await staff_client.get("/admin/orders")).status_code == 401


async def test_new_staff_password_restores_a_disabled_and_locked_account(context, client, factory):
    staff = await factory.create_staff(is_active=False)
    credentials = {"account": staff.account, "password": "n" * 8}
    for _ in range(5):
        await client.post("/admin/login", json=credentials)

    await invoke_cli(context, ["set-staff-password", staff.account, "--password-stdin"], "n" * 8)

    assert (await client.post("/admin/login", json=credentials)).status_code == 200


async def test_unknown_staff_account_cannot_be_disabled(context):
    result = await invoke_cli(context, ["disable-staff", "li"])

    assert (result.exit_code, result.stderr) == (1, "Staff account li does not exist.\n")


async def test_import_prints_progress_and_counts(context, catalogue_path):
    result = await invoke_cli(
        context, ["import", "catalogue", catalogue_path, "--encoding=GB18030"]
    )

    assert "100%" in result.stderr
    assert result.stdout == "Rows: 1 created, 0 updated, 0 unchanged.\n"


async def test_rejected_import_prints_its_errors(context, catalogue_path):
    result = await invoke_cli(context, ["import", "catalogue", catalogue_path])

    assert result.exit_code == 1
    assert "set the option encoding" in result.stderr


async def test_export_writes_what_the_api_sends(context, staff_client, grower):
    result = await invoke_cli(context, ["export", "growers"])

    assert result.stdout_bytes == (await staff_client.get("/admin/exports/growers")).content


async def test_grower_sees_a_moved_request(context, factory, grower, grower_client):
    request = await factory.create_request(grower)

    await invoke_cli(context, ["move-request", request.number, "rejected", "--note", "Sold out"])

    event = (await grower_client.get(f"/requests/{request.id}")).json()["history"][-1]
    assert (event["status"], event["note"]) == ("rejected", "Sold out")


async def test_illegal_move_names_both_states(context, factory, grower):
    request = await factory.create_request(grower, status=RequestStatus.REJECTED)

    result = await invoke_cli(context, ["move-request", request.number, "accepted"])

    assert result.exit_code == 1
    assert "from rejected to accepted" in result.stderr


async def test_conversion_takes_the_deposit_in_yuan(context, factory, grower):
    request = await factory.create_request(grower, status=RequestStatus.ACCEPTED)

    await invoke_cli(context, ["move-request", request.number, "converted", "--deposit", "19.99"])

    async with context.database.autocommit() as session:
        assert await session.scalar(select(Order.deposit_fen)) == 1999


async def test_check_ledger_passes_a_consistent_ledger(context):
    assert (await invoke_cli(context, ["check-ledger"])).exit_code == 0


async def test_check_ledger_names_an_account_that_differs_from_its_entries(context, grower):
    async with context.database.transaction() as session:
        await session.execute(
            text("INSERT INTO accounts (user_id, balance_fen, escrow_fen) VALUES (:id, 1, 0)"),
            {"id": grower.id},
        )

    result = await invoke_cli(context, ["check-ledger"])

    assert result.exit_code == 1
    assert f"Grower {grower.id}" in result.stderr


async def test_unreachable_database_gets_one_line(context, tmp_path):
    database_url = f"postgresql:///lanyuan?host={tmp_path}"

    result = await invoke_cli(context, ["check-ledger"], database_url=database_url)

    assert result.stderr == "The database is unavailable; check PostgreSQL and DATABASE_URL.\n"


async def test_database_without_tables_gets_one_line(context):
    database_url = build_database_url("template1")

    result = await invoke_cli(context, ["check-ledger"], database_url=database_url)

    assert result.stderr == "The database is not migrated; run `alembic upgrade head`.\n"
