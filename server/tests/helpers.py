import time
from datetime import UTC, datetime, timedelta

from sqlalchemy import update
from typer.testing import CliRunner

from katovolt_server.admin import cli
from katovolt_server.models import LoginSession

USERNAME = "field.technician"
PASSWORD = "correct-password"
NEW_PASSWORD = "replacement-password"


def post_login(client, username=USERNAME, password=PASSWORD):
    return client.post("/auth/login", json={"username": username, "password": password})


def create_auth_headers(client, username=USERNAME):
    return {"Authorization": f"Bearer {post_login(client, username).json()['token']}"}


def post_password_change(client, headers, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/me/password", headers=headers, json=body)


def get_error(response):
    """Return (status, code), after checking that the body is an ErrorResponse."""
    assert response.json().keys() == {"code", "message"}
    return response.status_code, response.json()["code"]


def get_remaining_days(response):
    return round((datetime.fromisoformat(response.json()["expiresAt"]) - datetime.now(UTC)) / timedelta(days=1), 2)


def backdate_sessions(database, *, age_days, idle_days):
    now = datetime.now(UTC)
    database.execute(
        update(LoginSession).values(created_at=now - timedelta(age_days), last_used_at=now - timedelta(idle_days))
    )


def run_admin(*arguments, stdin=None):
    return CliRunner().invoke(cli, arguments, input=stdin, catch_exceptions=False)


def create_user(username, password=PASSWORD, display_name="Second User"):
    return run_admin("create-user", username, "--display-name", display_name, stdin=password)


def wait_until(predicate, timeout_seconds=20):
    """Return whether predicate became true within timeout_seconds."""
    deadline = time.monotonic() + timeout_seconds
    while not predicate() and time.monotonic() < deadline:
        time.sleep(0.01)
    return predicate()
