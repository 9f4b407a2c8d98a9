import hashlib
import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from okolo.content.models import Event
from okolo.database import Status
from okolo.extensions import db
from okolo.media.storage import DiskStorage
from okolo.publishing import builder
from okolo.publishing.builder import publish_version
from okolo.publishing.payloads import read_feed
from tests.support.factories import configure_town, create_event
from tests.support.publishing import publish_package, run_publish_job


def test_nothing_is_published_at_first(client):
    response = client.get("/content/latest")

    assert (response.status_code, response.json["code"]) == (404, "nothing_published")


def test_publishing_needs_the_town(editor_client):
    assert run_publish_job(editor_client)["errorCode"] == "no_town"


def test_publishing_needs_a_base_map(editor_client):
    configure_town()

    assert run_publish_job(editor_client)["errorCode"] == "no_base_map"


@pytest.mark.usefixtures("publishable_town")
class TestWithTownAndBaseMap:
    def test_latest_version_describes_its_package_file(self, editor_client, client):
        run_publish_job(editor_client)

        version = client.get("/content/latest").json

        content = client.get(version["packageUrl"]).data
        assert version["packageSha256"] == hashlib.sha256(content).hexdigest()
        assert version["sizeBytes"] == len(content)

    def test_history_lists_the_newest_version_first(self, editor_client):
        run_publish_job(editor_client)
        run_publish_job(editor_client)

        versions = editor_client.get("/versions").json["items"]

        assert [version["version"] for version in versions] == [2, 1]

    def test_earlier_package_stays_downloadable(self, editor_client, client):
        run_publish_job(editor_client)
        first_url = client.get("/content/latest").json["packageUrl"]

        run_publish_job(editor_client)

        assert client.get(first_url).status_code == 200

    def test_job_that_runs_twice_publishes_one_version(self):
        job_id = uuid.uuid4()

        assert [publish_version(job_id).version for _ in range(2)] == [1, 1]

    def test_simultaneous_builds_get_consecutive_versions(self, app):
        def publish_in_new_context(_index):
            with app.app_context():
                return publish_version(uuid.uuid4()).version

        with ThreadPoolExecutor() as executor:
            versions = sorted(executor.map(publish_in_new_context, range(4)))

        assert versions == [1, 2, 3, 4]

    def test_package_holds_one_snapshot(self, editor_client, monkeypatch):
        create_event(status=Status.DRAFT)
        read_package = builder.read_package

        def publish_event_then_read(*arguments):
            with db.engine.begin() as connection:
                connection.execute(update(Event).values(status=Status.PUBLISHED))
            return read_package(*arguments)

        monkeypatch.setattr(builder, "read_package", publish_event_then_read)

        assert publish_package(editor_client)["events"] == []

    def test_package_is_dated_before_a_feed_that_was_read_after_its_snapshot(
        self, app, editor_client, monkeypatch
    ):
        read_package, feeds = builder.read_package, []

        def read_feed_then_package(*arguments):
            with app.app_context():
                feeds.append(read_feed())
            return read_package(*arguments)

        monkeypatch.setattr(builder, "read_package", read_feed_then_package)

        assert publish_package(editor_client)["generatedAt"] < feeds[0]["generatedAt"]

    def test_refused_write_leaves_the_last_version_live(self, app, editor_client, tmp_path):
        run_publish_job(editor_client)
        (tmp_path / "file").touch()
        app.extensions["storage"] = DiskStorage(tmp_path / "file")

        job = run_publish_job(editor_client)

        assert (job["status"], job["errorCode"]) == ("failed", "storage_unavailable")
        assert editor_client.get("/content/latest").json["version"] == 1
