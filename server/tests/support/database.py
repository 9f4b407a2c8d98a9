"""Temporary databases on the server that DATABASE_URL names, and statement counting."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from flask.testing import FlaskClient
from sqlalchemy import delete, event, insert, make_url, text

from okolo.content.models import Town
from okolo.database import Base
from okolo.extensions import db
from tests.support.waiting import wait_until

SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost/postgres").set(
    drivername="postgresql"
)


def execute_on_server(statement: str) -> None:
    url = SERVER_URL.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(url, autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database and drop it afterwards."""
    name = f"okolo_test_{uuid.uuid4().hex}"
    execute_on_server(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
    execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


def reset_database() -> None:
    """Leave only the rows that the migrations insert."""
    db.session.rollback()
    for table in reversed(Base.metadata.sorted_tables):
        if table.name != "category":
            db.session.execute(delete(table))
    db.session.execute(insert(Town).values(time_zone="Europe/Warsaw", revision=1))
    db.session.commit()


@contextmanager
def record_statements() -> Iterator[list[str]]:
    """Yield a list that collects every SQL statement executed inside the block."""
    statements: list[str] = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)


def is_served_without_statements(client: FlaskClient, url: str) -> bool:
    with record_statements() as statements:
        client.get(url)
    return statements == []


def wait_for_blocked_connection() -> None:
    """Wait until a connection to the test database is waiting for a lock."""
    statement = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        wait_until(lambda: connection.scalar(statement))
