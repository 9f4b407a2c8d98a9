"""A per-process cache for the routes that every phone polls.

Each commit, in any process, sends a PostgreSQL notification that empties the cache. A hit costs
one non-blocking socket read and no query, and needs no Redis.
"""

import hashlib
import threading
import time
from collections.abc import Callable, Collection
from dataclasses import dataclass
from typing import Any

import psycopg
from flask import Response, request
from sqlalchemy import event, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from okolo.config import DATABASE_CONNECT_TIMEOUT_SEC
from okolo.extensions import db
from okolo.schemas import encode_json

CHANNEL = "okolo_commit"
# Bounds the delay of what changes without a commit, such as news scheduled for later.
MAX_AGE_SEC = 5
MAX_ENTRY_COUNT = 256


@dataclass(frozen=True)
class CacheEntry:
    body: bytes
    etag: str
    expires_at: float


class ResponseCache:
    def __init__(self) -> None:
        self._entries: dict[str, CacheEntry] = {}
        self._listener: psycopg.Connection[Any] | None = None
        self._lock = threading.Lock()

    def get_entries(self) -> dict[str, CacheEntry]:
        """Return the entries stored since the last commit.

        `clear` replaces the dictionary, so an entry that was built before a commit and stored
        after it lands in the discarded one.
        """
        with self._lock:
            if self._poll_for_commit() or len(self._entries) > MAX_ENTRY_COUNT:
                self.clear()
            return self._entries

    def clear(self) -> None:
        self._entries = {}

    def _poll_for_commit(self) -> bool:
        """Return True if a commit was announced, or may have been missed while disconnected."""
        if self._listener is not None:
            try:
                self._listener.pgconn.consume_input()
                return bool(list(iter(self._listener.pgconn.notifies, None)))
            except psycopg.OperationalError:
                self._listener.close()
                self._listener = None
        self._listener = _connect_listener()
        return True


def _connect_listener() -> psycopg.Connection[Any]:
    url = db.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
    try:
        connection = psycopg.connect(
            url, autocommit=True, connect_timeout=DATABASE_CONNECT_TIMEOUT_SEC
        )
        connection.execute(f"LISTEN {CHANNEL}")
    except psycopg.OperationalError as error:
        raise OperationalError(f"LISTEN {CHANNEL}", None, error) from error
    return connection


response_cache = ResponseCache()


def register_commit_listeners() -> None:
    event.listen(db.session, "before_commit", _announce_commit)
    event.listen(db.session, "after_commit", _clear_after_commit)


def _announce_commit(session: Session) -> None:
    session.execute(text(f"NOTIFY {CHANNEL}"))


def _clear_after_commit(_session: Session) -> None:
    # The notification reaches this process a moment after the commit returns.
    response_cache.clear()


def create_cached_response(
    key: str, build_payload: Callable[[], dict[str, Any]], *, etag_ignores: Collection[str] = ()
) -> Response:
    """Answer with the JSON of `build_payload`, or with 304 if the client has its ETag.

    `key` must cover every request parameter that the payload depends on. `etag_ignores` names
    top-level keys whose change alone does not make a client download again.
    """
    entries = response_cache.get_entries()
    entry = entries.get(key)
    if entry is None or entry.expires_at < time.monotonic():
        entry = entries[key] = _create_entry(build_payload(), etag_ignores)

    headers = [
        ("ETag", entry.etag),
        ("Cache-Control", "no-cache"),
        # Flask-Cors skips its per-request matching when this header is already set.
        ("Access-Control-Allow-Origin", "*"),
        ("Access-Control-Expose-Headers", "ETag"),
    ]
    if entry.etag in request.headers.get("If-None-Match", ""):
        return Response(status=304, headers=headers)
    return Response(entry.body, headers=headers, content_type="application/json")


def _create_entry(payload: dict[str, Any], etag_ignores: Collection[str]) -> CacheEntry:
    tagged_payload = {key: value for key, value in payload.items() if key not in etag_ignores}
    digest = hashlib.sha256(encode_json(tagged_payload)).hexdigest()
    return CacheEntry(encode_json(payload), f'"{digest}"', time.monotonic() + MAX_AGE_SEC)
