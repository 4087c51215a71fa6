"""Configuration, read from environment variables."""

from typing import Annotated

from pydantic import PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The settings that migrations and the admin command need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: SecretStr) -> SecretStr:
        scheme, _, address = database_url.get_secret_value().strip().partition("://")
        if scheme not in {"postgres", "postgresql", "postgresql+psycopg"}:
            raise ValueError("DATABASE_URL must start with postgresql:// or postgres://")
        return SecretStr(f"postgresql+psycopg://{address}")


class Settings(DatabaseSettings):
    """The settings of the HTTP server."""

    signing_secret: SecretStr
    cors_origins: Annotated[list[str], NoDecode] = []
    session_idle_days: PositiveInt = 30
    session_max_days: PositiveInt = 180
    throttle_window_seconds: PositiveInt = 900
    throttle_username_limit: PositiveInt = 5
    throttle_client_limit: PositiveInt = 50

    @field_validator("signing_secret")
    @classmethod
    def reject_weak_secret(cls, signing_secret: SecretStr) -> SecretStr:
        value = signing_secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SIGNING_SECRET needs at least {MIN_SECRET_LENGTH} characters, {MIN_SECRET_DISTINCT_CHARACTERS} "
                "of them distinct; generate one with `openssl rand -base64 48`"
            )
        return signing_secret

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        if isinstance(origins, list):
            return origins
        return [origin.rstrip("/") for origin in origins.replace(",", " ").split()]
