import hashlib
import json
import re
from datetime import timedelta

import pytest
from jsonschema import Draft202012Validator

from okolo.database import Status, get_current_time
from okolo.extensions import db
from okolo.openapi import render_openapi_document
from tests.support import factories
from tests.support.database import record_statements
from tests.support.factories import create_audio_stop, create_photo, create_place, create_recording
from tests.support.publishing import publish_package, run_publish_job

pytestmark = pytest.mark.usefixtures("publishable_town")


def create_one_of_each(status=Status.PUBLISHED):
    place = create_place(photos=[create_photo(), create_photo()], status=status)
    create_audio_stop(recordings={"pl": create_recording()}, place_id=place.id, status=status)
    factories.create_trail(place_ids=[place.id], status=status)
    factories.create_news_item(image=create_photo(), status=status)
    factories.create_event(image=create_photo(), place_id=place.id, status=status)


def list_assets(package, kind):
    return [asset for asset in package["assets"] if asset["kind"] == kind]


def test_package_matches_its_openapi_schema(editor_client):
    create_one_of_each()
    schema = json.loads(render_openapi_document()) | {"$ref": "#/components/schemas/ContentPackage"}

    Draft202012Validator(schema).validate(publish_package(editor_client))


def test_drafts_and_their_files_are_omitted(editor_client):
    create_one_of_each(Status.DRAFT)

    package = publish_package(editor_client)

    content_keys = [
        "places",
        "audioStops",
        "trails",
        "trailSegments",
        "trailNodes",
        "news",
        "events",
    ]
    assert [key for key in content_keys if package[key]] == []
    assert {asset["kind"] for asset in package["assets"]} == {"tiles", "glyphs"}


def test_only_the_network_of_published_trails_is_included(editor_client):
    used_segment = factories.create_trail_segment()
    factories.create_trail([used_segment])
    factories.create_trail_segment()

    package = publish_package(editor_client)

    assert [segment["id"] for segment in package["trailSegments"]] == [str(used_segment.id)]
    assert len(package["trailNodes"]) == 2


def test_scheduled_news_is_omitted(editor_client):
    factories.create_news_item(published_at=get_current_time() + timedelta(hours=1))

    assert publish_package(editor_client)["news"] == []


def test_event_that_ended_over_a_year_ago_is_omitted(editor_client):
    factories.create_event(start_at=get_current_time() - timedelta(days=366))

    assert publish_package(editor_client)["events"] == []


def test_links_to_a_draft_place_are_removed(editor_client):
    draft = create_place(status=Status.DRAFT)
    create_audio_stop(place_id=draft.id)
    factories.create_event(place_id=draft.id)
    factories.create_trail(place_ids=[draft.id])

    assert str(draft.id) not in str(publish_package(editor_client))


def test_link_to_a_draft_audio_stop_is_removed(editor_client):
    create_audio_stop(place_id=create_place().id, status=Status.DRAFT)

    assert publish_package(editor_client)["places"][0]["audioStopId"] is None


def test_every_listed_asset_downloads_with_its_hash_and_size(editor_client):
    create_one_of_each()

    for asset in publish_package(editor_client)["assets"]:
        content = editor_client.get(asset["url"]).data
        assert hashlib.sha256(content).hexdigest() == asset["sha256"]
        assert len(content) == asset["sizeBytes"]


def test_manifest_lists_exactly_the_urls_that_the_content_uses(editor_client):
    create_one_of_each()
    factories.configure_town(cover_photo=create_photo())

    package = publish_package(editor_client)

    used_urls = set(re.findall(r"/assets/[\w.]+", str(package | {"assets": []})))
    media = list_assets(package, "photo") + list_assets(package, "audio")
    assert {asset["url"] for asset in media} == used_urls


def test_glyph_paths_lie_in_the_glyph_directory(editor_client):
    package = publish_package(editor_client)

    expected_path = f"{package['map']['glyphDirectory']}/NotoSans-Regular/0-255.pbf"
    assert expected_path in [asset["path"] for asset in list_assets(package, "glyphs")]


def test_recording_lists_the_languages_that_fall_back_to_it(editor_client):
    create_audio_stop(recordings={"pl": create_recording(), "en": create_recording()})

    recordings = list_assets(publish_package(editor_client), "audio")

    assert [asset["languages"] for asset in recordings] == [["pl"], ["de", "en", "cs"]]


def test_version_counts_the_audio_bytes_of_each_language(editor_client):
    polish, german = create_recording(content=b"p" * 10), create_recording(content=b"d" * 30)
    create_audio_stop(recordings={"pl": polish, "de": german})
    create_audio_stop(recordings={"pl": polish})

    run_publish_job(editor_client)

    audio_bytes = editor_client.get("/content/latest").json["audioBytes"]
    assert audio_bytes == {"pl": 10, "de": 40, "en": 10, "cs": 10}


def test_text_edit_changes_no_asset(editor_client):
    place = create_place(photos=[create_photo()])
    first_package = publish_package(editor_client)
    place.address_text = "Rynek 2"
    db.session.commit()

    assert publish_package(editor_client)["assets"] == first_package["assets"]


def test_asset_urls_point_at_the_cdn(app, editor_client, monkeypatch):
    monkeypatch.setitem(app.config, "ASSET_BASE_URL", "https://cdn.example.org/guide")

    run_publish_job(editor_client)

    package_url = editor_client.get("/content/latest").json["packageUrl"]
    assert package_url.startswith("https://cdn.example.org/guide/")


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/publish"), ("GET", "/feed"), ("GET", "/dashboard"), ("GET", "/publish/changes")],
)
def test_statement_count_does_not_grow_with_the_content(editor_client, method, path):
    create_one_of_each()
    with record_statements() as statements_for_one:
        editor_client.open(path, method=method)
    for _ in range(3):
        create_one_of_each()

    with record_statements() as statements_for_four:
        editor_client.open(path, method=method)

    assert len(statements_for_four) == len(statements_for_one)
