"""Reads the published content into the JSON of the package and of the feed."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from okolo.basemap.models import BASE_MAP_ID, BaseMap
from okolo.content import queries as content_queries
from okolo.database import get_current_time
from okolo.extensions import db
from okolo.jobs.runner import JobError
from okolo.publishing import manifest, queries
from okolo.publishing.manifest import GlyphSet, ManifestEntry
from okolo.publishing.schemas import ContentPackageSchema, FeedSchema

# Increment it when an installed app could no longer read the package.
FORMAT_VERSION = 1

Payload = dict[str, Any]


@dataclass(frozen=True)
class Package:
    payload: Payload
    entries: list[ManifestEntry]


def read_feed() -> Payload:
    news = db.session.scalars(queries.select_packaged_news()).all()
    events = db.session.scalars(queries.select_packaged_events()).all()
    payload: Payload = FeedSchema().dump(
        {
            "generated_at": get_current_time(),
            "news": news,
            "events": events,
            "assets": manifest.list_photo_entries(manifest.list_image_names(news, events)),
        }
    )
    place_ids = {str(place_id) for place_id in content_queries.get_published_place_ids()}
    _clear_dangling_links(payload["events"], "placeId", place_ids)
    return payload


def read_package(version: int, generated_at: datetime, glyph_set: GlyphSet) -> Package:
    """Read the package. The caller provides a REPEATABLE READ transaction."""
    town = content_queries.get_town()
    base_map = db.session.get(BaseMap, BASE_MAP_ID)
    if not town.name["pl"]:
        raise JobError("no_town", "The town has no Polish name.")
    if base_map is None or town.bounds is None:
        raise JobError("no_base_map", "No base map has been built.")

    places = db.session.scalars(content_queries.select_published_places()).all()
    audio_stops = db.session.scalars(content_queries.select_published_audio_stops()).all()
    news = db.session.scalars(queries.select_packaged_news()).all()
    events = db.session.scalars(queries.select_packaged_events()).all()
    photo_names = [
        *([town.cover_photo_name] if town.cover_photo_name else []),
        *(name for place in places for name in place.photo_names + place.thumbnail_names),
        *manifest.list_image_names(news, events),
    ]
    entries = [
        manifest.create_entry(base_map.tile_pack, "tiles"),
        *glyph_set.entries,
        *manifest.list_photo_entries(photo_names),
        *manifest.list_audio_entries(audio_stops),
    ]
    payload: Payload = ContentPackageSchema().dump(
        {
            "format_version": FORMAT_VERSION,
            "version": version,
            "generated_at": generated_at,
            "town": town,
            "categories": content_queries.list_categories(),
            "places": places,
            "audio_stops": audio_stops,
            "trails": db.session.scalars(content_queries.select_published_trails()).all(),
            "trail_segments": db.session.scalars(queries.select_published_segments()).all(),
            "trail_nodes": db.session.scalars(queries.select_published_nodes()).all(),
            "news": news,
            "events": events,
            "map": {
                "tile_pack_path": base_map.tile_pack_name,
                "glyph_directory": glyph_set.directory,
                "bounds": base_map.bounds,
            },
            "assets": entries,
        }
    )
    _remove_links_to_drafts(payload)
    return Package(payload, entries)


def _remove_links_to_drafts(package: Payload) -> None:
    place_ids = {place["id"] for place in package["places"]}
    audio_stop_ids = {audio_stop["id"] for audio_stop in package["audioStops"]}
    _clear_dangling_links(package["places"], "audioStopId", audio_stop_ids)
    _clear_dangling_links([*package["audioStops"], *package["events"]], "placeId", place_ids)
    for trail in package["trails"]:
        trail["placeIds"] = [place_id for place_id in trail["placeIds"] if place_id in place_ids]


def _clear_dangling_links(items: Iterable[Payload], key: str, present_ids: set[str]) -> None:
    for item in items:
        if item[key] not in present_ids:
            item[key] = None
