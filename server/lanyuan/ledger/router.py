from typing import Annotated

from fastapi import APIRouter, Query, Response

from lanyuan.admin.idempotency import Idempotent
from lanyuan.admin.inputs import ReasonInput
from lanyuan.auth.dependencies import AccountGrower, LedgerGrower
from lanyuan.core.dependencies import Autocommit, Context
from lanyuan.core.fields import Id
from lanyuan.core.pagination import Page
from lanyuan.growers.service import get_grower
from lanyuan.ledger import queries, service
from lanyuan.ledger.schemas import (
    AccountRead,
    LedgerPage,
    LedgerQuery,
    PaymentCreate,
    PrepaymentCreate,
    RefundCreate,
    SettlementCreate,
    StaffLedgerEntryRead,
    StaffLedgerQuery,
    StatementQuery,
)
from lanyuan.ledger.statement import build_statement

router = APIRouter(tags=["ledger"])
admin_router = APIRouter(tags=["ledger"])


@router.get("/account")
async def get_account(grower: AccountGrower, session: Autocommit) -> AccountRead:
    return await queries.read_account(session, user_id=grower.id)


@router.get("/ledger")
async def list_ledger(
    query: Annotated[LedgerQuery, Query()], grower: LedgerGrower, context: Context
) -> LedgerPage:
    return await queries.list_own_entries(context.database, user_id=grower.id, query=query)


@router.get(
    "/ledger/statement",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def get_statement(
    query: Annotated[StatementQuery, Query()], grower: LedgerGrower, context: Context
) -> Response:
    """One month's entries, oldest first, between the opening and the closing balance."""
    content = await build_statement(
        context.database, user_id=grower.id, month=query.month, language=query.language
    )
    disposition = f'attachment; filename="lanyuan-statement-{query.month}.csv"'
    return Response(content, media_type="text/csv", headers={"Content-Disposition": disposition})


@admin_router.get("/growers/{user_id}/account")
async def get_grower_account(user_id: Id, session: Autocommit) -> AccountRead:
    await get_grower(session, user_id=user_id)
    return await queries.read_account(session, user_id=user_id)


@admin_router.get("/ledger")
async def list_all_ledger_entries(
    query: Annotated[StaffLedgerQuery, Query()], session: Autocommit
) -> Page[StaffLedgerEntryRead]:
    return await queries.list_all_entries(session, query=query)


@admin_router.post("/growers/{user_id}/prepayments", status_code=201)
async def record_prepayment(
    user_id: Id, data: PrepaymentCreate, write: Idempotent
) -> StaffLedgerEntryRead:
    """Adds money received without an order to the available amount."""
    entry_id = await write.run_once(service.record_prepayment, data, user_id=user_id)
    return await queries.read_entry(write.session, entry_id=entry_id)


@admin_router.post("/growers/{user_id}/refunds", status_code=201)
async def record_refund(user_id: Id, data: RefundCreate, write: Idempotent) -> StaffLedgerEntryRead:
    """Records money paid out to the grower from the available amount."""
    entry_id = await write.run_once(service.record_refund, data, user_id=user_id)
    return await queries.read_entry(write.session, entry_id=entry_id)


@admin_router.post("/orders/{order_id}/payments", status_code=201)
async def record_payment(
    order_id: Id, data: PaymentCreate, write: Idempotent
) -> StaffLedgerEntryRead:
    """Puts a payment in escrow. The one that completes the deposit starts production."""
    entry_id = await write.run_once(service.record_payment, data, order_id=order_id)
    return await queries.read_entry(write.session, entry_id=entry_id)


@admin_router.post("/orders/{order_id}/settle", status_code=201)
async def settle_order(
    order_id: Id, data: SettlementCreate, write: Idempotent
) -> StaffLedgerEntryRead:
    """Releases the escrow of a shipped, fully paid order to the parties in `shares`."""
    entry_id = await write.run_once(service.settle_order, data, order_id=order_id)
    return await queries.read_entry(write.session, entry_id=entry_id)


@admin_router.post("/ledger/{entry_id}/reverse", status_code=201)
async def reverse_ledger_entry(
    entry_id: Id, data: ReasonInput, write: Idempotent
) -> StaffLedgerEntryRead:
    """Appends the opposite entry. A reversed settlement returns its order to `shipped`."""
    reversal_id = await write.run_once(service.reverse_entry, data, entry_id=entry_id)
    return await queries.read_entry(write.session, entry_id=reversal_id)
