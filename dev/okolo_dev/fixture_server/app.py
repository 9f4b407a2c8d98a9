"""Serves a fixture. `PUT /faults` with `{"<URL suffix>": "<fault>"}` breaks matching assets."""

import time
from collections.abc import Callable, Iterator

from flask import Flask, Response, abort, request
from flask_cors import CORS

from okolo_dev.fixture_server.package import Fixture, JsonObject

STALL_DURATION_SEC = 60


def drop_transfer(body: bytes) -> Iterator[bytes]:
    yield body[: len(body) // 2]


def stall_transfer(body: bytes) -> Iterator[bytes]:
    yield from drop_transfer(body)
    time.sleep(STALL_DURATION_SEC)


def corrupt_transfer(body: bytes) -> Iterator[bytes]:
    yield body[::-1]


FAULTS: dict[str, Callable[[bytes], Iterator[bytes]]] = {
    "drop": drop_transfer,
    "stall": stall_transfer,
    "corrupt": corrupt_transfer,
}


def create_app(fixture: Fixture) -> Flask:
    app = Flask(__name__)
    CORS(app)
    faults_by_suffix: dict[str, str] = {}

    @app.get("/content/latest")
    def get_latest_version() -> JsonObject:
        return fixture.content_version

    @app.get("/assets/<name>")
    def get_asset(name: str) -> Response:
        body = fixture.bodies_by_url.get(request.path) or abort(404)
        for suffix, fault in faults_by_suffix.items():
            if name.endswith(suffix):
                return Response(FAULTS[fault](body), headers={"Content-Length": str(len(body))})
        return Response(body)

    @app.put("/faults")
    def replace_faults() -> dict[str, str]:
        faults = request.get_json()
        if not set(faults.values()) <= FAULTS.keys():
            abort(422, f"Each fault must be one of {', '.join(FAULTS)}")
        faults_by_suffix.clear()
        faults_by_suffix.update(faults)
        return faults_by_suffix

    return app
