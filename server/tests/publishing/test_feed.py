from datetime import timedelta

import pytest
from sqlalchemy import update
from sqlalchemy.orm import Session

from okolo import response_cache
from okolo.commit_listener import announce_commit
from okolo.content.models import NewsItem
from okolo.database import Status, get_current_time
from okolo.extensions import db
from okolo.publishing import queries
from tests.support.database import is_served_without_statements
from tests.support.factories import create_event, create_news_item, create_photo, create_place
from tests.support.waiting import wait_until


def test_published_news_needs_no_package(client):
    news_item = create_news_item()

    assert [item["id"] for item in client.get("/feed").json["news"]] == [str(news_item.id)]


def test_drafts_and_scheduled_news_are_omitted(client):
    create_event(status=Status.DRAFT)
    create_news_item(status=Status.DRAFT)
    create_news_item(published_at=get_current_time() + timedelta(hours=1))

    feed = client.get("/feed").json

    assert feed["news"] == feed["events"] == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(364, 1), (366, 0)])
def test_ended_event_is_included_for_a_year(client, age_days, expected_count):
    create_event(start_at=get_current_time() - timedelta(days=age_days))

    assert len(client.get("/feed").json["events"]) == expected_count


def test_assets_omit_the_image_of_an_ended_event(client):
    create_event(start_at=get_current_time() - timedelta(days=1), image=create_photo())

    assert client.get("/feed").json["assets"] == []


def test_oldest_news_is_omitted_past_the_limit(client, monkeypatch):
    monkeypatch.setattr(queries, "MAX_PACKAGED_NEWS_COUNT", 2)
    for title in ("A", "B", "C"):
        create_news_item(title={"pl": title})

    assert [item["title"]["pl"] for item in client.get("/feed").json["news"]] == ["C", "B"]


def test_link_to_a_draft_place_is_removed(client):
    create_event(place_id=create_place(status=Status.DRAFT).id)

    assert client.get("/feed").json["events"][0]["placeId"] is None


def test_assets_list_the_image_and_its_thumbnail(client):
    photo = create_photo()
    create_news_item(image=photo)

    paths = {asset["path"] for asset in client.get("/feed").json["assets"]}

    assert paths == {photo.name, photo.thumbnail_name}


def test_unchanged_feed_gets_304_after_an_unrelated_edit(client):
    etag = client.get("/feed").headers["ETag"]
    create_place()

    assert client.get("/feed", headers={"If-None-Match": etag}).status_code == 304


def test_changed_feed_is_sent_again(client):
    etag = client.get("/feed").headers["ETag"]
    create_news_item()

    assert client.get("/feed", headers={"If-None-Match": etag}).status_code == 200


def test_repeated_request_runs_no_statement(client, monkeypatch):
    monkeypatch.setattr(response_cache, "MAX_AGE_SEC", 3600)

    assert wait_until(lambda: is_served_without_statements(client, "/feed"))


def test_commit_in_another_process_empties_the_cache(client, monkeypatch):
    monkeypatch.setattr(response_cache, "MAX_AGE_SEC", 3600)
    create_news_item(status=Status.DRAFT)
    client.get("/feed")

    with Session(db.engine) as other_session, other_session.begin():
        other_session.execute(update(NewsItem).values(status=Status.PUBLISHED))
        announce_commit(other_session)

    assert wait_until(lambda: client.get("/feed").json["news"])


def test_scheduled_news_appears_without_a_commit(client, monkeypatch):
    monkeypatch.setattr(response_cache, "MAX_AGE_SEC", 0.1)
    create_news_item(published_at=get_current_time() + timedelta(seconds=0.3))

    assert wait_until(lambda: client.get("/feed").json["news"])


def test_cached_response_has_the_same_headers(client):
    first_response, second_response = client.get("/feed"), client.get("/feed")

    assert dict(second_response.headers) == dict(first_response.headers)
