"""The administrator's command: `python -m katovolt_server.admin --help`."""

import asyncio
import functools
import sys
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from typing import Annotated, Any, NoReturn

import typer
from psycopg.errors import UndefinedTable
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError, IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from katovolt_server.accounts import NewAccount, create_account, lock_account
from katovolt_server.database import open_database
from katovolt_server.fields import DisplayName, NewPassword, normalize_username
from katovolt_server.models import Account, Role
from katovolt_server.passwords import hash_password
from katovolt_server.sessions import revoke_account_sessions
from katovolt_server.settings import DatabaseSettings, SettingsError, load_settings

cli = typer.Typer(
    help="Manage the Katovolt users in the database at DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def register_command(command: Callable[..., Coroutine[Any, Any, None]]) -> Callable[..., None]:
    """Register a coroutine function as a command that reports invalid input and database errors without a traceback."""

    @cli.command()
    @functools.wraps(command)
    def run_command(**arguments: object) -> None:
        try:
            asyncio.run(command(**arguments))
        except SettingsError as error:
            exit_with_error(str(error))
        except ValidationError as error:
            exit_with_error("; ".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()))
        except DBAPIError as error:
            if isinstance(error.orig, UndefinedTable):
                exit_with_error("the database has no tables; run `python -m alembic upgrade head`")
            exit_with_error(f"request to DATABASE_URL failed: {error.orig}")

    return run_command


@asynccontextmanager
async def begin_transaction() -> AsyncIterator[AsyncSession]:
    async with open_database(load_settings(DatabaseSettings)) as database_factory, database_factory.begin() as database:
        yield database


async def require_account(database: AsyncSession, username: str) -> Account:
    account = await lock_account(database, normalize_username(username))
    if account is None:
        exit_with_error(f"user {username!r} does not exist")
    return account


def validate_field(field_name: str, field_type: object, value: str) -> str:
    try:
        return TypeAdapter[str](field_type).validate_python(value)
    except ValidationError as error:
        exit_with_error(f"{field_name}: {error.errors()[0]['msg']}")


def read_new_password() -> str:
    """Read a password from a hidden prompt or, when standard input is not a terminal, from its first line."""
    if sys.stdin.isatty():
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    else:
        password = sys.stdin.readline().removeprefix("\ufeff").rstrip("\r\n")
    return validate_field("password", NewPassword, password)


@register_command
async def create_user(
    username: str,
    display_name: Annotated[str, typer.Option(help="The name that the app and its reports show.")],
    role: Annotated[Role, typer.Option(case_sensitive=False)] = Role.TECHNICIAN,
) -> None:
    """Create a user. The password comes from a prompt or standard input."""
    fields = NewAccount(username=username, display_name=display_name, role=role, password=read_new_password())
    try:
        async with begin_transaction() as database:
            create_account(database, fields)
    except IntegrityError:
        exit_with_error(f"user {fields.username!r} already exists")
    typer.echo(f"Created {fields.username} with the role {role}.")


@register_command
async def list_users() -> None:
    """List all users."""
    async with begin_transaction() as database:
        accounts = list(await database.scalars(select(Account).order_by(Account.username)))
    rows = [("USERNAME", "ROLE", "STATUS", "NAME")] + [
        (account.username, account.role, "disabled" if account.is_disabled else "enabled", account.display_name)
        for account in accounts
    ]
    username_width = max(len(username) for username, *_ in rows)
    for username, role, status, display_name in rows:
        typer.echo(f"{username:{username_width}}  {role:10}  {status:8}  {display_name}")


@register_command
async def set_name(username: str, display_name: str) -> None:
    """Change the name that the app and its reports show for a user."""
    display_name = validate_field("display_name", DisplayName, display_name)
    async with begin_transaction() as database:
        account = await require_account(database, username)
        account.display_name = display_name
    typer.echo(f"Set the name of {account.username} to {display_name}.")


@register_command
async def set_role(username: str, role: Annotated[Role, typer.Argument(case_sensitive=False)]) -> None:
    """Change a user's role. Each phone applies it when it next reaches the server."""
    async with begin_transaction() as database:
        account = await require_account(database, username)
        account.role = role
    typer.echo(f"Set the role of {account.username} to {role}.")


@register_command
async def disable_user(username: str) -> None:
    """Block a user's sign-in and revoke the user's sessions."""
    async with begin_transaction() as database:
        account = await require_account(database, username)
        account.is_disabled = True
        await revoke_account_sessions(database, account)
    typer.echo(f"Disabled {account.username} and revoked all sessions.")


@register_command
async def enable_user(username: str) -> None:
    """Let a disabled user sign in again."""
    async with begin_transaction() as database:
        account = await require_account(database, username)
        account.is_disabled = False
    typer.echo(f"Enabled {account.username}.")


@register_command
async def reset_password(username: str) -> None:
    """Set a user's password from a prompt or standard input, and revoke the user's sessions."""
    password_hash = hash_password(read_new_password())
    async with begin_transaction() as database:
        account = await require_account(database, username)
        account.password_hash = password_hash
        await revoke_account_sessions(database, account)
    typer.echo(f"Reset the password of {account.username} and revoked all sessions.")


@register_command
async def revoke_sessions(username: str) -> None:
    """Sign a user out on every phone."""
    async with begin_transaction() as database:
        account = await require_account(database, username)
        await revoke_account_sessions(database, account)
    typer.echo(f"Revoked all sessions of {account.username}.")


if __name__ == "__main__":
    cli()
