from datetime import timedelta

import gpxpy
import icalendar
import pytest
from lxml import etree

from okolo.database import Status, get_current_time
from tests.support.factories import (
    configure_town,
    create_event,
    create_news_item,
    create_photo,
    create_place,
    create_trail,
    create_trail_segment,
)

MARKUP_TEXT = '<script>alert("x")</script>; A & B,\nEND:VEVENT'
ATOM_NAMESPACES = {"atom": "http://www.w3.org/2005/Atom", "media": "http://search.yahoo.com/mrss/"}


def get_calendar_events(client, query=""):
    return icalendar.Calendar.from_ical(client.get(f"/public/events.ics{query}").data).events


def find_in_feed(client, expression, query=""):
    feed = etree.fromstring(client.get(f"/public/news.atom{query}").data)
    return feed.xpath(expression, namespaces=ATOM_NAMESPACES)


def get_gpx(client, trail, query=""):
    return gpxpy.parse(client.get(f"/public/trails/{trail.id}.gpx{query}").text)


@pytest.mark.parametrize("path", ["/public/events.ics", "/public/news.atom"])
def test_unchanged_feed_is_not_sent_again(client, path):
    create_event()
    create_news_item()
    etag = client.get(path).headers["ETag"]

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_calendar_has_the_event_times(client):
    event = create_event(start_at=get_current_time().replace(microsecond=0))

    [component] = get_calendar_events(client)

    assert (component.start, component.end) == (event.start_at, event.end_at)


def test_calendar_is_in_the_requested_language(client):
    create_event(title={"pl": "Koncert", "de": "Konzert"})

    assert get_calendar_events(client, "?lang=de")[0]["summary"] == "Konzert"


def test_calendar_keeps_markup_as_text(client):
    create_event(title={"pl": MARKUP_TEXT})

    assert [event["summary"] for event in get_calendar_events(client)] == [MARKUP_TEXT]


def test_calendar_omits_drafts(client):
    create_event(status=Status.DRAFT)

    assert get_calendar_events(client) == []


def test_calendar_omits_events_that_ended_long_ago(client):
    create_event(start_at=get_current_time() - timedelta(days=91))

    assert get_calendar_events(client) == []


def test_news_feed_is_titled_after_the_town(client):
    configure_town(name={"pl": "Testowo"})

    assert find_in_feed(client, "atom:title/text()", "?lang=cs") == ["Testowo: Aktuality"]


def test_news_feed_lists_the_newest_first(client):
    create_news_item(title={"pl": "Old"}, published_at=get_current_time() - timedelta(days=1))
    create_news_item(title={"pl": "New"})

    assert find_in_feed(client, "atom:entry/atom:title/text()") == ["New", "Old"]


def test_news_feed_keeps_markup_as_text(client):
    create_news_item(body={"pl": MARKUP_TEXT})

    assert find_in_feed(client, "atom:entry/atom:content[@type='text']/text()") == [MARKUP_TEXT]


def test_news_feed_omits_drafts(client):
    create_news_item(status=Status.DRAFT)

    assert find_in_feed(client, "atom:entry") == []


def test_news_feed_omits_scheduled_news(client):
    create_news_item(published_at=get_current_time() + timedelta(hours=1))

    assert find_in_feed(client, "atom:entry") == []


def test_news_feed_links_the_photo(client):
    photo = create_photo()
    create_news_item(image=photo)

    urls = find_in_feed(client, "atom:entry/media:thumbnail/@url")

    assert urls == [f"https://guide.example.org/assets/{photo.name}"]


def test_gpx_follows_an_out_and_back_trail(client):
    segment = create_trail_segment(elevations_m=[400, 450])

    gpx = get_gpx(client, create_trail([segment, segment]))

    points = [(point.latitude, point.elevation) for point in gpx.walk(only_points=True)]
    assert points == [(50.9, 400), (50.909, 450), (50.9, 400)]


def test_gpx_keeps_markup_as_text(client):
    trail = create_trail(name={"pl": "Szlak", "en": MARKUP_TEXT})

    assert get_gpx(client, trail, "?lang=en").tracks[0].name == MARKUP_TEXT


def test_gpx_has_only_published_stops(client):
    places = [create_place(name={"pl": "Zamek"}), create_place(status=Status.DRAFT)]

    gpx = get_gpx(client, create_trail(place_ids=[place.id for place in places]))

    assert [waypoint.name for waypoint in gpx.waypoints] == ["Zamek"]


def test_gpx_of_a_draft_is_not_found(client):
    trail = create_trail(status=Status.DRAFT)

    assert client.get(f"/public/trails/{trail.id}.gpx").status_code == 404
