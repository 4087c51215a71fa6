"""Request and response bodies. Run `npm run generate:api` after a change."""

from datetime import UTC
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from katovolt_server.errors import ErrorCode
from katovolt_server.fields import NewPassword, Password, Username
from katovolt_server.models import LoginSession, Role
from katovolt_server.sessions import calculate_expiry, calculate_max_expiry
from katovolt_server.settings import Settings

UtcDatetime = Annotated[AwareDatetime, AfterValidator(lambda value: value.astimezone(UTC).replace(microsecond=0))]


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class LoginRequest(ApiModel):
    username: Username = Field(description="Letter case and surrounding whitespace are ignored.")
    password: Password


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class User(ApiModel):
    id: UUID
    display_name: str
    role: Role
    signed_in_at: UtcDatetime

    @classmethod
    def from_session(cls, session: LoginSession) -> Self:
        account = session.account
        return cls(id=account.id, display_name=account.display_name, role=account.role, signed_in_at=session.created_at)


class SessionResponse(ApiModel):
    expires_at: UtcDatetime = Field(description="When the session expires unless it is used again.")
    is_expiry_final: bool = Field(description="Whether `expiresAt` is the maximum age, which no use can extend.")
    user: User

    @classmethod
    def from_session(cls, session: LoginSession, settings: Settings, **extra_fields: str) -> Self:
        expires_at = calculate_expiry(session, settings)
        return cls(
            expires_at=expires_at,
            is_expiry_final=expires_at == calculate_max_expiry(session, settings),
            user=User.from_session(session),
            **extra_fields,
        )


class LoginResponse(SessionResponse):
    token: str = Field(description="Bearer token for the Authorization header.")


class HealthResponse(ApiModel):
    status: str = Field(examples=["ok"])


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="Technical English for developers. Clients branch on `code`.")
