from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from katovolt_server.models import LoginSession
from katovolt_server.sessions import calculate_expiry
from katovolt_server.settings import Settings
from tests.helpers import backdate_sessions, get_error, get_remaining_days, post_login


def test_use_restarts_the_idle_period(client, auth_headers, database):
    backdate_sessions(database, age_days=100, idle_days=29)

    assert get_remaining_days(client.get("/me", headers=auth_headers)) == 30


def test_renewal_is_stored(client, auth_headers, database):
    backdate_sessions(database, age_days=100, idle_days=29)
    requested_at = datetime.now(UTC)

    client.get("/me", headers=auth_headers)

    assert database.scalar(select(LoginSession.last_used_at)) >= requested_at


def test_use_does_not_extend_a_session_beyond_180_days(client, auth_headers, database):
    backdate_sessions(database, age_days=175, idle_days=1)

    assert get_remaining_days(client.get("/me", headers=auth_headers)) == 5


@pytest.mark.parametrize(("age_days", "expected"), [(149, False), (151, True)])
def test_expiry_is_final_once_the_maximum_age_limits_it(client, auth_headers, database, age_days, expected):
    backdate_sessions(database, age_days=age_days, idle_days=1)

    assert client.get("/me", headers=auth_headers).json()["isExpiryFinal"] is expected


@pytest.mark.parametrize(("age_days", "idle_days"), [(30, 30), (180, 0)])
def test_session_expires_at_either_limit(client, auth_headers, database, age_days, idle_days):
    backdate_sessions(database, age_days=age_days, idle_days=idle_days)

    assert get_error(client.get("/me", headers=auth_headers)) == (401, "session_expired")


@pytest.mark.parametrize("variable_name", ["SESSION_IDLE_DAYS", "SESSION_MAX_DAYS"])
def test_limits_are_configurable(create_client, monkeypatch, variable_name):
    monkeypatch.setenv(variable_name, "7")

    assert get_remaining_days(post_login(create_client())) == 7


def test_expiry_ignores_daylight_saving_time():
    created_at = datetime(2027, 3, 15, 13, tzinfo=ZoneInfo("Europe/Berlin"))

    expires_at = calculate_expiry(LoginSession(created_at=created_at, last_used_at=created_at), Settings())

    assert expires_at == datetime(2027, 4, 14, 12, tzinfo=UTC)
