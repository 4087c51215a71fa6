from contextlib import contextmanager

import pytest
from sqlalchemy import text

from tests.helpers import get_error, post_login, post_password_change


@pytest.fixture
def simulate_outage(maintenance_connection, database_url):
    """A context manager that closes the test database's connections and refuses new ones."""

    @contextmanager
    def block_connections():
        maintenance_connection.execute(text(f"ALTER DATABASE {database_url.database} ALLOW_CONNECTIONS false"))
        maintenance_connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name AND usename = user"
            ),
            {"name": database_url.database},
        )
        try:
            yield
        finally:
            maintenance_connection.execute(text(f"ALTER DATABASE {database_url.database} ALLOW_CONNECTIONS true"))

    return block_connections


def test_health_succeeds_while_the_database_is_reachable(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_accepts_a_head_request(client):
    assert client.head("/health").status_code == 200


def test_every_route_responds_503_during_an_outage(client, auth_headers, simulate_outage):
    with simulate_outage():
        responses = [
            client.get("/me", headers=auth_headers),
            client.get("/health"),
            post_login(client),
            post_password_change(client, auth_headers),
            client.post("/auth/logout", headers=auth_headers),
        ]

    assert [get_error(response) for response in responses] == [(503, "service_unavailable")] * 5


def test_first_request_after_an_outage_replaces_the_closed_connection(client, auth_headers, simulate_outage):
    with simulate_outage():
        pass

    assert client.get("/me", headers=auth_headers).status_code == 200


def test_server_that_started_during_an_outage_recovers(create_client, simulate_outage):
    with simulate_outage():
        client = create_client()
        assert post_login(client).status_code == 503

    assert post_login(client).status_code == 200
