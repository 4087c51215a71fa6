"""FastAPI dependencies. All are coroutines, because FastAPI sends plain functions to a thread pool."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from katovolt_server.errors import ApiError, ErrorCode
from katovolt_server.models import LoginSession
from katovolt_server.passwords import HashingQueue
from katovolt_server.sessions import renew_session
from katovolt_server.settings import Settings
from katovolt_server.throttle import LoginThrottle
from katovolt_server.tokens import TokenClaims, decode_token

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


@dataclass(frozen=True)
class ServerContext:
    """The objects that all requests of one worker share."""

    settings: Settings
    database_factory: async_sessionmaker[AsyncSession]
    hashing_queue: HashingQueue


async def get_context(request: Request) -> ServerContext:
    context: ServerContext = request.state.context
    return context


Context = Annotated[ServerContext, Depends(get_context)]


async def get_database(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database_factory() as database:
        yield database


# The function scope releases locks and the connection before the response is sent.
Database = Annotated[AsyncSession, Depends(get_database, scope="function")]


async def get_throttle(request: Request, database: Database, context: Context) -> LoginThrottle:
    return LoginThrottle(database, context.settings, request.client.host if request.client else "")


Throttle = Annotated[LoginThrottle, Depends(get_throttle)]


async def get_token_claims(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)], context: Context
) -> TokenClaims:
    if authorization is None:
        raise ApiError(ErrorCode.INVALID_SESSION)
    return decode_token(authorization.credentials, context.settings.signing_secret)


Claims = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_current_session(claims: Claims, database: Database, context: Context) -> LoginSession:
    session = await renew_session(database, claims, context.settings)
    await database.commit()
    return session


CurrentSession = Annotated[LoginSession, Depends(get_current_session)]
