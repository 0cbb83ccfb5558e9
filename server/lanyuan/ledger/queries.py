from sqlalchemy import BigInteger, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.admin.filters import build_filters
from lanyuan.core.database import Database
from lanyuan.core.direct_reads import fetch_rows
from lanyuan.core.errors import NotFoundError
from lanyuan.core.pagination import Keyset, Page, fetch_page, fetch_page_directly
from lanyuan.ledger.models import Account, LedgerEntry, MonthTotal
from lanyuan.ledger.schemas import (
    AccountRead,
    EscrowOrderRead,
    LedgerEntryRead,
    LedgerPage,
    LedgerQuery,
    MonthTotalRead,
    StaffLedgerEntryRead,
    StaffLedgerQuery,
)
from lanyuan.orders.models import OPEN_ORDER_STATUSES, Order

_READ_ACCOUNT = (
    select(
        Account.balance_fen,
        Account.escrow_fen.label("total_escrow_fen"),
        Order.id,
        Order.number,
        Order.status,
        Order.paid_fen.label("escrow_fen"),
    )
    .outerjoin_from(
        Account,
        Order,
        (Order.user_id == Account.user_id)
        & Order.status.in_(OPEN_ORDER_STATUSES)
        & (Order.paid_fen > 0),
    )
    .where(Account.user_id == bindparam("user_id"))
    .order_by(Order.id.desc())
)

_ENTRIES = select(
    LedgerEntry.id,
    LedgerEntry.user_id,
    LedgerEntry.type,
    LedgerEntry.amount_fen,
    LedgerEntry.escrow_delta_fen,
    LedgerEntry.order_id,
    select(Order.number).where(Order.id == LedgerEntry.order_id).label("order_number"),
    LedgerEntry.reverses_entry_id,
    LedgerEntry.at,
    LedgerEntry.note,
)
OWN_ENTRIES = _ENTRIES.where(LedgerEntry.user_id == bindparam("user_id"))
_OWN_ENTRIES_OF_TYPE = OWN_ENTRIES.where(LedgerEntry.type == bindparam("type"))
_STAFF_ENTRIES = _ENTRIES.add_columns(LedgerEntry.shares)
_BY_TIME = Keyset(LedgerEntry.at, LedgerEntry.id, descending=True)
_BY_ID = Keyset(LedgerEntry.id, descending=True)

_MONTH_TOTALS = (
    select(
        MonthTotal.month,
        func.sum(MonthTotal.in_fen).cast(BigInteger).label("in_fen"),
        func.sum(MonthTotal.out_fen).cast(BigInteger).label("out_fen"),
    )
    .where(
        MonthTotal.user_id == bindparam("user_id"),
        MonthTotal.month.between(bindparam("first_month"), bindparam("last_month")),
    )
    .group_by(MonthTotal.month)
    .order_by(MonthTotal.month.desc())
)
_MONTH_TOTALS_OF_TYPE = _MONTH_TOTALS.where(MonthTotal.type == bindparam("type"))


async def read_account(session: AsyncSession, *, user_id: int) -> AccountRead:
    """One statement reads the amounts and the orders, so the two always agree."""
    rows = (await session.execute(_READ_ACCOUNT, {"user_id": user_id})).all()
    if not rows:
        return AccountRead(user_id=user_id, balance_fen=0, escrow_fen=0, escrow_orders=[])
    return AccountRead(
        user_id=user_id,
        balance_fen=rows[0].balance_fen,
        escrow_fen=rows[0].total_escrow_fen,
        escrow_orders=[EscrowOrderRead.model_validate(row) for row in rows if row.id is not None],
    )


async def list_own_entries(database: Database, *, user_id: int, query: LedgerQuery) -> LedgerPage:
    parameters = {"user_id": user_id, "type": query.type}
    page = await fetch_page_directly(
        database,
        _OWN_ENTRIES_OF_TYPE if query.type else OWN_ENTRIES,
        keyset=_BY_TIME,
        query=query,
        page_type=Page[LedgerEntryRead],
        parameters=parameters,
    )
    months = []
    if page.items:
        rows = await fetch_rows(
            database,
            _MONTH_TOTALS_OF_TYPE if query.type else _MONTH_TOTALS,
            {**parameters, "first_month": page.items[-1].month, "last_month": page.items[0].month},
        )
        months = [MonthTotalRead.model_validate(row) for row in rows]
    return LedgerPage(items=page.items, next_cursor=page.next_cursor, months=months)


async def list_all_entries(
    session: AsyncSession, *, query: StaffLedgerQuery
) -> Page[StaffLedgerEntryRead]:
    return await fetch_page(
        session,
        _STAFF_ENTRIES.where(*build_filters(LedgerEntry, query)),
        keyset=_BY_ID,
        query=query,
        convert=StaffLedgerEntryRead.model_validate,
    )


async def read_entry(session: AsyncSession, *, entry_id: int) -> StaffLedgerEntryRead:
    row = (await session.execute(_STAFF_ENTRIES.where(LedgerEntry.id == entry_id))).first()
    if row is None:
        raise NotFoundError("Ledger entry", entry_id)
    return StaffLedgerEntryRead.model_validate(row)
