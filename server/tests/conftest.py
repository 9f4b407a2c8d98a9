"""Fixtures on real PostgreSQL and Redis. Celery tasks run inline, inside the request."""

import os
import secrets
from collections.abc import Iterator

import pytest
from flask import Flask
from flask.testing import FlaskClient
from flask_migrate import upgrade
from hypothesis import settings
from redis import Redis

from okolo.app import create_app
from okolo.auth.models import Editor, Role
from okolo.extensions import celery, db, limiter
from okolo.media.storage import DiskStorage
from tests.support.database import create_temporary_database, reset_database
from tests.support.factories import (
    configure_town,
    create_base_map,
    create_editor,
    create_session_token,
)

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def environment(tmp_path_factory) -> Iterator[dict[str, str]]:
    """The settings of the application under test."""
    redis_url = os.environ.get("REDIS_URL") or "redis://localhost:6379"
    key_prefix = f"okolo_test_{secrets.token_hex(8)}"
    with create_temporary_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "REDIS_KEY_PREFIX": key_prefix,
            "SECRET_KEY": secrets.token_hex(32),
            "STORAGE_URL": str(tmp_path_factory.mktemp("storage")),
            "PUBLIC_URL": "https://guide.example.org",
            "CORS_ORIGINS": "https://console.example.org",
            "MAIL_DEFAULT_SENDER": "guide@example.org",
        }
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


@pytest.fixture(scope="session")
def migrated_app(environment) -> Flask:
    app = create_app(environment)
    app.test_client_class = IsolatedClient
    app.testing = True
    app.extensions["mail"].suppress = True
    celery.conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def app(migrated_app, tmp_path) -> Iterator[Flask]:
    """The application with its context pushed, an empty database and empty storage."""
    migrated_app.extensions["storage"] = DiskStorage(tmp_path / "storage")
    with migrated_app.app_context():
        reset_database()
        limiter.reset()
        yield migrated_app


@pytest.fixture
def client(app) -> FlaskClient:
    return app.test_client()


@pytest.fixture
def editor(app) -> Editor:
    return create_editor()


@pytest.fixture
def admin(app) -> Editor:
    return create_editor(role=Role.ADMIN)


@pytest.fixture
def editor_client(app, editor) -> FlaskClient:
    return create_signed_in_client(app, editor)


@pytest.fixture
def admin_client(app, admin) -> FlaskClient:
    return create_signed_in_client(app, admin)


@pytest.fixture
def publishable_town(app) -> None:
    configure_town()
    create_base_map()


def create_signed_in_client(app: Flask, editor: Editor) -> FlaskClient:
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_token(editor)}"
    return client
