import unicodedata
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, text, update

from katovolt_server.models import Account
from katovolt_server.passwords import hash_password
from tests.helpers import (
    NEW_PASSWORD,
    PASSWORD,
    USERNAME,
    create_auth_headers,
    create_user,
    get_error,
    get_remaining_days,
    post_login,
    run_admin,
    wait_until,
)


def wait_for_blocked_query(connection, database_name):
    statement = text("SELECT count(*) FROM pg_stat_activity WHERE datname = :name AND wait_event_type = 'Lock'")
    wait_until(lambda: connection.scalar(statement, {"name": database_name}) > 0)


def test_login_returns_the_user(client, database):
    user = post_login(client).json()["user"]

    assert datetime.now(UTC) - datetime.fromisoformat(user.pop("signedInAt")) < timedelta(minutes=1)
    assert user == {
        "id": str(database.scalar(select(Account.id))),
        "displayName": "Saha Görevlisi",
        "role": "technician",
    }


def test_login_returns_an_expiry_in_30_days(client):
    assert get_remaining_days(post_login(client)) == 30


@pytest.mark.parametrize(
    "username",
    [
        "Field.Technician",
        "  field.technician\t",
        "field.technician\u00a0",
        "FİELD.TECHNİCİAN",
        "fıeld.technıcıan",
        "fi\u0307eld.technician",
    ],
)
def test_login_ignores_capitals_and_surrounding_spaces_in_the_username(client, username):
    assert post_login(client, username).status_code == 200


@pytest.mark.parametrize("password", ["wrong", PASSWORD.upper(), f"{PASSWORD} ", f"{PASSWORD}\0"])
def test_login_rejects_a_wrong_password(client, password):
    assert get_error(post_login(client, password=password)) == (401, "invalid_credentials")


def test_login_accepts_a_password_in_another_unicode_form(client):
    create_user("second", "çok-güçlü-şifre")

    assert post_login(client, "second", unicodedata.normalize("NFD", "çok-güçlü-şifre")).status_code == 200


@pytest.mark.parametrize("username", ["unknown", f"{USERNAME}\0", "görevli", "🔌", "it's"])
def test_unknown_username_gets_the_response_of_a_wrong_password(client, username):
    expected = post_login(client, password="wrong")

    response = post_login(client, username)

    assert (response.status_code, response.headers, response.text) == (401, expected.headers, expected.text)


@pytest.mark.parametrize(
    "fields", [{"username": " "}, {"username": "a" * 65}, {"password": ""}, {"password": "a" * 129}]
)
def test_login_rejects_an_empty_or_oversized_field(client, fields):
    assert get_error(post_login(client, **fields)) == (422, "invalid_request")


def test_login_reports_a_disabled_account(client):
    run_admin("disable-user", USERNAME)

    assert get_error(post_login(client)) == (403, "account_disabled")


def test_login_with_a_wrong_password_does_not_reveal_a_disabled_account(client):
    run_admin("disable-user", USERNAME)

    assert get_error(post_login(client, password="wrong")) == (401, "invalid_credentials")


def test_login_during_a_password_reset_checks_the_new_password(client, database, database_url, maintenance_connection):
    database.execute(text("BEGIN"))
    database.execute(update(Account).values(password_hash=hash_password(NEW_PASSWORD)))

    with ThreadPoolExecutor() as executor:
        login = executor.submit(post_login, client)
        wait_for_blocked_query(maintenance_connection, database_url.database)
        database.execute(text("COMMIT"))

    assert get_error(login.result()) == (401, "invalid_credentials")


def test_logout_revokes_the_token(client, auth_headers):
    response = client.post("/auth/logout", headers=auth_headers)

    assert (response.status_code, response.content) == (204, b"")
    assert get_error(client.get("/me", headers=auth_headers)) == (401, "invalid_session")


def test_logout_keeps_other_sessions(client, auth_headers):
    client.post("/auth/logout", headers=create_auth_headers(client))

    assert client.get("/me", headers=auth_headers).status_code == 200


def test_logout_is_idempotent(client, auth_headers):
    client.post("/auth/logout", headers=auth_headers)

    assert client.post("/auth/logout", headers=auth_headers).status_code == 204


def test_logout_requires_a_token(client):
    assert get_error(client.post("/auth/logout")) == (401, "invalid_session")
