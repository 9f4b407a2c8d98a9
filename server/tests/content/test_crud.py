"""The behaviour that all content types share."""

import uuid

import pytest
from sqlalchemy import update
from sqlalchemy.orm.exc import StaleDataError

from okolo.content.models import Place
from okolo.database import Status
from okolo.extensions import db
from tests.support import factories
from tests.support.database import record_statements
from tests.support.factories import POSITION, create_place

PERIOD = {"startAt": "2027-05-01T18:00:00Z", "endAt": "2027-05-01T20:00:00Z"}
REQUIRED_VALUES = {
    "/places": {"categoryId": "food", **POSITION},
    "/audio-stops": POSITION,
    "/news": {},
    "/events": PERIOD,
}
LINKED_RECORD_FACTORIES = {
    "/places": lambda: create_place(
        photos=[factories.create_photo()], audio_stop=factories.create_audio_stop()
    ),
    "/audio-stops": lambda: factories.create_audio_stop(
        recordings={"pl": factories.create_recording()}
    ),
    "/news": lambda: factories.create_news_item(image=factories.create_photo()),
    "/events": lambda: factories.create_event(image=factories.create_photo()),
}


@pytest.fixture(params=REQUIRED_VALUES)
def path(request):
    return request.param


@pytest.fixture
def title_key(path):
    return "name" if path == "/places" else "title"


@pytest.fixture
def record(editor_client, path, title_key):
    return editor_client.post(path, json=REQUIRED_VALUES[path] | {title_key: {"pl": "Młyn"}}).json


@pytest.fixture
def record_path(path, record):
    return f"{path}/{record['id']}"


def list_names(client, **query):
    return [
        place["name"]["pl"] for place in client.get("/places", query_string=query).json["items"]
    ]


def test_new_record_is_a_draft_at_revision_one(record):
    assert (record["status"], record["revision"]) == ("draft", 1)


def test_created_record_can_be_read(editor_client, record, record_path):
    assert editor_client.get(record_path).json == record


def test_update_increments_the_revision_once(editor_client, record, record_path):
    updated = editor_client.put(record_path, json=record | {"status": "published"}).json

    assert (updated["status"], updated["revision"]) == ("published", 2)


def test_publishing_needs_a_polish_title(editor_client, record, record_path, title_key):
    changes = {"status": "published", title_key: {"pl": "  ", "en": "Mill"}}

    response = editor_client.put(record_path, json=record | changes)

    assert (response.status_code, response.json["fields"]) == (
        422,
        {f"{title_key}.pl": ["required"]},
    )


def test_second_editor_gets_a_conflict(editor_client, record, record_path):
    editor_client.put(record_path, json=record)

    response = editor_client.put(record_path, json=record)

    assert (response.status_code, response.json["code"]) == (409, "stale_revision")


def test_saving_a_deleted_record_is_a_conflict(editor_client, record, record_path):
    editor_client.delete(record_path, query_string={"revision": 1})

    response = editor_client.put(record_path, json=record)

    assert (response.status_code, response.json["code"]) == (409, "record_deleted")


def test_stale_delete_keeps_the_record(editor_client, record, record_path):
    editor_client.put(record_path, json=record)

    response = editor_client.delete(record_path, query_string={"revision": 1})

    assert response.status_code == 409
    assert editor_client.get(record_path).status_code == 200


def test_write_that_loses_a_race_is_not_applied(app):
    place = create_place()
    db.session.refresh(place)
    with db.engine.begin() as connection:
        connection.execute(update(Place).values(revision=2))
    place.address_text = "Rynek 1"

    with pytest.raises(StaleDataError):
        db.session.commit()


def test_unknown_id_is_not_found(editor_client, path):
    assert editor_client.get(f"{path}/{uuid.uuid4()}").json["code"] == "not_found"


def test_list_takes_a_constant_number_of_statements(editor_client, path):
    LINKED_RECORD_FACTORIES[path]()
    with record_statements() as statements_for_one:
        editor_client.get(path)
    for _ in range(4):
        LINKED_RECORD_FACTORIES[path]()

    with record_statements() as statements_for_five:
        editor_client.get(path)

    assert len(statements_for_five) == len(statements_for_one)


@pytest.mark.parametrize("search", ["mlyn", "MŁYN", " wodny   stary ", "mühle", "muhle"])
def test_search_ignores_case_accents_word_order_and_language(editor_client, search):
    create_place(name={"pl": "Stary Młyn Wodny", "de": "Alte Mühle"})
    create_place(name={"pl": "Ratusz"})

    assert list_names(editor_client, search=search) == ["Stary Młyn Wodny"]


@pytest.mark.parametrize("search", ["%", "_", "(", "pl"])
def test_search_matches_only_literal_text(editor_client, search):
    create_place()

    assert list_names(editor_client, search=search) == []


def test_list_filters_by_status(editor_client):
    create_place(name={"pl": "Szkic"}, status=Status.DRAFT)
    create_place()

    assert list_names(editor_client, status="draft") == ["Szkic"]


def test_list_is_paginated_with_the_last_edited_first(editor_client):
    for name in ("A", "B", "C"):
        create_place(name={"pl": name})

    assert list_names(editor_client, page=2, pageSize=2) == ["A"]
