import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

BCRYPT_ROUNDS = 12
HASHING_THREAD_COUNT = 2
# About as many checks as the threads finish within the app's 10 s timeout.
MAX_PENDING_CHECKS = 64


class PasswordHasher:
    """Hashes in a small thread pool, so that a burst of sign-ins cannot take every core.

    `bcrypt_sha256` is used because 24 Chinese characters fill plain bcrypt's 72-byte input.
    """

    def __init__(self, rounds: int = BCRYPT_ROUNDS) -> None:
        self._context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
        self._executor = ThreadPoolExecutor(HASHING_THREAD_COUNT, thread_name_prefix="password")
        self._pending_check_count = 0

    @property
    def is_saturated(self) -> bool:
        return self._pending_check_count >= MAX_PENDING_CHECKS

    async def hash_password(self, password: str) -> str:
        loop = asyncio.get_running_loop()
        return str(await loop.run_in_executor(self._executor, self._context.hash, password))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """With `password_hash` None, return False after the time that a real check takes."""
        loop = asyncio.get_running_loop()
        self._pending_check_count += 1
        try:
            verify = self._context.verify
            return bool(await loop.run_in_executor(self._executor, verify, password, password_hash))
        finally:
            self._pending_check_count -= 1
