import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from lanyuan.ledger.check import check_ledger


@pytest.fixture(autouse=True)
async def history(back_office):
    await back_office.create_order("settled")
    await back_office.create_order("cancelled")
    await back_office.create_order("inProduction")


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE ledger_entries SET note = ''",
        "DELETE FROM ledger_entries",
        "TRUNCATE ledger_entries",
        "TRUNCATE users CASCADE",
    ],
)
async def test_database_refuses_to_change_entries(database, statement):
    async with database.autocommit() as session:
        with pytest.raises(IntegrityError, match="append-only"):
            await session.execute(text(statement))


@pytest.mark.parametrize("escrow_fen", ["-1", "balance_fen + 1"])
async def test_database_refuses_escrow_outside_the_balance(database, escrow_fen):
    async with database.autocommit() as session:
        with pytest.raises(IntegrityError, match="escrow_range"):
            await session.execute(text(f"UPDATE accounts SET escrow_fen = {escrow_fen}"))


async def test_check_accepts_a_sound_ledger(database):
    async with database.autocommit() as session:
        assert await check_ledger(session) == []


@pytest.mark.parametrize(
    ("corruption", "expected"),
    [
        ("UPDATE accounts SET balance_fen = balance_fen + 1", "holds balance 60001"),
        ("DELETE FROM accounts", "holds balance 0"),
        ("UPDATE orders SET deposit_paid_fen = 1 WHERE status = 'inProduction'", "with 1 of"),
        ("UPDATE orders SET status = 'shipped' WHERE status = 'settled'", "after 1 settlements"),
        ("DELETE FROM ledger_month_totals WHERE type = 'balance'", "balance totals of 2025-01"),
        (
            "ALTER TABLE ledger_entries DISABLE TRIGGER append_only;"
            "UPDATE ledger_entries SET shares = shares - 0;"
            "ALTER TABLE ledger_entries ENABLE TRIGGER append_only",
            "its shares sum to 80000",
        ),
    ],
)
async def test_check_reports_a_corruption(database, corruption, expected):
    async with database.transaction() as session:
        await session.execute(text(corruption))

        [message] = await check_ledger(session)

    assert expected in message
