"""Demo data. Dates are relative to the day on which it is loaded."""

from sqlalchemy import select

from dev.demo.accounts import load_accounts
from dev.demo.catalogue import load_catalogue
from dev.demo.history import load_history
from dev.demo.public_content import load_public_content
from lanyuan.core.context import AppContext
from lanyuan.users.models import User

LOADERS = (load_catalogue, load_accounts, load_public_content, load_history)


async def load_demo_data(context: AppContext) -> None:
    """Fill a database that has no grower, in one transaction."""
    async with context.database.transaction() as session:
        if not await session.scalar(select(select(User).exists())):
            for load in LOADERS:
                await load(session, context)
                await session.flush()
    # The server runs in another event loop and cannot reuse these connections.
    await context.database.close()
