"""Routes for the signed-in user's own account."""

from fastapi import APIRouter

from katovolt_server.dependencies import Context, CurrentSession, Database, Throttle
from katovolt_server.error_responses import BODY_ERRORS, SESSION_ERRORS, describe_errors
from katovolt_server.errors import ApiError, ErrorCode
from katovolt_server.schemas import PasswordChangeRequest, SessionResponse
from katovolt_server.sessions import revoke_account_sessions

router = APIRouter(prefix="/me", tags=["me"])


@router.get("", responses=describe_errors(*SESSION_ERRORS))
async def read_session(session: CurrentSession, context: Context) -> SessionResponse:
    """Extend the session, and return its expiry with the user's current name and role."""
    return SessionResponse.from_session(session, context.settings)


@router.post(
    "/password",
    status_code=204,
    responses=describe_errors(ErrorCode.WRONG_PASSWORD, *SESSION_ERRORS, *BODY_ERRORS, ErrorCode.TOO_MANY_ATTEMPTS),
)
async def change_password(
    body: PasswordChangeRequest, session: CurrentSession, database: Database, throttle: Throttle, context: Context
) -> None:
    """Change the user's password and revoke the user's other sessions."""
    account = session.account
    async with context.hashing_queue.acquire_slot():
        attempt = await throttle.begin_attempt(account.username)
        # An administrator may have reset the password while this request waited for the slot.
        await database.refresh(account, with_for_update=True)
        if not await context.hashing_queue.verify_password(body.current_password, account.password_hash):
            await attempt.commit_failure()
            raise ApiError(ErrorCode.WRONG_PASSWORD)
        account.password_hash = await context.hashing_queue.hash_password(body.new_password)

    await attempt.clear_failures()
    await revoke_account_sessions(database, account, except_session_id=session.id)
    await database.commit()
