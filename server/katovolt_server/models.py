"""Database tables. Every change here needs a migration."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, relationship

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
Timestamp = Annotated[datetime, mapped_column(DateTime(timezone=True))]


class Role(StrEnum):
    TECHNICIAN = "technician"
    ENGINEER = "engineer"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    username: Mapped[str] = mapped_column(Text, unique=True)
    display_name: Mapped[str] = mapped_column(Text)
    role: Mapped[Role] = mapped_column(
        Enum(Role, name="account_role", values_callable=lambda roles: [role.value for role in roles])
    )
    password_hash: Mapped[str] = mapped_column(Text)
    is_disabled: Mapped[bool] = mapped_column(default=False)


class LoginSession(Base):
    """One sign-in. A revoked row is kept until it expires, so a missing row always means an expired session."""

    __tablename__ = "login_sessions"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[Timestamp]
    last_used_at: Mapped[Timestamp]
    is_revoked: Mapped[bool] = mapped_column(default=False)

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)


class LoginFailure(Base):
    """One wrong password, kept for the length of the throttle window."""

    __tablename__ = "login_failures"

    id: Mapped[PrimaryKey]
    client_key: Mapped[str] = mapped_column(Text, index=True)
    username_digest: Mapped[bytes]
    failed_at: Mapped[Timestamp]
