from uuid import uuid4

from lanyuan.purchase_requests.models import RequestStatus

TOTAL_FEN = 100_000
DEPOSIT_FEN = 30_000
BALANCE_FEN = 70_000
QTY = 100
SHARES = [
    {"party": "lab", "name": "漳州组培室", "amountFen": 20_000},
    {"party": "nursery", "name": "佛山苗圃", "amountFen": 70_001},
    {"party": "platform", "name": "兰源", "amountFen": 9_999},
]
PLAN = {"qty": QTY, "dueMonth": "2025-03", "labName": "漳州组培室", "nurseryName": "佛山苗圃"}


def read_body(response):
    assert response.is_success, response.text
    return response.json()


class BackOffice:
    """Drives the staff API for one grower. Methods that create a record return its body."""

    def __init__(self, client, factory, grower):
        self.client = client
        self.factory = factory
        self.grower = grower

    async def get(self, path, **parameters):
        return read_body(await self.client.get(f"/admin{path}", params=parameters))

    async def post(self, path, *, key=None, **body):
        headers = {"Idempotency-Key": key or uuid4().hex}
        return await self.client.post(f"/admin{path}", json=body or None, headers=headers)

    async def post_order(self, order, action, **body):
        return await self.post(f"/orders/{order['id']}/{action}", **body)

    async def post_production(self, production, action, **body):
        return await self.post(f"/production-orders/{production['id']}/{action}", **body)

    async def set_terms(self, order, **terms):
        return await self.client.put(f"/admin/orders/{order['id']}/terms", json=terms)

    async def pay(self, order, entry_type, amount_fen, **body):
        return await self.post_order(
            order, "payments", type=entry_type, amountFen=amount_fen, **body
        )

    async def prepay(self, amount_fen, **body):
        path = f"/growers/{self.grower.id}/prepayments"
        return await self.post(path, amountFen=amount_fen, **body)

    async def refund(self, amount_fen, **body):
        return await self.post(f"/growers/{self.grower.id}/refunds", amountFen=amount_fen, **body)

    async def reverse(self, entry, **body):
        return await self.post(f"/ledger/{entry['id']}/reverse", note="录入错误", **body)

    async def read_order(self, order):
        return await self.get(f"/orders/{order['id']}")

    async def read_amounts(self):
        """Return the balance and the escrow."""
        account = await self.get(f"/growers/{self.grower.id}/account")
        return account["balanceFen"], account["escrowFen"]

    async def list_entries(self):
        return (await self.get("/ledger", userId=self.grower.id, limit=100))["items"]

    async def create_accepted_request(self):
        return await self.factory.create_request(
            self.grower, status=RequestStatus.ACCEPTED, qty=QTY, price_fen=TOTAL_FEN // QTY
        )

    async def create_order(self, status="awaitingDeposit"):
        """The deposit is paid from `inProduction` on, and the balance from `shipped` on."""
        request = await self.create_accepted_request()
        order = read_body(
            await self.post(f"/requests/{request.id}/convert", depositFen=DEPOSIT_FEN)
        )
        steps = [
            lambda: self.pay(order, "deposit", DEPOSIT_FEN),
            lambda: self.post_order(order, "ready"),
            lambda: self.pay(order, "balance", BALANCE_FEN),
            lambda: self.post_order(order, "ship"),
            lambda: self.post_order(order, "settle", shares=SHARES),
        ]
        if status == "cancelled":
            steps = [steps[0], lambda: self.post_order(order, "cancel")]
        while order["status"] != status:
            read_body(await steps.pop(0)())
            order = await self.read_order(order)
        return order

    async def plan_production(self, order, **overrides):
        body = {"specId": order["lines"][0]["specId"]} | PLAN | overrides
        return await self.post_order(order, "production-orders", **body)

    async def create_growing_production(self, order=None):
        order = order or await self.create_order("inProduction")
        production = read_body(await self.plan_production(order))
        return read_body(await self.post_production(production, "start"))
