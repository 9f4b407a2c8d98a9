import gzip
import json
from typing import Any

import httpx
from flask.testing import FlaskClient

from tests.support.waiting import wait_until


def run_publish_job(client: FlaskClient) -> dict[str, Any]:
    """Publish through the API and return the finished job."""
    job_id = client.post("/publish").json["id"]
    return client.get(f"/jobs/{job_id}").json


def publish_package(client: FlaskClient) -> dict[str, Any]:
    """Publish, then download and unpack the package as a phone does."""
    job = run_publish_job(client)
    assert job["status"] == "succeeded", job
    package_url = client.get("/content/latest").json["packageUrl"]
    return json.loads(gzip.decompress(client.get(package_url).data))


def wait_for_job(console: httpx.Client, job_id: str) -> dict[str, Any]:
    """Return the job once a real worker has finished it."""
    wait_until(lambda: console.get(f"/jobs/{job_id}").json().get("finishedAt"))
    return console.get(f"/jobs/{job_id}").json()
