"""SMS codes. The API treats every phone alike; only the worker looks up the account."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.context import AppContext
from lanyuan.core.rate_limits import RateLimit
from lanyuan.jobs.models import JobKind
from lanyuan.jobs.service import enqueue_job
from lanyuan.recovery.models import ResetCode
from lanyuan.recovery.schemas import CODE_LENGTH, PhoneProof
from lanyuan.users.models import User

CODE_LIFETIME = timedelta(minutes=5)
MAX_GUESS_COUNT = 5
RESEND_LIMIT = RateLimit("resetCodeResend", max_hits=1, window=timedelta(seconds=60))
DAILY_SEND_LIMIT = RateLimit("resetCodeDaily", max_hits=10, window=timedelta(days=1))
# A carrier or a meeting room puts many growers behind one address. The two limits above bound SMS.
CLIENT_SEND_LIMIT = RateLimit("resetCodeClient", max_hits=600, window=timedelta(hours=1))


def _compute_digest(context: AppContext, text: str) -> bytes:
    """Keyed, because a plain hash of a code or a phone is reversed by trying every value."""
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"recovery:{text}".encode(), "sha256")


async def request_code(
    session: AsyncSession, *, context: AppContext, phone: str, client_address: str
) -> datetime:
    """Replace the phone's code and return the time from which it can be resent.

    `session` must be a transaction, so that a refused request counts against no limit.
    """
    now = context.clock.now()
    phone_digest = _compute_digest(context, phone).hex()
    await DAILY_SEND_LIMIT.record_hit(session, subject=phone_digest, now=now)
    await RESEND_LIMIT.record_hit(session, subject=phone_digest, now=now)
    await CLIENT_SEND_LIMIT.record_hit(session, subject=client_address, now=now)

    await session.execute(delete(ResetCode).filter_by(phone=phone))
    reset_code = ResetCode(phone=phone, requested_at=now)
    session.add(reset_code)
    await session.flush()
    enqueue_job(session, kind=JobKind.RESET_CODE_REQUESTED, record_id=reset_code.id, now=now)
    return now + RESEND_LIMIT.window


async def issue_code(context: AppContext, *, reset_code_id: int) -> tuple[str, str] | None:
    """Commit the hash of a new code and return the phone and the code.

    Returns None if the request was replaced, is older than `CODE_LIFETIME` or has no account.
    """
    now = context.clock.now()
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    async with context.database.autocommit() as session:
        phone = await session.scalar(
            update(ResetCode)
            .where(
                ResetCode.id == reset_code_id,
                ResetCode.requested_at > now - CODE_LIFETIME,
                ResetCode.phone == User.phone,
            )
            .values(
                user_id=User.id,
                code_hash=_compute_digest(context, f"{reset_code_id}:{code}"),
                expires_at=now + CODE_LIFETIME,
            )
            .returning(ResetCode.phone)
        )
    return None if phone is None else (phone, code)


async def redeem_code(
    session: AsyncSession, *, context: AppContext, proof: PhoneProof
) -> User | None:
    """Use up a valid code and return its account. Otherwise count a guess and return None.

    The caller must commit in both cases. The row lock orders concurrent guesses.
    """
    reset_code = await session.scalar(
        update(ResetCode)
        .where(ResetCode.phone == proof.phone, ResetCode.guess_count < MAX_GUESS_COUNT)
        .values(guess_count=ResetCode.guess_count + 1)
        .returning(ResetCode)
    )
    if reset_code is None or reset_code.code_hash is None or reset_code.expires_at is None:
        return None
    guess_hash = _compute_digest(context, f"{reset_code.id}:{proof.code}")
    is_correct = hmac.compare_digest(guess_hash, reset_code.code_hash)
    if not is_correct or reset_code.expires_at <= context.clock.now():
        return None
    await session.delete(reset_code)
    # Staff may have changed the account's phone since the code was sent.
    return await session.scalar(
        select(User)
        .filter_by(id=reset_code.user_id, phone=proof.phone)
        .with_for_update(key_share=True)
    )
