import pytest

from tests.back_office.support import DEPOSIT_FEN


async def test_summary_counts_what_is_due(back_office, grower_client):
    for status in ("awaitingDeposit", "awaitingDeposit", "inProduction", "ready", "shipped"):
        await back_office.create_order(status)

    summary = (await grower_client.get("/summary")).json()

    assert (summary["depositDueCount"], summary["balanceDueCount"]) == (2, 1)


async def test_summary_counts_a_reversed_deposit_as_due(back_office, grower_client):
    await back_office.create_order("inProduction")
    [deposit] = await back_office.list_entries()
    await back_office.reverse(deposit)

    assert (await grower_client.get("/summary")).json()["depositDueCount"] == 1


async def test_growing_count_leaves_out_frozen_production(back_office, grower_client):
    await back_office.create_growing_production()
    frozen = await back_office.create_growing_production()
    await back_office.post(f"/orders/{frozen['orderId']}/cancel")

    assert (await grower_client.get("/summary")).json()["growingCount"] == 1


async def test_summary_holds_the_account_amounts(back_office, grower_client):
    await back_office.create_order("inProduction")

    account = (await grower_client.get("/summary")).json()["account"]

    assert account == {"balanceFen": DEPOSIT_FEN, "escrowFen": DEPOSIT_FEN, "availableFen": 0}


@pytest.mark.parametrize(
    ("permission", "expected"),
    [
        ("orders", {"depositDueCount", "balanceDueCount"}),
        ("production", {"growingCount"}),
        ("account", {"account"}),
        ("ledger", set()),
    ],
)
async def test_summary_is_limited_by_permissions(connect, factory, permission, expected):
    client = connect(await factory.sign_in(await factory.create_grower(permissions=[permission])))

    summary = (await client.get("/summary")).json()

    assert {name for name, value in summary.items() if value is not None} == expected
