from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from katovolt_server.models import LoginFailure
from katovolt_server.throttle import get_client_key
from tests.helpers import PASSWORD, USERNAME, get_error, post_login, post_password_change

USERNAME_LIMIT = 2
CLIENT_LIMIT = 4


@pytest.fixture(autouse=True)
def low_limits(monkeypatch):
    monkeypatch.setenv("THROTTLE_USERNAME_LIMIT", str(USERNAME_LIMIT))
    monkeypatch.setenv("THROTTLE_CLIENT_LIMIT", str(CLIENT_LIMIT))


def reach_username_limit(client, username=USERNAME):
    for _ in range(USERNAME_LIMIT):
        assert post_login(client, username, "wrong").status_code == 401


def backdate_failures(database, seconds):
    database.execute(update(LoginFailure).values(failed_at=LoginFailure.failed_at - timedelta(seconds=seconds)))


@pytest.mark.parametrize("username", [USERNAME, "unknown"])
def test_limit_blocks_any_password(client, username):
    reach_username_limit(client, username)

    assert get_error(post_login(client, username)) == (429, "too_many_attempts")


def test_spellings_of_a_username_share_one_limit(client):
    reach_username_limit(client, USERNAME.upper())

    assert post_login(client).status_code == 429


def test_retry_after_is_the_remaining_window(client, database):
    reach_username_limit(client)
    backdate_failures(database, 600)

    assert 240 < int(post_login(client).headers["Retry-After"]) <= 300


def test_login_succeeds_once_retry_after_has_elapsed(client, database):
    reach_username_limit(client)

    backdate_failures(database, int(post_login(client).headers["Retry-After"]))

    assert post_login(client).status_code == 200


def test_limit_holds_for_concurrent_attempts_on_several_workers(create_client):
    clients = [create_client() for _ in range(4)]

    with ThreadPoolExecutor(8) as executor:
        status_codes = executor.map(lambda client: post_login(client, "unknown").status_code, clients * 2)

    assert Counter(status_codes) == {401: USERNAME_LIMIT, 429: 8 - USERNAME_LIMIT}


def test_concurrent_correct_logins_are_not_throttled(client):
    with ThreadPoolExecutor(5) as executor:
        responses = executor.map(post_login, [client] * 5)

    assert [response.status_code for response in responses] == [200] * 5


def test_one_client_cannot_lock_a_user_out_of_another(client, create_client):
    reach_username_limit(client)

    assert post_login(create_client("192.0.2.2")).status_code == 200
    assert post_login(client).status_code == 429


def test_one_username_does_not_block_others_at_the_same_address(client):
    reach_username_limit(client, "unknown")

    assert post_login(client).status_code == 200


def test_client_limit_spans_usernames_and_survives_a_login(client):
    reach_username_limit(client, "first")
    post_login(client)
    reach_username_limit(client, "second")

    assert post_login(client, "third").status_code == 429


def test_login_resets_the_count_of_its_username(client):
    post_login(client, password="wrong")
    post_login(client)
    post_login(client, password="wrong")

    assert post_login(client).status_code == 200


def test_password_change_is_throttled(client, auth_headers):
    for _ in range(USERNAME_LIMIT):
        post_password_change(client, auth_headers, "wrong")

    assert get_error(post_password_change(client, auth_headers)) == (429, "too_many_attempts")


def test_password_typed_as_the_username_is_not_stored(client, database):
    post_login(client, username=PASSWORD)

    assert PASSWORD not in str(database.execute(select(LoginFailure.__table__)).one())


@pytest.mark.parametrize(
    ("host", "expected"),
    [("192.0.2.1", "192.0.2.1"), ("::ffff:192.0.2.1", "192.0.2.1"), ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64")],
)
def test_client_key_is_the_ipv4_address_or_ipv6_network(host, expected):
    assert get_client_key(host) == expected
