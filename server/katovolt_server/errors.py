"""The stable error codes of the HTTP API."""

from collections.abc import Mapping
from enum import StrEnum, auto
from typing import NamedTuple


class ErrorCode(StrEnum):
    WRONG_PASSWORD = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_SESSION = auto()
    SESSION_EXPIRED = auto()
    ACCOUNT_DISABLED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    INVALID_REQUEST = auto()
    TOO_MANY_ATTEMPTS = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ErrorDefinition(NamedTuple):
    status_code: int
    message: str


ERROR_DEFINITIONS = {
    ErrorCode.WRONG_PASSWORD: ErrorDefinition(400, "currentPassword is incorrect"),
    ErrorCode.INVALID_CREDENTIALS: ErrorDefinition(401, "username or password is incorrect"),
    ErrorCode.INVALID_SESSION: ErrorDefinition(401, "bearer token is missing, malformed or revoked"),
    ErrorCode.SESSION_EXPIRED: ErrorDefinition(401, "session has expired"),
    ErrorCode.ACCOUNT_DISABLED: ErrorDefinition(403, "account is disabled"),
    ErrorCode.NOT_FOUND: ErrorDefinition(404, "no route matches the path"),
    ErrorCode.METHOD_NOT_ALLOWED: ErrorDefinition(405, "route does not accept the method"),
    ErrorCode.BODY_TOO_LARGE: ErrorDefinition(413, "request body exceeds the size limit"),
    ErrorCode.INVALID_REQUEST: ErrorDefinition(422, "request body does not match the schema"),
    ErrorCode.TOO_MANY_ATTEMPTS: ErrorDefinition(429, "too many failed attempts"),
    ErrorCode.INTERNAL_ERROR: ErrorDefinition(500, "unexpected server error"),
    ErrorCode.SERVICE_UNAVAILABLE: ErrorDefinition(503, "database is unreachable or server is overloaded"),
}


class ApiError(Exception):
    """Ends the request with the status of code. message replaces that code's default message."""

    def __init__(self, code: ErrorCode, message: str | None = None, headers: Mapping[str, str] | None = None) -> None:
        definition = ERROR_DEFINITIONS[code]
        super().__init__(message or definition.message)
        self.code = code
        self.status_code = definition.status_code
        self.headers = headers or {}
