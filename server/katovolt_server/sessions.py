"""Creation, renewal, revocation and expiry of login sessions. Callers commit."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from katovolt_server.errors import ApiError, ErrorCode
from katovolt_server.models import Account, LoginSession
from katovolt_server.settings import Settings
from katovolt_server.tokens import TokenClaims

# last_used_at is written at most this often, so that a burst of requests only reads.
RENEWAL_INTERVAL = timedelta(minutes=1)


def add_days(timestamp: datetime, day_count: int) -> datetime:
    # In the database's time zone, adding days would shift the result across a daylight saving change.
    return timestamp.astimezone(UTC) + timedelta(days=day_count)


def calculate_max_expiry(session: LoginSession, settings: Settings) -> datetime:
    return add_days(session.created_at, settings.session_max_days)


def calculate_expiry(session: LoginSession, settings: Settings) -> datetime:
    return min(add_days(session.last_used_at, settings.session_idle_days), calculate_max_expiry(session, settings))


def create_session(database: AsyncSession, account: Account) -> LoginSession:
    now = datetime.now(UTC)
    session = LoginSession(account=account, created_at=now, last_used_at=now)
    database.add(session)
    return session


async def renew_session(database: AsyncSession, claims: TokenClaims, settings: Settings) -> LoginSession:
    """Return the session that claims names and restart its idle period. Raise ApiError if it is not valid."""
    now = datetime.now(UTC)
    session = await database.get(LoginSession, claims.session_id)
    account = session.account if session else await database.get(Account, claims.account_id)

    if account is None:
        raise ApiError(ErrorCode.INVALID_SESSION)
    if account.is_disabled:
        raise ApiError(ErrorCode.ACCOUNT_DISABLED)
    if session is None or calculate_expiry(session, settings) <= now:
        raise ApiError(ErrorCode.SESSION_EXPIRED)
    if session.is_revoked:
        raise ApiError(ErrorCode.INVALID_SESSION)

    if now - session.last_used_at >= RENEWAL_INTERVAL:
        session.last_used_at = now
    return session


async def revoke_session(database: AsyncSession, session_id: UUID) -> None:
    await database.execute(update(LoginSession).where(LoginSession.id == session_id).values(is_revoked=True))


async def revoke_account_sessions(
    database: AsyncSession, account: Account, *, except_session_id: UUID | None = None
) -> None:
    statement = update(LoginSession).where(LoginSession.account_id == account.id).values(is_revoked=True)
    if except_session_id is not None:
        statement = statement.where(LoginSession.id != except_session_id)
    await database.execute(statement)


async def delete_expired_sessions(database: AsyncSession, settings: Settings) -> None:
    now = datetime.now(UTC)
    is_expired = or_(
        LoginSession.last_used_at <= now - timedelta(days=settings.session_idle_days),
        LoginSession.created_at <= now - timedelta(days=settings.session_max_days),
    )
    await database.execute(delete(LoginSession).where(is_expired))
