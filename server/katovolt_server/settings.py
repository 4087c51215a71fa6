"""Configuration, read from environment variables."""

from typing import Annotated, TypeVar

from pydantic import PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class SettingsError(Exception):
    """An environment variable is missing or invalid."""


class DatabaseSettings(BaseSettings):
    """The settings that migrations and the admin command need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: SecretStr) -> SecretStr:
        scheme, _, address = database_url.get_secret_value().strip().partition("://")
        if scheme not in {"postgres", "postgresql", "postgresql+psycopg"}:
            raise ValueError("must start with postgresql:// or postgres://")
        return SecretStr(f"postgresql+psycopg://{address}")

    @field_validator("database_url")
    @classmethod
    def reject_malformed_address(cls, database_url: SecretStr) -> SecretStr:
        """The errors of SQLAlchemy and psycopg would quote the port or host, which can hold part of the password."""
        try:
            url = make_url(database_url.get_secret_value())
        except ValueError:
            raise ValueError(
                "must have the form postgresql://USER:PASSWORD@HOST:PORT/NAME with a numeric PORT"
            ) from None
        if url.host and "@" in url.host:
            raise ValueError("must have %40 in place of each @ in the password")
        return database_url


SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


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
                f"must have at least {MIN_SECRET_LENGTH} characters, {MIN_SECRET_DISTINCT_CHARACTERS} "
                "of them distinct; generate one with `openssl rand -base64 48`"
            )
        return signing_secret

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        if isinstance(origins, list):
            return origins
        return [origin.rstrip("/") for origin in origins.replace(",", " ").split()]


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read settings_class from the environment. Raise SettingsError, which names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        messages = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SettingsError("; ".join(messages)) from None
