"""Submits and payments. Each carries its idempotency key as its note, so that it can be found."""

import asyncio
from dataclasses import dataclass, field
from itertools import count
from random import Random

from faults.accounts import ARRIVAL_MONTH, PRICE_FEN, Grower
from faults.client import RetryingClient


@dataclass(frozen=True)
class Acknowledgement:
    record_id: int
    amount_fen: int


@dataclass
class Workload:
    client: RetryingClient
    staff_token: str
    spec_id: str
    random: Random
    requests: dict[str, Acknowledgement] = field(default_factory=dict)
    payments: dict[str, Acknowledgement] = field(default_factory=dict)
    is_stopping: bool = False

    @property
    def write_count(self) -> int:
        return len(self.requests) + len(self.payments)

    async def wait_for_writes(self, additional_count: int) -> None:
        target_count = self.write_count + additional_count
        while self.write_count < target_count:  # noqa: ASYNC110
            await asyncio.sleep(0.01)

    async def run_client(self, name: str, grower: Grower) -> None:
        """Alternate between a deposit on a new order and a prepayment, each after a submit."""
        for index in count():
            if self.is_stopping:
                return
            key = f"{name}-{index}"
            request_id = await self._submit_request(grower, key)
            if index % 2:
                await self._record_payment(f"/admin/growers/{grower.id}/prepayments", key)
            else:
                order_id = await self._convert_request(request_id)
                await self._record_payment(
                    f"/admin/orders/{order_id}/payments", key, type="deposit"
                )

    async def _submit_request(self, grower: Grower, key: str) -> str:
        qty = self.random.randint(1, 5000)
        body = {
            "addressId": grower.address_id,
            "arrivalMonth": ARRIVAL_MONTH,
            "note": key,
            "lines": [{"specId": self.spec_id, "qty": qty, "priceFen": PRICE_FEN}],
        }
        request = await self.client.send(
            "POST", "/requests", token=grower.token, key=key, body=body
        )
        self.requests[key] = Acknowledgement(int(request["id"]), qty * PRICE_FEN)
        return str(request["id"])

    async def _convert_request(self, request_id: str) -> str:
        path, token = f"/admin/requests/{request_id}", self.staff_token
        await self.client.send("POST", f"{path}/accept", token=token, target_status="accepted")
        terms = {"depositFen": PRICE_FEN}
        await self.client.send(
            "POST", f"{path}/convert", token=token, body=terms, target_status="converted"
        )
        return str((await self.client.send("GET", path, token=token))["orderId"])

    async def _record_payment(self, path: str, key: str, **members: str) -> None:
        # At most half of the deposit, so that the overpayment rule cannot mask a doubled payment.
        amount_fen = self.random.randint(1, PRICE_FEN // 2)
        body = {"amountFen": amount_fen, "note": key, **members}
        entry = await self.client.send("POST", path, token=self.staff_token, key=key, body=body)
        self.payments[key] = Acknowledgement(int(entry["id"]), amount_fen)
