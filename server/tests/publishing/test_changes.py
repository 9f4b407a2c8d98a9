import pytest

from okolo.database import Status
from okolo.extensions import db
from tests.support.factories import create_place, create_trail, create_trail_segment
from tests.support.publishing import run_publish_job

pytestmark = pytest.mark.usefixtures("publishable_town")


def list_changes(client):
    items = client.get("/publish/changes").json["items"]
    return [(item["type"], item["title"]["pl"], item["change"]) for item in items]


def test_everything_is_new_before_the_first_version(editor_client):
    create_place()

    assert list_changes(editor_client) == [
        ("town", "Testowo", "added"),
        ("base_map", "", "added"),
        ("place", "Ratusz", "added"),
    ]


def test_new_draft_is_no_change(editor_client):
    run_publish_job(editor_client)

    create_place(status=Status.DRAFT)

    assert list_changes(editor_client) == []


def test_edited_item_is_changed(editor_client):
    place = create_place()
    run_publish_job(editor_client)

    place.address_text = "Rynek 1"
    db.session.commit()

    assert list_changes(editor_client) == [("place", "Ratusz", "changed")]


def test_deleted_item_is_removed_under_its_old_title(editor_client):
    place = create_place()
    run_publish_job(editor_client)

    db.session.delete(place)
    db.session.commit()

    assert list_changes(editor_client) == [("place", "Ratusz", "removed")]


def test_edited_segment_changes_the_trail_network(editor_client):
    segment = create_trail_segment()
    create_trail([segment])
    run_publish_job(editor_client)

    segment.length_m += 1
    db.session.commit()

    assert list_changes(editor_client) == [("trail_network", "", "changed")]
