"""A per-process cache for the anonymous routes that every phone polls.

A view fills it through `serve_cached_json`. Later requests for the same URL are answered by
WSGI middleware, with no query and no Redis, until any process commits.
"""

import hashlib
import threading
import time
from collections.abc import Callable, Collection, Iterable
from dataclasses import dataclass
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response, current_app, request
from sqlalchemy import event

from okolo.commit_listener import CommitListener, announce_commit
from okolo.extensions import db
from okolo.schemas import encode_json
from okolo.security import DEFAULT_HEADERS

# Bounds the delay of what changes without a commit, such as news scheduled for later.
MAX_AGE_SEC = 5
MAX_ENTRY_COUNT = 256
# A cache hit bypasses Flask's hooks, so the entry carries the headers that they would add.
CACHED_HEADERS = DEFAULT_HEADERS | {
    "Access-Control-Allow-Origin": "*",
    "Access-Control-Expose-Headers": "ETag",
    "Cache-Control": "no-cache",
}

CacheKey = tuple[str, str]


@dataclass(frozen=True)
class CacheEntry:
    body: bytes
    etag: str
    expires_at: float

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> list[bytes]:
        """Answer a request, as a WSGI application."""
        headers = [*CACHED_HEADERS.items(), ("ETag", self.etag)]
        # A substring test also matches the weak form that a compressing proxy returns.
        if self.etag in environ.get("HTTP_IF_NONE_MATCH", ""):
            start_response("304 Not Modified", headers)
            return []
        headers += [("Content-Type", "application/json"), ("Content-Length", str(len(self.body)))]
        start_response("200 OK", headers)
        return [self.body]


class ResponseCache:
    def __init__(self) -> None:
        self._entries: dict[CacheKey, CacheEntry] = {}
        self._listener = CommitListener()
        self._lock = threading.Lock()

    def find_entry(self, key: CacheKey) -> CacheEntry | None:
        if key not in self._entries:
            return None
        with self._lock:
            if self._listener.poll_for_commit():
                self.clear()
            entry = self._entries.get(key)
        return entry if entry and entry.expires_at > time.monotonic() else None

    def store_entry(self, key: CacheKey, create_entry: Callable[[], CacheEntry]) -> CacheEntry:
        with self._lock:
            if self._listener.poll_for_commit() or len(self._entries) >= MAX_ENTRY_COUNT:
                self.clear()
            self._listener.ensure_connected(db.engine.url)
            entries = self._entries
        # If a commit clears the cache meanwhile, the entry is stored in the discarded dictionary.
        entry = entries[key] = create_entry()
        return entry

    def clear(self) -> None:
        self._entries = {}


_cache = ResponseCache()


class ResponseCacheMiddleware:
    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self.wsgi_app = wsgi_app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        entry = _cache.find_entry(_get_key(environ)) if environ["REQUEST_METHOD"] == "GET" else None
        return (entry or self.wsgi_app)(environ, start_response)


def configure_response_cache(app: Flask) -> None:
    event.listen(db.session, "before_commit", announce_commit)
    # A process's own notification arrives only a moment after its commit has returned.
    event.listen(db.session, "after_commit", lambda _session: _cache.clear())
    app.wsgi_app = ResponseCacheMiddleware(app.wsgi_app)  # type: ignore[method-assign]


def serve_cached_json(
    build_payload: Callable[[], dict[str, Any]], *, etag_ignores: Collection[str] = ()
) -> Response:
    """Answer with the JSON of `build_payload`, or with 304 if the client has its ETag.

    Anyone who requests the same path and query gets the same payload. `etag_ignores` names
    top-level keys whose change alone does not make a client download again.
    """
    entry = _cache.store_entry(
        _get_key(request.environ), lambda: _create_entry(build_payload(), etag_ignores)
    )
    return current_app.make_response(entry)


def _get_key(environ: WSGIEnvironment) -> CacheKey:
    return environ["PATH_INFO"], environ.get("QUERY_STRING", "")


def _create_entry(payload: dict[str, Any], etag_ignores: Collection[str]) -> CacheEntry:
    tagged_payload = {key: value for key, value in payload.items() if key not in etag_ignores}
    digest = hashlib.sha256(encode_json(tagged_payload)).hexdigest()
    return CacheEntry(encode_json(payload), f'"{digest}"', time.monotonic() + MAX_AGE_SEC)
