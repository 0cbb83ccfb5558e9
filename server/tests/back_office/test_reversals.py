from tests.back_office.support import DEPOSIT_FEN, SHARES, TOTAL_FEN, read_body


async def test_reversal_has_the_same_type_and_opposite_signs(back_office):
    entry = read_body(await back_office.pay(await back_office.create_order(), "deposit", 500))

    reversal = read_body(await back_office.reverse(entry))

    expected = {"type": "deposit", "amountFen": -500, "escrowDeltaFen": -500}
    assert reversal.items() >= (expected | {"reversesEntryId": entry["id"]}).items()


async def test_reversed_deposit_is_due_again(back_office):
    order = await back_office.create_order("inProduction")
    [deposit] = await back_office.list_entries()

    await back_office.reverse(deposit)

    order = await back_office.read_order(order)
    assert (order["paidFen"], order["dueNowFen"]) == (0, DEPOSIT_FEN)


async def test_entry_is_reversed_once(back_office):
    await back_office.prepay(500)
    entry = read_body(await back_office.prepay(500))
    await back_office.reverse(entry)

    assert (await back_office.reverse(entry)).json()["code"] == "alreadyReversed"


async def test_reversal_cannot_be_reversed(back_office):
    reversal = read_body(await back_office.reverse(read_body(await back_office.prepay(500))))

    assert (await back_office.reverse(reversal)).json()["code"] == "alreadyReversed"


async def test_spent_prepayment_cannot_be_reversed(back_office):
    entry = read_body(await back_office.prepay(500))
    await back_office.refund(1)

    assert (await back_office.reverse(entry)).json()["code"] == "insufficientFunds"


async def test_payment_of_a_settled_order_cannot_take_the_escrow_of_another(back_office):
    await back_office.create_order("settled")
    *_, deposit = await back_office.list_entries()
    await back_office.create_order("shipped")

    assert (await back_office.reverse(deposit)).json()["code"] == "insufficientEscrow"


async def test_refund_of_a_cancelled_order_cannot_be_reversed(back_office):
    await back_office.create_order("cancelled")
    refund, _deposit = await back_office.list_entries()

    assert (await back_office.reverse(refund)).json()["code"] == "orderClosed"


async def test_reversed_settlement_returns_the_order_and_its_escrow(back_office):
    order = await back_office.create_order("settled")
    settlement, *_ = await back_office.list_entries()

    await back_office.reverse(settlement)

    assert (await back_office.read_order(order))["status"] == "shipped"
    assert await back_office.read_amounts() == (TOTAL_FEN, TOTAL_FEN)


async def test_reversed_settlement_takes_back_each_share(back_office):
    await back_office.create_order("settled")
    settlement, *_ = await back_office.list_entries()

    reversal = read_body(await back_office.reverse(settlement))

    assert reversal["shares"] == [share | {"amountFen": -share["amountFen"]} for share in SHARES]


async def test_production_cannot_start_on_a_reversed_deposit(back_office):
    order = await back_office.create_order("inProduction")
    production = read_body(await back_office.plan_production(order))
    [deposit] = await back_office.list_entries()
    await back_office.reverse(deposit)

    response = await back_office.post_production(production, "start")

    assert response.json()["code"] == "paymentRequired"
