"""Renders every failure as an ErrorResponse, and describes those responses for OpenAPI."""

import logging
from typing import Any

import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from katovolt_server.errors import ERROR_DEFINITIONS, ApiError, ErrorCode
from katovolt_server.schemas import ErrorResponse

logger = logging.getLogger(__name__)

HTTP_EXCEPTION_CODES = {
    400: ErrorCode.INVALID_REQUEST,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}
RETRY_AFTER_HEADER = {"description": "Seconds until the next attempt is accepted.", "schema": {"type": "integer"}}

SESSION_ERRORS = (ErrorCode.INVALID_SESSION, ErrorCode.SESSION_EXPIRED, ErrorCode.ACCOUNT_DISABLED)
BODY_ERRORS = (ErrorCode.BODY_TOO_LARGE, ErrorCode.INVALID_REQUEST)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that can fail with codes."""
    responses: dict[int | str, dict[str, Any]] = {}
    for code in codes:
        status_code, message = ERROR_DEFINITIONS[code]
        response = responses.setdefault(status_code, {"model": ErrorResponse, "description": ""})
        response["description"] = f"{response['description']} `{code}`: {message}.".lstrip()
        if code is ErrorCode.TOO_MANY_ATTEMPTS:
            response["headers"] = {"Retry-After": RETRY_AFTER_HEADER}
    return responses


def render_error(error: ApiError) -> JSONResponse:
    headers = dict(error.headers)
    if error.status_code == 401:
        headers["WWW-Authenticate"] = "Bearer"
    body = ErrorResponse(code=error.code, message=str(error))
    return JSONResponse(body.model_dump(), error.status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        return render_error(ApiError(HTTP_EXCEPTION_CODES[error.status_code], headers=error.headers))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # Each detail also has an `input` key, which can hold a password.
        message = "; ".join(f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors())
        return render_error(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.InterfaceError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database is unavailable: %s", error)
        return render_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette re-raises the exception after this response, and uvicorn logs it.
        return render_error(ApiError(ErrorCode.INTERNAL_ERROR))
