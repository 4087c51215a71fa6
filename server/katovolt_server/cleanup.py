"""Background deletion of expired rows."""

import asyncio
import logging

from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from katovolt_server.sessions import delete_expired_sessions
from katovolt_server.settings import Settings
from katovolt_server.throttle import delete_expired_failures

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_SECONDS = 3600


async def delete_expired_rows(database_factory: async_sessionmaker[AsyncSession], settings: Settings) -> None:
    """Delete expired sessions and failures. A database error is logged, and the next run deletes those rows."""
    try:
        async with database_factory.begin() as database:
            await delete_expired_sessions(database, settings)
            await delete_expired_failures(database, settings)
    except SQLAlchemyError as error:
        logger.error("deleting expired rows failed: %s", error)


async def run_periodic_cleanup(database_factory: async_sessionmaker[AsyncSession], settings: Settings) -> None:
    while True:
        await asyncio.sleep(CLEANUP_INTERVAL_SECONDS)
        await delete_expired_rows(database_factory, settings)
