from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.admin.inputs import StaffInput
from lanyuan.auth.dependencies import CurrentStaff
from lanyuan.core.audit import Actor
from lanyuan.core.dependencies import IdempotencyKey, Now, Transaction
from lanyuan.core.idempotency import run_idempotently
from lanyuan.core.models import Entity

# All staff share one scope, so a retry under another staff account cannot repeat a payment.
_SCOPE = "back-office"


@dataclass(frozen=True)
class IdempotentWrite:
    """The transaction, author and `Idempotency-Key` of a staff write that must happen once."""

    session: AsyncSession
    actor: Actor
    now: datetime
    key: str
    path: str

    async def run_once(
        self, service: Callable[..., Awaitable[Entity]], data: StaffInput, **ids: int
    ) -> int:
        """Call `service` unless the key was used, and return the id of its row either way."""

        async def call_service() -> int:
            row = await service(self.session, data=data, actor=self.actor, now=self.now, **ids)
            return row.id

        return await run_idempotently(
            self.session,
            scope=_SCOPE,
            key=self.key,
            payload=[self.path, data],
            now=self.now,
            operation=call_service,
        )


async def get_idempotent_write(
    request: Request, actor: CurrentStaff, key: IdempotencyKey, session: Transaction, now: Now
) -> IdempotentWrite:
    return IdempotentWrite(session=session, actor=actor, now=now, key=key, path=request.url.path)


Idempotent = Annotated[IdempotentWrite, Depends(get_idempotent_write)]
