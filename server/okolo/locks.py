"""PostgreSQL advisory locks. The database releases one when its holder's process dies."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import ColumnElement, func, select

from okolo.extensions import db


def lock_transaction(name: str) -> None:
    """Wait for the lock `name` and hold it until the session's transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(_hash_name(name))))


@contextmanager
def hold_lock(name: str) -> Iterator[None]:
    """Wait for the lock `name` and hold it across the session's commits."""
    with db.engine.connect() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(_hash_name(name))))
        yield


@contextmanager
def try_lock(name: str) -> Iterator[bool]:
    """Like `hold_lock`, but yield False at once if another connection holds `name`."""
    with db.engine.connect() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(_hash_name(name)))))


def _hash_name(name: str) -> ColumnElement[int]:
    return func.hashtextextended(name, 0)
