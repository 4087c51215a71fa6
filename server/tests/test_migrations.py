import alembic.command
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.util import CommandError
from sqlalchemy import inspect

from katovolt_server.models import Base


def test_models_match_the_migrations(database):
    context = MigrationContext.configure(database.connection(), opts={"compare_server_default": True})

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table_and_type(database, alembic_config):
    alembic.command.downgrade(alembic_config, "base")
    try:
        inspector = inspect(database.get_bind())

        assert (inspector.get_table_names(), inspector.get_enums()) == (["alembic_version"], [])
    finally:
        alembic.command.upgrade(alembic_config, "head")


def test_upgrade_after_a_downgrade_creates_every_table(database, alembic_config):
    alembic.command.downgrade(alembic_config, "base")

    alembic.command.upgrade(alembic_config, "head")

    assert set(inspect(database.get_bind()).get_table_names()) == {*Base.metadata.tables, "alembic_version"}


def test_upgrade_reports_a_missing_setting(alembic_config, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    with pytest.raises(CommandError, match="DATABASE_URL: Field required"):
        alembic.command.upgrade(alembic_config, "head")


def test_upgrade_reports_a_missing_database(alembic_config, database_url, monkeypatch):
    missing_url = database_url.set(database=f"{database_url.database}_missing")
    monkeypatch.setenv("DATABASE_URL", missing_url.render_as_string(hide_password=False))

    with pytest.raises(CommandError, match="connection to DATABASE_URL failed"):
        alembic.command.upgrade(alembic_config, "head")
