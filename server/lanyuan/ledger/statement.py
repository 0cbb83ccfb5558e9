"""A grower's monthly statement as a CSV file."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import BigInteger, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.clock import BUSINESS_TIME_ZONE, add_months
from lanyuan.core.csv_export import CSV_BOM, CsvCell, format_csv_rows
from lanyuan.ledger.models import LedgerEntry, MonthTotal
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

_OPENING_BALANCE = select(func.sum(MonthTotal.in_fen - MonthTotal.out_fen).cast(BigInteger)).where(
    MonthTotal.user_id == bindparam("user_id"), MonthTotal.month < bindparam("month")
)
_MONTH_ENTRIES = OWN_ENTRIES.where(
    LedgerEntry.at >= bindparam("start"), LedgerEntry.at < bindparam("end")
).order_by(LedgerEntry.at, LedgerEntry.id)


async def build_statement(
    session: AsyncSession, *, user_id: int, month: str, language: Language
) -> str:
    parameters = {
        "user_id": user_id,
        "month": month,
        "start": _get_month_start(month),
        "end": _get_month_start(add_months(month, 1)),
    }
    balance_fen = await session.scalar(_OPENING_BALANCE, parameters) or 0
    labels = _LABELS[language]
    rows = [_HEADERS[language], _build_balance_row(labels["opening"], balance_fen)]
    for row in await session.execute(_MONTH_ENTRIES, parameters):
        entry = LedgerEntryRead.model_validate(row)
        balance_fen += entry.amount_fen
        rows.append(_build_entry_row(entry, balance_fen, labels))
    rows.append(_build_balance_row(labels["closing"], balance_fen))
    return CSV_BOM + format_csv_rows(rows)


def _get_month_start(month: str) -> datetime:
    return datetime.strptime(month, "%Y-%m").replace(tzinfo=BUSINESS_TIME_ZONE)


def _convert_to_yuan(amount_fen: int) -> Decimal:
    return Decimal(amount_fen).scaleb(-2)


def _build_balance_row(label: str, balance_fen: int) -> list[CsvCell]:
    return [None, label, None, None, None, _convert_to_yuan(balance_fen), None]


def _build_entry_row(
    entry: LedgerEntryRead, balance_fen: int, labels: dict[str, str]
) -> list[CsvCell]:
    is_prepayment = entry.type == "deposit" and entry.order_id is None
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
