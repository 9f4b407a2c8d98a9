"""Detects a commit of any process, through PostgreSQL's LISTEN and NOTIFY."""

from typing import Any

import psycopg
from sqlalchemy import URL, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from okolo.config import DATABASE_CONNECT_TIMEOUT_SEC

CHANNEL = "okolo_commit"


def announce_commit(session: Session) -> None:
    """Queue the notification, which PostgreSQL sends if the session's transaction commits."""
    session.execute(text(f"NOTIFY {CHANNEL}"))


class CommitListener:
    """Holds one idle connection. It is not thread-safe."""

    def __init__(self) -> None:
        self._connection: psycopg.Connection[Any] | None = None

    def ensure_connected(self, database_url: URL) -> None:
        if self._connection is not None:
            return
        url = database_url.set(drivername="postgresql").render_as_string(hide_password=False)
        statement = f"LISTEN {CHANNEL}"
        try:
            connection = psycopg.connect(
                url, autocommit=True, connect_timeout=DATABASE_CONNECT_TIMEOUT_SEC
            )
            connection.execute(statement)
        except psycopg.OperationalError as error:
            # SQLAlchemy's exception is the one that the error handlers answer with 503.
            raise OperationalError(statement, None, error) from error
        self._connection = connection

    def poll_for_commit(self) -> bool:
        """Return True if a commit was announced since the last call, or may have been missed.

        It reads what has already arrived on the socket and never waits.
        """
        if self._connection is None:
            return True
        try:
            self._connection.pgconn.consume_input()
        except psycopg.OperationalError:
            self._connection.close()
            self._connection = None
            return True
        notifications = list(iter(self._connection.pgconn.notifies, None))
        return bool(notifications)
