from unittest.mock import Mock

import pytest

from katovolt_server.admin import read_new_password
from tests.helpers import NEW_PASSWORD, PASSWORD, USERNAME, create_user, get_error, post_login, run_admin


def test_created_user_can_log_in(client):
    run_admin("create-user", " ENGİNEER ", "--display-name", " Saha Mühendisi ", "--role", "Engineer", stdin=PASSWORD)

    user = post_login(client, "engineer").json()["user"]

    assert (user["displayName"], user["role"]) == ("Saha Mühendisi", "engineer")


@pytest.mark.parametrize("stdin", [f"{PASSWORD}\n", f"{PASSWORD}\r\n", f"\ufeff{PASSWORD}"])
def test_line_ending_and_byte_order_mark_are_not_part_of_the_password(client, stdin):
    create_user("second", stdin)

    assert post_login(client, "second").status_code == 200


def test_terminal_gets_a_hidden_prompt_with_confirmation(monkeypatch):
    prompt = Mock(return_value=PASSWORD)
    monkeypatch.setattr("sys.stdin", Mock(isatty=lambda: True))
    monkeypatch.setattr("typer.prompt", prompt)

    assert read_new_password() == PASSWORD
    prompt.assert_called_once_with("Password", hide_input=True, confirmation_prompt=True)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"username": USERNAME.upper()}, f"user '{USERNAME}' already exists"),
        ({"username": "görevli"}, "only a-z, 0-9"),
        ({"username": "a" * 65}, "username: String should have at most 64"),
        ({"username": "second", "password": "a" * 9}, "password: String should have at least 10"),
        ({"username": "second", "display_name": " "}, "display_name: String should have at least 1"),
        ({"username": "second", "display_name": "Two\nLines"}, "control characters"),
    ],
)
def test_create_user_names_the_invalid_field(fields, expected_message):
    result = create_user(**fields)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_list_users_prints_a_sorted_table():
    create_user("depot")
    run_admin("disable-user", "depot")

    assert run_admin("list-users").stdout.splitlines() == [
        "USERNAME          ROLE        STATUS    NAME",
        "depot             technician  disabled  Second User",
        "field.technician  technician  enabled   Saha Görevlisi",
    ]


def test_set_name_applies_to_an_existing_session(client, auth_headers):
    run_admin("set-name", USERNAME, " İzmit Ekibi ")

    assert client.get("/me", headers=auth_headers).json()["user"]["displayName"] == "İzmit Ekibi"


def test_set_name_rejects_a_blank_name():
    assert "display_name: String should have at least 1" in run_admin("set-name", USERNAME, " ").stderr


def test_set_role_applies_to_an_existing_session(client, auth_headers):
    run_admin("set-role", USERNAME.upper(), "engineer")

    assert client.get("/me", headers=auth_headers).json()["user"]["role"] == "engineer"


def test_disable_user_blocks_an_existing_session(client, auth_headers):
    run_admin("disable-user", USERNAME)

    assert get_error(client.get("/me", headers=auth_headers)) == (403, "account_disabled")


def test_enable_user_allows_login_but_does_not_restore_sessions(client, auth_headers):
    run_admin("disable-user", USERNAME)

    run_admin("enable-user", USERNAME)

    assert post_login(client).status_code == 200
    assert get_error(client.get("/me", headers=auth_headers)) == (401, "invalid_session")


def test_reset_password_replaces_the_password(client):
    run_admin("reset-password", USERNAME, stdin=NEW_PASSWORD)

    assert post_login(client).status_code == 401
    assert post_login(client, password=NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("command", ["reset-password", "revoke-sessions"])
def test_command_revokes_sessions(client, auth_headers, command):
    run_admin(command, USERNAME, stdin=NEW_PASSWORD)

    assert get_error(client.get("/me", headers=auth_headers)) == (401, "invalid_session")


@pytest.mark.parametrize("command", ["disable-user", "enable-user", "reset-password", "revoke-sessions"])
def test_command_reports_an_unknown_user(command):
    result = run_admin(command, "unknown", stdin=NEW_PASSWORD)

    assert (result.exit_code, result.stderr) == (1, "Error: user 'unknown' does not exist\n")


def test_command_reports_a_missing_database(database_url, monkeypatch):
    missing_url = database_url.set(database=f"{database_url.database}_missing")
    monkeypatch.setenv("DATABASE_URL", missing_url.render_as_string(hide_password=False))

    assert run_admin("list-users").stderr.startswith("Error: request to DATABASE_URL failed")


def test_command_reports_missing_tables(monkeypatch):
    monkeypatch.setenv("PGOPTIONS", "-c search_path=missing_schema")

    assert "alembic upgrade head" in run_admin("list-users").stderr
