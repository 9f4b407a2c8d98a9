"""The application factory."""

import logging
import os
from collections.abc import Mapping
from pathlib import Path
from urllib.parse import urlsplit

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from okolo.api import create_api
from okolo.auth.cli import create_admin
from okolo.config import REDIS_TIMEOUT_SEC, load_config
from okolo.errors import register_error_handlers
from okolo.extensions import AppContextTask, celery, db, limiter, mail, migrate, socketio
from okolo.media.assets import create_storage
from okolo.response_cache import configure_response_cache
from okolo.security import configure_security

MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"
TASK_PACKAGES = (
    "okolo.auth",
    "okolo.basemap",
    "okolo.jobs",
    "okolo.media",
    "okolo.osm_import",
    "okolo.publishing",
    "okolo.push",
    "okolo.weather",
)


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    app = Flask("okolo", static_folder=None)
    app.config.update(load_config(environment))
    # At INFO, httpx logs each URL, and WEATHER_API_URL and PUSH_WEBHOOK_URL can hold a secret.
    logging.getLogger("httpx").setLevel(logging.WARNING)

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    mail.init_app(app)
    limiter.init_app(app)
    app.extensions["storage"] = create_storage(app.config["STORAGE_URL"])
    _configure_celery(app)
    _configure_socketio(app)

    create_api(app)
    register_error_handlers(app)
    configure_security(app)
    configure_response_cache(app)
    app.cli.add_command(create_admin)

    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _configure_celery(app: Flask) -> None:
    AppContextTask.flask_app = app
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_transport_options={
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SEC,
        },
        # A worker reconnects to Redis without a limit, while a request that enqueues fails at once.
        broker_connection_max_retries=None,
        task_publish_retry_policy={"max_retries": 1},
        worker_prefetch_multiplier=1,
    )
    celery.autodiscover_tasks(list(TASK_PACKAGES), force=True)


def _configure_socketio(app: Flask) -> None:
    console_url = urlsplit(app.config["CONSOLE_URL"])
    socketio.init_app(
        app,
        async_mode="threading",
        message_queue=app.config["REDIS_URL"],
        channel=f"{app.config['REDIS_KEY_PREFIX']}:socketio",
        # Long polling would need sticky sessions across gunicorn workers.
        transports=["websocket"],
        cors_allowed_origins=[
            f"{console_url.scheme}://{console_url.netloc}",
            *app.config["CORS_ORIGINS"],
        ],
    )
