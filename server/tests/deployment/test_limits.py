"""Oversized and hostile files, sent to processes that have a memory cap."""

import gzip
import http.client
import json
from contextlib import closing

import pytest

from okolo.media.uploads import MEGABYTE
from tests.support.media_files import create_png_bomb
from tests.support.publishing import wait_for_job

ENTITY_DEFINITIONS = '<!ENTITY e0 "xxxxxxxxxx">' + "".join(
    f'<!ENTITY e{level} "{f"&e{level - 1};" * 10}">' for level in range(1, 10)
)
MULTIPART = "multipart/form-data; boundary=x"


def upload_extract(console, content: bytes) -> str:
    """Return the error code, from the route or from its job."""
    response = console.post("/basemap", files={"file": ("town.osm", content)})
    if response.is_error:
        return response.json()["code"]
    return wait_for_job(console, response.json()["id"])["errorCode"]


@pytest.mark.parametrize(
    ("path", "content_type", "max_megabytes"),
    [
        ("/places", "application/json", 2),
        ("/media?kind=photo", MULTIPART, 40),
        ("/media?kind=audio", MULTIPART, 200),
        ("/gpx/preview", MULTIPART, 20),
        ("/basemap", MULTIPART, 200),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(console, path, content_type, max_megabytes):
    headers = {
        "Authorization": console.headers["Authorization"],
        "Content-Type": content_type,
        "Content-Length": str((max_megabytes + 1) * MEGABYTE),
    }

    with closing(http.client.HTTPConnection("127.0.0.1", console.base_url.port)) as connection:
        connection.request("POST", path, headers=headers)
        response = connection.getresponse()
        error = json.load(response)

    assert (response.status, error["details"]) == (413, {"maxBytes": max_megabytes * MEGABYTE})


@pytest.mark.parametrize("body", ["[" * 100_000, "1" * 10_000, "{"], ids=["deep", "huge", "cut"])
def test_unparsable_json_is_a_bad_request(console, body):
    response = console.post("/places", content=body, headers={"Content-Type": "application/json"})

    assert response.json()["code"] == "bad_request"


def test_image_decompression_bomb_is_refused(console):
    response = console.post("/media", files={"file": ("a.png", create_png_bomb(50_000, 50_000))})

    assert response.json()["code"] == "too_many_pixels"


def test_gzip_bomb_is_refused(console):
    content = gzip.compress(b'<osm version="0.6">') + gzip.compress(b" " * MEGABYTE) * 2_000

    assert upload_extract(console, content) == "extract_too_large"


def test_entities_in_an_extract_are_refused(console):
    content = (
        f'<?xml version="1.0"?><!DOCTYPE osm [{ENTITY_DEFINITIONS}]><osm version="0.6">&e9;</osm>'
    )

    assert upload_extract(console, content.encode()) == "extract_invalid"


def test_entities_in_a_track_are_refused(console):
    content = f'<?xml version="1.0"?><!DOCTYPE gpx [{ENTITY_DEFINITIONS}]><gpx>&e9;</gpx>'

    assert console.post("/gpx/preview", files={"file": ("a.gpx", content)}).status_code == 422
