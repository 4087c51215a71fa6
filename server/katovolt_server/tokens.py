"""Bearer tokens: JWTs that name an account and a session row. The row decides expiry and revocation."""

from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr

from katovolt_server.errors import ApiError, ErrorCode

ALGORITHM = "HS256"


class TokenClaims(NamedTuple):
    account_id: UUID
    session_id: UUID


def encode_token(claims: TokenClaims, signing_secret: SecretStr) -> str:
    payload = {"sub": str(claims.account_id), "jti": str(claims.session_id)}
    return jwt.encode(payload, signing_secret.get_secret_value(), ALGORITHM)


def decode_token(token: str, signing_secret: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(token, signing_secret.get_secret_value(), [ALGORITHM], {"require": ["sub", "jti"]})
        return TokenClaims(account_id=UUID(payload["sub"]), session_id=UUID(payload["jti"]))
    except (jwt.InvalidTokenError, ValueError):
        raise ApiError(ErrorCode.INVALID_SESSION) from None
