"""Prepares or drops the development database at DATABASE_URL. Runs with server/ as the working directory."""

import asyncio
import json
import sys
from contextlib import suppress
from pathlib import Path

import alembic.command
import alembic.config
import psycopg
import typer
from psycopg import sql
from sqlalchemy import URL, func, make_url, select

from katovolt_server.accounts import NewAccount, create_account
from katovolt_server.database import CONNECTION_TIMEOUT_SECONDS, open_database
from katovolt_server.models import Account
from katovolt_server.settings import DatabaseSettings, SettingsError, load_settings

TEST_LOGINS_PATH = Path(__file__).parents[1] / "testLogins.json"

cli = typer.Typer(pretty_exceptions_enable=False)


def get_database_url() -> URL:
    try:
        settings = load_settings(DatabaseSettings)
    except SettingsError as error:
        sys.exit(str(error))
    return make_url(settings.database_url.get_secret_value()).set(drivername="postgresql")


def open_connection(url: URL) -> psycopg.Connection:
    address = url.render_as_string(hide_password=False)
    return psycopg.connect(address, autocommit=True, connect_timeout=CONNECTION_TIMEOUT_SECONDS)


def execute_database_statement(template: str, url: URL) -> None:
    """Execute template, with the name of url's database in place of {}, from the maintenance database."""
    with open_connection(url.set(database="postgres")) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(url.database)))


def create_missing_database(url: URL) -> None:
    try:
        open_connection(url).close()
    except psycopg.OperationalError:
        execute_database_statement("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0", url)


async def add_test_logins() -> None:
    async with open_database(DatabaseSettings()) as database_factory, database_factory.begin() as database:
        if await database.scalar(select(func.count(Account.id))) > 0:
            return
        for login in json.loads(TEST_LOGINS_PATH.read_bytes()):
            create_account(database, NewAccount(display_name=login.pop("displayName"), **login))


@cli.command("prepare")
def prepare_database() -> None:
    """Create the database if it is missing, migrate it, and seed an empty accounts table with the test logins."""
    url = get_database_url()
    try:
        create_missing_database(url)
    except psycopg.errors.InsufficientPrivilege:
        sys.exit(f"The PostgreSQL role cannot create {url.database}. Grant it CREATEDB, or create that database.")
    except psycopg.Error as error:
        sys.exit(
            f"Cannot connect to PostgreSQL: {str(error).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/katovolt_dev.\n"
            'If your system user has no role yet, run: sudo -u postgres createuser --createdb "$USER"'
        )
    alembic.command.upgrade(alembic.config.Config("alembic.ini"), "head")
    asyncio.run(add_test_logins())


@cli.command("drop")
def drop_database() -> None:
    """Drop the database and close its connections."""
    # This also runs after `prepare` failed to connect, and must not replace that message.
    with suppress(psycopg.OperationalError):
        execute_database_statement("DROP DATABASE IF EXISTS {} WITH (FORCE)", get_database_url())


if __name__ == "__main__":
    cli()
