"""Recomputes every stored sum from the ledger entries."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.clock import BUSINESS_TIME_ZONE

# Each query returns the rows that break one invariant, and its message is formatted with a row.
# A query is one statement with one snapshot, so concurrent writes cause no false report.
_INVARIANTS = {
    "Grower {user_id}: the account holds balance {balance_fen} and escrow {escrow_fen} fen, "
    "but its entries sum to {entry_balance_fen} and {entry_escrow_fen}.": """
        SELECT * FROM (
            SELECT user_id,
                   coalesce(balance_fen, 0) AS balance_fen,
                   coalesce(escrow_fen, 0) AS escrow_fen,
                   coalesce(sums.amount, 0) AS entry_balance_fen,
                   coalesce(sums.escrow, 0) AS entry_escrow_fen
            FROM accounts FULL JOIN (
                SELECT user_id, sum(amount_fen) AS amount, sum(escrow_delta_fen) AS escrow
                FROM ledger_entries GROUP BY user_id
            ) AS sums USING (user_id)
        ) AS comparison
        WHERE (balance_fen, escrow_fen) <> (entry_balance_fen, entry_escrow_fen)
    """,
    "Order {number}: it is {status} with {paid_fen} of {total_fen} fen paid, "
    "but its entries hold {escrow_fen} fen in escrow after {settlement_count} settlements.": """
        SELECT * FROM (
            SELECT number, status,
                   deposit_fen + balance_fen AS total_fen,
                   deposit_paid_fen + balance_paid_fen AS paid_fen,
                   coalesce(sums.escrow, 0) AS escrow_fen,
                   coalesce(sums.settlement_count, 0) AS settlement_count
            FROM orders LEFT JOIN (
                SELECT order_id, sum(escrow_delta_fen) AS escrow,
                       sum(CASE WHEN reverses_entry_id IS NULL THEN 1 ELSE -1 END)
                           FILTER (WHERE type = 'settlement') AS settlement_count
                FROM ledger_entries GROUP BY order_id
            ) AS sums ON sums.order_id = orders.id
        ) AS comparison
        WHERE CASE status
            WHEN 'settled' THEN (paid_fen, escrow_fen, settlement_count) <> (total_fen, 0, 1)
            WHEN 'cancelled' THEN (paid_fen, escrow_fen, settlement_count) <> (0, 0, 0)
            ELSE (escrow_fen, settlement_count) <> (paid_fen, 0)
        END
    """,
    "Ledger entry {id}: it settles {settled_fen} fen, but its shares sum to {shared_fen}.": """
        SELECT id, -amount_fen AS settled_fen, shared_fen
        FROM ledger_entries, LATERAL (
            SELECT coalesce(sum((share ->> 'amount_fen')::bigint), 0) AS shared_fen
            FROM jsonb_array_elements(shares) AS share
        ) AS sums
        WHERE type = 'settlement' AND shared_fen <> -amount_fen
    """,
    "Grower {user_id}: the {type} totals of {month} differ from the entries.": f"""
        SELECT user_id, month, type
        FROM ledger_month_totals AS stored FULL JOIN (
            SELECT user_id, type,
                   to_char(at AT TIME ZONE '{BUSINESS_TIME_ZONE.key}', 'YYYY-MM') AS month,
                   sum(greatest(amount_fen, 0)) AS in_fen,
                   sum(greatest(-amount_fen, 0)) AS out_fen
            FROM ledger_entries GROUP BY user_id, type, month
        ) AS sums USING (user_id, month, type)
        WHERE (stored.in_fen, stored.out_fen) IS DISTINCT FROM (sums.in_fen, sums.out_fen)
    """,
}


async def check_ledger(session: AsyncSession) -> list[str]:
    """Return one message for each inconsistency. An empty list means that the ledger is sound."""
    messages: list[str] = []
    for template, query in _INVARIANTS.items():
        result = await session.execute(text(query))
        messages += [template.format(**row) for row in result.mappings()]
    return messages
