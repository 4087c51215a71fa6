from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from katovolt_server.models import LoginFailure, LoginSession
from tests.helpers import backdate_sessions, get_error, post_login, wait_until


def count_rows(database, model):
    return database.scalar(select(func.count(model.id)))


@pytest.mark.parametrize(("age_days", "idle_days", "expected_count"), [(179, 29, 1), (31, 31, 0), (181, 0, 0)])
def test_startup_deletes_only_expired_sessions(client, create_client, database, age_days, idle_days, expected_count):
    post_login(client)
    backdate_sessions(database, age_days=age_days, idle_days=idle_days)

    create_client()

    assert count_rows(database, LoginSession) == expected_count


def test_startup_deletes_only_failures_outside_the_window(client, create_client, database):
    post_login(client, password="wrong")
    database.execute(update(LoginFailure).values(failed_at=LoginFailure.failed_at - timedelta(minutes=15)))
    post_login(client, password="wrong")

    create_client()

    assert count_rows(database, LoginFailure) == 1


def test_cleanup_repeats_while_the_server_runs(create_client, database, monkeypatch):
    monkeypatch.setattr("katovolt_server.cleanup.CLEANUP_INTERVAL_SECONDS", 0.05)
    post_login(create_client())

    backdate_sessions(database, age_days=31, idle_days=31)

    assert wait_until(lambda: count_rows(database, LoginSession) == 0)


def test_deleted_session_is_still_reported_as_expired(auth_headers, create_client, database):
    backdate_sessions(database, age_days=31, idle_days=31)

    assert get_error(create_client().get("/me", headers=auth_headers)) == (401, "session_expired")
