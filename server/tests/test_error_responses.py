import json
import logging
from unittest.mock import Mock

import pytest

from tests.helpers import PASSWORD, USERNAME, get_error, post_login

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_path_is_not_found(client):
    assert get_error(client.get("/readings")) == (404, "not_found")


def test_wrong_method_names_the_allowed_one(client):
    response = client.get("/auth/login")

    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(json.dumps({"password": PASSWORD}), id="missing username"),
        pytest.param(json.dumps({"username": USERNAME, "password": PASSWORD * 10}), id="oversized password"),
        pytest.param(json.dumps({"username": USERNAME, "password": [PASSWORD]}), id="wrong type"),
        pytest.param(json.dumps({"username": "\ud800", "password": PASSWORD}), id="surrogate in username"),
        pytest.param(json.dumps({"username": USERNAME, "password": f"{PASSWORD}\ud800"}), id="surrogate in password"),
        pytest.param(f'{{"password": "{PASSWORD}"', id="truncated JSON"),
        pytest.param(f'{{"password": "{PASSWORD}ş"}}'.encode("cp1254"), id="invalid UTF-8"),
        pytest.param("[" * 5000, id="deep nesting"),
    ],
)
def test_invalid_body_is_rejected_without_revealing_the_password(client, caplog, content):
    caplog.set_level(logging.DEBUG)

    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")
    assert PASSWORD not in response.text + caplog.text


def test_validation_message_names_the_field(client):
    assert post_login(client, "a" * 65).json()["message"] == "body.username: String should have at most 64 characters"


def test_unexpected_exception_is_not_revealed(create_client, monkeypatch):
    monkeypatch.setattr("katovolt_server.routes.auth.encode_token", Mock(side_effect=RuntimeError("private detail")))

    response = post_login(create_client(raise_server_exceptions=False))

    assert get_error(response) == (500, "internal_error")
    assert "private detail" not in response.text
