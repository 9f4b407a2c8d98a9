"""Settings, read from the environment. docs/deployment.md describes each one."""

from collections.abc import Mapping
from typing import Any
from urllib.parse import urlsplit

from sqlalchemy import make_url

REQUIRED_SETTINGS = ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "STORAGE_URL", "PUBLIC_URL")
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
MAX_JSON_BYTES = 2 * 1024 * 1024
DATABASE_CONNECT_TIMEOUT_SEC = 5
REDIS_TIMEOUT_SEC = 2
DEFAULT_WEATHER_ATTRIBUTION = "Open-Meteo.com (CC BY 4.0)"


class ConfigurationError(Exception):
    """A setting is missing or invalid."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the Flask configuration for `environment`, in which an empty value means unset."""
    settings = {name: value for name, value in environment.items() if value}
    missing_names = [name for name in REQUIRED_SETTINGS if name not in settings]
    if missing_names:
        raise ConfigurationError(f"Required settings are missing: {', '.join(missing_names)}.")
    _validate_secret_key(settings["SECRET_KEY"])

    public_url = settings["PUBLIC_URL"].rstrip("/")
    if not public_url.startswith(("https://", "http://")):
        raise ConfigurationError(f"PUBLIC_URL must be an http(s) URL, got {public_url!r}.")
    redis_key_prefix = settings.get("REDIS_KEY_PREFIX", "okolo")
    return {
        "SECRET_KEY": settings["SECRET_KEY"],
        "PUBLIC_URL": public_url,
        "CONSOLE_URL": settings.get("CONSOLE_URL", f"{public_url}/console").rstrip("/"),
        "CORS_ORIGINS": settings.get("CORS_ORIGINS", "").replace(",", " ").split(),
        "TRUSTED_PROXY_COUNT": _parse_integer(settings, "TRUSTED_PROXY_COUNT", 0),
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "STORAGE_URL": settings["STORAGE_URL"],
        "ASSET_BASE_URL": settings.get("ASSET_BASE_URL", "/assets").rstrip("/"),
        "SQLALCHEMY_DATABASE_URI": make_url(settings["DATABASE_URL"]).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "max_overflow": 20,
            # Keeps e-mail addresses and password hashes out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_SEC,
                "options": "-c timezone=UTC",
            },
        },
        "REDIS_URL": settings["REDIS_URL"],
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "RATELIMIT_STORAGE_URI": settings["REDIS_URL"],
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{redis_key_prefix}:limits",
            "socket_connect_timeout": REDIS_TIMEOUT_SEC,
            "socket_timeout": REDIS_TIMEOUT_SEC,
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "MAIL_SERVER": settings.get("MAIL_SERVER", "localhost"),
        "MAIL_PORT": _parse_integer(settings, "MAIL_PORT", 25),
        "MAIL_USE_TLS": settings.get("MAIL_USE_TLS", "").lower() in {"1", "true", "yes"},
        "MAIL_USERNAME": settings.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": settings.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": settings.get(
            "MAIL_DEFAULT_SENDER", f"okolo@{urlsplit(public_url).hostname}"
        ),
        "WEATHER_API_URL": settings.get("WEATHER_API_URL"),
        "WEATHER_ATTRIBUTION": settings.get("WEATHER_ATTRIBUTION", DEFAULT_WEATHER_ATTRIBUTION),
        **_load_push_config(settings),
    }


def _validate_secret_key(secret_key: str) -> None:
    if len(secret_key) < MIN_SECRET_LENGTH or len(set(secret_key)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ConfigurationError(
            f"SECRET_KEY needs at least {MIN_SECRET_LENGTH} characters, "
            f"{MIN_SECRET_DISTINCT_CHARACTERS} of them distinct. "
            "Generate one with `openssl rand -hex 32`."
        )


def _parse_integer(settings: Mapping[str, str], name: str, default: int) -> int:
    value = settings.get(name, str(default))
    if not value.isdecimal():
        raise ConfigurationError(f"{name} must be a non-negative integer, got {value!r}.")
    return int(value)


def _load_push_config(settings: Mapping[str, str]) -> dict[str, str | None]:
    gateway = settings.get("PUSH_GATEWAY", "polling")
    if gateway not in {"polling", "webhook"}:
        raise ConfigurationError(f"PUSH_GATEWAY must be polling or webhook, got {gateway!r}.")
    if gateway == "webhook" and "PUSH_WEBHOOK_URL" not in settings:
        raise ConfigurationError("PUSH_WEBHOOK_URL is required when PUSH_GATEWAY is webhook.")
    return {"PUSH_GATEWAY": gateway, "PUSH_WEBHOOK_URL": settings.get("PUSH_WEBHOOK_URL")}
