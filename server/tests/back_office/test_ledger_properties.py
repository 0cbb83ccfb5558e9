"""Runs random staff operations against the API and a small model, which must always agree."""

import asyncio
from dataclasses import dataclass

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from lanyuan.ledger.check import check_ledger
from tests.back_office.support import BALANCE_FEN, DEPOSIT_FEN, SHARES, TOTAL_FEN, BackOffice

OPEN_STATUSES = ("awaitingDeposit", "inProduction", "ready", "shipped")
LIMITS_FEN = {"deposit": DEPOSIT_FEN, "balance": BALANCE_FEN}
MOVES = {"inProduction": ("ready", "ready"), "ready": ("ship", "shipped")}

amounts = st.sampled_from([1, DEPOSIT_FEN - 1, DEPOSIT_FEN, BALANCE_FEN, BALANCE_FEN + 1])
sources = st.sampled_from(["external", "available"])
indexes = st.integers(0, 5)


@dataclass
class ModelOrder:
    body: dict
    status: str
    paid_fen: dict

    @property
    def escrow_fen(self):
        return sum(self.paid_fen.values()) if self.status in OPEN_STATUSES else 0


class LedgerMachine(RuleBasedStateMachine):
    """The model holds the available amount and each order's payments; the rest follows."""

    def __init__(self, staff_client, factory, loop):
        super().__init__()
        self.loop = loop
        self.database = factory.context.database
        self.back_office = BackOffice(staff_client, factory, self.run(factory.create_grower()))
        self.available_fen = 0
        self.orders = []
        self.entries = []

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def attempt(self, coroutine, *, is_allowed):
        response = self.run(coroutine)
        assert response.status_code in ((200, 201) if is_allowed else (409,)), response.text
        return is_allowed

    def select_order(self, index):
        return self.orders[index % len(self.orders)]

    @initialize(third_status=st.sampled_from(OPEN_STATUSES))
    def create_orders(self, third_status):
        for status in ("awaitingDeposit", "shipped", third_status):
            body = self.run(self.back_office.create_order(status))
            paid_fen = {"deposit": body["depositPaidFen"], "balance": body["balancePaidFen"]}
            self.orders.append(ModelOrder(body, status, paid_fen))

    @rule(index=indexes)
    def convert_again(self, index):
        path = f"/requests/{self.select_order(index).body['requestId']}/convert"
        self.attempt(self.back_office.post(path, depositFen=0), is_allowed=False)

    @rule(amount_fen=amounts)
    def prepay(self, amount_fen):
        self.attempt(self.back_office.prepay(amount_fen), is_allowed=True)
        self.available_fen += amount_fen

    @rule(amount_fen=amounts)
    def refund(self, amount_fen):
        is_allowed = amount_fen <= self.available_fen
        if self.attempt(self.back_office.refund(amount_fen), is_allowed=is_allowed):
            self.available_fen -= amount_fen

    @rule(
        index=indexes,
        entry_type=st.sampled_from(["deposit", "balance"]),
        amount_fen=amounts,
        source=sources,
    )
    def pay(self, index, entry_type, amount_fen, source):
        order = self.select_order(index)
        spent_fen = amount_fen if source == "available" else 0
        is_allowed = (
            order.status in OPEN_STATUSES
            and order.paid_fen[entry_type] + amount_fen <= LIMITS_FEN[entry_type]
            and spent_fen <= self.available_fen
        )
        payment = self.back_office.pay(order.body, entry_type, amount_fen, source=source)
        if self.attempt(payment, is_allowed=is_allowed):
            self.available_fen -= spent_fen
            order.paid_fen[entry_type] += amount_fen
            if order.status == "awaitingDeposit" and order.paid_fen["deposit"] == DEPOSIT_FEN:
                order.status = "inProduction"

    @rule(index=indexes, source_status=st.sampled_from(list(MOVES)))
    def advance(self, index, source_status):
        order = self.select_order(index)
        action, target_status = MOVES[source_status]
        is_allowed = order.status == source_status
        if self.attempt(self.back_office.post_order(order.body, action), is_allowed=is_allowed):
            order.status = target_status

    @rule(index=indexes, source=sources, step_count=st.integers(2, 5))
    def move_towards_settlement(self, index, source, step_count):
        """Single random operations are mostly refused, and would seldom complete an order."""
        for _ in range(step_count):
            self.take_next_step(index, source)

    def take_next_step(self, index, source):
        order = self.select_order(index)
        for entry_type, limit_fen in LIMITS_FEN.items():
            if unpaid_fen := limit_fen - order.paid_fen[entry_type]:
                self.pay(index, entry_type, unpaid_fen, source)
                return
        if order.status in MOVES:
            self.advance(index, order.status)
        else:
            self.settle(index, lab_fen=1)

    @precondition(lambda self: all(order.status != "cancelled" for order in self.orders))
    @rule(index=indexes)
    def cancel(self, index):
        order = self.select_order(index)
        is_allowed = order.status in ("awaitingDeposit", "inProduction", "ready")
        if self.attempt(self.back_office.post_order(order.body, "cancel"), is_allowed=is_allowed):
            self.available_fen += order.escrow_fen
            order.status = "cancelled"

    @rule(index=indexes, lab_fen=st.integers(0, TOTAL_FEN))
    def settle(self, index, lab_fen):
        order = self.select_order(index)
        shares = [
            SHARES[0] | {"amountFen": lab_fen},
            SHARES[1] | {"amountFen": TOTAL_FEN - lab_fen},
        ]
        is_allowed = order.status == "shipped" and order.escrow_fen == TOTAL_FEN
        settlement = self.back_office.post_order(order.body, "settle", shares=shares)
        if self.attempt(settlement, is_allowed=is_allowed):
            order.status = "settled"

    @precondition(lambda self: self.entries)
    @rule(index=indexes)
    def reverse(self, index):
        entry = self.entries[index % len(self.entries)]
        order = next((order for order in self.orders if order.body["id"] == entry["orderId"]), None)
        available_change_fen = entry["escrowDeltaFen"] - entry["amountFen"]
        is_allowed = (
            entry["reversesEntryId"] is None
            and all(other["reversesEntryId"] != entry["id"] for other in self.entries)
            and self.available_fen + available_change_fen >= 0
            and (order is None or order.status in OPEN_STATUSES or entry["type"] == "settlement")
        )
        if self.attempt(self.back_office.reverse(entry), is_allowed=is_allowed):
            self.available_fen += available_change_fen
            if entry["type"] == "settlement":
                order.status = "shipped"
            elif order is not None:
                order.paid_fen[entry["type"]] -= entry["escrowDeltaFen"]

    @invariant()
    def account_equals_the_model_and_its_entries(self):
        self.entries = self.run(self.back_office.list_entries())
        escrow_fen = sum(order.escrow_fen for order in self.orders)
        expected = (self.available_fen + escrow_fen, escrow_fen)
        entry_sums = tuple(
            sum(entry[name] for entry in self.entries) for name in ("amountFen", "escrowDeltaFen")
        )
        assert self.run(self.back_office.read_amounts()) == entry_sums == expected

    @invariant()
    def orders_have_the_status_of_the_model(self):
        page = self.run(self.back_office.get("/orders", userId=self.back_office.grower.id))
        statuses = [order["status"] for order in reversed(page["items"])]
        assert statuses == [order.status for order in self.orders]

    @invariant()
    def ledger_check_passes(self):
        async def run_check():
            async with self.database.autocommit() as session:
                return await check_ledger(session)

        assert self.run(run_check()) == []


async def test_ledger_agrees_with_its_model(staff_client, factory):
    loop = asyncio.get_running_loop()
    # Hypothesis is synchronous, so it runs in a thread and hands each call to this loop.
    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: LedgerMachine(staff_client, factory, loop),
        settings=settings(settings.get_profile("seeded"), max_examples=25, stateful_step_count=20),
    )
