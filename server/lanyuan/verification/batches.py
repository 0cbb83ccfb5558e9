"""Staff operations on cup codes. None of them counts as a query."""

import asyncio
from collections.abc import AsyncIterator
from datetime import datetime

from sqlalchemy import ARRAY, Text, bindparam, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.catalogue.models import Variety
from lanyuan.catalogue.service import require_variety
from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.csv_export import CSV_BOM, format_csv_rows
from lanyuan.core.database import Database
from lanyuan.core.error_codes import ErrorCode, FieldCode
from lanyuan.core.errors import ConflictError, InvalidFieldsError, NotFoundError
from lanyuan.core.pagination import Keyset, Page, fetch_page
from lanyuan.verification.codes import generate_code
from lanyuan.verification.models import AuthCode
from lanyuan.verification.schemas import BatchCreate, CupCodeQuery, CupCodeRead, RevocationCreate

EXPORT_COLUMNS = ("code", "variety", "batch_no", "nursery", "produced_on", "url")
EXPORT_CHUNK_SIZE = 2000

_KEYSET = Keyset(AuthCode.code)


async def generate_batch(
    session: AsyncSession, *, data: BatchCreate, actor: Actor, now: datetime
) -> None:
    """A batch number is used once, so a repeated call cannot double a print run."""
    await require_variety(session, variety_id=data.variety_id)
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(data.batch_no))))
    if await _has_batch(session, data.batch_no):
        raise ConflictError(ErrorCode.ALREADY_EXISTS, f"Batch {data.batch_no} already has codes.")
    codes = await asyncio.to_thread(lambda: [generate_code() for _ in range(data.count)])
    columns = data.model_dump(by_alias=False, exclude={"count"})
    rows = select(func.unnest(literal(codes, ARRAY(Text))), *map(literal, columns.values()))
    await session.execute(insert(AuthCode).from_select(["code", *columns], rows))
    await record_audit(
        session,
        actor=actor,
        action="cupCode.generate",
        subject_id=data.batch_no,
        changes=data.model_dump(mode="json"),
        now=now,
    )


async def get_code(session: AsyncSession, *, code: str) -> AuthCode:
    auth_code = await session.get(AuthCode, code)
    if auth_code is None:
        raise NotFoundError("Cup code", code)
    return auth_code


async def list_codes(session: AsyncSession, *, query: CupCodeQuery) -> Page[CupCodeRead]:
    statement = select(AuthCode)
    if query.batch_no is not None:
        statement = statement.where(AuthCode.batch_no == query.batch_no)
    return await fetch_page(
        session,
        statement,
        keyset=_KEYSET,
        query=query,
        convert=lambda row: CupCodeRead.model_validate(row.AuthCode),
    )


async def revoke_codes(
    session: AsyncSession, *, data: RevocationCreate, actor: Actor, now: datetime
) -> int:
    """Return the number of newly revoked codes. If any code is unknown, none is revoked."""
    if data.batch_no is None:
        await _require_codes(session, data.codes)
        is_selected = AuthCode.code.in_(data.codes)
    else:
        await _require_batch(session, data.batch_no)
        is_selected = AuthCode.batch_no.in_([data.batch_no])
    connection = await session.connection()
    result = await connection.execute(
        update(AuthCode).where(is_selected, AuthCode.revoked_at.is_(None)).values(revoked_at=now)
    )
    await record_audit(
        session,
        actor=actor,
        action="cupCode.revoke",
        subject_id=data.batch_no,
        changes=data.model_dump(exclude_defaults=True) | {"revokedCount": result.rowcount},
        now=now,
    )
    return result.rowcount


async def record_export(
    session: AsyncSession, *, batch_no: str, actor: Actor, now: datetime
) -> None:
    await _require_batch(session, batch_no)
    await record_audit(session, actor=actor, action="cupCode.export", subject_id=batch_no, now=now)


async def stream_batch_csv(
    database: Database, *, batch_no: str, public_base_url: str
) -> AsyncIterator[str]:
    """Yield the codes that are not revoked, holding no connection while the client reads."""
    statement = (
        select(AuthCode.code, Variety.name, AuthCode.nursery_name, AuthCode.produced_on)
        .join(Variety)
        .where(AuthCode.batch_no == batch_no, AuthCode.revoked_at.is_(None))
        .where(AuthCode.code > bindparam("last_code"))
        .order_by(AuthCode.code)
        .limit(EXPORT_CHUNK_SIZE)
    )
    yield CSV_BOM + format_csv_rows([EXPORT_COLUMNS])
    last_code = ""
    while True:
        async with database.autocommit() as session:
            rows = (await session.execute(statement, {"last_code": last_code})).all()
        if not rows:
            return
        yield format_csv_rows(
            (code, variety, batch_no, nursery, str(produced_on), f"{public_base_url}/v/{code}")
            for code, variety, nursery, produced_on in rows
        )
        last_code = rows[-1].code


async def _has_batch(session: AsyncSession, batch_no: str) -> bool:
    statement = select(AuthCode.code).where(AuthCode.batch_no == batch_no).limit(1)
    return await session.scalar(statement) is not None


async def _require_batch(session: AsyncSession, batch_no: str) -> None:
    if not await _has_batch(session, batch_no):
        raise InvalidFieldsError(
            {"batchNo": FieldCode.NOT_FOUND}, f"batchNo: no code is in batch {batch_no}."
        )


async def _require_codes(session: AsyncSession, codes: list[str]) -> None:
    known_codes = set(await session.scalars(select(AuthCode.code).where(AuthCode.code.in_(codes))))
    fields = {
        f"codes.{index}": FieldCode.NOT_FOUND
        for index, code in enumerate(codes)
        if code not in known_codes
    }
    if fields:
        raise InvalidFieldsError(fields, f"codes: {len(fields)} of the codes do not exist.")
