"""Alembic environment. Migrates the database at DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from katovolt_server.models import Base
from katovolt_server.settings import DatabaseSettings

engine = create_engine(DatabaseSettings().database_url.get_secret_value(), poolclass=NullPool, client_encoding="utf8")

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
