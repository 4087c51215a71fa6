"""Fixtures. The run creates its own database on the PostgreSQL server at DATABASE_URL, and drops it."""

import os
import secrets
from contextlib import ExitStack

import alembic.command
import alembic.config
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.orm import Session

from katovolt_server.app import create_app
from katovolt_server.models import Account, Base, Role
from katovolt_server.passwords import hash_password
from katovolt_server.settings import DatabaseSettings, Settings
from tests.helpers import PASSWORD, USERNAME, create_auth_headers

PASSWORD_HASH = hash_password(PASSWORD)


def create_autocommit_engine(url):
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool, client_encoding="utf8")


@pytest.fixture(scope="session")
def maintenance_connection():
    settings = DatabaseSettings(database_url=os.environ.get("DATABASE_URL") or "postgresql://")
    url = make_url(settings.database_url.get_secret_value()).set(database="postgres")
    with create_autocommit_engine(url).connect() as connection:
        yield connection


@pytest.fixture(scope="session")
def alembic_config(pytestconfig):
    return alembic.config.Config(pytestconfig.rootpath / "alembic.ini")


@pytest.fixture(scope="session", autouse=True)
def database_url(maintenance_connection, alembic_config):
    url = maintenance_connection.engine.url.set(database=f"katovolt_test_{secrets.token_hex(6)}")
    maintenance_connection.execute(text(f"CREATE DATABASE {url.database} ENCODING 'UTF8' TEMPLATE template0"))
    # A zone with daylight saving time exposes code that assumes that the database returns UTC.
    maintenance_connection.execute(text(f"ALTER DATABASE {url.database} SET timezone = 'Europe/Berlin'"))
    try:
        with pytest.MonkeyPatch.context() as monkeypatch:
            for field_name in Settings.model_fields:
                monkeypatch.delenv(field_name.upper(), raising=False)
            monkeypatch.setenv("DATABASE_URL", url.render_as_string(hide_password=False))
            monkeypatch.setenv("SIGNING_SECRET", secrets.token_urlsafe(48))
            alembic.command.upgrade(alembic_config, "head")
            yield url
    finally:
        maintenance_connection.execute(text(f"DROP DATABASE {url.database} WITH (FORCE)"))


@pytest.fixture(autouse=True)
def database(database_url):
    """An autocommit session on a database that holds one technician and nothing else."""
    with Session(create_autocommit_engine(database_url)) as session:
        for table in Base.metadata.sorted_tables:
            session.execute(table.delete())
        session.add(
            Account(username=USERNAME, display_name="Saha Görevlisi", role=Role.TECHNICIAN, password_hash=PASSWORD_HASH)
        )
        session.commit()
        yield session


@pytest.fixture
def create_client():
    """A factory of clients. Each has its own application instance, as each worker does."""
    with ExitStack() as stack:
        yield lambda host="192.0.2.1", **options: stack.enter_context(
            TestClient(create_app(), client=(host, 50000), **options)
        )


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def auth_headers(client):
    return create_auth_headers(client)
