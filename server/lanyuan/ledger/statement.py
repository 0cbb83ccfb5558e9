"""A grower's monthly statement as a CSV file."""

from collections.abc import AsyncIterator
from datetime import datetime
from decimal import Decimal

from sqlalchemy import BigInteger, bindparam, func, select

from lanyuan.core.clock import BUSINESS_TIME_ZONE, add_months
from lanyuan.core.csv_export import CSV_BOM, CsvCell, format_csv_rows
from lanyuan.core.database import Database
from lanyuan.core.direct_reads import fetch_rows
from lanyuan.core.pagination import (
    MAX_PAGE_SIZE,
    Keyset,
    Page,
    PageQuery,
    fetch_page_directly,
)
from lanyuan.ledger.models import LedgerEntry, MonthTotal
from lanyuan.ledger.movements import EntryType
from lanyuan.ledger.queries import OWN_ENTRIES
from lanyuan.ledger.schemas import Language, LedgerEntryRead

_HEADERS: dict[Language, list[CsvCell]] = {
    "zh": ["时间", "类型", "订单号", "金额（元）", "托管变动（元）", "账户余额（元）", "备注"],
    "en": [
        "Time",
        "Type",
        "Order",
        "Amount (CNY)",
        "Escrow change (CNY)",
        "Account balance (CNY)",
        "Note",
    ],
}
_LABELS: dict[Language, dict[str, str]] = {
    "zh": {
        "deposit": "定金",
        "prepayment": "预存款",
        "balance": "尾款",
        "refund": "退款",
        "settlement": "结算",
        "reversal": "{}（冲正）",
        "opening": "期初余额",
        "closing": "期末余额",
    },
    "en": {
        "deposit": "Deposit",
        "prepayment": "Prepayment",
        "balance": "Balance payment",
        "refund": "Refund",
        "settlement": "Settlement",
        "reversal": "{} (reversal)",
        "opening": "Opening balance",
        "closing": "Closing balance",
    },
}

_OPENING_BALANCE = select(
    func.sum(MonthTotal.in_fen - MonthTotal.out_fen).cast(BigInteger).label("balance_fen")
).where(MonthTotal.user_id == bindparam("user_id"), MonthTotal.month < bindparam("month"))
_MONTH_ENTRIES = OWN_ENTRIES.where(
    LedgerEntry.at >= bindparam("start"), LedgerEntry.at < bindparam("end")
)
_OLDEST_FIRST = Keyset(LedgerEntry.at, LedgerEntry.id)


async def build_statement(
    database: Database, *, user_id: int, month: str, language: Language
) -> str:
    labels = _LABELS[language]
    (opening,) = await fetch_rows(database, _OPENING_BALANCE, {"user_id": user_id, "month": month})
    balance_fen = opening["balance_fen"] or 0
    opening_row = _build_balance_row(labels["opening"], balance_fen)
    chunks = [CSV_BOM, format_csv_rows([_HEADERS[language], opening_row])]
    async for entries in _read_entry_pages(database, user_id=user_id, month=month):
        rows = []
        for entry in entries:
            balance_fen += entry.amount_fen
            rows.append(_build_entry_row(entry, balance_fen, labels))
        chunks.append(format_csv_rows(rows))
    chunks.append(format_csv_rows([_build_balance_row(labels["closing"], balance_fen)]))
    return "".join(chunks)


async def _read_entry_pages(
    database: Database, *, user_id: int, month: str
) -> AsyncIterator[list[LedgerEntryRead]]:
    """Other requests run between two pages, so that a large month cannot stall the process."""
    parameters = {
        "user_id": user_id,
        "start": _get_month_start(month),
        "end": _get_month_start(add_months(month, 1)),
    }
    query = PageQuery(limit=MAX_PAGE_SIZE)
    while True:
        page = await fetch_page_directly(
            database,
            _MONTH_ENTRIES,
            keyset=_OLDEST_FIRST,
            query=query,
            page_type=Page[LedgerEntryRead],
            parameters=parameters,
        )
        yield page.items
        if page.next_cursor is None:
            return
        query.cursor = page.next_cursor


def _get_month_start(month: str) -> datetime:
    return datetime.strptime(month, "%Y-%m").replace(tzinfo=BUSINESS_TIME_ZONE)


def _convert_to_yuan(amount_fen: int) -> Decimal:
    return Decimal(amount_fen).scaleb(-2)


def _build_balance_row(label: str, balance_fen: int) -> list[CsvCell]:
    return [None, label, None, None, None, _convert_to_yuan(balance_fen), None]


def _build_entry_row(
    entry: LedgerEntryRead, balance_fen: int, labels: dict[str, str]
) -> list[CsvCell]:
    is_prepayment = entry.type is EntryType.DEPOSIT and entry.order_id is None
    label = labels["prepayment" if is_prepayment else entry.type]
    return [
        f"{entry.at.astimezone(BUSINESS_TIME_ZONE):%Y-%m-%d %H:%M}",
        label if entry.reverses_entry_id is None else labels["reversal"].format(label),
        entry.order_number,
        _convert_to_yuan(entry.amount_fen),
        _convert_to_yuan(entry.escrow_delta_fen),
        _convert_to_yuan(balance_fen),
        entry.note,
    ]
