"""Publishes changes. PostgreSQL delivers a NOTIFY on commit and discards it on rollback."""

from datetime import datetime

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.notifications.models import RecordKind
from lanyuan.notifications.schemas import ChangeFrame, LiveEvent

# Triggers on `auth_sessions` and `users` publish on this channel too.
LIVE_CHANNEL = "live_events"

_PUBLISH = text(f"SELECT pg_notify('{LIVE_CHANNEL}', :payload)")
_INSERT_AND_PUBLISH = text(f"""
    WITH notification AS (
        INSERT INTO notifications
            (user_id, kind, record_id, number, status, amount_fen, is_read, created_at)
        VALUES (:user_id, :kind, :record_id, :number, :status, :amount_fen, false, :now)
        RETURNING *
    )
    SELECT pg_notify('{LIVE_CHANNEL}', json_build_object(
        'user_id', user_id,
        'change', json_build_object(
            'kind', kind, 'record_id', record_id, 'notification', notification
        )
    )::text)
    FROM notification
""")


async def notify_grower(
    session: AsyncSession,
    *,
    user_id: int,
    kind: RecordKind,
    record_id: int,
    number: str | None,
    status: str,
    amount_fen: int | None = None,
    now: datetime,
) -> None:
    """Add an inbox entry for a change that staff made, and send it to the grower's sockets."""
    await session.execute(
        _INSERT_AND_PUBLISH,
        {
            "user_id": user_id,
            "kind": kind.value,
            "record_id": record_id,
            "number": number,
            "status": str(status),
            "amount_fen": amount_fen,
            "now": now,
        },
    )


async def publish_change(
    session: AsyncSession, *, user_id: int, kind: RecordKind, record_id: int
) -> None:
    """Refresh the grower's open screens without adding an inbox entry."""
    event = LiveEvent(user_id=user_id, change=ChangeFrame(kind=kind, record_id=record_id))
    connection = await session.connection()
    await connection.execute(_PUBLISH, {"payload": event.model_dump_json()})
