"""The list of files that a package or the feed needs on the device."""

import hashlib
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal

from sqlalchemy import Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from okolo.basemap.glyph_ranges import GLYPH_DIRECTORY, list_glyph_files
from okolo.content.models import AudioStop, Event, NewsItem
from okolo.database import get_current_time
from okolo.extensions import db
from okolo.localized import LANGUAGES, resolve_language
from okolo.media.assets import store_asset
from okolo.media.models import Asset, AssetKind

ManifestKind = Literal["tiles", "glyphs", "photo", "audio"]


@dataclass(frozen=True)
class ManifestEntry:
    path: str
    name: str
    sha256: str
    size_bytes: int
    kind: ManifestKind
    languages: tuple[str, ...]


@dataclass(frozen=True)
class GlyphSet:
    directory: str
    entries: list[ManifestEntry]


def create_entry(
    asset: Asset, kind: ManifestKind, path: str | None = None, languages: tuple[str, ...] = ()
) -> ManifestEntry:
    return ManifestEntry(
        path or asset.name, asset.name, asset.sha256, asset.size_bytes, kind, languages
    )


def store_glyph_set() -> GlyphSet:
    """Store the map's glyph files. The directory's name changes whenever one of them does."""
    assets = {
        path.relative_to(GLYPH_DIRECTORY).as_posix(): store_asset(path, AssetKind.GLYPHS)
        for path in list_glyph_files()
    }
    listing = "\n".join(f"{path} {asset.sha256}" for path, asset in assets.items())
    directory = f"glyphs-{hashlib.sha256(listing.encode()).hexdigest()[:16]}"
    entries = [
        create_entry(asset, "glyphs", f"{directory}/{path}") for path, asset in assets.items()
    ]
    return GlyphSet(directory, entries)


def list_image_names(news: Iterable[NewsItem], events: Iterable[Event]) -> list[str]:
    """Omit ended events: only the planner opens one, and its image then loads from the server."""
    current_time = get_current_time()
    items: list[NewsItem | Event] = [
        *news,
        *(item for item in events if item.end_at >= current_time),
    ]
    return [name for item in items for name in (item.image_name, item.thumbnail_name) if name]


def list_photo_entries(asset_names: list[str]) -> list[ManifestEntry]:
    # One array parameter, since a statement takes at most 65,535 scalar ones.
    is_listed = Asset.name == any_(literal(asset_names, ARRAY(Text)))
    assets = db.session.scalars(select(Asset).where(is_listed).order_by(Asset.name))
    return [create_entry(asset, "photo") for asset in assets]


def list_audio_entries(audio_stops: Iterable[AudioStop]) -> list[ManifestEntry]:
    """List each recording once, with the app languages that play it after fallback."""
    languages_by_asset: defaultdict[Asset, set[str]] = defaultdict(set)
    for audio_stop in audio_stops:
        for app_language in LANGUAGES:
            if recording_language := resolve_language(audio_stop.recording_names, app_language):
                languages_by_asset[audio_stop.recordings[recording_language]].add(app_language)
    return [
        create_entry(asset, "audio", languages=tuple(sorted(languages, key=LANGUAGES.index)))
        for asset, languages in languages_by_asset.items()
    ]
