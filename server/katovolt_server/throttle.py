"""Limits password guessing. Failures are counted in PostgreSQL, so the limits hold across workers."""

import hmac
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from katovolt_server.errors import ApiError, ErrorCode
from katovolt_server.models import LoginFailure
from katovolt_server.settings import Settings


def get_client_key(host: str) -> str:
    """Return host, or its /64 network for IPv6, where one subscriber controls that whole network."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def get_window_start(settings: Settings) -> datetime:
    return datetime.now(UTC) - timedelta(seconds=settings.throttle_window_seconds)


@dataclass(frozen=True)
class LoginAttempt:
    """A password check that the throttle has admitted."""

    database: AsyncSession
    client_key: str
    username_digest: bytes
    previous_failures: list[LoginFailure]

    async def commit_failure(self) -> None:
        self.database.add(
            LoginFailure(client_key=self.client_key, username_digest=self.username_digest, failed_at=datetime.now(UTC))
        )
        await self.database.commit()

    async def clear_failures(self) -> None:
        for failure in self.previous_failures:
            await self.database.delete(failure)


class LoginThrottle:
    """The failures of one client. No limit spans clients, so no client can lock a user out elsewhere."""

    def __init__(self, database: AsyncSession, settings: Settings, host: str) -> None:
        self._database = database
        self._settings = settings
        self._client_key = get_client_key(host)

    async def begin_attempt(self, username: str) -> LoginAttempt:
        """Raise too_many_attempts at a limit. The client's other attempts wait until this transaction ends."""
        await self._database.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(self._client_key, 0))))

        window_start = get_window_start(self._settings)
        statement = (
            select(LoginFailure)
            .where(LoginFailure.client_key == self._client_key, LoginFailure.failed_at > window_start)
            .order_by(LoginFailure.failed_at.desc())
        )
        client_failures = list(await self._database.scalars(statement))
        username_digest = self._digest_username(username)
        username_failures = [failure for failure in client_failures if failure.username_digest == username_digest]

        delays = [
            failures[limit - 1].failed_at - window_start
            for failures, limit in (
                (client_failures, self._settings.throttle_client_limit),
                (username_failures, self._settings.throttle_username_limit),
            )
            if len(failures) >= limit
        ]
        if delays:
            retry_after_seconds = math.ceil(max(delays).total_seconds())
            raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, headers={"Retry-After": str(retry_after_seconds)})
        return LoginAttempt(self._database, self._client_key, username_digest, username_failures)

    def _digest_username(self, username: str) -> bytes:
        # People sometimes type their password into the username field, so the text is never stored.
        return hmac.digest(self._settings.signing_secret.get_secret_value().encode(), username.encode(), "sha512")


async def delete_expired_failures(database: AsyncSession, settings: Settings) -> None:
    await database.execute(delete(LoginFailure).where(LoginFailure.failed_at <= get_window_start(settings)))
