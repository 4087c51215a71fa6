"""Alembic environment. Migrates the database at DATABASE_URL."""

from alembic import context
from alembic.util import CommandError
from sqlalchemy import Connection, NullPool, create_engine
from sqlalchemy.exc import DBAPIError

from katovolt_server.database import CONNECTION_TIMEOUT_SECONDS
from katovolt_server.models import Base
from katovolt_server.settings import DatabaseSettings, SettingsError, load_settings


def open_connection() -> Connection:
    """Connect to DATABASE_URL, or raise CommandError, which Alembic prints without a traceback."""
    try:
        url = load_settings(DatabaseSettings).database_url.get_secret_value()
        connect_args = {"connect_timeout": CONNECTION_TIMEOUT_SECONDS, "client_encoding": "utf8"}
        return create_engine(url, poolclass=NullPool, connect_args=connect_args).connect()
    except SettingsError as error:
        raise CommandError(str(error)) from error
    except DBAPIError as error:
        raise CommandError(f"connection to DATABASE_URL failed: {error.orig}") from error


with open_connection() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
