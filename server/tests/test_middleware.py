import json

import pytest

from katovolt_server.middleware import MAX_BODY_BYTES
from tests.helpers import PASSWORD, USERNAME, get_error, post_login

ORIGIN = "https://preview.example"
LARGEST_BODY = json.dumps({"username": USERNAME, "password": PASSWORD}).encode().ljust(MAX_BODY_BYTES)


def post_body(client, content):
    return client.post("/auth/login", content=content, headers={"Content-Type": "application/json"})


@pytest.fixture
def cors_client(create_client, monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", f"https://other.example, {ORIGIN}/")
    return create_client()


def test_body_at_the_limit_is_accepted(client):
    assert post_body(client, LARGEST_BODY).status_code == 200


def test_body_over_the_limit_is_rejected(client):
    assert get_error(post_body(client, LARGEST_BODY + b" ")) == (413, "body_too_large")


def test_chunked_body_over_the_limit_is_rejected(client):
    assert get_error(post_body(client, iter([LARGEST_BODY, b" "]))) == (413, "body_too_large")


def test_responses_forbid_caching(client):
    assert post_login(client).headers["Cache-Control"] == "no-store"


def test_no_origin_is_allowed_by_default(client):
    assert "Access-Control-Allow-Origin" not in client.get("/health", headers={"Origin": ORIGIN}).headers


def test_configured_origin_passes_the_preflight(cors_client):
    headers = {
        "Origin": ORIGIN,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization,content-type",
    }

    assert cors_client.options("/me/password", headers=headers).status_code == 200


def test_configured_origin_can_read_errors_and_retry_after(cors_client):
    response = cors_client.get("/me", headers={"Origin": ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"
