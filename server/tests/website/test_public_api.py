from datetime import timedelta

import pytest

from okolo.database import Status, get_current_time
from tests.support.database import record_statements
from tests.support.factories import (
    create_audio_stop,
    create_event,
    create_news_item,
    create_photo,
    create_place,
    create_recording,
    create_trail,
)


def list_ids(client, url):
    return [item["id"] for item in client.get(url).json["items"]]


@pytest.mark.parametrize(
    ("path", "create_record"),
    [
        ("/public/places", create_place),
        ("/public/trails", create_trail),
        ("/public/news", create_news_item),
        ("/public/events", create_event),
    ],
)
class TestEveryResource:
    def test_list_omits_drafts(self, client, path, create_record):
        published_record = create_record()
        create_record(status=Status.DRAFT)

        assert list_ids(client, path) == [str(published_record.id)]

    def test_item_equals_its_list_entry(self, client, path, create_record):
        record = create_record()

        assert [client.get(f"{path}/{record.id}").json] == client.get(path).json["items"]

    def test_draft_is_not_found(self, client, path, create_record):
        draft = create_record(status=Status.DRAFT)

        assert client.get(f"{path}/{draft.id}").status_code == 404

    def test_pages_cover_each_record_once(self, client, path, create_record):
        expected_ids = sorted(str(create_record().id) for _ in range(3))

        first, second = (list_ids(client, f"{path}?pageSize=2&page={page}") for page in (1, 2))

        assert sorted(first + second) == expected_ids

    def test_unchanged_list_is_not_sent_again(self, client, path, create_record):
        create_record()
        etag = client.get(path).headers["ETag"]

        assert client.get(path, headers={"If-None-Match": etag}).status_code == 304

    def test_changed_list_is_sent_again(self, client, path, create_record):
        etag = client.get(path).headers["ETag"]
        create_record()

        assert client.get(path, headers={"If-None-Match": etag}).status_code == 200

    def test_statement_count_is_independent_of_the_row_count(self, client, path, create_record):
        create_record()
        with record_statements() as statements_for_one:
            client.get(path)
        for _ in range(3):
            create_record()

        with record_statements() as statements_for_four:
            client.get(path)

        assert len(statements_for_four) == len(statements_for_one)


def test_any_origin_may_read(client):
    response = client.get("/public/events", headers={"Origin": "https://town.example.org"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_missing_translation_falls_back_to_english(client):
    create_place(name={"pl": "Ratusz", "en": "Town Hall"})

    assert client.get("/public/places?lang=cs").json["items"][0]["name"] == "Town Hall"


def test_unknown_language_is_rejected(client):
    assert client.get("/public/places?lang=fr").json["fields"] == {"lang": ["invalid"]}


def test_places_are_filtered_by_category(client):
    create_place(category_id="monument")
    inn = create_place(category_id="food")

    assert list_ids(client, "/public/places?category=food") == [str(inn.id)]


def test_photo_url_is_absolute(client):
    photo = create_photo()
    place = create_place(photos=[photo])

    photos = client.get(f"/public/places/{place.id}").json["photos"]

    assert photos[0]["url"] == f"https://guide.example.org/assets/{photo.name}"


def test_draft_audio_stop_is_hidden(client):
    place = create_place()
    create_audio_stop(place=place, recordings={"pl": create_recording()}, status=Status.DRAFT)

    assert client.get(f"/public/places/{place.id}").json["audio"] is None


def test_event_does_not_link_to_a_draft_place(client):
    draft = create_place(status=Status.DRAFT)
    create_event(place_id=draft.id)

    assert str(draft.id) not in client.get("/public/events").text


def test_trail_does_not_link_to_a_draft_place(client):
    draft = create_place(status=Status.DRAFT)
    create_trail(place_ids=[draft.id])

    assert str(draft.id) not in client.get("/public/trails").text


def test_scheduled_news_is_hidden(client):
    create_news_item(published_at=get_current_time() + timedelta(hours=1))

    assert list_ids(client, "/public/news") == []


def test_scheduled_news_item_is_not_found(client):
    news_item = create_news_item(published_at=get_current_time() + timedelta(hours=1))

    assert client.get(f"/public/news/{news_item.id}").status_code == 404


@pytest.mark.parametrize(("query", "expected_count"), [("", 0), ("?includeEnded=true", 1)])
def test_ended_event_is_listed_only_on_request(client, query, expected_count):
    create_event(start_at=get_current_time() - timedelta(days=1))

    assert len(list_ids(client, f"/public/events{query}")) == expected_count
