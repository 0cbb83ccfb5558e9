import pytest

from tests.back_office.support import BALANCE_FEN, DEPOSIT_FEN, SHARES, TOTAL_FEN, read_body


def get_movement(response):
    entry = read_body(response)
    return entry["type"], entry["amountFen"], entry["escrowDeltaFen"]


async def test_prepayment_adds_to_the_balance_only(back_office):
    assert get_movement(await back_office.prepay(500)) == ("deposit", 500, 0)


async def test_external_payment_adds_to_balance_and_escrow(back_office):
    order = await back_office.create_order()

    assert get_movement(await back_office.pay(order, "deposit", 500)) == ("deposit", 500, 500)


async def test_payment_from_the_available_amount_adds_to_escrow_only(back_office):
    order = await back_office.create_order("ready")
    await back_office.prepay(500)

    response = await back_office.pay(order, "balance", 500, source="available")

    assert get_movement(response) == ("balance", 0, 500)


async def test_payment_cannot_exceed_the_available_amount(back_office):
    order = await back_office.create_order("ready")
    await back_office.prepay(499)

    response = await back_office.pay(order, "balance", 500, source="available")

    assert response.json()["code"] == "insufficientFunds"
    assert (await back_office.read_order(order))["paidFen"] == DEPOSIT_FEN


async def test_partial_deposit_keeps_the_order_waiting(back_office):
    order = await back_office.create_order()

    await back_office.pay(order, "deposit", DEPOSIT_FEN - 1)

    order = await back_office.read_order(order)
    assert (order["status"], order["dueNowFen"]) == ("awaitingDeposit", 1)


@pytest.mark.parametrize(
    ("entry_type", "amount_fen"), [("deposit", DEPOSIT_FEN + 1), ("balance", BALANCE_FEN + 1)]
)
async def test_overpayment_is_refused(back_office, entry_type, amount_fen):
    response = await back_office.pay(await back_office.create_order(), entry_type, amount_fen)

    assert (response.status_code, response.json()["code"]) == (409, "overpayment")


async def test_cancelled_order_takes_no_payment(back_office):
    response = await back_office.pay(await back_office.create_order("cancelled"), "deposit", 1)

    assert response.json()["code"] == "orderClosed"


@pytest.mark.parametrize("amount_fen", [0, -1, 19.99, "100", True, 2**63])
async def test_amount_must_be_a_positive_integer_in_range(back_office, amount_fen):
    response = await back_office.prepay(amount_fen)

    assert list(response.json()["fields"]) == ["amountFen"]


async def test_refund_is_paid_from_the_available_amount(back_office):
    await back_office.prepay(500)

    assert get_movement(await back_office.refund(200)) == ("refund", -200, 0)


async def test_refund_cannot_take_escrow(back_office):
    await back_office.create_order("inProduction")

    assert (await back_office.refund(1)).json()["code"] == "insufficientFunds"


async def test_deleted_grower_takes_no_money(back_office, factory, clock):
    grower = await factory.create_grower(deleted_at=clock.now())

    response = await back_office.post(f"/growers/{grower.id}/prepayments", amountFen=1)

    assert response.status_code == 404


async def test_settlement_releases_the_total_to_its_shares(back_office):
    order = await back_office.create_order("shipped")

    response = await back_office.post_order(order, "settle", shares=SHARES)

    assert get_movement(response) == ("settlement", -TOTAL_FEN, -TOTAL_FEN)
    assert response.json()["shares"] == SHARES


@pytest.mark.parametrize("amount_fen", [TOTAL_FEN - 1, TOTAL_FEN + 1])
async def test_shares_must_sum_to_the_total(back_office, amount_fen):
    order = await back_office.create_order("shipped")

    response = await back_office.post_order(
        order, "settle", shares=[SHARES[0] | {"amountFen": amount_fen}]
    )

    assert response.json()["fields"] == {"shares": "sumMismatch"}


async def test_settlement_needs_full_payment(back_office):
    order = await back_office.create_order("ready")
    await back_office.post_order(order, "ship")

    response = await back_office.post_order(order, "settle", shares=SHARES)

    assert response.json()["code"] == "paymentRequired"


async def test_money_write_needs_an_idempotency_key(staff_client, grower):
    path = f"/admin/growers/{grower.id}/prepayments"

    response = await staff_client.post(path, json={"amountFen": 1})

    assert response.json()["fields"] == {"Idempotency-Key": "required"}


async def test_replayed_key_returns_the_original_entry(back_office):
    first = await back_office.prepay(500, key="retry")

    second = await back_office.prepay(500, key="retry")

    assert second.json() == first.json()
    assert await back_office.read_amounts() == (500, 0)


async def test_key_cannot_be_reused_with_another_amount(back_office):
    await back_office.prepay(500, key="retry")

    assert (await back_office.prepay(501, key="retry")).json()["code"] == "idempotencyKeyReused"


async def test_key_cannot_be_reused_for_another_operation(back_office):
    await back_office.prepay(500, key="retry")

    assert (await back_office.refund(500, key="retry")).json()["code"] == "idempotencyKeyReused"


async def test_refused_write_frees_its_key(back_office):
    await back_office.refund(500, key="retry")
    await back_office.prepay(500)

    assert (await back_office.refund(500, key="retry")).status_code == 201
