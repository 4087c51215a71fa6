"""The connection pool."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from katovolt_server.settings import DatabaseSettings

# Below the app's 10 s request timeout, so that an outage produces a 503 response.
CONNECTION_TIMEOUT_SECONDS = 5
POOL_SIZE = 10


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[async_sessionmaker[AsyncSession]]:
    """Yield a factory of database sessions. Connections open on first use and close on exit."""
    engine = create_async_engine(
        settings.database_url.get_secret_value(),
        connect_args={
            "connect_timeout": CONNECTION_TIMEOUT_SECONDS,
            "tcp_user_timeout": CONNECTION_TIMEOUT_SECONDS * 1000,
            "client_encoding": "utf8",
        },
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()
