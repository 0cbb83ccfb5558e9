from dataclasses import dataclass

from lanyuan.core.clock import Clock
from lanyuan.core.database import Database
from lanyuan.core.passwords import BCRYPT_ROUNDS, PasswordHasher
from lanyuan.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """What an entry point hands to the API, the worker and the CLI."""

    settings: Settings
    clock: Clock
    database: Database
    passwords: PasswordHasher


def create_context(
    settings: Settings, clock: Clock, *, bcrypt_rounds: int = BCRYPT_ROUNDS
) -> AppContext:
    return AppContext(
        settings=settings,
        clock=clock,
        database=Database(settings.database_url, settings.database_pool_size),
        passwords=PasswordHasher(bcrypt_rounds),
    )
