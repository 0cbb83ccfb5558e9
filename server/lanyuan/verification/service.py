"""The public authenticity check."""

from datetime import datetime, timedelta
from types import SimpleNamespace
from typing import Any

from sqlalchemy import text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.catalogue.queries import build_variety_summary
from lanyuan.core.direct_reads import fetch_session_rows
from lanyuan.core.errors import RateLimitedError
from lanyuan.core.rate_limits import RateLimit
from lanyuan.verification.schemas import VerificationRead, VerificationResult

UNKNOWN_CODE_LIMIT = RateLimit("unknown cup codes", max_hits=30, window=timedelta(minutes=1))

# Always one row. `query_count` is null for an unknown code, and for any new query of a limited
# client.
_COUNT_QUERY = text("""
    WITH limited AS (
        SELECT max(expires_at) AS retry_at FROM rate_limit_counters
        WHERE key = :limit_key AND hit_count >= :max_hits AND expires_at > :now
    ), replayed AS (
        SELECT query_count, is_revoked FROM code_queries
        WHERE code = :code AND idempotency_key = :idempotency_key
    ), counted AS (
        UPDATE auth_codes
        SET query_count = query_count + 1, first_queried_at = coalesce(first_queried_at, :now)
        WHERE code = :code
            AND NOT EXISTS (SELECT FROM replayed)
            AND (SELECT retry_at FROM limited) IS NULL
        RETURNING query_count, revoked_at IS NOT NULL AS is_revoked, first_queried_at
    ), stored AS (
        INSERT INTO code_queries (code, idempotency_key, query_count, is_revoked, created_at)
        SELECT :code, :idempotency_key, query_count, is_revoked, :now FROM counted
        WHERE CAST(:idempotency_key AS text) IS NOT NULL
    ), outcome AS (
        SELECT * FROM counted UNION ALL SELECT *, NULL FROM replayed
    )
    SELECT
        limited.retry_at, outcome.query_count, outcome.is_revoked,
        coalesce(outcome.first_queried_at, auth_codes.first_queried_at) AS first_queried_at,
        auth_codes.batch_no, auth_codes.nursery_name, auth_codes.produced_on, auth_codes.variety_id,
        varieties.name, varieties.colour, varieties.patented, varieties.image_ids[1] AS image_id,
        varieties.series_id, series.name AS series_name
    FROM limited LEFT JOIN (
        outcome
        JOIN auth_codes ON auth_codes.code = :code
        JOIN varieties ON varieties.id = auth_codes.variety_id
        JOIN series ON series.id = varieties.series_id
    ) ON true
""")


async def verify_code(
    session: AsyncSession,
    *,
    code: str,
    idempotency_key: str | None,
    client_address: str,
    now: datetime,
) -> VerificationRead:
    """Count one query of the normalised `code`. `session` must be an autocommit session.

    A client at the limit gets `RateLimitedError` for real codes too; otherwise the error itself
    would tell it which codes are unknown.
    """
    parameters = {
        "code": code,
        "idempotency_key": idempotency_key,
        "limit_key": UNKNOWN_CODE_LIMIT.build_key(client_address),
        "max_hits": UNKNOWN_CODE_LIMIT.max_hits,
        "now": now,
    }
    try:
        (columns,) = await fetch_session_rows(session, _COUNT_QUERY, parameters)
    except IntegrityError:
        # A concurrent call stored the same key first, which rolled this count back.
        (columns,) = await fetch_session_rows(session, _COUNT_QUERY, parameters)
    row = SimpleNamespace(**columns)
    if row.query_count is None:
        if row.retry_at is not None:
            message = f"The client queried {UNKNOWN_CODE_LIMIT.max_hits} unknown codes in a minute."
            raise RateLimitedError(message, retry_at=row.retry_at, now=now)
        await UNKNOWN_CODE_LIMIT.record_hit(session, subject=client_address, now=now)
        return VerificationRead(result=VerificationResult.NOT_FOUND, code=code)
    return VerificationRead(
        result=_get_result(row),
        code=code,
        variety_id=row.variety_id,
        variety=build_variety_summary(row),
        batch_no=row.batch_no,
        nursery_name=row.nursery_name,
        produced_on=row.produced_on,
        first_queried_at=row.first_queried_at,
        query_count=row.query_count,
    )


def _get_result(row: Any) -> VerificationResult:
    if row.is_revoked:
        return VerificationResult.REVOKED
    return VerificationResult.GENUINE if row.query_count == 1 else VerificationResult.REPEAT
