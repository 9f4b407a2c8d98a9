"""Extension instances. `create_app` binds them to the application."""

from typing import Any, ClassVar

from celery import Celery, Task
from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from okolo.database import Base


class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
    """A Celery task that runs in a new Flask application context."""

    flask_app: ClassVar[Flask]

    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        with self.flask_app.app_context():
            return self.run(*args, **kwargs)


db = SQLAlchemy(metadata=Base.metadata)
migrate = Migrate()
mail = Mail()
socketio = SocketIO()
limiter = Limiter(get_remote_address)
celery = Celery("okolo", task_cls=AppContextTask)
celery.conf.task_ignore_result = True
