from datetime import UTC, datetime

import pytest

from lanyuan.core.audit import OPERATOR
from lanyuan.core.pagination import MAX_PAGE_SIZE
from lanyuan.ledger.schemas import PrepaymentCreate
from lanyuan.ledger.service import record_prepayment
from tests.back_office.support import DEPOSIT_FEN, TOTAL_FEN, read_body


@pytest.fixture
def clock(clock):
    """Starts near the end of February, so that sessions stay valid into March."""
    clock.time = datetime(2025, 2, 28, 15, 59, tzinfo=UTC)
    return clock


async def test_account_without_entries_is_zero(grower, grower_client):
    assert (await grower_client.get("/account")).json() == {
        "userId": str(grower.id),
        "balanceFen": 0,
        "escrowFen": 0,
        "availableFen": 0,
        "escrowOrders": [],
    }


async def test_available_amount_is_balance_minus_escrow(back_office, grower_client):
    await back_office.prepay(500)
    await back_office.create_order("inProduction")

    account = (await grower_client.get("/account")).json()

    assert (account["balanceFen"], account["availableFen"]) == (DEPOSIT_FEN + 500, 500)


async def test_account_lists_only_the_orders_that_hold_escrow(back_office, grower_client):
    orders = {
        status: await back_office.create_order(status)
        for status in ("awaitingDeposit", "inProduction", "shipped", "settled", "cancelled")
    }

    account = (await grower_client.get("/account")).json()

    assert {order["number"]: order["escrowFen"] for order in account["escrowOrders"]} == {
        orders["inProduction"]["number"]: DEPOSIT_FEN,
        orders["shipped"]["number"]: TOTAL_FEN,
    }


async def test_entry_links_to_its_order(back_office, grower_client):
    order = await back_office.create_order("inProduction")

    [entry] = (await grower_client.get("/ledger")).json()["items"]

    assert (entry["orderId"], entry["orderNumber"]) == (order["id"], order["number"])


async def test_grower_does_not_see_shares(back_office, grower_client):
    await back_office.create_order("settled")

    response = await grower_client.get("/ledger", params={"type": "settlement"})

    [entry] = response.json()["items"]
    assert "shares" not in entry


async def test_ledger_excludes_other_growers(other_back_office, grower_client):
    await other_back_office.prepay(500)

    page = (await grower_client.get("/ledger")).json()

    assert page == {"items": [], "nextCursor": None, "months": []}


async def test_months_follow_shanghai_time(back_office, grower_client, clock):
    await back_office.prepay(100)
    clock.advance(minutes=31)
    await back_office.prepay(20)

    page = (await grower_client.get("/ledger")).json()

    assert [entry["month"] for entry in page["items"]] == ["2025-03", "2025-02"]
    assert page["months"] == [
        {"month": "2025-03", "inFen": 20, "outFen": 0},
        {"month": "2025-02", "inFen": 100, "outFen": 0},
    ]


async def test_totals_cover_the_whole_month_on_a_partial_page(back_office, grower_client):
    await back_office.prepay(100)
    await back_office.refund(30)
    await back_office.prepay(5)

    page = (await grower_client.get("/ledger", params={"limit": 1})).json()

    assert page["months"] == [{"month": "2025-02", "inFen": 105, "outFen": 30}]


async def test_type_filter_applies_to_entries_and_totals(back_office, grower_client):
    await back_office.prepay(100)
    await back_office.refund(30)

    page = (await grower_client.get("/ledger", params={"type": "refund"})).json()

    assert [entry["amountFen"] for entry in page["items"]] == [-30]
    assert page["months"] == [{"month": "2025-02", "inFen": 0, "outFen": 30}]


async def test_pages_split_entries_of_the_same_time(back_office, grower_client):
    for amount_fen in (1, 2, 3):
        await back_office.prepay(amount_fen)

    first = read_body(await grower_client.get("/ledger", params={"limit": 2}))
    second = read_body(await grower_client.get("/ledger", params={"cursor": first["nextCursor"]}))

    assert [entry["amountFen"] for entry in first["items"] + second["items"]] == [3, 2, 1]


async def test_statement_runs_from_opening_to_closing_balance(back_office, grower_client, clock):
    await back_office.prepay(10_000)
    clock.advance(minutes=1)
    await back_office.refund(1_250, note="退回")

    response = await grower_client.get("/ledger/statement?month=2025-03&language=en")

    assert response.content.decode("utf-8-sig").splitlines()[1:] == [
        '"","Opening balance","","","",100.00,""',
        '"2025-03-01 00:00","Refund","",-12.50,0.00,87.50,"退回"',
        '"","Closing balance","","","",87.50,""',
    ]


async def test_statement_holds_a_month_of_several_pages(grower, grower_client, database, clock):
    entry_count = MAX_PAGE_SIZE + 1
    async with database.transaction() as session:
        for _ in range(entry_count):
            data = PrepaymentCreate(amount_fen=100)
            await record_prepayment(
                session, user_id=grower.id, data=data, actor=OPERATOR, now=clock.now()
            )

    response = await grower_client.get("/ledger/statement?month=2025-02")

    assert response.text.splitlines()[-1] == f'"","期末余额","","","",{entry_count}.00,""'


async def test_statement_excludes_later_months(back_office, grower_client, clock):
    clock.advance(minutes=1)
    await back_office.prepay(10_000)

    response = await grower_client.get("/ledger/statement?month=2025-02")

    assert response.text.splitlines()[1:] == [
        '"","期初余额","","","",0.00,""',
        '"","期末余额","","","",0.00,""',
    ]


async def test_statement_note_never_becomes_a_formula(back_office, grower_client):
    await back_office.prepay(1, note="=1+1")

    response = await grower_client.get("/ledger/statement?month=2025-02")

    assert response.text.splitlines()[2].endswith(',"\'=1+1"')


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/orders", 2), ("/production-orders", 2), ("/account", 2), ("/summary", 2), ("/ledger", 3)],
)
async def test_read_takes_a_fixed_number_of_statements(
    back_office, grower_client, statements, path, expected_count
):
    for _ in range(3):
        await back_office.create_growing_production()
    statements.clear()

    await grower_client.get(path)

    assert len(statements) == expected_count
