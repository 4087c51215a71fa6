"""The application factory: `uvicorn --factory katovolt_server.app:create_app`."""

import asyncio
import gc
import logging
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import Lifespan
from uvicorn.config import STARTUP_FAILURE

from katovolt_server.cleanup import delete_expired_rows, run_periodic_cleanup
from katovolt_server.database import open_database
from katovolt_server.dependencies import ServerContext
from katovolt_server.error_responses import describe_errors, register_error_handlers
from katovolt_server.errors import ErrorCode
from katovolt_server.middleware import BodyLimitMiddleware, NoStoreMiddleware
from katovolt_server.passwords import HashingQueue
from katovolt_server.routes import auth, health, me
from katovolt_server.settings import Settings, SettingsError, load_settings

logger = logging.getLogger(__name__)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes and error handlers, which is all that the OpenAPI export needs."""
    api = FastAPI(
        title="Katovolt accounts API",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(ErrorCode.INTERNAL_ERROR, ErrorCode.SERVICE_UNAVAILABLE),
    )
    for router in (auth.router, me.router, health.router):
        api.include_router(router)
    register_error_handlers(api)
    return api


def create_app() -> FastAPI:
    """Return the configured application. Exit if a setting is missing or invalid."""
    try:
        settings = load_settings(Settings)
    except SettingsError as error:
        logger.critical("invalid settings: %s", error)
        # After any other exit status, `uvicorn --workers` restarts the worker indefinitely.
        sys.exit(STARTUP_FAILURE)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[dict[str, ServerContext]]:
        async with open_database(settings) as database_factory:
            await delete_expired_rows(database_factory, settings)
            cleanup_task = asyncio.create_task(run_periodic_cleanup(database_factory, settings))
            hashing_queue = HashingQueue()
            # A full garbage collection would otherwise traverse every imported module and stall all requests.
            gc.freeze()
            try:
                yield {"context": ServerContext(settings, database_factory, hashing_queue)}
            finally:
                cleanup_task.cancel()
                await asyncio.wait([cleanup_task])
                hashing_queue.stop_thread()

    app = create_api(lifespan)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    return app
