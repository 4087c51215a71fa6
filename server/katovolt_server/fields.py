"""Rules for account fields, shared by the HTTP API and the admin command."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

USERNAME_PATTERN = re.compile(r"[a-z0-9][a-z0-9._@+-]*")
# Lowercasing the Turkish İ produces an i followed by U+0307, a combining dot.
TURKISH_I_PATTERN = re.compile("i\u0307|ı")


def normalize_username(username: str) -> str:
    """Return username in lowercase without surrounding whitespace, with İ and ı mapped to i."""
    return TURKISH_I_PATTERN.sub("i", username.strip().lower())


def validate_username(username: str) -> str:
    if not USERNAME_PATTERN.fullmatch(username):
        raise ValueError("only a-z, 0-9 and . _ @ + - are allowed, starting with a letter or digit")
    return username


def validate_display_name(display_name: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in display_name):
        raise ValueError("control characters are not allowed")
    return display_name


Username = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=64), AfterValidator(normalize_username)
]
NewUsername = Annotated[Username, AfterValidator(validate_username)]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100), AfterValidator(validate_display_name)
]
Password = Annotated[str, Field(min_length=1, max_length=128, json_schema_extra={"format": "password"})]
NewPassword = Annotated[Password, Field(min_length=10)]
