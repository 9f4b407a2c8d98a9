"""iCalendar, Atom and GPX documents. None holds the current time, so their ETags are stable."""

import uuid
from datetime import UTC, timedelta
from itertools import zip_longest

import icalendar
from feedgen.feed import FeedGenerator
from gpxpy.gpx import GPX, GPXTrack, GPXTrackPoint, GPXTrackSegment, GPXWaypoint

from okolo.content.models import Event
from okolo.content.queries import get_town, select_published_events, select_published_news
from okolo.database import get_current_time
from okolo.extensions import db
from okolo.localized import resolve_localized
from okolo.trails.course import load_trail_polyline
from okolo.trails.models import Trail
from okolo.website.labels import LABELS
from okolo.website.presenter import Presenter, PublicItem
from okolo.website.queries import list_published_places
from okolo.website.urls import get_absolute_asset_url, get_public_url

PRODUCT_NAME = "Okolo"
ENDED_EVENT_RETENTION = timedelta(days=90)
MAX_NEWS_ENTRY_COUNT = 50


def create_event_calendar(language: str) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", f"-//{PRODUCT_NAME}//Events//{language.upper()}")
    calendar.add("x-wr-calname", _create_feed_title("events", language))
    presenter = Presenter(language)
    earliest_end = get_current_time() - ENDED_EVENT_RETENTION
    for event in db.session.scalars(select_published_events().where(Event.end_at >= earliest_end)):
        calendar.add_component(
            _create_calendar_event(presenter.present_event(event), event.revision)
        )
    document: bytes = calendar.to_ical()
    return document


def _create_calendar_event(event: PublicItem, revision: int) -> icalendar.Event:
    properties = {
        "uid": str(event["id"]),
        "sequence": revision,
        "dtstamp": event["updated_at"].astimezone(UTC),
        "dtstart": event["start_at"].astimezone(UTC),
        "dtend": event["end_at"].astimezone(UTC),
        "summary": event["title"],
        "description": event["body"],
        "location": event["venue_text"],
        "url": event["place_page_url"],
    }
    component = icalendar.Event()
    for name, value in properties.items():
        if value:
            component.add(name, value)
    return component


def create_news_feed(language: str) -> bytes:
    news = db.session.scalars(select_published_news().limit(MAX_NEWS_ENTRY_COUNT)).all()
    feed_url = get_public_url(f"/public/news.atom?lang={language}")
    title = _create_feed_title("news", language)
    feed = FeedGenerator()
    feed.load_extension("media")
    feed.id(feed_url)
    feed.link(href=feed_url, rel="self")
    feed.title(title)
    feed.author(name=resolve_localized(get_town().name, language) or title)
    feed.language(language)
    feed.generator(PRODUCT_NAME)

    update_times = [get_town().updated_at]
    for news_item in news:
        # Scheduled news is edited before it appears, and a reader must still see it as new.
        update_times.append(max(news_item.updated_at, news_item.published_at))
        lead = resolve_localized(news_item.lead, language)
        entry = feed.add_entry(order="append")
        entry.id(uuid.uuid5(news_item.id, language).urn)
        entry.title(resolve_localized(news_item.title, language))
        entry.published(news_item.published_at)
        entry.updated(update_times[-1])
        entry.summary(lead)
        entry.content(resolve_localized(news_item.body, language) or lead, type="text")
        if news_item.image:
            # feedgen drops the `rel` of an entry's link, so an enclosure cannot carry the photo.
            entry.media.thumbnail(url=get_absolute_asset_url(news_item.image.name), group=None)
    feed.updated(max(update_times))
    document: bytes = feed.atom_str()
    return document


def create_trail_gpx(trail: Trail, language: str) -> str:
    """Return the trail as one track in walking order, with its published stops as waypoints."""
    polyline = load_trail_polyline(trail)
    points = [
        GPXTrackPoint(lat, lon, elevation_m)
        for (lat, lon), elevation_m in zip_longest(polyline.geometry, polyline.elevations_m or [])
    ]
    track = GPXTrack(
        resolve_localized(trail.name, language), resolve_localized(trail.description, language)
    )
    track.segments.append(GPXTrackSegment(points))

    gpx = GPX()
    gpx.creator = PRODUCT_NAME
    gpx.name = track.name
    if trail.osm_id:
        gpx.copyright_author = "OpenStreetMap contributors"
        gpx.copyright_license = "https://www.openstreetmap.org/copyright"
    gpx.tracks.append(track)
    gpx.waypoints.extend(
        GPXWaypoint(place.lat, place.lon, name=resolve_localized(place.name, language))
        for place in list_published_places(trail.place_ids)
    )
    return gpx.to_xml()


def _create_feed_title(label_key: str, language: str) -> str:
    town_name = resolve_localized(get_town().name, language)
    label = LABELS[language][label_key]
    return f"{town_name}: {label}" if town_name else label
