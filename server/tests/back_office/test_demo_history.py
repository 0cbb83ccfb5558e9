from sqlalchemy import select

from dev.demo.accounts import load_accounts
from dev.demo.catalogue import load_catalogue
from dev.demo.history import load_history
from lanyuan.ledger.check import check_ledger
from lanyuan.ledger.models import LedgerEntry
from lanyuan.ledger.movements import EntryType
from lanyuan.orders.models import Order, OrderStatus
from lanyuan.production.models import ProductionOrder, ProductionStatus
from lanyuan.purchase_requests.models import PurchaseRequest, RequestStatus


async def test_demo_history_is_consistent_and_covers_every_state(context):
    async with context.database.transaction() as session:
        for load in (load_catalogue, load_accounts, load_history):
            await load(session, context)

        assert await check_ledger(session) == []
        for column, expected in [
            (PurchaseRequest.status, RequestStatus),
            (Order.status, OrderStatus),
            (ProductionOrder.status, ProductionStatus),
            (LedgerEntry.type, EntryType),
        ]:
            assert set(await session.scalars(select(column))) == set(expected)
