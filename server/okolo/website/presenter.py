"""Turns records into their public form: one language, absolute URLs, no link to a draft."""

import uuid
from functools import cached_property
from typing import Any

from okolo.content.models import AudioStop, Event, NewsItem, Place
from okolo.content.queries import get_published_place_ids
from okolo.database import Status
from okolo.localized import Localized, resolve_language, resolve_localized
from okolo.media.models import Asset
from okolo.trails.models import Trail
from okolo.website.urls import get_absolute_asset_url, get_place_page_url, get_public_url

PublicItem = dict[str, Any]


class Presenter:
    def __init__(self, language: str) -> None:
        self.language = language

    @cached_property
    def _published_place_ids(self) -> set[uuid.UUID]:
        return get_published_place_ids()

    def localize_text(self, text: Localized) -> str:
        return resolve_localized(text, self.language)

    def present_place(self, place: Place) -> PublicItem:
        return {
            "id": place.id,
            "category": place.category_id,
            "name": self.localize_text(place.name),
            "description": self.localize_text(place.description),
            "lat": place.lat,
            "lon": place.lon,
            "address_text": place.address_text,
            "phone": place.phone,
            "website": place.website,
            "opening_notes": self.localize_text(place.opening_notes),
            "photos": [_present_photo(photo) for photo in place.photos],
            "audio": self._present_audio(place.audio_stop),
            "page_url": get_place_page_url(place.id, self.language),
            "updated_at": place.updated_at,
        }

    def present_trail(self, trail: Trail) -> PublicItem:
        return {
            "id": trail.id,
            "name": self.localize_text(trail.name),
            "description": self.localize_text(trail.description),
            "colour": trail.colour,
            "difficulty": trail.difficulty,
            "length_km": trail.length_km,
            "duration_min": trail.duration_min,
            "elevation_gain_m": trail.elevation_gain_m,
            "place_ids": [item for item in trail.place_ids if item in self._published_place_ids],
            "gpx_url": get_public_url(f"/public/trails/{trail.id}.gpx?lang={self.language}"),
            "updated_at": trail.updated_at,
        }

    def present_news_item(self, news_item: NewsItem) -> PublicItem:
        return {
            "id": news_item.id,
            "title": self.localize_text(news_item.title),
            "lead": self.localize_text(news_item.lead),
            "body": self.localize_text(news_item.body),
            "photo": _present_photo(news_item.image) if news_item.image else None,
            "published_at": news_item.published_at,
            "updated_at": news_item.updated_at,
        }

    def present_event(self, event: Event) -> PublicItem:
        place_id = event.place_id if event.place_id in self._published_place_ids else None
        return {
            "id": event.id,
            "title": self.localize_text(event.title),
            "body": self.localize_text(event.body),
            "category": event.category,
            "start_at": event.start_at,
            "end_at": event.end_at,
            "venue_text": event.venue_text,
            "place_id": place_id,
            "place_page_url": get_place_page_url(place_id, self.language) if place_id else None,
            "photo": _present_photo(event.image) if event.image else None,
            "updated_at": event.updated_at,
        }

    def _present_audio(self, audio_stop: AudioStop | None) -> PublicItem | None:
        if audio_stop is None or audio_stop.status is not Status.PUBLISHED:
            return None
        language = resolve_language(audio_stop.recording_names, self.language)
        if language is None:
            return None
        return {
            "title": self.localize_text(audio_stop.title),
            "transcript": self.localize_text(audio_stop.transcript),
            "url": get_absolute_asset_url(audio_stop.recording_names[language]),
            "language": language,
            "duration_sec": audio_stop.durations_sec[language],
        }


def _present_photo(photo: Asset) -> PublicItem:
    return {
        "url": get_absolute_asset_url(photo.name),
        "thumbnail_url": get_absolute_asset_url(photo.thumbnail_name or photo.name),
    }
