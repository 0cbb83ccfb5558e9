"""SMS and mail stand-ins. The dev worker stores messages in Redis, and the dev API lists them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal

from fastapi import APIRouter
from redis.asyncio import Redis

from lanyuan.core.context import AppContext
from lanyuan.core.dependencies import Context
from lanyuan.core.schemas import Schema
from lanyuan.jobs.gateways import Mail, Sms
from lanyuan.jobs.worker import build_redis_key_prefix

MAX_MESSAGE_COUNT = 200
MESSAGE_RETENTION = timedelta(hours=1)


class SentMessage(Schema):
    channel: Literal["sms", "mail"]
    recipient: str
    text: str
    code: str | None = None
    sent_at: datetime


@dataclass(frozen=True)
class RecordingGateway:
    context: AppContext

    @property
    def _key(self) -> str:
        return f"{build_redis_key_prefix(self.context.settings)}sent-messages"

    async def send_sms(self, sms: Sms) -> None:
        now = self.context.clock.now()
        await self._store_message(
            SentMessage(
                channel="sms", recipient=sms.phone, text=sms.text, code=sms.code, sent_at=now
            )
        )

    async def send_mail(self, mail: Mail) -> None:
        now = self.context.clock.now()
        await self._store_message(
            SentMessage(channel="mail", recipient=mail.recipient, text=mail.text, sent_at=now)
        )

    async def list_messages(self) -> list[SentMessage]:
        async with Redis.from_url(self.context.settings.redis_url) as redis:
            entries = await redis.lrange(self._key, 0, -1)
        return [SentMessage.model_validate_json(entry) for entry in entries]

    async def _store_message(self, message: SentMessage) -> None:
        async with Redis.from_url(self.context.settings.redis_url) as redis:
            pipeline = redis.pipeline()
            pipeline.lpush(self._key, message.model_dump_json())
            pipeline.ltrim(self._key, 0, MAX_MESSAGE_COUNT - 1)
            pipeline.expire(self._key, MESSAGE_RETENTION)
            await pipeline.execute()


router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/messages")
async def list_sent_messages(context: Context) -> list[SentMessage]:
    """Newest first."""
    return await RecordingGateway(context).list_messages()
