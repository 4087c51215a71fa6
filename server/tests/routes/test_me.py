import secrets

import jwt
import pytest
from sqlalchemy import delete

from katovolt_server.models import Account
from tests.helpers import NEW_PASSWORD, create_auth_headers, create_user, get_error, post_login, post_password_change


def test_me_returns_the_user_and_expiry_of_the_login(client):
    expected = post_login(client).json()

    response = client.get("/me", headers={"Authorization": f"Bearer {expected.pop('token')}"})

    assert response.json() == expected


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic dXNlcg==", b"Bearer \xff"])
def test_me_rejects_a_malformed_token(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_session")
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize("algorithm", ["HS256", "none"])
def test_me_rejects_a_token_without_the_server_signature(client, algorithm):
    payload = jwt.decode(post_login(client).json()["token"], options={"verify_signature": False})
    token = jwt.encode(payload, None if algorithm == "none" else secrets.token_hex(32), algorithm)

    assert get_error(client.get("/me", headers={"Authorization": f"Bearer {token}"})) == (401, "invalid_session")


def test_me_rejects_the_token_of_a_deleted_account(client, auth_headers, database):
    database.execute(delete(Account))

    assert get_error(client.get("/me", headers=auth_headers)) == (401, "invalid_session")


@pytest.mark.parametrize("new_password", ["a" * 10, "ş" * 128], ids=["shortest", "longest"])
def test_password_change_replaces_the_password(client, auth_headers, new_password):
    assert post_password_change(client, auth_headers, new_password=new_password).status_code == 204

    assert post_login(client).status_code == 401
    assert post_login(client, password=new_password).status_code == 200


def test_password_change_revokes_all_but_the_current_session(client, auth_headers):
    other_headers = create_auth_headers(client)

    post_password_change(client, auth_headers)

    assert client.get("/me", headers=auth_headers).status_code == 200
    assert get_error(client.get("/me", headers=other_headers)) == (401, "invalid_session")


def test_password_change_keeps_the_sessions_of_other_users(client, auth_headers):
    create_user("second")
    other_headers = create_auth_headers(client, "second")

    post_password_change(client, auth_headers)

    assert client.get("/me", headers=other_headers).status_code == 200


def test_password_change_with_a_wrong_current_password_changes_nothing(client, auth_headers):
    assert get_error(post_password_change(client, auth_headers, "wrong")) == (400, "wrong_password")

    assert client.get("/me", headers=auth_headers).status_code == 200
    assert post_login(client, password=NEW_PASSWORD).status_code == 401


@pytest.mark.parametrize("length", [9, 129])
def test_password_change_rejects_a_length_outside_the_limits(client, auth_headers, length):
    assert get_error(post_password_change(client, auth_headers, new_password="a" * length)) == (422, "invalid_request")


def test_password_change_requires_a_token(client):
    assert get_error(post_password_change(client, {})) == (401, "invalid_session")
