from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.context import AppContext


async def load_catalogue(session: AsyncSession, context: AppContext) -> None:
    pass
