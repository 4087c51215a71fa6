"""Routes that start and end a session."""

from fastapi import APIRouter

from katovolt_server.accounts import lock_account
from katovolt_server.dependencies import Claims, Context, Database, Throttle
from katovolt_server.error_responses import BODY_ERRORS, describe_errors
from katovolt_server.errors import ApiError, ErrorCode
from katovolt_server.schemas import LoginRequest, LoginResponse
from katovolt_server.sessions import create_session, revoke_session
from katovolt_server.tokens import TokenClaims, encode_token

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/login",
    responses=describe_errors(
        ErrorCode.INVALID_CREDENTIALS, ErrorCode.ACCOUNT_DISABLED, *BODY_ERRORS, ErrorCode.TOO_MANY_ATTEMPTS
    ),
)
async def log_in(body: LoginRequest, database: Database, throttle: Throttle, context: Context) -> LoginResponse:
    """Check the credentials and start a session."""
    async with context.hashing_queue.acquire_slot():
        attempt = await throttle.begin_attempt(body.username)
        account = await lock_account(database, body.username)
        password_hash = account.password_hash if account else None
        is_password_correct = await context.hashing_queue.verify_password(body.password, password_hash)

        if account is None or not is_password_correct:
            await attempt.commit_failure()
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        if account.is_disabled:
            raise ApiError(ErrorCode.ACCOUNT_DISABLED)

        await attempt.clear_failures()
        session = create_session(database, account)
        await database.commit()

    token = encode_token(TokenClaims(account.id, session.id), context.settings.signing_secret)
    return LoginResponse.from_session(session, context.settings, token=token)


@router.post("/logout", status_code=204, responses=describe_errors(ErrorCode.INVALID_SESSION))
async def log_out(claims: Claims, database: Database) -> None:
    """Revoke the token's session. This also succeeds when the session has already ended, so it is safe to retry."""
    await revoke_session(database, claims.session_id)
    await database.commit()
