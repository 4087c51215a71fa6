"""Creation and lookup of accounts. Callers commit."""

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from katovolt_server.fields import USERNAME_PATTERN, DisplayName, NewPassword, NewUsername
from katovolt_server.models import Account, Role
from katovolt_server.passwords import hash_password


class NewAccount(BaseModel, hide_input_in_errors=True):
    username: NewUsername
    display_name: DisplayName
    role: Role
    password: NewPassword


def create_account(database: AsyncSession, fields: NewAccount) -> Account:
    account = Account(
        username=fields.username,
        display_name=fields.display_name,
        role=fields.role,
        password_hash=hash_password(fields.password),
    )
    database.add(account)
    return account


async def lock_account(database: AsyncSession, username: str) -> Account | None:
    """Return the account with the normalized username, with its row locked until the transaction ends.

    The lock keeps a login in progress from creating a session after a password reset has revoked the others.
    """
    if not USERNAME_PATTERN.fullmatch(username):
        return None
    statement = select(Account).where(Account.username == username).with_for_update()
    return (await database.scalars(statement.execution_options(populate_existing=True))).one_or_none()
