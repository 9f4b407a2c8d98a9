import pytest

from okolo.config import REQUIRED_SETTINGS, ConfigurationError, load_config

VALID_SETTINGS = {
    "DATABASE_URL": "postgres://localhost/okolo",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "0123456789abcdef" * 2,
    "STORAGE_URL": "/var/lib/okolo/assets",
    "PUBLIC_URL": "https://guide.example.org/",
}


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_is_named(name):
    with pytest.raises(ConfigurationError, match=name):
        load_config(VALID_SETTINGS | {name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "secret" * 10),
        ("PUBLIC_URL", "guide.example.org"),
        ("MAIL_PORT", "smtp"),
        ("PUSH_GATEWAY", "carrier"),
        ("PUSH_GATEWAY", "webhook"),
    ],
)
def test_invalid_setting_is_named(name, value):
    with pytest.raises(ConfigurationError, match=name):
        load_config(VALID_SETTINGS | {name: value})


def test_console_is_under_the_public_url_by_default():
    assert load_config(VALID_SETTINGS)["CONSOLE_URL"] == "https://guide.example.org/console"


def test_plain_database_url_selects_psycopg():
    assert load_config(VALID_SETTINGS)["SQLALCHEMY_DATABASE_URI"].drivername == "postgresql+psycopg"
