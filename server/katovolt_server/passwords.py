"""Argon2id password hashing, and the queue that bounds its cost in a server process."""

import asyncio
import os
import sys
import unicodedata
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager

from passlib.context import CryptContext

from katovolt_server.errors import ApiError, ErrorCode

QUEUE_TIMEOUT_SECONDS = 8
HASHING_THREAD_NICENESS = 5

# Extra passes, not extra memory, raise the cost: large blocks slow the requests that run beside a hash.
CRYPT_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__type="ID", argon2__memory_cost=19 * 1024, argon2__rounds=8, argon2__parallelism=1
)


def normalize_password(password: str) -> str:
    """Return password in NFKC, because keyboards encode letters such as ş as either one or two code points."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return str(CRYPT_CONTEXT.hash(normalize_password(password)))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether password matches. A password_hash of None, for an unknown user, costs one hash as well."""
    if password_hash is None:
        hash_password(password)
        return False
    return bool(CRYPT_CONTEXT.verify(normalize_password(password), password_hash))


def lower_thread_priority() -> None:
    # Niceness is a thread attribute only on Linux; elsewhere it would also slow the event loop.
    if sys.platform == "linux":
        os.nice(HASHING_THREAD_NICENESS)


class HashingQueue:
    """Computes one hash at a time on a low-priority thread, so that logins cannot starve other requests."""

    def __init__(self, timeout_seconds: float = QUEUE_TIMEOUT_SECONDS) -> None:
        self._timeout_seconds = timeout_seconds
        self._lock = asyncio.Lock()
        self._executor = ThreadPoolExecutor(1, thread_name_prefix="hashing", initializer=lower_thread_priority)

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        """Wait for exclusive use of the thread. Enter before the first query, so that waiting holds no connection."""
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await self._lock.acquire()
        except TimeoutError:
            message = f"hashing queue wait exceeded {self._timeout_seconds} s"
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from None
        try:
            yield
        finally:
            self._lock.release()

    async def hash_password(self, password: str) -> str:
        return await asyncio.wrap_future(self._executor.submit(hash_password, password))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        return await asyncio.wrap_future(self._executor.submit(verify_password, password, password_hash))

    def stop_thread(self) -> None:
        self._executor.shutdown()
