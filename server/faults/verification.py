"""Compares the database and the mailbox with what the clients were told."""

import asyncio
from collections import Counter
from typing import Any

import psycopg

from faults.client import FaultError
from faults.deployment import Deployment
from faults.workload import Acknowledgement, Workload


async def verify_writes(deployment: Deployment, workload: Workload) -> None:
    requests = await _fetch_rows(deployment, "SELECT note, id, total_fen FROM purchase_requests")
    _compare_records("requests", requests, workload.requests)
    entries = await _fetch_rows(deployment, "SELECT note, id, amount_fen FROM ledger_entries")
    _compare_records("payments", entries, workload.payments)

    [(balance_fen,)] = await _fetch_rows(deployment, "SELECT sum(balance_fen) FROM accounts")
    expected_fen = sum(payment.amount_fen for payment in workload.payments.values())
    if balance_fen != expected_fen:
        raise FaultError(f"Accounts hold {balance_fen} fen, and {expected_fen} fen were paid.")

    result = await deployment.run_cli("check-ledger")
    if result.returncode != 0:
        raise FaultError(f"check-ledger failed:\n{result.stderr}")


async def verify_mail(deployment: Deployment) -> int:
    """Wait until no job is left, and return the number of mails that were sent twice."""
    while await _fetch_rows(deployment, "SELECT 1 FROM jobs LIMIT 1"):  # noqa: ASYNC110
        await asyncio.sleep(0.5)
    mail_counts = Counter(subject.split()[-1] for subject in deployment.mailbox.subjects)
    numbers = await _fetch_rows(deployment, "SELECT number FROM purchase_requests")
    if missing := [number for (number,) in numbers if number not in mail_counts]:
        raise FaultError(f"No mail reached the manager for {missing}.")
    return mail_counts.total() - len(numbers)


def _compare_records(name: str, rows: list[Any], acknowledged: dict[str, Acknowledgement]) -> None:
    stored = {(key, Acknowledgement(record_id, amount_fen)) for key, record_id, amount_fen in rows}
    lost, unacknowledged = acknowledged.items() - stored, stored - acknowledged.items()
    if lost or unacknowledged:
        raise FaultError(f"Lost {name}: {lost}. Doubled or unacknowledged: {unacknowledged}.")


async def _fetch_rows(deployment: Deployment, query: str) -> list[Any]:
    async with await psycopg.AsyncConnection.connect(deployment.database_url) as connection:
        return await (await connection.execute(query)).fetchall()
