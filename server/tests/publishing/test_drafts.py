import uuid

from okolo.database import Status
from tests.support.factories import create_event, create_place, create_trail


def publish_drafts(client, **ids_by_type):
    items = [{"type": key, "id": str(record_id)} for key, record_id in ids_by_type.items()]
    return client.post("/drafts/publish", json={"items": items}).json


def test_drafts_of_several_types_are_published(editor_client):
    place, event = create_place(status=Status.DRAFT), create_event(status=Status.DRAFT)

    result = publish_drafts(editor_client, place=place.id, event=event.id)

    assert result == {"publishedCount": 2, "skipped": []}
    assert place.status == event.status == Status.PUBLISHED


def test_draft_without_a_polish_name_is_skipped(editor_client):
    place = create_place(name={"en": "Town Hall"}, status=Status.DRAFT)

    result = publish_drafts(editor_client, place=place.id)

    assert (result["skipped"][0]["reason"], place.status) == ("no_polish_title", Status.DRAFT)


def test_trail_without_segments_is_skipped(editor_client):
    trail = create_trail(segment_ids=[], status=Status.DRAFT)

    assert publish_drafts(editor_client, trail=trail.id)["skipped"][0]["reason"] == "no_segments"


def test_deleted_draft_does_not_stop_the_others(editor_client):
    event = create_event(status=Status.DRAFT)

    result = publish_drafts(editor_client, place=uuid.uuid4(), event=event.id)

    assert (result["publishedCount"], result["skipped"][0]["reason"]) == (1, "not_found")
