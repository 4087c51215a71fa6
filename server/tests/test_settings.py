import pytest
from uvicorn.config import STARTUP_FAILURE

from katovolt_server.app import create_app
from katovolt_server.settings import DatabaseSettings, SettingsError, load_settings


@pytest.mark.parametrize("variable_name", ["SIGNING_SECRET", "DATABASE_URL"])
def test_server_does_not_start_without_a_required_setting(monkeypatch, caplog, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(SystemExit) as error:
        create_app()

    assert error.value.code == STARTUP_FAILURE
    assert variable_name in caplog.text


@pytest.mark.parametrize("signing_secret", ["abcdefghijklmnopqrstuvwxyz01234", "changeme" * 5])
def test_server_rejects_a_weak_secret_without_printing_it(monkeypatch, caplog, signing_secret):
    monkeypatch.setenv("SIGNING_SECRET", signing_secret)

    with pytest.raises(SystemExit):
        create_app()

    assert "at least 32 characters" in caplog.text
    assert signing_secret not in caplog.text


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_postgresql_url_selects_psycopg(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://db.example/katovolt?sslmode=require")

    assert settings.database_url.get_secret_value() == "postgresql+psycopg://db.example/katovolt?sslmode=require"


@pytest.mark.parametrize(
    ("url", "expected_message"),
    [
        ("mysql://admin:secret@db.example/katovolt", "must start with postgresql://"),
        ("postgresql://admin:secret@db.example:PORT/katovolt", "numeric PORT"),
        ("postgresql://admin:secret/katovolt", "numeric PORT"),
        ("postgresql://admin:top@secret@db.example/katovolt", "%40"),
    ],
)
def test_malformed_url_is_rejected_without_printing_the_password(monkeypatch, url, expected_message):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(SettingsError, match=f"DATABASE_URL: .*{expected_message}") as error:
        load_settings(DatabaseSettings)

    assert "secret" not in str(error.value)
